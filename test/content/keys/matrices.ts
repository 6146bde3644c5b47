import {
  add,
  deepEqual,
  det,
  identity,
  inv,
  kron,
  multiply,
  subtract,
  trace,
  transpose,
} from 'mathjs';
import { Matrix, solve } from 'ml-matrix';

import { judgeChoices, matchChoices } from '../../support/choices';
import { listCombinations, listTuples } from '../../support/enumeration';
import { computeRank, countSolutions, listMatrices } from '../../support/matrices';
import { findRoot } from '../../support/numerics';

/** Tests closure under linear combinations on the small 2 × 2 matrices that satisfy `isMember`. */
function isSubspace(isMember) {
  const members = listMatrices([-2, 0, 1], 2, 2).filter(isMember);
  return listCombinations(members, 2).every(([first, second]) =>
    isMember(add(multiply(2, first), multiply(-3, second))),
  );
}

export const checks = {
  'matrices-01': (question) => {
    const inputs = transpose([
      [1, 0],
      [1, 1],
    ]);
    const images = transpose([
      [2, 1],
      [5, -1],
    ]);
    return matchChoices(question, multiply(images, inv(inputs)));
  },

  'matrices-02': () =>
    computeRank([
      [1, 2, -1, 3],
      [2, 5, 0, 4],
      [1, 4, 3, -1],
    ]),

  'matrices-03': (question) => {
    const factor = [
      [2, 1],
      [5, 3],
    ];
    const expectedProduct = [
      [1, 1],
      [0, 2],
    ];
    return judgeChoices(question, (entries) =>
      deepEqual(multiply([entries.slice(0, 2), entries.slice(2)], factor), expectedProduct),
    );
  },

  'matrices-04': (question) => {
    const buildMatrix = (k) => [
      [1, 1, 2],
      [2, k + 2, 7],
      [1, 3, k + 1],
    ];
    return judgeChoices(question, ([k]) => countSolutions(buildMatrix(k), [1, 5, 3]) === 0);
  },

  'matrices-05': () => {
    const rows = [
      [2, 1, -1],
      [4, 5, 0],
      [-2, 8, 11],
    ];
    // Each entry of the LU factors is a ratio of minors.
    const computeMinor = (rowIndices) => det(rowIndices.map((index) => rows[index].slice(0, 2)));
    const l32 = computeMinor([0, 2]) / computeMinor([0, 1]);
    const u33 = det(rows) / computeMinor([0, 1]);
    return l32 + u33;
  },

  'matrices-06': () => ({
    A: isSubspace((matrix) => trace(matrix) === 0),
    B: isSubspace((matrix) => det(matrix) === 0),
    C: isSubspace((matrix) => deepEqual(multiply(matrix, matrix), matrix)),
    D: isSubspace((matrix) => deepEqual(multiply(matrix, [1, 2]), [0, 0])),
  }),

  'matrices-07': (question) => {
    const basis = new Matrix([
      [1, 1, 0],
      [0, 1, 1],
    ]).transpose();
    const coefficients = solve(basis, Matrix.columnVector([4, 1, 3]));
    return matchChoices(question, basis.mmul(coefficients).to1DArray());
  },

  'matrices-08': () => {
    const matrix = [
      [1, 2, 0],
      [0, 1, 1],
      [1, 3, 1],
    ];
    // The Kronecker product is the matrix of the linear map X ↦ AXA.
    const linearMap = kron(transpose(matrix), matrix);
    return linearMap.length - computeRank(linearMap);
  },

  'matrices-09': () => {
    const pairs = listMatrices([0, 1], 2, 3)
      .flatMap((p) => listMatrices([0, 1], 3, 2).map((q) => ({ p, q })))
      .filter(({ p, q }) => deepEqual(multiply(p, q), identity([2, 2])));
    return {
      A: pairs.every(({ p }) =>
        listTuples([0, 1], 2).every((b) => countSolutions(p, b) === Infinity),
      ),
      B: pairs.every(({ q }) => listTuples([0, 1], 3).every((c) => countSolutions(q, c) === 1)),
      C: pairs.every(({ p, q }) => computeRank(subtract(identity([3, 3]), multiply(q, p))) === 1),
      D: pairs.every(({ p, q }) => new Matrix(multiply(q, p)).isSymmetric()),
    };
  },

  'matrices-10': () => {
    const listSpanningVectors = (k) => [
      [1, 0, 1, 2],
      [0, 1, 1, -1],
      [1, 2, 0, 1],
      [2, -1, 4, k],
    ];
    return findRoot((k) => det(listSpanningVectors(k)), -50, 50);
  },
};
