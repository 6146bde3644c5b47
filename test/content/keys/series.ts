import { compile, complex, divide, factorial, lgamma, pow } from 'mathjs';

import { judgeChoiceTexts, matchChoices } from '../../support/choices';
import { listEvenlySpaced, listIntegers, sumBy } from '../../support/enumeration';
import { integrateOverCircle } from '../../support/numerics';
import { satisfiesCauchyCriterion } from '../../support/seriesConvergence';

/** Applies Cauchy's integral formula to `expression`, a mathjs expression in x. */
function computeTaylorCoefficient(expression, center, degree) {
  const compiled = compile(expression);
  const evaluateIntegrand = (x) => divide(compiled.evaluate({ x }), pow(x.sub(center), degree + 1));
  return integrateOverCircle(evaluateIntegrand, complex(center, 0), 0.5).im / (2 * Math.PI);
}

/** `text` is the interval in bracket notation, which says whether each endpoint is included. */
function isInInterval(x, text) {
  const [start, end] = text.match(/-?\d+/g).map(Number);
  const isAboveStart = text.includes('[') ? x >= start : x > start;
  const isBelowEnd = text.includes(']') ? x <= end : x < end;
  return isAboveStart && isBelowEnd;
}

export const checks = {
  'series-01': () => sumBy(listIntegers(2, 60), (n) => (2 ** n + (-1) ** n) / 4 ** n),

  'series-02': (question) =>
    matchChoices(question, computeTaylorCoefficient('(2 + x) * exp(3 * x)', 0, 3)),

  'series-03': () =>
    sumBy(
      listIntegers(0, 2),
      (degree) => computeTaylorCoefficient('x * log(x)', 1, degree) * (1.6 - 1) ** degree,
    ),

  'series-04': () => ({
    A: satisfiesCauchyCriterion((n) => Math.sin(2 / n)),
    B: satisfiesCauchyCriterion((n) => (n ** 3 + 1) / 2 ** n),
    C: satisfiesCauchyCriterion((n) => (n / (n + 2)) ** n),
    D: satisfiesCauchyCriterion((n) => Math.sqrt(n + 3) - Math.sqrt(n + 2)),
  }),

  'series-05': (question) => {
    // The threshold is looser than satisfiesCauchyCriterion's, as the terms decay like 1/√n.
    const tailIndices = listIntegers(500, 1000);
    function isConvergent(x) {
      return Math.abs(sumBy(tailIndices, (n) => ((2 * x - 1) / 3) ** n / Math.sqrt(n))) < 0.1;
    }
    const samplePoints = listEvenlySpaced(-2, 3, 21);
    return judgeChoiceTexts(question, (text) =>
      samplePoints.every((x) => isInInterval(x, text) === isConvergent(x)),
    );
  },

  'series-06': (question) => {
    const partialSum = sumBy(listIntegers(1, 100_000), (n) => 6 / ((n + 1) * (n + 4)));
    return matchChoices(question, partialSum, { tolerance: 1e-4 });
  },

  'series-07': () => factorial(6) * computeTaylorCoefficient('x^2 * log(1 + 2 * x^2)', 0, 6),

  'series-08': (question) => {
    const partialSum = sumBy(listIntegers(1, 80), (n) => n ** 2 / ((n + 1) * 2 ** n));
    return matchChoices(question, partialSum);
  },

  'series-09': () => {
    // Each sample gives the terms a_n (-3)^n of a conditionally convergent series at x = -2.
    const samples = [
      (n) => (-1) ** n / n,
      (n) => Math.sin((n * Math.PI) / 2) / n,
      (n) => Math.cos(2 * n) / n,
    ];
    // Maps a sample to the term a_n t^n, without forming the underflowing a_n.
    const termFunctions = samples.map(
      (getSampleTerm) => (n, t) => getSampleTerm(n) * (t / -3) ** n,
    );
    return {
      A: termFunctions.every((getTerm) =>
        satisfiesCauchyCriterion((n) => Math.abs(getTerm(n, 3 - 1))),
      ),
      B: termFunctions.every((getTerm) => satisfiesCauchyCriterion((n) => n * getTerm(n, 2))),
      C: termFunctions.every((getTerm) => !satisfiesCauchyCriterion((n) => getTerm(n, 4) ** 2)),
      D: termFunctions.every((getTerm) => !satisfiesCauchyCriterion((n) => getTerm(n, 4 - 1))),
    };
  },

  'series-10': () => {
    // Cauchy–Hadamard formula at a large index, in logarithms to avoid overflow.
    const n = 1e8;
    const logCoefficient = lgamma(3 * n + 1) - lgamma(n + 1) - 2 * n * Math.log(n);
    return Math.exp(-logCoefficient / (2 * n));
  },
};
