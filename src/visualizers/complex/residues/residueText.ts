import { createComplex } from '@/math/complex/complexNumber';
import { formatCompactComplex } from '@/math/complex/formatComplex';
import { classifyComplexAccuracy, type BoundedComplex } from '@/math/complex/principalPart';
import { roundToStep } from '@/math/scalars';

import type { ReadoutValue } from '../../model/readout';
import type { LocatedSingularity } from './residueProblem';

export const UNKNOWN = 'not found';

/** Tried in turn, until the singular points have different names. */
const POINT_DIGIT_COUNTS = [5, 8, 12];
const MAX_ESTIMATE_DIGITS = 6;

/** An estimate is marked as one, and shows only the digits that its error allows. */
export function formatBounded(bounded: BoundedComplex): ReadoutValue {
  const accuracy = classifyComplexAccuracy(bounded);
  if (accuracy === 'unreliable') {
    return UNKNOWN;
  }
  const { value, error } = bounded;
  if (accuracy === 'accurate') {
    return value;
  }
  const step = 10 ** Math.ceil(Math.log10(error));
  const rounded = createComplex(roundToStep(value.re, step), roundToStep(value.im, step));
  return `≈ ${formatCompactComplex(rounded, MAX_ESTIMATE_DIGITS)}`;
}

export function listPointNames(singularities: LocatedSingularity[]): string[] {
  const candidates = POINT_DIGIT_COUNTS.map((digitCount) =>
    singularities.map(({ point }) => formatCompactComplex(point, digitCount)),
  );
  return candidates.find((names) => new Set(names).size === names.length) ?? candidates[0];
}
