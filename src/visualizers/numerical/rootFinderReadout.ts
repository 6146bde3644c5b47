import type { RealFunction } from '@/math/expression/evaluateExpression';
import { MAX_ITERATIONS, type RootOutcome, type RootSearch } from '@/math/roots/rootSearch';

import type { Readout, ReadoutValue } from '../model/readout';
import { getStepIndex, type State } from '../model/state';

const FAILURE_MESSAGES: Record<Exclude<RootOutcome, 'root'>, { title: string; detail: string }> = {
  noBracket: {
    title: 'Interval does not bracket a root',
    detail: 'Bisection needs f(a)·f(b) < 0.',
  },
  noConvergence: {
    title: `No convergence in ${MAX_ITERATIONS} iterations`,
    detail: 'The steps never fell below 10⁻⁸.',
  },
  slowConvergence: {
    title: `No convergence in ${MAX_ITERATIONS} iterations`,
    detail: 'The steps are small but stay above 10⁻⁸, as they can beside a repeated root.',
  },
  flatDerivative: {
    title: 'Derivative near zero',
    detail: 'The tangent is too flat to follow, and this point is not a root.',
  },
  flatNearRoot: {
    title: 'Derivative near zero',
    detail: 'f is near 0 too, as it is beside a repeated root.',
  },
  flatSecant: {
    title: 'Stalled',
    detail: 'Both points have the same height, so the secant never meets the axis.',
  },
  leftDomain: { title: 'Left the domain', detail: 'f or its slope has no finite value here.' },
  stalled: { title: 'Stalled', detail: 'The steps became tiny, but f is not near 0 here.' },
  underflow: {
    title: 'Stalled',
    detail: 'f rounds to 0 all around this point, so no crossing can be confirmed.',
  },
  pole: {
    title: 'Closed in on a pole',
    detail: 'f grows without bound here instead of reaching 0.',
  },
  jump: { title: 'Closed in on a jump', detail: 'f changes sign here without passing through 0.' },
};

interface SearchDescription {
  f: RealFunction;
  search: RootSearch;
  /** One label per input of an iteration, then for its iterate and that iterate's value. */
  columnLabels: string[];
  steps: ReadoutValue[];
}

export function buildSearchReadout(
  state: State,
  { f, search, columnLabels, steps }: SearchDescription,
): Readout {
  const { iterations, outcome, x } = search;
  const hasPassedStepTest = outcome === 'root' && f(x) !== 0;
  const closingSentence = hasPassedStepTest ? ' The step is below 10⁻⁸, so stop.' : '';
  return {
    figures: [
      { label: outcome === 'root' ? 'Root' : 'Last iterate', value: x, color: 'yellow' },
      { label: 'f there', value: f(x), color: 'teal' },
      { label: 'Iterations', value: String(iterations.length) },
    ],
    message: outcome === 'root' ? undefined : { tone: 'warning', ...FAILURE_MESSAGES[outcome] },
    tables: [
      {
        title: 'Iteration table',
        columnLabels: ['Step', ...columnLabels],
        rows: iterations.map((iteration, index) => [
          String(index + 1),
          ...iteration.inputs,
          iteration.x,
          iteration.y,
        ]),
        highlightedRows: [getStepIndex(state, iterations.length)],
        showsWithControls: true,
      },
    ],
    steps: steps.map((step, index) =>
      index === steps.length - 1 ? [step, closingSentence] : step,
    ),
  };
}
