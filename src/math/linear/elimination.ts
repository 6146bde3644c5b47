import type Fraction from 'fraction.js';

import type { ExactMatrix } from './exactMatrix';

export interface Pivot {
  row: number;
  column: number;
}

/** Changes `row`: exchanges it with the pivot row, scales it, or adds `factor` times the pivot row. */
export type RowOperation =
  | { kind: 'swap'; row: number; pivot: Pivot }
  | { kind: 'scale' | 'add'; row: number; pivot: Pivot; factor: Fraction };

interface EliminationStep {
  operation: RowOperation;
  /** The matrix after `operation`. */
  matrix: ExactMatrix;
}

export interface Elimination {
  /** The matrix after all `steps`. */
  matrix: ExactMatrix;
  pivots: Pivot[];
  steps: EliminationStep[];
}

function applyRowOperation(matrix: ExactMatrix, operation: RowOperation): ExactMatrix {
  const { row, pivot } = operation;
  const result = [...matrix];
  if (operation.kind === 'swap') {
    result[row] = matrix[pivot.row];
    result[pivot.row] = matrix[row];
  } else if (operation.kind === 'scale') {
    result[row] = matrix[row].map((entry) => entry.mul(operation.factor));
  } else {
    result[row] = matrix[row].map((entry, column) =>
      entry.add(matrix[pivot.row][column].mul(operation.factor)),
    );
  }
  return result;
}

function appendStep(elimination: Elimination, operation: RowOperation): void {
  elimination.matrix = applyRowOperation(elimination.matrix, operation);
  elimination.steps.push({ operation, matrix: elimination.matrix });
}

function eliminateEntry(elimination: Elimination, row: number, pivot: Pivot): void {
  const entry = elimination.matrix[row][pivot.column];
  if (!entry.equals(0)) {
    const factor = entry.div(elimination.matrix[pivot.row][pivot.column]).neg();
    appendStep(elimination, { kind: 'add', row, pivot, factor });
  }
}

/**
 * Gaussian elimination as done by hand: it never scales a row, and swaps only to replace a zero
 * pivot. Pivots are taken from the first `pivotColumnCount` columns.
 */
export function reduceToEchelonForm(matrix: ExactMatrix, pivotColumnCount: number): Elimination {
  const elimination: Elimination = { matrix, pivots: [], steps: [] };
  for (let column = 0; column < pivotColumnCount; column += 1) {
    const pivot = { row: elimination.pivots.length, column };
    const nonZeroRow = elimination.matrix.findIndex(
      (entries, row) => row >= pivot.row && !entries[column].equals(0),
    );
    if (nonZeroRow < 0) {
      continue;
    }
    if (nonZeroRow !== pivot.row) {
      appendStep(elimination, { kind: 'swap', row: nonZeroRow, pivot });
    }
    for (let row = pivot.row + 1; row < matrix.length; row += 1) {
      eliminateEntry(elimination, row, pivot);
    }
    elimination.pivots.push(pivot);
  }
  return elimination;
}

/** Continues from `echelon` to the reduced echelon form. The result holds only the new steps. */
export function eliminateBackward(echelon: Elimination): Elimination {
  const elimination: Elimination = { ...echelon, steps: [] };
  for (const pivot of [...echelon.pivots].reverse()) {
    const pivotValue = elimination.matrix[pivot.row][pivot.column];
    if (!pivotValue.equals(1)) {
      const factor = pivotValue.inverse();
      appendStep(elimination, { kind: 'scale', row: pivot.row, pivot, factor });
    }
    for (let row = pivot.row - 1; row >= 0; row -= 1) {
      eliminateEntry(elimination, row, pivot);
    }
  }
  return elimination;
}
