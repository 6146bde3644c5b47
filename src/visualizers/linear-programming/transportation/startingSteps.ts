import { sumFractions } from '@/math/linear/exactMatrix';
import { ZERO } from '@/math/optimize/exactValues';
import type { Allocation, StartRule } from '@/math/optimize/transport/startingPlan';
import {
  computePlanCost,
  containsCell,
  listCells,
  type BalancedProblem,
  type Cell,
} from '@/math/optimize/transport/transportProblem';
import { listIndices } from '@/math/scalars';
import { formatIndexedName } from '@/math/unicodeScripts';

import { formatAmount } from '../formatExact';
import {
  formatPlan,
  formatRoute,
  ROUTE_LETTERS,
  type MarginNotes,
  type TransportStep,
} from './transportStep';

/** Returns null for a balanced problem. */
export function describeDummy({ supply, demand, surplus }: BalancedProblem): string | null {
  if (surplus.equals(ZERO)) {
    return null;
  }
  const amount = formatAmount(surplus.abs());
  return surplus.gt(ZERO)
    ? `Dummy ${formatIndexedName('D', demand.length - 1)} takes the spare ${amount}.`
    : `Dummy ${formatIndexedName('S', supply.length - 1)} covers the missing ${amount}.`;
}

function createOpeningStep(problem: BalancedProblem): TransportStep {
  const dummyText = describeDummy(problem);
  const total = formatAmount(sumFractions(problem.supply));
  const balanceText = dummyText
    ? `Supply and demand differ. ${dummyText} Its cells cost 0.`
    : `Supply and demand both total ${total}, so the problem is balanced.`;
  const basicCount = problem.supply.length + problem.demand.length - 1;
  return {
    ...formatPlan([], problem),
    sentence: `${balanceText} A plan needs m + n − 1 = ${basicCount} basic cells.`,
    caption: 'Each corner shows the cost of one unit',
  };
}

function describeChoice(allocation: Allocation, rule: StartRule): string {
  const route = formatRoute(allocation);
  if (allocation.remainingSupply.every((amount) => amount.equals(ZERO))) {
    return `Only ${route} is still open.`;
  }
  if (allocation.chosenPenalty) {
    const { axis, index, value } = allocation.chosenPenalty;
    return `${formatIndexedName(ROUTE_LETTERS[axis], index)} has the largest penalty: missing its cheapest cell, ${route}, would cost ${formatAmount(value)} more a unit.`;
  }
  return `${route} is the ${rule === 'north-west' ? 'top left' : 'cheapest'} cell still open.`;
}

function describeAllocation(allocation: Allocation, rule: StartRule): string {
  const { row, column, amount, remainingSupply, remainingDemand } = allocation;
  if (amount.equals(ZERO)) {
    return `Too few cells are used, so the plan is degenerate. ${formatRoute(allocation)} is the cheapest cell that closes no loop: it becomes basic and ships 0.`;
  }
  const effects = [
    ...(remainingSupply[row].equals(ZERO) ? [`empties ${formatIndexedName('S', row)}`] : []),
    ...(remainingDemand[column].equals(ZERO) ? [`fills ${formatIndexedName('D', column)}`] : []),
  ];
  return `${describeChoice(allocation, rule)} Ship ${formatAmount(amount)}, which ${effects.join(' and ')}.`;
}

function listPenaltyNotes(
  { penalties, chosenPenalty }: Allocation,
  axis: keyof Cell,
  lineCount: number,
): MarginNotes | undefined {
  if (!chosenPenalty) {
    return undefined;
  }
  const texts = listIndices(lineCount).map((index) => {
    const penalty = penalties.find(
      (candidate) => candidate.axis === axis && candidate.index === index,
    );
    return penalty ? formatAmount(penalty.value) : '–';
  });
  return {
    title: 'gap',
    texts,
    highlightedIndex: chosenPenalty.axis === axis ? chosenPenalty.index : undefined,
  };
}

export function listStartingSteps(
  problem: BalancedProblem,
  allocations: Allocation[],
  rule: StartRule,
): TransportStep[] {
  const allocationSteps = allocations.map((allocation, index): TransportStep => {
    const { remainingSupply: supply, remainingDemand: demand } = allocation;
    const plan = allocations.slice(0, index + 1);
    const cost = formatAmount(computePlanCost(problem.costs, plan));
    const closedCells = listCells(problem.costs)
      .filter(({ row, column }) => supply[row].equals(ZERO) || demand[column].equals(ZERO))
      .filter((cell) => !containsCell(plan, cell));
    return {
      ...formatPlan(plan, { supply, demand }),
      sentence: describeAllocation(allocation, rule),
      caption:
        plan.length === allocations.length
          ? `The starting plan costs ${cost}`
          : `Cost so far: ${cost}`,
      closedCells,
      rowNotes: listPenaltyNotes(allocation, 'row', supply.length),
      columnNotes: listPenaltyNotes(allocation, 'column', demand.length),
      focusCell: { row: allocation.row, column: allocation.column },
    };
  });
  return [createOpeningStep(problem), ...allocationSteps];
}
