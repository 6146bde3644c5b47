import { jStat } from 'jstat';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { findRoot, integrateFunction } from '../../support/numerics';

/** Expands `[value, percentage]` rows to a population of 100 equally likely values. */
function createPopulation(rows) {
  return rows.flatMap(([value, percentage]) => Array(percentage).fill(value));
}

export const checks = {
  'distributions-01': (question) =>
    judgeChoices(question, ([trialCount]) => {
      const mean = 12;
      if (trialCount < mean) {
        return false;
      }
      const variance = sumBy(
        listIntegers(0, trialCount),
        (count) => (count - mean) ** 2 * jStat.binomial.pdf(count, trialCount, mean / trialCount),
      );
      return isClose(variance, 3);
    }),

  'distributions-02': () => {
    const population = createPopulation([
      [0, 35],
      [1, 20],
      [2, 25],
      [3, 10],
      [6, 10],
    ]);
    return {
      A: jStat.mode(population) === 0,
      B: isClose(jStat.mean(population), 1.6),
      C: jStat.median(population) === 2,
      D: isClose(jStat.variance(population), 5.7),
    };
  },

  'distributions-03': () =>
    integrateFunction((x) => jStat.normal.pdf(x, 50, Math.sqrt(16)), 44, 58),

  'distributions-04': (question) => {
    const probabilities = listIntegers(0, 40).map((count) => jStat.poisson.pdf(count, 150 / 50));
    return matchChoices(question, probabilities[2] / jStat.sum(probabilities.slice(1)));
  },

  'distributions-05': () => {
    function computeArea(start, end) {
      return integrateFunction((x) => 4 - x, start, end, 1);
    }
    return findRoot((median) => computeArea(0, median) - computeArea(median, 4), 0, 4);
  },

  'distributions-06': (question) => {
    function computeSurvival(age) {
      return (1 - jStat.exponential.cdf(age, 1 / 4)) * (1 - jStat.exponential.cdf(age, 1 / 12));
    }
    return matchChoices(
      question,
      2 + integrateFunction(computeSurvival, 2, 100) / computeSurvival(2),
    );
  },

  'distributions-07': (question) => {
    // Gil-Pelaez inversion of the characteristic function gives the exact upper tail of the total.
    function evaluateIntegrand(t) {
      const centeredCharacteristic = integrateFunction((x) => Math.cos(t * (x - 3)) / 4, 1, 5, 10);
      return (centeredCharacteristic ** 75 * Math.sin(t * (75 * 3 - 240))) / t;
    }
    const expected = 0.5 + integrateFunction(evaluateIntegrand, 0, 1) / Math.PI;
    return matchChoices(question, expected, { tolerance: 5e-4 });
  },

  'distributions-08': () => {
    function evaluateDensity(x, y) {
      return y < x ? x + y : 0;
    }
    const marginalDensity = integrateFunction((x) => evaluateDensity(x, 0.5), 0, 1);
    return integrateFunction((x) => x * evaluateDensity(x, 0.5), 0, 1) / marginalDensity;
  },

  'distributions-09': () => {
    const pairCounts = listTuples([0, 1], 8).map((bits) =>
      sumBy(bits.slice(1), (bit, index) => bit * bits[index]),
    );
    return jStat.variance(pairCounts);
  },

  'distributions-10': () => {
    const percentages = [
      [10, 15],
      [40, 10],
      [10, 15],
    ];
    const population = createPopulation(
      percentages.flatMap((row, x) => row.map((percentage, y) => [{ x, y }, percentage])),
    );
    const xValues = population.map(({ x }) => x);
    const yValues = population.map(({ y }) => y);
    const conditionalOdds = percentages.map((row) => row[1] / row[0]);
    return {
      A: conditionalOdds.every((odds) => isClose(odds, conditionalOdds[0])),
      B: isClose(jStat.covariance(xValues, yValues), 0),
      C: isClose(jStat.variance(population.map(({ x, y }) => x - 2 * y)), 1.46),
      D: isClose(jStat.variance(xValues.filter((_, index) => yValues[index] === 1)), 0.75),
    };
  },
};
