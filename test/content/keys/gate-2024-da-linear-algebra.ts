import { add, det, distance, dot, inv, multiply, pinv, sum, transpose } from 'mathjs';
import { EVD } from 'ml-matrix';

import { isClose } from '../../support/choices';
import { listIntegers, listTuples } from '../../support/enumeration';
import { countSolutions, listMatrices, listSingularValues } from '../../support/matrices';
import { findMaximum } from '../../support/numerics';

function areArraysClose(actual, expected) {
  return isClose(distance(actual.flat(), expected.flat()), 0);
}

/** Tests the sample `members` for closure under addition and scalar multiplication. */
function isSubspace({ members, isMember }) {
  const sums = listTuples(members, 2).map(([first, second]) => add(first, second));
  const multiples = [-2, 0, 0.5].flatMap((scalar) =>
    members.map((member) => multiply(scalar, member)),
  );
  return members.length > 0 && [...sums, ...multiples].every(isMember);
}

/** Samples the combinations of independent `vectors` whose weights pass `isAllowedWeight`. */
function sampleCombinationSet(vectors, isAllowedWeight) {
  const basis = transpose(vectors);
  const pseudoInverse = pinv(basis);
  function isMember(point) {
    const weights = multiply(pseudoInverse, point);
    return areArraysClose(multiply(basis, weights), point) && weights.every(isAllowedWeight);
  }
  const sampleWeights = listTuples([-1, 0, 4].filter(isAllowedWeight), vectors.length);
  return { members: sampleWeights.map((weights) => multiply(basis, weights)), isMember };
}

function sampleSolutionSet(isMember) {
  return { members: listTuples(listIntegers(-10, 10), 3).filter(isMember), isMember };
}

/** Searches 0/1 matrices for one whose systems attain every count in `expectedCounts`. */
function canAttainSolutionCounts(rowCount, columnCount, expectedCounts) {
  const rightSides = listTuples([0, 1], rowCount);
  const matrices = listMatrices([0, 1], rowCount, columnCount);
  return matrices.some((matrix) =>
    expectedCounts.every((count) =>
      rightSides.some((rightSide) => countSolutions(matrix, rightSide) === count),
    ),
  );
}

export const linearAlgebraChecks = {
  'gate-2024-da-q13': () => {
    const { realEigenvalues, imaginaryEigenvalues } = new EVD([
      [2, -1],
      [3, 1],
    ]);
    const areReal = imaginaryEigenvalues.every((imaginaryPart) => imaginaryPart === 0);
    const smaller = Math.min(...realEigenvalues);
    const larger = Math.max(...realEigenvalues);
    return {
      A: areReal && smaller >= 0,
      B: !areReal && isClose(smaller, larger) && isClose(sum(imaginaryEigenvalues), 0),
      C: areReal && isClose(smaller, 0) && larger > 0,
      D: areReal && smaller < 0 && larger >= 0,
    };
  },

  'gate-2024-da-q22': () => {
    const betweenScatter = [
      [9, 3],
      [3, 1],
    ];
    const withinScatter = [
      [2, 1],
      [1, 3],
    ];
    const getUnitVector = (angle) => [Math.cos(angle), Math.sin(angle)];
    const computeRatio = (vector) =>
      multiply(vector, betweenScatter, vector) / multiply(vector, withinScatter, vector);
    const maximum = findMaximum((angle) => computeRatio(getUnitVector(angle)), 0, Math.PI);
    const u = getUnitVector(maximum.x);
    const lambda = maximum.value;
    return {
      A: areArraysClose(multiply(inv(withinScatter), betweenScatter, u), multiply(lambda, u)),
      B: areArraysClose(multiply(withinScatter, u), multiply(lambda, betweenScatter, u)),
      C: areArraysClose(multiply(betweenScatter, withinScatter, u), multiply(lambda, u)),
      D: isClose(dot(u, u), lambda ** 2),
    };
  },

  'gate-2024-da-q35': () => {
    const matrix = [
      [1, 2, 3],
      [3, 1, 3],
      [4, 3, 6],
    ];
    return det(add(multiply(matrix, matrix), multiply(12, matrix)));
  },

  'gate-2024-da-q47': () => {
    const isRealSquare = (weight) => weight > 0 || isClose(weight, 0);
    const vectorsOfA = [
      [1, 1, 0],
      [1, 0, 0],
    ];
    const vectorsOfB = [
      [1, 2, 0],
      [1, 0, 1],
    ];
    const isMemberOfC = (x) => dot([5, 0, 2], x) === 0 && dot([4, -2, 3], x) === 0;
    const isMemberOfD = (x) => dot([5, 0, 2], x) + 4 === 0;
    return {
      A: isSubspace(sampleCombinationSet(vectorsOfA, Number.isFinite)),
      B: isSubspace(sampleCombinationSet(vectorsOfB, isRealSquare)),
      C: isSubspace(sampleSolutionSet(isMemberOfC)),
      D: isSubspace(sampleSolutionSet(isMemberOfD)),
    };
  },

  'gate-2024-da-q48': () => ({
    A: canAttainSolutionCounts(3, 3, [1, Infinity]),
    B: canAttainSolutionCounts(3, 3, [0, Infinity]),
    C: canAttainSolutionCounts(2, 3, [1, Infinity]),
    D: canAttainSolutionCounts(3, 2, [1, 0]),
  }),

  'gate-2024-da-q49': () => {
    const createProjection = (...basisVectors) => multiply(pinv(basisVectors), basisVectors);
    const computeNullity = (matrix) =>
      listSingularValues(matrix).filter((value) => isClose(value, 0)).length;
    const lineProjection = createProjection([1, 2, 3]);
    const planeProjection = createProjection([1, 2, 3], [0, 1, -1]);
    const projections = [lineProjection, planeProjection];
    return {
      A: computeNullity(lineProjection) === 1,
      B: computeNullity(planeProjection) === 1,
      C: projections.every((matrix) => areArraysClose(multiply(matrix, matrix), matrix)),
      D: projections.every((matrix) => areArraysClose(multiply(matrix, matrix, matrix), matrix)),
    };
  },

  'gate-2024-da-q61': () => {
    const rowVector = [[1, 2, 3, 4, 5]];
    return sum(listSingularValues(multiply(transpose(rowVector), rowVector)));
  },
};
