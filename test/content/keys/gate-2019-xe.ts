import jStat from 'jstat';
import {
  abs,
  complex,
  conj,
  divide,
  eigs,
  inv,
  lusolve,
  multiply,
  pow,
  subtract,
  transpose,
} from 'mathjs';

import { judgeChoices, matchChoices } from '../../support/choices';
import { satisfiesCauchyRiemann } from '../../support/complexFunctions';
import { sumBy } from '../../support/enumeration';
import { integrateOverCircle } from '../../support/numerics';
import { satisfiesCauchyCriterion } from '../../support/seriesConvergence';
import { classifyPoint, listStationaryPoints } from '../../support/stationaryPoints';

export const checks = {
  'gate-2019-xe-q1': (question) => {
    const probability = sumBy([2, 3, 4], (count) => jStat.poisson.pdf(count, 1));
    return matchChoices(question, probability);
  },

  'gate-2019-xe-q2': (question) =>
    judgeChoices(question, ([x]) => !satisfiesCauchyCriterion((n) => ((x + 1) / 2) ** n / n)),

  'gate-2019-xe-q3': () => {
    const f = (z) => multiply(conj(z), Math.exp(-(abs(z) ** 2)));
    function isDifferentiableOnCircles(radii) {
      const points = radii.flatMap((r) => [0, 1, 2.5, 4].map((phi) => complex({ r, phi })));
      return points.every((z) => satisfiesCauchyRiemann(f, z));
    }
    return {
      A: isDifferentiableOnCircles([1.2, 2]),
      B: isDifferentiableOnCircles([0, 0.5]),
      C: isDifferentiableOnCircles([1]),
      D: isDifferentiableOnCircles([0.5, 1, 2]),
    };
  },

  'gate-2019-xe-q5': () => {
    // Any solution of the first two equations determines α; the last row picks the one with x = 1.
    const coefficients = [
      [1, -1, -3],
      [2, 0, 1],
      [1, 0, 0],
    ];
    const [, y, z] = lusolve(coefficients, [3, 0, 1]).flat();
    return -2 * y - 7 * z;
  },

  'gate-2019-xe-q8': (question) => {
    const matrix = [
      [3, 2, 4],
      [2, 0, 2],
      [4, 2, 3],
    ];
    const basis = transpose(eigs(matrix).eigenvectors.map(({ vector }) => vector));
    const entries = multiply(inv(basis), matrix, basis).flat();
    return matchChoices(question, sumBy(entries, Math.abs));
  },

  'gate-2019-xe-q9': (question) => {
    const vandermonde = [0, 1, 2, 4].map((x) => [x ** 3, x ** 2, x, 1]);
    const [a, b, c] = lusolve(vandermonde, [-8, -7, -6, 20]).flat();
    return matchChoices(question, a - b + c);
  },

  'gate-2019-xe-q10': () => {
    const f = (x, y) => x ** 3 + 3 * x * y ** 2 - 15 * x - 12 * y;
    return listStationaryPoints(f).filter((point) => classifyPoint(f, point) === 'saddle').length;
  },

  'gate-2019-xe-q11': () => {
    const f = (z) => divide(1, multiply(subtract(z, 4), subtract(pow(z, 7), 1)));
    return multiply(complex(0, 1e5 / (2 * Math.PI)), integrateOverCircle(f, 0, 2)).re;
  },
};
