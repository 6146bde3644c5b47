import {
  abs,
  complex,
  cross,
  diag,
  divide,
  dot,
  eigs,
  evaluate,
  exp,
  lusolve,
  multiply,
  norm,
  sin,
  subtract,
} from 'mathjs';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { satisfiesCauchyRiemann } from '../../support/complexFunctions';
import { simulateDiffusion } from '../../support/diffusion';
import { listIntegers, listTuples } from '../../support/enumeration';
import {
  differentiatePartially,
  findMaximum,
  findRoot,
  integrateFunction,
  solveOde,
} from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';

/** A matrix with eigenvalues 1 and 2 is diagonalizable exactly when (M − I)(M − 2I) = 0. */
function isDiagonalizable(matrix) {
  const product = multiply(subtract(matrix, diag([1, 1, 1])), subtract(matrix, diag([2, 2, 2])));
  return product.flat().every((entry) => entry === 0);
}

export const checks = {
  'gate-2023-xe-q11': (question) => {
    const scope = {
      A: [
        [1, 5, -2],
        [0, 2, 7],
        [0, 0, 3],
      ],
      I: diag([1, 1, 1]),
    };
    return matchChoices(question, eigs(evaluate('A^2 + 2 * A + I', scope)).values);
  },

  'gate-2023-xe-q12': () => {
    const f = (x, y) => (y === -Math.abs(x) ? 0 : (x * y) / (Math.abs(x) + y));
    const [slopeX, slopeY] = [0, 1].map((axis) => differentiatePartially(f, [0, 0], axis));
    const maximaNearOrigin = [1e-2, 1e-4, 1e-6].map((radius) => {
      const getMagnitude = (angle) =>
        Math.abs(f(radius * Math.cos(angle), radius * Math.sin(angle)));
      return findMaximum(getMagnitude, -1, 1).value;
    });
    return {
      A: maximaNearOrigin.every((maximum) => maximum > 0.5),
      B: isClose(slopeX, 0) && isClose(slopeY, 1),
      C: isClose(slopeX, 1) && isClose(slopeY, 0),
      D: isClose(slopeX, 1) && isClose(slopeY, 1),
    };
  },

  'gate-2023-xe-q13': (question) => {
    const degrees = [0, 1, 2];
    const coefficients = degrees.map((degree) => [-1, 0.5, 1].map((node) => node ** degree / 9));
    const moments = degrees.map((degree) => integrateFunction((x) => x ** degree, -1, 1));
    const [p, q, r] = lusolve(coefficients, moments).flat();
    return judgeChoiceTexts(question, (text) => {
      const equation = text.replace('c_1', 'p').replace('c_2', 'q').replace('c_3', 'r');
      return satisfiesEquations(equation, { p, q, r });
    });
  },

  'gate-2023-xe-q14': (question) => {
    function computeEndValue(lambda) {
      const getSlopes = (_x, [y, slope]) => [slope, (3 - lambda) * y];
      return solveOde(getSlopes, 0, [0, 1], Math.PI, 200)[0];
    }
    const brackets = listIntegers(-5, 15)
      .map((center) => [center - 0.5, center + 0.5])
      .filter(([low, high]) => computeEndValue(low) * computeEndValue(high) < 0);
    return matchChoices(question, findRoot(computeEndValue, ...brackets[1]));
  },

  'gate-2023-xe-q15': () => {
    const otherPoints = [complex(1, 0), complex(0, 1), complex(-0.6, 0.7)];
    function isDifferentiableOnlyAtZero(f) {
      return (
        satisfiesCauchyRiemann(f, complex(0, 0)) &&
        !otherPoints.some((z) => satisfiesCauchyRiemann(f, z))
      );
    }
    return {
      A: isDifferentiableOnlyAtZero((z) => multiply(z, abs(z))),
      B: isDifferentiableOnlyAtZero(sin),
      C: isDifferentiableOnlyAtZero((z) => (abs(z) === 0 ? 0 : exp(divide(1, z)))),
      D: isDifferentiableOnlyAtZero((z) => exp(multiply(-1, z, z))),
    };
  },

  'gate-2023-xe-q16': () => {
    const listPowers = (x) => [1, x, x ** 2, x ** 3];
    const coefficients = lusolve([0, 1, 2, 3].map(listPowers), [2, 3, 2, 5]).flat();
    return dot(coefficients, listPowers(2.5));
  },

  'gate-2023-xe-q17': () => {
    const getPoint = (angle) => [2 + Math.cos(angle), 3 + Math.sin(angle)];
    return listIntegers(-5, 10).find((m) => {
      const field = (x, y) => [
        4 * x ** m * y ** 2 - 2 * x * y ** m,
        2 * x ** 4 * y - 3 * x ** 2 * y ** 2,
      ];
      return isClose(integrateAlongPath(field, getPoint, 0, 2 * Math.PI), 0);
    });
  },

  'gate-2023-xe-q18': () => {
    const isPDiagonalizable = isDiagonalizable([
      [4, -2, 2],
      [6, -3, 4],
      [3, -2, 3],
    ]);
    const isQDiagonalizable = isDiagonalizable([
      [3, -2, 2],
      [4, -4, 6],
      [2, -3, 5],
    ]);
    return {
      A: isPDiagonalizable && isQDiagonalizable,
      B: isPDiagonalizable && !isQDiagonalizable,
      C: !isPDiagonalizable && isQDiagonalizable,
      D: !isPDiagonalizable && !isQDiagonalizable,
    };
  },

  'gate-2023-xe-q19': (question) => {
    // Parametrized by height, with both tangent vectors taken at the polar angle 0.
    function getAreaDensity(height) {
      const radius = Math.sqrt(height);
      return norm(cross([1 / (2 * radius), 0, 1], [0, radius, 0]));
    }
    return matchChoices(question, 2 * Math.PI * integrateFunction(getAreaDensity, 0, 0.25));
  },

  'gate-2023-xe-q20': () => {
    const outcomes = listTuples(listIntegers(1, 6), 3).map(([first, second, honestyRoll]) => ({
      isDouble: first === second,
      isTruthful: honestyRoll <= 4,
    }));
    const yesOutcomes = outcomes.filter(({ isDouble, isTruthful }) => isDouble === isTruthful);
    return yesOutcomes.filter(({ isDouble }) => isDouble).length / yesOutcomes.length;
  },

  'gate-2023-xe-q21': () => {
    const getInitialValue = (x) => Math.sin(Math.PI * x);
    const u = simulateDiffusion({ getInitialValue, length: 2, endTime: 1 });
    return Math.exp(Math.PI ** 2) * (u(0.5) - u(1.5));
  },
};
