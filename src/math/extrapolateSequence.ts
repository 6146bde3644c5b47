interface Extrapolation {
  value: number;
  error: number;
}

const MAX_COLUMN_COUNT = 11;
const TREND_LENGTH = 4;
/** Just below 1, the ratio for a logarithmic divergence, to allow for rounding. */
const MIN_DIVERGENT_RATIO = 0.9999;

/** True if the last `increments` of a sequence keep their sign and do not shrink. */
export function hasDivergentTrend(increments: number[]): boolean {
  const trend = increments.slice(-TREND_LENGTH);
  return trend
    .slice(1)
    .every((increment, index) => increment / trend[index] >= MIN_DIVERGENT_RATIO);
}

/**
 * Estimates the limit of `terms` by Wynn's epsilon algorithm, which removes geometric error terms.
 * It also assigns a finite value to a geometrically divergent sequence, so callers must exclude one.
 */
export function extrapolateSequence(terms: number[]): Extrapolation {
  let best: Extrapolation = { value: NaN, error: Infinity };
  let previousColumn = terms.map(() => 0);
  let column = terms;
  for (let columnIndex = 0; columnIndex < MAX_COLUMN_COUNT; columnIndex += 1) {
    // Only the even columns hold estimates of the limit.
    for (let index = 2; columnIndex % 2 === 0 && index < column.length; index += 1) {
      const value = column[index];
      const error = Math.abs(value - column[index - 1]) + Math.abs(value - column[index - 2]);
      if (error < best.error) {
        best = { value, error };
      }
    }
    const nextColumn: number[] = [];
    for (let index = 1; index < column.length; index += 1) {
      nextColumn.push(previousColumn[index] + 1 / (column[index] - column[index - 1]));
    }
    previousColumn = column;
    column = nextColumn;
  }
  return best;
}
