import { dot } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { computeGradient } from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples } from '../../support/enumeration';
import {
  differentiateFunction,
  differentiatePartially,
  integrateFunction,
} from '../../support/numerics';
import { integrateOverRegion } from '../../support/parametricIntegrals';
import { classifyPoint, listStationaryPoints } from '../../support/stationaryPoints';

function computeClampedSqrt(value) {
  return Math.sqrt(Math.max(0, value));
}

export const checks = {
  'multivariable-01': (question) => {
    const f = (x, y) => x ** 2 * y ** 3 - x * y;
    return matchChoices(question, differentiatePartially(f, [2, 1], 1));
  },

  'multivariable-02': () =>
    integrateOverRegion(
      (x, y) => 3 * x ** 2 * y + 1,
      [0, 2],
      () => [1, 3],
    ),

  'multivariable-03': (question) => {
    const getHeight = (t) => (1 + 2 * t) ** 2 * 3 * Math.exp(-t);
    return matchChoices(question, differentiateFunction(getHeight, 0));
  },

  'multivariable-04': () => {
    const f = (x, y) => x ** 2 * y - 2 * x ** 2 - y ** 2;
    return {
      A: listStationaryPoints(f).length === 3,
      B: classifyPoint(f, [0, 0]) === 'maximum',
      C: classifyPoint(f, [2, 2]) === 'minimum',
      D: listTuples(listIntegers(-10, 10), 2).every((point) => f(...point) <= f(0, 0)),
    };
  },

  'multivariable-05': (question) => {
    const f = (y, x) => y * Math.cos((Math.PI * x ** 3) / 2);
    return matchChoices(
      question,
      integrateOverRegion(f, [0, 2], (y) => [y / 2, 1]),
    );
  },

  'multivariable-06': () => {
    function integrateSlice(x) {
      const lowerY = Math.min(x, computeClampedSqrt(1 - x ** 2));
      const upperY = Math.min(x, computeClampedSqrt(9 - x ** 2));
      return integrateFunction((y) => x ** 2 / (x ** 2 + y ** 2), lowerY, upperY, 5);
    }
    return integrateFunction(integrateSlice, 0, 3, 1000);
  },

  'multivariable-07': (question) => {
    const f = (x, y) => (x ** 3 + 3 * y ** 3) / (x + y) + 3 * Math.sqrt(x * y);
    return matchChoices(question, dot([2, 2], computeGradient(f, [2, 2])));
  },

  'multivariable-08': () => {
    function integrateSlice(x) {
      const getHeight = (y) => 2 * x + 3 - (x ** 2 + y ** 2);
      const halfWidth = computeClampedSqrt(getHeight(0));
      return integrateFunction((y) => x ** 2 * getHeight(y), -halfWidth, halfWidth, 2);
    }
    return integrateFunction(integrateSlice, -5, 5, 1000);
  },

  'multivariable-09': () => {
    const f = (x, y) => (x === 0 && y === 0 ? 0 : (x ** 3 + 2 * y ** 3) / (x ** 2 + y ** 2));
    const radius = 1e-7;
    const neighbors = listEvenlySpaced(0, 2 * Math.PI, 25).map((angle) => [
      radius * Math.cos(angle),
      radius * Math.sin(angle),
    ]);
    const gradient = computeGradient(f, [0, 0]);
    return {
      A: neighbors.every((point) =>
        isClose((f(...point) - dot(gradient, point)) / radius, 0, 1e-3),
      ),
      B: neighbors.every((point) => isClose(f(...point), f(0, 0))),
      C: neighbors.every((point) =>
        isClose(differentiatePartially(f, point, 0, radius / 1000), gradient[0], 1e-3),
      ),
      D: [-radius, radius].every((step) => isClose((f(0, step) - f(0, 0)) / step, 2)),
    };
  },

  'multivariable-10': () => {
    const values = listTuples(listEvenlySpaced(0, 10, 161), 2)
      .filter(([x, y]) => x + y <= 10)
      .map(([x, y]) => 3 * x * y - x ** 2 - y ** 2 - 5 * x);
    return Math.max(...values);
  },
};
