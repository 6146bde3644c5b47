import type { Complex } from '@/math/complex/complexNumber';

import type { Point } from '../model/marks';
import type { View } from '../model/view';
import { snapPoint } from './snapping';

const AXIS_SNAP_PX = 4;

/** Snaps a dragged root. The axes attract it, since the special cases lie exactly on them. */
export function snapRoot(point: Point, view: View): Complex {
  'worklet';
  const { x, y } = snapPoint(point, view);
  return {
    re: Math.abs(point.x) * view.xScale < AXIS_SNAP_PX ? 0 : x,
    im: point.y * view.yScale < AXIS_SNAP_PX ? 0 : y,
  };
}
