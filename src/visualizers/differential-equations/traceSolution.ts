import { bindFunctionOfXY } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { solveToTolerance } from '@/math/ode/evaluateSolution';
import { solveAdaptively, type InitialValueProblem } from '@/math/ode/solveAdaptively';

import type { Coordinates } from '../model/marks';
import type { View } from '../model/view';
import type { Problem } from '../model/visualizer';

const TOLERANCE_PX = 1e-4;
const RELATIVE_TOLERANCE = 1e-6;
const MIN_STEP_PX = 0.01;
const MAX_STEP_PX = 14;
const MAX_ATTEMPT_COUNT = 400;
const COARSE_STEP_PX = 9;
const MAX_COARSE_STEP_COUNT = 120;
const FIT_TOLERANCE = 1e-6;
/** A solution that ends early is fitted over this share of its length, which cuts off a blow-up. */
const FITTED_SHARE = 0.8;

export function bindInitialValueProblem({
  state,
  prepared,
}: Problem<unknown, { expression: Expression }>): InitialValueProblem {
  'worklet';
  return { f: bindFunctionOfXY(prepared.expression, {}), x0: state.values.x0, y0: state.values.y0 };
}

/** Takes midpoint steps of equal length on screen, which is cheap enough for every frame. */
function traceCoarsely({ f, x0, y0 }: InitialValueProblem, xEnd: number, view: View): Coordinates {
  'worklet';
  const signedStep = (Math.sign(xEnd - x0) * COARSE_STEP_PX) / view.xScale;
  const aspectRatio = view.yScale / view.xScale;
  const yCenter = (view.yMin + view.yMax) / 2;
  const maxDistance = Math.abs(y0 - yCenter) + (view.yMax - view.yMin);
  const coordinates = [x0, y0];
  let x = x0;
  let y = y0;
  for (let count = 0; count < MAX_COARSE_STEP_COUNT && (xEnd - x) * signedStep > 0; count += 1) {
    const slope = f(x, y);
    const halfRun = signedStep / Math.hypot(1, slope * aspectRatio) / 2;
    const middleSlope = f(x + halfRun, y + slope * halfRun);
    // A turn of more than a right angle means that the step crossed a vertical tangent.
    const turnsBack = slope * middleSlope * aspectRatio ** 2 < -1;
    if (turnsBack || !Number.isFinite(slope + middleSlope) || Math.abs(y - yCenter) > maxDistance) {
      break;
    }
    const run = signedStep / Math.hypot(1, middleSlope * aspectRatio);
    x += run;
    y += middleSlope * run;
    coordinates.push(x, y);
  }
  return coordinates;
}

/** Traces the solution from x0 towards `xEnd`, to the accuracy of `view`. */
export function traceSolution(problem: InitialValueProblem, xEnd: number, view: View): Coordinates {
  'worklet';
  if (view.isDragging) {
    return traceCoarsely(problem, xEnd, view);
  }
  return solveAdaptively(problem, xEnd, {
    absoluteTolerance: TOLERANCE_PX / view.yScale,
    relativeTolerance: RELATIVE_TOLERANCE,
    minStep: MIN_STEP_PX / view.xScale,
    maxStep: MAX_STEP_PX / view.xScale,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  }).coordinates;
}

/** Lists the values of the solution between x0 and `xEnd` that a view should contain. */
export function listFittedYs(problem: InitialValueProblem, xEnd: number): number[] {
  const { outcome, x, coordinates } = solveToTolerance(problem, xEnd, FIT_TOLERANCE);
  const reach = Math.abs(x - problem.x0) * (outcome === 'reached' ? 1 : FITTED_SHARE);
  return coordinates.filter(
    (_, index) => index % 2 === 1 && Math.abs(coordinates[index - 1] - problem.x0) <= reach,
  );
}
