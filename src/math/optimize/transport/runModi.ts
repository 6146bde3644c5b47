import type Fraction from 'fraction.js';

import type { ExactMatrix } from '../../linear/exactMatrix';
import { listMinima, ZERO } from '../exactValues';
import {
  computePlanCost,
  containsCell,
  findLoop,
  isSameCell,
  listCells,
  type Cell,
  type Shipment,
} from './transportProblem';

interface Potentials {
  rowPotentials: Fraction[];
  columnPotentials: Fraction[];
}

export interface ModiMove {
  /** Starts at the entering cell. Corners at even indices gain, and the others lose. */
  loop: Cell[];
  /** Its amount is θ. */
  leaving: Shipment;
}

export interface ModiIteration extends Potentials {
  plan: Shipment[];
  cost: Fraction;
  reducedCosts: ExactMatrix;
  /** Null for an optimal plan. */
  move: ModiMove | null;
}

/**
 * Ships amount + perturbation · ε for an infinitesimal ε. Signed sums of distinct powers of two
 * are never 0, so the perturbed plan is never degenerate and the method cannot cycle.
 */
interface PerturbedShipment extends Shipment {
  perturbation: number;
}

function solvePotentials(costs: ExactMatrix, plan: Cell[]): Potentials {
  const rowPotentials = [ZERO];
  const columnPotentials: Fraction[] = [];
  // The basic cells form a spanning tree, so every pass settles at least one of them.
  for (let pass = 0; pass < plan.length; pass += 1) {
    for (const { row, column } of plan) {
      if (rowPotentials[row] && !columnPotentials[column]) {
        columnPotentials[column] = costs[row][column].sub(rowPotentials[row]);
      } else if (columnPotentials[column] && !rowPotentials[row]) {
        rowPotentials[row] = costs[row][column].sub(columnPotentials[column]);
      }
    }
  }
  return { rowPotentials, columnPotentials };
}

/** Returns 1 for a gaining corner of `loop`, −1 for a losing one and 0 for any other cell. */
function getLoopSign(loop: Cell[], cell: Cell): number {
  const index = loop.findIndex((corner) => isSameCell(corner, cell));
  return index === -1 ? 0 : (-1) ** index;
}

function findLeavingShipment(plan: PerturbedShipment[], loop: Cell[]): PerturbedShipment {
  const donors = plan.filter((shipment) => getLoopSign(loop, shipment) < 0);
  return listMinima(donors, ({ amount }) => amount).sort(
    (first, second) => first.perturbation - second.perturbation,
  )[0];
}

function shiftAroundLoop(
  plan: PerturbedShipment[],
  loop: Cell[],
  leaving: PerturbedShipment,
): PerturbedShipment[] {
  const entering = { ...loop[0], amount: ZERO, perturbation: 0 };
  return [...plan.filter((shipment) => shipment !== leaving), entering].map((shipment) => {
    const sign = getLoopSign(loop, shipment);
    return {
      ...shipment,
      amount: shipment.amount.add(leaving.amount.mul(sign)),
      perturbation: shipment.perturbation + leaving.perturbation * sign,
    };
  });
}

/** Improves a basic plan by the modified distribution method. The last iteration is optimal. */
export function runModi(costs: ExactMatrix, startingPlan: Shipment[]): ModiIteration[] {
  const iterations: ModiIteration[] = [];
  let plan = startingPlan.map(({ row, column, amount }, index) => {
    return { row, column, amount, perturbation: 2 ** index };
  });
  for (;;) {
    const { rowPotentials, columnPotentials } = solvePotentials(costs, plan);
    const reducedCosts = costs.map((rowCosts, row) =>
      rowCosts.map((cost, column) => cost.sub(rowPotentials[row]).sub(columnPotentials[column])),
    );
    const cost = computePlanCost(costs, plan);
    const iteration = { plan, cost, rowPotentials, columnPotentials, reducedCosts };
    const [entering] = listMinima(listCells(costs), ({ row, column }) => reducedCosts[row][column]);
    const isImproving = reducedCosts[entering.row][entering.column].lt(ZERO);
    const loop = isImproving ? findLoop(entering, plan, plan) : null;
    if (!loop) {
      return [...iterations, { ...iteration, move: null }];
    }
    const leaving = findLeavingShipment(plan, loop);
    iterations.push({ ...iteration, move: { loop, leaving } });
    plan = shiftAroundLoop(plan, loop, leaving);
  }
}

/**
 * Finds a cell that is empty in this optimal plan but used by another. A zero reduced cost is not
 * enough in a degenerate plan: the cell's loop must take only from cells that ship something.
 */
export function findAlternativeCell({ plan, reducedCosts }: ModiIteration): Cell | undefined {
  const usedCells = plan.filter(({ amount }) => amount.gt(ZERO));
  const tiedCells = listCells(reducedCosts).filter(({ row, column }) =>
    reducedCosts[row][column].equals(ZERO),
  );
  return tiedCells
    .filter((cell) => !containsCell(usedCells, cell))
    .find((cell) => findLoop(cell, usedCells, tiedCells) !== null);
}
