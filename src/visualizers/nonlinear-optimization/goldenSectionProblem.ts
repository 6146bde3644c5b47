import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { searchGoldenSection, type Bracket, type Reduction } from '@/math/nonlinear/goldenSection';

import { getStepIndex } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface SearchGoal {
  sense: 'min' | 'max';
}

export type SectionProblem = Problem<SearchGoal, Expression>;

export interface SectionSearch {
  initial: Bracket;
  reductions: Reduction[];
  /** The reductions up to the step player's position, and the bracket that they leave. */
  shownReductions: Reduction[];
  shownBracket: Bracket;
}

export function runSearch({ state, prepared }: SectionProblem): SectionSearch {
  'worklet';
  const { a, b, tolerance } = state.values;
  const initial = { start: Math.min(a, b), end: Math.max(a, b) };
  const f = bindFunction(prepared, {});
  const reductions = searchGoldenSection(f, initial, tolerance, state.data.sense);
  const stepIndex = getStepIndex(state, reductions.length);
  return {
    initial,
    reductions,
    shownReductions: reductions.slice(0, stepIndex + 1),
    shownBracket: reductions[stepIndex]?.kept ?? initial,
  };
}
