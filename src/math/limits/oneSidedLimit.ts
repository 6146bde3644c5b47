/** One way for x to approach `target`, which may be infinite. */
export interface Approach {
  target: number;
  /** The sign of x − target, or of x itself for an infinite target. */
  direction: 1 | -1;
}

export interface OneSidedLimit {
  /** "oscillating" is bounded with no limit. "unknown" means that no method was conclusive. */
  kind: 'exact' | 'estimate' | 'oscillating' | 'outsideDomain' | 'unknown';
  /** Finite or infinite for "exact" and "estimate"; otherwise NaN. */
  value: number;
}

export const ESTIMATE_TOLERANCE = 1e-6;

export const OSCILLATING: OneSidedLimit = { kind: 'oscillating', value: NaN };
export const OUTSIDE_DOMAIN: OneSidedLimit = { kind: 'outsideDomain', value: NaN };
export const UNKNOWN: OneSidedLimit = { kind: 'unknown', value: NaN };

/** Rounds a negligible `value` to 0, so that the limit laws still recognize the form 0/0. */
export function createEstimate(value: number): OneSidedLimit {
  return { kind: 'estimate', value: Math.abs(value) < ESTIMATE_TOLERANCE ? 0 : value };
}

/** Returns the x at `distance` from the target. The distance from infinity is 1/|x|. */
export function getApproachX({ target, direction }: Approach, distance: number): number {
  'worklet';
  return Number.isFinite(target) ? target + direction * distance : direction / distance;
}
