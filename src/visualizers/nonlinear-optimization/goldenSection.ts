import { z } from 'zod';

import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';

import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import type { View } from '../model/view';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../parts/controlBuilders';
import { getReachableY, moveAlongXAxis } from '../parts/graphHandles';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import type { SearchGoal, SectionProblem } from './goldenSectionProblem';
import { getSectionReadout } from './goldenSectionReadout';
import { buildSectionMarks, fitSectionView } from './goldenSectionScene';

const MIN_TOLERANCE = 1e-5;

const EXAMPLES: Example<SearchGoal>[] = [
  { label: 'Cheapest can', expr: '2πx²+600/x', values: { a: 1, b: 8 }, data: { sense: 'min' } },
  { label: 'Largest box', expr: 'x(12−2x)²', values: { a: 0, b: 6 }, data: { sense: 'max' } },
];

function listControls({ state }: SectionProblem): Control<SearchGoal>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'tolerance', color: 'accent' },
    { kind: 'param', key: 'a', color: 'coral' },
    { kind: 'param', key: 'b', color: 'blue' },
    buildChoiceControl(state, 'sense', 'Goal', { min: 'Minimize', max: 'Maximize' }),
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles({ state, prepared }: SectionProblem, view: View): Handle[] {
  'worklet';
  const { a, b } = state.values;
  const f = bindFunction(prepared, {});
  return [
    { id: 'a', label: 'End a', x: a, y: getReachableY(f(a), view), color: 'coral' },
    { id: 'b', label: 'End b', x: b, y: getReachableY(f(b), view), color: 'blue' },
  ];
}

export const goldenSection: Visualizer<SearchGoal, Expression> = {
  id: 'golden-section',
  hint: 'Drag the two ends along the graph, then play the steps.',
  detailsLabel: 'Brackets',
  data: { schema: z.strictObject({ sense: z.enum(['min', 'max']) }), defaults: { sense: 'min' } },
  valueLimits: { tolerance: { min: MIN_TOLERANCE } },
  prepare: ({ expr }) => parseExpression(expr, ['x']),
  listControls,
  getReadout: getSectionReadout,
  panels: [
    {
      fitView: fitSectionView,
      buildMarks: buildSectionMarks,
      listHandles,
      moveHandle: moveAlongXAxis,
    },
  ],
};
