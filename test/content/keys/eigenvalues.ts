import {
  add,
  complex,
  deepEqual,
  det,
  diag,
  identity,
  inv,
  lusolve,
  multiply,
  pow,
  reshape,
  subtract,
  sum,
  trace,
  transpose,
} from 'mathjs';
import { EigenvalueDecomposition } from 'ml-matrix';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import { findMaximum, findRoot } from '../../support/numerics';

/** Lists the real parts of the eigenvalues in ascending order. */
function listEigenvalues(matrix) {
  return new EigenvalueDecomposition(matrix).realEigenvalues.toSorted((a, b) => a - b);
}

function shiftDiagonal(matrix, shift) {
  return add(matrix, multiply(shift, identity([matrix.length, matrix.length])));
}

/** Sums the geometric multiplicities. Every real eigenvalue must be an integer in [-10, 10]. */
function hasRealEigenbasis(matrix) {
  const getNullity = (eigenvalue) =>
    matrix.length - computeRank(shiftDiagonal(matrix, -eigenvalue));
  return sumBy(listIntegers(-10, 10), getNullity) === matrix.length;
}

function buildBidiagonalMatrix(diagonal, superdiagonal) {
  const matrix = diag(diagonal);
  superdiagonal.forEach((entry, row) => {
    matrix[row][row + 1] = entry;
  });
  return matrix;
}

export const checks = {
  'eigenvalues-01': (question) => {
    const matrix = [
      [1, 4],
      [2, -1],
    ];
    return judgeChoices(
      question,
      (vector) => computeRank([vector, multiply(matrix, vector)]) === 1,
    );
  },

  'eigenvalues-02': () => {
    // The real and imaginary parts of z³ - z² + cz - d = 0 are linear in c and the determinant d.
    const z = complex(2, 3);
    const rightSide = subtract(pow(z, 2), pow(z, 3));
    const coefficients = [
      [z.re, -1],
      [z.im, 0],
    ];
    const [, determinant] = lusolve(coefficients, [rightSide.re, rightSide.im]).flat();
    return determinant;
  },

  'eigenvalues-03': (question) => {
    const matrix = [
      [3, 2],
      [1, 2],
    ];
    return matchChoices(question, listEigenvalues(add(matrix, multiply(8, inv(matrix)))));
  },

  'eigenvalues-04': (question) => {
    const matrix = [
      [1, 2],
      [-1, 2],
    ];
    return judgeChoices(question, ([p, q]) =>
      deepEqual(pow(matrix, 4), shiftDiagonal(multiply(p, matrix), q)),
    );
  },

  'eigenvalues-05': (question) =>
    judgeChoices(question, (entries) => hasRealEigenbasis(reshape(entries, [2, 2]))),

  'eigenvalues-06': () => {
    // These are the symmetric matrices that map (1, 3) to (8, 24).
    const buildMatrix = (b) => [
      [8 - 3 * b, b],
      [b, (24 - b) / 3],
    ];
    const offDiagonalEntry = findRoot((b) => listEigenvalues(buildMatrix(b))[0] + 2, -20, 20);
    return buildMatrix(offDiagonalEntry)[1][1];
  },

  'eigenvalues-07': (question) => {
    const f = (x, y) => 2 * x ** 2 + 12 * x * y - 3 * y ** 2;
    const maximum = findMaximum((angle) => f(Math.cos(angle), Math.sin(angle)), 0, 2 * Math.PI);
    return matchChoices(question, maximum.value);
  },

  'eigenvalues-08': () => {
    const buildMatrix = (k) => [
      [4, 0, 2],
      [k, 3, -6],
      [1, 0, 5],
    ];
    return listIntegers(-10, 10).find((k) => hasRealEigenbasis(buildMatrix(k)));
  },

  'eigenvalues-09': () => {
    // Upper bidiagonal matrices include every Jordan form with these diagonal entries.
    const samples = listTuples(listIntegers(-4, 4), 4)
      .filter((diagonal) => sum(diagonal) === 7)
      .flatMap((diagonal) =>
        listTuples([0, 1], 3).map((superdiagonal) =>
          buildBidiagonalMatrix(diagonal, superdiagonal),
        ),
      )
      .filter((matrix) => deepEqual(multiply(matrix, matrix), shiftDiagonal(matrix, 6)));
    return {
      A: samples.every((matrix) => computeRank(shiftDiagonal(matrix, -3)) === 3),
      B: samples.every((matrix) => isClose(det(matrix), -54)),
      C: samples.every((matrix) => isClose(trace(inv(matrix)), 1 / 2)),
      D: samples.every((matrix) => deepEqual(matrix, transpose(matrix))),
    };
  },

  'eigenvalues-10': (question) => {
    const matrix = [
      [5, -9],
      [1, -1],
    ];
    return matchChoices(question, pow(matrix, 20)[0][0]);
  },
};
