import { applyDenoisedFunction, removeNoise } from '../expression/denoisedArithmetic';
import { raiseToPower } from '../expression/realFunctions';

/** The first coefficients of a series in t, from the constant term up. */
export type PowerSeries = number[];

/** Returns the coefficient of t^`power` in the product. `right` may still lack that term. */
function convolveAt(left: PowerSeries, right: PowerSeries, power: number): number {
  'worklet';
  let sum = 0;
  let scale = 0;
  for (let index = Math.min(power, right.length - 1); index >= 0; index -= 1) {
    const term = left[power - index] * right[index];
    sum += term;
    scale += term < 0 ? -term : term;
  }
  return removeNoise(sum, scale);
}

/** Returns t times the derivative, which keeps each coefficient at its index. */
function weightByPower(series: PowerSeries): PowerSeries {
  'worklet';
  return series.map((coefficient, power) => coefficient * power);
}

export function evaluateSeries(series: PowerSeries, t: number): number {
  'worklet';
  let value = 0;
  for (let power = series.length - 1; power >= 0; power -= 1) {
    value = value * t + series[power];
  }
  return value;
}

export function multiplySeries(left: PowerSeries, right: PowerSeries): PowerSeries {
  'worklet';
  return left.slice(0, right.length).map((_, power) => convolveAt(left, right, power));
}

/** The constant term of `divisor` must be non-zero. */
export function divideSeries(dividend: PowerSeries, divisor: PowerSeries): PowerSeries {
  'worklet';
  const quotient: PowerSeries = [];
  for (let power = 0; power < Math.min(dividend.length, divisor.length); power += 1) {
    const remainder = dividend[power] - convolveAt(divisor, quotient, power);
    quotient.push(removeNoise(remainder, Math.abs(dividend[power])) / divisor[0]);
  }
  return quotient;
}

/** Solves u·y′ = p·u′·y for y = u^p. The constant term of `base` must be non-zero. */
export function raiseSeries(base: PowerSeries, exponent: number): PowerSeries {
  'worklet';
  const result = [raiseToPower(base[0], exponent)];
  const weightedBase = base.slice();
  for (let power = 1; power < base.length; power += 1) {
    for (let index = 1; index <= power; index += 1) {
      weightedBase[index] = base[index] * (exponent * index - (power - index));
    }
    result.push(convolveAt(weightedBase, result, power) / (power * base[0]));
  }
  return result;
}

/** Solves y′ = u′·y for y = exp(u). */
export function computeExponentialSeries(operand: PowerSeries): PowerSeries {
  'worklet';
  const slope = weightByPower(operand);
  const result = [Math.exp(operand[0])];
  for (let power = 1; power < operand.length; power += 1) {
    result.push(convolveAt(slope, result, power) / power);
  }
  return result;
}

/** Integrates u′/u. */
export function computeLogarithmSeries(operand: PowerSeries): PowerSeries {
  'worklet';
  return divideSeries(weightByPower(operand), operand).map((coefficient, power) =>
    power === 0 ? applyDenoisedFunction('ln', operand[0]) : coefficient / power,
  );
}

/** Each of the two series is built from the other, which is its derivative up to sign. */
export function computeSineAndCosineSeries(
  operand: PowerSeries,
  isHyperbolic: boolean,
): { sine: PowerSeries; cosine: PowerSeries } {
  'worklet';
  const slope = weightByPower(operand);
  const sine = [applyDenoisedFunction(isHyperbolic ? 'sinh' : 'sin', operand[0])];
  const cosine = [applyDenoisedFunction(isHyperbolic ? 'cosh' : 'cos', operand[0])];
  for (let power = 1; power < operand.length; power += 1) {
    sine.push(convolveAt(slope, cosine, power) / power);
    cosine.push(((isHyperbolic ? 1 : -1) * convolveAt(slope, sine, power)) / power);
  }
  return { sine, cosine };
}
