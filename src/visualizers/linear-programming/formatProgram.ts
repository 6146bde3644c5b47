import { formatEditable } from '@/math/exactFraction';
import type { Constraint, LinearProgram, Relation } from '@/math/optimize/linearProgram';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

type NumberFormatter = (value: number) => string;

export const RELATION_SYMBOLS: Record<Relation, string> = { '<=': '≤', '>=': '≥', '=': '=' };

export const PLANE_VARIABLE_NAMES = ['x', 'y'];

/** Names the item at a zero-based `index`: ("s", 0) gives "s₁". */
export function formatIndexedName(letter: string, index: number): string {
  'worklet';
  return letter + formatSubscript(index + 1);
}

export function listIndexedNames(letter: string, count: number): string[] {
  return listIndices(count).map((index) => formatIndexedName(letter, index));
}

/** Formats a sum such as "3x − y", leaving out zero terms and unit coefficients. */
export function formatLinearSum(
  coefficients: number[],
  names: string[],
  formatNumber: NumberFormatter,
): string {
  'worklet';
  let text = '';
  coefficients.forEach((coefficient, index) => {
    if (coefficient === 0) {
      return;
    }
    const magnitude = Math.abs(coefficient);
    const term = (magnitude === 1 ? '' : formatNumber(magnitude)) + names[index];
    if (text === '') {
      text = coefficient < 0 ? `−${term}` : term;
    } else {
      text += coefficient < 0 ? ` − ${term}` : ` + ${term}`;
    }
  });
  return text || '0';
}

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
