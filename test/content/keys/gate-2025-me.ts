import { jStat } from 'jstat';
import { add, complex, deepEqual, divide, multiply, norm, pow, subtract, transpose } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { computeCurl, computeDivergence } from '../../support/differentialCalculus';
import { listTuples, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  findMinimum,
  integrateFunction,
  integrateOverCircle,
} from '../../support/numerics';

export const checks = {
  'gate-2025-me-q11': () => {
    const identity = [
      [1, 0],
      [0, 1],
    ];
    const symmetricMatrices = listTuples([0, 1, 2], 3).map(([a, b, c]) => [
      [a, b],
      [b, c],
    ]);
    const pairs = listTuples(symmetricMatrices, 2);
    return {
      A: symmetricMatrices.every((a) => deepEqual(multiply(transpose(a), a), identity)),
      B: pairs.every(([a, b]) => deepEqual(multiply(a, b), multiply(b, a))),
      C: pairs.every(([a, b]) =>
        deepEqual(transpose(multiply(a, b)), multiply(transpose(b), transpose(a))),
      ),
      D: symmetricMatrices.every((a) => deepEqual(multiply(a, a), identity)),
    };
  },

  'gate-2025-me-q13': () => {
    const evaluateField = (x, y, z) => [x * y * z, Math.sin(x * z) + y, x ** 2 * Math.exp(y) * z];
    const evaluateCurl = (...coordinates) => computeCurl(evaluateField, coordinates);
    const point = [0.7, 0.4, 1.3];
    const vector = evaluateField(...point);
    const divergence = computeDivergence(evaluateCurl, point);
    return {
      A: isClose(divergence, norm(vector)),
      B: isClose(divergence, Math.atan2(vector[1], vector[0])),
      C: isClose(divergence, norm(evaluateCurl(...point))),
      D: isClose(divergence, 0),
    };
  },

  'gate-2025-me-q14': (question) => {
    const outcomes = listTuples(['H', 'T'], 2);
    const outcomesWithHead = outcomes.filter((tosses) => tosses.includes('H'));
    return matchChoices(question, outcomesWithHead.length / outcomes.length);
  },

  'gate-2025-me-q31': () => {
    // Simpson's rule is the exact integral of the interpolating parabola on each panel.
    const panels = [
      { nodes: [0, 0.25, 0.5], values: [0.9, 2, 1.5] },
      { nodes: [0.5, 0.75, 1], values: [1.5, 1.8, 0.4] },
    ];
    return sumBy(panels, ({ nodes, values }) =>
      integrateFunction((x) => jStat.lagrange(nodes, values, x), nodes[0], nodes[2]),
    );
  },

  'gate-2025-me-q36': (question) => {
    const { value } = findMinimum((x) => 2 * x ** 3 - 9 * x ** 2 + 12 * x, 0, 3);
    return matchChoices(question, value);
  },

  'gate-2025-me-q45': () => {
    const evaluateIntegrand = (z) =>
      divide(pow(z, 3), multiply(add(pow(z, 2), 4), subtract(pow(z, 2), 4)));
    const integral = integrateOverCircle(evaluateIntegrand, 0, 1);
    return divide(integral, complex(0, 2 * Math.PI)).re;
  },

  'gate-2025-me-q46': () => {
    const f = (x, y) => x ** 2 + x * y ** 2;
    return differentiateFunction(
      (distance) => f(1 + distance / 2, (Math.sqrt(3) * distance) / 2),
      0,
    );
  },
};
