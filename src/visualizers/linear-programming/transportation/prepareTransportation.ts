import { toNumber } from '@/math/bigQuotient';
import { ZERO } from '@/math/optimize/exactValues';
import { findAlternativeCell, runModi } from '@/math/optimize/transport/runModi';
import {
  listAllocations,
  START_RULES,
  type StartRule,
} from '@/math/optimize/transport/startingPlan';
import {
  balanceProblem,
  computePlanCost,
  type BalancedProblem,
  type Shipment,
  type TransportProblem,
} from '@/math/optimize/transport/transportProblem';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { formatAmount } from '../formatExact';
import { listDetours, listModiSteps, type Detour } from './modiSteps';
import { describeDummy, listStartingSteps } from './startingSteps';
import { formatRoute, type TransportStep } from './transportStep';

export interface TransportationData extends TransportProblem {
  start: StartRule;
}

export interface PreparedTransportation {
  /** Includes the dummy row or column. */
  costs: string[][];
  steps: TransportStep[];
  detours: Detour[];
  minCost: number;
  /** In the order of START_RULES. */
  startingCosts: number[];
  loopCount: number;
  /** Route, units, unit cost and cost of each shipment in the optimal plan. */
  planRows: string[][];
  dummyText: string | null;
  alternativeRoute: string | null;
  degeneratePlan: 'starting' | 'optimal' | null;
}

export type TransportationProblem = Problem<TransportationData, PreparedTransportation>;

function listPlanRows({ costs }: BalancedProblem, plan: Shipment[]): string[][] {
  return plan
    .filter(({ amount }) => amount.gt(ZERO))
    .sort((first, second) => first.row - second.row || first.column - second.column)
    .map((shipment) => {
      const unitCost = costs[shipment.row][shipment.column];
      const amounts = [shipment.amount, unitCost, shipment.amount.mul(unitCost)];
      return [formatRoute(shipment), ...amounts.map(formatAmount)];
    });
}

function findDegeneratePlan(
  starting: Shipment[],
  optimal: Shipment[],
): PreparedTransportation['degeneratePlan'] {
  if (optimal.some(({ amount }) => amount.equals(ZERO))) {
    return 'optimal';
  }
  return starting.some(({ amount }) => amount.equals(ZERO)) ? 'starting' : null;
}

export function prepareTransportation({ data }: State<TransportationData>): PreparedTransportation {
  const problem = balanceProblem(data);
  const startingPlans = START_RULES.map((rule) => listAllocations(problem, rule));
  const allocations = startingPlans[START_RULES.indexOf(data.start)];
  const iterations = runModi(problem.costs, allocations);
  const optimal = iterations[iterations.length - 1];
  const alternativeCell = findAlternativeCell(optimal);
  return {
    costs: problem.costs.map((row) => row.map(formatAmount)),
    steps: [
      ...listStartingSteps(problem, allocations, data.start),
      ...listModiSteps(problem, iterations),
    ],
    detours: listDetours(problem, optimal),
    minCost: toNumber(optimal.cost),
    startingCosts: startingPlans.map((plan) => toNumber(computePlanCost(problem.costs, plan))),
    loopCount: iterations.length - 1,
    planRows: listPlanRows(problem, optimal.plan),
    dummyText: describeDummy(problem),
    alternativeRoute: alternativeCell ? formatRoute(alternativeCell) : null,
    degeneratePlan: findDegeneratePlan(allocations, optimal.plan),
  };
}
