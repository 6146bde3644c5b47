import { parseExpression } from '@/math/expression/parseExpression';
import { estimateConvergenceRadius } from '@/math/series/convergenceRadius';
import { findTaylorCoefficients } from '@/math/series/taylorSeries';

import type { Control } from '../model/controls';
import type { NoData, State } from '../model/state';
import type { Visualizer } from '../model/visualizer';
import { buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { moveAlongXAxis } from '../parts/graphHandles';
import { getTaylorReadout } from './taylorReadout';
import {
  buildTaylorMarks,
  fitTaylorView,
  listTaylorHandles,
  type TaylorPrepared,
  type TaylorProblem,
} from './taylorScene';

const MAX_DEGREE = 20;

const EXAMPLES: Example<NoData>[] = [
  { label: 'eˣ', expr: 'exp(x)', values: { a: 0, n: 3, x: 2 } },
  { label: 'cos x', expr: 'cos(x)', values: { a: 0, n: 4, x: 3 } },
  { label: '1/(1−x)', expr: '1/(1−x)', values: { a: 0, n: 3, x: 0.75 } },
  { label: '√x', expr: 'sqrt(x)', values: { a: 4, n: 2, x: 1 } },
];

function prepareProblem({ expr, values }: State): TaylorPrepared {
  const expression = parseExpression(expr, ['x']);
  return {
    expression,
    center: values.a,
    degree: values.n,
    coefficients: findTaylorCoefficients(expression, values.a, values.n),
    radius: estimateConvergenceRadius(expression, values.a),
  };
}

function listControls({ state }: TaylorProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'n', color: 'accent' },
    { kind: 'param', key: 'a', color: 'yellow' },
    { kind: 'param', key: 'x', color: 'coral' },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const taylor: Visualizer<NoData, TaylorPrepared> = {
  id: 'taylor',
  hint: 'Drag the centre along the curve, and raise the degree to follow it further.',
  detailsLabel: 'Terms',
  valueLimits: { n: { min: 0, max: MAX_DEGREE, isInteger: true } },
  preparedValueKeys: ['a', 'n'],
  prepare: prepareProblem,
  listControls,
  getReadout: getTaylorReadout,
  panels: [
    {
      fitView: fitTaylorView,
      buildMarks: buildTaylorMarks,
      listHandles: listTaylorHandles,
      moveHandle: moveAlongXAxis,
    },
  ],
};
