import { measureLength, offsetPoint } from '@/math/planePoint';

import type { Coordinates, Point } from '../model/marks';
import type { View } from '../model/view';

/** Returns no arrow if `direction` is zero or undefined. `view` must have equal scales. */
export function traceArrow(
  tail: Point,
  direction: Point,
  lengthPx: number,
  view: View,
): Coordinates {
  'worklet';
  const factor = lengthPx / (measureLength(direction) * view.xScale);
  const tip = offsetPoint(tail, direction, factor);
  return factor > 0 && Number.isFinite(tip.x + tip.y) ? [tail.x, tail.y, tip.x, tip.y] : [];
}
