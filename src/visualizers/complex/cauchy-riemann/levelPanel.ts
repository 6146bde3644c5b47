import {
  addComplex,
  createComplex,
  getArgument,
  getModulus,
  subtractComplex,
} from '@/math/complex/complexNumber';
import { roundToStep } from '@/math/scalars';

import type { Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { moveBasePoint } from '../../parts/graphHandles';
import { traceCircle } from '../../parts/shapes';
import { snapValue } from '../../parts/snapping';
import { BASE_POINT_COLOR, getBasePoint, getBasePointHandle } from '../basePoint';
import { buildPointLabel, fitPoints, toPieces, toPoint } from '../complexPlane';
import { buildLevelCurves, U_COLOR, V_COLOR } from './levelCurves';
import {
  FRAMES,
  getStep,
  STEP_COLOR,
  type QuotientPanel,
  type QuotientProblem,
} from './quotientProblem';

const MIN_VIEW_MARGIN = 1;
const ANGLE_STEP = Math.PI / 36;

function fitView({ state }: QuotientProblem): ViewFit {
  const basePoint = getBasePoint(state);
  const margin = Math.max(MIN_VIEW_MARGIN, state.values.stepLength);
  const diagonal = createComplex(margin, margin);
  return fitPoints([subtractComplex(basePoint, diagonal), addComplex(basePoint, diagonal)]);
}

function buildMarks({ state, prepared }: QuotientProblem, view: View): Mark[] {
  'worklet';
  const basePoint = getBasePoint(state);
  const stepEnd = addComplex(basePoint, getStep(state));
  const circle = traceCircle(toPoint(basePoint), state.values.stepLength);
  return [
    { kind: 'axes', hidesGrid: true },
    ...buildLevelCurves(prepared, view),
    { kind: 'region', pieces: [circle], color: STEP_COLOR, opacity: 0.1 },
    { kind: 'curve', pieces: [circle, ...toPieces([basePoint, stepEnd])], color: STEP_COLOR },
    {
      kind: 'legend',
      entries: [
        { text: 'u fixed', color: U_COLOR },
        { text: 'v fixed', color: V_COLOR },
      ],
    },
    ...buildPointLabel(basePoint, 'z₀', BASE_POINT_COLOR, 'below'),
    ...buildPointLabel(stepEnd, 'Δz', STEP_COLOR, 'above'),
  ];
}

function listHandles({ state }: QuotientProblem): Handle[] {
  'worklet';
  const stepEnd = toPoint(addComplex(getBasePoint(state), getStep(state)));
  return [
    getBasePointHandle(state),
    { id: 'step', label: 'The step Δz', ...stepEnd, color: STEP_COLOR },
  ];
}

function moveHandle({ state }: QuotientProblem, move: HandleMove, view: View): State {
  'worklet';
  if (move.handleId !== 'step') {
    return moveBasePoint({ state }, move, view);
  }
  const step = subtractComplex(createComplex(move.x, move.y), getBasePoint(state));
  return setValues(state, {
    stepLength: snapValue(getModulus(step), view.xScale),
    stepAngle: roundToStep(getArgument(step), ANGLE_STEP),
  });
}

export const levelPanel: QuotientPanel = {
  frame: FRAMES.left,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
