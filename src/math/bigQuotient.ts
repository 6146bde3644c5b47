import type Fraction from 'fraction.js';

const QUOTIENT_BITS = 96;
const BITS_PER_HEX_DIGIT = 4;

function estimateBitLength(value: bigint): number {
  return value.toString(16).length * BITS_PER_HEX_DIGIT;
}

/** Returns the quotient as a double, even if `numerator` or `denominator` is beyond its range. */
export function divideBigInts(numerator: bigint, denominator: bigint): number {
  const shift = QUOTIENT_BITS + estimateBitLength(denominator) - estimateBitLength(numerator);
  return Number((numerator << BigInt(shift)) / denominator) * 2 ** -shift;
}

/** Unlike `Fraction.valueOf`, this does not overflow on terms of more than 308 digits. */
export function toNumber(fraction: Fraction): number {
  return divideBigInts(fraction.s * fraction.n, fraction.d);
}
