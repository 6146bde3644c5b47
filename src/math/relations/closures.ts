import { listIndices } from '../scalars';
import { createRelation, type RelationMatrix } from './relationMatrix';

export function addLoops(matrix: RelationMatrix): RelationMatrix {
  return createRelation(matrix.length, (from, to) => matrix[from][to] || from === to);
}

export function addReversePairs(matrix: RelationMatrix): RelationMatrix {
  return createRelation(matrix.length, (from, to) => matrix[from][to] || matrix[to][from]);
}

/** One iteration of Warshall's algorithm. */
export function addPathsThrough(matrix: RelationMatrix, pivot: number): RelationMatrix {
  return createRelation(
    matrix.length,
    (from, to) => matrix[from][to] || (matrix[from][pivot] && matrix[pivot][to]),
  );
}

export function computeTransitiveClosure(matrix: RelationMatrix): RelationMatrix {
  return listIndices(matrix.length).reduce(addPathsThrough, matrix);
}
