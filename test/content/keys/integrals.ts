import { lusolve } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listEvenlySpaced, listIntegers, sumBy } from '../../support/enumeration';
import { differentiateFunction, integrateFunction } from '../../support/numerics';

/** Substitutes x = e^t, for positive bounds that span many orders of magnitude. */
function integrateOnLogScale(f, start, end) {
  return integrateFunction((t) => f(Math.exp(t)) * Math.exp(t), Math.log(start), Math.log(end));
}

/** Numerical Cauchy criterion: [start, end] is a range close to the improper endpoint. */
function hasNegligibleTail(f, start, end) {
  return Math.abs(integrateOnLogScale(f, start, end)) < 0.01;
}

export const checks = {
  'integrals-01': () => {
    const nodes = listEvenlySpaced(0, 2, 5);
    return sumBy(nodes.slice(0, -1), (x, index) => (x ** 2 + 2 * x) * (nodes[index + 1] - x));
  },

  'integrals-02': (question) => {
    const f = (x) => x / Math.sqrt(4 * x ** 2 + 9);
    return matchChoices(question, integrateFunction(f, 0, 2));
  },

  'integrals-03': (question) => {
    const f = (x) => x ** 3 * Math.cos(x) + 3 * Math.abs(x);
    return matchChoices(question, integrateFunction(f, -2, 2));
  },

  'integrals-04': (question) => {
    const computeIntegral = (x) => integrateFunction((t) => Math.sqrt(t ** 2 + 9), 2 * x, x ** 2);
    return matchChoices(question, differentiateFunction(computeIntegral, 2));
  },

  'integrals-05': () => {
    const getDifference = (x) => x ** 3 - 2 * x ** 2 - 3 * x;
    const roots = listIntegers(-10, 10).filter((x) => getDifference(x) === 0);
    return integrateFunction((x) => Math.abs(getDifference(x)), roots[0], roots.at(-1));
  },

  'integrals-06': () => {
    const evaluatePole = (x) => 1 / (x - 1) ** 2;
    return {
      A: hasNegligibleTail((x) => Math.log(x) / Math.sqrt(x), 1e-20, 1e-10),
      B: hasNegligibleTail((x) => x / (x ** 2 + 4), 1e10, 1e20),
      C: hasNegligibleTail((offset) => evaluatePole(1 + offset), 1e-12, 1e-6),
      D: hasNegligibleTail((x) => (x + 2) / (x ** 3 + 1), 1e10, 1e20),
    };
  },

  'integrals-07': (question) => {
    const f = (x) => x * Math.exp(-2 * Math.sqrt(x));
    return matchChoices(question, integrateOnLogScale(f, 1e-8, 1e4));
  },

  'integrals-08': () => integrateOnLogScale((x) => Math.log(x ** 2 + 3) / x ** 2, 1, 1e12),

  'integrals-09': () => {
    // The equation at x and at 3 - x is a linear system in f(x) and f(3 - x).
    const coefficients = [
      [1, 2],
      [2, 1],
    ];
    const f = (x) => lusolve(coefficients, [4 * x ** 2, 4 * (3 - x) ** 2])[0][0];
    return integrateFunction((x) => x * f(x), 0, 3, 10);
  },

  'integrals-10': () => {
    const computeTerm = (n) => integrateFunction((x) => x ** n / (x + 2), 0, 1, 1000);
    const indices = listIntegers(0, 10);
    return {
      A: indices.every((n) => isClose(computeTerm(n + 1) + 2 * computeTerm(n), 1 / (n + 1))),
      B: indices.every((n) => computeTerm(n + 1) > computeTerm(n)),
      C: indices.every((n) => computeTerm(n) >= 1 / (3 * (n + 1))),
      D: isClose(1000 * computeTerm(1000), 1 / 3, 1e-3),
    };
  },
};
