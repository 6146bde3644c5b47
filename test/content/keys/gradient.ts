import { add, distance, divide, dot, lusolve, multiply, norm, subtract } from 'mathjs';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { computeGradient } from '../../support/differentialCalculus';
import { listEvenlySpaced, listTuples } from '../../support/enumeration';
import {
  differentiateFunction,
  differentiatePartially,
  findMaximum,
  findMinimum,
  findRoot,
  solveOde,
} from '../../support/numerics';

function normalizeVector(vector) {
  return divide(vector, norm(vector));
}

function getUnitVector(angle) {
  return [Math.cos(angle), Math.sin(angle)];
}

function differentiateAlong(f, point, unitVector) {
  return differentiateFunction((step) => f(...add(point, multiply(step, unitVector))), 0);
}

export const checks = {
  'gradient-01': (question) => {
    const f = (x, y) => y * Math.log(x) + x * y ** 2;
    return matchChoices(question, computeGradient(f, [1, 2]));
  },

  'gradient-02': () => {
    const f = (x, y) => x * Math.exp(y) + y ** 2;
    return differentiateAlong(f, [2, 0], normalizeVector(subtract([5, 4], [2, 0])));
  },

  'gradient-03': (question) => {
    const f = (x, y) => 40 - 2 * x ** 2 - 3 * y ** 2;
    const getRate = (angle) => differentiateAlong(f, [2, -1], getUnitVector(angle));
    const minimum = findMinimum(getRate, 0, 2 * Math.PI);
    return matchChoices(question, getUnitVector(minimum.x), { tolerance: 1e-3 });
  },

  'gradient-04': (question) => {
    const getHeight = (x, y) => Math.cbrt((4 - x ** 2 * y) / 2);
    const slopes = [0, 1].map((axis) => differentiatePartially(getHeight, [1, 2], axis));
    const tangentPoints = listTuples([0, 1], 2).map(([dx, dy]) => ({
      x: 1 + dx,
      y: 2 + dy,
      z: getHeight(1, 2) + dot(slopes, [dx, dy]),
    }));
    return judgeChoiceTexts(question, (text) =>
      tangentPoints.every((point) => satisfiesEquations(text, point)),
    );
  },

  'gradient-05': () => {
    const directions = [normalizeVector([3, 4]), normalizeVector([1, -1])];
    const gradient = lusolve(directions, [5, 3 * Math.SQRT2]).flat();
    return findMaximum((angle) => dot(gradient, getUnitVector(angle)), 0, 2 * Math.PI).value;
  },

  'gradient-06': () => {
    const f = (x, y) => x ** 2 * y - y ** 2;
    const rates = listEvenlySpaced(0, 2 * Math.PI, 721).map((angle) =>
      differentiateAlong(f, [1, 2], getUnitVector(angle)),
    );
    const countCrossings = (level) =>
      rates.slice(1).filter((rate, index) => (rate - level) * (rates[index] - level) < 0).length;
    return {
      A: countCrossings(7) > 0,
      B: isClose(differentiateAlong(f, [1, 2], normalizeVector([3, 4])), 0),
      C: countCrossings(2) === 2,
      D: isClose(Math.min(...rates), -3, 1e-3),
    };
  },

  'gradient-07': (question) => {
    const f = (x, y, z) => 81 / (x ** 2 + y ** 2 + z ** 2);
    return matchChoices(question, computeGradient(f, [1, -2, 2]));
  },

  'gradient-08': () => {
    const f = (x, y) => x ** 2 * y;
    function getSlopes(x, [y]) {
      const [partialX, partialY] = computeGradient(f, [x, y]);
      return [partialY / partialX];
    }
    const [finalY] = solveOde(getSlopes, 1, [2], 5);
    return f(5, finalY);
  },

  'gradient-09': () => {
    const f = (x, y, z) => x * z ** 2 - y ** 2;
    function findCurvePoint(z) {
      const x = findRoot((value) => value ** 2 + (z / value) ** 2 + z ** 2 - 9, 0.8, 1.2);
      return [x, z / x, z];
    }
    const lowerPoint = findCurvePoint(2 - 1e-5);
    const upperPoint = findCurvePoint(2 + 1e-5);
    return (f(...upperPoint) - f(...lowerPoint)) / distance(lowerPoint, upperPoint);
  },

  'gradient-10': (question) => {
    const f = (x, y) => Math.exp(-(x ** 2) - 4 * y ** 2);
    // f is even in x and in y, so one quadrant is enough.
    const slopes = listTuples(listEvenlySpaced(0, 2, 81), 2).map((point) =>
      Math.hypot(...computeGradient(f, point)),
    );
    return matchChoices(question, Math.max(...slopes), { tolerance: 1e-3 });
  },
};
