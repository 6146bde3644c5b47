import Fraction from 'fraction.js';

import { listIndices } from '../scalars';
import { eliminateBackward, reduceToEchelonForm, type Elimination } from './elimination';
import { createExactIdentity, type ExactMatrix, type ExactVector } from './exactMatrix';

/** Every solution is `particular` plus a combination of the `nullSpace` vectors. */
export interface LinearSolution {
  /** The solution whose free variables are 0, or null if the system is inconsistent. */
  particular: ExactVector | null;
  /** One basis vector for each entry of `freeColumns`. */
  nullSpace: ExactVector[];
  freeColumns: number[];
}

export function computeRank(matrix: ExactMatrix): number {
  return reduceToEchelonForm(matrix, matrix[0].length).pivots.length;
}

export function computeDeterminant(matrix: ExactMatrix): Fraction {
  const echelon = reduceToEchelonForm(matrix, matrix.length);
  const swapCount = echelon.steps.filter(({ operation }) => operation.kind === 'swap').length;
  const sign = new Fraction(swapCount % 2 === 0 ? 1 : -1);
  return echelon.matrix.reduce((product, row, index) => product.mul(row[index]), sign);
}

/** Returns null if `matrix` is singular. */
export function invertMatrix(matrix: ExactMatrix): ExactMatrix | null {
  const size = matrix.length;
  const identity = createExactIdentity(size);
  const augmented = matrix.map((row, index) => [...row, ...identity[index]]);
  const echelon = reduceToEchelonForm(augmented, size);
  if (echelon.pivots.length < size) {
    return null;
  }
  return eliminateBackward(echelon).matrix.map((row) => row.slice(size));
}

/** Reads the solution from the reduced echelon form of an augmented matrix [A | b]. */
export function readSolution({ matrix, pivots }: Elimination): LinearSolution {
  const unknownCount = matrix[0].length - 1;
  const columns = listIndices(unknownCount);
  const pivotRows = columns.map((column) => pivots.find((pivot) => pivot.column === column)?.row);
  const freeColumns = columns.filter((column) => pivotRows[column] === undefined);
  const isConsistent = matrix.slice(pivots.length).every((row) => row[unknownCount].equals(0));
  const particular = pivotRows.map((row) =>
    row === undefined ? new Fraction(0) : matrix[row][unknownCount],
  );
  const nullSpace = freeColumns.map((freeColumn) =>
    pivotRows.map((row, column) =>
      row === undefined
        ? new Fraction(column === freeColumn ? 1 : 0)
        : matrix[row][freeColumn].neg(),
    ),
  );
  return { particular: isConsistent ? particular : null, nullSpace, freeColumns };
}

export function solveLinearSystem(matrix: ExactMatrix, rightSide: ExactVector): LinearSolution {
  const augmented = matrix.map((row, index) => [...row, rightSide[index]]);
  return readSolution(eliminateBackward(reduceToEchelonForm(augmented, matrix[0].length)));
}

export function findNullSpace(matrix: ExactMatrix): ExactVector[] {
  const zeroVector = matrix.map(() => new Fraction(0));
  return solveLinearSystem(matrix, zeroVector).nullSpace;
}
