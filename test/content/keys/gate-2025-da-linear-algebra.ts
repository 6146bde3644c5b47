import {
  add,
  deepEqual,
  det,
  diag,
  divide,
  dot,
  eigs,
  inv,
  mean,
  multiply,
  norm,
  pow,
  subtract,
  trace,
  transpose,
} from 'mathjs';
import { QR, SVD } from 'ml-matrix';

import { isClose } from '../../support/choices';
import { listCombinations, listIntegers, listTuples } from '../../support/enumeration';
import { computeRank, listMatrices, listSingularValues } from '../../support/matrices';

function isOrthonormalPair([first, second]) {
  return isClose(norm(first), 1) && isClose(norm(second), 1) && isClose(dot(first, second), 0);
}

/** Solves an upper triangular system of order `size`, counting additions and multiplications. */
function countBackSubstitutionOperations(size) {
  const getEntry = (row, column) => 1 + row + column;
  const solution = Array(size).fill(1);
  let operationCount = 0;
  for (let row = size - 1; row >= 0; row -= 1) {
    for (let column = row + 1; column < size; column += 1) {
      solution[row] -= getEntry(row, column) * solution[column];
      operationCount += 2;
    }
    solution[row] /= getEntry(row, row);
  }
  return operationCount;
}

export const linearAlgebraChecks = {
  'gate-2025-da-q12': () => {
    const doublingRatio =
      countBackSubstitutionOperations(200) / countBackSubstitutionOperations(100);
    const exponent = Math.round(Math.log2(doublingRatio));
    return { A: exponent === 1, B: exponent === 2, C: exponent === 3, D: exponent === 4 };
  },

  'gate-2025-da-q13': () => {
    const rowsWithUnitSum = listIntegers(-3, 3).map((entry) => [entry, 1 - entry]);
    const solutionCounts = listTuples(rowsWithUnitSum, 2).map((a) => {
      const b = add(subtract(pow(a, 3), multiply(2, pow(a, 2))), a);
      return isClose(det(b), 0) ? Infinity : 1;
    });
    return {
      A: solutionCounts.every((count) => count === 0),
      B: solutionCounts.every((count) => count === 2),
      C: solutionCounts.every((count) => count === Infinity),
      D: solutionCounts.every((count) => count === 1),
    };
  },

  'gate-2025-da-q25': () => {
    const vectorPairs = listCombinations(listTuples([-0.6, 0, 0.6, 0.8, 1], 2), 2);
    const isIndependentPair = (pair) => !isClose(det(pair), 0);
    const orthonormalPairs = vectorPairs.filter(isOrthonormalPair);
    return {
      A: orthonormalPairs.length === 1,
      B: orthonormalPairs.length > 1,
      C: vectorPairs.filter(isIndependentPair).every(isOrthonormalPair),
      D: orthonormalPairs.every(isIndependentPair),
    };
  },

  'gate-2025-da-q28': () => {
    const directions = [
      [3, 4],
      [1, -2, 2],
      [1, 0, 5, -3],
    ];
    const matrices = directions.map((direction) => {
      const rowVector = [divide(direction, norm(direction))];
      const identity = diag(direction.map(() => 1));
      return add(identity, multiply(transpose(rowVector), rowVector));
    });
    return {
      A: matrices.every((matrix) => computeRank(matrix) === matrix.length),
      B: matrices.every((matrix) => !isClose(det(matrix), 0)),
      C: matrices.every((matrix) => eigs(matrix).values.some((value) => isClose(value, 0))),
      D: matrices.every((matrix) => eigs(inv(matrix)).values.some((value) => value < 0)),
    };
  },

  'gate-2025-da-q37': () => {
    const matrices = listMatrices(listIntegers(-2, 2), 2).filter((matrix) =>
      deepEqual(pow(matrix, 3), matrix),
    );
    return {
      A: matrices.every((matrix) => det(matrix) !== 0),
      B: matrices.every((matrix) => det(matrix) === 0),
      C: matrices.every((matrix) => trace(matrix) === 1),
      D: matrices.every((matrix) => computeRank(matrix) === computeRank(pow(matrix, 2))),
    };
  },

  'gate-2025-da-q38': () => {
    const gramMatrices = listMatrices([-1, 0, 2], 2)
      .filter((vectors) => det(vectors) !== 0)
      .map((vectors) => vectors.map((first) => vectors.map((second) => dot(first, second))));
    function isDefinite(matrix) {
      const [first, second] = eigs(matrix).values;
      return first * second > 0;
    }
    return {
      A: gramMatrices.every((matrix) => computeRank(matrix) === 2),
      B: gramMatrices.every((matrix) => isClose(Math.min(...listSingularValues(matrix)), 0)),
      C: gramMatrices.every((matrix) => det(matrix) === 0),
      D: gramMatrices.every((matrix) => !isDefinite(matrix)),
    };
  },

  'gate-2025-da-q50': () => {
    const vandermondeRows = listIntegers(1, 10).map((node) =>
      listIntegers(0, 4).map((power) => node ** power),
    );
    const orthonormalColumns = new QR(vandermondeRows).orthogonalMatrix.to2DArray();
    const matrix = multiply(orthonormalColumns, transpose(orthonormalColumns));
    const singularValues = listSingularValues(matrix);
    const eigenvalues = eigs(matrix).values.sort((first, second) => second - first);
    return {
      A: singularValues.every((value, index) => isClose(value, eigenvalues[index])),
      B: singularValues.every((value) => isClose(value, 0) || isClose(value, 1)),
      C: isClose(det(matrix), 1),
      D: !isClose(det(matrix), 0),
    };
  },

  'gate-2025-da-q52': () => {
    const identity = diag([1, 1]);
    // A quadratic form in two variables is determined by its values on these vectors.
    const testVectors = listTuples([0, 1], 2);
    const isometries = listMatrices([-1, -0.6, 0, 0.6, 0.8, 1], 2).filter((matrix) =>
      testVectors.every((vector) => isClose(norm(multiply(matrix, vector)), norm(vector))),
    );
    const isPlusOrMinusOne = (value) => isClose(value, 1) || isClose(value, -1);
    return {
      A: isometries.every((matrix) => isOrthonormalPair(transpose(matrix))),
      B: isometries.every((matrix) => deepEqual(matrix, identity)),
      C: isometries.every((matrix) =>
        eigs(matrix, { eigenvectors: false }).values.every(isPlusOrMinusOne),
      ),
      D: isometries.every((matrix) => computeRank(matrix) === 2),
    };
  },

  'gate-2025-da-q60': () => {
    const dimension = 100;
    // Two opposite observations per axis give zero mean and the stated covariance eigenvalues.
    const lengths = listIntegers(1, dimension).map((index) =>
      Math.sqrt(dimension * 100 ** (2 - index)),
    );
    const axisPoints = diag(lengths);
    const observations = axisPoints.flatMap((point) => [point, multiply(-1, point)]);
    const svd = new SVD(observations, { computeLeftSingularVectors: false });
    const direction = svd.rightSingularVectors.getColumn(0);
    return mean(observations.map((observation) => dot(direction, observation) ** 2));
  },
};
