import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { formatEditable, formatFraction } from '@/math/exactFraction';
import { formatCompact } from '@/math/formatNumber';

const MAX_EXACT_LENGTH = 9;
const ESTIMATE_DIGITS = 5;

function shortenText(exactText: string, value: Fraction): string {
  return exactText.length <= MAX_EXACT_LENGTH
    ? exactText
    : `≈${formatCompact(toNumber(value), ESTIMATE_DIGITS)}`;
}

/** Formats `value` as a fraction, or as a marked estimate if that is too long to read. */
export function formatShortFraction(value: Fraction): string {
  return shortenText(formatFraction(value), value);
}

/** Formats a cost or a quantity, preferring "2.5" to "5/2". */
export function formatAmount(value: Fraction): string {
  const isInteger = value.equals(value.floor());
  return shortenText(isInteger ? formatFraction(value) : formatEditable(toNumber(value)), value);
}

export function formatExactPoint(point: Fraction[]): string {
  return `(${point.map(formatShortFraction).join(', ')})`;
}
