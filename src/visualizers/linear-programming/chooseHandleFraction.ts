import { getEdgePoint, type Edge, type Vector2 } from '@/math/optimize/halfPlanes';
import { interpolateValue } from '@/math/scalars';

import type { View } from '../model/view';
import { measurePixels } from './measurePixels';

/** What a handle keeps away from. */
export interface Surroundings {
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

export function isUnderDial(point: Vector2, view: View): boolean {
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

export function getPointAtFraction(edge: Edge, fraction: number): Vector2 {
  'worklet';
  return getEdgePoint(edge, interpolateValue(edge.tMin, edge.tMax, fraction));
}

/** Returns the first position along `edge` that is clear, or else the clearest. */
export function chooseHandleFraction(edge: Edge, surroundings: Surroundings, view: View): number {
  'worklet';
  let best = { fraction: HANDLE_FRACTIONS[0], score: -Infinity };
  for (let index = 0; index < HANDLE_FRACTIONS.length && best.score < 1; index += 1) {
    const fraction = HANDLE_FRACTIONS[index];
    const score = scorePosition(getPointAtFraction(edge, fraction), surroundings, view);
    if (score > best.score) {
      best = { fraction, score };
    }
  }
  return best.fraction;
}
