import { det } from 'mathjs';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { computeJacobian } from '../../support/differentialCalculus';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import { findRoot, integrateFunction, solveOde } from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';
import { classifyPoint, listStationaryPoints } from '../../support/stationaryPoints';

function countNonZero(values) {
  return values.filter((value) => Math.abs(value) > 1e-9).length;
}

export const checks = {
  'gate-2022-xe-q11': (question) => {
    const x = 1e-6;
    return matchChoices(
      question,
      integrateFunction((t) => t + Math.sqrt(t ** 2 + 5), 2, 2 + x) / x,
    );
  },

  'gate-2022-xe-q12': (question) => {
    const u = (x, y) => x * y ** 3 - y * x ** 3;
    const v = (x, y) => x ** 4 / 4 + y ** 4 / 4 - 1.5 * x ** 2 * y ** 2;
    // The Jacobian determinant of an analytic map equals |f'|².
    const jacobian = computeJacobian((x, y) => [u(x, y), v(x, y)], [-1, 1]);
    return matchChoices(question, det(jacobian), { tolerance: 1e-4 });
  },

  'gate-2022-xe-q13': (question) => {
    function isParabolicAt(x, y) {
      const coefficients = [
        [x + 2, x + y],
        [x + y, 2 * (y - 1)],
      ];
      return isClose(det(coefficients), 0);
    }
    return judgeChoices(question, ([a, b, radius]) =>
      listIntegers(0, 6).every((angle) =>
        isParabolicAt(a + radius * Math.cos(angle), b + radius * Math.sin(angle)),
      ),
    );
  },

  'gate-2022-xe-q14': () => {
    const field = (x, y) => [3 * y + Math.exp(x * Math.sin(x)), 7 * x + Math.sqrt(Math.exp(y) + 2)];
    const getPoint = (angle) => [3 * Math.cos(angle), 3 * Math.sin(angle)];
    return integrateAlongPath(field, getPoint, 0, 2 * Math.PI) / Math.PI;
  },

  'gate-2022-xe-q15': () => {
    const getSlopes = (x, [y, slope]) => [slope, (2 * x * slope - 2 * y) / x ** 2];
    const initialStates = [
      [1, 0],
      [0, 1],
    ];
    return det(initialStates.map((state) => solveOde(getSlopes, 1, state, 2)));
  },

  'gate-2022-xe-q16': () => {
    const matrix = new Matrix([
      [2, 0, 1, 1],
      [1, 2, 5, -5],
      [0, 0, 3, 0],
      [0, 0, 1, 3],
    ]);
    // Rounding merges the computed copies of a defective eigenvalue.
    const eigenvalues = new EigenvalueDecomposition(matrix).realEigenvalues.map((value) =>
      Number(value.toFixed(4)),
    );
    return sumBy(
      [...new Set(eigenvalues)],
      (eigenvalue) => 4 - computeRank(Matrix.sub(matrix, Matrix.eye(4, 4, eigenvalue))),
    );
  },

  'gate-2022-xe-q17': () => {
    const population = listTuples(listIntegers(0, 99), 2).map(
      ([sexPercentile, originPercentile]) => {
        const isFemale = sexPercentile < 30;
        return { isFemale, isForeigner: originPercentile < (isFemale ? 5 : 30) };
      },
    );
    const foreigners = population.filter(({ isForeigner }) => isForeigner);
    return foreigners.filter(({ isFemale }) => isFemale).length / foreigners.length;
  },

  'gate-2022-xe-q18': (question) => {
    const f = (x, g) => 2 + g / x;
    const [integral] = solveOde((x, [g]) => [f(x, g)], 1, [0], 2);
    return matchChoices(question, f(2, integral));
  },

  'gate-2022-xe-q19': () => {
    const matrices = listTuples([-1, 0, 1], 4).map((entries) => Matrix.from1DArray(2, 2, entries));
    const isPTrue = matrices
      .filter((matrix) => matrix.isSymmetric())
      .every((matrix) => {
        const { realEigenvalues } = new EigenvalueDecomposition(matrix);
        return computeRank(matrix) === countNonZero(realEigenvalues);
      });
    const isQTrue = listTuples(matrices, 2)
      .filter(([left, right]) => left.mmul(right).norm() === 0)
      .every(([left, right]) => computeRank(left) + computeRank(right) <= 2);
    return {
      A: isPTrue && isQTrue,
      B: isPTrue && !isQTrue,
      C: !isPTrue && isQTrue,
      D: !isPTrue && !isQTrue,
    };
  },

  'gate-2022-xe-q20': () => {
    const f = (x, y) => 4 * x * y - 2 * x ** 2 - y ** 4 + 1;
    return listStationaryPoints(f).filter((point) => classifyPoint(f, point) === 'maximum').length;
  },

  'gate-2022-xe-q21': () => {
    const moments = [0, 1, 2].map((degree) => integrateFunction((x) => x ** degree, -1, 1));
    const gamma = moments[0] - 1;
    const getBeta = (node) => (moments[1] - node) / gamma;
    const alpha = findRoot((node) => node ** 2 + gamma * getBeta(node) ** 2 - moments[2], 0, 1);
    const beta = getBeta(alpha);
    return gamma + 3 * (alpha ** 2 + beta ** 2) + alpha ** 3 + beta ** 3;
  },
};
