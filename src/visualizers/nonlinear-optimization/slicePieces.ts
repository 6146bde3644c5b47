import { interpolateValue } from '@/math/scalars';

import type { Coordinates } from '../model/marks';

/** Returns the offset of the first point after the start of `piece` that is not left of `x`. */
function findOffset(piece: Coordinates, x: number): number {
  'worklet';
  let low = 1;
  let high = piece.length / 2 - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (piece[2 * middle] < x) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return 2 * low;
}

function interpolatePoint(piece: Coordinates, offset: number, x: number): Coordinates {
  'worklet';
  const fraction = (x - piece[offset - 2]) / (piece[offset] - piece[offset - 2]) || 0;
  return [x, interpolateValue(piece[offset - 1], piece[offset + 1], fraction)];
}

/** Cuts a sampled graph down to [start, end], which costs far less than sampling it again. */
export function slicePieces(pieces: Coordinates[], start: number, end: number): Coordinates[] {
  'worklet';
  const slices: Coordinates[] = [];
  for (const piece of pieces) {
    const firstX = Math.max(start, piece[0]);
    const lastX = Math.min(end, piece[piece.length - 2]);
    if (firstX < lastX) {
      const firstOffset = findOffset(piece, firstX);
      const lastOffset = findOffset(piece, lastX);
      const firstPoint = interpolatePoint(piece, firstOffset, firstX);
      const lastPoint = interpolatePoint(piece, lastOffset, lastX);
      slices.push(firstPoint.concat(piece.slice(firstOffset, lastOffset), lastPoint));
    }
  }
  return slices;
}
