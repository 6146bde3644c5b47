import type { DivideAndConquer } from '@/math/combinatorics/masterTheorem';
import { formatCompact } from '@/math/formatNumber';
import { formatSuperscript } from '@/math/unicodeScripts';

import type { NoData, State } from '../model/state';
import type { Problem } from '../model/visualizer';

export type RecursionProblem = Problem<NoData, null>;

const FRACTION_TOLERANCE = 1e-12;
const MAX_DENOMINATOR = 9;
const DISPLAYED_DIGITS = 4;
const NAMED_POWERS: Record<number, string> = { 0: '', 0.5: '√n', 1: 'n', 1.5: 'n√n', 2.5: 'n²√n' };

export function readRecurrence({ values: { a, b, d, k } }: State): DivideAndConquer {
  'worklet';
  return { a, b, d, k };
}

/** Returns `value` in lowest terms, or null if that needs more than MAX_DENOMINATOR. */
function findSimpleFraction(value: number): { numerator: number; denominator: number } | null {
  'worklet';
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator += 1) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(value - numerator / denominator) <= FRACTION_TOLERANCE) {
      return { numerator, denominator };
    }
  }
  return null;
}

/** Returns "" for n⁰, and null for an exponent that has no short exact form. */
export function formatExactPower(exponent: number): string | null {
  'worklet';
  const fraction = findSimpleFraction(exponent);
  if (!fraction) {
    return null;
  }
  const { numerator, denominator } = fraction;
  const power =
    denominator === 1 ? `n${formatSuperscript(numerator)}` : `n^(${numerator}/${denominator})`;
  return NAMED_POWERS[numerator / denominator] ?? power;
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

/** Formats n/b, as in "n/2", or "2n/3" for b = 3/2. */
function formatSubproblemSize(b: number): string {
  'worklet';
  const fraction = findSimpleFraction(b);
  return fraction && fraction.denominator > 1
    ? `${fraction.denominator}n/${fraction.numerator}`
    : `n/${formatCompact(b, DISPLAYED_DIGITS)}`;
}

export function formatRecursion({ a, b, d, k }: DivideAndConquer): string {
  'worklet';
  return `T(n) = ${a === 1 ? '' : a}T(${formatSubproblemSize(b)}) + ${formatGrowth(d, k)}`;
}
