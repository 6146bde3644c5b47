import { sum } from 'mathjs';

import { listBasicFeasibleSolutions } from '../../support/basicSolutions';
import { isClose } from '../../support/choices';
import { listEvenlySpaced, listTuples } from '../../support/enumeration';
import { buildDual, solveWithHighs } from '../../support/linearProgram';
import { classifyPoint } from '../../support/stationaryPoints';

function listConstraints({ rows, limits }) {
  return rows.map((row, index) => [row, '<=', limits[index]]);
}

/** Maximizes `objective`·x subject to `rows`·x ≤ `limits` and x ≥ 0. */
function solvePrimal(program) {
  return solveWithHighs('max', program.objective, listConstraints(program));
}

function solveDual(program) {
  const { objective, constraints } = buildDual(program.objective, listConstraints(program));
  return solveWithHighs('min', objective, constraints);
}

export const checks = {
  'gate-2021-ma-q23': async () => {
    const rows = [
      [2, 1],
      [-1, 1],
      [1, 1],
    ];
    const { value } = await solveDual({ objective: [2, 3], rows, limits: [6, 1, 3] });
    return value;
  },

  'gate-2021-ma-q24': () => {
    const rows = [
      [2, 3, 1, 0, 0],
      [-1, 1, 0, 1, 0],
      [-1, 2, 0, 0, 1],
    ];
    const solutions = listBasicFeasibleSolutions(rows, [12, 1, 3]);
    const [x1, , ...slacks] = solutions.find(([, x2]) => isClose(x2, 2));
    return x1 + sum(slacks);
  },

  'gate-2021-ma-q32': async () => {
    // The first two rows impose -5 ≤ z ≤ 12. The point (6, 0) is feasible and has z = 6.
    const programs = listTuples([-1, 0, 1], 2).map(([c2, a32]) => ({
      objective: [1, c2],
      rows: [
        [1, c2],
        [-1, -c2],
        [1, a32],
      ],
      limits: [12, 5, 8],
    }));
    const primals = await Promise.all(programs.map(solvePrimal));
    const duals = await Promise.all(programs.map(solveDual));
    const coordinateSums = await Promise.all(
      programs.map((program) => solvePrimal({ ...program, objective: [1, 1] })),
    );
    return {
      A: primals.some(({ status }) => status !== 'Optimal'),
      B: coordinateSums.some(({ status }) => status === 'Unbounded'),
      C: duals.some(({ value }) => value < 6),
      D: duals.some(({ status }) => status === 'Infeasible'),
    };
  },

  'gate-2021-ma-q39': () => {
    const f = (x, y) => 4 * x * y - 2 * x ** 2 - y ** 4;
    const kinds = listTuples(listEvenlySpaced(-3, 3, 25), 2).map((point) =>
      classifyPoint(f, point),
    );
    return {
      A: kinds.includes('maximum') && kinds.includes('saddle'),
      B: kinds.includes('minimum') && kinds.includes('saddle'),
      C: kinds.includes('maximum') && kinds.includes('minimum'),
      D: kinds.filter((kind) => kind === 'saddle').length >= 2,
    };
  },

  'gate-2021-ma-q55': async () => {
    // a = b = 1 is one choice for which the given point is optimal.
    const rows = [
      [2, 4, 1],
      [1, -1, 1],
      [2, 3, 5],
    ];
    const { point, value } = await solveDual({ objective: [4, 1, -3], rows, limits: [10, 3, 11] });
    expect(value).toBeCloseTo(4 * (11 / 3) + 2 / 3);
    return sum(point);
  },
};
