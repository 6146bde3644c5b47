import { multiply, trace } from 'mathjs';

import { matchChoices } from '../../support/choices';
import { listEvenlySpaced, listTuples } from '../../support/enumeration';
import { solveWithHighs } from '../../support/linearProgram';
import { classifyPoint } from '../../support/stationaryPoints';

export const checks = {
  'gate-2024-ma-q25': async (question) => {
    const constraints = [
      [[2, 1], '<=', 2],
      [[1, 1], '>=', 1],
    ];
    const { value } = await solveWithHighs('min', [5, 2], constraints);
    return matchChoices(question, value);
  },

  'gate-2024-ma-q34': () => {
    const products = listTuples(listEvenlySpaced(0.1, 10, 100), 2).map(([x, y]) => {
      const z = (12 - x * y) / (x + y);
      return x * y * z;
    });
    return Math.max(...products);
  },

  'gate-2024-ma-q39': () => {
    function computeTraceOfSquare(a, b, c, d) {
      const matrix = [
        [a, b],
        [c, d],
      ];
      return trace(multiply(matrix, matrix));
    }
    const kind = classifyPoint(computeTraceOfSquare, [0, 0, 0, 0]);
    return {
      A: kind === 'minimum',
      B: kind === 'maximum',
      C: kind === 'saddle',
      D: kind === 'non-stationary',
    };
  },

  'gate-2024-ma-q58': async () => {
    const constraints = [
      [[5, -2, 6], '<=', 20],
      [[10, 4, -6], '<=', 30],
    ];
    const { value } = await solveWithHighs('max', [10, 6, -8], constraints);
    return value;
  },
};
