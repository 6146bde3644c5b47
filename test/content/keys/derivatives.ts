import { isClose, matchChoices } from '../../support/choices';
import { isDifferentiableAt, isStrictLocalMinimum } from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers } from '../../support/enumeration';
import { solveWithHighs } from '../../support/linearProgram';
import {
  differentiateFunction,
  differentiateTwice,
  findMaximum,
  findMinimum,
  findRoot,
} from '../../support/numerics';

/** Counts the sign changes of `f` on [-10, 10], on a grid that avoids the integers. */
function countSignChanges(f) {
  const values = listEvenlySpaced(-9.99, 9.99, 1000).map((x) => f(x));
  return values.slice(1).filter((value, index) => value * values[index] < 0).length;
}

function evaluateTangent(f, contactX, x) {
  return f(contactX) + differentiateFunction(f, contactX) * (x - contactX);
}

export const checks = {
  'derivatives-01': (question) => {
    const f = (x) => x * Math.log(x ** 2 + 3);
    return matchChoices(question, differentiateFunction(f, 1));
  },

  'derivatives-02': () => {
    const f = (x) => x ** 3 - 2 * x + 1;
    return findRoot((x) => evaluateTangent(f, 2, x), -10, 10);
  },

  'derivatives-03': (question) => {
    const createWave = (b) => (x) => 3 * Math.sin(b * x);
    const frequency = findRoot((b) => differentiateFunction(createWave(b), 0) - 12, 0, 20);
    return matchChoices(question, differentiateTwice(createWave(frequency), Math.PI / 8));
  },

  'derivatives-04': () => {
    const f = (x) => x ** 3 - 3 * x ** 2;
    return findRoot((x) => differentiateFunction(f, x) - (f(4) - f(1)) / (4 - 1), 1, 4);
  },

  'derivatives-05': () => {
    const f = (x) => x ** 3 * Math.exp(-x);
    return {
      A: isStrictLocalMinimum(f, 0),
      B: isClose(findMaximum(f, -20, 50).x, 3),
      C: listEvenlySpaced(-20, -0.01, 500).every((x) => differentiateFunction(f, x) > 0),
      D: countSignChanges((x) => differentiateTwice(f, x)) === 3,
    };
  },

  'derivatives-06': (question) => {
    const evaluateInverse = (y) => findRoot((x) => x ** 3 + 2 * x + 4 - y, -10, 10);
    return matchChoices(question, differentiateFunction(evaluateInverse, 7));
  },

  'derivatives-07': (question) =>
    matchChoices(question, findMinimum((x) => Math.abs(x ** 2 - 4) + 2 * x, -3, 3).value),

  'derivatives-08': () => ({
    A: isDifferentiableAt((x) => Math.sqrt(1 - Math.cos(x)), 0),
    B: isDifferentiableAt((x) => Math.cos(Math.sqrt(Math.abs(x))), 0),
    C: isDifferentiableAt((x) => Math.exp(-Math.abs(x)) + Math.abs(x), 0),
    D: isDifferentiableAt((x) => Math.abs(x) * Math.sin(x), 0),
  }),

  'derivatives-09': async () => {
    // The variables are the mean slopes on the five unit intervals of [0, 5].
    const indices = listIntegers(0, 4);
    const slopeBounds = indices.flatMap((index) => {
      const coefficients = indices.map((column) => Number(column === index));
      return [
        [coefficients, '>=', -1],
        [coefficients, '<=', 3],
      ];
    });
    const constraints = [...slopeBounds, [[1, 1, 1, 1, 1], '=', 12 - 2]];
    const minimum = await solveWithHighs('min', [1, 1, 0, 0, 0], constraints, { free: indices });
    const maximum = await solveWithHighs('max', [1, 1, 0, 0, 0], constraints, { free: indices });
    return (2 + minimum.value) * (2 + maximum.value);
  },

  'derivatives-10': () => {
    const f = (x) => x ** 3 - 2 * x;
    const countTangents = (k) => countSignChanges((t) => evaluateTangent(f, t, 3) - k);
    return listIntegers(-50, 50).filter((k) => countTangents(k) === 3).length;
  },
};
