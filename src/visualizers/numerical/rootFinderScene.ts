import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import type { Iteration, RootSearch } from '@/math/roots/rootSearch';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { formatSubscript } from '@/math/unicodeScripts';

import type { LabelMark, Mark } from '../model/marks';
import { getStepIndex, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import { fitGraph, fitInterval } from '../parts/fitting';
import { keepFinite, traceLine } from '../parts/shapes';

const FITTED_ITERATION_COUNT = 4;
const MIN_LABEL_GAP_PX = 14;

/** Fits the starting values and the first few iterates; a runaway is allowed to leave the view. */
export function fitSearch(expression: Expression, starts: number[], search: RootSearch): ViewFit {
  const f = bindFunction(expression, {});
  const earlyIterates = search.iterations.slice(0, FITTED_ITERATION_COUNT).map(({ x }) => x);
  const xs = [...starts, ...earlyIterates, ...(search.outcome === 'root' ? [search.x] : [])];
  const surroundings = earlyIterates.length === 0 ? [starts[0] - 1.5, starts[0] + 1.5] : [];
  const [xMin, xMax] = fitInterval(fitInterval([...xs, ...surroundings]));
  return fitGraph(f, xMin, xMax, starts.map(f));
}

export function buildGraphMarks(expression: Expression, view: View): Mark[] {
  'worklet';
  return [
    { kind: 'axes' },
    { kind: 'curve', pieces: sampleExpression(expression, {}, view), color: 'teal', width: 3 },
  ];
}

/** Names the latest iterate, and the early ones that lie apart from those already named. */
function buildIterateLabels(iterations: Iteration[], view: View): LabelMark[] {
  'worklet';
  const labels = iterations.map(({ inputs, x }, index): LabelMark => {
    const color = index === iterations.length - 1 ? 'yellow' : 'accent';
    return {
      kind: 'label',
      text: `x${formatSubscript(index + inputs.length)}`,
      x,
      y: 0,
      color,
      side: 'below',
    };
  });
  const candidates = [labels[labels.length - 1], ...labels.slice(0, FITTED_ITERATION_COUNT)];
  return candidates.filter((label, index) => {
    const earlierLabels = candidates.slice(0, index);
    return earlierLabels.every(({ x }) => Math.abs(x - label.x) * view.xScale > MIN_LABEL_GAP_PX);
  });
}

/** Draws the graph and each tangent or secant up to the current step. */
export function buildSlopeMarks(
  expression: Expression,
  search: RootSearch,
  state: State,
  view: View,
): Mark[] {
  'worklet';
  const f = bindFunction(expression, {});
  const stepIndex = getStepIndex(state, search.iterations.length);
  const iterations = search.iterations.slice(0, stepIndex + 1);
  if (iterations.length === 0) {
    return buildGraphMarks(expression, view);
  }
  const risers = iterations.flatMap(({ inputs }) =>
    inputs.map((input) => [input, 0, input, f(input)]),
  );
  const chords = iterations.flatMap(({ inputs, x }) =>
    inputs.map((input) => [input, f(input), x, 0]),
  );
  const current = iterations[stepIndex];
  const origin = current.inputs[current.inputs.length - 1];
  const currentLine = traceLine({ x: current.x, y: 0 }, origin - current.x, f(origin), view);
  return [
    ...buildGraphMarks(expression, view),
    { kind: 'curve', pieces: keepFinite(risers), color: 'quiet', width: 1, dashed: true },
    { kind: 'curve', pieces: keepFinite(chords), color: 'accent', width: 1.5 },
    { kind: 'curve', pieces: currentLine, color: 'yellow', width: 1.5 },
    {
      kind: 'points',
      coordinates: keepFinite(risers).flatMap((riser) => riser.slice(2)),
      color: 'accent',
      radius: 3.5,
    },
    { kind: 'points', coordinates: [current.x, 0], color: 'yellow', radius: 5.5 },
    ...buildIterateLabels(iterations, view),
  ];
}
