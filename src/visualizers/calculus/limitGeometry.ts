import { bindFunction, evaluateExpression } from '@/math/expression/evaluateExpression';
import { findDelta } from '@/math/limits/findDelta';
import { evaluateValueAt } from '@/math/pointEvaluation';
import { clampValue } from '@/math/scalars';

import type { Handle, Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { fitGraph, fitInterval } from '../parts/fitting';
import { getReachableY } from '../parts/graphHandles';
import { snapValue } from '../parts/snapping';
import { addVerticalMargins } from '../parts/verticalMargins';
import { getProbeX, type LimitData, type LimitProblem } from './limitProblem';

/** Each number is NaN where the quantity does not exist. */
export interface LimitHeights {
  limit: number;
  /** One entry per branch. */
  sideLimits: number[];
  valueAtTarget: number;
}

/** The least ε, h and |x|. */
export const MIN_DISTANCE = 0.001;

const DRAG_SAMPLE_COUNT = 200;
const EPSILON_HANDLE_INSET_PX = 30;
/** The point a snaps more coarsely than other handles, so that a finger can find a hole. */
const TARGET_SNAP_PX = 4;
const MARGIN_SHARE = 0.12;
const VIEW_WIDTH_FACTOR = 1.7;
const MAX_FITTED_DELTA = 2;
/** Without a δ, the view keeps at least this much of the graph on each side of a. */
const DEFAULT_FITTED_DELTA = 0.25;
/** The view widens to show N only up to this multiple of the probe's distance. */
const MAX_THRESHOLD_FACTOR = 4;

/** While a is dragged ahead of `prepared`, f is taken to be continuous there. */
export function getLimitHeights({ state, prepared }: LimitProblem): LimitHeights {
  'worklet';
  const { a } = state.values;
  const { limit, sides, valueAtTarget, branches } = prepared;
  if (a === prepared.a) {
    return { limit, sideLimits: sides.map((side) => side.value), valueAtTarget };
  }
  const ys = branches.map(({ expression }) => evaluateValueAt(bindFunction(expression, {}), a));
  return { limit: ys[0] === ys[1] ? ys[0] : NaN, sideLimits: ys, valueAtTarget: ys[0] };
}

/** Returns the prepared δ, or a coarser one while a or ε is dragged ahead of it. */
export function getLiveDelta({ state, prepared }: LimitProblem, limit: number): number {
  'worklet';
  const { a, epsilon } = state.values;
  if (a === prepared.a && epsilon === prepared.epsilon) {
    return prepared.delta;
  }
  const branches = prepared.branches.map((branch) =>
    state.data.target === 'point' ? { ...branch, target: a } : branch,
  );
  return findDelta(branches, { limit, epsilon }, DRAG_SAMPLE_COUNT);
}

export function listProbes({ state, prepared }: LimitProblem): Point[] {
  'worklet';
  return prepared.branches.map((branch) => {
    const x = getProbeX(state, branch);
    return { x, y: evaluateExpression(branch.expression, { x }) };
  });
}

function fitXInterval({ state, prepared }: LimitProblem): [number, number] {
  const { a, h, distance } = state.values;
  if (state.data.target === 'point') {
    const deltaDistance = Number.isNaN(prepared.delta)
      ? DEFAULT_FITTED_DELTA
      : Math.min(prepared.delta, MAX_FITTED_DELTA);
    const halfWidth = VIEW_WIDTH_FACTOR * Math.max(h, deltaDistance);
    return [a - halfWidth, a + halfWidth];
  }
  const threshold = Number.isNaN(prepared.delta) ? 0 : 1 / prepared.delta;
  const width =
    VIEW_WIDTH_FACTOR * clampValue(threshold, distance, MAX_THRESHOLD_FACTOR * distance);
  return fitInterval([0, prepared.branches[0].direction * width]);
}

export function fitLimitView(problem: LimitProblem): ViewFit {
  const { a, epsilon } = problem.state.values;
  const { limit, sideLimits, valueAtTarget } = getLimitHeights(problem);
  const [xMin, xMax] = fitXInterval(problem);
  const probeYs = listProbes(problem).map((probe) => probe.y);
  if (Number.isFinite(limit)) {
    const [yMin, yMax] = fitInterval([limit - 2 * epsilon, limit + 2 * epsilon, ...probeYs]);
    return addVerticalMargins({ xMin, xMax, yMin, yMax }, MARGIN_SHARE);
  }
  const [getLeftY, getRightY = getLeftY] = problem.prepared.branches.map(({ expression }) =>
    bindFunction(expression, {}),
  );
  const f = (x: number): number => (x <= a ? getLeftY(x) : getRightY(x));
  const graphBounds = fitGraph(f, xMin, xMax, [...sideLimits, valueAtTarget, ...probeYs]);
  return addVerticalMargins(graphBounds, MARGIN_SHARE);
}

function getEpsilonHandle(problem: LimitProblem, limit: number, view: View): Handle {
  'worklet';
  const probes = listProbes(problem);
  const inset = EPSILON_HANDLE_INSET_PX / view.xScale;
  // The handle sits above the lower side of the graph, or far out towards an infinite target.
  const isOnLeft = probes.length === 2 ? probes[0].y < probes[1].y : probes[0].x < 0;
  return {
    id: 'epsilon',
    label: 'Edge of the ε band',
    x: isOnLeft ? view.xMin + 2 * inset : view.xMax - inset,
    y: getReachableY(limit + problem.state.values.epsilon, view),
    color: 'accent',
  };
}

export function listLimitHandles(problem: LimitProblem, view: View): Handle[] {
  'worklet';
  const { state, prepared } = problem;
  const handles = listProbes(problem).map(({ x, y }, index): Handle => {
    const id = prepared.branches[index].direction < 0 ? 'left' : 'right';
    return { id, label: `Point on the ${id}`, x, y: getReachableY(y, view), color: 'coral' };
  });
  if (state.data.target === 'point') {
    const y = getReachableY(view.yMin, view);
    handles.push({ id: 'a', label: 'The point a', x: state.values.a, y, color: 'yellow' });
  }
  const { limit } = getLimitHeights(problem);
  if (Number.isFinite(limit)) {
    handles.push(getEpsilonHandle(problem, limit, view));
  }
  return handles;
}

function snapDistance(offset: number, scale: number): number {
  'worklet';
  return Math.max(MIN_DISTANCE, snapValue(offset, scale));
}

export function moveLimitHandle(
  problem: LimitProblem,
  move: HandleMove,
  view: View,
): State<LimitData> {
  'worklet';
  const { state } = problem;
  if (move.handleId === 'a') {
    return setValues(state, { a: snapValue(move.x, view.xScale / TARGET_SNAP_PX) });
  }
  if (move.handleId === 'epsilon') {
    const { limit } = getLimitHeights(problem);
    return setValues(state, { epsilon: snapDistance(move.y - limit, view.yScale) });
  }
  const direction = move.handleId === 'left' ? -1 : 1;
  return state.data.target === 'point'
    ? setValues(state, { h: snapDistance(direction * (move.x - state.values.a), view.xScale) })
    : setValues(state, { distance: snapDistance(direction * move.x, view.xScale) });
}
