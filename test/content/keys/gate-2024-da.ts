import { jStat } from 'jstat';
import { dot, mean, sum } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import {
  isDifferentiableAt,
  isStrictLocalMaximum,
  isStrictLocalMinimum,
} from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  findMaximum,
  findMinimum,
  findRoot,
  integrateFunction,
} from '../../support/numerics';
import { linearAlgebraChecks } from './gate-2024-da-linear-algebra';

function getBernoulliProbability(bit, successProbability) {
  return bit === 1 ? successProbability : 1 - successProbability;
}

export const checks = {
  ...linearAlgebraChecks,

  'gate-2024-da-q11': () => {
    const counts = listIntegers(0, 60);
    const isFirstTrue = [0.5, 3, 8].every((rate) => {
      const getMoment = (order) =>
        sumBy(counts, (count) => count ** order * jStat.poisson.pdf(count, rate));
      return isClose(getMoment(2) - getMoment(1) ** 2, getMoment(1));
    });
    const getNormalDensity = (x) => Math.exp(-(x ** 2) / 2) / Math.sqrt(2 * Math.PI);
    const getNormalMoment = (order) =>
      integrateFunction((x) => x ** order * getNormalDensity(x), -10, 10);
    const isSecondTrue = isClose(getNormalMoment(1), 0) && isClose(getNormalMoment(2), 1);
    return {
      A: isFirstTrue && isSecondTrue,
      B: isFirstTrue && !isSecondTrue,
      C: !isFirstTrue && isSecondTrue,
      D: !isFirstTrue && !isSecondTrue,
    };
  },

  'gate-2024-da-q12': (question) => {
    const outcomes = listTuples(['H', 'T'], 3);
    const countFace = (tosses, face) => tosses.filter((toss) => toss === face).length;
    const intersection = outcomes.filter(
      (tosses) => countFace(tosses, 'H') >= 2 && countFace(tosses, 'T') >= 2,
    );
    return matchChoices(question, intersection.length / outcomes.length);
  },

  'gate-2024-da-q15': () => {
    // Each sample has f'(0) = 0 and f''(0) > 0.
    const samples = [(x) => x ** 2, (x) => x ** 2 - x ** 3, (x) => Math.exp(x) - x];
    return {
      A: samples.every((f) => isStrictLocalMinimum(f, 0)),
      B: samples.every((f) => isClose(findMinimum(f, -5, 5).value, f(0))),
      C: samples.every((f) => isStrictLocalMaximum(f, 0)),
      D: samples.every((f) => isClose(findMaximum(f, -5, 5).value, f(0))),
    };
  },

  'gate-2024-da-q24': () => {
    // Arbitrary conditional probabilities in the given factorization.
    const outcomes = listTuples([0, 1], 5).map(([U, V, W, X, Y]) => ({
      values: { U, V, W, X, Y },
      probability:
        getBernoulliProbability(U, 0.3) *
        getBernoulliProbability(V, 0.6) *
        getBernoulliProbability(W, 0.1 + 0.5 * U + 0.3 * V) *
        getBernoulliProbability(X, 0.2 + 0.7 * W) *
        getBernoulliProbability(Y, 0.8 - 0.4 * W),
    }));
    function areIndependentGivenW(firstName, secondName) {
      return [0, 1].every((w) => {
        const givenOutcomes = outcomes.filter(({ values }) => values.W === w);
        const givenProbability = sumBy(givenOutcomes, ({ probability }) => probability);
        function getProbabilityOfOnes(...names) {
          const event = givenOutcomes.filter(({ values }) =>
            names.every((name) => values[name] === 1),
          );
          return sumBy(event, ({ probability }) => probability) / givenProbability;
        }
        const product = getProbabilityOfOnes(firstName) * getProbabilityOfOnes(secondName);
        return isClose(getProbabilityOfOnes(firstName, secondName), product);
      });
    }
    return {
      A: !areIndependentGivenW('Y', 'V'),
      B: !areIndependentGivenW('X', 'U'),
      C: !areIndependentGivenW('U', 'V'),
      D: !areIndependentGivenW('Y', 'X'),
    };
  },

  'gate-2024-da-q27': (question) =>
    matchChoices(question, jStat.zscore(106000, 96000, 21000), { tolerance: 5e-4 }),

  'gate-2024-da-q33': () => {
    const f = (x) => 1 / (1 + Math.exp(-x));
    const point = findRoot((x) => f(x) - 0.4, -10, 10);
    return differentiateFunction(f, point);
  },

  'gate-2024-da-q34': () => {
    const sampleWithMean40 = listEvenlySpaced(10, 70, 50);
    return mean([...sampleWithMean40, 142]);
  },

  'gate-2024-da-q36': (question) => {
    // Entry i is the probability that the process is still running with a streak of i even throws.
    let streakProbabilities = [1, 0];
    let expectedThrowCount = 0;
    for (const throwCount of listIntegers(1, 300)) {
      const stopProbability = streakProbabilities[1] / 2;
      expectedThrowCount += throwCount * stopProbability;
      streakProbabilities = [sum(streakProbabilities) / 2, streakProbabilities[0] / 2];
    }
    return matchChoices(question, expectedThrowCount);
  },

  'gate-2024-da-q37': (question) =>
    judgeChoices(question, ([a, b, c]) => {
      const f = (x) => (Math.abs(x) > 2 ? Math.abs(x) : a * x ** 2 + b * x + c);
      return isDifferentiableAt(f, -2) && isDifferentiableAt(f, 2);
    }),

  'gate-2024-da-q50': () => {
    const f = (x) => x ** 4 / 4 - (2 * x ** 3) / 3 - (3 * x ** 2) / 2 + 1;
    return {
      A: isStrictLocalMaximum(f, 0),
      B: isStrictLocalMinimum(f, 3),
      C: isStrictLocalMaximum(f, -1),
      D: isStrictLocalMinimum(f, 0),
    };
  },

  'gate-2024-da-q56': () =>
    integrateFunction((x) => jStat.uniform.pdf(x, 1, 3) * jStat.uniform.cdf(x, 2, 4), 1, 3),

  'gate-2024-da-q57': () => {
    function computeResidual(rate) {
      const getMoment = (order) =>
        integrateFunction((x) => x ** order * jStat.exponential.pdf(x, rate), 0, 40 / rate);
      const variance = getMoment(2) - getMoment(1) ** 2;
      return 5 * getMoment(1) - variance;
    }
    return findRoot(computeResidual, 0.01, 10);
  },

  'gate-2024-da-q58': () => {
    // Two independent uniform digits: the first decides T, and the second decides S given T.
    const outcomes = listTuples(listIntegers(0, 9), 2).map(([firstDigit, secondDigit]) => {
      const isInT = firstDigit >= 6;
      return { isInT, isInS: secondDigit < (isInT ? 3 : 6) };
    });
    const outcomesInS = outcomes.filter(({ isInS }) => isInS);
    return outcomesInS.filter(({ isInT }) => isInT).length / outcomesInS.length;
  },

  'gate-2024-da-q60': () => {
    const x = 1e-4;
    return Math.log((x ** 2 + 1) * Math.cos(x)) / x ** 2;
  },

  'gate-2024-da-q64': () => {
    // Every table entry is 0, 0.5 or 1, so two equally likely quantiles per variable sample it exactly.
    const samples = listTuples([0.25, 0.75], 4).map((quantiles) => {
      const u = quantiles[0] < 0.5;
      const v = quantiles[1] < 0.5;
      const w = quantiles[2] < (u ? 1 : 0);
      const z = quantiles[3] < (v === w ? 0.5 : 0);
      return [u, v, w, z];
    });
    return samples.filter((sample) => sample.every(Boolean)).length / samples.length;
  },

  'gate-2024-da-q65': () => {
    const outcomes = listTuples(['H', 'T'], 2);
    const xValues = outcomes.map((tosses) => Number(!tosses.includes('T')));
    const yValues = outcomes.map((tosses) => Number(tosses.includes('H')));
    return dot(jStat.deviation(xValues), jStat.deviation(yValues)) / outcomes.length;
  },
};
