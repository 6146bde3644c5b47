import { RADIANS_PER_DEGREE } from '@/math/angles';
import {
  decomposePlanarMatrix,
  type PlanarDecomposition,
} from '@/math/linear/planarSingularValues';
import { applyMatrix, transposeMatrix } from '@/math/linear/realMatrix';
import { clampValue, roundToStep } from '@/math/scalars';

import type { Handle, Mark, Point } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import { traceCircle } from '../../parts/shapes';
import { IMAGE_COLOR } from '../inputVector';
import { buildVectorMarks, getOutwardSide } from '../vectorMarks';
import { getPolarAngle, getStageEllipse, LAST_STAGE, traceEllipse } from './stageGeometry';
import { VALUE_COLORS, type SvdData } from './svdModel';

const VIEW_PADDING = 1.15;
/** A thinner ellipse is dragged along as a segment. */
const MIN_SEMI_AXIS_PX = 3;

/** The names of v₁, v₂ and x. Between the first and last stages, their colours identify them. */
const NAMES_BY_STAGE: Record<number, string[] | undefined> = {
  0: ['v₁', 'v₂', 'x'],
  [LAST_STAGE]: ['σ₁u₁', 'σ₂u₂', 'Ax'],
};

export function fitEllipse(largestValue: number): ViewFit {
  const radius = VIEW_PADDING * Math.max(1, largestValue);
  return { xMin: -radius, xMax: radius, yMin: -radius, yMax: radius, equalScale: true };
}

/** Returns the image, at the current stage, of the unit vector at `values.angle`. */
function getInputImage({ values }: State<SvdData>, decomposition: PlanarDecomposition): number[] {
  'worklet';
  const { semiAxes } = getStageEllipse(decomposition, values.stage);
  const input = [Math.cos(values.angle), Math.sin(values.angle)];
  return applyMatrix(transposeMatrix(semiAxes), applyMatrix(decomposition.rightVectors, input));
}

export function buildEllipseMarks(state: State<SvdData>, view: View): Mark[] {
  'worklet';
  const { stage, angle } = state.values;
  const decomposition = decomposePlanarMatrix(state.data.matrix);
  const ellipse = getStageEllipse(decomposition, stage);
  const pieces = [traceEllipse(ellipse)];
  const nonZeroAxes = ellipse.semiAxes.filter((_, index) => ellipse.lengths[index] !== 0);
  const names = NAMES_BY_STAGE[stage] ?? [];
  const input = { x: Math.cos(angle), y: Math.sin(angle) };
  const imageStyle = { label: names[2], color: IMAGE_COLOR, hasKnob: true };
  const marks: Mark[] = [
    { kind: 'axes' },
    { kind: 'region', pieces, color: 'accent' },
    { kind: 'curve', pieces, color: 'accent' },
    {
      kind: 'curve',
      pieces: [traceCircle({ x: 0, y: 0 }, 1)],
      color: 'quiet',
      width: 1,
      dashed: true,
    },
    ...nonZeroAxes.flatMap((tip, index) =>
      buildVectorMarks(tip, { label: names[index], color: VALUE_COLORS[index] }, view),
    ),
    ...buildVectorMarks(getInputImage(state, decomposition), imageStyle, view),
  ];
  if (stage > 0) {
    marks.push(
      {
        kind: 'points',
        coordinates: [input.x, input.y],
        color: IMAGE_COLOR,
        open: true,
        repelsLabels: true,
      },
      {
        kind: 'label',
        text: 'x',
        ...input,
        color: IMAGE_COLOR,
        side: getOutwardSide(input.x, input.y),
      },
    );
  }
  return marks;
}

export function getImageHandle(state: State<SvdData>): Handle {
  'worklet';
  const [x, y] = getInputImage(state, decomposePlanarMatrix(state.data.matrix));
  return { id: 'angle', label: 'Image of the unit vector x', x, y, color: IMAGE_COLOR };
}

/** Turns x so that its image lies on the ray through `point`. */
export function moveImage(state: State<SvdData>, point: Point, view: View): State<SvdData> {
  'worklet';
  const decomposition = decomposePlanarMatrix(state.data.matrix);
  const { directions, lengths } = getStageEllipse(decomposition, state.values.stage);
  if (lengths[0] === 0) {
    return state;
  }
  const [majorOffset, minorOffset] = applyMatrix(directions, [point.x, point.y]);
  const isThin = Math.abs(lengths[1]) * view.xScale < MIN_SEMI_AXIS_PX;
  const angleFromMajorAxis = isThin
    ? Math.acos(clampValue(majorOffset / lengths[0], -1, 1))
    : Math.atan2(minorOffset / lengths[1], majorOffset / lengths[0]);
  const angle = angleFromMajorAxis + getPolarAngle(decomposition.rightVectors[0]);
  const wrappedAngle = Math.atan2(Math.sin(angle), Math.cos(angle));
  return setValues(state, { angle: roundToStep(wrappedAngle, RADIANS_PER_DEGREE) });
}
