import { add, identity, multiply, pow } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { findRoot, solveOde } from '../../support/numerics';

// Contains exactly one root of every implicit step equation in this file.
const IMPLICIT_BRACKET = [-1, 10];

function takeEulerStep(f, x, y, h) {
  return y + h * f(x, y);
}

/** Uses the Shu–Osher form: the mean of `y` and the result of two Euler steps. */
function takeHeunStep(f, x, y, h) {
  return (y + takeEulerStep(f, x + h, takeEulerStep(f, x, y, h), h)) / 2;
}

function takeRk4Step(f, x, y, h) {
  const [nextY] = solveOde((time, [value]) => [f(time, value)], x, [y], x + h, 1);
  return nextY;
}

function takeBackwardEulerStep(f, x, y, h) {
  return findRoot((nextY) => y + h * f(x + h, nextY) - nextY, ...IMPLICIT_BRACKET);
}

/** Composes an explicit half step with an implicit half step. */
function takeTrapezoidalStep(f, x, y, h) {
  return takeBackwardEulerStep(f, x + h / 2, takeEulerStep(f, x, y, h / 2), h / 2);
}

/** Lists `y0` followed by the value after each of `stepCount` steps of size `h`. */
function listIterates(takeStep, { f, x0 = 0, y0 }, h, stepCount) {
  const iterates = [y0];
  for (let index = 0; index < stepCount; index += 1) {
    iterates.push(takeStep(f, x0 + index * h, iterates[index], h));
  }
  return iterates;
}

export const checks = {
  'ode-solvers-01': () => {
    const problem = { f: (x, y) => x ** 2 - y, x0: 1, y0: 2 };
    return listIterates(takeEulerStep, problem, 0.5, 2).at(-1);
  },

  'ode-solvers-02': (question) => {
    const problem = { f: (x, y) => x - y, y0: 1 };
    const [exactValue] = solveOde((x, [y]) => [problem.f(x, y)], 0, [problem.y0], 1);
    function computeError(stepCount) {
      return listIterates(takeHeunStep, problem, 1 / stepCount, stepCount).at(-1) - exactValue;
    }
    return matchChoices(question, computeError(10) / computeError(40), { tolerance: 0.1 });
  },

  'ode-solvers-03': (question) => {
    const problem = { f: (_x, y) => -8 * y, y0: 1 };
    function computeFinalMagnitude(h) {
      return Math.abs(listIterates(takeEulerStep, problem, h, 50).at(-1));
    }
    const stepLimit = findRoot((h) => computeFinalMagnitude(h) - problem.y0, 0.01, 5);
    return matchChoices(question, stepLimit);
  },

  'ode-solvers-04': (question) => {
    const f = (x, y) => 2 * x - y ** 2;
    return matchChoices(question, takeHeunStep(f, 0, 2, 0.2));
  },

  'ode-solvers-05': () => takeRk4Step((x, y) => 1 + x * y, 0, 1, 0.4),

  'ode-solvers-06': (question) =>
    judgeChoiceTexts(question, (text) => {
      const f = (x, y) => readChoiceValues(text, { x, y })[0];
      return [0.25, 0.5, 1].every((h) => {
        const [exactValue] = solveOde((x, [y]) => [f(x, y)], 0, [1], h, 20);
        return isClose(takeHeunStep(f, 0, 1, h), exactValue);
      });
    }),

  'ode-solvers-07': () => {
    function computeEstimate(k) {
      const problem = { f: (x, y) => k * y + 2 * x, y0: 4 };
      return listIterates(takeEulerStep, problem, 0.5, 2).at(-1);
    }
    return findRoot((k) => computeEstimate(k) - 25.5, 0, 100);
  },

  'ode-solvers-08': (question) => {
    const systemMatrix = [
      [0, 1],
      [-5, -2],
    ];
    const stepMatrix = add(identity([2]), multiply(0.1, systemMatrix));
    const [y] = multiply(pow(stepMatrix, 3), [1, 2]);
    return matchChoices(question, y);
  },

  'ode-solvers-09': () => {
    const problem = { f: (x, y) => x - y ** 2, y0: 2 };
    return listIterates(takeBackwardEulerStep, problem, 0.5, 2).at(-1);
  },

  'ode-solvers-10': () => {
    const problem = { f: (_x, y) => -10 * y, y0: 1 };
    function convergesToZero(takeStep) {
      return isClose(listIterates(takeStep, problem, 0.25, 100).at(-1), 0);
    }
    function alternatesInSign(takeStep) {
      const iterates = listIterates(takeStep, problem, 0.25, 6);
      return iterates.every((y, index) => Math.sign(y) === (-1) ** index);
    }
    return {
      A: convergesToZero(takeHeunStep),
      B: convergesToZero(takeRk4Step),
      C: alternatesInSign(takeBackwardEulerStep),
      D: alternatesInSign(takeTrapezoidalStep),
    };
  },
};
