import type { ExactMatrix } from './exactMatrix';
import { computeDeterminant } from './linearSystems';

function deleteRowAndColumn(matrix: ExactMatrix, row: number, column: number): ExactMatrix {
  return matrix
    .filter((_, index) => index !== row)
    .map((entries) => entries.filter((_, index) => index !== column));
}

export function computeCofactors(matrix: ExactMatrix): ExactMatrix {
  return matrix.map((entries, row) =>
    entries.map((_, column) => {
      const minor = computeDeterminant(deleteRowAndColumn(matrix, row, column));
      return (row + column) % 2 === 0 ? minor : minor.neg();
    }),
  );
}
