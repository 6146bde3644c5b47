import { dot, inv, multiply, transpose } from 'mathjs';

import { listBasicFeasibleSolutions } from '../../support/basicSolutions';
import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { listEvenlySpaced, listIntegers, listTuples } from '../../support/enumeration';
import {
  buildDual,
  isFeasiblePoint,
  listCorners,
  NON_NEGATIVE_XY,
  solveWithHighs,
} from '../../support/linearProgram';

function listOptimalCorners(sense, objective, constraints) {
  const corners = listCorners([...constraints, ...NON_NEGATIVE_XY]);
  const values = corners.map((corner) => dot(objective, corner));
  const optimum = sense === 'max' ? Math.max(...values) : Math.min(...values);
  return corners.filter((_, index) => isClose(values[index], optimum));
}

function listDualOptimalCorners(objective, constraints) {
  const dual = buildDual(objective, constraints);
  return listOptimalCorners('min', dual.objective, dual.constraints);
}

/** Reads each restriction such as "y_1\ge0" in `text` as a constraint on three variables. */
function readSignConstraints(text) {
  return [...text.matchAll(/y_(\d)\\([gl]e)0/g)].map(([, subscript, relation]) => [
    [0, 0, 0].with(Number(subscript) - 1, 1),
    relation === 'ge' ? '>=' : '<=',
    0,
  ]);
}

