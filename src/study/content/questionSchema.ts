import { z } from 'zod';

import { figureSchema } from './figureSchema';
import { stateOverrideSchema } from './visualizerSchema';

const choiceSchema = z.strictObject({
  key: z.string().regex(/^[A-D]$/),
  text: z.string().min(1),
  wrongNote: z.string().min(1).optional(),
});

const stepSchema = z.strictObject({
  order: z.int().positive(),
  text: z.string().min(1),
  /** TeX without delimiters, rendered in display mode. */
  formula: z.string().min(1).optional(),
});

const examOriginSchema = z.strictObject({
  paperId: z.string().min(1),
  /** Null where the transcriptions disagree on the question number. */
  number: z.int().positive().nullable(),
  keySource: z.enum(['published', 'computed']),
});

const commonFields = {
  id: z.string().min(1),
  title: z.string().min(1).max(48),
  topicIds: z.array(z.string()).min(1),
  source: z.enum(['practice', 'exam']),
  examYear: z.int().optional(),
  marks: z.int().positive().optional(),
  exam: examOriginSchema.optional(),
  difficulty: z.enum(['easy', 'medium', 'hard']),
  stem: z.string().min(1),
  figure: figureSchema.optional(),
  solutionSteps: z.array(stepSchema).min(2),
  relatedVisualizerId: z.string().optional(),
  visualizerState: stateOverrideSchema.optional(),
  /** Set when `visualizerState` supplies data that the stem leaves open. */
  isVisualizerExample: z.literal(true).optional(),
};

const choiceQuestionSchema = z.strictObject({
  ...commonFields,
  type: z.enum(['single', 'multi']),
  choices: z.array(choiceSchema).length(4),
  answerKeys: z.array(z.string()).min(1),
});

const numericQuestionSchema = z.strictObject({
  ...commonFields,
  type: z.literal('numeric'),
  numericAnswer: z.number(),
  tolerance: z.number().nonnegative().optional(),
  /** The number of decimal places that the stem asks for; 0 for an integer. */
  decimals: z.int().nonnegative(),
  /** The published accepted range. It takes precedence over `tolerance`. */
  range: z.tuple([z.number(), z.number()]).optional(),
});

export const questionSchema = z.discriminatedUnion('type', [
  choiceQuestionSchema,
  numericQuestionSchema,
]);

export type Choice = z.infer<typeof choiceSchema>;
export type SolutionStep = z.infer<typeof stepSchema>;
export type ChoiceQuestion = z.infer<typeof choiceQuestionSchema>;
export type NumericQuestion = z.infer<typeof numericQuestionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Difficulty = Question['difficulty'];
