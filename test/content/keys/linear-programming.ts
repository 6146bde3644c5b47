import {
  isClose,
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { listEvenlySpaced, listIntegers, listTuples } from '../../support/enumeration';
import {
  isFeasiblePoint,
  listCorners,
  NON_NEGATIVE_XY,
  solveWithHighs,
} from '../../support/linearProgram';

async function findOptimalValue(...program) {
  const { value } = await solveWithHighs(...program);
  return value;
}

export const checks = {
  'linear-programming-01': async (question) => {
    const constraints = [
      [[1, 0], '<=', 5],
      [[0, 1], '<=', 6],
      [[2, 1], '<=', 12],
    ];
    return matchChoices(question, await findOptimalValue('max', [4, 3], constraints));
  },

  'linear-programming-02': (question) => {
    const constraints = [
      [[1, 2], '<=', 10],
      [[3, 1], '>=', 6],
      [[1, -1], '<=', 2],
    ];
    return judgeChoices(question, (point) => isFeasiblePoint(point, constraints));
  },

  'linear-programming-03': (question) => {
    const blends = listTuples(listIntegers(1, 20), 2);
    return judgeChoiceTexts(question, (text) => {
      const [, leftSide, relation] = text.match(/\$(.+)\\([gl]e)0\$/);
      return blends.every(([x, y]) => {
        const [value] = readChoiceValues(`$${leftSide}$`, { x, y });
        const isAllowed = relation === 'ge' ? value >= 0 : value <= 0;
        const hasEnoughCopper = 100 * x >= 30 * (x + y);
        return isAllowed === hasEnoughCopper;
      });
    });
  },

  'linear-programming-04': () => {
    const constraints = [
      [[1, 1], '<=', 6],
      [[1, 0], '<=', 4],
      [[0, 1], '<=', 5],
      [[1, 2], '<=', 14],
    ];
    return listCorners([...constraints, ...NON_NEGATIVE_XY]).length;
  },

  'linear-programming-05': () => {
    const constraints = [
      [[2, 1], '>=', 8],
      [[1, 3], '>=', 9],
    ];
    return findOptimalValue('min', [6, 5], constraints);
  },

  'linear-programming-06': async () => {
    const constraints = [
      [[1, -1], '<=', 1],
      [[-2, 1], '<=', 2],
    ];
    const { status, value } = await solveWithHighs('max', [2, 1], constraints);
    const corners = listCorners([...constraints, ...NON_NEGATIVE_XY]);
    const optimumCount = corners.filter(([x, y]) => isClose(2 * x + y, value)).length;
    return {
      A: status === 'Optimal' && optimumCount === 1,
      B: status === 'Unbounded',
      C: status === 'Infeasible',
      D: status === 'Optimal' && optimumCount > 1,
    };
  },

  'linear-programming-07': async (question) => {
    const constraints = [
      [[1, 2], '<=', 8],
      [[1, 0], '<=', 4],
      [[0, 1], '<=', 3],
    ];
    const maximum = await findOptimalValue('max', [2, 4], constraints);
    return judgeChoices(question, ([x, y]) => {
      return isFeasiblePoint([x, y], constraints) && isClose(2 * x + 4 * y, maximum);
    });
  },

  'linear-programming-08': () => {
    const constraints = [
      [[1, 1], '=', 7],
      [[2, -1], '<=', 4],
      [[0, 1], '<=', 6],
    ];
    return findOptimalValue('max', [4, 2], constraints);
  },

  'linear-programming-09': (question) => {
    const demands = [
      [[2, 1], '>=', 10],
      [[1, 3], '>=', 15],
    ];
    const leastCapacity = listEvenlySpaced(0, 20, 201).find((capacity) => {
      const constraints = [[[1, 1], '<=', capacity], ...demands, ...NON_NEGATIVE_XY];
      return listCorners(constraints).length > 0;
    });
    return matchChoices(question, leastCapacity);
  },

  'linear-programming-11': () => {
    const constraints = [
      [[6, 4], '<=', 25],
      [[1, 3], '<=', 10],
    ];
    return findOptimalValue('max', [5, 4], constraints, { integer: [0, 1] });
  },

  'linear-programming-12': (question) => {
    const corners = listCorners([[[1, 1], '<=', 5], [[2, 1], '<=', 8], ...NON_NEGATIVE_XY]);
    const prices = listEvenlySpaced(-20, 20, 161).filter((price) => {
      const candidateValue = price * 3 + 4 * 2;
      return corners.every(([x, y]) => price * x + 4 * y <= candidateValue);
    });
    return matchChoices(question, [prices[0], prices.at(-1)]);
  },

  'linear-programming-13': () => {
    // The third variable is the batch count, bounded by each output.
    const constraints = [
      [[1, 1, 0], '<=', 6],
      [[3, 1, -1], '>=', 0],
      [[1, 2, -1], '>=', 0],
    ];
    return findOptimalValue('max', [0, 0, 1], constraints);
  },

  'linear-programming-14': async (question) => {
    const constraints = [
      [[1, 1], '>=', 2],
      [[1, -1], '<=', 6],
    ];
    const minimum = await findOptimalValue('min', [1, 2], constraints, { free: [1] });
    return matchChoices(question, minimum);
  },

  'linear-programming-15': async () => {
    const first = [[1, 1], '<=', 5];
    const second = [[2, 1], '<=', 7];
    const third = [[1, 2], '<=', 8];
    const constraints = [first, second, third];
    const { value, point } = await solveWithHighs('max', [3, 2], constraints);
    const cornersWithoutFirst = listCorners([second, third, ...NON_NEGATIVE_XY]);
    return {
      A: constraints.every(([[a, b], , limit]) => isClose(a * point[0] + b * point[1], limit)),
      B: cornersWithoutFirst.every((corner) => isFeasiblePoint(corner, [first])),
      C: isClose(await findOptimalValue('max', [3, 2], [first, third]), value),
      D: (await findOptimalValue('max', [3, 2], [first, second])) > value + 1e-6,
    };
  },
};
