import { z } from 'zod';

import { RELATIONS, type Constraint, type LinearProgram } from '@/math/optimize/linearProgram';

export const MAX_CONSTRAINTS = 6;
export const MAX_TABLEAU_VARIABLES = 4;

const constraintSchema = z.strictObject({
  coefficients: z.array(z.number()),
  relation: z.enum(RELATIONS),
  limit: z.number(),
});

/** Where a drag left each line's handle. It applies until a line is added, removed or turned. */
const lastDragSchema = z.strictObject({
  coefficientsJson: z.string(),
  draggedIndex: z.number(),
  fractions: z.array(z.number().min(0).max(1)),
});

export interface DraggableProgram extends LinearProgram {
  lastDrag?: z.infer<typeof lastDragSchema>;
}

type ProgramSchema = z.ZodObject<
  {
    sense: z.ZodType<LinearProgram['sense']>;
    objective: z.ZodType<number[]>;
    constraints: z.ZodType<Constraint[]>;
    free: z.ZodOptional<z.ZodType<boolean[]>>;
    lastDrag: z.ZodCatch<z.ZodOptional<typeof lastDragSchema>>;
  },
  z.core.$strict
>;

export function createProgramSchema(maxVariables: number): ProgramSchema {
  return z
    .strictObject({
      sense: z.enum(['max', 'min']),
      objective: z
        .array(z.number())
        .min(2, 'Use at least 2 variables')
        .max(maxVariables, `Use at most ${maxVariables} variables`),
      constraints: z
        .array(constraintSchema)
        .min(1, 'Keep at least one constraint')
        .max(MAX_CONSTRAINTS, `Use at most ${MAX_CONSTRAINTS} constraints`),
      free: z.array(z.boolean()).optional(),
      // It affects only the layout, so an invalid value is dropped and the preset still opens.
      lastDrag: lastDragSchema.optional().catch(undefined),
    })
    .refine(
      ({ objective, constraints }) =>
        constraints.every(({ coefficients }) => coefficients.length === objective.length),
      'Each constraint needs one coefficient per variable',
    );
}
