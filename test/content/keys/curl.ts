import { add, cross, divide, dot, multiply, norm, sum } from 'mathjs';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import {
  computeCurl,
  computeDivergence,
  computeGradient,
} from '../../support/differentialCalculus';
import { listIntegers, listTuples } from '../../support/enumeration';
import { findMinimum, integrateFunction } from '../../support/numerics';
import { computeCirculation, integrateAlongPath } from '../../support/parametricIntegrals';

const SAMPLE_POINTS = [
  [1.2, 0.7, 1.1],
  [0.8, 1.3, 1.6],
];

/** `getValue(point)` returns a scalar or a vector. */
function isZeroAtSamples(getValue) {
  return SAMPLE_POINTS.every((point) => norm(getValue(point)) < 1e-3);
}

function isIrrotational(field) {
  return isZeroAtSamples((point) => computeCurl(field, point));
}

function computeScalarCurl(planeField, point) {
  return computeCurl((x, y) => [...planeField(x, y), 0], [...point, 0])[2];
}

function computeDoubleCurl(field, point) {
  return computeCurl((...coordinates) => computeCurl(field, coordinates), point);
}

export const checks = {
  'curl-01': (question) => {
    const field = (x, y, z) => [y ** 2, x * z, 3 * x * y];
    return matchChoices(question, computeCurl(field, [1, 2, 3]));
  },

  'curl-02': () => {
    const field = (x, y) => [6 * y - y ** 2, x ** 2];
    const radius = 0.01;
    const meanTangentialSpeed = computeCirculation(field, [-1, 1], radius) / (2 * Math.PI * radius);
    return meanTangentialSpeed / radius;
  },

  'curl-03': (question) => {
    const field = (x, y) => [y ** 2, 2 * x ** 3];
    return judgeChoiceTexts(question, (text) =>
      isZeroAtSamples(([x]) => computeScalarCurl(field, [x, readChoiceValues(text, { x })[0]])),
    );
  },

  'curl-04': () => {
    const constants = listTuples(listIntegers(0, 12), 3).find(([a, b, c]) =>
      isIrrotational((x, y, z) => [
        a * x * z + 3 * y ** 2,
        b * x * y + 5 * z ** 2,
        2 * x ** 2 + c * y * z,
      ]),
    );
    return sum(constants);
  },

  'curl-05': () => {
    const f = (x, y, z) => x * y + Math.sin(z);
    const g = (x, y, z) => y ** 2 * z + Math.cos(x);
    const field = (x, y, z) => [y ** 2, x * z, Math.sin(x * y)];
    const scaleGradient = (...point) => multiply(f(...point), computeGradient(g, point));
    const crossGradients = (...point) =>
      cross(computeGradient(f, point), computeGradient(g, point));
    return {
      A: isIrrotational(scaleGradient),
      B: isZeroAtSamples((point) => computeDoubleCurl(field, point)),
      C: isZeroAtSamples((point) => dot(field(...point), computeCurl(field, point))),
      D: isZeroAtSamples((point) => computeDivergence(crossGradients, point)),
    };
  },

  'curl-06': (question) => {
    const field = (x, y, z) => [z ** 2, 3 * x, x * y];
    const normal = [2, 1, 2];
    const firstRadius = cross(normal, [0.01, 0, 0]);
    const secondRadius = cross(divide(normal, norm(normal)), firstRadius);
    const getPoint = (t) =>
      add([1, 0, 2], multiply(Math.cos(t), firstRadius), multiply(Math.sin(t), secondRadius));
    const circulation = integrateAlongPath(field, getPoint, 0, 2 * Math.PI);
    return matchChoices(question, circulation / (Math.PI * norm(firstRadius) ** 2));
  },

  'curl-07': (question) => {
    const field = (x, y, z) => [x * y ** 2, y * z ** 2, 0];
    return matchChoices(question, computeDoubleCurl(field, [1, 2, 3]));
  },

  'curl-08': () => {
    const field = (...r) => multiply(norm(r), cross([1, 0, 1], r));
    return norm(computeCurl(field, [2, 2, 1]));
  },

  'curl-09': () => {
    const field = (x, y) => [-y, x].map((component) => component / (1 + x ** 2 + y ** 2) ** 2);
    // The field is rotationally symmetric, so its curl depends only on the radius.
    const getCurl = (radius) => computeScalarCurl(field, [radius, 0]);
    const circulations = listIntegers(1, 30).map((tenths) =>
      computeCirculation(field, [0, 0], tenths / 10),
    );
    const minimumCurl = findMinimum(getCurl, 0, 20).value;
    const totalCurl = integrateFunction(
      (radius) => 2 * Math.PI * radius * getCurl(radius),
      0,
      200,
      1000,
    );
    return {
      A: minimumCurl > 0,
      B: isClose(computeCirculation(field, [0, 0], 1), Math.max(...circulations)),
      C: isClose(totalCurl, 0, 1e-3),
      D: isClose(minimumCurl, -2 / 27),
    };
  },

  'curl-10': (question) =>
    judgeChoices(question, ([m, n]) =>
      isIrrotational((x, y, z) => multiply(x ** m * z ** n, [3 * y * z, x * z, -2 * x * y])),
    ),
};
