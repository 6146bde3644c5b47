import { z } from 'zod';

import type { Recurrence } from '@/math/combinatorics/recurrenceTerms';
import { toFraction } from '@/math/exactFraction';
import type { PolynomialRoot } from '@/math/polynomial/polynomialRoots';

import type { ReadoutFigure, ReadoutMessage, ReadoutValue } from '../model/readout';
import type { Problem } from '../model/visualizer';

export const MAX_ORDER = 3;
export const MAX_TERM_INDEX = 30;
export const MAX_COEFFICIENT = 1000;
/** Bounds the size of the exact terms. */
export const MAX_DENOMINATOR = 1000;
export const TERMS_PANEL_HEIGHT = 0.58;

export interface RecurrenceSolution {
  /** The JSON of the recurrence that was solved, which a drag may since have changed. */
  recurrenceJson: string;
  /** a₀ to the term at MAX_TERM_INDEX, computed exactly and then rounded. */
  terms: number[];
  termValues: ReadoutValue[];
  roots: PolynomialRoot[];
  growth: ReadoutValue;
  message: ReadoutMessage;
  details: ReadoutFigure[];
}

export type RecurrenceProblem = Problem<Recurrence, RecurrenceSolution>;

const exactNumberSchema = z
  .number()
  .refine(
    (value) => toFraction(value).d <= MAX_DENOMINATOR,
    'Use at most 3 decimal places, or a simple fraction',
  );

const coefficientSchema = exactNumberSchema.refine(
  (value) => Math.abs(value) <= MAX_COEFFICIENT,
  `Use a number from −${MAX_COEFFICIENT} to ${MAX_COEFFICIENT}`,
);

export const recurrenceSchema: z.ZodType<Recurrence> = z
  .strictObject({
    coefficients: z
      .array(coefficientSchema)
      .min(1)
      .max(MAX_ORDER, `Use at most ${MAX_ORDER} earlier terms`),
    initialValues: z.array(exactNumberSchema),
    forcing: z.strictObject({
      constant: exactNumberSchema,
      slope: exactNumberSchema,
      base: coefficientSchema,
    }),
  })
  .refine(({ coefficients, initialValues }) => coefficients.length === initialValues.length);
