import { classifyAccuracy, type BoundedValue } from '@/math/boundedValue';
import { getModulus, type Complex } from '@/math/complex/complexNumber';
import { formatCompact } from '@/math/formatNumber';
import type { Mode } from '@/math/laplace/modes';
import { formatPower } from '@/math/unicodeScripts';

import type { ReadoutValue } from '../model/readout';
import { formatTerms } from './formatSum';

/** Keeps the factors of a term on one line. */
const NO_BREAK_SPACE = '\u00a0';
/** A part of a complex coefficient below this share of its modulus is rounding error. */
const NEGLIGIBLE_SHARE = 1e-12;

export function formatBoundedValue(bounded: BoundedValue): ReadoutValue {
  const accuracy = classifyAccuracy(bounded);
  if (accuracy === 'unreliable') {
    return '–';
  }
  return accuracy === 'estimate' ? ['≈ ', bounded.value] : bounded.value;
}

function dropRoundingError(value: number, scale: number): number {
  return Math.abs(value) <= NEGLIGIBLE_SHARE * scale ? 0 : value;
}

/** Formats a factor such as " sin(2t)". It is empty if `coefficient` is 0. */
export function formatCall(name: string, coefficient: number, variable: string): string {
  const argument = formatTerms([{ coefficient, factor: variable }]);
  return coefficient === 0 ? '' : `${NO_BREAK_SPACE}${name}(${argument})`;
}

export function formatModes(modes: Mode[]): string {
  const terms = modes.flatMap(({ rate, frequency, power, cosine, sine }) => {
    const envelope = formatPower('t', power) + formatCall('exp', rate, 't');
    const amplitude = Math.hypot(cosine, sine);
    return Object.entries({ cos: cosine, sin: sine }).map(([name, coefficient]) => ({
      coefficient: dropRoundingError(coefficient, amplitude),
      factor: envelope + formatCall(name, frequency, 't'),
    }));
  });
  return formatTerms(terms);
}

export function formatComplex(z: Complex): string {
  return formatTerms([
    { coefficient: dropRoundingError(z.re, getModulus(z)), factor: '' },
    { coefficient: dropRoundingError(z.im, getModulus(z)), factor: 'i' },
  ]);
}

/** Formats a real root, or a complex root together with its conjugate. */
export function formatRoot({ re, im }: Complex, significantDigits = 3): string {
  'worklet';
  const realText = formatCompact(re, significantDigits);
  if (im === 0) {
    return realText;
  }
  const imaginaryText = im === 1 ? 'i' : `${formatCompact(im, significantDigits)}i`;
  return re === 0 ? `±${imaginaryText}` : `${realText} ± ${imaginaryText}`;
}
