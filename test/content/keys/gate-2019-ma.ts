import { deepEqual, multiply, subtract, sum, transpose } from 'mathjs';

import { listBasicFeasibleSolutions } from '../../support/basicSolutions';
import { isClose } from '../../support/choices';
import { listIntegers, listPermutations, listTuples, sumBy } from '../../support/enumeration';
import { isFeasiblePoint, solveWithHighs } from '../../support/linearProgram';
import { computeRank } from '../../support/matrices';
import { classifyPoint } from '../../support/stationaryPoints';

async function solvePrimalAndDual(beta) {
  const primalConstraints = [
    [[-1, 2], '<=', 4],
    [[3, beta], '<=', 6],
  ];
  const dualConstraints = [
    [[-1, 3], '>=', 2],
    [[2, beta], '>=', 4],
  ];
  return {
    primal: await solveWithHighs('max', [2, 4], primalConstraints),
    dual: await solveWithHighs('min', [4, 6], dualConstraints),
    dualConstraints,
  };
}

export const checks = {
  'gate-2019-ma-q1': async () => {
    // One row per source, then one per destination. Every supply and demand is 1.
    const rows = [
      [1, 1, 1, 0, 0, 0, 0, 0, 0],
      [0, 0, 0, 1, 1, 1, 0, 0, 0],
      [0, 0, 0, 0, 0, 0, 1, 1, 1],
      [1, 0, 0, 1, 0, 0, 1, 0, 0],
      [0, 1, 0, 0, 1, 0, 0, 1, 0],
      [0, 0, 1, 0, 0, 1, 0, 0, 1],
    ];
    const limits = [1, 1, 1, 1, 1, 1];
    // With these costs, non-negative dual variables cannot reach the primal optimum.
    const costs = [1, 2, 2, 2, 9, 9, 2, 9, 9];
    const primalConstraints = rows.map((row, index) => [row, '=', limits[index]]);
    const dualConstraints = transpose(rows).map((column, index) => [column, '<=', costs[index]]);
    const primal = await solveWithHighs('min', costs, primalConstraints);
    const freeDual = await solveWithHighs('max', limits, dualConstraints, {
      free: listIntegers(0, 5),
    });
    const nonNegativeDual = await solveWithHighs('max', limits, dualConstraints);
    return {
      A: primal.status === 'Unbounded',
      B: costs.length - computeRank(rows) !== 4,
      C: !isClose(freeDual.value, primal.value) || isClose(nonNegativeDual.value, primal.value),
      D: listBasicFeasibleSolutions(rows.slice(1), limits.slice(1)).length > 5,
    };
  },

  'gate-2019-ma-q9': () => {
    const f = (x, y) => x ** 6 - 2 * x ** 2 * y - x ** 4 * y + 2 * y ** 2;
    const kind = classifyPoint(f, [0, 0]);
    return {
      A: kind === 'maximum',
      B: kind === 'minimum',
      C: kind === 'saddle',
      D: kind === 'non-stationary',
    };
  },

  'gate-2019-ma-q23': () => {
    const rows = [
      [3, 1, 2, -1],
      [1, 1, 1, -2],
    ];
    const totals = listIntegers(-20, 20).flatMap((a) =>
      listBasicFeasibleSolutions(rows, [a, 3])
        .filter(([x1, , x3]) => isClose(x1, 1) && isClose(x3, 0))
        .map(([, b, , c]) => a + b + c),
    );
    expect(totals).toHaveLength(1);
    return totals[0];
  },

  'gate-2019-ma-q26': async ({ choices }) => {
    const programs = await Promise.all([0, 0.5, 1, 2, 3, 5, 20].map(solvePrimalAndDual));
    const statements = {
      I: programs.every(({ primal }) => primal.status === 'Optimal'),
      II: programs.some(({ dual }) => dual.status === 'Infeasible'),
      III: programs
        .filter(({ dualConstraints }) => isFeasiblePoint([1, 2], dualConstraints))
        .every(({ primal }) => primal.value <= 16),
      IV: programs
        .filter(({ primal }) => isClose(primal.point[0], 0.5))
        .every(({ dual }) => isClose(dual.value, 10)),
    };
    const trueNumerals = Object.keys(statements).filter((numeral) => statements[numeral]);
    return Object.fromEntries(
      choices.map(({ key, text }) => [key, text.match(/[IV]+/g).join() === trueNumerals.join()]),
    );
  },

  'gate-2019-ma-q48': () => {
    const costs = [
      [5, 8, 6, 10],
      [2, 5, 4, 8],
      [6, 7, 6, 9],
      [6, 9, 8, 10],
    ];
    const assignments = listPermutations([0, 1, 2, 3]).filter((jobs) => jobs[1] === 3);
    const totals = assignments.map((jobs) => sumBy(jobs, (job, person) => costs[person][job]));
    return Math.min(...totals);
  },

  'gate-2019-ma-q52': () => {
    const tableau = [
      [0, 1, 2, -1, 6],
      [1, 0, -1, 1, 2],
    ];
    const constants = listTuples(listIntegers(0, 12), 3).find(([alpha, beta, gamma]) => {
      const rows = [
        [beta, 1, 1, 0, 8],
        [2, 1, 0, 1, gamma],
      ];
      const basis = rows.map(([x1, x2]) => [x2, x1]);
      const reducedCosts = subtract(multiply([3, alpha], tableau).slice(0, 4), [alpha, 3, 0, 0]);
      return deepEqual(multiply(basis, tableau), rows) && deepEqual(reducedCosts, [0, 0, 2, 1]);
    });
    return sum(constants);
  },
};
