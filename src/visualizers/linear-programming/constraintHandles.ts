import { computeInnerProduct } from '@/math/linear/realMatrix';
import { getEdgePoint, type Edge, type Vector2 } from '@/math/optimize/halfPlanes';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';
import { interpolateValue } from '@/math/scalars';

import type { Handle } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView } from '../parts/shapes';
import { snapValue } from '../parts/snapping';

/** What a handle keeps away from. */
interface Surroundings {
  corners: Vector2[];
  handlePoints: Vector2[];
  hasDial: boolean;
}

/** Positions for a handle along the visible part of its line, in order of preference. */
const HANDLE_FRACTIONS = [0.86, 0.2, 0.74, 0.32, 0.26, 0.62, 0.44, 0.1];
const AXIS_CLEARANCE_PX = 22;
const CORNER_CLEARANCE_PX = 30;
/** Leaves room for both handles' labels. */
const HANDLE_CLEARANCE_PX = 60;
const FRAME_CLEARANCE_PX = 20;
/** The square at the top right that the objective's dial occupies. */
const RESERVED_CORNER_PX = 102;

export function measurePixels(start: number[], end: number[], view: View): number {
  'worklet';
  return Math.hypot((end[0] - start[0]) * view.xScale, (end[1] - start[1]) * view.yScale);
}

function isUnderDial(point: Vector2, view: View): boolean {
  'worklet';
  const rightGap = (view.xMax - point[0]) * view.xScale;
  const topGap = (view.yMax - point[1]) * view.yScale;
  return Math.max(rightGap, topGap) <= RESERVED_CORNER_PX;
}

function measureNearest(point: Vector2, others: Vector2[], view: View): number {
  'worklet';
  return Math.min(...others.map((other) => measurePixels(point, other, view)));
}

/** Returns the least share of any clearance that `point` has. It is 1 if all are met. */
function scorePosition(point: Vector2, surroundings: Surroundings, view: View): number {
  'worklet';
  const { corners, handlePoints, hasDial } = surroundings;
  if (hasDial && isUnderDial(point, view)) {
    return 0;
  }
  const x = point[0];
  const y = point[1];
  const axisGap = Math.min(Math.abs(x) * view.xScale, Math.abs(y) * view.yScale);
  const frameGap = Math.min(
    Math.min(x - view.xMin, view.xMax - x) * view.xScale,
    Math.min(y - view.yMin, view.yMax - y) * view.yScale,
  );
  return Math.min(
    1,
    axisGap / AXIS_CLEARANCE_PX,
    frameGap / FRAME_CLEARANCE_PX,
    measureNearest(point, corners, view) / CORNER_CLEARANCE_PX,
    measureNearest(point, handlePoints, view) / HANDLE_CLEARANCE_PX,
  );
}

function chooseHandlePoint(edge: Edge, surroundings: Surroundings, view: View): Vector2 {
  'worklet';
  let best = { point: edge.origin, score: -Infinity };
  for (let index = 0; index < HANDLE_FRACTIONS.length && best.score < 1; index += 1) {
    const point = getEdgePoint(
      edge,
      interpolateValue(edge.tMin, edge.tMax, HANDLE_FRACTIONS[index]),
    );
    const score = scorePosition(point, surroundings, view);
    if (score > best.score) {
      best = { point, score };
    }
  }
  return best.point;
}

/** Each handle's id is the index of its constraint. Handles avoid corners, axes and each other. */
export function listConstraintHandles(
  program: LinearProgram,
  view: View,
  hasDial = true,
): Handle[] {
  'worklet';
  const { corners } = solvePlanarProgram(program);
  const surroundings: Surroundings = { corners, handlePoints: [], hasDial };
  return program.constraints.flatMap(({ coefficients, limit }, index): Handle[] => {
    const edge = clipLineToView(coefficients, limit, view);
    if (!edge) {
      return [];
    }
    const point = chooseHandlePoint(edge, surroundings, view);
    surroundings.handlePoints.push(point);
    const label = `Constraint ${index + 1}`;
    return [{ id: String(index), label, x: point[0], y: point[1], color: getSeriesColor(index) }];
  });
}

/** Slides a constraint's line, without turning it, until it passes through the dragged point. */
export function moveConstraint<Data extends LinearProgram>(
  state: State<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const index = Number(move.handleId);
  const { coefficients } = state.data.constraints[index];
  const limitPerPixel = Math.hypot(coefficients[0] / view.xScale, coefficients[1] / view.yScale);
  const limit = snapValue(computeInnerProduct(coefficients, [move.x, move.y]), 1 / limitPerPixel);
  return setAtPath(state, ['data', 'constraints', index, 'limit'], limit);
}
