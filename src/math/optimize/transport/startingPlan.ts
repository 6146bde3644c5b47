import type Fraction from 'fraction.js';

import type { ExactMatrix } from '../../linear/exactMatrix';
import { findMinimum, listMinima, ZERO } from '../exactValues';
import {
  containsCell,
  findLoop,
  listCells,
  type BalancedProblem,
  type Cell,
  type Shipment,
} from './transportProblem';

export const START_RULES = ['north-west', 'least-cost', 'vogel'] as const;

export type StartRule = (typeof START_RULES)[number];

/** The gap between the two cheapest open cells of a row or a column. */
interface Penalty {
  axis: keyof Cell;
  index: number;
  value: Fraction;
  cheapestCell: Cell;
}

interface Choice extends Cell {
  penalties: Penalty[];
  chosenPenalty?: Penalty;
}

export interface Allocation extends Shipment, Choice {
  remainingSupply: Fraction[];
  remainingDemand: Fraction[];
}

/** Ties are in reading order. */
function sortByCost(cells: Cell[], costs: ExactMatrix): Cell[] {
  return [...cells].sort(
    (first, second) =>
      costs[first.row][first.column].compare(costs[second.row][second.column]) ||
      first.row - second.row ||
      first.column - second.column,
  );
}

function listPenalties(sortedCells: Cell[], costs: ExactMatrix, axis: keyof Cell): Penalty[] {
  const indices = [...new Set(sortedCells.map((cell) => cell[axis]))];
  return indices.flatMap((index) => {
    const [first, second] = sortedCells.filter((cell) => cell[axis] === index);
    if (!second) {
      return [];
    }
    const value = costs[second.row][second.column].sub(costs[first.row][first.column]);
    return [{ axis, index, value, cheapestCell: first }];
  });
}

function chooseCell(rule: StartRule, openCells: Cell[], costs: ExactMatrix): Choice {
  if (rule === 'north-west' || openCells.length === 1) {
    return { ...openCells[0], penalties: [] };
  }
  const sortedCells = sortByCost(openCells, costs);
  if (rule === 'least-cost') {
    return { ...sortedCells[0], penalties: [] };
  }
  const penalties = [
    ...listPenalties(sortedCells, costs, 'row'),
    ...listPenalties(sortedCells, costs, 'column'),
  ];
  const largestPenalties = listMinima(penalties, ({ value }) => value.neg());
  const [chosenPenalty] = listMinima(
    largestPenalties,
    ({ cheapestCell }) => costs[cheapestCell.row][cheapestCell.column],
  );
  return { ...chosenPenalty.cheapestCell, penalties, chosenPenalty };
}

/** Lists the m + n − 1 basic cells of a starting plan, in the order in which `rule` fills them. */
export function listAllocations(problem: BalancedProblem, rule: StartRule): Allocation[] {
  const supply = [...problem.supply];
  const demand = [...problem.demand];
  const cells = listCells(problem.costs);
  const allocations: Allocation[] = [];

  function allocateCell(choice: Choice): void {
    const amount = findMinimum([supply[choice.row], demand[choice.column]]);
    supply[choice.row] = supply[choice.row].sub(amount);
    demand[choice.column] = demand[choice.column].sub(amount);
    allocations.push({
      ...choice,
      amount,
      remainingSupply: [...supply],
      remainingDemand: [...demand],
    });
  }

  function isOpen({ row, column }: Cell): boolean {
    return supply[row].gt(ZERO) && demand[column].gt(ZERO);
  }

  while (cells.some(isOpen)) {
    allocateCell(chooseCell(rule, cells.filter(isOpen), problem.costs));
  }
  // A degenerate plan is completed by the cheapest cells that close no loop. They ship 0.
  for (const cell of sortByCost(cells, problem.costs)) {
    if (!containsCell(allocations, cell) && !findLoop(cell, allocations, allocations)) {
      allocateCell({ ...cell, penalties: [] });
    }
  }
  return allocations;
}
