import { clampValue, interpolateValue } from '@/math/scalars';
import { evaluateLine, type Line, type Observation } from '@/math/statistics/leastSquares';

import { MAX_MAGNITUDE } from '../../model/loadProblem';
import type { Handle, Point } from '../../model/marks';
import { setAtPath, setData, setValues } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { getReachableY } from '../../parts/graphHandles';
import { snapPoint, snapValue } from '../../parts/snapping';
import { MIN_SCALE } from '../valueRanges';
import {
  getActiveLine,
  hasIntercept,
  listPlottedPoints,
  type RegressionData,
  type RegressionProblem,
  type RegressionState,
} from './regressionProblem';

const POINT_ID_PREFIX = 'point-';
const LINE_HANDLE_INSET_SHARE = 0.08;
const TRANSFORMED_DIGITS = 3;
const INTERCEPT_STEPS_PER_PX = 10;

function getLineHandleX(side: string, view: View): number {
  'worklet';
  const share = side === 'left' ? LINE_HANDLE_INSET_SHARE : 1 - LINE_HANDLE_INSET_SHARE;
  return interpolateValue(view.xMin, view.xMax, share);
}

/** A line through the origin has one handle, on the side that is further from the origin. */
function listLineSides(data: RegressionData, view: View): string[] {
  'worklet';
  if (hasIntercept(data)) {
    return ['left', 'right'];
  }
  return view.xMin + view.xMax >= 0 ? ['right'] : ['left'];
}

export function listRegressionHandles({ state }: RegressionProblem, view: View): Handle[] {
  'worklet';
  const pointHandles = listPlottedPoints(state.data).map((point, index) => ({
    ...point,
    id: POINT_ID_PREFIX + index,
    label: `Point ${index + 1}`,
  }));
  const line = getActiveLine(state);
  if (!line) {
    return pointHandles;
  }
  const color = state.data.line === 'own' ? 'accent' : 'teal';
  const lineHandles = listLineSides(state.data, view).map((side): Handle => {
    const x = getLineHandleX(side, view);
    return {
      id: side,
      label: `Line, ${side} end`,
      x,
      y: getReachableY(evaluateLine(line, x), view),
      color,
    };
  });
  return [...pointHandles, ...lineHandles];
}

/** Converts a dragged position back from plotted coordinates to data. */
function readDraggedPoint(
  data: RegressionData,
  index: number,
  position: Point,
  view: View,
): Observation {
  'worklet';
  const { x, y } = snapPoint(position, view);
  if (data.model === 'quadratic') {
    const magnitude = Number(Math.sqrt(Math.max(0, x)).toPrecision(TRANSFORMED_DIGITS));
    return { x: data.points[index].x < 0 ? -magnitude : magnitude, y };
  }
  if (data.model === 'exponential') {
    return {
      x,
      y: Number(clampValue(Math.exp(y), MIN_SCALE, MAX_MAGNITUDE).toPrecision(TRANSFORMED_DIGITS)),
    };
  }
  return { x, y };
}

/** Turns `line` about its other handle, or about the origin if the model has no intercept. */
function turnLine(data: RegressionData, line: Line, move: HandleMove, view: View): Line {
  'worklet';
  const otherX = getLineHandleX(move.handleId === 'left' ? 'right' : 'left', view);
  const pivot = hasIntercept(data) ? { x: otherX, y: evaluateLine(line, otherX) } : { x: 0, y: 0 };
  const run = getLineHandleX(move.handleId, view) - pivot.x;
  const slope = snapValue((move.y - pivot.y) / run, Math.abs(run) * view.yScale);
  // The pivot is recomputed on every move, so a coarse intercept would make it drift.
  return {
    slope,
    intercept: snapValue(pivot.y - slope * pivot.x, INTERCEPT_STEPS_PER_PX * view.yScale),
  };
}

export function moveRegressionHandle(
  { state }: RegressionProblem,
  move: HandleMove,
  view: View,
): RegressionState {
  'worklet';
  if (move.handleId.startsWith(POINT_ID_PREFIX)) {
    const index = Number(move.handleId.slice(POINT_ID_PREFIX.length));
    return setAtPath(
      state,
      ['data', 'points', index],
      readDraggedPoint(state.data, index, move, view),
    );
  }
  const line = getActiveLine(state);
  if (!line) {
    return state;
  }
  return setValues(setData(state, { line: 'own' }), { ...turnLine(state.data, line, move, view) });
}
