export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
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
