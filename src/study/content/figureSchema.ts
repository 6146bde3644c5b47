import { z } from 'zod';

const coordinatePairSchema = z.tuple([z.number(), z.number()]);

const tickSchema = z.strictObject({ value: z.number(), label: z.string() });

/** Vertex coordinates use any scale, with y pointing up; the renderer fits them to the page. */
const graphFigureSchema = z.strictObject({
  kind: z.literal('graph'),
  description: z.string().min(1),
  directed: z.boolean().optional(),
  vertices: z.array(
    z.strictObject({ id: z.string(), x: z.number(), y: z.number(), label: z.string().optional() }),
  ),
  edges: z.array(
    z.strictObject({ from: z.string(), to: z.string(), label: z.string().optional() }),
  ),
});

const plotFigureSchema = z.strictObject({
  kind: z.literal('plot'),
  description: z.string().min(1),
  xRange: coordinatePairSchema,
  yRange: coordinatePairSchema,
  xLabel: z.string(),
  yLabel: z.string(),
  xTicks: z.array(tickSchema),
  yTicks: z.array(tickSchema),
  equalScale: z.boolean().optional(),
  curves: z.array(
    z.strictObject({
      points: z.array(coordinatePairSchema).min(2),
      dashed: z.boolean().optional(),
      filled: z.boolean().optional(),
      arrow: z.boolean().optional(),
    }),
  ),
  points: z
    .array(
      z.strictObject({
        x: z.number(),
        y: z.number(),
        label: z.string().optional(),
        open: z.boolean().optional(),
      }),
    )
    .optional(),
});

/** Labels are plain text; `description` is read by screen readers. */
export const figureSchema = z.discriminatedUnion('kind', [graphFigureSchema, plotFigureSchema]);

export type GraphFigure = z.infer<typeof graphFigureSchema>;
export type PlotFigure = z.infer<typeof plotFigureSchema>;
export type Figure = z.infer<typeof figureSchema>;
