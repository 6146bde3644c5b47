import { formatEditable } from '@/math/exactFraction';
import type { Constraint, LinearProgram, Relation } from '@/math/optimize/linearProgram';

import { formatLinearSum, type NumberFormatter } from '../parts/formatSum';

export const RELATION_SYMBOLS: Record<Relation, string> = { '<=': '≤', '>=': '≥', '=': '=' };

export const PLANE_VARIABLE_NAMES = ['x', 'y'];

/** Formats an exact coefficient, bracketing a fraction so that "(1/3)x" cannot be misread. */
export function formatCoefficient(value: number): string {
  const text = formatEditable(value);
  return text.includes('/') ? `(${text})` : text;
}

export function formatConstraint(
  { coefficients, relation, limit }: Constraint,
  names: string[],
  formatNumber: NumberFormatter,
): string {
  'worklet';
  const leftSide = formatLinearSum(coefficients, names, formatNumber);
  return `${leftSide} ${RELATION_SYMBOLS[relation]} ${formatNumber(limit)}`;
}

export function formatObjective({ sense, objective }: LinearProgram, names: string[]): string {
  const sum = formatLinearSum(objective, names, formatCoefficient);
  return `${sense === 'max' ? 'Maximize' : 'Minimize'} z = ${sum}`;
}
