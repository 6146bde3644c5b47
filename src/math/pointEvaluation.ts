import type { RealFunction } from './expression/evaluateExpression';

const POLE_MAGNITUDE = 1e14;
/** Tried in turn, as a formula can underflow at a small offset: the derivative of √(x⁴) does. */
const SIDE_OFFSETS = [1e-100, 1e-30, 1e-7];
const LEVEL_OFFSET = 1e-4;

/** Returns NaN where `f` is undefined, including a pole that rounding misses, as in tan(π/2). */
export function evaluateValueAt(f: RealFunction, x: number): number {
  'worklet';
  const value = f(x);
  const magnitude = Math.abs(value);
  const isRoundedPole =
    magnitude > POLE_MAGNITUDE && Math.abs(f(x * (1 + 1e-10))) < magnitude / 100;
  return Number.isFinite(value) && !isRoundedPole ? value : NaN;
}

/**
 * Returns f′(x), or NaN if it does not exist. Where the formula `derivative` is undefined but has
 * a two-sided limit, as for x·|x| at 0, that limit is the derivative.
 */
export function evaluateSlopeAt(f: RealFunction, derivative: RealFunction, x: number): number {
  'worklet';
  if (Number.isNaN(evaluateValueAt(f, x))) {
    return NaN;
  }
  const offset = SIDE_OFFSETS.map((minimum) => Math.max(minimum, Math.abs(x) * 1e-15)).find(
    (candidate) => Number.isFinite(derivative(x - candidate) + derivative(x + candidate)),
  );
  if (offset === undefined) {
    // The formula can overflow where the graph is level, as far out on a steep logistic curve.
    const levelOffset = LEVEL_OFFSET * Math.max(1, Math.abs(x));
    return f(x - levelOffset) === f(x) && f(x + levelOffset) === f(x) ? 0 : NaN;
  }
  const leftSlope = derivative(x - offset);
  const rightSlope = derivative(x + offset);
  const sidesAgree = Math.abs(rightSlope - leftSlope) <= 1e-5 * Math.max(1, Math.abs(leftSlope));
  if (!sidesAgree) {
    return NaN;
  }
  const slope = derivative(x);
  if (Number.isFinite(slope)) {
    return slope;
  }
  const isVerticalTangent = Math.abs(rightSlope - derivative(x + 4 * offset)) > 1e-5;
  return isVerticalTangent ? NaN : (leftSlope + rightSlope) / 2;
}
