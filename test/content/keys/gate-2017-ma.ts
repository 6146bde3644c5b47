import { isClose } from '../../support/choices';
import {
  listCorners,
  solveTransportationWithHighs,
  solveWithHighs,
} from '../../support/linearProgram';

export const checks = {
  'gate-2017-ma-q24': async () => {
    const constraints = [
      [[1, 1], '<=', 8],
      [[2, 3], '>=', 18],
      [[1, 0], '>=', 6],
    ];
    const { status, value } = await solveWithHighs('max', [4, 6], constraints, { free: [1] });
    const corners = listCorners(constraints);
    const optimumCount = corners.filter(([x, y]) => isClose(4 * x + 6 * y, value)).length;
    return {
      A: status !== 'Optimal',
      B: corners.length === 1 && optimumCount === 1,
      C: corners.length > 1 && optimumCount === 1,
      D: optimumCount > 1,
    };
  },

  'gate-2017-ma-q54': async () => {
    const costs = [
      [4, 3, 6],
      [7, 10, 5],
      [8, 9, 7],
    ];
    const { value } = await solveTransportationWithHighs(costs, [20, 30, 50], [10, 30, 60]);
    return value;
  },
};
