import Fraction from 'fraction.js';

import { listIndices } from '../scalars';
import { reduceToEchelonForm, type Elimination } from './elimination';
import { multiplyExactMatrices, shiftDiagonal, type ExactMatrix } from './exactMatrix';
import { invertMatrix } from './linearSystems';
import { transposeMatrix } from './realMatrix';

interface LowerFactor {
  lower: ExactMatrix;
  /** Row i of LU is row `rowOrder[i]` of the original matrix. */
  rowOrder: number[];
}

/** Collects the multipliers of a forward elimination into the L of PA = LU. */
export function readLowerFactor({ matrix, steps }: Elimination): LowerFactor {
  const rows = listIndices(matrix.length).map((originalIndex) => ({
    originalIndex,
    multipliers: matrix.map(() => new Fraction(0)),
  }));
  for (const { operation } of steps) {
    const { row, pivot } = operation;
    if (operation.kind === 'swap') {
      [rows[row], rows[pivot.row]] = [rows[pivot.row], rows[row]];
    } else {
      rows[row].multipliers[pivot.row] = operation.factor.neg();
    }
  }
  const multipliers = rows.map((row) => row.multipliers);
  return {
    lower: shiftDiagonal(multipliers, new Fraction(1)),
    rowOrder: rows.map((row) => row.originalIndex),
  };
}

function listPivotColumns(matrix: ExactMatrix): ExactMatrix {
  const columns = transposeMatrix(matrix);
  return reduceToEchelonForm(matrix, columns.length).pivots.map(({ column }) => columns[column]);
}

/** Uses A⁺ = R(CᵀAR)⁻¹Cᵀ, where the columns of C and R are bases of the column and row spaces. */
export function computePseudoinverse(matrix: ExactMatrix): ExactMatrix {
  const inverse = matrix.length === matrix[0].length ? invertMatrix(matrix) : null;
  if (inverse) {
    return inverse;
  }
  const transposed = transposeMatrix(matrix);
  const transposedColumnBasis = listPivotColumns(matrix);
  if (transposedColumnBasis.length === 0) {
    return transposed;
  }
  const rowBasis = transposeMatrix(listPivotColumns(transposed));
  const core = [transposedColumnBasis, matrix, rowBasis].reduce(multiplyExactMatrices);
  const coreInverse = invertMatrix(core);
  if (!coreInverse) {
    throw new Error('computePseudoinverse: CᵀAR is singular although C and R are bases');
  }
  return [rowBasis, coreInverse, transposedColumnBasis].reduce(multiplyExactMatrices);
}
