import Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';

import type { ReadoutMessage, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { composeNumber } from './matrixText';

const SINGULAR_THRESHOLD = new Fraction(1, 1e10);

export function countsAsSingular(determinant: Fraction): boolean {
  return determinant.abs().lt(SINGULAR_THRESHOLD);
}

export function composeDeterminant(determinant: Fraction): ReadoutValue {
  return countsAsSingular(determinant) ? 0 : composeNumber(toNumber(determinant));
}

/** A non-zero `determinant` gets a second line that gives its value. */
export function buildSingularMessage(determinant: Fraction, detail: ReadoutValue): ReadoutMessage {
  const value = composeNumber(toNumber(determinant));
  const thresholdLine = composeSentence`\nThe determinant, ${value}, is within 10⁻¹⁰ of 0, so it counts as 0.`;
  return {
    tone: 'warning',
    title: 'Singular – no inverse',
    detail: determinant.equals(0) ? detail : [thresholdLine, detail],
  };
}
