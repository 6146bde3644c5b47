import { addDenoised } from '../expression/denoisedArithmetic';
import { divideSeries, multiplySeries, raiseSeries, type PowerSeries } from './powerSeries';

/**
 * t^order times a power series whose first coefficient is non-zero, for small t > 0. Cancellation
 * shortens `coefficients`; when none is left, only the bound O(t^order) is known.
 */
export interface LaurentSeries {
  order: number;
  coefficients: PowerSeries;
}

const ORDER_TOLERANCE = 1e-12;
const MAX_MULTIPLIED_EXPONENT = 64;

export function createLaurent(order: number, coefficients: PowerSeries): LaurentSeries {
  'worklet';
  const leadingIndex = coefficients.findIndex((coefficient) => coefficient !== 0);
  const zeroCount = leadingIndex < 0 ? coefficients.length : leadingIndex;
  return { order: order + zeroCount, coefficients: coefficients.slice(zeroCount) };
}

export function createMonomial(
  coefficient: number,
  order: number,
  termCount: number,
): LaurentSeries {
  'worklet';
  const coefficients = new Array<number>(termCount).fill(0);
  coefficients[0] = coefficient;
  return createLaurent(order, coefficients);
}

/** Lists the known coefficients from t^`firstPower` up, at most `maxCount` of them. */
export function listCoefficients(
  { order, coefficients }: LaurentSeries,
  firstPower: number,
  maxCount: number,
): PowerSeries {
  'worklet';
  const endPower = Math.min(order + coefficients.length, firstPower + maxCount);
  const result: PowerSeries = [];
  for (let power = firstPower; power < endPower; power += 1) {
    result.push(power < order ? 0 : coefficients[power - order]);
  }
  return result;
}

export function scaleLaurent(
  { order, coefficients }: LaurentSeries,
  factor: number,
): LaurentSeries {
  'worklet';
  return { order, coefficients: coefficients.map((coefficient) => coefficient * factor) };
}

export function addLaurent(left: LaurentSeries, right: LaurentSeries): LaurentSeries {
  'worklet';
  const dominant = left.order <= right.order ? left : right;
  const other = dominant === left ? right : left;
  const sums = listCoefficients(other, dominant.order, dominant.coefficients.length).map(
    (coefficient, index) => addDenoised(coefficient, dominant.coefficients[index]),
  );
  return createLaurent(dominant.order, sums);
}

export function multiplyLaurent(left: LaurentSeries, right: LaurentSeries): LaurentSeries {
  'worklet';
  const coefficients = multiplySeries(left.coefficients, right.coefficients);
  return createLaurent(left.order + right.order, coefficients);
}

/** Returns null if no term of `divisor` is known. */
export function divideLaurent(
  dividend: LaurentSeries,
  divisor: LaurentSeries,
): LaurentSeries | null {
  'worklet';
  if (divisor.coefficients.length === 0) {
    return null;
  }
  const coefficients = divideSeries(dividend.coefficients, divisor.coefficients);
  return createLaurent(dividend.order - divisor.order, coefficients);
}

function raiseBySquaring(base: LaurentSeries, exponent: number): LaurentSeries {
  'worklet';
  if (exponent === 1) {
    return base;
  }
  const evenPower = raiseBySquaring(multiplyLaurent(base, base), Math.floor(exponent / 2));
  return exponent % 2 === 0 ? evenPower : multiplyLaurent(evenPower, base);
}

/** Returns null if no term of `base` is known or the result needs a fractional power of t. */
export function raiseLaurent(base: LaurentSeries, exponent: number): LaurentSeries | null {
  'worklet';
  // The general recurrence divides by the leading coefficient, which is unstable if that is small.
  if (Number.isInteger(exponent) && exponent >= 1 && exponent <= MAX_MULTIPLIED_EXPONENT) {
    return raiseBySquaring(base, exponent);
  }
  const order = Math.round(base.order * exponent);
  const hasIntegerOrder = Math.abs(base.order * exponent - order) < ORDER_TOLERANCE;
  return hasIntegerOrder && base.coefficients.length > 0
    ? createLaurent(order, raiseSeries(base.coefficients, exponent))
    : null;
}
