import { jStat } from 'jstat';
import { eigs, lusolve, norm } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import {
  computeCurl,
  computeDivergence,
  computeGradient,
} from '../../support/differentialCalculus';
import { listEvenlySpaced, listTuples } from '../../support/enumeration';
import { differentiateTwice, findRoot, integrateFunction, solveOde } from '../../support/numerics';

/** Classifies a PDE by the eigenvalue signs of its matrix of second-order coefficients. */
function classifyPde(coefficientMatrix) {
  const [first, second] = eigs(coefficientMatrix).values;
  if (first === 0 || second === 0) {
    return 'parabolic';
  }
  return Math.sign(first) === Math.sign(second) ? 'elliptic' : 'hyperbolic';
}

export const checks = {
  'gate-2024-ce1-q11': () => {
    const f = (x) => x ** 5 - 5 * x ** 4 - 10 * x ** 3 + 50 * x ** 2 + 9 * x - 45;
    const bracketEnd = listEvenlySpaced(0, 100, 10001).find((x) => f(0) * f(x) < 0);
    const root = findRoot(f, 0, bracketEnd);
    return {
      A: root > 0 && root <= 2,
      B: root > 2 && root <= 4,
      C: root >= 6 && root <= 8,
      D: root >= 10 && root <= 100,
    };
  },

  'gate-2024-ce1-q12': (question) => {
    const sampleFunctions = { f: '\\sin', g: '\\exp', h: '\\cos' };
    return judgeChoiceTexts(question, (text) => {
      const formula = text.replace(/[fgh]/g, (name) => sampleFunctions[name]);
      return listTuples([-0.6, 0.9], 2).every(([sampleX, y]) => {
        const uxx = differentiateTwice((x) => readChoiceValues(formula, { x, y })[0], sampleX);
        return isClose(uxx, 2, 1e-4);
      });
    });
  },

  'gate-2024-ce1-q13': (question) => {
    // The unknowns are P(M), P(E) and P(M and E). The rows are "only M", "only E" and "both".
    const coefficients = [
      [1, 0, -1],
      [0, 1, -1],
      [0, 0, 1],
    ];
    const [mathematics, english, both] = lusolve(coefficients, [1 / 3, 4 / 9, 1 / 6]).flat();
    return matchChoices(question, mathematics + english - both);
  },

  'gate-2024-ce1-q28': () => {
    const classifyPoint = (x, y) =>
      classifyPde([
        [x, 0],
        [0, y],
      ]);
    const positivePairs = listTuples([0.5, 1, 3], 2);
    return {
      A: positivePairs.every(([x, y]) => classifyPoint(x, y) === 'elliptic'),
      B: positivePairs.every(([x, y]) => classifyPoint(x, y) === 'parabolic'),
      C: positivePairs.every(([, y]) => classifyPoint(0, y) === 'elliptic'),
      D: positivePairs.every(([x, y]) => classifyPoint(-x, y) === 'hyperbolic'),
    };
  },

  'gate-2024-ce1-q32': () => jStat.lagrange([1, 2, 3], [0, 0.301, 0.4771], 1.5),

  'gate-2024-ce1-q36': (question) => {
    const matrix = [
      [2, 1, 1],
      [1, 4, 1],
      [1, 1, 2],
    ];
    return matchChoices(question, eigs(matrix).values);
  },

  'gate-2024-ce1-q37': () => {
    const p = (x, y, z) => [
      2 * x ** 2 - 3 * x * y + z ** 2,
      2 * y ** 2 - 3 * y * z + x ** 2,
      2 * z ** 2 - 3 * x * z + x ** 2,
    ];
    const r = (x, y, z) =>
      6 * x ** 2 + 4 * y ** 2 - z ** 2 - 9 * x * y * z - 2 * x * y + 3 * x * z - y * z;
    const computeGradientOfR = (...point) => computeGradient(r, point);
    const computeCurlOfP = (...point) => computeCurl(p, point);
    const points = listTuples([-0.7, 1.2], 3);
    const isPTrue = points.every((point) =>
      isClose(norm(computeCurl(computeGradientOfR, point)), 0),
    );
    const isQTrue = points.every((point) => isClose(computeDivergence(computeCurlOfP, point), 0));
    return {
      A: !isPTrue && !isQTrue,
      B: isPTrue && !isQTrue,
      C: !isPTrue && isQTrue,
      D: isPTrue && isQTrue,
    };
  },

  'gate-2024-ce1-q47': () => {
    // The waiting time for the first event of a Poisson process is exponential.
    return 100 * integrateFunction((years) => jStat.exponential.pdf(years, 1 / 200), 0, 50);
  },

  'gate-2024-ce1-q48': () => {
    // Units are cubic metres, grams and seconds.
    const capacity = 2 * 2 * 3;
    const inflowRate = 0.002;
    const outflowRate = 0.001;
    const inflowConcentration = 5;
    const getVolume = (time) => capacity / 2 + (inflowRate - outflowRate) * time;
    const getSlopes = (time, [mass]) => [
      inflowRate * inflowConcentration - (outflowRate * mass) / getVolume(time),
    ];
    const endTime = findRoot((time) => getVolume(time) - 0.75 * capacity, 0, 10000);
    return solveOde(getSlopes, 0, [0], endTime)[0];
  },
};
