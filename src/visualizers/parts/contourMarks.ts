import { createGrid, type Grid } from '@/math/contours/grid';
import type { Contour } from '@/math/contours/traceContours';

import type { ColorRole, CurveMark, RegionMark } from '../model/marks';
import type { View } from '../model/view';

const RESTING_CELL_PX = 5;
const DRAGGING_CELL_PX = 16;
const LINE_OPACITY = 0.55;
/** The opacity where the tints of all the levels overlap. */
const DEEPEST_OPACITY = 0.34;
/** Each tint can cover the whole canvas, so more of them cost fill rate. */
const MAX_TINT_COUNT = 4;

/**
 * Creates a grid that covers `view`, coarser during a drag. Sample it with
 * `evaluateBatch(expression, parameters, { x: grid.xs, y: grid.ys })`, then call `traceContours`.
 */
export function createViewGrid(view: View, draggingCellPx?: number): Grid {
  'worklet';
  const cellPx = view.isDragging ? (draggingCellPx ?? DRAGGING_CELL_PX) : RESTING_CELL_PX;
  return createGrid(view, Math.ceil(view.width / cellPx) + 1, Math.ceil(view.height / cellPx) + 1);
}

export function buildContourLines(contours: Contour[], color: ColorRole): CurveMark {
  'worklet';
  const pieces = contours.flatMap((contour) => contour.lines);
  return { kind: 'curve', pieces, color, width: 1, opacity: LINE_OPACITY };
}

/** Stacks a tint on every few levels, so that the colour deepens towards the lowest values. */
export function buildContourShading(contours: Contour[], color: ColorRole): RegionMark[] {
  'worklet';
  const stride = Math.ceil(contours.length / MAX_TINT_COUNT);
  const tintedContours = contours.filter((_, index) => index % stride === 0);
  const opacity = 1 - (1 - DEEPEST_OPACITY) ** (1 / tintedContours.length);
  return tintedContours.map(({ polygons }) => ({
    kind: 'region',
    pieces: polygons,
    color,
    opacity,
  }));
}