export const checks = {
  'simplex-duality-01': (question) => {
    const points = listTuples([0, 2, 4], 2);
    return judgeChoiceTexts(question, (text) =>
      points.every(([x, y]) => {
        const satisfiesConstraint = 2 * x - 3 * y <= -6;
        const hasSolution = listIntegers(0, 20).some((s) => satisfiesEquations(text, { x, y, s }));
        return hasSolution === satisfiesConstraint;
      }),
    );
  },

  'simplex-duality-02': async (question) => {
    const objective = [3, 5];
    const constraints = [
      [[1, -2], '<=', 2],
      [[2, 1], '<=', 6],
      [[1, 3], '<=', 12],
      [[1, 4], '<=', 20],
    ];
    const enteringIndex = objective.indexOf(Math.max(...objective));
    const nonBasicConstraint = [[1, 1].with(enteringIndex, 0), '=', 0];
    const { point } = await solveWithHighs('max', objective, [...constraints, nonBasicConstraint]);
    const bindingIndex = constraints.findIndex(([row, , limit]) => isClose(dot(row, point), limit));
    return judgeChoiceTexts(question, (text) => text === `$s_${bindingIndex + 1}$`);
  },

  'simplex-duality-03': (question) => {
    const constraints = [
      [[1, 1], '<=', 6],
      [[2, 1], '<=', 8],
    ];
    const dualConstraints = [...buildDual([4, 3], constraints).constraints, ...NON_NEGATIVE_XY];
    return judgeChoices(question, (point) => isFeasiblePoint(point, dualConstraints));
  },

  'simplex-duality-04': async () => {
    const limits = listIntegers(0, 25);
    const solutions = await Promise.all(
      limits.map((k) =>
        solveWithHighs(
          'max',
          [5, 8],
          [
            [[1, 1], '<=', 10],
            [[2, 1], '<=', 25],
            [[1, 2], '<=', k],
          ],
        ),
      ),
    );
    return limits.find((_, index) => isClose(solutions[index].value, 56));
  },

  'simplex-duality-05': () => {
    const matrix = [
      [1, 2, 1, 1],
      [2, 4, 1, 3],
    ];
    return listBasicFeasibleSolutions(matrix, [4, 6]).length;
  },

  'simplex-duality-06': async () => {
    const constraints = [
      [[2, 1, 1], '<=', 10],
      [[1, 2, 3], '<=', 12],
    ];
    const { value } = await solveWithHighs('max', [6, 2, 5], constraints);
    return value;
  },

  'simplex-duality-07': (question) => {
    const matrix = [
      [1, 0.5, 0.5, 0],
      [0, 1.5, -0.5, 1],
    ];
    const reducedCosts = [0, 0, 3, 0];
    const optima = listBasicFeasibleSolutions(matrix, [4, 6]).filter((solution) =>
      isClose(dot(reducedCosts, solution), 0),
    );
    return judgeChoices(question, ([x1, x2]) =>
      optima.some((optimum) => isClose(optimum[0], x1) && isClose(optimum[1], x2)),
    );
  },

  'simplex-duality-08': async ({ choices }) => {
    const costs = [4, 2, 5];
    const constraints = [
      [[2, 1, 2], '>=', 6],
      [[1, 1, 0], '<=', 3],
      [[1, 0, 1], '=', 2],
    ];
    const primal = await solveWithHighs('min', costs, constraints);
    const columns = transpose(constraints.map(([coefficients]) => coefficients));
    const columnConstraints = columns.map((column, index) => [column, '<=', costs[index]]);
    const verdicts = {};
    for (const { key, text } of choices) {
      const dualConstraints = [...columnConstraints, ...readSignConstraints(text)];
      const dual = await solveWithHighs('max', [6, 3, 2], dualConstraints, { free: [0, 1, 2] });
      verdicts[key] = dual.status === 'Optimal' && isClose(dual.value, primal.value);
    }
    return verdicts;
  },

  'simplex-duality-09': async () => {
    // The variables are x1, x2, the surplus and the artificial variable.
    const constraints = [
      [[1, 1, 0, 0], '<=', 4],
      [[1, 3, 0, 0], '<=', 6],
      [[2, 3, -1, 1], '=', 12],
    ];
    const { value } = await solveWithHighs('min', [0, 0, 0, 1], constraints);
    return value;
  },

  'simplex-duality-10': () => {
    const objective = [1, 1];
    const rows = listTuples([1, 2], 3).map(([a, b, limit]) => [[a, b], '<=', limit]);
    const results = listTuples(rows, 2).map((constraints) => {
      const [coefficients, , limit] = constraints[0];
      const doubledConstraints = constraints.with(0, [multiply(2, coefficients), '<=', 2 * limit]);
      const optima = listOptimalCorners('max', objective, constraints);
      return {
        isUnique: optima.length === 1,
        isBinding: optima.every((point) => isClose(dot(coefficients, point), limit)),
        prices: listDualOptimalCorners(objective, constraints).map(([price]) => price),
        doubledRowPrice: listDualOptimalCorners(objective, doubledConstraints)[0][0],
      };
    });
    return {
      A: results.every(({ isBinding, prices }) => !isBinding || Math.min(...prices) > 0),
      B: results.every(({ isUnique, prices }) => !isUnique || prices.length === 1),
      C: results.every(({ isBinding, prices }) => isBinding || isClose(Math.max(...prices), 0)),
      D: results.every(({ prices, doubledRowPrice }) =>
        prices.some((price) => isClose(doubledRowPrice, 2 * price)),
      ),
    };
  },

  'simplex-duality-11': async (question) => {
    const constraints = [
      [[1, 1, 2], '<=', 8],
      [[3, 1, 1], '<=', 12],
      [[2, 3, 1], '<=', 7],
    ];
    const { duals } = await solveWithHighs('max', [7, 5, 8], constraints);
    return matchChoices(question, duals);
  },

  'simplex-duality-12': async (question) => {
    async function findShadowPrice(b) {
      const constraints = [
        [[1, 1], '<=', b],
        [[1, 2], '<=', 10],
        [[1, 0], '<=', 6],
      ];
      const { duals } = await solveWithHighs('max', [4, 5], constraints);
      return duals[0];
    }
    const currentPrice = await findShadowPrice(7);
    // The price is not unique at a breakpoint, so each subinterval is sampled at its midpoint.
    const halfWidth = 0.25;
    const midpoints = listEvenlySpaced(halfWidth, 12 - halfWidth, 24);
    const prices = await Promise.all(midpoints.map(findShadowPrice));
    const matches = midpoints.filter((_, index) => isClose(prices[index], currentPrice));
    return matchChoices(question, [matches[0] - halfWidth, matches.at(-1) + halfWidth]);
  },

  'simplex-duality-13': async () => {
    const basisMatrix = inv([
      [3 / 5, -1 / 5],
      [-1 / 5, 2 / 5],
    ]);
    const limits = multiply(basisMatrix, [3, 4]);
    const profits = multiply([1, 2], basisMatrix);
    const constraints = basisMatrix.map((row, index) => [[...row, 2], '<=', limits[index]]);
    const { value } = await solveWithHighs('max', [...profits, 8], constraints);
    return value;
  },

  'simplex-duality-14': async () => {
    const constraints = [
      [[1, 1, 3, -1], '>=', 7],
      [[2, -1, 1, 1], '>=', 4],
    ];
    const { value } = await solveWithHighs('min', [11, 3, 13, 4], constraints);
    return value;
  },

  'simplex-duality-15': async () => {
    const constraints = [
      [[1, -2], '<=', 3],
      [[-3, 1], '<=', 2],
    ];
    function solveDual(k) {
      const dual = buildDual([3, k], constraints);
      return solveWithHighs('min', dual.objective, dual.constraints);
    }
    async function hasOptimalRay(k) {
      const { value } = await solveWithHighs('max', [3, k], constraints);
      const optimalFace = [...constraints, [[3, k], '=', value]];
      const { status } = await solveWithHighs('max', [1, 1], optimalFace);
      return status === 'Unbounded';
    }
    return {
      A: isClose((await solveDual(-7)).value, 9),
      B: (await solveDual(-6)).status === 'Optimal' && (await hasOptimalRay(-6)),
      C: (await solveDual(-3)).status === 'Infeasible',
      D: (await solveDual(0)).status === 'Unbounded',
    };
  },
};
