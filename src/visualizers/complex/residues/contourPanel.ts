import type { Complex } from '@/math/complex/complexNumber';
import { formatCompactComplex } from '@/math/complex/formatComplex';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { setAtPath } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { buildDirectionArrows } from '../../parts/directionArrows';
import { buildPoleMarks, type PoleStyle } from '../../parts/poleMarks';
import { traceCross } from '../../parts/shapes';
import { snapPoint } from '../../parts/snapping';
import { buildPointLabel, fitPoints, toCoordinates, toPoint } from '../complexPlane';
import {
  getShape,
  listShapeHandles,
  moveShapeHandle,
  sampleBoundary,
  SHAPE_COLOR,
} from '../shapeEditing';
import {
  FRAMES,
  listEnclosed,
  locatePoint,
  RESIDUE_COLOR,
  type LocatedSingularity,
  type Location,
  type ResiduePanel,
  type ResidueProblem,
  type ResidueState,
} from './residueProblem';

const POLE_STYLE: PoleStyle = { crossRadiusPx: 4.5, haloRadiusPx: 12, strokeWidth: 2.5 };
const ARROWHEAD_COUNT = 4;
const MAX_LABEL_COUNT = 3;
const LABEL_DIGIT_COUNT = 3;
const LOCATION_COLORS: Record<Location, ColorRole> = {
  inside: RESIDUE_COLOR,
  boundary: 'coral',
  outside: 'quiet',
};

function fitView({ state }: ResidueProblem): ViewFit {
  return fitPoints([...sampleBoundary(getShape(state)), ...state.data.poles]);
}

function getPointColor(state: ResidueState, point: Complex): ColorRole {
  'worklet';
  return LOCATION_COLORS[locatePoint(getShape(state), point)];
}

function buildContourMarks(state: ResidueState, view: View): Mark[] {
  'worklet';
  const points = sampleBoundary(getShape(state));
  // Starting at a handle keeps the arrowheads midway between the diagonals, clear of both handles.
  const startIndex = state.data.shape === 'circle' ? points.length / 8 : 0;
  const loop = [...points.slice(startIndex), ...points.slice(0, startIndex + 1)];
  const outline = toCoordinates(state.data.direction === 'clockwise' ? loop.reverse() : loop);
  return [
    { kind: 'region', pieces: [outline], color: SHAPE_COLOR, opacity: 0.14 },
    { kind: 'curve', pieces: [outline], color: SHAPE_COLOR },
    buildDirectionArrows(outline, ARROWHEAD_COUNT, view.xScale, SHAPE_COLOR),
  ];
}

function buildCross(pole: Complex, color: ColorRole, view: View): Mark {
  'worklet';
  const pieces = traceCross(toPoint(pole), POLE_STYLE.crossRadiusPx, view);
  return { kind: 'curve', pieces, color, width: POLE_STYLE.strokeWidth };
}

function buildFixedSingularity(
  { point, kind }: LocatedSingularity,
  color: ColorRole,
  view: View,
): Mark {
  'worklet';
  return kind === 'removable'
    ? { kind: 'points', coordinates: [point.re, point.im], color, open: true }
    : buildCross(point, color, view);
}

function buildResidueLabel(state: ResidueState, singularity: LocatedSingularity): Mark[] {
  'worklet';
  if (singularity.kind === 'unresolved' || singularity.kind === 'removable') {
    return [];
  }
  // During a drag, the state's pole is newer than the prepared point.
  const point = state.data.poles[singularity.poleIndex] ?? singularity.point;
  const text = `Res ${formatCompactComplex(singularity.residue.value, LABEL_DIGIT_COUNT)}`;
  return buildPointLabel(point, text, getPointColor(state, point), 'above');
}

function buildMarks({ state, prepared }: ResidueProblem, view: View): Mark[] {
  'worklet';
  const fixedSingularities = prepared.singularities.filter(({ poleIndex }) => poleIndex < 0);
  const isCrowded = listEnclosed(prepared).length > MAX_LABEL_COUNT;
  const labelledSingularities = isCrowded ? [] : prepared.singularities.slice(0, MAX_LABEL_COUNT);
  return [
    { kind: 'axes' },
    ...buildContourMarks(state, view),
    ...fixedSingularities.map((singularity) =>
      buildFixedSingularity(singularity, getPointColor(state, singularity.point), view),
    ),
    ...state.data.poles.flatMap((pole) =>
      buildPoleMarks([toPoint(pole)], getPointColor(state, pole), POLE_STYLE, view),
    ),
    { kind: 'legend', entries: [{ text: 'Contour C', color: SHAPE_COLOR }] },
    ...labelledSingularities.flatMap((singularity) => buildResidueLabel(state, singularity)),
  ];
}

/** A pole's handle id is its index. */
function listHandles({ state }: ResidueProblem): Handle[] {
  'worklet';
  const poleHandles = state.data.poles.map((pole, index) => ({
    id: String(index),
    label: `Pole ${index + 1}`,
    ...toPoint(pole),
  }));
  return [...listShapeHandles(getShape(state), 'Contour'), ...poleHandles];
}

function moveHandle({ state }: ResidueProblem, move: HandleMove, view: View): ResidueState {
  'worklet';
  const poleIndex = Number(move.handleId);
  if (Number.isNaN(poleIndex)) {
    return moveShapeHandle(state, move, view);
  }
  const { x, y } = snapPoint(move, view);
  const { order } = state.data.poles[poleIndex];
  return setAtPath(state, ['data', 'poles', poleIndex], { re: x, im: y, order });
}

export const contourPanel: ResiduePanel = {
  frame: FRAMES.left,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
