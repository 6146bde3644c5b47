import { findEigenlines, testEigenvector, type Eigenline } from '@/math/linear/eigenlines';
import { applyMatrix, computeNorm, scaleVector, type Matrix } from '@/math/linear/realMatrix';

import type { Coordinates, Mark, Point } from '../../model/marks';
import type { State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import { traceArc, traceLine } from '../../parts/shapes';
import { getInputVector, IMAGE_COLOR, INPUT_COLOR, setInputVector } from '../inputVector';
import type { MatrixData } from '../matrixSchema';
import { formatComputed } from '../matrixText';
import { buildVectorMarks, fitPoints, snapEntry, snapVector } from '../vectorMarks';
import { EIGENSPACE_COLORS } from './eigenModel';

const ORIGIN = { x: 0, y: 0 };
const RING_ARROW_COUNT = 36;
/** Both are shares of the shorter side of the view. */
const RING_RADIUS_SHARE = 0.35;
const RING_ARROW_SHARE = 0.13;
const TURN_RADIUS_PX = 30;
const LINE_SNAP_PX = 5;
/** Leaves room to swing x right round the origin. */
const INPUT_HEADROOM = 1.6;

export function fitPlane(state: State<MatrixData>): ViewFit {
  const input = getInputVector(state);
  const entries = [...scaleVector(input, INPUT_HEADROOM), ...applyMatrix(state.data.matrix, input)];
  const radius = Math.max(...entries.map(Math.abs)) || 1;
  return fitPoints([
    [-radius, -radius],
    [radius, radius],
  ]);
}

/** Traces, at each point of a circle, a short arrow along that point's image. */
function traceImageRing(matrix: Matrix, view: View): Coordinates {
  'worklet';
  const [[a, b], [c, d]] = matrix;
  const side = Math.min(view.width, view.height) / view.xScale;
  const arrowScale = RING_ARROW_SHARE / RING_RADIUS_SHARE / (Math.hypot(a, b, c, d) || 1);
  const coordinates: Coordinates = [];
  for (let index = 0; index < RING_ARROW_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / RING_ARROW_COUNT;
    const x = RING_RADIUS_SHARE * side * Math.cos(angle);
    const y = RING_RADIUS_SHARE * side * Math.sin(angle);
    coordinates.push(x, y, x + arrowScale * (a * x + b * y), y + arrowScale * (c * x + d * y));
  }
  return coordinates;
}

function traceTurn([x, y]: number[], [imageX, imageY]: number[], view: View): Coordinates {
  'worklet';
  const sweepAngle = Math.atan2(x * imageY - y * imageX, x * imageX + y * imageY);
  return traceArc(ORIGIN, TURN_RADIUS_PX / view.xScale, Math.atan2(y, x), sweepAngle).concat(0, 0);
}

export function buildPlaneMarks(state: State<MatrixData>, view: View): Mark[] {
  'worklet';
  const { matrix } = state.data;
  const input = getInputVector(state);
  const { image, isEigenvector } = testEigenvector(matrix, input);
  const turnSectors = isEigenvector ? [] : [traceTurn(input, image, view)];
  const eigenlines = findEigenlines(matrix);
  const lineMarks = eigenlines.map(({ direction }, index): Mark => ({
    kind: 'curve',
    pieces: traceLine(ORIGIN, direction[0], direction[1], view),
    color: EIGENSPACE_COLORS[index],
    width: 1.5,
  }));
  const entries = eigenlines.map(({ eigenvalue }, index) => ({
    text: `λ = ${formatComputed(eigenvalue, computeNorm(matrix.flat()))}`,
    color: EIGENSPACE_COLORS[index],
  }));
  return [
    { kind: 'axes', hidesGrid: true },
    {
      kind: 'arrows',
      coordinates: traceImageRing(matrix, view),
      color: 'accent',
      width: 1,
      opacity: 0.55,
    },
    ...lineMarks,
    { kind: 'region', pieces: turnSectors, color: 'quiet', opacity: 0.3 },
    ...buildVectorMarks(image, { label: 'Ax', color: IMAGE_COLOR }, view),
    ...buildVectorMarks(input, { label: 'x', color: INPUT_COLOR, hasKnob: true }, view),
    { kind: 'legend', entries },
  ];
}

/** Snaps the larger coordinate of `point`, and takes the other from the line. */
function snapToEigenline(point: Point, { direction }: Eigenline, view: View): number[] {
  'worklet';
  const axis = Math.abs(direction[0]) >= Math.abs(direction[1]) ? 0 : 1;
  const coordinate = snapEntry(axis === 0 ? point.x : point.y, view.xScale);
  return direction.map((entry) => coordinate * (entry / direction[axis]));
}

/** Moves x to `point`, or onto an eigenline nearby, which a finger could not hit exactly. */
export function moveInputInPlane(
  state: State<MatrixData>,
  point: Point,
  view: View,
): State<MatrixData> {
  'worklet';
  const nearLine = findEigenlines(state.data.matrix).find(({ direction }) => {
    const distance = Math.abs(point.x * direction[1] - point.y * direction[0]);
    return distance * view.xScale <= LINE_SNAP_PX;
  });
  return setInputVector(
    state,
    nearLine ? snapToEigenline(point, nearLine, view) : snapVector(point, view),
  );
}
