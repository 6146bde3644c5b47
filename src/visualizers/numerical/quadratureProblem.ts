import { z } from 'zod';

import { roundUpToEven } from '@/math/quadrature/compositeRules';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';
import type { ReferenceIntegral } from '../parts/referenceIntegral';

export const MIN_INTERVAL_COUNT = 2;
export const MAX_INTERVAL_COUNT = 200;

const MIN_ORDINATE_COUNT = MIN_INTERVAL_COUNT + 1;
const MAX_ORDINATE_COUNT = 13;

export const quadratureSchema = z.strictObject({
  source: z.enum(['formula', 'table']),
  /** Equally spaced values from a to b. They replace `expr` and n when `source` is "table". */
  ordinates: z
    .array(z.number())
    .min(MIN_ORDINATE_COUNT, `Keep at least ${MIN_ORDINATE_COUNT} values`)
    .max(MAX_ORDINATE_COUNT, `Use at most ${MAX_ORDINATE_COUNT} values`),
});

export type QuadratureData = z.infer<typeof quadratureSchema>;
export type QuadratureState = State<QuadratureData>;

/** `prepared` is null for a table, which has no formula to integrate. */
export type QuadratureProblem = Problem<QuadratureData, ReferenceIntegral | null>;

export function getTrapezoidalCount({ values, data }: QuadratureState): number {
  'worklet';
  return data.source === 'table' ? data.ordinates.length - 1 : values.n;
}

/** Returns the even n of Simpson's rule, or null for a table with an odd number of subintervals. */
export function getSimpsonCount(state: QuadratureState): number | null {
  'worklet';
  const intervalCount = getTrapezoidalCount(state);
  const evenCount = roundUpToEven(intervalCount);
  return state.data.source === 'table' && evenCount !== intervalCount ? null : evenCount;
}
