import type { RealFunction } from '@/math/expression/evaluateExpression';
import { createZeros } from '@/math/filledArrays';

import type { Coordinates } from '../model/marks';
import type { View } from '../model/view';

const RESTING_SPACING_PX = 2.5;
const DRAGGING_SPACING_PX = 4;
/** Skia draws in 32-bit floats, so y is limited to this many view heights beyond the frame. */
const OVERSHOOT_HEIGHTS = 20;

/** Clamps every y of `piece` in place to a range that can be drawn, and returns `piece`. */
export function clampHeights(piece: Coordinates, view: View): Coordinates {
  'worklet';
  const overshoot = OVERSHOOT_HEIGHTS * (view.yMax - view.yMin);
  const lowestY = view.yMin - overshoot;
  const highestY = view.yMax + overshoot;
  for (let index = 1; index < piece.length; index += 2) {
    if (piece[index] < lowestY) {
      piece[index] = lowestY;
    } else if (piece[index] > highestY) {
      piece[index] = highestY;
    }
  }
  return piece;
}

/**
 * Samples `f` evenly on the visible part of [start, end]. It is cheaper than `sampleCurve`, and
 * suits a polynomial, which has no pole, jump or gap. Returns no piece if a sample is NaN.
 */
export function traceSmoothGraph(
  f: RealFunction,
  start: number,
  end: number,
  view: View,
): Coordinates[] {
  'worklet';
  const firstX = Math.max(start, view.xMin);
  const width = Math.min(end, view.xMax) - firstX;
  if (width <= 0) {
    return [];
  }
  const spacingPx = view.isDragging ? DRAGGING_SPACING_PX : RESTING_SPACING_PX;
  const segmentCount = Math.ceil((width * view.xScale) / spacingPx);
  const piece = createZeros(2 * (segmentCount + 1));
  for (let index = 0; index <= segmentCount; index += 1) {
    const x = Math.min(end, firstX + (width * index) / segmentCount);
    const y = f(x);
    if (Number.isNaN(y)) {
      return [];
    }
    piece[2 * index] = x;
    piece[2 * index + 1] = y;
  }
  return [clampHeights(piece, view)];
}
