import { interpolateValue } from '@/math/scalars';

import type { Coordinates } from '../model/marks';
import type { Bounds } from '../model/view';

/** Skia draws in single precision, so a point lies at most this many view heights out of view. */
const MAX_OVERHANG = 50;

/** Splits a polyline where y is not finite, and limits y to a range that can be drawn. */
export function limitPolyline(coordinates: Coordinates, { yMin, yMax }: Bounds): Coordinates[] {
  'worklet';
  const lowest = yMin - MAX_OVERHANG * (yMax - yMin);
  const highest = yMax + MAX_OVERHANG * (yMax - yMin);
  let piece: Coordinates = [];
  const pieces = [piece];
  for (let index = 0; index < coordinates.length; index += 2) {
    const y = coordinates[index + 1];
    if (y >= lowest && y <= highest) {
      piece.push(coordinates[index], y);
    } else if (Number.isFinite(y)) {
      piece.push(coordinates[index], y < lowest ? lowest : highest);
    } else if (piece.length > 0) {
      piece = [];
      pieces.push(piece);
    }
  }
  return pieces.filter((candidate) => candidate.length >= 4);
}

/** Joins samples into the pieces of a curve mark. */
export function traceSamples(xs: number[], ys: number[], bounds: Bounds): Coordinates[] {
  'worklet';
  const coordinates = new Array<number>(2 * xs.length);
  for (let index = 0; index < xs.length; index += 1) {
    coordinates[2 * index] = xs[index];
    coordinates[2 * index + 1] = ys[index];
  }
  return limitPolyline(coordinates, bounds);
}

/** Returns the height of a polyline at `x`, or NaN if it does not pass `x`. */
export function interpolatePolyline(coordinates: Coordinates, x: number): number {
  'worklet';
  for (let index = 2; index < coordinates.length; index += 2) {
    const fraction = (x - coordinates[index - 2]) / (coordinates[index] - coordinates[index - 2]);
    if (fraction >= 0 && fraction <= 1) {
      return interpolateValue(coordinates[index - 1], coordinates[index + 1], fraction);
    }
  }
  return NaN;
}

/** Lists `intervalCount` + 1 evenly spaced values from `start` to `end`. */
export function listSamplePositions(start: number, end: number, intervalCount: number): number[] {
  'worklet';
  const positions = new Array<number>(intervalCount + 1);
  for (let index = 0; index <= intervalCount; index += 1) {
    positions[index] = start + ((end - start) * index) / intervalCount;
  }
  return positions;
}
