import Fraction from 'fraction.js';

/** A double with a longer decimal form than this came from a division or a function. */
const MAX_TYPED_DIGITS = 14;
/** For values up to 1. Above this, a quotient could match a typed decimal by chance. */
const MAX_RECOVERED_DENOMINATOR = 1e5;
const MAX_EDITABLE_DENOMINATOR = 1000;

function convertDecimal(value: number): Fraction {
  const [mantissa, exponent] = value.toExponential().split('e');
  return new Fraction(mantissa).mul(new Fraction(10).pow(Number(exponent)));
}

/** Finds, by continued fractions, a small quotient that equals `value` up to rounding. */
function recoverQuotient(value: number): Fraction | null {
  let previous = { numerator: 1, denominator: 0 };
  let current = { numerator: Math.floor(value), denominator: 1 };
  let remainder = value - current.numerator;
  const maxDenominator = MAX_RECOVERED_DENOMINATOR / Math.sqrt(Math.max(1, Math.abs(value)));
  while (current.denominator <= maxDenominator) {
    const error = Math.abs(current.numerator / current.denominator - value);
    if (error <= Number.EPSILON * Math.abs(value)) {
      return new Fraction(current.numerator, current.denominator);
    }
    const term = Math.floor(1 / remainder);
    remainder = 1 / remainder - term;
    const next = {
      numerator: term * current.numerator + previous.numerator,
      denominator: term * current.denominator + previous.denominator,
    };
    previous = current;
    current = next;
  }
  return null;
}

function isShortDecimal(value: number): boolean {
  return Number(value.toPrecision(MAX_TYPED_DIGITS)) === value;
}

/** Recovers the fraction that a learner typed: 0.1 gives 1/10, and 0.333… gives 1/3. */
export function toFraction(value: number): Fraction {
  return recoverQuotient(value) ?? convertDecimal(value);
}

export function formatFraction(fraction: Fraction): string {
  return fraction.toFraction().replace('-', '−');
}

/** Formats `value` so that `parseNumber` reads it back: "0.25", "1/3". */
export function formatEditable(value: number): string {
  const fraction = toFraction(value);
  if (!isShortDecimal(fraction.valueOf()) && fraction.d <= MAX_EDITABLE_DENOMINATOR) {
    return formatFraction(fraction);
  }
  return String(Number(value.toPrecision(15))).replace('-', '−');
}
