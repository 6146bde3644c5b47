import type { BoundedValue } from '../boundedValue';
import type { Complex } from '../complex/complexNumber';
import { createZeros } from '../filledArrays';
import { computeFactorial, sumValues } from '../scalars';
import { expandPartialFractions } from './partialFractions';

/** The function t^power · e^(rate·t) · (cosine·cos(frequency·t) + sine·sin(frequency·t)). */
export interface Mode {
  rate: number;
  frequency: number;
  power: number;
  cosine: number;
  sine: number;
}

export type LongRunBehavior = 'decays' | 'settles' | 'oscillates' | 'grows';

const DEFAULT_TIME_SPAN = 5;
const DECAY_TIME_CONSTANTS = 5;
const GROWTH_TIME_CONSTANTS = 2.5;
const CYCLE_COUNT = 3;

/** Inverts the Laplace transform numerator(s)/Π(s − pole). */
export function invertTransform(numerator: number[], poles: Complex[]): Mode[] {
  'worklet';
  return expandPartialFractions(numerator, poles).map(({ pole, order, coefficient }) => {
    const power = order - 1;
    const factorial = computeFactorial(power);
    const isReal = pole.im === 0;
    return {
      rate: pole.re,
      frequency: pole.im,
      power,
      cosine: ((isReal ? 1 : 2) * coefficient.re) / factorial,
      sine: isReal ? 0 : (-2 * coefficient.im) / factorial,
    };
  });
}

export function sampleModes(modes: Mode[], times: number[]): number[] {
  'worklet';
  const count = times.length;
  const values = createZeros(count);
  for (const { rate, frequency, power, cosine, sine } of modes) {
    for (let index = 0; index < count; index += 1) {
      const t = times[index];
      const angle = frequency * t;
      const wave = angle === 0 ? cosine : cosine * Math.cos(angle) + sine * Math.sin(angle);
      values[index] += (power === 0 ? wave : wave * t ** power) * Math.exp(rate * t);
    }
  }
  return values;
}

/** The error allows for cancellation between the large modes of poles that nearly coincide. */
export function evaluateModes(modes: Mode[], t: number): BoundedValue {
  const magnitudes = modes.map(({ rate, frequency, power, cosine, sine }) => {
    const amplitude = Math.hypot(cosine, sine) * t ** power * Math.exp(rate * t);
    return amplitude * (modes.length + Math.hypot(rate, frequency) * t);
  });
  return { value: sampleModes(modes, [t])[0], error: Number.EPSILON * sumValues(magnitudes) };
}

export function differentiateModes(modes: Mode[]): Mode[] {
  'worklet';
  return modes.flatMap((mode) => {
    const { rate, frequency, power, cosine, sine } = mode;
    const exponentialPart = {
      ...mode,
      cosine: rate * cosine + frequency * sine,
      sine: rate * sine - frequency * cosine,
    };
    const powerPart = { ...mode, power: power - 1, cosine: power * cosine, sine: power * sine };
    return power === 0 ? [exponentialPart] : [exponentialPart, powerPart];
  });
}

export function classifyModes(modes: Mode[]): LongRunBehavior {
  'worklet';
  const lastingModes = modes.filter(({ rate }) => rate >= 0);
  if (lastingModes.some(({ rate, power }) => rate > 0 || power > 0)) {
    return 'grows';
  }
  if (lastingModes.some(({ frequency }) => frequency > 0)) {
    return 'oscillates';
  }
  return lastingModes.length > 0 ? 'settles' : 'decays';
}

/** Returns the limit as t → ∞, or NaN if there is none. */
export function getFinalValue(modes: Mode[]): number {
  'worklet';
  const behavior = classifyModes(modes);
  const hasLimit = behavior === 'decays' || behavior === 'settles';
  return hasLimit ? (modes.find(({ rate }) => rate === 0)?.cosine ?? 0) : NaN;
}

/** Returns a duration that shows the fastest growth, or else the slowest decay or cycle. */
export function getTimeSpan(modes: Mode[]): number {
  'worklet';
  const decaySpans = modes
    .map(({ rate, frequency, power }) =>
      Math.min(
        (DECAY_TIME_CONSTANTS + 2 * power) / Math.max(0, -rate),
        (CYCLE_COUNT * 2 * Math.PI) / Math.abs(frequency),
      ),
    )
    .filter(Number.isFinite);
  const growthSpan = GROWTH_TIME_CONSTANTS / Math.max(0, ...modes.map(({ rate }) => rate));
  const span = Math.min(growthSpan, decaySpans.length > 0 ? Math.max(...decaySpans) : Infinity);
  return Number.isFinite(span) ? span : DEFAULT_TIME_SPAN;
}
