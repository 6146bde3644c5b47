import { formatSuperscript } from '@/math/unicodeScripts';

export interface PowerTerm {
  /** A formatted signed number, such as "−1/6". */
  coefficient: string;
  power: number;
}

function formatUnsignedTerm({ coefficient, power }: PowerTerm, base: string): string {
  const magnitude = coefficient.replace(/^−/, '');
  if (power === 0) {
    return magnitude;
  }
  const powerText = power === 1 ? base : base + formatSuperscript(power);
  if (magnitude === '1') {
    return powerText;
  }
  const needsBrackets = /[/×]/.test(magnitude);
  return (needsBrackets ? `(${magnitude})` : magnitude) + powerText;
}

/** Formats a sum of powers of `base`, such as "x − (1/6)x³", leaving out zero terms. */
export function formatPowerSum(terms: PowerTerm[], base: string): string {
  const texts = terms
    .filter(({ coefficient }) => coefficient !== '0')
    .map((term, index) => {
      const text = formatUnsignedTerm(term, base);
      const isNegative = term.coefficient.startsWith('−');
      if (index === 0) {
        return isNegative ? `−${text}` : text;
      }
      return isNegative ? ` − ${text}` : ` + ${text}`;
    });
  return texts.join('') || '0';
}
