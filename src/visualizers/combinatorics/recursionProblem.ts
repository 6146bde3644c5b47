import type { DivideAndConquer } from '@/math/combinatorics/masterTheorem';
import { formatCompact } from '@/math/formatNumber';
import { formatSuperscript } from '@/math/unicodeScripts';

import type { NoData, State } from '../model/state';
import type { Problem } from '../model/visualizer';

export type RecursionProblem = Problem<NoData, null>;

const EXPONENT_TOLERANCE = 1e-12;
const DISPLAYED_DIGITS = 4;
const NAMED_POWERS: Record<number, string> = { 0: '', 0.5: '√n', 1: 'n', 1.5: 'n√n', 2.5: 'n²√n' };

export function readRecurrence({ values: { a, b, d, k } }: State): DivideAndConquer {
  'worklet';
  return { a, b, d, k };
}

/** Returns "" for n⁰, and null for an exponent that has no short exact form. */
export function formatExactPower(exponent: number): string | null {
  'worklet';
  const nearestHalf = Math.round(2 * exponent) / 2;
  if (Math.abs(exponent - nearestHalf) > EXPONENT_TOLERANCE) {
    return null;
  }
  const wholePower = Number.isInteger(nearestHalf) ? `n${formatSuperscript(nearestHalf)}` : null;
  return NAMED_POWERS[nearestHalf] ?? wholePower;
}

/** Formats n^exponent·(log n)^logPower, as in "n² log n". */
export function formatGrowth(exponent: number, logPower: number): string {
  'worklet';
  const power = formatExactPower(exponent) ?? `n^${formatCompact(exponent, DISPLAYED_DIGITS)}`;
  if (logPower === 0) {
    return power || '1';
  }
  return `${power} log${logPower === 1 ? '' : formatSuperscript(logPower)} n`.trim();
}

export function formatRecursion({ a, b, d, k }: DivideAndConquer): string {
  'worklet';
  return `T(n) = ${a === 1 ? '' : a}T(n/${formatCompact(b, DISPLAYED_DIGITS)}) + ${formatGrowth(d, k)}`;
}
