import { clampValue } from '@/math/scalars';

import type { Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { snapPoint, snapValue } from './snapping';

const FRAME_MARGIN_PX = 14;

/** Returns a y for a handle that rides on a graph: in view, and on the axis where `y` is undefined. */
export function getReachableY(y: number, view: View): number {
  'worklet';
  const margin = FRAME_MARGIN_PX / view.yScale;
  return clampValue(Number.isFinite(y) ? y : 0, view.yMin + margin, view.yMax - margin);
}

/** Returns an x for a handle that stays at the frame when its value is out of view. */
export function getReachableX(x: number, view: View): number {
  'worklet';
  const margin = FRAME_MARGIN_PX / view.xScale;
  return clampValue(x, view.xMin + margin, view.xMax - margin);
}

/** A `moveHandle` for handles whose id is the key of the value that holds their x. */
export function moveAlongXAxis<Data>(
  { state }: { state: State<Data> },
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  return setValues(state, { [move.handleId]: snapValue(move.x, view.xScale) });
}

/** Sets the values `x0` and `y0` to the snapped `point`. */
export function moveBasePoint<Data>(
  { state }: { state: State<Data> },
  point: Point,
  view: View,
): State<Data> {
  'worklet';
  const { x, y } = snapPoint(point, view);
  return setValues(state, { x0: x, y0: y });
}
