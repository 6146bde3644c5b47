import { im, lusolve, polynomialRoot } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listEvenlySpaced } from '../../support/enumeration';
import { judgeFunctionChoices } from '../../support/functionChoices';
import {
  differentiateFunction,
  differentiateTwice,
  findMinimum,
  solveOde,
} from '../../support/numerics';

/** An equation is y'' + damping·y' + stiffness·y = getForcing(x). */
function computeAcceleration({ damping, stiffness, getForcing = () => 0 }, x, [y, slope]) {
  return getForcing(x) - damping * slope - stiffness * y;
}

/** Returns [y, y'] at `endX`, starting from `initialState` at x = 0. */
function integrateEquation(equation, initialState, endX, stepCount) {
  function getSlopes(x, state) {
    return [state[1], computeAcceleration(equation, x, state)];
  }
  return solveOde(getSlopes, 0, initialState, endX, stepCount);
}

function solvesEquation(f, equation) {
  return [0.1, 0.4, 0.7].every((x) => {
    const expected = computeAcceleration(equation, x, [f(x), differentiateFunction(f, x)]);
    return isClose(differentiateTwice(f, x), expected, 1e-4);
  });
}

export const checks = {
  'second-order-odes-01': (question) =>
    judgeFunctionChoices(question, ['x', 'A', 'B'], (f) => {
      const basisFunctions = [(x) => f(x, 1, 0), (x) => f(x, 0, 1)];
      return basisFunctions.every((basis) => solvesEquation(basis, { damping: 2, stiffness: 10 }));
    }),

  'second-order-odes-02': () =>
    listEvenlySpaced(0, 30, 301).find((damping) =>
      polynomialRoot(18, damping, 2).every((root) => im(root) === 0),
    ),

  'second-order-odes-03': (question) =>
    judgeFunctionChoices(question, ['x'], (f) => solvesEquation(f, { damping: -1, stiffness: -6 })),

  'second-order-odes-04': (question) => {
    const equation = { damping: 1, stiffness: -12, getForcing: (x) => 14 * Math.exp(3 * x) };
    return judgeFunctionChoices(question, ['x'], (f) => solvesEquation(f, equation));
  },

  'second-order-odes-05': () => {
    const equation = { damping: 6, stiffness: 9 };
    return findMinimum((t) => integrateEquation(equation, [1, -7], t, 40)[0], 0, 5).value;
  },

  'second-order-odes-06': (question) => {
    function getSlopes(x, [y, slope]) {
      return [slope, -(3 * x * slope + y) / (x * x)];
    }
    return matchChoices(question, solveOde(getSlopes, 1, [1, 2], Math.E)[0]);
  },

  'second-order-odes-07': () => {
    const solutions = [(x) => x * x, Math.exp];
    const [[p]] = lusolve(
      solutions.map((f) => [differentiateFunction(f, 4), f(4)]),
      solutions.map((f) => -differentiateTwice(f, 4)),
    );
    return p;
  },

  'second-order-odes-08': () => {
    function simulateAmplitude(frequency) {
      const equation = {
        damping: 2,
        stiffness: 10,
        getForcing: (t) => 15 * Math.cos(frequency * t),
      };
      const [y, slope] = integrateEquation(equation, [0, 0], 12, 400);
      return Math.hypot(y, slope / frequency);
    }
    return Math.max(...listEvenlySpaced(0.025, 6, 240).map(simulateAmplitude));
  },

  'second-order-odes-09': (question) => {
    const equation = {
      damping: 4,
      stiffness: 4,
      getForcing: (x) => Math.exp(-2 * x) / (1 + x) ** 2,
    };
    return matchChoices(question, integrateEquation(equation, [0, 0], 1)[0]);
  },

  'second-order-odes-10': () => {
    const equation = { damping: 0, stiffness: 4, getForcing: (x) => 8 * x };
    // y(length) is an affine function of y'(0), so two initial slopes determine it.
    function countSolutions(length, endValue) {
      const [firstEndValue, secondEndValue] = [0, 1].map(
        (slope) => integrateEquation(equation, [0, slope], length)[0],
      );
      if (!isClose(firstEndValue, secondEndValue)) {
        return 1;
      }
      return isClose(firstEndValue, endValue) ? Infinity : 0;
    }
    return {
      A: countSolutions(Math.PI / 4, 0) === 1,
      B: countSolutions(Math.PI, 2 * Math.PI) === Infinity,
      C: countSolutions(Math.PI / 2, 0) === Infinity,
      D: countSolutions(Math.PI, Math.PI) === 0,
    };
  },
};
