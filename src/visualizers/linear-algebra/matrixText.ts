import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import type { Complex } from '@/math/complex/complexNumber';
import { formatFraction } from '@/math/exactFraction';
import { formatCompact, formatScientific } from '@/math/formatNumber';
import type { ExactMatrix } from '@/math/linear/exactMatrix';
import type { PolynomialRoot } from '@/math/polynomial/polynomialRoots';

import type { ReadoutTable, ReadoutValue } from '../model/readout';
import { joinTerms } from '../parts/formatSum';
import { composeList } from '../parts/readoutValues';

const MAX_CELL_LENGTH = 8;
const MAX_READOUT_LENGTH = 14;
/** A smaller value would read as 0 at the fewest decimal places that a learner can choose. */
const MIN_FIXED_MAGNITUDE = 0.005;
const SCIENTIFIC_DECIMALS = 5;
const CELL_SIGNIFICANT_DIGITS = 4;
const RELATIVE_NOISE = 1e-12;

/** Keeps a small non-zero `value` from reading as 0. */
export function composeNumber(value: number): ReadoutValue {
  const isSmall = value !== 0 && Math.abs(value) < MIN_FIXED_MAGNITUDE;
  return isSmall ? formatScientific(value, SCIENTIFIC_DECIMALS) : value;
}

/** Formats a computed `value` for the canvas, as 0 if it is only the rounding error of `scale`. */
export function formatComputed(value: number, scale: number): string {
  'worklet';
  return formatCompact(Math.abs(value) < RELATIVE_NOISE * scale ? 0 : value);
}

/** Returns a fraction or else an exact decimal, whichever first fits `maxLength`. */
function findExactText(fraction: Fraction, maxLength: number): string | undefined {
  const fractionText = formatFraction(fraction);
  if (fractionText.length <= maxLength) {
    return fractionText;
  }
  const decimalText = String(toNumber(fraction));
  const isExact =
    decimalText.length <= maxLength && !decimalText.includes('e') && fraction.equals(decimalText);
  return isExact ? decimalText.replace('-', '−') : undefined;
}

/** Formats an entry for a cell on the canvas. One that is too long is rounded and marked "≈". */
export function formatCell(fraction: Fraction): string {
  const roundedText = formatCompact(toNumber(fraction), CELL_SIGNIFICANT_DIGITS);
  return findExactText(fraction, MAX_CELL_LENGTH) ?? `≈${roundedText}`;
}

export function composeExact(fraction: Fraction): ReadoutValue {
  return findExactText(fraction, MAX_READOUT_LENGTH) ?? composeNumber(toNumber(fraction));
}

/** Brackets a factor unless it is a plain non-negative decimal. */
export function bracketFactor(text: string): string {
  return /^[\d.]+$/.test(text) ? text : `(${text})`;
}

function composeTerm(magnitude: Fraction, name: string): ReadoutValue {
  const coefficient = composeExact(magnitude);
  if (name === '') {
    return coefficient;
  }
  if (magnitude.equals(1)) {
    return name;
  }
  return [typeof coefficient === 'string' ? bracketFactor(coefficient) : coefficient, name];
}

/** Composes a sum such as "λ² − 5λ + 6". The constant term has an empty name. */
export function composeExactSum(coefficients: Fraction[], names: string[]): ReadoutValue {
  const terms = coefficients.flatMap((coefficient, index) => {
    const magnitude = composeTerm(coefficient.abs(), names[index]);
    return coefficient.equals(0) ? [] : [{ isNegative: coefficient.lt(0), magnitude }];
  });
  return joinTerms(terms);
}

/** Composes a real eigenvalue, or a conjugate pair as a ± bi. */
export function composeEigenvalue({ re, im }: Complex): ReadoutValue {
  return im === 0
    ? composeNumber(re)
    : [composeNumber(re), ' ± ', composeNumber(Math.abs(im)), 'i'];
}

/** Lists each real eigenvalue and each conjugate pair as often as it is repeated. */
function listRepeatedEigenvalues(eigenvalues: PolynomialRoot[]): PolynomialRoot[] {
  return eigenvalues
    .filter(({ im }) => im >= 0)
    .flatMap((eigenvalue) => Array.from({ length: eigenvalue.multiplicity }, () => eigenvalue));
}

export function composeEigenvalues(eigenvalues: PolynomialRoot[]): ReadoutValue {
  return composeList(listRepeatedEigenvalues(eigenvalues).map(composeEigenvalue));
}

export function buildExactTable(title: string, matrix: ExactMatrix): ReadoutTable {
  return { title, rows: matrix.map((row) => row.map(composeExact)), isMatrix: true };
}
