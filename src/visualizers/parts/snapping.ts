import { clampValue, getRoundStep, roundToStep } from '@/math/scalars';

import { MAX_MAGNITUDE } from '../model/loadProblem';
import type { Point } from '../model/marks';
import type { View } from '../model/view';

const MIN_SNAP_PX = 1;

/** Limits `value` to the largest magnitude that a state may hold. */
export function clampMagnitude(value: number): number {
  'worklet';
  return clampValue(value, -MAX_MAGNITUDE, MAX_MAGNITUDE);
}

/** Rounds a dragged value to a round step of one to three pixels. `scale` is pixels per unit. */
export function snapValue(value: number, scale: number): number {
  'worklet';
  return clampMagnitude(roundToStep(value, getRoundStep(MIN_SNAP_PX / scale)));
}

export function snapPoint(point: Point, view: View): Point {
  'worklet';
  return { x: snapValue(point.x, view.xScale), y: snapValue(point.y, view.yScale) };
}
