import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { bindFunction, type RealFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { searchByBisection } from '@/math/roots/rootMethods';
import { classifyStop, type Iteration, type RootSearch } from '@/math/roots/rootSearch';

import type { Control } from '../model/controls';
import type { Handle, Mark } from '../model/marks';
import type { Readout, ReadoutValue } from '../model/readout';
import { getStepIndex, type NoData } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { Problem, Visualizer } from '../model/visualizer';
import { composeSentence } from '../parts/composeSentence';
import { buildExpressionControl } from '../parts/controlBuilders';
import { moveAlongXAxis } from '../parts/graphHandles';
import { keepFinite } from '../parts/shapes';
import { buildSearchReadout } from './rootFinderReadout';
import { buildGraphMarks, fitSearch } from './rootFinderScene';

type BisectionProblem = Problem<NoData, Expression>;

/** Later brackets are narrower than a pixel. */
const MAX_BRACKET_BARS = 8;
const BAR_SPACING_PX = 8;

function runSearch({ state, prepared }: BisectionProblem): RootSearch {
  'worklet';
  return searchByBisection(bindFunction(prepared, {}), state.values.a, state.values.b);
}

function listControls({ state }: BisectionProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'a', color: 'coral' },
    { kind: 'param', key: 'b', color: 'blue' },
  ];
}

function fitView(problem: BisectionProblem): ViewFit {
  const { a, b } = problem.state.values;
  return fitSearch(problem.prepared, [a, b], runSearch(problem));
}

/** Shades the last bracket, and stacks a bar for each bracket so far. */
function buildBracketMarks(iterations: Iteration[], view: View): Mark[] {
  'worklet';
  if (iterations.length === 0) {
    return [];
  }
  const { inputs, x, y } = iterations[iterations.length - 1];
  const bars = iterations.slice(0, MAX_BRACKET_BARS).map((iteration, index) => {
    const barY = view.yMax - ((index + 2) * BAR_SPACING_PX) / view.yScale;
    return [iteration.inputs[0], barY, iteration.inputs[1], barY];
  });
  return [
    {
      kind: 'rects',
      coordinates: [inputs[0], view.yMin, inputs[1], view.yMax],
      color: 'accent',
      opacity: 0.15,
    },
    { kind: 'curve', pieces: bars, color: 'accent', width: 4 },
    {
      kind: 'curve',
      pieces: [[x, view.yMin, x, view.yMax]],
      color: 'yellow',
      width: 1,
      dashed: true,
    },
    { kind: 'points', coordinates: keepFinite([[x, y]]).flat(), color: 'yellow', radius: 5.5 },
    { kind: 'label', text: 'midpoint', x, y: 0, color: 'yellow', side: 'aboveLeft' },
  ];
}

function buildMarks(problem: BisectionProblem, view: View): Mark[] {
  'worklet';
  const { a, b } = problem.state.values;
  const f = bindFunction(problem.prepared, {});
  const { iterations } = runSearch(problem);
  const stepIndex = getStepIndex(problem.state, iterations.length);
  return [
    ...buildGraphMarks(problem.prepared, view),
    { kind: 'curve', pieces: keepFinite([[a, 0, a, f(a)]]), color: 'coral', width: 1.5 },
    { kind: 'curve', pieces: keepFinite([[b, 0, b, f(b)]]), color: 'blue', width: 1.5 },
    ...buildBracketMarks(iterations.slice(0, stepIndex + 1), view),
  ];
}

function listHandles({ state }: BisectionProblem): Handle[] {
  'worklet';
  return [
    { id: 'a', label: 'End a', x: state.values.a, y: 0, color: 'coral' },
    { id: 'b', label: 'End b', x: state.values.b, y: 0, color: 'blue' },
  ];
}

function describeStep(f: RealFunction, { inputs: [low, high], x, y }: Iteration): ReadoutValue {
  const opening = composeSentence`The midpoint of [${low}, ${high}] is ${x}, where f is `;
  if (y === 0 || !Number.isFinite(y)) {
    return [opening, y === 0 ? 'exactly 0.' : 'undefined.'];
  }
  const keptHalf = Math.sign(y) === Math.sign(f(low)) ? 'right' : 'left';
  return [
    opening,
    y > 0 ? 'positive' : 'negative',
    `. The sign changes in the ${keptHalf} half, so keep that half.`,
  ];
}

function getReadout(problem: BisectionProblem): Readout {
  const { a, b } = problem.state.values;
  const f = bindFunction(problem.prepared, {});
  const search = runSearch(problem);
  const steps = search.iterations.map((iteration) => describeStep(f, iteration));
  const columnLabels = ['a', 'b', 'm', 'f(m)'];
  const readout = buildSearchReadout(problem.state, { f, search, columnLabels, steps });
  if (search.outcome !== 'noBracket') {
    return readout;
  }
  const { message } = readout;
  const endRoot = [a, b].find(
    (end) => evaluateDenoised(problem.prepared, end) === 0 && classifyStop(f, end) === 'root',
  );
  return {
    ...readout,
    message:
      message && endRoot !== undefined
        ? { ...message, detail: composeSentence`Its end ${endRoot} is already a root.` }
        : message,
    figures: [
      { label: 'f(a)', value: f(a), color: 'coral' },
      { label: 'f(b)', value: f(b), color: 'blue' },
    ],
  };
}

export const bisection: Visualizer<NoData, Expression> = {
  id: 'bisection',
  hint: 'Drag the two ends along the axis, then play the steps.',
  detailsLabel: 'Iterations',
  prepare: ({ expr }) => parseExpression(expr, ['x']),
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle: moveAlongXAxis }],
};
