import type { RealFunction } from '../expression/evaluateExpression';
import { extrapolateSequence } from '../extrapolateSequence';
import { interpolate, listIndices, sumValues } from '../scalars';
import { createFailure, sumIntegrals, type PartialIntegral } from './integralResult';
import { integratePanel } from './kronrodPanel';

const PEAK_SEARCH_STEPS = 80;
const TAIL_PANEL_COUNT = 16;
const TREND_PANEL_COUNT = 4;
/** Beside a simple pole, each halving of the distance adds the same area: a ratio of 1. */
const MIN_DIVERGENT_RATIO = 0.9999;
const MAX_RELATIVE_TAIL_ERROR = 1e-6;

/** Finds the x in [start, end] where |f| is largest or is undefined, by ternary search. */
export function locatePeak(f: RealFunction, start: number, end: number): number {
  let low = start;
  let high = end;
  for (let step = 0; step < PEAK_SEARCH_STEPS; step += 1) {
    const leftX = interpolate(low, high, 1 / 3);
    const rightX = interpolate(low, high, 2 / 3);
    const leftMagnitude = Math.abs(f(leftX));
    if (Number.isNaN(leftMagnitude) || leftMagnitude > Math.abs(f(rightX))) {
      high = rightX;
    } else {
      low = leftX;
    }
  }
  return (low + high) / 2;
}

function isDivergent(areas: number[]): boolean {
  const lastAreas = areas.slice(-TREND_PANEL_COUNT);
  return lastAreas.slice(1).every((area, index) => area / lastAreas[index] >= MIN_DIVERGENT_RATIO);
}

/**
 * Integrates, in the direction of increasing x, between `singularX` and `singularX + offset`.
 * Panels halve towards the singularity, and their partial sums are extrapolated.
 */
export function integrateTail(f: RealFunction, singularX: number, offset: number): PartialIntegral {
  const panels = listIndices(TAIL_PANEL_COUNT).map((index) => {
    const farX = singularX + offset / 2 ** index;
    const nearX = singularX + offset / 2 ** (index + 1);
    return integratePanel(f, Math.min(nearX, farX), Math.max(nearX, farX));
  });
  const areas = panels.map((panel) => panel.value);
  if (isDivergent(areas)) {
    return createFailure('divergent', singularX);
  }
  const { magnitude, error } = sumIntegrals(panels);
  const limit = extrapolateSequence(areas.map((_, index) => sumValues(areas.slice(0, index + 1))));
  return limit.error <= MAX_RELATIVE_TAIL_ERROR * magnitude
    ? { value: limit.value, magnitude, error: error + limit.error }
    : createFailure('unresolved');
}
