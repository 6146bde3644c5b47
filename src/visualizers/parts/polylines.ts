import { createZeros } from '@/math/filledArrays';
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
  const limited = coordinates.concat();
  const count = limited.length;
  const pieces: Coordinates[] = [];
  let pieceStart = 0;
  for (let index = 1; index < count; index += 2) {
    const y = limited[index];
    if (y >= lowest && y <= highest) {
      continue;
    }
    if (Number.isFinite(y)) {
      limited[index] = y < lowest ? lowest : highest;
      continue;
    }
    if (index - 1 > pieceStart) {
      pieces.push(limited.slice(pieceStart, index - 1));
    }
    pieceStart = index + 1;
  }
  pieces.push(pieceStart === 0 ? limited : limited.slice(pieceStart));
  return pieces.filter((candidate) => candidate.length >= 4);
}

export function interleaveSamples(xs: number[], ys: number[]): Coordinates {
  'worklet';
  const count = xs.length;
  const coordinates = createZeros(2 * count);
  for (let index = 0; index < count; index += 1) {
    coordinates[2 * index] = xs[index];
    coordinates[2 * index + 1] = ys[index];
  }
  return coordinates;
}

/** Joins samples into the pieces of a curve mark. */
export function traceSamples(xs: number[], ys: number[], bounds: Bounds): Coordinates[] {
  'worklet';
  return limitPolyline(interleaveSamples(xs, ys), bounds);
}

/** Drops each vertex whose removal changes the polygon's area by less than `minArea`. */
export function simplifyPolygon(polygon: Coordinates, minArea: number): Coordinates {
  const kept = polygon.slice(0, 2);
  for (let index = 2; index < polygon.length; index += 2) {
    const x = polygon[index];
    const y = polygon[index + 1];
    const nextIndex = (index + 2) % polygon.length;
    const doubleArea =
      (kept[kept.length - 2] - x) * (polygon[nextIndex + 1] - y) -
      (kept[kept.length - 1] - y) * (polygon[nextIndex] - x);
    if (Math.abs(doubleArea) >= 2 * minArea) {
      kept.push(x, y);
    }
  }
  return kept;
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
  const positions = createZeros(intervalCount + 1);
  for (let index = 0; index <= intervalCount; index += 1) {
    positions[index] = start + ((end - start) * index) / intervalCount;
  }
  return positions;
}
