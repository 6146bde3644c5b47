import { z } from 'zod';

import {
  computeCentroid,
  fitLineThrough,
  type Line,
  type Observation,
} from '@/math/statistics/leastSquares';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

const MAX_POINT_COUNT = 20;

export const regressionSchema = z
  .object({
    points: z
      .array(z.object({ x: z.number(), y: z.number() }))
      .min(2, 'Keep at least two points')
      .max(MAX_POINT_COUNT, `Use at most ${MAX_POINT_COUNT} points`),
    model: z.enum(['linear', 'proportional', 'quadratic', 'exponential']),
    /** The line from which the squares are drawn. */
    line: z.enum(['best', 'own']),
  })
  .refine(
    ({ model, points }) => model !== 'exponential' || points.every(({ y }) => y > 0),
    'An exponential fit needs every y to be positive',
  );

export type RegressionData = z.infer<typeof regressionSchema>;
export type RegressionState = State<RegressionData>;
export type RegressionProblem = Problem<RegressionData, null>;

export function hasIntercept({ model }: RegressionData): boolean {
  'worklet';
  return model === 'linear' || model === 'exponential';
}

/** Names the coordinates in which the model is a straight line. */
export function getAxisNames({ model }: RegressionData): { x: string; y: string } {
  'worklet';
  return { x: model === 'quadratic' ? 'x²' : 'x', y: model === 'exponential' ? 'ln y' : 'y' };
}

export function getPlottedX(model: RegressionData['model'], x: number): number {
  'worklet';
  return model === 'quadratic' ? x * x : x;
}

/** Converts the data to the coordinates in which the model is a straight line. */
export function listPlottedPoints({ model, points }: RegressionData): Observation[] {
  'worklet';
  return points.map(({ x, y }) => ({
    x: getPlottedX(model, x),
    y: model === 'exponential' ? Math.log(y) : y,
  }));
}

export function findBestLine(data: RegressionData): Line | null {
  'worklet';
  const points = listPlottedPoints(data);
  return fitLineThrough(points, hasIntercept(data) ? computeCentroid(points) : { x: 0, y: 0 });
}

/** Returns the line from which the squares are drawn. */
export function getActiveLine({ values, data }: RegressionState): Line | null {
  'worklet';
  if (data.line === 'best') {
    return findBestLine(data);
  }
  return { intercept: hasIntercept(data) ? values.intercept : 0, slope: values.slope };
}
