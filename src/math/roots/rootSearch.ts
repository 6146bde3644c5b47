import type { RealFunction } from '../expression/evaluateExpression';

export const MAX_ITERATIONS = 50;
const STEP_TOLERANCE = 1e-8;

/** Far enough from an iterate to show the local scale of f, in units of max(1, |x|). */
const PROBE_DISTANCE = 1.37e-5;

export type RootOutcome =
  | 'root'
  | 'noConvergence'
  | 'slowConvergence'
  | 'noBracket'
  | 'flatDerivative'
  | 'flatNearRoot'
  | 'flatSecant'
  | 'leftDomain'
  | 'stalled'
  | 'underflow'
  | 'pole'
  | 'jump';

export interface Iteration {
  /** The x values that this iteration starts from: a bracket, two iterates or one. */
  inputs: number[];
  x: number;
  y: number;
}

export interface RootSearch {
  iterations: Iteration[];
  outcome: RootOutcome;
  /** The last iterate, or NaN if the method could not start. */
  x: number;
}

/** Lists the finite values of |f| at `distance` on either side of `x`. */
function listNearbyMagnitudes(f: RealFunction, x: number, distance: number): number[] {
  'worklet';
  const offset = distance * Math.max(1, Math.abs(x));
  return [Math.abs(f(x - offset)), Math.abs(f(x + offset))].filter(Number.isFinite);
}

/** Returns the smaller of the nearby magnitudes, or NaN if there is none. */
function measureNearbyMagnitude(f: RealFunction, x: number, distance: number): number {
  'worklet';
  const magnitudes = listNearbyMagnitudes(f, x, distance);
  return magnitudes.length === 0 ? NaN : Math.min(...magnitudes);
}

/** Classifies the point where a method stopped, by comparing |f| there with |f| nearby. */
export function classifyStop(f: RealFunction, x: number): RootOutcome {
  'worklet';
  const magnitude = Math.abs(f(x));
  const nearbyMagnitude = measureNearbyMagnitude(f, x, PROBE_DISTANCE);
  if (!Number.isFinite(magnitude)) {
    const adjacentMagnitude = measureNearbyMagnitude(f, x, STEP_TOLERANCE);
    return adjacentMagnitude > 2 * nearbyMagnitude ? 'pole' : 'leftDomain';
  }
  if (magnitude === 0) {
    const roundsToZeroNearby = measureNearbyMagnitude(f, x, 1000 * PROBE_DISTANCE) === 0;
    return roundsToZeroNearby ? 'underflow' : 'root';
  }
  if (magnitude < nearbyMagnitude / 2) {
    return 'root';
  }
  // The higher side of a jump exceeds only the other side; a pole exceeds both.
  const sideMagnitudes = listNearbyMagnitudes(f, x, PROBE_DISTANCE);
  return magnitude > 2 * Math.max(nearbyMagnitude, ...sideMagnitudes) ? 'pole' : 'stalled';
}

/** Whether a method must stop at an iterate with value `y`, reached by a step of `stepSize`. */
export function shouldStop(y: number, stepSize: number): boolean {
  'worklet';
  return y === 0 || !Number.isFinite(y) || Math.abs(stepSize) < STEP_TOLERANCE;
}
