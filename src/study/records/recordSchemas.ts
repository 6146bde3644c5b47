import { z } from 'zod';

import { stateOverrideSchema } from '../content/visualizerSchema';

export const MIN_DECIMALS = 2;
export const MAX_DECIMALS = 8;

/** Milliseconds since the Unix epoch. */
const timestampSchema = z.number();

export const attemptSchema = z.object({
  id: z.string(),
  questionId: z.string(),
  sessionId: z.string().optional(),
  /** Sorted choice keys joined by commas, or a number. Empty for a skip. */
  response: z.string(),
  isCorrect: z.boolean(),
  skipped: z.boolean(),
  timeSpentSec: z.int().nonnegative(),
  answeredAt: timestampSchema,
});

const draftSchema = z.object({ input: z.string(), timeSpentMs: z.number().nonnegative() });

export const sessionSchema = z.object({
  id: z.string(),
  mode: z.enum(['untimed', 'timed']),
  questionIds: z.array(z.string()),
  status: z.enum(['active', 'completed', 'abandoned']),
  currentIndex: z.int().nonnegative(),
  startedAt: timestampSchema,
  touchedAt: timestampSchema,
  deadlineAt: timestampSchema.optional(),
  endedAt: timestampSchema.optional(),
  /** Set when the session is a sitting of an exam paper. */
  paperId: z.string().optional(),
  /** A paper's ungraded answers by question id. */
  drafts: z.record(z.string(), draftSchema).optional(),
});

export const flagSchema = z.object({ questionId: z.string(), flaggedAt: timestampSchema });

/** Hides one wrong attempt from the Review List. A later wrong attempt has another id. */
export const dismissalSchema = z.object({ questionId: z.string(), attemptId: z.string() });

export const presetSchema = z.object({
  ...stateOverrideSchema.required({ values: true }).shape,
  id: z.string(),
  visualizerId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
});

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  angleUnit: z.enum(['radians', 'degrees']),
  decimals: z.int().min(MIN_DECIMALS).max(MAX_DECIMALS),
  lastOpened: z
    .object({ kind: z.enum(['topic', 'visualizer', 'question', 'session']), id: z.string() })
    .optional(),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionMode = Session['mode'];
export type Flag = z.infer<typeof flagSchema>;
export type Dismissal = z.infer<typeof dismissalSchema>;
export type Preset = z.infer<typeof presetSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type LastOpened = NonNullable<Settings['lastOpened']>;

export const DEFAULT_SETTINGS: Settings = { theme: 'system', angleUnit: 'radians', decimals: 4 };
