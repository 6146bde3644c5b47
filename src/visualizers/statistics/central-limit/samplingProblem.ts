import { z } from 'zod';

import { createNormal } from '@/math/statistics/continuousFamilies';
import type { ContinuousDistribution, Interval } from '@/math/statistics/distribution';
import { buildHistogram, simulateSums, type Histogram } from '@/math/statistics/simulation';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { eventSchema, getEventInterval } from '../eventInterval';
import { checkUniformEnds } from '../valueRanges';
import { createPopulation, POPULATION_NAMES } from './populations';

export const SAMPLE_COUNT = 2000;

const BINS_PER_DEVIATION = 3;
/** Absorbs the rounding error in a bound times n, such as 0.07 × 100. */
const SUM_TOLERANCE = 1e-9;

export const samplingSchema = z.object({
  population: z.enum(POPULATION_NAMES),
  statistic: z.enum(['mean', 'sum']),
  event: eventSchema,
  seed: z.number().int().min(0),
});

export interface Simulation {
  /** The mean or the sum of each sample. */
  statistics: number[];
  histogram: Histogram;
}

export type SamplingData = z.infer<typeof samplingSchema>;
export type SamplingState = State<SamplingData>;
export type SamplingProblem = Problem<SamplingData, Simulation>;

/** Returns the number by which a sample's sum is divided to give the statistic. */
function getSumDivisor({ values, data }: SamplingState): number {
  'worklet';
  return data.statistic === 'mean' ? values.n : 1;
}

/** Creates the normal distribution that the central limit theorem gives for the statistic. */
export function createNormalLimit(state: SamplingState): ContinuousDistribution {
  'worklet';
  const { n } = state.values;
  const { mean, variance } = createPopulation(state.data.population, state.values).distribution;
  const divisor = getSumDivisor(state);
  return createNormal(mean * (n / divisor), Math.sqrt(n * variance) / divisor);
}

export function runSimulation(state: SamplingState): Simulation {
  const { values, data } = state;
  checkUniformEnds(values);
  const { distribution, getQuantile } = createPopulation(data.population, values);
  const sums = simulateSums(getQuantile, {
    sampleSize: values.n,
    sampleCount: SAMPLE_COUNT,
    seed: data.seed,
  });
  const idealWidth = Math.sqrt(values.n * distribution.variance) / BINS_PER_DEVIATION;
  const minSum = values.n * distribution.support.start;
  // Every bin must hold equally many integer sums, or the bars would alternate in height.
  const { origin, binWidth } =
    distribution.kind === 'discrete'
      ? { origin: minSum - 0.5, binWidth: Math.max(1, Math.round(idealWidth)) }
      : { origin: minSum, binWidth: idealWidth };
  const divisor = getSumDivisor(state);
  const statistics = sums.map((sum) => sum / divisor);
  return {
    statistics,
    histogram: buildHistogram(statistics, origin / divisor, binWidth / divisor),
  };
}

export function hasIntegerSums({ values, data }: SamplingState): boolean {
  'worklet';
  return createPopulation(data.population, values).distribution.kind === 'discrete';
}

export function hasIntegerStatistic(state: SamplingState): boolean {
  'worklet';
  return hasIntegerSums(state) && getSumDivisor(state) === 1;
}

/** Returns the event with the continuity correction: each end lies halfway between integer sums. */
export function getCorrectedEvent(state: SamplingState): Interval {
  'worklet';
  const event = getEventInterval(state);
  if (!hasIntegerSums(state)) {
    return event;
  }
  const divisor = getSumDivisor(state);
  return {
    start: (Math.ceil(event.start * divisor - SUM_TOLERANCE) - 0.5) / divisor,
    end: (Math.floor(event.end * divisor + SUM_TOLERANCE) + 0.5) / divisor,
  };
}
