import { z } from 'zod';

import { InputError } from '@/math/InputError';
import { ALTERNATIVES, type MeanTest } from '@/math/statistics/meanTest';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

export const MAX_ALPHA = 0.5;
export const MIN_T_SAMPLE_SIZE = 2;

export const testSchema = z.object({
  statistic: z.enum(['z', 't']),
  alternative: z.enum(ALTERNATIVES),
});

export type TestData = z.infer<typeof testSchema>;
export type TestState = State<TestData>;
export type TestProblem = Problem<TestData, null>;

export function checkSampleSize({ values, data }: TestState): null {
  if (data.statistic === 't' && values.n < MIN_T_SAMPLE_SIZE) {
    throw new InputError(`A t test needs at least ${MIN_T_SAMPLE_SIZE} readings`);
  }
  return null;
}

export function createTest({ values, data }: TestState): MeanTest {
  'worklet';
  return {
    degreesOfFreedom: data.statistic === 't' ? values.n - 1 : null,
    alternative: data.alternative,
    alpha: values.alpha,
  };
}

export function getStandardError({ values }: TestState): number {
  'worklet';
  return values.deviation / Math.sqrt(values.n);
}

/** Returns the signed distance from μ₀ to `mean`, in standard errors. */
export function standardizeMean(state: TestState, mean: number): number {
  'worklet';
  return (mean - state.values.nullMean) / getStandardError(state);
}
