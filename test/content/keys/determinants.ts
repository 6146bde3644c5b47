import { add, det, identity, inv, multiply, subtract, transpose } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers, listTuples } from '../../support/enumeration';
import { findRoot } from '../../support/numerics';
import { integrateAlongPolyline } from '../../support/parametricIntegrals';

/** Solves for the `t` at which `buildMatrix(t)` has the given determinant, and returns that matrix. */
function findMatrixWithDeterminant(buildMatrix, determinant) {
  return buildMatrix(findRoot((t) => det(buildMatrix(t)) - determinant, -100, 100));
}

function buildSampleMatrix(t) {
  return [
    [t, 2, -1],
    [3, 1, 4],
    [2, -2, 5],
  ];
}

export const checks = {
  'determinants-01': () =>
    det([
      [2, -1, 3],
      [0, 4, 1],
      [5, 2, -2],
    ]),

  'determinants-02': (question) => {
    const matrix = [
      [1, 3],
      [2, 1],
    ];
    const boundary = [
      [0, 0],
      [4, 0],
      [0, 1],
      [0, 0],
    ].map((vertex) => multiply(matrix, vertex));
    const signedArea = integrateAlongPolyline((x) => [0, x], boundary);
    return matchChoices(question, Math.abs(signedArea));
  },

  'determinants-03': (question) => {
    const p = findMatrixWithDeterminant(buildSampleMatrix, 4);
    const q = findMatrixWithDeterminant(buildSampleMatrix, -2);
    return matchChoices(question, det(multiply(2, transpose(p), inv(q))));
  },

  'determinants-04': (question) => {
    const [r1, r2, r3] = findMatrixWithDeterminant(buildSampleMatrix, 4);
    const rows = [add(r1, multiply(2, r2)), add(r2, r3), add(r1, multiply(3, r3))];
    return matchChoices(question, det(rows));
  },

  'determinants-05': (question) => {
    const buildMatrix = (x) => [
      [1, 1, 1],
      [-1, 3, x],
      [-1, 27, x ** 3],
    ];
    return judgeChoices(question, ([x]) => isClose(det(buildMatrix(x)), 0));
  },

  'determinants-06': () =>
    det([
      [1, 2, 0, 1],
      [2, 4, 1, 5],
      [-1, 1, 2, 0],
      [3, 6, 2, 4],
    ]),

  'determinants-07': (question) => {
    const adjugate = [
      [2, 1, 0],
      [1, 5, 0],
      [3, -2, 4],
    ];
    return judgeChoices(question, ([determinant]) => {
      const matrix = multiply(determinant, inv(adjugate));
      return determinant > 0 && isClose(det(matrix), determinant);
    });
  },

  'determinants-08': () => {
    const entryByOffset = new Map([
      [0, 1],
      [1, 2],
      [-1, -3],
    ]);
    const indices = listIntegers(1, 8);
    return det(indices.map((row) => indices.map((column) => entryByOffset.get(column - row) ?? 0)));
  },

  'determinants-09': () => {
    const samples = listTuples([-2, 0, 0.5, 1, 3], 3).map(([a, b, c]) => [
      [0, a, b],
      [-a, 0, c],
      [-b, -c, 0],
    ]);
    const identityMatrix = identity([3, 3]);
    return {
      A: samples.every((s) => isClose(det(add(multiply(s, s), s)), 0)),
      B: samples.every((s) => det(add(identityMatrix, s)) >= 1),
      C: samples.every((s) =>
        isClose(det(add(identityMatrix, s)), det(subtract(identityMatrix, s))),
      ),
      D: samples.every((s) => det(add(identityMatrix, multiply(s, s))) >= 0),
    };
  },

  'determinants-10': (question) => {
    // The last entry of each row makes its sum 2.
    const buildMatrix = (t) =>
      [
        [t, 1, 0],
        [2, -1, 3],
        [0, 4, 1],
        [1, 1, -2],
      ].map(([a, b, c]) => [a, b, c, 2 - a - b - c]);
    return matchChoices(question, det(add(findMatrixWithDeterminant(buildMatrix, 10), 3)));
  },
};
