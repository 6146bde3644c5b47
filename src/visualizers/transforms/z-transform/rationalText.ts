import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import { toRationalFunction } from '@/math/laplace/rationalFunction';
import { formatPower } from '@/math/unicodeScripts';

import type { Transform } from '../../differential-equations/laplace/transformProblem';
import {
  factorDenominator,
  formatTransform,
} from '../../differential-equations/laplace/transformText';
import { formatTerms } from '../../parts/formatSum';

/** Throws an InputError unless `source` is a rational function of z. It may be improper. */
export function parseZTransform(source: string): Transform {
  const { numerator, denominator } = toRationalFunction(parseExpression(source, ['z']), 'z');
  if (numerator.length === 0) {
    throw new InputError('X(z) = 0 has no sequence to show');
  }
  return factorDenominator(numerator, denominator);
}

export function formatZTransform(transform: Transform, significantDigits: number): string {
  const { numerator, poles } = transform;
  if (poles.length > 0) {
    return formatTransform(transform, significantDigits).replace(/s/g, 'z');
  }
  const terms = numerator.map((coefficient, index) => ({
    coefficient,
    factor: formatPower('z', numerator.length - 1 - index),
  }));
  return formatTerms(terms, significantDigits);
}
