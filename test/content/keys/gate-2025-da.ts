import { jStat } from 'jstat';
import { complex, divide, factorial, mean, multiply, pow, sinh, sum } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import {
  isContinuousAt,
  isDifferentiableAt,
  isStrictLocalMinimum,
} from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  findMaximum,
  findMinimum,
  findRoot,
  integrateFunction,
  integrateOverCircle,
} from '../../support/numerics';
import { linearAlgebraChecks } from './gate-2025-da-linear-algebra';

/** Computes E[f(Z)] for a standard normal Z. */
function computeNormalExpectation(f) {
  return integrateFunction((z) => f(z) * jStat.normal.pdf(z, 0, 1), -10, 10);
}

export const checks = {
  ...linearAlgebraChecks,

  'gate-2025-da-q11': () => {
    const outcomes = listTuples(listIntegers(1, 6), 2).map((dice) => ({
      x: sum(dice),
      y: Math.max(...dice),
    }));
    const computeMeanOfX = (event) => mean(event.map(({ x }) => x));
    const conditionalMeans = outcomes.map(({ y }) =>
      computeMeanOfX(outcomes.filter((outcome) => outcome.y === y)),
    );
    const iteratedMean = mean(conditionalMeans);
    const meanOfX = computeMeanOfX(outcomes);
    const meanOfY = mean(outcomes.map(({ y }) => y));
    return {
      A: conditionalMeans.every((conditionalMean) => isClose(iteratedMean, conditionalMean)),
      B: isClose(iteratedMean, meanOfX / meanOfY),
      C: isClose(iteratedMean, meanOfX),
      D: isClose(iteratedMean, meanOfY),
    };
  },

  'gate-2025-da-q14': (question) => {
    // Cauchy's integral formula for the tenth derivative.
    const integral = integrateOverCircle((z) => divide(sinh(z), pow(z, 11)), 0, 2);
    const derivative = divide(multiply(factorial(10), integral), complex(0, 2 * Math.PI));
    // Two options are below 1e-6, so the default tolerance would not separate them from 0.
    return matchChoices(question, derivative, { tolerance: 1e-9 });
  },

  'gate-2025-da-q19': (question) =>
    judgeChoices(question, ([t]) => isClose(jStat.uniform.cdf(3, t, 4), 0.5)),

  'gate-2025-da-q20': (question) =>
    judgeChoices(question, ([a, b]) => {
      const meanOfX = computeNormalExpectation((z) => a * z + b);
      const covariance = computeNormalExpectation((z) => (a * z + b - meanOfX) * z);
      const variance = computeNormalExpectation((z) => (a * z + b - meanOfX) ** 2);
      return isClose(meanOfX, 1) && isClose(covariance, -2) && isClose(variance, 4);
    }),

  'gate-2025-da-q21': (question) => {
    const getTailProbability = (rate) => 1 - jStat.exponential.cdf(2, rate);
    const expectedRate = findRoot((rate) => getTailProbability(rate) - 0.25, 0.01, 10);
    return matchChoices(question, expectedRate);
  },

  'gate-2025-da-q24': () => {
    // In each sample, g > 1 and both functions are differentiable at c = 0.
    const samples = [
      { f: Math.sin, g: (x) => 2 + x ** 2 },
      { f: (x) => Math.abs(x - 3), g: (x) => 3 + Math.sin(x) },
      { f: (x) => x + 1, g: (x) => 2 + Math.abs(x - 1) },
    ];
    function isAlwaysDifferentiable(evaluateCombination) {
      return samples.every(({ f, g }) =>
        isDifferentiableAt((x) => evaluateCombination(f, g, x), 0),
      );
    }
    return {
      A: [1, -1].every((sign) => isAlwaysDifferentiable((f, g, x) => f(x) + sign * g(x))),
      B: isAlwaysDifferentiable((f, g, x) => f(x) * g(x)),
      C: isAlwaysDifferentiable((f, g, x) => f(x) / g(x)),
      D: isAlwaysDifferentiable((f, g, x) => f(g(x)) + g(f(x))),
    };
  },

  'gate-2025-da-q31': () => {
    // One fair die picks the box. A second picks the ball, as every box size divides 6.
    const boxByFace = [1, 1, 1, 2, 3, 3];
    const ballsByBox = { 1: 'BBW', 2: 'BWW', 3: 'BBBWWW' };
    const draws = listTuples(listIntegers(0, 5), 2).map(([boxFace, ballFace]) => {
      const box = boxByFace[boxFace];
      const balls = ballsByBox[box];
      return { box, color: balls[ballFace % balls.length] };
    });
    const whiteDraws = draws.filter(({ color }) => color === 'W');
    return whiteDraws.filter(({ box }) => box === 2).length / whiteDraws.length;
  },

  'gate-2025-da-q32': () => {
    const t = 1e7;
    return Math.sqrt(t ** 2 + t) - t;
  },

  'gate-2025-da-q34': () => {
    const points = [
      [-1, 1],
      [2, -5],
      [3, 5],
    ];
    return findMinimum((w) => sumBy(points, ([x, y]) => (y - w * x) ** 2), -10, 10).x;
  },

  'gate-2025-da-q35': () => {
    const classes = [
      { prior: 1 / 3, likelihood: 3 / 4 },
      { prior: 2 / 3, likelihood: 1 / 4 },
    ];
    const populationSize = 120;
    const labelsWithFeature = classes.flatMap(({ prior, likelihood }, label) =>
      Array(Math.round(populationSize * prior * likelihood)).fill(label),
    );
    const predictedLabel = jStat.mode(labelsWithFeature);
    return mean(labelsWithFeature.map((label) => Number(label !== predictedLabel)));
  },

  'gate-2025-da-q36': (question) => {
    const meanOfY = computeNormalExpectation((z) => z ** 2);
    const varianceOfY = computeNormalExpectation((z) => (z ** 2 - meanOfY) ** 2);
    return matchChoices(question, varianceOfY);
  },

  'gate-2025-da-q39': (question) => {
    const evaluateCdf = (x) => (x + 1) ** 2 / 4;
    const probability = integrateFunction(
      (x) => (x ** 2 <= 0.25 ? differentiateFunction(evaluateCdf, x) : 0),
      -1,
      1,
    );
    return matchChoices(question, probability);
  },

  'gate-2025-da-q40': ({ choices }) => {
    const exactProbability = sumBy(listIntegers(60, 90), (count) =>
      jStat.binomial.pdf(count, 300, 0.25),
    );
    const numericChoices = choices.map(({ key, text }) => ({
      key,
      text: text.replace(/\\Phi\((-?\d+)\)/g, (_, z) =>
        jStat.normal.cdf(Number(z), 0, 1).toFixed(6),
      ),
    }));
    // The tolerance covers the error of a normal approximation without continuity correction.
    return matchChoices({ choices: numericChoices }, exactProbability, { tolerance: 0.01 });
  },

  'gate-2025-da-q41': (question) =>
    judgeChoices(question, ([q]) =>
      listIntegers(1, 4).every((floor) => {
        const probability = integrateFunction(
          (x) => jStat.exponential.pdf(x, Math.LN10),
          floor,
          floor + 1,
        );
        return isClose(q ** floor * (1 - q), probability);
      }),
    ),

  'gate-2025-da-q45': (question) => {
    const probability = sumBy(listIntegers(1, 100), (count) =>
      jStat.binomial.pdf(count, 100, 1 / 6),
    );
    // The probability is about 1e-8 below 1, so the default tolerance would also accept 1.
    return matchChoices(question, probability, { tolerance: 1e-11 });
  },

  'gate-2025-da-q48': () => {
    const evaluateRelu = (x) => Math.max(x, 0);
    const points = listEvenlySpaced(-3, 3, 13);
    return {
      A: points.every((x) => isContinuousAt(evaluateRelu, x)),
      B: points.every((x) => isDifferentiableAt(evaluateRelu, x)),
      C: !isDifferentiableAt(evaluateRelu, 0),
      D: listTuples(points, 2).every(([a, x]) => evaluateRelu(x) === evaluateRelu(a * x)),
    };
  },

  'gate-2025-da-q49': () => {
    const f = (x) => x ** 3 / 3 + 3.5 * x ** 2 + 10 * x + 133 / 2;
    const getSlope = (x) => differentiateFunction(f, x);
    const maximum = findMaximum(f, -8, 0).value;
    return {
      A: isClose(f(-5), maximum),
      B: isClose(f(-2), findMinimum(f, -8, 0).value),
      C: isClose(133 / 2, maximum),
      D: isClose(getSlope(-7 / 2), findMinimum(getSlope, -8, 0).value),
    };
  },

  'gate-2025-da-q51': () => {
    // Each sample has f'' > 0 everywhere, and any stationary point lies on the grid.
    const samples = [Math.exp, Math.cosh, (x) => (x - 1) ** 2, (x) => x ** 4 + x ** 2];
    const grid = listEvenlySpaced(-5, 5, 101);
    const summaries = samples.map((f) => {
      const leastValue = findMinimum(f, -6, 6).value;
      return {
        stationaryPoints: grid.filter((x) => isClose(differentiateFunction(f, x), 0)),
        localMinima: grid.filter((x) => isStrictLocalMinimum(f, x)),
        globalMinima: grid.filter((x) => isClose(f(x), leastValue)),
      };
    });
    return {
      A: summaries.every(({ localMinima }) => localMinima.length > 0),
      B: summaries.every(({ stationaryPoints }) => stationaryPoints.length <= 1),
      C: summaries.every(({ globalMinima }) => globalMinima.length <= 1),
      D: summaries.every(({ localMinima }) => localMinima.length <= 1),
    };
  },

  'gate-2025-da-q54': () => {
    const p = 0.3;
    const tossCounts = listIntegers(1, 8);
    function getMoment(tossCount, order) {
      return sumBy(
        listIntegers(0, tossCount),
        (headCount) =>
          (headCount / tossCount) ** order * jStat.binomial.pdf(headCount, tossCount, p),
      );
    }
    const getVariance = (tossCount) => getMoment(tossCount, 2) - getMoment(tossCount, 1) ** 2;
    return {
      A: tossCounts.every((n) => isClose(getMoment(n, 1), p)),
      B: tossCounts.every((n) => isClose(getMoment(n, 1), p / n)),
      C: tossCounts.every((n) => getVariance(n + 1) < getVariance(n)),
      D: tossCounts.every((n) => isClose(getVariance(n + 1), getVariance(n))),
    };
  },

  'gate-2025-da-q59': () => {
    // On a grid, the condition is a system of difference constraints. The largest feasible
    // |f(1) - f(0)| is the length of the shortest path from 0 to 1 with edge weights (x - y)^2.
    const grid = listEvenlySpaced(0, 1, 2001);
    const pathLengths = [0];
    for (const x of grid.slice(1)) {
      const candidates = pathLengths.map((length, index) => length + (x - grid[index]) ** 2);
      pathLengths.push(Math.min(...candidates));
    }
    return pathLengths.at(-1);
  },

  'gate-2025-da-q61': () =>
    sumBy(listIntegers(0, 100), (count) => count * jStat.binomial.pdf(count, 100, 10 / 15)),
};
