import { dot, lusolve } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers } from '../../support/enumeration';
import { differentiateTwice, findMaximum, findRoot } from '../../support/numerics';
import {
  createInterpolant,
  findInterpolantCoefficients,
} from '../../support/polynomialInterpolant';

/** Builds the natural cubic spline in the truncated power basis, without the tridiagonal system. */
function createNaturalSpline(nodes, values) {
  const knots = nodes.slice(0, -1);
  function evaluateBasis(x) {
    return [1, x, ...knots.map((knot) => Math.max(0, x - knot) ** 3)];
  }
  // Every basis function already has a zero second derivative at the first node.
  const lastSecondDerivatives = [0, 0, ...knots.map((knot) => 6 * (nodes.at(-1) - knot))];
  const matrix = [...nodes.map(evaluateBasis), lastSecondDerivatives];
  const coefficients = lusolve(matrix, [...values, 0]).flat();
  return (x) => dot(coefficients, evaluateBasis(x));
}

export const checks = {
  'interpolation-01': () => createInterpolant([25, 45], [51, 67])(32),

  'interpolation-02': (question) => {
    const x = 1.3;
    return matchChoices(question, createInterpolant([0, 2, 5], [0, 1, 0])(x), { scope: { x } });
  },

  'interpolation-03': (question) => {
    const coefficients = findInterpolantCoefficients(listIntegers(0, 5), [3, 2, 3, 12, 35, 78]);
    const degree = coefficients.findLastIndex((coefficient) => !isClose(coefficient, 0));
    return matchChoices(question, degree);
  },

  'interpolation-04': () => createInterpolant([-1, 0, 2, 5], [6, 1, 3, 66])(4),

  'interpolation-05': (question) =>
    matchChoices(question, createInterpolant([1, 2, 4, 5], [2, 5, 31, 58])(3)),

  'interpolation-06': (question) => {
    const f = (x) => 2 * x ** 3 - x + 4;
    return judgeChoices(question, ([value], text) => {
      const nodes = JSON.parse(text.match(/\[.+\]/)[0]);
      const leadingCoefficient = findInterpolantCoefficients(nodes, nodes.map(f)).at(-1);
      return isClose(value, leadingCoefficient);
    });
  },

  'interpolation-07': () => {
    const f = (x) => 2 * x ** 4 - x;
    const nodes = [-1, 0, 1, 3];
    return createInterpolant(nodes, nodes.map(f))(2);
  },

  'interpolation-08': (question) => {
    const derivativeBound = findMaximum(
      (x) => Math.abs(differentiateTwice(Math.log, x)),
      2,
      5,
    ).value;
    function computeErrorBound(intervalCount) {
      const step = (5 - 2) / intervalCount;
      return (derivativeBound / 2) * findMaximum((x) => x * (step - x), 0, step).value;
    }
    const leastCount = listIntegers(1, 100).find((count) => computeErrorBound(count) <= 1e-4);
    return matchChoices(question, leastCount);
  },

  'interpolation-09': () => {
    const f = (x) => x ** 3 + 2 * x;
    function computeFirstPieceError(lastValue) {
      return createNaturalSpline([0, 1, 3], [f(0), f(1), lastValue])(0.5) - f(0.5);
    }
    return findRoot(computeFirstPieceError, -100, 100);
  },

  'interpolation-10': () => createNaturalSpline([0, 1, 2, 3], [2, 5, 3, 1])(1.5),
};
