import type { InitialValueProblem } from './initialValueProblem';
import { solveAdaptively, type AdaptiveSolution } from './solveAdaptively';
import { classifyCollapse, hasBranches, isBranchPoint, mustStayLevel } from './uniqueness';

export interface SolutionValue {
  /**
   * "staysLevel" means that y reached a constant solution and cannot leave it, as for y′ = −√y.
   * With "levelsOff" it could leave again, as for y′ = √|y|.
   */
  status:
    | 'accurate'
    | 'estimate'
    | 'undefinedStart'
    | 'singular'
    | 'staysLevel'
    | 'levelsOff'
    | 'notUnique'
    | 'overflow'
    | 'unreliable';
  /** NaN unless `status` is "accurate", "estimate" or "staysLevel". */
  y: number;
  /** Where the integration stopped. */
  lastX: number;
  /** True if `y` took so many steps that a caller should not ask for more values like it. */
  isExpensive?: boolean;
}

const TOLERANCES = [1e-8, 1e-10, 1e-12, 1e-14];
const MIN_STEP = 1e-13;
const MAX_ATTEMPT_COUNT = 2500;
const EXPENSIVE_POINT_COUNT = 800;
/** A run is about 100 times as accurate as its difference from the previous run. */
const ACCURATE_DIFFERENCE = 1e-8;
const ESTIMATE_RELATIVE_DIFFERENCE = 1e-4;

export function solveToTolerance(
  problem: InitialValueProblem,
  xEnd: number,
  tolerance: number,
): AdaptiveSolution {
  // The step limit varies with `tolerance`, so that two runs never share all their sample points.
  const minStepCount = -Math.log(tolerance);
  return solveAdaptively(problem, xEnd, {
    absoluteTolerance: tolerance * Math.min(1, Math.abs(problem.y0) || 1),
    relativeTolerance: tolerance,
    minStep: MIN_STEP,
    maxStep: Math.abs(xEnd - problem.x0) / minStepCount,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
}

function agreesRoughly(first: number, second: number): boolean {
  return Math.abs(first - second) <= ESTIMATE_RELATIVE_DIFFERENCE * Math.max(1, Math.abs(second));
}

function compareRuns(coarse: AdaptiveSolution, fine: AdaptiveSolution): SolutionValue {
  const { outcome, x: lastX, y } = fine;
  const stopsAlike = coarse.outcome === outcome && agreesRoughly(coarse.x, lastX);
  if (outcome === 'overflow' || (outcome === 'singular' && stopsAlike)) {
    return { status: outcome, y: NaN, lastX };
  }
  if (outcome === 'reached' && stopsAlike && agreesRoughly(coarse.y, y)) {
    const isAccurate = Math.abs(coarse.y - y) <= ACCURATE_DIFFERENCE;
    const isExpensive = fine.coordinates.length / 2 > EXPENSIVE_POINT_COUNT;
    return { status: isAccurate ? 'accurate' : 'estimate', y, lastX, isExpensive };
  }
  return { status: 'unreliable', y: NaN, lastX };
}

function describeCollapse(
  problem: InitialValueProblem,
  solution: AdaptiveSolution,
  xEnd: number,
): SolutionValue {
  const status = classifyCollapse(problem, solution, xEnd);
  return status === 'levelsOff' && mustStayLevel(problem, solution, xEnd)
    ? { status: 'staysLevel', y: solution.y, lastX: solution.x }
    : { status, y: NaN, lastX: solution.x };
}

/** Finds y(`x`), tightening the tolerance until two runs agree. */
export function evaluateSolution(problem: InitialValueProblem, x: number): SolutionValue {
  const { f, x0, y0 } = problem;
  if (!Number.isFinite(f(x0, y0))) {
    return { status: 'undefinedStart', y: NaN, lastX: x0 };
  }
  let best: SolutionValue = { status: 'unreliable', y: NaN, lastX: x0 };
  let coarse = solveToTolerance(problem, x, TOLERANCES[0]);
  if (hasBranches(problem, coarse)) {
    return { status: 'notUnique', y: NaN, lastX: x0 };
  }
  // Rounding can hold y just short of a branch point until the attempts run out.
  if (coarse.outcome === 'attemptLimit' && isBranchPoint(problem, coarse.x, coarse.y)) {
    return describeCollapse(problem, coarse, x);
  }
  for (const tolerance of TOLERANCES.slice(1)) {
    if (coarse.outcome === 'attemptLimit') {
      break;
    }
    const fine = solveToTolerance(problem, x, tolerance);
    const value = compareRuns(coarse, fine);
    if (value.status === 'singular') {
      return describeCollapse(problem, fine, x);
    }
    if (value.status === 'estimate') {
      best = value;
    } else if (value.status !== 'unreliable') {
      return value;
    }
    coarse = fine;
  }
  return best;
}
