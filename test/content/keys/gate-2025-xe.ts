import { complex, lgamma, lusolve, variance } from 'mathjs';
import { EigenvalueDecomposition } from 'ml-matrix';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { simulateDiffusion } from '../../support/diffusion';
import { listIntegers } from '../../support/enumeration';
import { computeRank } from '../../support/matrices';
import { differentiatePartially, integrateFunction, solveOde } from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';
import { satisfiesCauchyCriterion } from '../../support/seriesConvergence';
import { classifyPoint } from '../../support/stationaryPoints';

export const checks = {
  'gate-2025-xe-q11': (question) => {
    // These equally likely pairs have means 0, variances 1 and correlation 1/3.
    const pairs = [
      [1, 1],
      [1, 1],
      [-1, -1],
      [-1, -1],
      [1, -1],
      [-1, 1],
    ];
    const values = pairs.map(([x, y]) => x + 3 * y);
    return matchChoices(question, variance(values, 'uncorrected'));
  },

  'gate-2025-xe-q12': () => {
    // The product is negative for a hyperbolic equation, 0 for parabolic and positive for elliptic.
    function multiplyEigenvalues(x, y) {
      const coefficients = [
        [4 * x ** 2, 2 * (x + y)],
        [2 * (x + y), x ** 2 + y ** 2],
      ];
      const [first, second] = new EigenvalueDecomposition(coefficients).realEigenvalues;
      return first * second;
    }
    function listProducts(xValues, ySign) {
      return xValues.flatMap((x) => [0.1, 1, 10].map((y) => multiplyEigenvalues(x, ySign * y)));
    }
    return {
      A: listProducts([-0.99, -0.5, -0.01], -1).every((product) => product < 0),
      B: listProducts([1.01, 2, 10], -1).every((product) => product < 0),
      C: listProducts([0.01, 0.5, 0.99], 1).every((product) => product > 0),
      D: listProducts([1.01, 2, 10], -1).every((product) => isClose(product, 0)),
    };
  },

  'gate-2025-xe-q13': () => {
    const isPConvergent = satisfiesCauchyCriterion((n) => (n * Math.log(n)) ** (-1 / n));
    const isQConvergent = satisfiesCauchyCriterion((n) =>
      Math.exp(n * Math.log(n) - lgamma(2 * n + 1)),
    );
    return {
      A: isPConvergent && isQConvergent,
      B: isPConvergent && !isQConvergent,
      C: !isPConvergent && !isQConvergent,
      D: !isPConvergent && isQConvergent,
    };
  },

  'gate-2025-xe-q14': (question) => {
    const vandermonde = [-1, 0, 1, 2].map((x) => [1, x, x ** 2, x ** 3]);
    const [a, b, c, d] = lusolve(vandermonde, [1, 3, 2, 4]).flat();
    return judgeChoiceTexts(question, (text) => satisfiesEquations(text, { a, b, c, d }));
  },

  'gate-2025-xe-q15': (question) => {
    const field = (x, y) => [2 * y ** 2 + 2 * x * y + 4 * y, x ** 2 + 4 * x * y + 8 * x];
    const lowerIntegral = integrateAlongPath(field, (x) => [x, 2 * x ** 2], 0, 1);
    const upperIntegral = integrateAlongPath(field, (y) => [y ** 2 / 4, y], 2, 0);
    return matchChoices(question, lowerIntegral + upperIntegral);
  },

  'gate-2025-xe-q16': () => {
    const getSlopes = (x, [y, slope]) => [slope, (y - x * slope) / x ** 2];
    const [, endSlope] = solveOde(getSlopes, 1, [0, 2], 0.5);
    return endSlope;
  },

  'gate-2025-xe-q17': () =>
    listIntegers(-20, 20).find((alpha) => {
      const matrix = [
        [0, 3, -alpha],
        [0, 1, 0],
        [1, -1, 3],
      ];
      const { realEigenvalues, imaginaryEigenvalues } = new EigenvalueDecomposition(matrix);
      return realEigenvalues.some((real, index) =>
        isClose(complex(real, imaginaryEigenvalues[index]), 2),
      );
    }),

  'gate-2025-xe-q18': (question) => {
    // With f' = u + iv and v(0, 0) = 0, the Cauchy–Riemann equations determine v.
    const u = (x, y) => 3 * x ** 2 - 4 * y - 3 * y ** 2;
    const v = (x, y) =>
      integrateFunction((s) => -differentiatePartially(u, [s, 0], 1), 0, x, 2) +
      integrateFunction((s) => differentiatePartially(u, [x, s], 0), 0, y, 2);
    // As f(i) = 0, f(1) is the integral of f' along the segment from i to 1.
    const getPoint = (t) => [t, 1 - t];
    const realPart = integrateAlongPath((x, y) => [u(x, y), -v(x, y)], getPoint, 0, 1);
    const imaginaryPart = integrateAlongPath((x, y) => [v(x, y), u(x, y)], getPoint, 0, 1);
    return matchChoices(question, complex(realPart, imaginaryPart));
  },

  'gate-2025-xe-q19': () => {
    const f = (x, y) => x ** 2 * y + 2 * x * y ** 2 - 2 * x ** 2 * y ** 2;
    return {
      A: classifyPoint(f, [1.5, 0]) === 'maximum',
      B: classifyPoint(f, [0, 0.75]) === 'minimum',
      C: classifyPoint(f, [1.5, 0.75]) === 'maximum',
      D: classifyPoint(f, [1.5, 0.75]) === 'saddle',
    };
  },

  'gate-2025-xe-q20': (question) =>
    judgeChoices(question, ([a, b]) => {
      const augmentedRows = [
        [1, 1, a, 2],
        [0, 2, 2, 1],
        [a, 0, 2, b],
      ];
      const coefficientRank = computeRank(augmentedRows.map((row) => row.slice(0, 3)));
      return coefficientRank < 3 && computeRank(augmentedRows) === coefficientRank;
    }),

  'gate-2025-xe-q21': () => {
    const getInitialValue = (x) => 2 * Math.sin(1.5 * x) * Math.cos(x / 2);
    const u = simulateDiffusion({ getInitialValue, length: Math.PI, endTime: 3, growthRate: 1 });
    return u(0.75 * Math.PI);
  },
};
