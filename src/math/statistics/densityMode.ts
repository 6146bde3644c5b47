import type { RealFunction } from '../expression/evaluateExpression';
import { listNodes } from '../quadrature/compositeRules';
import { listIndices } from '../scalars';

export interface DensityMode {
  /** An estimate from a grid search. */
  mode: number;
  hasUniqueMode: boolean;
}

const REFINEMENT_SEGMENT_COUNT = 400;
const ROUNDING_TOLERANCE = 1e-12;
/** The grid can miss the top of a peak, so every peak above this share of the highest is refined. */
const CANDIDATE_SHARE = 0.9;
/** Refined peaks whose heights differ by less than this share are equally high. */
const TIE_TOLERANCE = 1e-6;

function refinePeak(f: RealFunction, gridPoints: number[], peakIndex: number): number {
  const start = gridPoints[Math.max(0, peakIndex - 1)];
  const end = gridPoints[Math.min(gridPoints.length - 1, peakIndex + 1)];
  const xs = listNodes(start, end, REFINEMENT_SEGMENT_COUNT);
  const heights = xs.map((x) => f(x));
  return xs[heights.indexOf(Math.max(...heights.filter(Number.isFinite)))];
}

/** `heights` holds the non-negative value of `f` at each of `gridPoints`. */
export function findMode(f: RealFunction, gridPoints: number[], heights: number[]): DensityMode {
  const peak = Math.max(...heights);
  const isAtPeak = heights.map((height) => height >= peak * (1 - ROUNDING_TOLERANCE));
  if (isAtPeak.lastIndexOf(true) - isAtPeak.indexOf(true) > 1) {
    return { mode: refinePeak(f, gridPoints, heights.indexOf(peak)), hasUniqueMode: false };
  }
  const [mode, ...otherPeaks] = listIndices(heights.length)
    .filter((index) => heights[index] > CANDIDATE_SHARE * peak)
    .filter((index) => heights[index] > (heights[index - 1] ?? 0))
    .filter((index) => heights[index] >= (heights[index + 1] ?? 0))
    .map((index) => refinePeak(f, gridPoints, index))
    .sort((first, second) => f(second) - f(first));
  return { mode, hasUniqueMode: otherPeaks.every((x) => f(x) < f(mode) * (1 - TIE_TOLERANCE)) };
}
