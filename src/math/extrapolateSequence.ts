export interface Extrapolation {
  value: number;
  error: number;
}

const MAX_COLUMN_COUNT = 11;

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
