import { formatSuperscript } from './unicodeScripts';

const READOUT_POWER_THRESHOLD = 1e7;
const COMPACT_POWER_THRESHOLD = 1e6;
const COMPACT_SMALL_THRESHOLD = 1e-4;

function formatNonFinite(value: number): string {
  'worklet';
  if (Number.isNaN(value)) {
    return 'undefined';
  }
  return value > 0 ? '∞' : '−∞';
}

/** Formats `value` as a mantissa with at most `decimals` places times a power of ten. */
export function formatScientific(value: number, decimals: number): string {
  'worklet';
  if (!Number.isFinite(value)) {
    return formatNonFinite(value);
  }
  const [mantissa, exponent] = value.toExponential(decimals).split('e').map(Number);
  const mantissaText = String(mantissa).replace('-', '−');
  return exponent === 0 ? mantissaText : `${mantissaText}×10${formatSuperscript(exponent)}`;
}

/** Formats a readout with exactly `decimals` places. It never returns "NaN" or "-0.0000". */
export function formatFixed(value: number, decimals: number): string {
  'worklet';
  if (!Number.isFinite(value) || Math.abs(value) >= READOUT_POWER_THRESHOLD) {
    return formatScientific(value, decimals);
  }
  // The factor rounds a decimal tie such as 1.005 up, although its binary value is just below.
  const magnitudeText = (Math.abs(value) * (1 + Number.EPSILON)).toFixed(decimals);
  const isNegative = value < 0 && Number(magnitudeText) !== 0;
  return isNegative ? `−${magnitudeText}` : magnitudeText;
}

/** Formats a canvas label or an input, with no trailing zeros. Integer digits are never rounded. */
export function formatCompact(value: number, significantDigits = 3): string {
  'worklet';
  const magnitude = Math.abs(value);
  const isTiny = magnitude > 0 && magnitude < COMPACT_SMALL_THRESHOLD;
  if (!Number.isFinite(value) || isTiny || magnitude > COMPACT_POWER_THRESHOLD) {
    return formatScientific(value, significantDigits - 1);
  }
  const hasOnlyIntegerDigits = value % 1 === 0 || magnitude >= 10 ** significantDigits;
  const rounded = hasOnlyIntegerDigits
    ? Math.round(magnitude)
    : Number(magnitude.toPrecision(significantDigits));
  return value < 0 ? `−${rounded}` : String(rounded);
}

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `(${formatCompact(x)}, ${formatCompact(y)})`;
}
