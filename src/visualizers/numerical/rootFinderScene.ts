import { bindFunction, type RealFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import type { Iteration, RootSearch } from '@/math/roots/rootSearch';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Coordinates, LabelMark, Mark } from '../model/marks';
import { getStepIndex, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import { fitGraph, fitInterval } from '../parts/fitting';
import { traceLine } from '../parts/shapes';

interface IterationPaths {
  risers: Coordinates[];
  chords: Coordinates[];
  graphPoints: Coordinates;
}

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
  const lastIndex = iterations.length - 1;
  const labels: LabelMark[] = [];
  for (const index of [lastIndex, ...listIndices(Math.min(lastIndex, FITTED_ITERATION_COUNT))]) {
    const { inputs, x } = iterations[index];
    if (labels.every((label) => Math.abs(label.x - x) * view.xScale > MIN_LABEL_GAP_PX)) {
      const text = `x${formatSubscript(index + inputs.length)}`;
      const color = index === lastIndex ? 'yellow' : 'accent';
      labels.push({ kind: 'label', text, x, y: 0, color, side: 'below' });
    }
  }
  return labels;
}

/** Traces each input's riser to the graph, and the chord from there to the next iterate. */
function traceIterations(f: RealFunction, iterations: Iteration[]): IterationPaths {
  'worklet';
  const paths: IterationPaths = { risers: [], chords: [], graphPoints: [] };
  iterations.forEach(({ inputs, x }, iterationIndex) => {
    for (let index = 0; index < inputs.length; index += 1) {
      const input = inputs[index];
      const y = f(input);
      if (!Number.isFinite(y)) {
        continue;
      }
      paths.chords.push([input, y, x, 0]);
      // A secant shares its older input with the previous iteration.
      if (iterationIndex === 0 || index === inputs.length - 1) {
        paths.risers.push([input, 0, input, y]);
        paths.graphPoints.push(input, y);
      }
    }
  });
  return paths;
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
  const { risers, chords, graphPoints } = traceIterations(f, iterations);
  const current = iterations[stepIndex];
  const origin = current.inputs[current.inputs.length - 1];
  const currentLine = traceLine({ x: current.x, y: 0 }, origin - current.x, f(origin), view);
  return [
    ...buildGraphMarks(expression, view),
    { kind: 'curve', pieces: risers, color: 'quiet', width: 1, dashed: true },
    { kind: 'curve', pieces: chords, color: 'accent', width: 1.5 },
    { kind: 'curve', pieces: currentLine, color: 'yellow', width: 1.5 },
    { kind: 'points', coordinates: graphPoints, color: 'accent', radius: 3.5 },
    { kind: 'points', coordinates: [current.x, 0], color: 'yellow', radius: 5.5 },
    ...buildIterateLabels(iterations, view),
  ];
}
