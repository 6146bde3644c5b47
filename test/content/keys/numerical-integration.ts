import { dot, lusolve } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { listEvenlySpaced, listIntegers } from '../../support/enumeration';
import {
  differentiateTwice,
  findMaximum,
  findRoot,
  integrateFunction,
} from '../../support/numerics';
import { createInterpolant } from '../../support/polynomialInterpolant';

const TRAPEZOIDAL_DEGREE = 1;
const SIMPSON_DEGREE = 2;
const THREE_EIGHTHS_DEGREE = 3;

/** Integrates the piecewise interpolant of `degree`, so no tabulated weights are used. */
function integrateSamples(degree, nodes, values) {
  let total = 0;
  for (let first = 0; first < nodes.length - 1; first += degree) {
    const last = first + degree;
    const piece = createInterpolant(nodes.slice(first, last + 1), values.slice(first, last + 1));
    total += integrateFunction(piece, nodes[first], nodes[last]);
  }
  return total;
}

function applyNewtonCotes(degree, f, [start, end], subintervalCount) {
  const nodes = listEvenlySpaced(start, end, subintervalCount + 1);
  return integrateSamples(degree, nodes, nodes.map(f));
}

function integrateInterpolant(f, nodes, [start, end]) {
  return integrateFunction(createInterpolant(nodes, nodes.map(f)), start, end);
}

export const checks = {
  'numerical-integration-01': () =>
    applyNewtonCotes(TRAPEZOIDAL_DEGREE, (x) => Math.sqrt(1 + x ** 3), [0, 3], 3),

  'numerical-integration-02': (question) =>
    matchChoices(question, integrateSamples(SIMPSON_DEGREE, [0, 3, 6, 9, 12], [0, 5, 8, 10, 11])),

  'numerical-integration-03': (question) => {
    const exactValue = integrateFunction(Math.exp, 0, 1);
    function computeError(subintervalCount) {
      return applyNewtonCotes(SIMPSON_DEGREE, Math.exp, [0, 1], subintervalCount) - exactValue;
    }
    return matchChoices(question, computeError(4) / computeError(12), { tolerance: 0.02 });
  },

  'numerical-integration-04': (question) =>
    judgeChoiceTexts(question, (text) => {
      const f = (x) => readChoiceValues(text, { x })[0];
      return isClose(
        applyNewtonCotes(SIMPSON_DEGREE, f, [0, 2], 2),
        integrateFunction(f, 0, 2, 20),
      );
    }),

  'numerical-integration-05': () =>
    applyNewtonCotes(THREE_EIGHTHS_DEGREE, (x) => 1 / (1 + x), [0, 6], 3),

  'numerical-integration-06': (question) => {
    function applySymmetricRule(f, offset) {
      return integrateInterpolant(f, [3 - offset, 3 + offset], [1, 5]);
    }
    // The Gauss nodes are the symmetric pair that integrates x² exactly.
    const g = (x) => x ** 2;
    const exactValue = integrateFunction(g, 1, 5);
    const gaussOffset = findRoot((offset) => applySymmetricRule(g, offset) - exactValue, 0.1, 2);
    return matchChoices(
      question,
      applySymmetricRule((x) => 1 / x, gaussOffset),
    );
  },

  'numerical-integration-07': () => {
    const f = (x) => x * Math.log(x);
    const derivativeBound = findMaximum((x) => Math.abs(differentiateTwice(f, x)), 1, 3).value;
    // A parabola whose second derivative equals derivativeBound attains the error bound.
    const g = (x) => (derivativeBound * x ** 2) / 2;
    const exactValue = integrateFunction(g, 1, 3);
    return listIntegers(1, 100).find(
      (count) => applyNewtonCotes(TRAPEZOIDAL_DEGREE, g, [1, 3], count) - exactValue <= 1e-3,
    );
  },

  'numerical-integration-08': (question) => {
    const nodes = [-2, 0, 2];
    const middleWeight = integrateFunction(createInterpolant(nodes, [0, 1, 0]), -3, 3);
    const firstInexactPower = listIntegers(0, 6).find((power) => {
      const f = (x) => x ** power;
      return !isClose(integrateInterpolant(f, nodes, [-3, 3]), integrateFunction(f, -3, 3));
    });
    return matchChoices(question, [middleWeight, firstInexactPower - 1]);
  },

  'numerical-integration-09': () => {
    // Fits a quartic that has the three given estimates, then integrates it.
    const monomials = [0, 2, 4].map((power) => (x) => x ** power);
    const estimateMatrix = [1, 2, 4].map((count) =>
      monomials.map((monomial) => applyNewtonCotes(TRAPEZOIDAL_DEGREE, monomial, [0, 4], count)),
    );
    const coefficients = lusolve(estimateMatrix, [64, 40, 31]).flat();
    const monomialIntegrals = monomials.map((monomial) => integrateFunction(monomial, 0, 4));
    return dot(coefficients, monomialIntegrals);
  },

  'numerical-integration-10': () => {
    function computeError(k) {
      const f = (x) => k * x ** 4 - 7 * x ** 3 + 5 * x;
      return applyNewtonCotes(SIMPSON_DEGREE, f, [0, 4], 2) - integrateFunction(f, 0, 4);
    }
    return findRoot((k) => computeError(k) - 32, -100, 100);
  },
};
