import loadHighs from 'highs';
import { transpose } from 'mathjs';

import { sumBy } from './enumeration';
import { listCells } from './transportationStarts';

const PRIMAL_SIMPLEX = 4;

const highsPromise = loadHighs();

function formatLinearSum(coefficients) {
  const terms = coefficients.map((coefficient, index) => {
    const sign = coefficient < 0 ? '-' : '+';
    return `${sign} ${Math.abs(coefficient)} x${index}`;
  });
  return terms.join(' ');
}

/**
 * Solves a linear program with HiGHS. A constraint is `[coefficients, relation, limit]`.
 * `free` and `integer` list variable indices; other variables are non-negative and continuous.
 * `status` is "Optimal", "Infeasible" or "Unbounded".
 */
export async function solveWithHighs(
  sense,
  objective,
  constraints,
  { free = [], integer = [] } = {},
) {
  const lines = [
    sense === 'max' ? 'Maximize' : 'Minimize',
    `objective: ${formatLinearSum(objective)}`,
    'Subject To',
    ...constraints.map(
      ([coefficients, relation, limit], index) =>
        `c${index}: ${formatLinearSum(coefficients)} ${relation} ${limit}`,
    ),
    'Bounds',
    ...free.map((index) => `x${index} free`),
    'General',
    ...integer.map((index) => `x${index}`),
    'End',
  ];
  const highs = await highsPromise;
  // Presolve and the dual simplex do not always distinguish infeasible from unbounded.
  const solution = highs.solve(lines.join('\n'), {
    presolve: 'off',
    simplex_strategy: PRIMAL_SIMPLEX,
  });
  return {
    status: solution.Status,
    value: solution.ObjectiveValue,
    point: objective.map((_, index) => solution.Columns[`x${index}`]?.Primal),
    duals: solution.Rows.map((row) => row.Dual),
  };
}

export function isFeasiblePoint(point, constraints) {
  return constraints.every(([coefficients, relation, limit]) => {
    const total = sumBy(coefficients, (coefficient, index) => coefficient * point[index]);
    const isBelowUpperLimit = relation === '>=' || total <= limit + 1e-9;
    const isAboveLowerLimit = relation === '<=' || total >= limit - 1e-9;
    return isBelowUpperLimit && isAboveLowerLimit;
  });
}

export const NON_NEGATIVE_XY = [
  [[1, 0], '>=', 0],
  [[0, 1], '>=', 0],
];

/** Lists the distinct corners of a two-variable region by intersecting every pair of lines. */
export function listCorners(constraints) {
  const corners = [];
  for (const [[a, b], , p] of constraints) {
    for (const [[c, d], , q] of constraints) {
      const determinant = a * d - b * c;
      if (determinant <= 0) {
        continue;
      }
      const x = (p * d - b * q) / determinant;
      const y = (a * q - p * c) / determinant;
      const isListed = corners.some((corner) => Math.hypot(corner[0] - x, corner[1] - y) < 1e-9);
      if (!isListed && isFeasiblePoint([x, y], constraints)) {
        corners.push([x, y]);
      }
    }
  }
  return corners;
}

/** Ships min(total supply, total demand) at least cost, so the problem may be unbalanced. */
export function solveTransportationWithHighs(costs, supply, demand) {
  const cells = listCells(supply, demand);
  function selectCells(predicate) {
    return cells.map((cell) => (predicate(cell) ? 1 : 0));
  }
  const shippedTotal = Math.min(sumBy(supply, Number), sumBy(demand, Number));
  return solveWithHighs('min', costs.flat(), [
    ...supply.map((limit, row) => [selectCells((cell) => cell.row === row), '<=', limit]),
    ...demand.map((limit, column) => [selectCells((cell) => cell.column === column), '<=', limit]),
    [selectCells(() => true), '=', shippedTotal],
  ]);
}

/** Builds the dual of a maximization whose `constraints` all have the relation "<=". */
export function buildDual(objective, constraints) {
  const columns = transpose(constraints.map(([coefficients]) => coefficients));
  return {
    objective: constraints.map(([, , limit]) => limit),
    constraints: columns.map((column, index) => [column, '>=', objective[index]]),
  };
}
