import { listIndices } from './scalars';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

export function formatSuperscript(integer: number): string {
  'worklet';
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

export function formatSubscript(integer: number): string {
  'worklet';
  return String(integer)
    .replace('-', '₋')
    .replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
}

/** Replaces superscript digits and minus signs with their ASCII forms. */
export function flattenSuperscripts(text: string): string {
  return text
    .replace(/[⁻−]/g, '-')
    .replace(/[⁰¹²³⁴⁵⁶⁷⁸⁹]/g, (digit) => String(SUPERSCRIPT_DIGITS.indexOf(digit)));
}

export function formatPower(base: string, exponent: number): string {
  if (exponent === 0) {
    return '';
  }
  return exponent === 1 ? base : base + formatSuperscript(exponent);
}

/** Names the item at a zero-based `index`: ("s", 0) gives "s₁". */
export function formatIndexedName(letter: string, index: number): string {
  'worklet';
  return letter + formatSubscript(index + 1);
}

export function listIndexedNames(letter: string, count: number): string[] {
  return listIndices(count).map((index) => formatIndexedName(letter, index));
}
