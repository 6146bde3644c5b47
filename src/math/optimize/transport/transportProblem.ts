import type Fraction from 'fraction.js';

import { toFraction } from '../../exactFraction';
import { sumFractions, toExactMatrix, type ExactMatrix } from '../../linear/exactMatrix';
import { ZERO } from '../exactValues';

export interface TransportProblem {
  costs: number[][];
  supply: number[];
  demand: number[];
}

export interface BalancedProblem {
  costs: ExactMatrix;
  supply: Fraction[];
  demand: Fraction[];
  /** Real supply minus real demand. If positive the last column is a dummy; if negative, the last row. */
  surplus: Fraction;
}

export interface Cell {
  row: number;
  column: number;
}

/** A basic cell. Its amount is 0 in a degenerate plan. */
export interface Shipment extends Cell {
  amount: Fraction;
}

export function balanceProblem(problem: TransportProblem): BalancedProblem {
  const costs = toExactMatrix(problem.costs);
  const supply = problem.supply.map(toFraction);
  const demand = problem.demand.map(toFraction);
  const surplus = sumFractions(supply).sub(sumFractions(demand));
  if (surplus.gt(ZERO)) {
    costs.forEach((row) => row.push(ZERO));
    demand.push(surplus);
  } else if (surplus.lt(ZERO)) {
    costs.push(demand.map(() => ZERO));
    supply.push(surplus.neg());
  }
  return { costs, supply, demand, surplus };
}

/** Lists the cells of `matrix` in reading order. */
export function listCells(matrix: unknown[][]): Cell[] {
  'worklet';
  return matrix.flatMap((entries, row) => entries.map((_, column) => ({ row, column })));
}

export function isSameCell(first: Cell, second: Cell): boolean {
  'worklet';
  return first.row === second.row && first.column === second.column;
}

export function containsCell(cells: Cell[], cell: Cell): boolean {
  'worklet';
  return cells.some((candidate) => isSameCell(candidate, cell));
}

export function computePlanCost(costs: ExactMatrix, plan: Shipment[]): Fraction {
  return sumFractions(plan.map(({ row, column, amount }) => amount.mul(costs[row][column])));
}

/**
 * Finds a closed loop that starts at `entering` and turns alternately at one of `donors` (−) and
 * one of `receivers` (+). Returns its corners, or null if there is none.
 */
export function findLoop(entering: Cell, donors: Cell[], receivers: Cell[]): Cell[] | null {
  const visitedRows = new Set<number>();

  function extendPath(path: Cell[]): Cell[] | null {
    const last = path[path.length - 1];
    visitedRows.add(last.row);
    const rowDonors = donors.filter(
      ({ row, column }) => row === last.row && column !== last.column,
    );
    for (const donor of rowDonors) {
      if (donor.column === entering.column) {
        return [...path, donor];
      }
      for (const receiver of receivers.filter(({ column }) => column === donor.column)) {
        const loop = visitedRows.has(receiver.row) ? null : extendPath([...path, donor, receiver]);
        if (loop) {
          return loop;
        }
      }
    }
    return null;
  }

  return extendPath([entering])?.map(({ row, column }) => ({ row, column })) ?? null;
}
