import { sumValues } from '../scalars';

export interface Observation {
  x: number;
  y: number;
}

export interface Line {
  intercept: number;
  slope: number;
}

/** Sums of squares and products of the deviations from a centre. */
interface DeviationSums {
  sxx: number;
  sxy: number;
  syy: number;
}

/** Measures from the first value, so that equal values have deviations of exactly 0. */
export function computeMean(values: number[]): number {
  'worklet';
  return values[0] + sumValues(values.map((value) => value - values[0])) / values.length;
}

export function computeCentroid(points: Observation[]): Observation {
  'worklet';
  return {
    x: computeMean(points.map((point) => point.x)),
    y: computeMean(points.map((point) => point.y)),
  };
}

export function sumDeviations(points: Observation[], center: Observation): DeviationSums {
  'worklet';
  return {
    sxx: sumValues(points.map(({ x }) => (x - center.x) ** 2)),
    sxy: sumValues(points.map(({ x, y }) => (x - center.x) * (y - center.y))),
    syy: sumValues(points.map(({ y }) => (y - center.y) ** 2)),
  };
}

/** Fits the least-squares line through `pivot`. Returns null if every slope fits equally well. */
export function fitLineThrough(points: Observation[], pivot: Observation): Line | null {
  'worklet';
  const { sxx, sxy } = sumDeviations(points, pivot);
  if (sxx === 0) {
    return null;
  }
  const slope = sxy / sxx;
  return { intercept: pivot.y - slope * pivot.x, slope };
}

export function evaluateLine({ intercept, slope }: Line, x: number): number {
  'worklet';
  return intercept + slope * x;
}

export function sumSquaredResiduals(points: Observation[], line: Line): number {
  return sumValues(points.map(({ x, y }) => (y - evaluateLine(line, x)) ** 2));
}
