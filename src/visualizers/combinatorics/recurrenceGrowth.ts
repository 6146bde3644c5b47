import type { ClosedForm } from '@/math/combinatorics/closedForm';
import { getModulus } from '@/math/complex/complexNumber';

import type { ReadoutValue } from '../model/readout';
import { formatMode } from './formatRecurrence';

/** One term of a closed form has the size n^power·modulusⁿ. */
interface TermSize {
  modulus: number;
  power: number;
  text: ReadoutValue;
}

const MODULUS_TOLERANCE = 1e-12;

export function isSmallerModulus(modulus: number, otherModulus: number): boolean {
  return modulus < otherModulus * (1 - MODULUS_TOLERANCE);
}

/** Lists the terms of the closed form that no other term outgrows. */
export function listDominantTerms({ rationalTerms, irrationalTerms }: ClosedForm): TermSize[] {
  const sizes: TermSize[] = [
    ...rationalTerms.map(({ root, power }) => ({
      modulus: root.abs().valueOf(),
      power,
      text: formatMode(power, root.abs()) || '1',
    })),
    ...irrationalTerms.map(({ root }) => ({
      modulus: getModulus(root),
      power: 0,
      text: Math.abs(getModulus(root) - 1) < MODULUS_TOLERANCE ? '1' : [getModulus(root), 'ⁿ'],
    })),
  ];
  const maxModulus = Math.max(...sizes.map(({ modulus }) => modulus));
  const largestSizes = sizes.filter(({ modulus }) => !isSmallerModulus(modulus, maxModulus));
  const maxPower = Math.max(...largestSizes.map(({ power }) => power));
  return largestSizes.filter(({ power }) => power === maxPower);
}

/** Tied dominant terms can cancel at some n, so they give only an upper bound. */
export function formatSequenceGrowth(closedForm: ClosedForm): ReadoutValue {
  const dominantTerms = listDominantTerms(closedForm);
  if (dominantTerms.length === 0) {
    return 'none';
  }
  return [dominantTerms.length === 1 ? 'Θ(' : 'O(', dominantTerms[0].text, ')'];
}
