import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { computeGradient } from '../../support/differentialCalculus';
import { differentiateFunction, findRoot, integrateFunction } from '../../support/numerics';
import {
  computeCirculation,
  computeTangent,
  integrateAlongPath,
  integrateAlongPolyline,
} from '../../support/parametricIntegrals';

export const checks = {
  'line-integrals-01': () => {
    const vertices = [
      [1, 0],
      [3, 4],
    ];
    return integrateAlongPolyline((x, y) => [x + y, 2 * x], vertices);
  },

  'line-integrals-02': (question) => {
    // Rational parametrization of the quarter circle.
    const getPoint = (t) => [(3 * (1 - t ** 2)) / (1 + t ** 2), (6 * t) / (1 + t ** 2)];
    function evaluateIntegrand(t) {
      const [x, y] = getPoint(t);
      return x ** 2 * y * Math.hypot(...computeTangent(getPoint, t));
    }
    return matchChoices(question, integrateFunction(evaluateIntegrand, 0, 1));
  },

  'line-integrals-03': (question) => {
    const field = (...point) => computeGradient((x, y) => x ** 2 * y + 2 * y, point);
    const vertices = [
      [1, 1],
      [0, 4],
      [3, 2],
    ];
    return matchChoices(question, integrateAlongPolyline(field, vertices));
  },

  'line-integrals-04': () => {
    const vertices = [
      [0, 0],
      [3, 2],
      [3, 0],
      [0, 0],
    ];
    return integrateAlongPolyline((x, y) => [Math.sin(x) - y ** 2, x * y + Math.exp(y)], vertices);
  },

  'line-integrals-05': (question) => {
    const getUpperY = (x) => 2 * Math.sin(Math.acos(x / 3)) ** 3;
    return matchChoices(question, 2 * integrateFunction(getUpperY, -3, 3));
  },

  'line-integrals-06': () => {
    const field = (x, y, z) => [2 * x * z + y, x + z ** 2, x ** 2 + 2 * y * z];
    const getPoint = (t) => [1 + t ** 2, 2 * Math.sin((Math.PI * t) / 2), 3 * t ** 3 - 1];
    return integrateAlongPath(field, getPoint, 0, 1);
  },

  'line-integrals-07': (question) => {
    const field = (x, y) => [y ** 2, x];
    const computeWork = (k) => integrateAlongPath(field, (x) => [x, k * x * (2 - x)], 0, 2);
    const minimizer = findRoot((k) => differentiateFunction(computeWork, k, 0.01), -5, 5);
    return matchChoices(question, minimizer);
  },

  'line-integrals-08': (question) =>
    judgeChoiceTexts(question, (text) => {
      const field = (x, y) => readChoiceValues(text, { x, y });
      // Compares the two routes along the edges of a rectangle from (0, 0) to (2, 1).
      const getHorizontalWork = (y) => integrateFunction((x) => field(x, y)[0], 0, 2, 10);
      const getVerticalWork = (x) => integrateFunction((y) => field(x, y)[1], 0, 1, 10);
      return isClose(
        getHorizontalWork(0) + getVerticalWork(2),
        getVerticalWork(0) + getHorizontalWork(1),
      );
    }),

  'line-integrals-09': () => {
    const getVortex = (x, y) => [-y / (x ** 2 + y ** 2), x / (x ** 2 + y ** 2)];
    const field = (x, y) =>
      [0, 1].map((axis) => 3 * getVortex(x, y)[axis] - getVortex(x - 2, y)[axis]);
    return {
      A: isClose(computeCirculation(field, [0, 0], 1), 0),
      B: isClose(computeCirculation(field, [2, 0], 1), 2 * Math.PI),
      C: isClose(computeCirculation(field, [0, 0], 3, 1), 4 * Math.PI),
      D: isClose(computeCirculation(field, [1, 2], 2), 4 * Math.PI),
    };
  },

  'line-integrals-10': () => {
    const field = (x, y) => [y * Math.exp(x * y) - y ** 3 + x ** 2, x * Math.exp(x * y) + x ** 3];
    return integrateAlongPath(field, (t) => [2 * Math.cos(t), 2 * Math.sin(t)], 0, Math.PI);
  },
};
