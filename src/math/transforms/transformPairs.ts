import { createComplex, scaleComplex, type Complex } from '../complex/complexNumber';
import { addDenoised } from '../expression/denoisedArithmetic';

export const PAIR_NAMES = [
  'pulse',
  'triangle',
  'decay',
  'twoSidedDecay',
  'gaussian',
  'sinc',
  'lorentzian',
] as const;

export type PairName = (typeof PAIR_NAMES)[number];

export type Spectrum = (frequency: number) => Complex;

/** The signal amplitude·g(scale·(t − delay))·cos(carrier·t), with `scale` > 0. */
export interface SignalOperations {
  amplitude: number;
  scale: number;
  delay: number;
  carrier: number;
}

/** Below this, x − sin x loses digits, so its Taylor series is used. */
const SERIES_THRESHOLD = 0.05;

function evaluateSinc(x: number): number {
  'worklet';
  return x === 0 ? 1 : Math.sin(x) / x;
}

/** Evaluates the transform of a standard signal. At a jump it gives the mean of the two sides. */
export function evaluatePairSpectrum(name: PairName, frequency: number): Complex {
  'worklet';
  const square = frequency * frequency;
  switch (name) {
    case 'pulse':
      return { re: 2 * evaluateSinc(frequency), im: 0 };
    case 'triangle':
      return { re: evaluateSinc(frequency / 2) ** 2, im: 0 };
    case 'decay':
      return { re: 1 / (1 + square), im: -frequency / (1 + square) };
    case 'twoSidedDecay':
      return { re: 2 / (1 + square), im: 0 };
    case 'gaussian':
      return { re: Math.sqrt(Math.PI) * Math.exp(-square / 4), im: 0 };
    case 'sinc':
      return { re: (Math.PI / 2) * (1 + Math.sign(addDenoised(1, -square))), im: 0 };
    case 'lorentzian':
      return { re: Math.PI * Math.exp(-Math.abs(frequency)), im: 0 };
  }
}

/** Applies the scaling, delay and modulation rules to the transform of g. */
export function applyOperations(
  spectrum: Spectrum,
  { amplitude, scale, delay, carrier }: SignalOperations,
): Spectrum {
  'worklet';
  const gain = amplitude / scale;
  // The product is written out, since this runs for every sample of every frame.
  const evaluateEnvelope: Spectrum = (frequency) => {
    const { re, im } = spectrum(frequency / scale);
    const cosine = gain * Math.cos(frequency * delay);
    const sine = gain * Math.sin(frequency * delay);
    return { re: re * cosine + im * sine, im: im * cosine - re * sine };
  };
  if (carrier === 0) {
    return evaluateEnvelope;
  }
  return (frequency) => {
    const upper = evaluateEnvelope(frequency - carrier);
    const lower = evaluateEnvelope(frequency + carrier);
    return { re: (upper.re + lower.re) / 2, im: (upper.im + lower.im) / 2 };
  };
}

/** Evaluates the transform of the square of a standard signal. */
function evaluateSquareSpectrum(name: PairName, frequency: number): Complex {
  const size = Math.abs(frequency);
  switch (name) {
    case 'pulse':
      return evaluatePairSpectrum(name, frequency);
    case 'triangle':
      return size < SERIES_THRESHOLD
        ? createComplex(2 / 3 - size ** 2 / 30 + size ** 4 / 1260)
        : createComplex((4 * (size - Math.sin(size))) / size ** 3);
    case 'decay':
    case 'twoSidedDecay':
      return scaleComplex(evaluatePairSpectrum(name, frequency / 2), 1 / 2);
    case 'gaussian':
      return scaleComplex(evaluatePairSpectrum(name, frequency / Math.SQRT2), Math.SQRT1_2);
    case 'sinc':
      return createComplex(Math.PI * Math.max(0, 1 - size / 2));
    case 'lorentzian':
      return createComplex((Math.PI / 2) * (1 + size) * Math.exp(-size));
  }
}

/** Integrates the square of the signal, using cos²θ = (1 + cos 2θ)/2. */
export function computePairEnergy(name: PairName, operations: SignalOperations): number {
  const squareSpectrum = applyOperations((frequency) => evaluateSquareSpectrum(name, frequency), {
    ...operations,
    amplitude: operations.amplitude ** 2,
    carrier: 0,
  });
  return (squareSpectrum(0).re + squareSpectrum(2 * operations.carrier).re) / 2;
}
