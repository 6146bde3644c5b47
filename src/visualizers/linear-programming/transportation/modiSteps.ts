import type Fraction from 'fraction.js';

import { ZERO } from '@/math/optimize/exactValues';
import type { ModiIteration, ModiMove } from '@/math/optimize/transport/runModi';
import {
  findLoop,
  containsCell,
  listCells,
  type BalancedProblem,
  type Cell,
} from '@/math/optimize/transport/transportProblem';

import { formatAmount } from '../formatExact';
import { formatPlan, formatRoute, type TransportStep } from './transportStep';

/** What one unit sent through an unused cell of the optimal plan would change. */
export interface Detour {
  loop: Cell[];
  caption: string;
}

function formatSigned(value: Fraction): string {
  return (value.gt(ZERO) ? '+' : '') + formatAmount(value);
}

function describePricing({ move, reducedCosts }: ModiIteration): string {
  if (!move) {
    return 'No reduced cost c − u − v is negative, so no unused cell can save anything. The shipments in the filled badges are optimal.';
  }
  const [entering] = move.loop;
  const reducedCost = formatAmount(reducedCosts[entering.row][entering.column]);
  return `Solve u + v = c on the basic cells, then find c − u − v for the rest. ${formatRoute(entering)} enters, as ${reducedCost} is the most negative.`;
}

function createPricingStep(problem: BalancedProblem, iteration: ModiIteration): TransportStep {
  const { plan, cost, reducedCosts, move } = iteration;
  const unusedCells = listCells(reducedCosts).filter((cell) => !containsCell(plan, cell));
  return {
    ...formatPlan(plan, problem),
    sentence: describePricing(iteration),
    caption: `This plan costs ${formatAmount(cost)}`,
    rowNotes: { title: 'u', texts: iteration.rowPotentials.map(formatAmount) },
    columnNotes: { title: 'v', texts: iteration.columnPotentials.map(formatAmount) },
    reducedCosts: unusedCells.map((cell) => {
      const reducedCost = reducedCosts[cell.row][cell.column];
      return { ...cell, text: formatSigned(reducedCost), isNegative: reducedCost.lt(ZERO) };
    }),
    focusCell: move?.loop[0],
  };
}

function createLoopStep(
  pricingStep: TransportStep,
  { cost, reducedCosts }: ModiIteration,
  { loop, leaving }: ModiMove,
): TransportStep {
  const unitSaving = reducedCosts[loop[0].row][loop[0].column].neg();
  const nextCost = cost.sub(unitSaving.mul(leaving.amount));
  const theta = formatAmount(leaving.amount);
  return {
    ...pricingStep,
    sentence: leaving.amount.equals(ZERO)
      ? `A minus corner ships 0, so θ = 0: this step is degenerate. Nothing moves, but ${formatRoute(leaving)} leaves and the prices change.`
      : `Adding and subtracting round this loop keeps every total. Move θ = ${theta}, the least at a minus corner, which empties ${formatRoute(leaving)}.`,
    caption: `New cost: ${formatAmount(cost)} − ${formatAmount(unitSaving)} × ${theta} = ${formatAmount(nextCost)}`,
    shipments: [...pricingStep.shipments, { ...loop[0], text: 'θ' }],
    reducedCosts: [],
    loop,
  };
}

export function listModiSteps(
  problem: BalancedProblem,
  iterations: ModiIteration[],
): TransportStep[] {
  return iterations.flatMap((iteration) => {
    const pricingStep = createPricingStep(problem, iteration);
    return iteration.move
      ? [pricingStep, createLoopStep(pricingStep, iteration, iteration.move)]
      : [pricingStep];
  });
}

export function listDetours(
  { costs }: BalancedProblem,
  { plan, reducedCosts }: ModiIteration,
): Detour[] {
  const unusedCells = listCells(costs).filter((cell) => !containsCell(plan, cell));
  return unusedCells.map((cell) => {
    const loop = findLoop(cell, plan, plan) ?? [cell];
    const terms = loop.map(({ row, column }, index) => {
      const cost = costs[row][column];
      const text = cost.lt(ZERO) ? `(${formatAmount(cost)})` : formatAmount(cost);
      const operator = index % 2 === 0 ? '+' : '−';
      return index === 0 ? text : `${operator} ${text}`;
    });
    const change = formatSigned(reducedCosts[cell.row][cell.column]);
    return { loop, caption: `Using ${formatRoute(cell)}: ${terms.join(' ')} = ${change} a unit` };
  });
}
