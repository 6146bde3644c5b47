import { abs, add, complex, diag, evaluate, exp, inv, multiply, norm, subtract } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  differentiateTwice,
  findMinimum,
  findRoot,
  integrateFunction,
} from '../../support/numerics';
import { integrateAlongPath } from '../../support/parametricIntegrals';

export const checks = {
  'gate-2024-xe-q11': (question) => {
    const harmonicCount = 400;
    // Convolution with the Dirichlet kernel gives the partial sum. f is zero on [0, π).
    function computePartialSum(x) {
      const getKernel = (t) => Math.sin((harmonicCount + 0.5) * t) / Math.sin(t / 2);
      return (
        integrateFunction((t) => (Math.PI + t) * getKernel(x - t), -Math.PI, 0, 2000) /
        (2 * Math.PI)
      );
    }
    const total = computePartialSum(-Math.PI / 2) + computePartialSum(0);
    return matchChoices(question, total, { tolerance: 0.01 });
  },

  'gate-2024-xe-q12': (question) => {
    const quadratics = listTuples(listIntegers(-4, 4), 2).map(
      ([b, c]) =>
        (x) =>
          x ** 2 + b * x + c,
    );
    function solvesEquation(y, k) {
      return [0, 1, 2].every((x) => {
        const leftSide =
          (2 + x ** 2) * differentiateTwice(y, x) + x * differentiateFunction(y, x) - k * y(x);
        return isClose(leftSide, 0, 1e-4);
      });
    }
    const solution = quadratics.find((y) =>
      listIntegers(-10, 10).some((k) => solvesEquation(y, k)),
    );
    return matchChoices(question, (2 * integrateFunction(solution, 0, 1)) / solution(1));
  },

  'gate-2024-xe-q13': () => {
    const outcomes = listTuples([true, true, false], 4);
    const getProbability = (isEvent) => outcomes.filter(isEvent).length / outcomes.length;
    const isFirstOpen = (roads) => roads[0] && roads[1];
    const isSecondOpen = (roads) => roads[2] && roads[3];
    const first = getProbability(isFirstOpen);
    const union = getProbability((roads) => isFirstOpen(roads) || isSecondOpen(roads));
    const intersection = getProbability((roads) => isFirstOpen(roads) && isSecondOpen(roads));
    return {
      A: isClose(union, 56 / 81),
      B: isClose(union, 8 / 9),
      C: !isClose(intersection / getProbability(isSecondOpen), first) && isClose(first, 4 / 9),
      D: intersection === 0,
    };
  },

  'gate-2024-xe-q14': (question) => {
    const f = (t) => t ** 2 * (1 + t);
    const x = 0.4;
    const h = 1e-3;
    const theta = findRoot(
      (value) => f(x) + h * differentiateFunction(f, x + value * h) - f(x + h),
      0,
      1,
    );
    return matchChoices(question, theta, { tolerance: 1e-3 });
  },

  'gate-2024-xe-q15': () => {
    const matrix = [
      [2, 1, -3],
      [0, 3, 5],
      [0, 0, 4],
    ];
    return listIntegers(-30, 30)
      .filter((k) => k !== 0)
      .find((k) => {
        const scope = { A: matrix, I: diag([1, 1, 1]), k };
        const rightSide = evaluate('(A^2 - 9 * A) / (2 * k) + (13 / k) * I', scope);
        return isClose(norm(subtract(rightSide, inv(matrix)), 'fro'), 0);
      });
  },

  'gate-2024-xe-q16': () => {
    // t·e^(2t) solves (D − 2)²y = 0, so with t = ln x it must solve the original equation.
    const y = (s) => Math.log(s) * Math.exp(2 * Math.log(s));
    const x = 2;
    const derivativeTerms = x ** 2 * differentiateTwice(y, x) - 3 * x * differentiateFunction(y, x);
    return findRoot((k) => derivativeTerms + (k + 2) * y(x), -50, 50);
  },

  'gate-2024-xe-q17': () => {
    const f = (x) => Math.exp(-(x ** 2));
    const step = 1 / 8;
    return sumBy(
      listIntegers(0, 3),
      (index) => (step * (f(index * step) + f((index + 1) * step))) / 2,
    );
  },

  'gate-2024-xe-q18': () => {
    const points = [complex(0.5, 1), complex(-1, 2), complex(2, -0.3)];
    const { x: shift } = findMinimum((y) => abs(subtract(exp(complex(0, y)), 1)), 1, 10);
    const isPeriodic = points.every((z) => isClose(exp(add(z, complex(0, shift))), exp(z)));
    const hasArgument = (value, phi) =>
      isClose(multiply(abs(value), complex({ r: 1, phi })), value);
    return {
      A: isPeriodic,
      B: !isPeriodic,
      C: points.every((z) => isClose(abs(exp(z)), 1)),
      D: points.every((z) =>
        listIntegers(-2, 2).every((n) => hasArgument(exp(z), z.im + n * Math.PI)),
      ),
    };
  },

  'gate-2024-xe-q20': () => {
    function computeDoubleIntegral(alpha) {
      const integrateOverY = (x) =>
        integrateFunction((y) => Math.exp(y ** 3), Math.sqrt(x / alpha), 1, 4);
      return integrateFunction(integrateOverY, 0, alpha, 40);
    }
    return findRoot((alpha) => computeDoubleIntegral(alpha) - (Math.E - 1), 0.1, 20);
  },

  'gate-2024-xe-q21': () => {
    const field = (x, y) => [2 * x + y ** 2, 2 * x * y + 3 * y];
    const arcIntegral = integrateAlongPath(
      field,
      (t) => [Math.cos(t), Math.sin(t)],
      0,
      Math.PI / 2,
    );
    const chordIntegral = integrateAlongPath(field, (t) => [1 - t, t], 0, 1);
    return 2 * (arcIntegral ** 2 + 3 * chordIntegral ** 2);
  },
};
