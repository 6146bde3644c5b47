import { solveWithHighs } from '../../support/linearProgram';
import { classifyPoint } from '../../support/stationaryPoints';
import {
  computeLeastCostMethodCost,
  computeNorthWestCornerCost,
} from '../../support/transportationStarts';

export const checks = {
  'gate-2023-ma-q11': () => {
    const f = (x, y) => x ** 2 - 1.5 * x * y ** 2;
    const g = (x, y) => 4 * x ** 4 - 5 * x ** 2 * y + y ** 2;
    const isSaddleOfF = classifyPoint(f, [0, 0]) === 'saddle';
    const isSaddleOfG = classifyPoint(g, [0, 0]) === 'saddle';
    return {
      A: isSaddleOfF && isSaddleOfG,
      B: !isSaddleOfF && isSaddleOfG,
      C: isSaddleOfF && !isSaddleOfG,
      D: !isSaddleOfF && !isSaddleOfG,
    };
  },

  'gate-2023-ma-q25': async () => {
    const constraints = [
      [[1, -1], '<=', 1],
      [[1, 1], '>=', 3],
    ];
    const { value } = await solveWithHighs('min', [3, 4], constraints);
    return value;
  },

  'gate-2023-ma-q57': () => {
    const costs = [
      [13, 8, 12, 9],
      [10, 7, 5, 20],
      [3, 19, 5, 12],
      [4, 9, 7, 15],
      [14, 0, 1, 7],
    ];
    const supply = [20, 10, 50, 30, 40];
    const demand = [60, 10, 20, 60];
    return (
      computeNorthWestCornerCost(costs, supply, demand) -
      computeLeastCostMethodCost(costs, supply, demand)
    );
  },

  'gate-2023-ma-q65': async () => {
    const constraints = [
      [[1, 2, 1], '<=', 44],
      [[1, 0, 2], '<=', 48],
      [[1, 4, 0], '<=', 52],
    ];
    const { value } = await solveWithHighs('max', [3, 2, 5], constraints);
    return value;
  },
};
