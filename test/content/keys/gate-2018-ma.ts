import { listEvenlySpaced } from '../../support/enumeration';
import {
  listCorners,
  NON_NEGATIVE_XY,
  solveTransportationWithHighs,
} from '../../support/linearProgram';

export const checks = {
  'gate-2018-ma-q39': () => {
    const constraints = [
      [[2, 1], '<=', 6],
      [[-1, 1], '<=', 1],
      [[1, 1], '<=', 4],
    ];
    const corners = listCorners([...constraints, ...NON_NEGATIVE_XY]);
    const otherCorners = corners.filter(([x, y]) => x !== 3 || y !== 0);
    const alphas = listEvenlySpaced(-6, 6, 49).filter((alpha) =>
      otherCorners.every(([x, y]) => alpha * x + y < alpha * 3),
    );
    return {
      A: alphas.every((alpha) => alpha < -2),
      B: alphas.every((alpha) => alpha > -2 && alpha < 1),
      C: alphas.every((alpha) => alpha > 1 && alpha < 2),
      D: alphas.every((alpha) => alpha > 2),
    };
  },

  'gate-2018-ma-q55': async () => {
    const costs = [
      [1, 3, 5, 8],
      [2, 5, 6, 7],
    ];
    const { value } = await solveTransportationWithHighs(costs, [6, 5], [1, 2, 3, 5]);
    return value;
  },
};
