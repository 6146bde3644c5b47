import { differentiateExpression } from '@/math/expression/differentiateExpression';
import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression } from '@/math/expression/parseExpression';
import { searchByNewton } from '@/math/roots/rootMethods';
import type { RootSearch } from '@/math/roots/rootSearch';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Control } from '../model/controls';
import type { Handle, Mark } from '../model/marks';
import type { Readout } from '../model/readout';
import type { NoData, State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { Problem, Visualizer } from '../model/visualizer';
import { composeSentence } from '../parts/composeSentence';
import { buildExpressionControl } from '../parts/controlBuilders';
import { moveAlongXAxis } from '../parts/graphHandles';
import { buildSearchReadout } from './rootFinderReadout';
import { buildSlopeMarks, fitSearch } from './rootFinderScene';

interface Prepared {
  expression: Expression;
  derivative: Expression;
}

type NewtonProblem = Problem<NoData, Prepared>;

function prepareProblem({ expr }: State): Prepared {
  const expression = parseExpression(expr, ['x']);
  return { expression, derivative: differentiateExpression(expression, 'x') };
}

function runSearch({ state, prepared }: NewtonProblem): RootSearch {
  'worklet';
  const f = bindFunction(prepared.expression, {});
  return searchByNewton(f, bindFunction(prepared.derivative, {}), state.values.x0);
}

function listControls({ state }: NewtonProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'x0', color: 'coral' },
  ];
}

function fitView(problem: NewtonProblem): ViewFit {
  return fitSearch(problem.prepared.expression, [problem.state.values.x0], runSearch(problem));
}

function buildMarks(problem: NewtonProblem, view: View): Mark[] {
  'worklet';
  return buildSlopeMarks(problem.prepared.expression, runSearch(problem), problem.state, view);
}

function listHandles({ state }: NewtonProblem): Handle[] {
  'worklet';
  return [{ id: 'x0', label: 'Starting guess', x: state.values.x0, y: 0, color: 'coral' }];
}

function getReadout(problem: NewtonProblem): Readout {
  const { expression, derivative } = problem.prepared;
  const f = bindFunction(expression, {});
  const getSlope = bindFunction(derivative, {});
  const search = runSearch(problem);
  const steps = search.iterations.map(({ inputs: [input], x }, index) => [
    composeSentence`At x${formatSubscript(index)} = ${input}, f is ${f(input)} and its slope is ${getSlope(input)}. `,
    composeSentence`The tangent meets the axis at x − f/f′ = ${x}.`,
  ]);
  const columnLabels = ['xₙ', 'xₙ₊₁', 'f(xₙ₊₁)'];
  return {
    ...buildSearchReadout(problem.state, { f, search, columnLabels, steps }),
    details: [{ label: 'f′(x)', value: formatExpression(derivative) }],
  };
}

export const newtonRaphson: Visualizer<NoData, Prepared> = {
  id: 'newton-raphson',
  hint: 'Drag the starting guess along the axis, then play the steps.',
  detailsLabel: 'Iterations',
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle: moveAlongXAxis }],
};
