import { formatCompact } from '../formatNumber';
import type { Complex } from './complexNumber';

/** Formats `z` as "2", "−i" or "1 + 0.5i", omitting a part that is 0. */
export function formatCompactComplex({ re, im }: Complex, significantDigits = 3): string {
  'worklet';
  const realText = formatCompact(re, significantDigits);
  if (im === 0) {
    return realText;
  }
  const magnitudeText = formatCompact(Math.abs(im), significantDigits);
  const imaginaryText = magnitudeText === '1' ? 'i' : `${magnitudeText}i`;
  if (re === 0) {
    return im < 0 ? `−${imaginaryText}` : imaginaryText;
  }
  return `${realText} ${im < 0 ? '−' : '+'} ${imaginaryText}`;
}
