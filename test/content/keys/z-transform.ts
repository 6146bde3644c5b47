import { abs, polynomialRoot } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { compileComplexFunction, computeLaurentCoefficient } from '../../support/complexFunctions';
import { listEvenlySpaced, listIntegers, sumBy } from '../../support/enumeration';
import { judgeFunctionChoices, matchFunctionChoices } from '../../support/functionChoices';

const INDICES = listIntegers(0, 80);

/**
 * Runs a causal difference equation from rest over `INDICES`. `numerator` and `denominator` hold
 * the coefficients of 1, 1/z, 1/z², ..., and `denominator[0]` must be 1.
 */
function simulateFilter(numerator, denominator, getInput) {
  const inputs = INDICES.map((n) => getInput(n));
  const outputs = [];
  for (const n of INDICES) {
    const feedforward = sumBy(numerator, (weight, delay) => weight * (inputs[n - delay] ?? 0));
    const feedback = sumBy(
      denominator.slice(1),
      (weight, index) => weight * (outputs[n - 1 - index] ?? 0),
    );
    outputs.push(feedforward - feedback);
  }
  return outputs;
}

export const checks = {
  'z-transform-01': (question) =>
    matchFunctionChoices(question, 'z', [5, 7, -6], (z) =>
      sumBy(INDICES.slice(1), (n) => 3 ** n / z ** n),
    ),

  'z-transform-02': () => {
    const transform = compileComplexFunction('(1 + 2 / z - 1 / z^2) * (3 - 1 / z + 4 / z^2)');
    return computeLaurentCoefficient(transform, -2, 1).re;
  },

  'z-transform-03': () => {
    function hasNegligibleTails(radius) {
      const tailSum = sumBy(
        listIntegers(200, 220),
        (n) => 0.5 ** n / radius ** n + radius ** n / 4 ** n,
      );
      return tailSum < 1e-3;
    }
    function isConvergenceRegion(innerRadius, outerRadius) {
      return [0.2, 0.3, 0.45, 0.55, 1, 2.2, 3.7, 4.3, 8].every(
        (radius) => hasNegligibleTails(radius) === (radius > innerRadius && radius < outerRadius),
      );
    }
    return {
      A: isConvergenceRegion(4, Infinity),
      B: isConvergenceRegion(0.5, Infinity),
      C: isConvergenceRegion(0.5, 4),
      D: isConvergenceRegion(0.25, 2),
    };
  },

  'z-transform-04': () => sumBy(INDICES, (n) => (n * n * 3 ** n) / 5 ** n),

  'z-transform-05': (question) => {
    const transform = compileComplexFunction('z * (z + 4) / ((z - 2) * (z + 1))');
    return matchFunctionChoices(question, 'n', listIntegers(0, 4), (n) =>
      computeLaurentCoefficient(transform, -n, 3),
    );
  },

  'z-transform-06': () => simulateFilter([1, 0.5], [1, -0.9, 0.2], () => 1).at(-1),

  'z-transform-07': (question) =>
    judgeFunctionChoices(question, ['n'], (getInput) => {
      const differences = simulateFilter([1, -1], [1], getInput);
      const outputs = simulateFilter([1, 0, 1], [1, -0.5], (n) => differences[n]);
      return outputs.slice(-4).every((output) => isClose(output, 0));
    }),

  'z-transform-08': () => {
    // The impulse response of a stable system is the Laurent series on the unit circle.
    const transferFunction = compileComplexFunction('5 * z / ((z - 0.5) * (z - 3))');
    return sumBy(
      listIntegers(-15, 1),
      (n) => computeLaurentCoefficient(transferFunction, -n, 1, 64).re,
    );
  },

  'z-transform-09': (question) => {
    const stableGains = listEvenlySpaced(-6, 6, 2401).filter((gain) =>
      polynomialRoot(gain / 4, -gain, 1).every((pole) => abs(pole) < 1),
    );
    return matchChoices(question, [stableGains[0], stableGains.at(-1)], { tolerance: 0.01 });
  },

  'z-transform-10': () => {
    const samples = simulateFilter([1], [1, -1, 0.5], (n) => (n === 0 ? 1 : 0));
    function hasWeightedSum(getWeight, expected) {
      return isClose(
        sumBy(samples, (sample, n) => getWeight(n) * sample),
        expected,
      );
    }
    return {
      A: hasWeightedSum(() => 1, 2),
      B: hasWeightedSum((n) => (-1) ** n, 0.4),
      C: hasWeightedSum((n) => (n % 2 === 0 ? 1 : 0), 1),
      D: hasWeightedSum((n) => n, 0),
    };
  },
};
