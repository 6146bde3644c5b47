import { removeItemAt } from '../removeItemAt';
import type { ExactMatrix } from './exactMatrix';
import { computeDeterminant } from './linearSystems';

function deleteRowAndColumn(matrix: ExactMatrix, row: number, column: number): ExactMatrix {
  return removeItemAt(matrix, row).map((entries) => removeItemAt(entries, column));
}

export function computeCofactors(matrix: ExactMatrix): ExactMatrix {
  return matrix.map((entries, row) =>
    entries.map((_, column) => {
      const minor = computeDeterminant(deleteRowAndColumn(matrix, row, column));
      return (row + column) % 2 === 0 ? minor : minor.neg();
    }),
  );
}
