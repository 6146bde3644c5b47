import {
  createComplex,
  divideComplex,
  getModulus,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  type Complex,
} from '../complex/complexNumber';
import { listIndices } from '../scalars';
import type { Pivot } from './elimination';

function findLargestEntry(rows: Complex[][], pivots: Pivot[]): Pivot {
  const getSize = ({ row, column }: Pivot): number => getModulus(rows[row][column]);
  return rows
    .flatMap((entries, row) => entries.map((_, column) => ({ row, column })))
    .filter(({ row, column }) => pivots.every((used) => used.row !== row && used.column !== column))
    .reduce((largest, cell) => (getSize(cell) > getSize(largest) ? cell : largest));
}

function clearColumn(rows: Complex[][], pivot: Pivot): Complex[][] {
  const pivotValue = rows[pivot.row][pivot.column];
  // Rounding can cancel a pivot that is non-zero in exact arithmetic.
  if (getModulus(pivotValue) === 0) {
    return rows;
  }
  const pivotRow = rows[pivot.row].map((entry) => divideComplex(entry, pivotValue));
  return rows.map((entries, row) =>
    row === pivot.row
      ? pivotRow
      : entries.map((entry, column) =>
          subtractComplex(entry, multiplyComplex(entries[pivot.column], pivotRow[column])),
        ),
  );
}

/** Finds a null space of known `dimension` in floating point, by elimination with full pivoting. */
export function findComplexNullSpace(matrix: Complex[][], dimension: number): Complex[][] {
  let rows = matrix;
  const pivots: Pivot[] = [];
  while (pivots.length < matrix.length - dimension) {
    const pivot = findLargestEntry(rows, pivots);
    rows = clearColumn(rows, pivot);
    pivots.push(pivot);
  }
  const columns = listIndices(matrix.length);
  const freeColumns = columns.filter((column) => pivots.every((pivot) => pivot.column !== column));
  return freeColumns.map((freeColumn) => {
    const vector = columns.map((column) => createComplex(column === freeColumn ? 1 : 0));
    for (const { row, column } of pivots) {
      vector[column] = scaleComplex(rows[row][freeColumn], -1);
    }
    return vector;
  });
}
