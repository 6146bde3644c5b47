import { formatFixed } from '@/math/formatNumber';

import type { Readout, ReadoutValue } from './readout';

function formatComplex(re: number, im: number, decimals: number): string {
  const realText = formatFixed(re, decimals);
  const imaginaryText = formatFixed(Math.abs(im), decimals);
  if (!Number.isFinite(re) || !Number.isFinite(im)) {
    return 'undefined';
  }
  if (Number(imaginaryText) === 0) {
    return realText;
  }
  return `${realText} ${im < 0 ? '−' : '+'} ${imaginaryText}i`;
}

export function formatReadoutValue(value: ReadoutValue, decimals: number): string {
  if (typeof value === 'string') {
    return value;
  }
  if (typeof value === 'number') {
    return formatFixed(value, decimals);
  }
  if (Array.isArray(value)) {
    return value.map((part) => formatReadoutValue(part, decimals)).join('');
  }
  return formatComplex(value.re, value.im, decimals);
}

/** Formats the figures and the message as sentences for a screen reader. */
export function summarizeReadout({ figures, message }: Readout, decimals: number): string {
  const sentences = figures.map(
    ({ label, value }) => `${label}: ${formatReadoutValue(value, decimals)}.`,
  );
  if (message) {
    sentences.push(`${message.title}.`, formatReadoutValue(message.detail ?? '', decimals));
  }
  return sentences.join(' ').trim();
}
