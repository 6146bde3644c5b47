import { dot } from 'mathjs';

import { isClose } from '../../support/choices';
import {
  listEvenlySpaced,
  listIntegers,
  listPermutations,
  listTuples,
  sumBy,
} from '../../support/enumeration';
import { isFeasiblePoint, solveWithHighs } from '../../support/linearProgram';
import { findMaximum, findMinimum } from '../../support/numerics';
import { computeNorthWestCornerCost } from '../../support/transportationStarts';

export const checks = {
  'gate-2022-ma-q31': () => findMaximum((y) => 49 - (10 - 3 * y) ** 2 - y ** 2, -20, 20).value,

  'gate-2022-ma-q32': () => {
    const f = (x, y) => x ** 2 + x * y + y ** 2 + 1 / x + 1 / y;
    // Coordinate descent from an asymmetric starting point.
    let [a, b] = [2, 0.2];
    for (let iteration = 0; iteration < 10; iteration += 1) {
      a = findMinimum((x) => f(x, b), 0.01, 5).x;
      b = findMinimum((y) => f(a, y), 0.01, 5).x;
    }
    return a ** 3 + b ** 3;
  },

  'gate-2022-ma-q48': () => {
    const dualConstraints = [
      [[1, 2], '>=', 5],
      [[2, -1], '>=', 12],
      [[1, 3], '>=', 0],
      [[1, 0], '>=', 0],
    ];
    const alphas = listEvenlySpaced(-5, 15, 81).filter((alpha) =>
      isFeasiblePoint([alpha, -1], dualConstraints),
    );
    return {
      A: alphas.every((alpha) => alpha < 3),
      B: alphas.every((alpha) => alpha >= 3 && alpha < 5.5),
      C: alphas.every((alpha) => alpha >= 5.5 && alpha < 7),
      D: alphas.every((alpha) => alpha >= 7),
    };
  },

  'gate-2022-ma-q55': async () => {
    const costs = [2, 3, 4];
    const limits = [4, 6];
    const primalConstraints = [
      [[1, 1, 1], '=', 4],
      [[1, 2, 0], '=', 6],
    ];
    const dualConstraints = [
      [[1, 1], '<=', 2],
      [[1, 2], '<=', 3],
      [[1, 0], '<=', 4],
    ];
    const primal = await solveWithHighs('min', costs, primalConstraints);
    const dual = await solveWithHighs('max', limits, dualConstraints, { free: [0, 1] });
    const primalPoints = listTuples(listIntegers(0, 4), 3).filter((x) =>
      isFeasiblePoint(x, primalConstraints),
    );
    const dualPoints = listTuples(listIntegers(-4, 4), 2).filter((y) =>
      isFeasiblePoint(y, dualConstraints),
    );
    const pairs = primalPoints.flatMap((x) =>
      dualPoints.map((y) => ({ primalValue: dot(costs, x), dualValue: dot(limits, y) })),
    );
    const equalPairs = pairs.filter(({ primalValue, dualValue }) => primalValue === dualValue);
    expect(equalPairs).not.toHaveLength(0);
    return {
      A: pairs.every(({ primalValue, dualValue }) => primalValue >= dualValue),
      B: equalPairs.length === pairs.length,
      C: equalPairs.every(({ primalValue }) => isClose(primalValue, primal.value)),
      D: equalPairs.every(({ dualValue }) => isClose(dualValue, dual.value)),
    };
  },

  'gate-2022-ma-q57': () => {
    const costs = [
      [10, 12, 8],
      [9, 15, 10],
      [15, 10, 9],
    ];
    const totals = listPermutations([0, 1, 2]).map((jobs) =>
      sumBy(jobs, (job, company) => costs[company][job]),
    );
    return Math.min(...totals);
  },

  'gate-2022-ma-q63': async () => {
    const constraints = [
      [[3, 2], '<=', 12],
      [[-1, 1], '<=', 1],
    ];
    const { value } = await solveWithHighs('max', [6, 5], constraints);
    return value;
  },

  'gate-2022-ma-q64': () => {
    const costs = [
      [1, 3, 1, 3],
      [2, 2, 4, 1],
      [2, 1, 1, 2],
    ];
    return computeNorthWestCornerCost(costs, [15, 25, 10], [10, 10, 10, 20]);
  },
};
