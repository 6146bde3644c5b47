import type { RealFunction } from '../expression/evaluateExpression';
import { roundToStep } from '../scalars';

const STEP = 1e-5;
/** Estimates are rounded to this, so that equal slopes compare equal. */
const PRECISION = 1e-8;
const MAX_SIDE_GAP = 5 * PRECISION;

/**
 * Estimates the limit of (f(t) − f(0))/t as t falls to 0, for a point at which the formula of the
 * derivative has no value. Returns NaN unless two step sizes agree.
 */
export function estimateRightSlope(f: RealFunction): number {
  const [fine, coarse] = [STEP, 2 * STEP].map(
    (step) => (4 * f(step) - f(2 * step) - 3 * f(0)) / (2 * step),
  );
  const tolerance = PRECISION * Math.max(1, Math.abs(fine));
  return Math.abs(fine - coarse) < tolerance ? roundToStep(fine, PRECISION) : NaN;
}

/** Like `estimateRightSlope`, for the two-sided limit. */
export function estimateSlope(f: RealFunction): number {
  const rightSlope = estimateRightSlope(f);
  const leftSlope = -estimateRightSlope((t) => f(-t));
  // An error in f(0) moves the two sides in opposite directions, so their mean is free of it.
  return Math.abs(rightSlope - leftSlope) < MAX_SIDE_GAP ? (rightSlope + leftSlope) / 2 : NaN;
}
