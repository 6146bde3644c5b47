import { abs, complex, det, multiply, reshape, subtract } from 'mathjs';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { satisfiesCauchyRiemann } from '../../support/complexFunctions';
import { isContinuousAt, isDifferentiableAt } from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, sumBy } from '../../support/enumeration';
import { differentiateFunction, integrateFunction } from '../../support/numerics';

/** Lists the values of `f` at its interior local minima on a grid over [-5, 5]. */
function listLocalMinimumValues(f) {
  const values = listEvenlySpaced(-5, 5, 201).map((x) => f(x));
  return listIntegers(1, values.length - 2)
    .filter((index) => values[index] < Math.min(values[index - 1], values[index + 1]))
    .map((index) => values[index]);
}

export const checks = {
  'gate-2024-ee-q11': (question) =>
    judgeChoices(question, (entries) => !isClose(det(reshape(entries, [3, 3])), 0)),

  'gate-2024-ee-q16': () => {
    const realParts = listIntegers(-30, 30);
    const convergentParts = realParts.filter((s) =>
      Number.isFinite(integrateFunction((t) => Math.exp(t ** 2 - s * t), 1, 10)),
    );
    return {
      A: convergentParts.length === realParts.length,
      B: convergentParts.every((s) => s >= 10),
      C: convergentParts.every((s) => s <= 1),
      D: convergentParts.every((s) => s >= 1 && s <= 10),
    };
  },

  'gate-2024-ee-q29': (question) =>
    judgeChoiceTexts(question, (text) => {
      const values = listIntegers(-10, 10).flatMap((X) => readChoiceValues(text, { X }));
      const frequencies = values.map((value) => values.filter((other) => other === value).length);
      return new Set(frequencies).size === 1;
    }),

  'gate-2024-ee-q30': () => {
    const points = [complex(0, 0), complex(1, 0.5), complex(-2, 1), complex(0.3, -1.2)];
    const isEntire = (f) => points.every((z) => satisfiesCauchyRiemann(f, z));
    return {
      A: isEntire((z) => complex(0, z.re)),
      B: isEntire((z) => z.im),
      C: isEntire((z) => Math.exp(abs(z))),
      D: isEntire((z) => subtract(multiply(z, z), z)),
    };
  },

  'gate-2024-ee-q33': () => {
    const x = (t) => Math.exp(-(t ** 4)) * Math.cos(t);
    const getRealPart = (omega) => integrateFunction((t) => x(t) * Math.cos(omega * t), -4, 4);
    const getImaginaryPart = (omega) =>
      integrateFunction((t) => -x(t) * Math.sin(omega * t), -4, 4);
    return Math.hypot(
      differentiateFunction(getRealPart, 0),
      differentiateFunction(getImaginaryPart, 0),
    );
  },

  'gate-2024-ee-q36': (question) => {
    const f = (x, y, z) => 2 * Math.log(x * y) + Math.log(y * z) + 3 * Math.log(x * z);
    const rate = differentiateFunction((t) => f(1 + 2 * t, 1 + t, 1 + 2 * t), 0);
    return matchChoices(question, rate / Math.hypot(2, 1, 2));
  },

  'gate-2024-ee-z-transform': () => {
    const computeTransform = (sequence, point) =>
      sumBy(sequence, (value, n) => value * point ** -n);
    const samples = [3, -1, 4, 1, -5, 9, 2];
    const evenSamples = samples.filter((_, n) => n % 2 === 0);
    const X = (point) => computeTransform(samples, point);
    const z = 1.7;
    const expected = computeTransform(evenSamples, z);
    return {
      A: isClose(X(z ** 2), expected),
      B: isClose((X(z ** -0.5) + X(-(z ** -0.5))) / 2, expected),
      C: isClose((X(z ** 0.5) + X(-(z ** 0.5))) / 2, expected),
      D: isClose((X(z ** 2) + X(-(z ** 2))) / 2, expected),
    };
  },

  'gate-2024-ee-q43': () => {
    const convexFunctions = [Math.exp, Math.cosh, (x) => x ** 2 - 1, (x) => x ** 4 + x ** 2 - x];
    const minimumLists = convexFunctions.map(listLocalMinimumValues);
    return {
      A: minimumLists.every((values) => values.length >= 1),
      B: minimumLists.every((values) => values.length <= 1),
      C: convexFunctions.every((f) => listLocalMinimumValues((x) => -f(x)).length >= 1),
      D: minimumLists.flat().every((value) => value >= 0),
    };
  },

  'gate-2024-ee-q44': () => {
    const f = (t) => Math.max(0, t) ** 2;
    const getSlope = (t) => differentiateFunction(f, t, 1e-6);
    const points = listEvenlySpaced(-2, 2, 9);
    const isDifferentiable = points.every((t) => isDifferentiableAt(f, t));
    const isSlopeContinuous = points.every((t) => isContinuousAt(getSlope, t));
    return {
      A: !isDifferentiable,
      B: isDifferentiable && isSlopeContinuous,
      C: isDifferentiable && !isSlopeContinuous,
      D: isDifferentiable && points.every((t) => isDifferentiableAt(getSlope, t)),
    };
  },
};
