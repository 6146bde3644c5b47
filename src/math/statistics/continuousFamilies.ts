import { clampValue } from '../scalars';
import type { ContinuousDistribution } from './distribution';
import { computeNormalCdf, computeNormalDensity } from './standardNormal';

export function createUniform(start: number, end: number): ContinuousDistribution {
  'worklet';
  const width = end - start;
  const midpoint = (start + end) / 2;
  return {
    kind: 'continuous',
    mean: midpoint,
    variance: (width * width) / 12,
    support: { start, end },
    median: midpoint,
    mode: midpoint,
    getDensity: () => 1 / width,
    getCdf: (x) => clampValue((x - start) / width, 0, 1),
  };
}

export function createExponential(rate: number): ContinuousDistribution {
  'worklet';
  return {
    kind: 'continuous',
    mean: 1 / rate,
    variance: 1 / (rate * rate),
    support: { start: 0, end: Infinity },
    median: Math.LN2 / rate,
    mode: 0,
    getDensity: (x) => rate * Math.exp(-rate * x),
    getCdf: (x) => (x > 0 ? -Math.expm1(-rate * x) : 0),
  };
}

export function createNormal(mean: number, standardDeviation: number): ContinuousDistribution {
  'worklet';
  return {
    kind: 'continuous',
    mean,
    variance: standardDeviation * standardDeviation,
    support: { start: -Infinity, end: Infinity },
    median: mean,
    mode: mean,
    getDensity: (x) => computeNormalDensity((x - mean) / standardDeviation) / standardDeviation,
    getCdf: (x) => computeNormalCdf((x - mean) / standardDeviation),
  };
}
