import { z } from 'zod';

import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { moveBasePoint } from '../parts/graphHandles';
import {
  getMethod,
  prepareSurface,
  type DescentData,
  type DescentProblem,
  type PreparedSurface,
} from './descentProblem';
import { getDescentReadout } from './descentReadout';
import { buildDescentMarks, fitDescentView } from './descentScene';

const METHOD_LABELS = { gradient: 'Gradient', momentum: 'Momentum', newton: 'Newton' };
const STEP_RULE_LABELS = { fixed: 'Fixed step', exact: 'Exact line search' };

const EXAMPLES: Example<DescentData>[] = [
  { label: 'Two pits', expr: 'x⁴+y⁴−4xy', values: { x0: -1.2, y0: 1.7, alpha: 0.05 } },
  { label: 'Banana', expr: '(1−x)²+5(y−x²)²', values: { x0: -1, y0: 1.8, alpha: 0.03 } },
  { label: 'Himmelblau', expr: '(x²+y−11)²+(x+y²−7)²', values: { x0: -1, y0: 0.5, alpha: 0.01 } },
];

function listControls({ state }: DescentProblem): Control<DescentData>[] {
  const method = getMethod(state.data);
  const controls: Control<DescentData>[] = [
    buildExpressionControl(state, { label: 'f(x, y)', variables: ['x', 'y'], color: 'accent' }),
    buildChoiceControl(state, 'method', 'Method', METHOD_LABELS),
  ];
  if (method === 'gradient' || method === 'momentum') {
    controls.push({ kind: 'param', key: 'alpha', color: 'teal' });
  }
  if (method === 'momentum') {
    controls.push({ kind: 'param', key: 'beta', color: 'blue' });
  }
  if (state.data.method === 'gradient') {
    controls.push(buildChoiceControl(state, 'stepRule', 'Step rule', STEP_RULE_LABELS));
  }
  return [
    ...controls,
    { kind: 'param', key: 'x0', color: 'yellow' },
    { kind: 'param', key: 'y0', color: 'yellow' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles({ state }: DescentProblem): Handle[] {
  'worklet';
  return [{ id: 'start', label: 'Start', x: state.values.x0, y: state.values.y0, color: 'yellow' }];
}

export const descent: Visualizer<DescentData, PreparedSurface> = {
  id: 'descent',
  hint: 'Drag the start, or tap the map to begin there. The colour deepens as f falls.',
  detailsLabel: 'Hessian',
  data: {
    schema: z.strictObject({
      method: z.enum(['gradient', 'momentum', 'newton']),
      stepRule: z.enum(['fixed', 'exact']),
    }),
    defaults: { method: 'gradient', stepRule: 'fixed' },
  },
  valueLimits: { alpha: { min: 1e-6 }, beta: { min: 0, max: 0.99 } },
  prepare: prepareSurface,
  listControls,
  getReadout: getDescentReadout,
  panels: [
    {
      fitView: fitDescentView,
      buildMarks: buildDescentMarks,
      listHandles,
      moveHandle: moveBasePoint,
      handleTap: moveBasePoint,
    },
  ],
};
