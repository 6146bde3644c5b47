import { dot } from 'mathjs';

import { findMinimumBy } from './enumeration';

export function listCells(supply, demand) {
  return supply.flatMap((_, row) => demand.map((__, column) => ({ row, column })));
}

/** Fills the cell returned by `selectCell(openCells)` until no supply or demand remains. */
function buildStartingPlan(supply, demand, selectCell) {
  const plan = supply.map(() => demand.map(() => 0));
  const remainingSupply = [...supply];
  const remainingDemand = [...demand];
  let openCells = listCells(supply, demand);
  while (openCells.length > 0) {
    const { row, column } = selectCell(openCells);
    const quantity = Math.min(remainingSupply[row], remainingDemand[column]);
    plan[row][column] = quantity;
    remainingSupply[row] -= quantity;
    remainingDemand[column] -= quantity;
    openCells = openCells.filter(
      (cell) => remainingSupply[cell.row] > 0 && remainingDemand[cell.column] > 0,
    );
  }
  return plan;
}

export function buildNorthWestPlan(supply, demand) {
  return buildStartingPlan(supply, demand, (openCells) => openCells[0]);
}

function selectCheapestCell(costs, cells) {
  return findMinimumBy(cells, ({ row, column }) => costs[row][column]);
}

export function buildLeastCostPlan(costs, supply, demand) {
  return buildStartingPlan(supply, demand, (openCells) => selectCheapestCell(costs, openCells));
}

function selectVogelCell(costs, cells) {
  function computePenalty(line) {
    const lineCosts = line.map(({ row, column }) => costs[row][column]).sort((a, b) => a - b);
    return lineCosts.length > 1 ? lineCosts[1] - lineCosts[0] : 0;
  }
  const lines = cells.flatMap(({ row, column }) => [
    cells.filter((cell) => cell.row === row),
    cells.filter((cell) => cell.column === column),
  ]);
  const largestPenaltyLine = findMinimumBy(lines, (line) => -computePenalty(line));
  return selectCheapestCell(costs, largestPenaltyLine);
}

export function buildVogelPlan(costs, supply, demand) {
  return buildStartingPlan(supply, demand, (openCells) => selectVogelCell(costs, openCells));
}

export function computePlanCost(costs, plan) {
  return dot(costs.flat(), plan.flat());
}

export function computeNorthWestCornerCost(costs, supply, demand) {
  return computePlanCost(costs, buildNorthWestPlan(supply, demand));
}

export function computeLeastCostMethodCost(costs, supply, demand) {
  return computePlanCost(costs, buildLeastCostPlan(costs, supply, demand));
}
