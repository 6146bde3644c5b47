import { exp, multiply } from 'mathjs';

import { isClose } from '../../support/choices';
import { compileComplexFunction, sumResidues } from '../../support/complexFunctions';
import { listEvenlySpaced, sumBy } from '../../support/enumeration';
import { judgeFunctionChoices, matchFunctionChoices } from '../../support/functionChoices';
import { integrateFunction, solveOde } from '../../support/numerics';

const S_SAMPLES = [1, 2, 4];

function computeLaplaceTransform(f, s, endTime) {
  return integrateFunction((t) => f(t) * Math.exp(-s * t), 0, endTime);
}

/** Evaluates the Bromwich integral on a circle, which must enclose every singularity. */
function invertTransform(transform, t, { center, radius, nodeCount = 100 }) {
  function evaluateIntegrand(s) {
    return multiply(transform(s), exp(multiply(s, t)));
  }
  return sumResidues(evaluateIntegrand, center, radius, nodeCount).re;
}

export const checks = {
  'laplace-01': (question) =>
    matchFunctionChoices(question, 's', S_SAMPLES, (s) =>
      computeLaplaceTransform((t) => Math.exp(-3 * t) * Math.cos(5 * t), s, 10),
    ),

  'laplace-02': () => {
    // F is the step response of w'' + 3w' + 4w = 1, observed as 3w' + 14w.
    const [w, slope] = solveOde((_, [y, dy]) => [dy, 1 - 3 * dy - 4 * y], 0, [0, 0], 20);
    return 3 * slope + 14 * w;
  },

  'laplace-03': (question) =>
    judgeFunctionChoices(question, ['s'], (transform) =>
      [7, 8].every((t) => {
        const value = invertTransform(transform, t, { center: -1, radius: 3.5 });
        return Math.abs(value) < 0.01;
      }),
    ),

  'laplace-04': (question) => {
    const transform = compileComplexFunction('(z + 3) / (z * (z + 1)^2)');
    return matchFunctionChoices(question, 't', [0.5, 1, 2], (t) =>
      invertTransform(transform, t, { center: 0, radius: 2 }),
    );
  },

  'laplace-05': (question) =>
    matchFunctionChoices(question, 's', S_SAMPLES, (s) => computeLaplaceTransform((t) => t, s, 2)),

  'laplace-06': () => integrateFunction((t) => t * Math.exp(-t) * Math.cos(3 * t), 0, 30),

  'laplace-07': () => {
    function hasNegligibleTails(s) {
      const rightTail = integrateFunction((t) => Math.exp(-3 * t - s * t), 40, 50);
      const leftTail = integrateFunction((t) => Math.exp(2 * t - s * t), -50, -40);
      return rightTail + leftTail < 1e-3;
    }
    function isConvergenceRegion(lowerBound, upperBound) {
      return listEvenlySpaced(-5.25, 5.25, 22).every(
        (s) => hasNegligibleTails(s) === (s > lowerBound && s < upperBound),
      );
    }
    return {
      A: isConvergenceRegion(2, Infinity),
      B: isConvergenceRegion(-3, 2),
      C: isConvergenceRegion(-2, 3),
      D: isConvergenceRegion(-3, Infinity),
    };
  },

  'laplace-08': () => {
    const impulseWidth = 1e-6;
    const phases = [
      { force: 8, duration: Math.PI / 2 },
      { force: 0, duration: Math.PI / 2 },
      { force: 6 / impulseWidth, duration: impulseWidth },
    ];
    let state = [0, 0];
    for (const { force, duration } of phases) {
      state = solveOde((_, [y, slope]) => [slope, force - 4 * y], 0, state, duration);
    }
    return Math.hypot(state[0], state[1] / 2);
  },

  'laplace-09': () => {
    // Trapezoidal rule. The unknown value at t has the weight step / 2, and y(0) = 0.
    const stepCount = 500;
    const step = 1 / stepCount;
    const values = [0];
    while (values.length <= stepCount) {
      const t = values.length * step;
      const knownPart = step * sumBy(values, (y, index) => Math.exp(-2 * (t - index * step)) * y);
      values.push((t + 3 * knownPart) / (1 - (3 * step) / 2));
    }
    return values.at(-1);
  },

  'laplace-10': () => {
    const transform = compileComplexFunction('log((z + 4) / (z + 1))');
    function evaluateInverse(t) {
      return invertTransform(transform, t, { center: -2.5, radius: 2.3, nodeCount: 60 });
    }
    const area = integrateFunction(evaluateInverse, 0, 10, 16);
    const firstMoment = integrateFunction((t) => t * evaluateInverse(t), 0, 10, 16);
    return {
      A: isClose(evaluateInverse(0), 3),
      B: [0.5, 2].every((t) => isClose(evaluateInverse(t), Math.exp(-t) - Math.exp(-4 * t))),
      C: isClose(area, Math.log(4), 1e-3),
      D: isClose(firstMoment, 0.75, 1e-3),
    };
  },
};
