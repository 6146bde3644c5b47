import { z } from 'zod';

import { parseExpression } from '@/math/expression/parseExpression';
import { analyzeLimit, type LimitAnalysis } from '@/math/limits/analyzeLimit';
import { findDelta, type Branch } from '@/math/limits/findDelta';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export const limitSchema = z.strictObject({
  target: z.enum(['point', 'positiveInfinity', 'negativeInfinity']),
  /** A second formula for x > a, or null if `expr` holds on both sides. */
  rightExpr: z.string().nullable(),
});

export type LimitData = z.infer<typeof limitSchema>;

export interface LimitPrepared extends LimitAnalysis {
  branches: Branch[];
  /** The values that the other fields were computed for. A drag can be ahead of them. */
  a: number;
  epsilon: number;
  /** NaN without a finite limit. Towards an infinity, f stays in the band for |x| > 1/delta. */
  delta: number;
}

export type LimitProblem = Problem<LimitData, LimitPrepared>;

const DELTA_SAMPLE_COUNT = 4000;

function listBranches({ expr, values, data }: State<LimitData>): Branch[] {
  const expression = parseExpression(expr, ['x']);
  switch (data.target) {
    case 'positiveInfinity':
      return [{ expression, target: Infinity, direction: 1 }];
    case 'negativeInfinity':
      return [{ expression, target: -Infinity, direction: -1 }];
    case 'point': {
      const rightExpression = parseExpression(data.rightExpr ?? expr, ['x']);
      return [
        { expression, target: values.a, direction: -1 },
        { expression: rightExpression, target: values.a, direction: 1 },
      ];
    }
  }
}

export function prepareLimit(state: State<LimitData>): LimitPrepared {
  const { a, epsilon } = state.values;
  const branches = listBranches(state);
  const analysis = analyzeLimit(branches);
  const delta = Number.isFinite(analysis.limit)
    ? findDelta(branches, { limit: analysis.limit, epsilon }, DELTA_SAMPLE_COUNT)
    : NaN;
  return { ...analysis, branches, a, epsilon, delta };
}

/** Returns the x of the point that the learner slides along `branch`. */
export function getProbeX({ values, data }: State<LimitData>, { direction }: Branch): number {
  'worklet';
  return data.target === 'point' ? values.a + direction * values.h : direction * values.distance;
}
