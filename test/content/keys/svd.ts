import {
  add,
  deepEqual,
  det,
  diag,
  identity,
  inv,
  multiply,
  norm,
  re,
  rotationMatrix,
  subtract,
  trace,
  transpose,
} from 'mathjs';
import { Matrix, pseudoInverse } from 'ml-matrix';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers, sumBy } from '../../support/enumeration';
import { computeRank, listMatrices, listSingularValues } from '../../support/matrices';
import { findMaximum, findMinimum } from '../../support/numerics';

function buildHouseholderMatrix(size) {
  const normal = Matrix.columnVector(listIntegers(1, size));
  return Matrix.eye(size).sub(normal.mmul(normal.transpose()).mul(2 / normal.dot(normal)));
}

/** Builds a dense matrix with `rowCount` rows and the given singular values. */
function buildDenseMatrix(singularValues, rowCount) {
  const columnCount = singularValues.length;
  return buildHouseholderMatrix(rowCount)
    .mmul(Matrix.diag(singularValues, rowCount, columnCount))
    .mmul(buildHouseholderMatrix(columnCount))
    .to2DArray();
}

/** Finds the nearest matrix of the given rank by alternating least squares. */
function findLowRankApproximation(matrix, rank) {
  let rightFactor = matrix.slice(0, rank);
  let leftFactor;
  for (let iteration = 0; iteration < 40; iteration += 1) {
    leftFactor = multiply(matrix, pseudoInverse(rightFactor).to2DArray());
    rightFactor = multiply(pseudoInverse(leftFactor).to2DArray(), matrix);
  }
  return multiply(leftFactor, rightFactor);
}

function mapUnitVector(matrix, angle) {
  return multiply(matrix, [Math.cos(angle), Math.sin(angle)]);
}

export const checks = {
  'svd-01': (question) => {
    const matrix = [
      [0, -5],
      [2, 0],
    ];
    return matchChoices(question, listSingularValues(matrix));
  },

  'svd-02': () => {
    const matrix = [
      [1, -2, 3],
      [4, 0, -1],
    ];
    return sumBy(listSingularValues(matrix), (value) => value ** 2);
  },

  'svd-03': (question) => {
    const matrix = buildDenseMatrix([7, 2, 1, 0], 6);
    const rank = computeRank(matrix);
    return matchChoices(question, [rank, matrix[0].length - rank]);
  },

  'svd-04': () => {
    const matrix = [
      [4, 2],
      [-1, 2],
    ];
    return findMinimum((angle) => norm(mapUnitVector(matrix, angle)), 0, Math.PI).value;
  },

  'svd-05': (question) => {
    const matrix = [
      [7, -1],
      [4, 8],
    ];
    const maximum = findMaximum((angle) => norm(mapUnitVector(matrix, angle)), 0, Math.PI);
    const majorAxis = mapUnitVector(matrix, maximum.x);
    return judgeChoices(question, (vector) => isClose(det([vector, majorAxis]), 0, 1e-4));
  },

  'svd-06': () => {
    const samples = listMatrices([-1, 0, 2], 2).filter((matrix) => det(matrix) !== 0);
    function holdsForSamples(transformMatrix, transformValue) {
      return samples.every((matrix) => {
        const expected = listSingularValues(matrix)
          .map(transformValue)
          .sort((a, b) => b - a);
        return deepEqual(listSingularValues(transformMatrix(matrix)), expected);
      });
    }
    return {
      A: holdsForSamples(inv, (value) => 1 / value),
      B: holdsForSamples(
        (matrix) => multiply(-2, transpose(matrix)),
        (value) => 2 * value,
      ),
      C: holdsForSamples(
        (matrix) => multiply(matrix, matrix),
        (value) => value ** 2,
      ),
      D: holdsForSamples(
        (matrix) => add(matrix, identity([2, 2])),
        (value) => value + 1,
      ),
    };
  },

  'svd-07': (question) => {
    const matrix = buildDenseMatrix([9, 6, 4, 3], 4);
    return matchChoices(
      question,
      norm(subtract(matrix, findLowRankApproximation(matrix, 2)), 'fro'),
    );
  },

  'svd-08': () => {
    const matrix = [
      [1, 2],
      [2, 4],
      [-2, -4],
    ];
    return pseudoInverse(matrix, 1e-9)
      .mmul(Matrix.columnVector([5, 4, -1]))
      .norm();
  },

  'svd-09': (question) => {
    // Every candidate is orthogonally similar to a rotation times one of these matrices.
    const scalings = [diag([6, 2]), diag([6, -2])];
    return judgeChoices(question, ([first, second]) =>
      scalings.some((scaling) => {
        const traces = listIntegers(0, 359).map((degrees) =>
          trace(multiply(rotationMatrix((degrees * Math.PI) / 180), scaling)),
        );
        const expectedTrace = re(add(first, second));
        const isTraceAttained =
          Math.min(...traces) <= expectedTrace && expectedTrace <= Math.max(...traces);
        return isTraceAttained && isClose(multiply(first, second), det(scaling));
      }),
    );
  },

  'svd-10': () => {
    const matrix = [
      [1, 6],
      [6, -4],
    ];
    return findLowRankApproximation(matrix, 1)[0][1];
  },
};
