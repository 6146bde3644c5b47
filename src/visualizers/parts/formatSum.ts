import { formatCompact } from '@/math/formatNumber';
import { formatPower } from '@/math/unicodeScripts';

import type { ReadoutValue } from '../model/readout';

export interface SignedTerm {
  isNegative: boolean;
  magnitude: ReadoutValue;
}

export interface Term {
  coefficient: number;
  /** Empty for a constant term. */
  factor: string;
}

interface PowerTerm {
  /** A formatted signed number, such as "−1/6". */
  coefficient: string;
  power: number;
}

export type NumberFormatter = (value: number) => string;

const FORMULA_DIGITS = 4;

/** Puts the signs between the magnitudes. An empty sum is "0". */
export function joinTerms(terms: SignedTerm[]): ReadoutValue[] {
  'worklet';
  if (terms.length === 0) {
    return ['0'];
  }
  return terms.flatMap(({ isNegative, magnitude }, index) => {
    const [plus, minus] = index === 0 ? ['', '−'] : [' + ', ' − '];
    return [isNegative ? minus : plus, magnitude];
  });
}

/** Formats a sum such as "3x − y", leaving out zero terms and unit coefficients. */
export function formatLinearSum(
  coefficients: number[],
  names: string[],
  formatNumber: NumberFormatter,
): string {
  'worklet';
  const terms = coefficients.flatMap((coefficient, index) => {
    const multiplier = Math.abs(coefficient) === 1 ? '' : formatNumber(Math.abs(coefficient));
    const term = { isNegative: coefficient < 0, magnitude: multiplier + names[index] };
    return coefficient === 0 ? [] : [term];
  });
  return joinTerms(terms).join('');
}

/** Formats a sum such as "3 − t", leaving out zero terms and unit coefficients. */
export function formatTerms(terms: Term[], significantDigits = FORMULA_DIGITS): string {
  const signedTerms = terms
    .filter(({ coefficient }) => coefficient !== 0)
    .map(({ coefficient, factor }) => {
      const magnitude = formatCompact(Math.abs(coefficient), significantDigits);
      const omitsMagnitude = magnitude === '1' && factor !== '';
      const text = omitsMagnitude ? factor.trimStart() : magnitude + factor;
      return { isNegative: coefficient < 0, magnitude: text };
    });
  return joinTerms(signedTerms).join('');
}

function formatUnsignedTerm({ coefficient, power }: PowerTerm, base: string): string {
  const magnitude = coefficient.replace(/^−/, '');
  if (power === 0) {
    return magnitude;
  }
  const powerText = formatPower(base, power);
  if (magnitude === '1') {
    return powerText;
  }
  const needsBrackets = /[/×]/.test(magnitude);
  return (needsBrackets ? `(${magnitude})` : magnitude) + powerText;
}

/** Formats a sum of powers of `base`, such as "x − (1/6)x³", leaving out zero terms. */
export function formatPowerSum(terms: PowerTerm[], base: string): string {
  const signedTerms = terms
    .filter(({ coefficient }) => coefficient !== '0')
    .map((term) => ({
      isNegative: term.coefficient.startsWith('−'),
      magnitude: formatUnsignedTerm(term, base),
    }));
  return joinTerms(signedTerms).join('');
}
