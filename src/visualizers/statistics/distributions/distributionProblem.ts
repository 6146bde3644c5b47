import { z } from 'zod';

import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import {
  createExponential,
  createNormal,
  createUniform,
} from '@/math/statistics/continuousFamilies';
import {
  createBinomial,
  createGeometric,
  createPoisson,
  createTabulated,
} from '@/math/statistics/discreteFamilies';
import type { Distribution } from '@/math/statistics/distribution';
import {
  analyzeDensity,
  createSampledDistribution,
  type TypedDensity,
} from '@/math/statistics/typedDensity';

import { setValues, type State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { eventSchema } from '../eventInterval';
import { checkUniformEnds, MIN_SCALE } from '../valueRanges';

const MAX_ROW_COUNT = 12;
const MAX_POISSON_MEAN = 1000;
const MIN_GEOMETRIC_P = 0.001;

const rowSchema = z.object({
  x: z.number(),
  weight: z.number().min(0, 'A probability cannot be negative'),
});

export const distributionSchema = z.object({
  family: z.enum([
    'binomial',
    'poisson',
    'geometric',
    'uniform',
    'exponential',
    'normal',
    'table',
    'formula',
  ]),
  event: eventSchema,
  display: z.enum(['density', 'cdf']),
  /** The range of the typed density. */
  support: z
    .object({ start: z.number(), end: z.number() })
    .refine(({ start, end }) => end - start >= MIN_SCALE, 'The range must end after it starts'),
  rows: z
    .array(rowSchema)
    .max(MAX_ROW_COUNT, `Use at most ${MAX_ROW_COUNT} values`)
    .refine((rows) => rows.some((row) => row.weight > 0), 'Keep at least one probability above 0'),
});

export type DistributionData = z.infer<typeof distributionSchema>;
export type DistributionState = State<DistributionData>;
export type DistributionProblem = Problem<DistributionData, TypedDensity>;

/** Throws an InputError if the values break a limit that `valueLimits` cannot express. */
function checkFamilyLimits({ values, data }: DistributionState): void {
  checkUniformEnds(values);
  if (data.family === 'poisson' && values.lambda > MAX_POISSON_MEAN) {
    throw new InputError(`For a Poisson variable, λ must be at most ${MAX_POISSON_MEAN}`);
  }
  if (data.family === 'geometric' && values.p < MIN_GEOMETRIC_P) {
    throw new InputError(`For a geometric variable, p must be at least ${MIN_GEOMETRIC_P}`);
  }
}

/** The typed density is prepared for every family, so that selecting it cannot fail. */
export function prepareDistribution(state: DistributionState): TypedDensity {
  checkFamilyLimits(state);
  return analyzeDensity(parseExpression(state.expr, ['x']), state.data.support);
}

/** Moves the values that families share into the selected family's limits. */
export function clampToFamilyLimits(state: DistributionState): DistributionState {
  const { values, data } = state;
  return setValues(state, {
    lambda: data.family === 'poisson' ? Math.min(values.lambda, MAX_POISSON_MEAN) : values.lambda,
    p: data.family === 'geometric' ? Math.max(values.p, MIN_GEOMETRIC_P) : values.p,
  });
}

export function createDistribution({ state, prepared }: DistributionProblem): Distribution {
  'worklet';
  const { values, data } = state;
  switch (data.family) {
    case 'binomial':
      return createBinomial(values.n, values.p);
    case 'poisson':
      return createPoisson(values.lambda);
    case 'geometric':
      return createGeometric(values.p);
    case 'uniform':
      return createUniform(values.a, values.b);
    case 'exponential':
      return createExponential(values.lambda);
    case 'normal':
      return createNormal(values.mu, values.sigma);
    case 'table':
      return createTabulated(data.rows);
    case 'formula':
      return createSampledDistribution(prepared);
  }
}

export function hasIntegerOutcomes(distribution: Distribution): boolean {
  'worklet';
  return distribution.kind === 'discrete' && (distribution.outcomes ?? []).every(Number.isInteger);
}
