import { abs, add, complex, multiply, polynomialRoot, subtract, sum } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import {
  compileComplexFunction,
  computeLaurentCoefficient,
  sumResidues,
} from '../../support/complexFunctions';
import { judgeFunctionChoices } from '../../support/functionChoices';
import { integrateFunction, integrateOverCircle } from '../../support/numerics';

/** Measures m in |f| ~ distance^(−m) near the real number `point`. */
function estimatePoleOrder(f, point, distance) {
  return Math.log2(Math.abs(f(point + distance) / f(point + 2 * distance)));
}

function integrateAlongSegment(f, start, end) {
  const displacement = subtract(end, start);
  const [realMean, imaginaryMean] = ['re', 'im'].map((part) =>
    integrateFunction((t) => f(add(start, multiply(t, displacement)))[part], 0, 1, 40),
  );
  return multiply(complex(realMean, imaginaryMean), displacement);
}

export const checks = {
  'residues-01': (question) => {
    const f = compileComplexFunction('(z + 4) / (z^2 - z - 2)');
    return matchChoices(question, sumResidues(f, 2, 0.5));
  },

  'residues-02': (question) =>
    judgeFunctionChoices(question, ['z'], (f) => isClose(integrateOverCircle(f, 2, 1, 40), 0)),

  'residues-03': () => {
    const poles = [...polynomialRoot(4, 1), ...polynomialRoot(17, 2, 1)];
    return Math.min(...poles.map((pole) => abs(subtract(pole, 2))));
  },

  'residues-04': (question) => {
    const f = compileComplexFunction('z * exp(2z) / (z - 1)^3');
    return matchChoices(question, integrateOverCircle(f, 0, 2));
  },

  'residues-05': (question) => {
    const f = compileComplexFunction('7 / ((z - 2) * (z + 5))');
    return matchChoices(question, computeLaurentCoefficient(f, -3, 3.5));
  },

  'residues-06': () => {
    const f = compileComplexFunction('(z - sin(z)) / (z^2 * (1 - cos(z))^3)');
    return estimatePoleOrder(f, 0, 0.005);
  },

  'residues-07': (question) => {
    const f = compileComplexFunction('8 / (z * (z^2 + 4))');
    const sideIntegrals = question.figure.curves.map(({ points: [start, end] }) =>
      integrateAlongSegment(f, complex(...start), complex(...end)),
    );
    return matchChoices(question, sum(sideIntegrals));
  },

  'residues-08': () => {
    // The leading truncation error is proportional to cos(limit), which is 0 here.
    const limit = 200.5 * Math.PI;
    return integrateFunction((x) => (x * Math.sin(x)) / (x * x - 2 * x + 2), -limit, limit, 4000);
  },

  'residues-09': () => sumResidues(compileComplexFunction('z * exp(2 / z) / (1 - z)'), 0, 0.5).re,

  'residues-10': () => {
    const f = compileComplexFunction('(z - 1) / (z * sin(pi * z))');
    return {
      A: isClose(estimatePoleOrder(f, 1, 1e-5), 0, 1e-3),
      B: isClose(estimatePoleOrder(f, 0, 1e-5), 2, 1e-3),
      C: isClose(sumResidues(f, 0, 0.5), 1 / Math.PI),
      D: isClose(integrateOverCircle(f, 0, 1.5), complex(0, -2)),
    };
  },
};
