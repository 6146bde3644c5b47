import { toNumber } from '@/math/bigQuotient';
import { findEigenvalues } from '@/math/linear/eigenspaces';
import { computeTrace, multiplyExactMatrices, toExactMatrix } from '@/math/linear/exactMatrix';
import { invertMatrix } from '@/math/linear/linearSystems';
import { applyMatrix, transposeMatrix, type Matrix } from '@/math/linear/realMatrix';
import {
  computeIntendedDeterminant,
  findIntendedEigenvalues,
  findIntendedRank,
} from '@/math/linear/roundedEntries';

import type { Readout, ReadoutFigure } from '../../model/readout';
import { composeVector } from '../../parts/readoutValues';
import { IMAGE_COLOR } from '../inputVector';
import { buildExactTable, composeEigenvalues } from '../matrixText';
import { buildSingularMessage, composeDeterminant, countsAsSingular } from '../singularMessage';

/** Builds the part of the readout that depends on `matrix` alone. */
export function buildMatrixReadout(matrix: Matrix): Readout {
  const exactMatrix = toExactMatrix(matrix);
  const determinant = computeIntendedDeterminant(matrix);
  const rank = findIntendedRank(matrix);
  const eigenvalues = composeEigenvalues(
    findIntendedEigenvalues(matrix, findEigenvalues(exactMatrix)),
  );
  const inverse = countsAsSingular(determinant) ? null : invertMatrix(exactMatrix);
  // A determinant that only counts as 0 leaves the rank full.
  const rankLabel = !inverse && rank === matrix.length ? 'Exact rank' : 'Rank';
  return {
    figures: [
      { label: 'Determinant', value: composeDeterminant(determinant), color: 'accent' },
      { label: rankLabel, value: String(rank) },
      { label: 'Trace', value: toNumber(computeTrace(exactMatrix)) },
    ],
    message: inverse
      ? { tone: 'info', title: 'Eigenvalues', detail: eigenvalues }
      : buildSingularMessage(determinant, ['\nEigenvalues ', eigenvalues]),
    details: [{ label: 'Nullity', value: String(matrix.length - rank) }],
    tables: [
      ...(inverse ? [buildExactTable('Inverse', inverse)] : []),
      buildExactTable('A²', multiplyExactMatrices(exactMatrix, exactMatrix)),
      buildExactTable('Transpose', transposeMatrix(exactMatrix)),
    ],
  };
}

export function buildImageFigure(matrix: Matrix, input: number[]): ReadoutFigure {
  return { label: 'Ax', value: composeVector(applyMatrix(matrix, input)), color: IMAGE_COLOR };
}
