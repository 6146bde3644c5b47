import type { RealFunction } from '../expression/evaluateExpression';
import { extrapolateSequence, hasDivergentTrend } from '../extrapolateSequence';
import { interpolateValue, listIndices, sumValues } from '../scalars';
import { createFailure, sumIntegrals, type PartialIntegral } from './integralResult';
import { integratePanel } from './kronrodPanel';

const PEAK_SEARCH_STEPS = 80;
const TAIL_PANEL_COUNT = 16;
const MAX_RELATIVE_TAIL_ERROR = 1e-6;

/** Finds the x in [start, end] where |f| is largest or is undefined, by ternary search. */
export function locatePeak(f: RealFunction, start: number, end: number): number {
  let low = start;
  let high = end;
  for (let step = 0; step < PEAK_SEARCH_STEPS; step += 1) {
    const leftX = interpolateValue(low, high, 1 / 3);
    const rightX = interpolateValue(low, high, 2 / 3);
    const leftMagnitude = Math.abs(f(leftX));
    if (Number.isNaN(leftMagnitude) || leftMagnitude > Math.abs(f(rightX))) {
      high = rightX;
    } else {
      low = leftX;
    }
  }
  return (low + high) / 2;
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
  if (hasDivergentTrend(areas)) {
    return createFailure('divergent', singularX);
  }
  const { magnitude, error } = sumIntegrals(panels);
  const limit = extrapolateSequence(areas.map((_, index) => sumValues(areas.slice(0, index + 1))));
  return limit.error <= MAX_RELATIVE_TAIL_ERROR * magnitude
    ? { value: limit.value, magnitude, error: error + limit.error }
    : createFailure('unresolved');
}
