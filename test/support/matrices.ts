import { SingularValueDecomposition } from 'ml-matrix';

import { listTuples } from './enumeration';

const ZERO_TOLERANCE = 1e-9;

/** Lists every `rowCount` × `columnCount` matrix over `entries`. */
export function listMatrices(entries, rowCount, columnCount = rowCount) {
  return listTuples(listTuples(entries, columnCount), rowCount);
}

export function listSingularValues(matrix) {
  return new SingularValueDecomposition(matrix, { autoTranspose: true }).diagonal;
}

export function computeRank(rows) {
  return listSingularValues(rows).filter((singularValue) => singularValue > ZERO_TOLERANCE).length;
}

/** Returns 0, 1 or Infinity: the number of solutions of `rows`·x = `rightSide`. */
export function countSolutions(rows, rightSide) {
  const rank = computeRank(rows);
  if (computeRank(rows.map((row, index) => [...row, rightSide[index]])) > rank) {
    return 0;
  }
  return rank === rows[0].length ? 1 : Infinity;
}
