import { listNodes } from '../quadrature/compositeRules';
import { listIndices } from '../scalars';
import type { SlopeFunction } from './explicitSteps';
import type { InitialValueProblem } from './initialValueProblem';
import type { AdaptiveSolution } from './solveAdaptively';

const LEVEL_SLOPE = 1e-5;
/** A steeper start can need steps below the minimum although the solution is regular. */
const MAX_START_SLOPE = 1e9;
const EVENT_TOLERANCE = 1e-5;
const NEAR_OFFSET = 1e-12;
const FAR_OFFSET = 1e-6;
/** A solution that leaves a branch curve at once is clear of it after this share of its length. */
const START_SHARE = 0.05;
/** A prime, so that the probes do not repeat with a periodic slope. */
const PROBE_INTERVAL_COUNT = 211;

export function isBranchPoint(
  { branchEvents }: InitialValueProblem,
  x: number,
  y: number,
): boolean {
  return branchEvents.some((event) => event(x, y) < EVENT_TOLERANCE ** 2);
}

/** Whether solutions leave (`x`, `y`) in `direction` faster than a Lipschitz condition allows. */
function repelsWithoutBound(f: SlopeFunction, x: number, y: number, direction: number): boolean {
  const scale = Math.max(1, Math.abs(y));
  const measureRate = (offset: number): number =>
    (direction * (f(x, y + offset) - f(x, y))) / offset;
  return [scale, -scale].some(
    (side) => measureRate(side * NEAR_OFFSET) > 2 * Math.max(1, measureRate(side * FAR_OFFSET)),
  );
}

/** Whether other solutions branch off `solution`, as x²/4 does off y = 0 for y′ = √y. */
export function hasBranches(problem: InitialValueProblem, solution: AdaptiveSolution): boolean {
  const { f, x0, y0 } = problem;
  const { coordinates } = solution;
  if (!isBranchPoint(problem, x0, y0)) {
    return false;
  }
  const length = solution.x - x0;
  return listIndices(coordinates.length / 2)
    .map((index) => ({ x: coordinates[2 * index], y: coordinates[2 * index + 1] }))
    .filter(({ x }) => (x - x0) / length > START_SHARE)
    .some(({ x, y }) => repelsWithoutBound(f, x, y, Math.sign(length)));
}

/** Names the reason why the step size collapsed before `xEnd`. */
export function classifyCollapse(
  problem: InitialValueProblem,
  { x, y }: AdaptiveSolution,
  xEnd: number,
): 'singular' | 'levelsOff' | 'notUnique' | 'unreliable' {
  const { f, singularEvents, x0, y0 } = problem;
  if (x === x0 && Math.abs(f(x0, y0)) > MAX_START_SLOPE) {
    return 'unreliable';
  }
  const isUndefinedAhead = singularEvents.some(
    (event) => Math.abs(event(x, y)) < EVENT_TOLERANCE * Math.abs(event(xEnd, y)),
  );
  if (isUndefinedAhead) {
    return 'singular';
  }
  if ([x, (x + xEnd) / 2, xEnd].every((probeX) => Math.abs(f(probeX, y)) < LEVEL_SLOPE)) {
    return 'levelsOff';
  }
  return isBranchPoint(problem, x, y) ? 'notUnique' : 'singular';
}

/** Whether a solution that has levelled off must stay level, as no slope beside it leads away. */
export function mustStayLevel(
  { f }: InitialValueProblem,
  { x, y }: AdaptiveSolution,
  xEnd: number,
): boolean {
  const offset = FAR_OFFSET * Math.max(1, Math.abs(y));
  const leadsAway = (probeX: number): boolean =>
    [offset, -offset].some((side) => (xEnd - x) * side * f(probeX, y + side) > 0);
  return listNodes(x, xEnd, PROBE_INTERVAL_COUNT).every(
    (probeX) => Math.abs(f(probeX, y)) < LEVEL_SLOPE && !leadsAway(probeX),
  );
}
