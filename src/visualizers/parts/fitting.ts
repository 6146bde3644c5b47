import type { RealFunction } from '@/math/expression/evaluateExpression';
import { clampValue, listIndices } from '@/math/scalars';

import type { Bounds } from '../model/view';

const PADDING_SHARE = 0.15;
const MAX_BOUND = 1e15;
const GRAPH_SAMPLE_COUNT = 120;
const PEAK_SEARCH_STEPS = 24;
const OUTLIER_SHARE = 0.08;

/** Returns a padded, non-empty interval that contains the finite entries of `values`. */
export function fitInterval(values: number[]): [number, number] {
  'worklet';
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) {
    return [-1, 1];
  }
  const min = clampValue(Math.min(...finiteValues), -MAX_BOUND, MAX_BOUND);
  const max = clampValue(Math.max(...finiteValues), -MAX_BOUND, MAX_BOUND);
  const scale = Math.max(1, Math.abs(max));
  const isSingleValue = max - min < 1e-9 * scale;
  const padding = isSingleValue ? Math.max(1, scale * PADDING_SHARE) : (max - min) * PADDING_SHARE;
  return [min - padding, max + padding];
}

export function fitBounds(xs: number[], ys: number[]): Bounds {
  'worklet';
  const xInterval = fitInterval(xs);
  const yInterval = fitInterval(ys);
  return { xMin: xInterval[0], xMax: xInterval[1], yMin: yInterval[0], yMax: yInterval[1] };
}

/** Climbs from `x` to the nearby maximum of sign·f. Returns NaN at a pole or on a steady slope. */
function findPeakValue(f: RealFunction, x: number, spacing: number, sign: number): number {
  'worklet';
  let peakX = x;
  let peakValue = f(x);
  let halfwayValue = peakValue;
  for (let step = 0; step < PEAK_SEARCH_STEPS; step += 1) {
    const offset = spacing / 2 ** step;
    for (const probeX of [peakX - offset, peakX + offset]) {
      const probeValue = f(probeX);
      if (sign * (probeValue - peakValue) > 0) {
        peakX = probeX;
        peakValue = probeValue;
      }
    }
    if (step === PEAK_SEARCH_STEPS / 2) {
      halfwayValue = peakValue;
    }
  }
  const hasConverged = Math.abs(peakValue - halfwayValue) <= 0.05 * Math.abs(halfwayValue);
  return hasConverged && Math.abs(peakX - x) < spacing ? peakValue : NaN;
}

/** Fits y to the graph of `f` on [xMin, xMax], the x-axis and `includedYs`. Poles are cut off. */
export function fitGraph(
  f: RealFunction,
  xMin: number,
  xMax: number,
  includedYs: number[] = [],
): Bounds {
  'worklet';
  const spacing = (xMax - xMin) / GRAPH_SAMPLE_COUNT;
  // The irrational offset keeps samples and probes off round values of x, where poles tend to be.
  const xs = listIndices(GRAPH_SAMPLE_COUNT).map(
    (index) => xMin + (index + Math.SQRT1_2) * spacing,
  );
  const ys = xs.map((x) => f(x));
  const sortedYs = ys.filter(Number.isFinite).sort((first, second) => first - second);
  const visibleYs = [0, ...includedYs];
  if (sortedYs.length > 0) {
    const minY = sortedYs[0];
    const maxY = sortedYs[sortedYs.length - 1];
    const outlierCount = Math.floor(sortedYs.length * OUTLIER_SHARE);
    const bulkMin = sortedYs[outlierCount];
    const bulkMax = sortedYs[sortedYs.length - 1 - outlierCount];
    const reach = (bulkMax - bulkMin) / 4;
    visibleYs.push(Math.max(minY, bulkMin - reach), Math.min(maxY, bulkMax + reach));
    visibleYs.push(findPeakValue(f, xs[ys.indexOf(minY)], spacing, -1));
    visibleYs.push(findPeakValue(f, xs[ys.indexOf(maxY)], spacing, 1));
  }
  const yInterval = fitInterval(visibleYs);
  return { xMin, xMax, yMin: yInterval[0], yMax: yInterval[1] };
}
