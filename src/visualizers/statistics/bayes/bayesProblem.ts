import { z } from 'zod';

import { roundToStep, sumValues } from '@/math/scalars';
import { getRemainingPrior } from '@/math/statistics/posterior';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ColorRole } from '../../model/marks';
import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

const CAUSE_COLORS: ColorRole[] = ['coral', 'teal', 'accent', 'blue'];

const MAX_CAUSE_COUNT = CAUSE_COLORS.length;
export const PROBABILITY_STEP = 0.01;

/** Removes the binary rounding error of a sum of priors. */
const ROUNDING_STEP = 1e-14;
const RANGE_MESSAGE = 'A probability must be from 0 to 1';
const probabilitySchema = z.number().min(0, RANGE_MESSAGE).max(1, RANGE_MESSAGE);

export const bayesSchema = z
  .object({
    /** The priors of all causes but the last, which takes the remainder. */
    priors: z
      .array(probabilitySchema)
      .min(1, 'Keep at least two causes')
      .max(MAX_CAUSE_COUNT - 1, `Use at most ${MAX_CAUSE_COUNT} causes`)
      .refine(
        (priors) => getRemainingPrior(priors).gte(0),
        'The priors add up to more than 1. Lower another one first',
      ),
    /** P(E | cause) for every cause. */
    likelihoods: z.array(probabilitySchema),
    /** The cause whose posterior is asked for. */
    targetIndex: z.number().int().min(0),
    evidence: z.enum(['present', 'absent']),
  })
  .refine((data) => data.likelihoods.length === data.priors.length + 1)
  .refine((data) => data.targetIndex < data.likelihoods.length);

export type BayesData = z.infer<typeof bayesSchema>;
export type BayesState = State<BayesData>;
export type BayesProblem = Problem<BayesData, null>;

export function getCauseName(index: number): string {
  'worklet';
  return `H${formatSubscript(index + 1)}`;
}

export function getCauseColor(index: number): ColorRole {
  'worklet';
  return CAUSE_COLORS[index];
}

export function getEvidenceName({ evidence }: BayesData): string {
  'worklet';
  return evidence === 'present' ? 'E' : 'not E';
}

export function listAllPriors({ priors }: BayesData): number[] {
  'worklet';
  return [...priors, Math.max(0, roundToStep(1 - sumValues(priors), ROUNDING_STEP))];
}

/** Converts P(E | cause) to the probability of what was observed. It is its own inverse. */
export function convertLikelihood({ evidence }: BayesData, likelihood: number): number {
  'worklet';
  return evidence === 'present' ? likelihood : 1 - likelihood;
}
