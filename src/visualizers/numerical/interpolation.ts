import {
  createPolynomialInterpolant,
  type InterpolationNode,
} from '@/math/interpolation/interpolants';
import { listNodes } from '@/math/quadrature/compositeRules';
import { clampValue } from '@/math/scalars';

import type { Handle } from '../model/marks';
import { clearStep, setAtPath, setData } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { CanvasTap, HandleMove, Visualizer } from '../model/visualizer';
import { fitBounds } from '../parts/fitting';
import { getReachableY, moveAlongXAxis } from '../parts/graphHandles';
import { snapPoint } from '../parts/snapping';
import { addVerticalMargins } from '../parts/verticalMargins';
import { listInterpolationControls } from './interpolationControls';
import {
  hasRepeatedX,
  interpolationSchema,
  type InterpolationData,
  type InterpolationProblem,
  type InterpolationState,
} from './interpolationProblem';
import { getInterpolationReadout } from './interpolationReadout';
import { buildInterpolationMarks, getNodeColor } from './interpolationScene';

const FIT_SAMPLE_COUNT = 60;
/** The view follows a swing of the polynomial up to this multiple of the data's own range. */
const MAX_SWING_FACTOR = 1.5;
/** Extra room for the legend above and the handle of x below. */
const MARGIN_SHARE = 0.12;

const DEFAULT_DATA: InterpolationData = {
  nodes: [
    { x: 0, y: 2 },
    { x: 1, y: 2 },
    { x: 2, y: 4 },
    { x: 3, y: 2 },
    { x: 4, y: 2 },
    { x: 5, y: 3 },
  ],
  display: 'spline',
};

/** Lists the value at each node of the polynomial through the nodes before it. */
function listPredictedYs(nodes: InterpolationNode[]): number[] {
  return nodes
    .slice(1)
    .map((node, index) => createPolynomialInterpolant(nodes.slice(0, index + 1))(node.x));
}

function fitView({ state }: InterpolationProblem): ViewFit {
  const { x } = state.values;
  const { nodes, display } = state.data;
  const xs = nodes.map((node) => node.x);
  const ys = nodes.map((node) => node.y);
  const minY = Math.min(...ys);
  const maxY = Math.max(...ys);
  const maxSwing = MAX_SWING_FACTOR * (maxY - minY);
  const polynomial = createPolynomialInterpolant(nodes);
  const sampleXs = [...listNodes(Math.min(...xs), Math.max(...xs), FIT_SAMPLE_COUNT), x];
  const predictedYs = display === 'newton' ? listPredictedYs(nodes) : [];
  const curveYs = [...sampleXs.map((sampleX) => polynomial(sampleX)), ...predictedYs];
  const visibleYs = curveYs.map((y) => clampValue(y, minY - maxSwing, maxY + maxSwing));
  // Lagrange's terms swing about the axis.
  const termYs = display === 'lagrange' ? ys.map((y) => -y / 2) : [];
  const bounds = fitBounds([...xs, x], [...ys, ...visibleYs, ...termYs]);
  return addVerticalMargins(bounds, MARGIN_SHARE);
}

function listHandles({ state }: InterpolationProblem, view: View): Handle[] {
  'worklet';
  const nodeHandles = state.data.nodes.map((node, index) => ({
    id: String(index),
    label: `Point ${index}`,
    ...node,
    color: getNodeColor(state, index),
  }));
  const y = getReachableY(view.yMin, view);
  return [
    ...nodeHandles,
    { id: 'x', label: 'Where to estimate', x: state.values.x, y, color: 'yellow' },
  ];
}

function moveHandle(
  problem: InterpolationProblem,
  move: HandleMove,
  view: View,
): InterpolationState {
  'worklet';
  if (move.handleId === 'x') {
    return moveAlongXAxis(problem, move, view);
  }
  const moved = setAtPath(
    problem.state,
    ['data', 'nodes', Number(move.handleId)],
    snapPoint(move, view),
  );
  // Skipping another node's x keeps the curves from blinking as the nodes cross.
  const createsRepeat = hasRepeatedX(moved.data.nodes) && !hasRepeatedX(problem.state.data.nodes);
  return createsRepeat ? problem.state : moved;
}

function handleTap(
  { state }: InterpolationProblem,
  tap: CanvasTap,
  view: View,
): InterpolationState {
  const nodes = [...state.data.nodes, snapPoint(tap, view)];
  return tap.handleId !== null || hasRepeatedX(nodes)
    ? state
    : setData(clearStep(state), { nodes });
}

export const interpolation: Visualizer<InterpolationData, null> = {
  id: 'interpolation',
  hint: 'Drag any point, or tap an empty spot to add one. Slide x to read the curves.',
  detailsLabel: 'Working',
  data: { schema: interpolationSchema, defaults: DEFAULT_DATA },
  prepare: () => null,
  listControls: listInterpolationControls,
  getReadout: getInterpolationReadout,
  panels: [{ fitView, buildMarks: buildInterpolationMarks, listHandles, moveHandle, handleTap }],
};
