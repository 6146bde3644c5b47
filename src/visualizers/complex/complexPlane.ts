import type { Complex } from '@/math/complex/complexNumber';

import type { ColorRole, Coordinates, LabelSide, Mark, Point } from '../model/marks';
import type { Frame, ViewFit } from '../model/view';
import { fitBounds } from '../parts/fitting';

export const COMPLEX_VARIABLES = ['z', 'i'];

/** Larger coordinates are far outside every view, and would overflow the canvas's floats. */
const MAX_COORDINATE = 1e15;
const LEGEND_SHARE = 0.08;

/** Splits the canvas into two panels, side by side. */
export function splitCanvas(leftShare: number): { left: Frame; right: Frame } {
  return {
    left: { left: 0, top: 0, width: leftShare, height: 1 },
    right: { left: leftShare, top: 0, width: 1 - leftShare, height: 1 },
  };
}

export function toPoint({ re, im }: Complex): Point {
  'worklet';
  return { x: re, y: im };
}

export function isDrawable({ re, im }: Complex): boolean {
  'worklet';
  return Math.abs(re) < MAX_COORDINATE && Math.abs(im) < MAX_COORDINATE;
}

/** Returns no coordinates if any of `points` cannot be drawn. */
export function toCoordinates(points: Complex[]): Coordinates {
  'worklet';
  const coordinates: Coordinates = [];
  for (let index = 0; index < points.length; index += 1) {
    if (!isDrawable(points[index])) {
      return [];
    }
    coordinates.push(points[index].re, points[index].im);
  }
  return coordinates;
}

/** Returns the pieces of a mark: one polyline through `points`, or none if it cannot be drawn. */
export function toPieces(points: Complex[]): Coordinates[] {
  'worklet';
  const coordinates = toCoordinates(points);
  return coordinates.length > 0 ? [coordinates] : [];
}

export function buildPointLabel(
  z: Complex,
  text: string,
  color: ColorRole,
  side: LabelSide,
): Mark[] {
  'worklet';
  return isDrawable(z) ? [{ kind: 'label', ...toPoint(z), text, color, side }] : [];
}

export function fitPoints(points: Complex[]): ViewFit {
  'worklet';
  const drawablePoints = points.filter(isDrawable);
  const xs = drawablePoints.map(({ re }) => re);
  const ys = drawablePoints.map(({ im }) => im);
  const bounds = fitBounds(xs, ys);
  const legendMargin = LEGEND_SHARE * (bounds.yMax - bounds.yMin);
  return { ...bounds, yMax: bounds.yMax + legendMargin, equalScale: true };
}
