import { lusolve } from 'mathjs';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { computeGradient } from '../../support/differentialCalculus';
import { listTuples } from '../../support/enumeration';
import { differentiateFunction, findMaximum, findMinimum, findRoot } from '../../support/numerics';

const POINT_TOLERANCE = 1e-4;

/** Finds the minimizer of a unimodal `f` on [start, end] by ternary search. */
function findUnimodalMinimizer(f, start, end) {
  let low = start;
  let high = end;
  for (let iteration = 0; iteration < 70; iteration += 1) {
    const third = (high - low) / 3;
    if (f(low + third) < f(high - third)) {
      high -= third;
    } else {
      low += third;
    }
  }
  return (low + high) / 2;
}

/** Minimizes `f(x, y)`, which must be unimodal in y, for x in `xRange` and y in `getYRange(x)`. */
function findMinimumInRegion(f, xRange, getYRange) {
  const findBestY = (x) => findUnimodalMinimizer((y) => f(x, y), ...getYRange(x));
  const best = findMinimum((x) => f(x, findBestY(x)), ...xRange);
  return { point: [best.x, findBestY(best.x)], value: best.value };
}

export const checks = {
  'constrained-optimization-01': (question) =>
    matchChoices(question, findMaximum((x) => x ** 3 - 12 * x + 5, -3, 5).value),

  'constrained-optimization-02': () => findMaximum((y) => (y * (36 - 3 * y)) / 2, 0, 12).value,

  'constrained-optimization-03': (question) => {
    const best = findMinimum((x) => x ** 2 + 2 * (6 - x) ** 2, -10, 10);
    return matchChoices(question, [best.x, 6 - best.x], { tolerance: POINT_TOLERANCE });
  },

  'constrained-optimization-04': (question) =>
    judgeChoiceTexts(question, (text) => {
      const boundaryEquation = text.replace(/\\[gl]e/, '=');
      return satisfiesEquations(boundaryEquation, { x: 3, y: 4 });
    }),

  'constrained-optimization-05': () => {
    const findMaximumProduct = (c) => findMaximum((x) => x ** 2 * (c - x), 0, c).value;
    return differentiateFunction(findMaximumProduct, 9);
  },

  'constrained-optimization-06': (question) => {
    const f = (angle) => 3 * Math.sqrt(40) * Math.cos(angle) + 2 * Math.sqrt(10) * Math.sin(angle);
    return matchChoices(question, findMaximum(f, 0, 2 * Math.PI).value);
  },

  'constrained-optimization-07': () => {
    function computeCost(width, depth) {
      const height = 6 / (width * depth);
      const frontArea = width * height;
      const otherWallArea = frontArea + 2 * depth * height;
      return 4 * width * depth + 5 * frontArea + otherWallArea;
    }
    return findMinimumInRegion(computeCost, [0.1, 10], () => [0.1, 10]).value;
  },

  'constrained-optimization-08': (question) => {
    const f = (x, y) => (x - 5) ** 2 + (y - 1) ** 2;
    const { point } = findMinimumInRegion(f, [0, 3], (x) => [0, 3 - x]);
    return matchChoices(question, point, { tolerance: POINT_TOLERANCE });
  },

  'constrained-optimization-09': (question) =>
    judgeChoices(question, ([a, b]) => {
      const f = (x, y) => (x - a) ** 2 + (y - b) ** 2;
      return isClose(f(3, 1), findMinimumInRegion(f, [-10, 3], (x) => [-10, 4 - x]).value);
    }),

  'constrained-optimization-10': (question) => {
    const f = (x, y) => (x - 1) ** 2 + 2 * (y - 2) ** 2;
    // Minimizes f subject to g1 <= firstLimit and g2 <= secondLimit.
    function findRelaxedMinimum(firstLimit, secondLimit) {
      const xRange = [-10, 6 + 2 * firstLimit + secondLimit];
      const getYRange = (x) => [(8 - x - secondLimit) / 2, 7 - x + firstLimit];
      return findMinimumInRegion(f, xRange, getYRange).value;
    }
    const multipliers = computeGradient(findRelaxedMinimum, [0, 0]).map((slope) => -slope);
    return matchChoices(question, multipliers, { tolerance: POINT_TOLERANCE });
  },

  'constrained-optimization-11': () => {
    const f = (x, y) => x ** 2 + 3 * y ** 2 - 4 * x;
    // f is even in y, so the upper half of the disc contains every value.
    const getYRange = (x) => [0, Math.sqrt(Math.max(0, 9 - x ** 2))];
    const minimum = findMinimumInRegion(f, [-3, 3], getYRange).value;
    const maximum = -findMinimumInRegion((x, y) => -f(x, y), [-3, 3], getYRange).value;
    return maximum - minimum;
  },

  'constrained-optimization-12': () => {
    const coefficients = [
      [1, 1],
      [1, -1],
    ];
    function computeSquaredNorm(z) {
      const [x, y] = lusolve(coefficients, [5 - z, 8 - 2 * z]).flat();
      return x ** 2 + y ** 2 + z ** 2;
    }
    return findMinimum(computeSquaredNorm, -10, 10).value;
  },

  'constrained-optimization-13': (question) => {
    function maximizeOverY(x) {
      const halfChord = Math.sqrt(25 - x ** 2);
      const y = Math.min(halfChord, x + 1);
      return y >= -halfChord ? x + 3 * y : -Infinity;
    }
    return matchChoices(question, findMaximum(maximizeOverY, -5, 5).value);
  },

  'constrained-optimization-14': () => {
    const f = (x, y) => (y + 1) ** 2 - x ** 2;
    function listFeasibleNeighbors([centerX, centerY]) {
      return listTuples([-0.01, 0, 0.01], 2)
        .map(([dx, dy]) => [centerX + dx, centerY + dy])
        .filter(([x, y]) => x >= -1 && x <= 2 && y >= 0);
    }
    function isLocalMinimum(point) {
      return listFeasibleNeighbors(point).every((neighbor) => f(...neighbor) >= f(...point));
    }
    // With linear constraints, KKT holds exactly when no feasible direction has a negative slope.
    const [slopeX, slopeY] = computeGradient(f, [0, 0]);
    return {
      A: listFeasibleNeighbors([0, 0]).every(([x, y]) => slopeX * x + slopeY * y >= 0),
      B: isLocalMinimum([0, 0]),
      C: isLocalMinimum([-1, 0]),
      D: isClose(findMinimumInRegion(f, [-1, 2], () => [0, 10]).value, -3),
    };
  },

  'constrained-optimization-15': () => {
    const g = (x, y) => 7 * x * x + 4 * x * y + 4 * y * y - 24;
    function findRadius(angle) {
      const [x, y] = [Math.cos(angle), Math.sin(angle)];
      return findRoot((radius) => g(radius * x, radius * y), 0, 10);
    }
    return findMaximum(findRadius, 0, 2 * Math.PI).value;
  },
};
