import { bindFunction } from '@/math/expression/evaluateExpression';
import { analyzeInterval, type IntervalAnalysis } from '@/math/nonlinear/analyzeInterval';
import type { Bracket, Reduction } from '@/math/nonlinear/goldenSection';
import { evaluateValueAt } from '@/math/pointEvaluation';

import type { Readout, ReadoutMessage, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { describeGap } from './describeGap';
import {
  runSearch,
  type SearchGoal,
  type SectionProblem,
  type SectionSearch,
} from './goldenSectionProblem';

const END_MARGIN_SHARE = 1e-9;

const GOAL_WORDS = {
  min: { extremum: 'minimum', better: 'lower' },
  max: { extremum: 'maximum', better: 'higher' },
};

function describeBracket({ start, end }: Bracket): ReadoutValue {
  return composeSentence`[${start}, ${end}]`;
}

function describeReduction({ f1, f2, winner, kept }: Reduction, goal: SearchGoal): ReadoutValue {
  const { extremum, better } = GOAL_WORDS[goal.sense];
  const reasons = {
    x1: composeSentence`f(x₁) = ${f1} is ${better} than f(x₂) = ${f2}, so a ${extremum} lies left of x₂.`,
    x2: composeSentence`f(x₂) = ${f2} is ${better} than f(x₁) = ${f1}, so a ${extremum} lies right of x₁.`,
    tie: composeSentence`f(x₁) and f(x₂) tie at ${f1}, so either outer part may go.`,
  };
  return composeSentence`${reasons[winner]} Keep ${describeBracket(kept)}.`;
}

/** The search never evaluates f at an end, so a gap there is ignored if the optimum is interior. */
function analyzeBracket(
  { state, prepared }: SectionProblem,
  { start, end }: Bracket,
): IntervalAnalysis {
  const closedAnalysis = analyzeInterval(prepared, start, end);
  if (closedAnalysis.status !== 'undefined') {
    return closedAnalysis;
  }
  const margin = END_MARGIN_SHARE * (end - start);
  const openAnalysis = analyzeInterval(prepared, start + margin, end - margin);
  const hasInteriorOptimum =
    openAnalysis.status === 'solved' &&
    openAnalysis.extrema.some(
      ({ kind, isGlobal, isEnd }) => kind === state.data.sense && isGlobal && !isEnd,
    );
  return hasInteriorOptimum ? openAnalysis : closedAnalysis;
}

function getMessage(
  problem: SectionProblem,
  { initial, reductions }: SectionSearch,
): ReadoutMessage | undefined {
  const { state } = problem;
  if (initial.end - initial.start <= state.values.tolerance) {
    return { tone: 'info', title: 'Already short enough', detail: 'Move a and b apart.' };
  }
  const analysis = analyzeBracket(problem, initial);
  if (analysis.status === 'undefined') {
    return describeGap(analysis, 'The bracket proves nothing.');
  }
  if (analysis.status !== 'solved') {
    const detail = analysis.status === 'constant' ? 'f is constant.' : 'f turns many times.';
    return { tone: 'warning', title: 'Not unimodal', detail };
  }
  const { extremum } = GOAL_WORDS[state.data.sense];
  const { start, end } = reductions.at(-1)?.kept ?? initial;
  const targets = analysis.extrema.filter(({ kind }) => kind === state.data.sense);
  const bestXs = targets.filter(({ isGlobal }) => isGlobal).map(({ x }) => x);
  const keepsBest = bestXs.some((x) => x >= start && x <= end);
  if (targets.length > 1) {
    const detail = keepsBest
      ? `The global ${extremum} survives, but only by luck.`
      : composeSentence`The search loses the global ${extremum} at x = ${bestXs[0]}.`;
    return { tone: 'warning', title: 'Not unimodal', detail };
  }
  if (!keepsBest) {
    const detail = 'The inner points tied, so a better or equal x may lie outside.';
    return { tone: 'warning', title: 'Too flat to compare', detail };
  }
  return targets[0].isEnd
    ? { tone: 'info', title: 'Best at an end', detail: 'f never turns in [a, b].' }
    : undefined;
}

export function getSectionReadout(problem: SectionProblem): Readout {
  const search = runSearch(problem);
  const { reductions, shownReductions, shownBracket } = search;
  const midpoint = (shownBracket.start + shownBracket.end) / 2;
  const reductionCount = shownReductions.length;
  return {
    figures: [
      { label: 'Midpoint', value: midpoint },
      { label: 'Length', value: shownBracket.end - shownBracket.start, color: 'accent' },
      { label: 'Evaluations', value: String(reductionCount === 0 ? 0 : reductionCount + 1) },
    ],
    message: getMessage(problem, search),
    details: [
      { label: 'Bracket', value: describeBracket(shownBracket), color: 'accent' },
      {
        label: 'f at the midpoint',
        value: evaluateValueAt(bindFunction(problem.prepared, {}), midpoint),
      },
    ],
    tables: [
      {
        title: 'Reductions',
        columnLabels: ['n', 'x₁', 'x₂', 'f(x₁)', 'f(x₂)'],
        rows: reductions.map(({ x1, x2, f1, f2 }, index) => [String(index + 1), x1, x2, f1, f2]),
        highlightedRows: [reductionCount - 1],
      },
    ],
    steps: reductions.map((reduction) => describeReduction(reduction, problem.state.data)),
  };
}
