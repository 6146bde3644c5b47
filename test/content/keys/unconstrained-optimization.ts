import { add, lusolve, multiply, subtract } from 'mathjs';

import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import {
  computeGradient,
  computeJacobian,
  isStrictLocalMaximum,
} from '../../support/differentialCalculus';
import { listEvenlySpaced, listIntegers, listTuples } from '../../support/enumeration';
import { findMaximum, findMinimum, findRoot } from '../../support/numerics';
import { classifyPoint } from '../../support/stationaryPoints';

const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

function reduceGoldenBracket(f, [start, end]) {
  const left = end - GOLDEN_FRACTION * (end - start);
  const right = start + GOLDEN_FRACTION * (end - start);
  return f(left) < f(right) ? [start, right] : [left, end];
}

function takeDescentStep(f, point, stepSize) {
  return subtract(point, multiply(stepSize, computeGradient(f, point)));
}

/** Finds the least value of `f(x, y)` on [-halfWidth, halfWidth]² by nested grid searches. */
function findMinimumOnSquare(f, halfWidth) {
  const minimizeOverY = (x) => findMinimum((y) => f(x, y), -halfWidth, halfWidth).value;
  return findMinimum(minimizeOverY, -halfWidth, halfWidth).value;
}

export const checks = {
  'unconstrained-optimization-01': (question) => {
    const f = (x) => x ** 3 - 6 * x ** 2 - 15 * x + 4;
    return judgeChoices(question, ([x]) => isStrictLocalMaximum(f, x));
  },

  'unconstrained-optimization-02': () =>
    findMinimumOnSquare((x, y) => 2 * x * x + 2 * x * y + y * y - 10 * x - 6 * y + 20, 20),

  'unconstrained-optimization-03': (question) =>
    judgeChoiceTexts(question, (text) => {
      const f = (x) => readChoiceValues(text, { x })[0];
      return listEvenlySpaced(-7, 7, 57).every((x) => f(x) <= (f(x - 0.25) + f(x + 0.25)) / 2);
    }),

  'unconstrained-optimization-04': (question) => {
    const f = (x, y) => x ** 2 + x * y + 2 * y ** 2;
    return matchChoices(question, takeDescentStep(f, [2, 1], 0.1));
  },

  'unconstrained-optimization-05': (question) => {
    const f = (x) => x + 8 / x;
    const bracket = reduceGoldenBracket(f, reduceGoldenBracket(f, [1, 6]));
    return matchChoices(question, bracket, { tolerance: 1e-3 });
  },

  'unconstrained-optimization-06': () => {
    const evaluatedPoints = new Set();
    function evaluateAndRecord(x) {
      evaluatedPoints.add(x.toFixed(9));
      return (x - 1) ** 2;
    }
    let bracket = [0, 4];
    while (bracket[1] - bracket[0] > 0.05) {
      bracket = reduceGoldenBracket(evaluateAndRecord, bracket);
    }
    return evaluatedPoints.size;
  },

  'unconstrained-optimization-07': () => {
    const f = (x, y) => x * x * y + y * y - 4 * y;
    return {
      A: classifyPoint(f, [0, 2]) === 'minimum',
      B: classifyPoint(f, [-2, 0]) === 'saddle',
      C: classifyPoint(f, [2, 0]) === 'maximum',
      D: isClose(findMinimumOnSquare(f, 10), -4),
    };
  },

  'unconstrained-optimization-08': (question) => {
    const directions = listTuples(listIntegers(-4, 4), 2);
    // The curvature of a quadratic is constant, so chords centred on the origin suffice.
    const matches = listEvenlySpaced(-20, 20, 161).filter((k) => {
      const f = (x, y) => 2 * x ** 2 + k * x * y + 8 * y ** 2 - 5 * x;
      return directions.every(([x, y]) => f(0, 0) <= (f(x, y) + f(-x, -y)) / 2);
    });
    return matchChoices(question, [matches[0], matches.at(-1)]);
  },

  'unconstrained-optimization-09': () => {
    const f = (x, y) => x ** 4 + x * y + y ** 2;
    const start = [1, 1];
    const hessian = computeJacobian((...point) => computeGradient(f, point), start);
    const [x] = subtract(start, lusolve(hessian, computeGradient(f, start)).flat());
    return x;
  },

  'unconstrained-optimization-10': () => {
    const f = (x, y) => x ** 2 + 3 * y ** 2;
    let point = [4, 1];
    let velocity = [0, 0];
    for (let iteration = 0; iteration < 2; iteration += 1) {
      velocity = subtract(multiply(0.5, velocity), multiply(0.1, computeGradient(f, point)));
      point = add(point, velocity);
    }
    return f(...point);
  },

  'unconstrained-optimization-11': () => {
    const f = (x, y, z) => 2 * (x ** 2 + y ** 2 + z ** 2) - 3 * (x * y + y * z + z * x);
    const kind = classifyPoint(f, [0, 0, 0]);
    return {
      A: kind === 'minimum',
      B: kind === 'maximum',
      C: kind === 'non-stationary',
      D: kind === 'saddle',
    };
  },

  'unconstrained-optimization-12': () => {
    const f = (x, y) => 2 * x ** 2 - 2 * x * y + 3 * y ** 2 - 4 * x - 2 * y;
    return findMinimum((stepSize) => f(...takeDescentStep(f, [0, 0], stepSize)), 0, 5).value;
  },

  'unconstrained-optimization-13': (question) => {
    const f = (x, y) => 3 * x ** 2 + 4 * x * y + 3 * y ** 2;
    const unitPoints = listEvenlySpaced(0, Math.PI, 13).map((t) => [Math.cos(t), Math.sin(t)]);
    function computeLargestGrowth(stepSize) {
      const nextPoints = unitPoints.map((point) => takeDescentStep(f, point, stepSize));
      return Math.max(...nextPoints.map((point) => Math.hypot(...point)));
    }
    return matchChoices(
      question,
      findRoot((stepSize) => computeLargestGrowth(stepSize) - 1, 0.01, 2),
    );
  },

  'unconstrained-optimization-14': (question) =>
    judgeChoiceTexts(question, (text) => {
      const f = (x, y) => readChoiceValues(text, { x, y })[0];
      return classifyPoint(f, [0, 0]) === 'minimum';
    }),

  'unconstrained-optimization-15': () => {
    const f = (x, y) => (3 * x ** 2 + 8 * x * y) / (x ** 2 + 4 * y ** 2);
    return findMaximum((angle) => f(Math.cos(angle), Math.sin(angle)), 0, 2 * Math.PI).value;
  },
};
