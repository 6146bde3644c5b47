import { z } from 'zod';

/** A partial visualizer state. Every omitted value or data field takes the visualizer's default. */
export const stateOverrideSchema = z.strictObject({
  values: z.record(z.string(), z.number()).optional(),
  expr: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});

const paramDefSchema = z.strictObject({
  key: z.string().min(1),
  label: z.string().min(1),
  min: z.number(),
  max: z.number(),
  step: z.number().positive(),
  default: z.number(),
});

const promptSchema = z.strictObject({
  title: z.string().min(1).max(40),
  text: z.string().min(1),
  state: stateOverrideSchema,
});

export const visualizerInfoSchema = z.strictObject({
  id: z.string().min(1),
  topicId: z.string().min(1),
  title: z.string().min(1).max(24),
  kind: z.enum([
    'plot2d',
    'field2d',
    'matrixGrid',
    'iteration',
    'distribution',
    'complexMap',
    'surfaceSlice',
  ]),
  description: z.string().min(1).max(110),
  params: z.array(paramDefSchema),
  defaultExpr: z.string().optional(),
  prompts: z.array(promptSchema).min(2),
});

export type StateOverride = z.infer<typeof stateOverrideSchema>;
export type Prompt = z.infer<typeof promptSchema>;
export type VisualizerInfo = z.infer<typeof visualizerInfoSchema>;
