import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import { analyzeInterval, type IntervalAnalysis } from '@/math/nonlinear/analyzeInterval';

import type { NoData, State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface PreparedGraph {
  expression: Expression;
  start: number;
  end: number;
  analysis: IntervalAnalysis;
}

export type ConvexityProblem = Problem<NoData, PreparedGraph>;

const MIN_INTERVAL_LENGTH = 0.001;

export function prepareGraph({ expr, values }: State): PreparedGraph {
  const expression = parseExpression(expr, ['x']);
  const start = Math.min(values.from, values.to);
  const end = Math.max(values.from, values.to);
  if (end - start < MIN_INTERVAL_LENGTH) {
    throw new InputError(`Keep the interval at least ${MIN_INTERVAL_LENGTH} long`);
  }
  return { expression, start, end, analysis: analyzeInterval(expression, start, end) };
}
