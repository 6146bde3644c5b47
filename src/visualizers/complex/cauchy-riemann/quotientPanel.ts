import { FULL_TURN } from '@/math/angles';
import {
  addComplex,
  createFromPolar,
  divideComplex,
  getModulus,
  subtractComplex,
  type Complex,
} from '@/math/complex/complexNumber';
import { bindComplexFunction } from '@/math/complex/evaluateComplex';
import { listIndices } from '@/math/scalars';

import type { Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { BASE_POINT_COLOR, getBasePoint } from '../basePoint';
import { buildPointLabel, fitPoints, toCoordinates, toPieces } from '../complexPlane';
import { FRAMES, STEP_COLOR, type QuotientPanel, type QuotientProblem } from './quotientProblem';

/** Lists Δf/Δz for a step in the direction of each of `angles`. A `length` of 0 gives the limits. */
type QuotientLister = (length: number, angles: number[]) => Complex[];

/** A step of this share of |z₀| gives the limit to well within a pixel. */
const LIMIT_STEP_SHARE = 1e-7;
const RESTING_ANGLE_COUNT = 96;
const DRAGGING_ANGLE_COUNT = 28;
const FIT_ANGLE_COUNT = 12;
/** The view always fits a step of this length, so that a shorter step visibly shrinks the loop. */
const MIN_FITTED_STEP_LENGTH = 0.5;

function listAngles(count: number): number[] {
  'worklet';
  return listIndices(count).map((index) => (FULL_TURN * index) / count);
}

function bindQuotients({ state, prepared }: QuotientProblem): QuotientLister {
  'worklet';
  const f = bindComplexFunction(prepared.expression);
  const basePoint = getBasePoint(state);
  const baseValue = f(basePoint);
  const minLength = LIMIT_STEP_SHARE * Math.max(1, getModulus(basePoint));
  return (length, angles) =>
    angles.map((angle) => {
      const step = createFromPolar(Math.max(length, minLength), angle);
      return divideComplex(subtractComplex(f(addComplex(basePoint, step)), baseValue), step);
    });
}

function fitView(problem: QuotientProblem): ViewFit {
  'worklet';
  const { stepLength } = problem.state.values;
  const angles = listAngles(FIT_ANGLE_COUNT);
  const shortestLength = problem.prepared.differentiability === 'singular' ? stepLength : 0;
  const listQuotients = bindQuotients(problem);
  return fitPoints([
    ...listQuotients(Math.max(stepLength, MIN_FITTED_STEP_LENGTH), angles),
    ...listQuotients(shortestLength, angles),
  ]);
}

/** The length of `angles` is a multiple of 4, so that they include the vertical direction. */
function buildLimitMarks(
  problem: QuotientProblem,
  listQuotients: QuotientLister,
  angles: number[],
): Mark[] {
  'worklet';
  const { differentiability } = problem.prepared;
  const color = BASE_POINT_COLOR;
  if (differentiability === 'singular' || differentiability === 'undecided') {
    return [];
  }
  if (differentiability !== 'notDifferentiable') {
    const derivative = listQuotients(0, [0])[0];
    return [
      { kind: 'points', coordinates: toCoordinates([derivative]), color, radius: 5 },
      ...buildPointLabel(derivative, 'f′(z₀)', color, 'below'),
    ];
  }
  const limits = listQuotients(0, angles);
  const horizontal = limits[0];
  const vertical = limits[angles.length / 4];
  return [
    { kind: 'curve', pieces: toPieces(limits), color, width: 1.5, closed: true },
    {
      kind: 'points',
      coordinates: toCoordinates([horizontal, vertical]),
      color,
      repelsLabels: true,
    },
    ...buildPointLabel(horizontal, 'x', color, 'above'),
    ...buildPointLabel(vertical, 'y', color, 'above'),
  ];
}

function buildMarks(problem: QuotientProblem, view: View): Mark[] {
  'worklet';
  const { stepLength, stepAngle } = problem.state.values;
  const angles = listAngles(view.isDragging ? DRAGGING_ANGLE_COUNT : RESTING_ANGLE_COUNT);
  const listQuotients = bindQuotients(problem);
  const loop = listQuotients(stepLength, angles);
  const current = listQuotients(stepLength, [stepAngle]);
  return [
    { kind: 'axes' },
    { kind: 'curve', pieces: toPieces(loop), color: STEP_COLOR, closed: true },
    ...buildLimitMarks(problem, listQuotients, angles),
    {
      kind: 'points',
      coordinates: toCoordinates(current),
      color: STEP_COLOR,
      radius: 6,
      repelsLabels: true,
    },
    { kind: 'legend', entries: [{ text: 'Δf/Δz', color: STEP_COLOR }] },
  ];
}

export const quotientPanel: QuotientPanel = {
  frame: FRAMES.right,
  fitView,
  refitsLive: true,
  buildMarks,
};
