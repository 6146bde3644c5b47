import { dot, sum, transpose } from 'mathjs';

import { isClose, judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import {
  findMinimumBy,
  listEvenlySpaced,
  listIntegers,
  listPermutations,
  sumBy,
} from '../../support/enumeration';
import { solveTransportationWithHighs } from '../../support/linearProgram';
import { computeRank, listMatrices } from '../../support/matrices';
import {
  buildLeastCostPlan,
  buildNorthWestPlan,
  buildVogelPlan,
  computePlanCost,
  listCells,
} from '../../support/transportationStarts';

const FORBIDDEN_COST = 10_000;

function computePlanTotals(plan) {
  return {
    supply: plan.map((row) => sum(row)),
    demand: transpose(plan).map((column) => sum(column)),
  };
}

async function findLeastCost(costs, supply, demand) {
  const { value } = await solveTransportationWithHighs(costs, supply, demand);
  return value;
}

/**
 * Re-solves the problem on the used cells of `plan` plus one unused cell at a time, which avoids
 * dual variables and loops. Returns the pivot with the largest saving per unit.
 */
async function findSteepestPivot(costs, plan) {
  const { supply, demand } = computePlanTotals(plan);
  const basisCosts = costs.map((rowCosts, row) =>
    rowCosts.map((cost, column) => (plan[row][column] > 0 ? cost : FORBIDDEN_COST)),
  );
  const unusedCells = listCells(supply, demand).filter(
    ({ row, column }) => plan[row][column] === 0,
  );
  const pivots = [];
  for (const { row, column } of unusedCells) {
    const pivotCosts = basisCosts.with(row, basisCosts[row].with(column, costs[row][column]));
    const { value, point } = await solveTransportationWithHighs(pivotCosts, supply, demand);
    const quantity = point[row * demand.length + column];
    if (quantity > 0) {
      const unitChange = (value - computePlanCost(costs, plan)) / quantity;
      pivots.push({ row, column, unitChange, totalCost: value });
    }
  }
  return findMinimumBy(pivots, (pivot) => pivot.unitChange);
}

/** Searches every permutation. Each assignment lists the column of each row. */
function solveAssignment(costs, sense = 'min') {
  const permutations = listPermutations(listIntegers(0, costs.length - 1));
  const totals = permutations.map((columns) => sumBy(columns, (column, row) => costs[row][column]));
  const value = sense === 'max' ? Math.max(...totals) : Math.min(...totals);
  return { value, assignments: permutations.filter((_, index) => totals[index] === value) };
}

export const checks = {
  'transportation-assignment-01': (question) => {
    const supply = [20, 30, 25, 25];
    const shopDemand = [35, 22, 28];
    const demand = [...shopDemand, sum(supply) - sum(shopDemand)];
    const incidenceMatrix = listCells(supply, demand).map((cell) => [
      ...supply.map((_, row) => Number(cell.row === row)),
      ...demand.map((_, column) => Number(cell.column === column)),
    ]);
    return matchChoices(question, computeRank(incidenceMatrix));
  },

  'transportation-assignment-02': () => {
    const costs = [
      [5, 8, 6],
      [4, 7, 9],
      [6, 3, 5],
    ];
    return computePlanCost(costs, buildNorthWestPlan([25, 35, 20], [15, 30, 35]));
  },

  'transportation-assignment-03': (question) => {
    const costs = [
      [6, 2, 7],
      [3, 4, 11],
    ];
    const plan = buildLeastCostPlan(costs, [30, 40], [25, 20, 25]);
    return matchChoices(question, computePlanCost(costs, plan));
  },

  'transportation-assignment-04': () => {
    const hours = [
      [14, 10, 13],
      [9, 7, 12],
      [11, 10, 9],
    ];
    return solveAssignment(hours).value;
  },

  'transportation-assignment-05': () => {
    const costs = [
      [7, 3, 8],
      [2, 9, 10],
      [5, 4, 14],
    ];
    const plan = buildVogelPlan(costs, [20, 30, 25], [35, 25, 15]);
    return computePlanCost(costs, plan);
  },

  'transportation-assignment-06': async (question) => {
    const costs = [
      [6, 8, 12],
      [2, 5, 4],
      [5, 6, 9],
    ];
    const plan = [
      [20, 10, 0],
      [0, 25, 15],
      [0, 0, 30],
    ];
    const { row, column } = await findSteepestPivot(costs, plan);
    return matchChoices(question, [row + 1, column + 1]);
  },

  'transportation-assignment-07': () => {
    const tables = listMatrices(listIntegers(1, 6), 2);
    function preservesOptima(transformCost) {
      return tables.every((costs) => {
        const transformedCosts = costs.map((rowCosts, row) =>
          rowCosts.map((cost, column) => transformCost({ cost, row, column })),
        );
        const expectedOptima = solveAssignment(costs).assignments;
        return solveAssignment(transformedCosts).assignments.join() === expectedOptima.join();
      });
    }
    return {
      A: preservesOptima(({ cost, column }) => (column === 0 ? cost + 5 : cost)),
      B: preservesOptima(({ cost, row }) => (row === 0 ? 2 * cost : cost)),
      C: preservesOptima(({ cost }) => 3 * cost),
      D: preservesOptima(({ cost }) => cost ** 2),
    };
  },

  'transportation-assignment-08': (question) => {
    const profits = [
      [12, 11, 6],
      [11, 5, 4],
      [9, 8, 7],
    ];
    return matchChoices(question, solveAssignment(profits, 'max').value);
  },

  'transportation-assignment-09': (question) =>
    judgeChoices(question, ([k]) => {
      const supply = [k, 30, 50 - k];
      const demand = [25, 35, 20];
      const shipments = buildNorthWestPlan(supply, demand).flat();
      const usedCellCount = shipments.filter((quantity) => quantity > 0).length;
      return usedCellCount < supply.length + demand.length - 1;
    }),

  'transportation-assignment-10': (question) => {
    const costs = [
      [6, 8, 10],
      [7, 9, 7],
      [4, 14, 13],
      [8, 5, 6],
    ];
    const idleIndex = findMinimumBy(
      listIntegers(0, 3),
      (index) => solveAssignment(costs.toSpliced(index, 1)).value,
    );
    return judgeChoiceTexts(question, (text) => text === `$M_${idleIndex + 1}$`);
  },

  'transportation-assignment-11': async () => {
    const costs = [
      [8, 5, 6],
      [9, 7, 4],
      [7, 10, 6],
    ];
    const plan = buildNorthWestPlan([30, 25, 35], [18, 28, 44]);
    const { totalCost } = await findSteepestPivot(costs, plan);
    return totalCost;
  },

  'transportation-assignment-12': async () => {
    const costs = [
      [4, 6, 9],
      [7, 5, 6],
    ];
    const penalties = [9, 4, 8];
    const demand = [30, 25, 35];
    // Charges the penalty on all demand and refunds it per unit shipped, so no dummy row is needed.
    const netCosts = costs.map((row) => row.map((cost, column) => cost - penalties[column]));
    return dot(penalties, demand) + (await findLeastCost(netCosts, [40, 30], demand));
  },

  'transportation-assignment-13': () => {
    const costs = [
      [13, 9, 12, FORBIDDEN_COST],
      [10, 5, 11, 8],
      [8, 11, 10, 9],
      [10, 11, 9, 14],
    ];
    return solveAssignment(costs).value;
  },

  'transportation-assignment-14': async (question) => {
    const plan = [
      [14, 10, 0],
      [0, 12, 18],
    ];
    const { supply, demand } = computePlanTotals(plan);
    const matches = [];
    for (const k of listEvenlySpaced(0, 12, 25)) {
      const costs = [
        [3, k, 9],
        [6, 4, 5],
      ];
      if (isClose(computePlanCost(costs, plan), await findLeastCost(costs, supply, demand))) {
        matches.push(k);
      }
    }
    return matchChoices(question, [matches[0], matches.at(-1)]);
  },

  'transportation-assignment-15': async () => {
    const costs = [
      [3, 8, 4],
      [5, 7, 6],
      [6, 4, 5],
    ];
    const plan = [
      [15, 0, 5],
      [0, 10, 20],
      [0, 25, 0],
    ];
    const { supply, demand } = computePlanTotals(plan);
    function findCostAfterChange(unitCosts, row, column, change) {
      const changedSupply = supply.with(row, supply[row] + change);
      const changedDemand = demand.with(column, demand[column] + change);
      return findLeastCost(unitCosts, changedSupply, changedDemand);
    }
    async function findCostWithFixedShipment(row, column, quantity) {
      const remainingCosts = costs.with(row, costs[row].with(column, FORBIDDEN_COST));
      const remainingTotal = await findCostAfterChange(remainingCosts, row, column, -quantity);
      return quantity * costs[row][column] + remainingTotal;
    }
    const leastCost = await findLeastCost(costs, supply, demand);
    return {
      A: isClose(computePlanCost(costs, plan), leastCost),
      B: isClose(await findCostWithFixedShipment(1, 0, 8), leastCost),
      C: isClose(await findCostWithFixedShipment(2, 2, 5), leastCost + 10),
      D: isClose(await findCostAfterChange(costs, 2, 0, 1), leastCost + 2),
    };
  },
};
