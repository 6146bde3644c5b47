import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import type { ClosedForm, IrrationalTerm, RationalTerm } from '@/math/combinatorics/closedForm';
import type { Recurrence } from '@/math/combinatorics/recurrenceTerms';
import { getArgument, getModulus } from '@/math/complex/complexNumber';
import { formatFraction, toFraction } from '@/math/exactFraction';
import { formatPower, formatSubscript } from '@/math/unicodeScripts';

import type { ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { joinTerms, type SignedTerm } from '../parts/formatSum';

const MAX_EXACT_LENGTH = 16;
const SHORT_DECIMAL_PLACES = 3;
/** A smaller part of a complex coefficient is rounding error. */
const ZERO_AMPLITUDE_SHARE = 1e-14;

/** Writes a short decimal as a decimal, and any other number as a fraction. */
export function formatExact(value: Fraction): string {
  const isShortDecimal = value.round(SHORT_DECIMAL_PLACES).equals(value);
  return isShortDecimal ? value.toString().replace('-', '−') : formatFraction(value);
}

/** Falls back to the learner's decimal places where the exact form is long. */
export function formatTermValue(value: Fraction): ReadoutValue {
  const text = formatExact(value);
  const isShort = text.length <= (text.includes('/') ? MAX_EXACT_LENGTH / 2 : MAX_EXACT_LENGTH);
  return isShort ? text : toNumber(value);
}

export function formatEarlierTerm(lag: number): string {
  return `aₙ${formatSubscript(-lag)}`;
}

/** Formats n^power·rootⁿ, as in "n²·(−3)ⁿ". Returns "" for a product of 1. */
export function formatMode(power: number, root: Fraction): string {
  const rootText = formatExact(root);
  const base = /[−/]/.test(rootText) ? `(${rootText})` : rootText;
  const polynomialFactors = power === 0 ? [] : [formatPower('n', power)];
  return [...polynomialFactors, ...(root.equals(1) ? [] : [`${base}ⁿ`])].join('·');
}

function createExactTerm(coefficient: Fraction, factor: string): SignedTerm {
  const isNegative = coefficient.lt(0);
  const text = formatExact(coefficient.abs());
  if (factor === '' || text === '1') {
    return { isNegative, magnitude: factor || text };
  }
  const separator = /^\d/.test(factor) ? '·' : '';
  return { isNegative, magnitude: (text.includes('/') ? `(${text})` : text) + separator + factor };
}

function hasLongCoefficient({ coefficient }: RationalTerm): boolean {
  return formatExact(coefficient).length > MAX_EXACT_LENGTH;
}

function createRationalTerm(term: RationalTerm): SignedTerm {
  const factor = formatMode(term.power, term.root);
  if (!hasLongCoefficient(term)) {
    return createExactTerm(term.coefficient, factor);
  }
  const coefficient = toNumber(term.coefficient);
  return {
    isNegative: coefficient < 0,
    magnitude: [Math.abs(coefficient), factor && `·${factor}`],
  };
}

/** A conjugate pair becomes one real oscillation, written for the root above the axis. */
function listRoundedTerms({ coefficient, root }: IrrationalTerm): SignedTerm[] {
  if (root.im === 0) {
    const magnitude = composeSentence`${Math.abs(coefficient.re)}(${root.re})ⁿ`;
    return [{ isNegative: coefficient.re < 0, magnitude }];
  }
  if (root.im < 0) {
    return [];
  }
  const angle = getArgument(root);
  const waves = Object.entries({ cos: 2 * coefficient.re, sin: -2 * coefficient.im })
    .filter(([, amplitude]) => Math.abs(amplitude) > ZERO_AMPLITUDE_SHARE * getModulus(coefficient))
    .map(([name, amplitude]) => ({
      isNegative: amplitude < 0,
      magnitude: composeSentence`${Math.abs(amplitude)} ${name} ${angle}n`,
    }));
  return [
    { isNegative: false, magnitude: composeSentence`${getModulus(root)}ⁿ(${joinTerms(waves)})` },
  ];
}

export function formatClosedForm({
  rationalTerms,
  irrationalTerms,
  firstIndex,
}: ClosedForm): ReadoutValue {
  const terms = [
    ...irrationalTerms.flatMap(listRoundedTerms),
    ...rationalTerms.map(createRationalTerm),
  ];
  const isRounded = irrationalTerms.length > 0 || rationalTerms.some(hasLongCoefficient);
  return [
    isRounded ? 'aₙ ≈ ' : 'aₙ = ',
    joinTerms(terms),
    firstIndex > 0 ? ` for n ≥ ${firstIndex}` : '',
  ];
}

export function formatRecurrence({ coefficients, forcing }: Recurrence): string {
  const base = toFraction(forcing.base);
  const products = [
    ...coefficients.map((value, index) => ({ value, factor: formatEarlierTerm(index + 1) })),
    { value: forcing.slope, factor: formatMode(1, base) },
    { value: forcing.constant, factor: formatMode(0, base) },
  ];
  const terms = products
    .filter(({ value }) => value !== 0)
    .map(({ value, factor }) => createExactTerm(toFraction(value), factor));
  return `aₙ = ${joinTerms(terms).join('')}`;
}
