import { solveToTolerance } from '@/math/ode/evaluateSolution';
import {
  bindEquation,
  mayContainEvent,
  type InitialValueProblem,
  type SlopeEquation,
} from '@/math/ode/initialValueProblem';
import { solveAdaptively } from '@/math/ode/solveAdaptively';

import type { Coordinates } from '../model/marks';
import type { View } from '../model/view';
import type { Problem } from '../model/visualizer';

const TOLERANCE_PX = 1e-4;
const RELATIVE_TOLERANCE = 1e-6;
const MIN_STEP_PX = 1e-5;
const MAX_STEP_PX = 14;
const MAX_ATTEMPT_COUNT = 400;
const COARSE_STEP_PX = 9;
const MIN_COARSE_STEP_PX = 0.1;
const MAX_COARSE_ATTEMPT_COUNT = 160;
const FIT_TOLERANCE = 1e-6;
/** A solution that ends early is fitted over this share of its length, which cuts off a blow-up. */
const FITTED_SHARE = 0.8;

export function bindInitialValueProblem({
  state,
  prepared,
}: Problem<unknown, SlopeEquation>): InitialValueProblem {
  'worklet';
  return bindEquation(prepared, state.values.x0, state.values.y0);
}

/** Takes midpoint steps of equal length on screen, which is cheap enough for every frame. */
function traceCoarsely(problem: InitialValueProblem, xEnd: number, view: View): Coordinates {
  'worklet';
  const { f, x0, y0 } = problem;
  const events = problem.singularEvents.concat(problem.branchEvents);
  const direction = Math.sign(xEnd - x0);
  const aspectRatio = view.yScale / view.xScale;
  const yCenter = (view.yMin + view.yMax) / 2;
  const maxDistance = Math.abs(y0 - yCenter) + (view.yMax - view.yMin);
  const coordinates = [x0, y0];
  let x = x0;
  let y = y0;
  let stepPx = COARSE_STEP_PX;

  function getNextX(slope: number): number {
    const run = stepPx / view.xScale / Math.hypot(1, slope * aspectRatio);
    return run >= direction * (xEnd - x) ? xEnd : x + direction * run;
  }

  for (let attempt = 0; attempt < MAX_COARSE_ATTEMPT_COUNT && x !== xEnd; attempt += 1) {
    const slope = f(x, y);
    const middleX = (x + getNextX(slope)) / 2;
    const middleY = y + slope * (middleX - x);
    const middleSlope = f(middleX, middleY);
    const nextX = getNextX(middleSlope);
    const nextY = y + middleSlope * (nextX - x);
    // A turn of more than a right angle means that the step crossed a vertical tangent.
    const turnsBack = slope * middleSlope * aspectRatio * aspectRatio < -1;
    const step = [x, y, middleX, middleY, nextX, nextY];
    if (turnsBack || !Number.isFinite(middleY + nextY) || mayContainEvent(events, step)) {
      stepPx /= 4;
    } else {
      x = nextX;
      y = nextY;
      coordinates.push(x, y);
      stepPx = Math.min(2 * stepPx, COARSE_STEP_PX);
    }
    if (stepPx < MIN_COARSE_STEP_PX || Math.abs(y - yCenter) > maxDistance) {
      break;
    }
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
