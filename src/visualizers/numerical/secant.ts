import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { searchBySecant } from '@/math/roots/rootMethods';
import type { RootSearch } from '@/math/roots/rootSearch';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Control } from '../model/controls';
import type { Handle, Mark } from '../model/marks';
import type { Readout } from '../model/readout';
import type { NoData } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { Problem, Visualizer } from '../model/visualizer';
import { composeSentence } from '../parts/composeSentence';
import { buildExpressionControl } from '../parts/controlBuilders';
import { moveAlongXAxis } from '../parts/graphHandles';
import { buildSearchReadout } from './rootFinderReadout';
import { buildSlopeMarks, fitSearch } from './rootFinderScene';

type SecantProblem = Problem<NoData, Expression>;

function runSearch({ state, prepared }: SecantProblem): RootSearch {
  'worklet';
  return searchBySecant(bindFunction(prepared, {}), state.values.x0, state.values.x1);
}

function listControls({ state }: SecantProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'x0', color: 'coral' },
    { kind: 'param', key: 'x1', color: 'blue' },
  ];
}

function fitView(problem: SecantProblem): ViewFit {
  const { x0, x1 } = problem.state.values;
  return fitSearch(problem.prepared, [x0, x1], runSearch(problem));
}

function buildMarks(problem: SecantProblem, view: View): Mark[] {
  'worklet';
  return buildSlopeMarks(problem.prepared, runSearch(problem), problem.state, view);
}

function listHandles({ state }: SecantProblem): Handle[] {
  'worklet';
  return [
    { id: 'x0', label: 'First guess', x: state.values.x0, y: 0, color: 'coral' },
    { id: 'x1', label: 'Second guess', x: state.values.x1, y: 0, color: 'blue' },
  ];
}

function getReadout(problem: SecantProblem): Readout {
  const f = bindFunction(problem.prepared, {});
  const search = runSearch(problem);
  const steps = search.iterations.map(({ inputs: [older, newer], x }, index) => [
    composeSentence`The line through the curve at ${older} and ${newer} stands in for the tangent. `,
    composeSentence`It meets the axis at x${formatSubscript(index + 2)} = ${x}.`,
  ]);
  const columnLabels = ['xₙ₋₁', 'xₙ', 'xₙ₊₁', 'f(xₙ₊₁)'];
  return buildSearchReadout(problem.state, { f, search, columnLabels, steps });
}

export const secant: Visualizer<NoData, Expression> = {
  id: 'secant',
  hint: 'Drag the two starting guesses along the axis, then play the steps.',
  detailsLabel: 'Iterations',
  prepare: ({ expr }) => parseExpression(expr, ['x']),
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle: moveAlongXAxis }],
};
