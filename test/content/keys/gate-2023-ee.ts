import jStat from 'jstat';
import { abs, compile, distance, dot, multiply, pinv, reshape, subtract } from 'mathjs';

import { isClose, judgeChoices } from '../../support/choices';
import { listIntegers, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  findMaximum,
  findRoot,
  integrateFunction,
  integrateOverCircle,
  solveOde,
} from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';

export const checks = {
  'gate-2023-ee-q11': (question) => {
    const intercepts = [
      [1, 0, 0],
      [0, 1 / 2, 0],
      [0, 0, 1 / 3],
    ];
    return judgeChoices(question, (vector) =>
      intercepts.every((point) => isClose(dot(vector, subtract(point, intercepts[0])), 0)),
    );
  },

  'gate-2023-ee-q18': () => {
    function invertTransform(bandwidth, t) {
      return (
        integrateFunction((omega) => Math.cos(omega * t), -bandwidth, bandwidth, 60) / (2 * Math.PI)
      );
    }
    // Integrating a test function against an impulse returns its value at 0.
    const evaluateTestFunction = (t) => Math.exp(-((t - 0.5) ** 2));
    const siftedValue = integrateFunction(
      (t) => invertTransform(10, t) * evaluateTestFunction(t),
      -6,
      6,
    );
    const sampleValues = [1, 2, 5].map((bandwidth) =>
      invertTransform(bandwidth, Math.PI / (2 * bandwidth)),
    );
    return {
      A: isClose(siftedValue, evaluateTestFunction(0), 1e-4),
      B: invertTransform(2, 0) < invertTransform(1, 0),
      C: sampleValues.every((value) => isClose(value, -1 / Math.PI)),
      D: sampleValues.every((value) => isClose(value, 1 / Math.PI)),
    };
  },

  'gate-2023-ee-q19': () => {
    const integrand = compile('4 * z / ((z - 1/5) * (z - 2/3) * (z - 3)) * z^(n - 1)');
    // Inverting on a circle inside a region gives that region's sequence, up to the factor 2πi.
    function decaysInBothDirections(radius) {
      return [-12, 12].every((n) => {
        const integral = integrateOverCircle((z) => integrand.evaluate({ z, n }), 0, radius);
        return abs(integral) / (2 * Math.PI) < 0.1;
      });
    }
    const radiusOutsidePoles = 4;
    const radiusInsidePoles = 0.15;
    return {
      A: decaysInBothDirections(3.5),
      B: decaysInBothDirections(2),
      C: decaysInBothDirections(radiusInsidePoles),
      D: decaysInBothDirections(radiusOutsidePoles),
    };
  },

  'gate-2023-ee-q24': (question) =>
    judgeChoices(question, (entries) => {
      const image = multiply(reshape(entries, [2, 2]), [4, 3]);
      return isClose(distance(image, [5, 0]), 0);
    }),

  'gate-2023-ee-q25': () => {
    // For independent values with σ₀ = 1, the sum of squares has a chi-squared distribution.
    function computeExpectation(getEstimate) {
      return integrateFunction(
        (sum) => getEstimate(sum) * jStat.chisquare.pdf(sum, 10000),
        8500,
        11500,
      );
    }
    const firstVariance = computeExpectation((sum) => sum / 10000);
    const secondVariance = computeExpectation((sum) => sum / 9999);
    const firstDeviation = computeExpectation((sum) => Math.sqrt(sum / 10000));
    const secondDeviation = computeExpectation((sum) => Math.sqrt(sum / 9999));
    return {
      A: isClose(secondVariance, 1),
      B: isClose(secondDeviation, 1),
      C: isClose(firstVariance, 1),
      D: isClose(firstDeviation, secondDeviation),
    };
  },

  'gate-2023-ee-q34': () => {
    const [endValue] = solveOde((t) => [Math.exp(-0.01 * t) / (2 + 0.01 * t)], 0, [0], 1);
    return endValue;
  },

  'gate-2023-ee-q35': () => {
    const designMatrix = [-1, 0, 1].map((x) => [x, 1]);
    const [slope] = multiply(pinv(designMatrix), [0.8, 2.2, 2.8]);
    return slope;
  },

  'gate-2023-ee-q42': () => {
    function computePolarArea(p) {
      const getRadius = (angle) => (Math.cos(angle) ** p + Math.sin(angle) ** p) ** (-1 / p);
      return 4 * integrateFunction((angle) => getRadius(angle) ** 2 / 2, 0, Math.PI / 2);
    }
    return {
      A: isClose(computePolarArea(2), Math.PI),
      B: isClose(computePolarArea(200), 4, 1e-3),
      C: isClose(computePolarArea(0.05), 1, 0.1),
      D: isClose(computePolarArea(1), 2),
    };
  },

  'gate-2023-ee-q45': () => {
    const getFirstHeadProbability = (p, tossCount) => (1 - p) ** (tossCount - 1) * p;
    const computeMean = (p) =>
      sumBy(listIntegers(1, 400), (tossCount) => tossCount * getFirstHeadProbability(p, tossCount));
    const headProbability = findRoot((p) => computeMean(p) - 4, 0.05, 0.95);
    return getFirstHeadProbability(headProbability, 2);
  },

  'gate-2023-ee-q62': () => {
    function getPoint(angle) {
      const radius = 1 + Math.cos(angle);
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }
    return Math.abs(integrateAlongPath((x, y) => [-y, x], getPoint, 0, 2 * Math.PI));
  },

  'gate-2023-ee-q65': () => {
    const f = (x, y) => x ** 2 + 2 * y ** 2 + 3 * x + 3 * y + x * y + 1;
    const getRate = (angle) =>
      differentiateFunction((t) => f(1 + t * Math.cos(angle), 1 + t * Math.sin(angle)), 0);
    return findMaximum(getRate, 0, 2 * Math.PI).value;
  },
};
