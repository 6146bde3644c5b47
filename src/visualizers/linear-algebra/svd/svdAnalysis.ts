import {
  computeTrace,
  multiplyExactMatrices,
  toExactMatrix,
  type ExactMatrix,
} from '@/math/linear/exactMatrix';
import { computePseudoinverse } from '@/math/linear/factorizations';
import { computeRank } from '@/math/linear/linearSystems';
import { decomposePlanarMatrix } from '@/math/linear/planarSingularValues';
import { computeNorm, transposeMatrix, type Matrix } from '@/math/linear/realMatrix';
import { findIntendedRank } from '@/math/linear/roundedEntries';
import { decomposeSingularValues, sumLeadingTerms } from '@/math/linear/singularValues';

import type { ReadoutTable } from '../../model/readout';
import { composeList } from '../../parts/readoutValues';
import { isTwoByTwo } from '../matrixSchema';
import { buildExactTable, composeExact } from '../matrixText';
import { createHeatMap } from './lowRankScene';
import type { SvdAnalysis } from './svdModel';

/** Omits the pseudoinverse if rounded entries have raised the exact rank, as it would be wrong. */
function listPseudoinverseTables(matrix: ExactMatrix, rank: number): ReadoutTable[] {
  return computeRank(matrix) === rank
    ? [buildExactTable('Pseudoinverse', computePseudoinverse(matrix))]
    : [];
}

export function analyzeSingularValues(matrix: Matrix): SvdAnalysis {
  const decomposition = isTwoByTwo(matrix)
    ? decomposePlanarMatrix(matrix)
    : decomposeSingularValues(matrix);
  const { values, leftVectors, rightVectors } = decomposition;
  const exactMatrix = toExactMatrix(matrix);
  const gramMatrix = multiplyExactMatrices(transposeMatrix(exactMatrix), exactMatrix);
  const rank = findIntendedRank(matrix);
  const largestMagnitude = Math.max(...matrix.flat().map(Math.abs));
  return {
    ...decomposition,
    rank,
    approximations: values.map((_, index) =>
      createHeatMap(sumLeadingTerms(decomposition, index + 1), largestMagnitude),
    ),
    details: [
      { label: 'Singular values', value: composeList(values) },
      { label: 'Rank', value: String(rank) },
      { label: 'Sum of σ²', value: composeExact(computeTrace(gramMatrix)) },
      { label: 'Frobenius norm', value: computeNorm(values) },
    ],
    tables: [
      {
        title: 'U: output directions in columns',
        rows: transposeMatrix(leftVectors),
        isMatrix: true,
      },
      {
        title: 'V: input directions in columns',
        rows: transposeMatrix(rightVectors),
        isMatrix: true,
      },
      buildExactTable('AᵀA', gramMatrix),
      ...listPseudoinverseTables(exactMatrix, rank),
    ],
  };
}
