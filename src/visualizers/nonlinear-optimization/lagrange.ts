import { z } from 'zod';

import { findNearestPoint, measureDistance } from '@/math/planePoint';
import { roundToStep } from '@/math/scalars';

import type { Control } from '../model/controls';
import type { Handle, Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View } from '../model/view';
import type { Visualizer } from '../model/visualizer';
import { buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import {
  getSlidingPoint,
  prepareConstraint,
  projectOntoConstraint,
  VARIABLES,
  type LagrangeData,
  type LagrangeProblem,
  type PreparedConstraint,
} from './lagrangeProblem';
import { getLagrangeReadout } from './lagrangeReadout';
import { buildLagrangeMarks, fitLagrangeView } from './lagrangeScene';

const DRAG_SNAP_PX = 7;
const TAP_SNAP_PX = 24;
const STORED_PRECISION = 1e-15;

const EXAMPLES: Example<LagrangeData>[] = [
  { label: 'Circle', expr: 'x+2y', data: { constraint: 'x²+y²' }, values: { c: 20, x: 4, y: -2 } },
  { label: 'Budget', expr: 'xy', data: { constraint: 'x+2y' }, values: { c: 12, x: 2, y: 5 } },
  {
    label: 'Nearest point',
    expr: 'x²+y²',
    data: { constraint: 'xy' },
    values: { c: 4, x: 1, y: 4 },
  },
];

function listControls({ state }: LagrangeProblem): Control<LagrangeData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x, y)', variables: VARIABLES, color: 'yellow' }),
    buildExpressionControl(state, {
      label: 'g(x, y)',
      variables: VARIABLES,
      color: 'teal',
      path: ['data', 'constraint'],
    }),
    { kind: 'param', key: 'c', color: 'teal' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles(problem: LagrangeProblem): Handle[] {
  'worklet';
  const point = getSlidingPoint(problem);
  return point
    ? [{ ...point, id: 'point', label: 'Point on the constraint', color: 'yellow' }]
    : [];
}

/** A finger cannot land exactly on a candidate, so one within `snapPx` attracts the point. */
function movePoint(
  problem: LagrangeProblem,
  target: Point,
  view: View,
  snapPx: number,
): State<LagrangeData> {
  'worklet';
  const projected = projectOntoConstraint(problem, target);
  if (!projected) {
    return problem.state;
  }
  const candidate = findNearestPoint(problem.prepared.candidates, projected);
  const isNear = candidate && measureDistance(candidate, projected) * view.xScale <= snapPx;
  const { x, y } = isNear ? candidate : projected;
  return setValues(problem.state, {
    x: roundToStep(x, STORED_PRECISION),
    y: roundToStep(y, STORED_PRECISION),
  });
}

function moveHandle(problem: LagrangeProblem, move: Point, view: View): State<LagrangeData> {
  'worklet';
  return movePoint(problem, move, view, DRAG_SNAP_PX);
}

function handleTap(problem: LagrangeProblem, tap: Point, view: View): State<LagrangeData> {
  return movePoint(problem, tap, view, TAP_SNAP_PX);
}

export const lagrange: Visualizer<LagrangeData, PreparedConstraint> = {
  id: 'lagrange',
  hint: 'Slide the point along the curve until the two arrows line up, or tap a dot.',
  detailsLabel: 'Candidates',
  data: {
    schema: z.strictObject({ constraint: z.string() }),
    defaults: { constraint: 'x²/9+y²/4' },
  },
  preparedValueKeys: ['c'],
  prepare: prepareConstraint,
  listControls,
  getReadout: getLagrangeReadout,
  panels: [
    {
      fitView: fitLagrangeView,
      buildMarks: buildLagrangeMarks,
      listHandles,
      moveHandle,
      handleTap,
    },
  ],
};
