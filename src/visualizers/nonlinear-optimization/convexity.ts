import { bindFunction } from '@/math/expression/evaluateExpression';
import { clampValue } from '@/math/scalars';

import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import { setValues, type NoData, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove, Visualizer } from '../model/visualizer';
import { buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { getReachableY } from '../parts/graphHandles';
import { snapValue } from '../parts/snapping';
import { prepareGraph, type ConvexityProblem, type PreparedGraph } from './convexityProblem';
import { getConvexityReadout } from './convexityReadout';
import { buildConvexityMarks, fitConvexityView } from './convexityScene';

const EXAMPLES: Example<NoData>[] = [
  { label: 'Cubic', expr: 'x³−3x', values: { from: -2.2, to: 2.4, a: -1.8, b: 1.9 } },
  { label: 'x·ln(x)', expr: 'x·ln(x)', values: { from: 0.05, to: 2, a: 0.15, b: 1.7 } },
  { label: 'Ripples', expr: 'x²/4+cos(3x)', values: { from: -4, to: 4, a: -2.6, b: 1.6 } },
];

function listControls({ state }: ConvexityProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'a', color: 'yellow' },
    { kind: 'param', key: 'b', color: 'yellow' },
    { kind: 'param', key: 'from', color: 'accent' },
    { kind: 'param', key: 'to', color: 'accent' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles({ state, prepared }: ConvexityProblem, view: View): Handle[] {
  'worklet';
  const f = bindFunction(prepared.expression, {});
  return ['a', 'b'].map((id) => {
    const x = state.values[id];
    return { id, label: `Chord end ${id}`, x, y: getReachableY(f(x), view), color: 'yellow' };
  });
}

function moveHandle({ state, prepared }: ConvexityProblem, move: HandleMove, view: View): State {
  'worklet';
  const x = clampValue(snapValue(move.x, view.xScale), prepared.start, prepared.end);
  return setValues(state, { [move.handleId]: x });
}

export const convexity: Visualizer<NoData, PreparedGraph> = {
  id: 'convexity',
  hint: 'Drag the ends of the chord. If f ever rises above it, f is not convex.',
  detailsLabel: 'Extrema',
  preparedValueKeys: ['from', 'to'],
  prepare: prepareGraph,
  listControls,
  getReadout: getConvexityReadout,
  panels: [{ fitView: fitConvexityView, buildMarks: buildConvexityMarks, listHandles, moveHandle }],
};
