import { complex, det, evaluate, mean } from 'mathjs';
import { Matrix } from 'ml-matrix';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { listIntegers, sumBy } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import {
  differentiateFunction,
  differentiatePartially,
  differentiateTwice,
  findRoot,
  integrateFunction,
} from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';
import { classifyPoint } from '../../support/stationaryPoints';

function isHarmonicAt(f, x, y) {
  const laplacian = differentiateTwice((s) => f(s, y), x) + differentiateTwice((s) => f(x, s), y);
  return isClose(laplacian, 0, 1e-4);
}

/** Returns the rank of diag(eigenvalues) − shift·I. */
function computeShiftedRank(eigenvalues, shift) {
  const matrix = Matrix.diag(eigenvalues.map((eigenvalue) => eigenvalue - shift));
  return computeRank(matrix);
}

export const checks = {
  'gate-2021-xe-q1': (question) => {
    const buildAugmentedMatrix = (alpha) => [
      [2, -4, -1],
      [1, 1, alpha],
      [1, -1, 1],
    ];
    const alpha = findRoot((value) => det(buildAugmentedMatrix(value)), -50, 50);
    return matchChoices(question, alpha);
  },

  'gate-2021-xe-q2': (question) => {
    const field = (x, y) => [2 * y, 5 * x];
    const axisIntegral = integrateAlongPath(field, (x) => [x, 0], 0, Math.PI);
    const archIntegral = integrateAlongPath(field, (x) => [x, Math.sin(x)], Math.PI, 0);
    const scope = { alpha: integrateFunction(Math.sin, 0, Math.PI) };
    return matchChoices(question, axisIntegral + archIntegral, { scope });
  },

  'gate-2021-xe-q3': (question) => {
    const z = complex({ r: 1 + 1e-7, phi: Math.PI / 3 });
    return matchChoices(question, evaluate('(z^3 + 1) / (z^4 + z^2 + 1)', { z }));
  },

  'gate-2021-xe-q4': () => {
    const getArea = (a) => (a ** 2 + a * Math.sin(a) + Math.PI * Math.cos(a) - Math.PI) / 2;
    return differentiateFunction(getArea, Math.PI / 2);
  },

  'gate-2021-xe-q5': () => {
    const step = 2;
    function estimateIntegral(alpha) {
      const f = (x) => 2 ** (alpha * x);
      return sumBy([0, step], (x) => (step * (f(x) + f(x + step))) / 2);
    }
    return findRoot((alpha) => estimateIntegral(alpha) - 9, -5, 5);
  },

  'gate-2021-xe-q6': () => {
    const x = 1.5;
    function applyOperator(v) {
      const y = (s) => Math.exp(s) * v(s);
      const leftSide =
        x * differentiateTwice(y, x) + 2 * (1 - x) * differentiateFunction(y, x) + (x - 2) * y(x);
      return leftSide / Math.exp(x);
    }
    // At x, each test function has exactly one of v'', v' and v equal to 1, and the others 0.
    const alpha = applyOperator((s) => (s - x) ** 2 / 2) / x;
    const beta = applyOperator((s) => s - x) / 2;
    const gamma = applyOperator(() => 1) / 3;
    return mean(alpha, beta, gamma);
  },

  'gate-2021-xe-q7': () => {
    const outcomes = listIntegers(1, 6).flatMap((face) =>
      [true, true, true, false].map((isTruthful) => ({ isFive: face === 5, isTruthful })),
    );
    const yesOutcomes = outcomes.filter(({ isFive, isTruthful }) => isFive === isTruthful);
    return yesOutcomes.filter(({ isFive }) => isFive).length / yesOutcomes.length;
  },

  'gate-2021-xe-q8': () => {
    const kinds = [-3, 0, 2].map((alpha) => {
      const f = (x, y) => x ** 4 + y ** 4 - 2 * x ** 2 + 4 * x * y - 2 * y ** 2 + alpha;
      return classifyPoint(f, [0, 0]);
    });
    return {
      A: kinds.every((kind) => kind === 'non-stationary'),
      B: kinds.every((kind) => kind === 'maximum'),
      C: kinds.every((kind) => kind === 'minimum'),
      D: kinds.every((kind) => kind === 'saddle'),
    };
  },

  'gate-2021-xe-q9': (question) => {
    const point = [0.7, 1.3];
    const candidates = [() => 1, (x) => x, (x, y) => x * y, (x, y) => x ** 2 - y ** 2];
    const admissibleFunctions = candidates.filter((v) => {
      const u = (x, y) => (x ** 2 - y ** 2) * v(x, y);
      return isHarmonicAt(v, ...point) && isHarmonicAt(u, ...point);
    });
    const scopes = admissibleFunctions.map((v) => ({
      x: point[0],
      y: point[1],
      p: differentiatePartially(v, point, 0),
      q: differentiatePartially(v, point, 1),
    }));
    return judgeChoiceTexts(question, (text) => {
      const equation = text.replace('v_x', 'p').replace('v_y', 'q');
      return scopes.every((scope) => satisfiesEquations(equation, scope));
    });
  },

  'gate-2021-xe-q10': () => {
    const spectra = listIntegers(1, 4).map((alpha) => [
      0,
      0,
      ...Array(alpha).fill(1),
      ...Array(5 - alpha).fill(-2),
    ]);
    const spectrum = spectra.find(
      (eigenvalues) => computeShiftedRank(eigenvalues, 0) === computeShiftedRank(eigenvalues, -2),
    );
    return computeShiftedRank(spectrum, 1);
  },

  'gate-2021-xe-q11': () => {
    const field = (x, y) => [(2 * x) / y, (1 - x ** 2) / y ** 2];
    const paths = [(x) => [x, 1 - x / 2], (x) => [x, Math.sqrt(1 - x ** 2)]];
    return sumBy(paths, (getPoint) => integrateAlongPath(field, getPoint, 0, 0.8) ** 2);
  },
};
