import { cross, dot, multiply, norm } from 'mathjs';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { computeDivergence, computeGradient } from '../../support/differentialCalculus';
import {
  differentiateFunction,
  findRoot,
  integrateFunction,
  solveOde,
} from '../../support/numerics';
import { computeCirculation, integrateAlongPolyline } from '../../support/parametricIntegrals';

const SAMPLE_POINTS = [
  [0.3, -0.7, 1.1],
  [-0.4, 1.3, 0.6],
  [0.1, 0.9, -1.5],
];

function isSolenoidal(field) {
  return SAMPLE_POINTS.every((point) => isClose(computeDivergence(field, point), 0, 0.01));
}

/** The anticlockwise circulation of the rotated field equals the outward flux of `field`. */
function rotateField(field) {
  return (x, y) => {
    const [p, q] = field(x, y);
    return [-q, p];
  };
}

export const checks = {
  'divergence-01': () =>
    computeDivergence((x, y, z) => [x ** 2 * z, -3 * x * y, y * z ** 2], [2, 1, -1]),

  'divergence-02': (question) =>
    judgeChoices(question, ([a]) =>
      isSolenoidal((x, y, z) => [a * x * y + z, y ** 2 - x, 4 * y * z]),
    ),

  'divergence-03': (question) => {
    const field = (x, y) => [x ** 2 + 3 * y, x - y ** 2];
    return judgeChoices(
      question,
      (point) => computeCirculation(rotateField(field), point, 0.01) < -1e-6,
    );
  },

  'divergence-04': (question) =>
    judgeChoiceTexts(question, (text) => {
      const v = (x, y) => readChoiceValues(text, { x, y })[0];
      const matchesAxisValues = SAMPLE_POINTS.every(([x]) => isClose(v(x, 0), x));
      return (
        matchesAxisValues && isSolenoidal((x, y) => [3 * x ** 2 * y + Math.sin(x), v(x, y), 0])
      );
    }),

  'divergence-05': () => {
    // Sample fields with the given values and derivatives at the origin.
    const getDensity = (x, y, z) => 2 + x - 3 * y + 2 * z;
    const getVelocity = (x, y, z) => [4 + 2 * x + y, 1 - y + z, -2 + 4 * z];
    const getMassFlux = (...point) => multiply(getDensity(...point), getVelocity(...point));
    return -computeDivergence(getMassFlux, [0, 0, 0]);
  },

  'divergence-06': (question) =>
    judgeChoiceTexts(question, (text) => {
      const f = (x, y, z) => readChoiceValues(text, { x, y, z })[0];
      return isSolenoidal((...point) => computeGradient(f, point));
    }),

  'divergence-07': (question) => {
    const field = (x, y) => [x ** 2 + y, 3 * y - x * y];
    const boundary = [
      [0, 0],
      [2, 0],
      [2, 3],
      [0, 3],
      [0, 0],
    ];
    return matchChoices(question, integrateAlongPolyline(rotateField(field), boundary));
  },

  'divergence-08': () => {
    // Solves for the slope of g that gives the required numerical divergence at each radius.
    function getSlopes(radius, [g]) {
      function getResidual(slope) {
        const field = (...point) =>
          point.map((coordinate) => coordinate * (g + slope * (Math.hypot(...point) - radius)));
        return computeDivergence(field, [radius, 0, 0]) - 10 * radius ** 2;
      }
      return [findRoot(getResidual, -100, 100)];
    }
    const [g] = solveOde(getSlopes, 1, [10], 2, 20);
    return norm(multiply(g, [2, 0, 0]));
  },

  'divergence-09': () => {
    const a = [2, -1, 3];
    return {
      A: isSolenoidal((...r) => multiply(norm(r) ** 2, cross(a, r))),
      B: isSolenoidal((...r) => cross(a, cross(r, a))),
      C: isSolenoidal((...r) => multiply(dot(a, r) / norm(r) ** 4, r)),
      D: isSolenoidal((...r) => cross(r, cross(a, r))),
    };
  },

  'divergence-10': (question) => {
    const getDivergence = (x, y, z) =>
      differentiateFunction((t) => 5 * t - t ** 3 + y * z, x) +
      differentiateFunction((t) => 4 * t - t ** 3, y) +
      differentiateFunction((t) => 3 * t - 4 * t ** 3, z);
    const integrateAxis = (f) => integrateFunction(f, -3, 3, 15);
    const totalSource = integrateAxis((x) =>
      integrateAxis((y) => integrateAxis((z) => Math.max(0, getDivergence(x, y, z)))),
    );
    return matchChoices(question, totalSource, { tolerance: 0.005 });
  },
};
