import { interpolateValue, listIndices } from '@/math/scalars';
import { createExponential, createUniform } from '@/math/statistics/continuousFamilies';
import { createTabulated } from '@/math/statistics/discreteFamilies';
import type { Distribution } from '@/math/statistics/distribution';

export const POPULATION_NAMES = ['exponential', 'uniform', 'coin', 'die'] as const;

interface Population {
  distribution: Distribution;
  /** The inverse of the CDF. */
  getQuantile(probability: number): number;
  /** The sample size from which textbooks treat a sum as normal. */
  minNormalSize: number;
}

const DIE_FACE_COUNT = 6;
const MIN_SYMMETRIC_SIZE = 5;
const MIN_SKEWED_SIZE = 30;
const MIN_EXPECTED_COUNT = 5;

export function createPopulation(
  name: (typeof POPULATION_NAMES)[number],
  { lambda, a, b, p }: Record<string, number>,
): Population {
  'worklet';
  switch (name) {
    case 'exponential':
      return {
        distribution: createExponential(lambda),
        getQuantile: (probability) => -Math.log(1 - probability) / lambda,
        minNormalSize: MIN_SKEWED_SIZE,
      };
    case 'uniform':
      return {
        distribution: createUniform(a, b),
        getQuantile: (probability) => interpolateValue(a, b, probability),
        minNormalSize: MIN_SYMMETRIC_SIZE,
      };
    case 'coin':
      return {
        distribution: createTabulated([
          { x: 0, weight: 1 - p },
          { x: 1, weight: p },
        ]),
        getQuantile: (probability) => (probability < 1 - p ? 0 : 1),
        minNormalSize: Math.round(MIN_EXPECTED_COUNT / Math.min(p, 1 - p)),
      };
    case 'die':
      return {
        distribution: createTabulated(
          listIndices(DIE_FACE_COUNT).map((index) => ({ x: index + 1, weight: 1 })),
        ),
        getQuantile: (probability) => 1 + Math.floor(DIE_FACE_COUNT * probability),
        minNormalSize: MIN_SYMMETRIC_SIZE,
      };
  }
}
