import { z } from 'zod';

import { START_RULES, type StartRule } from '@/math/optimize/transport/startingPlan';

import type { Control } from '../../model/controls';
import type { Readout, ReadoutMessage } from '../../model/readout';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { buildCostSlider, createCostsSchema, SELECTION_LIMITS } from '../cost-table/costTable';
import { combineMessages } from '../programReadout';
import { planPanel } from './planPanel';
import {
  prepareTransportation,
  type PreparedTransportation,
  type TransportationData,
  type TransportationProblem,
} from './prepareTransportation';
import { buildTransportationTable } from './transportationTable';
import { ROUTE_LETTERS } from './transportStep';

const RULE_LABELS: Record<StartRule, string> = {
  'north-west': 'North-west',
  'least-cost': 'Least cost',
  vogel: 'Vogel',
};

const DEFAULT_DATA: TransportationData = {
  costs: [
    [8, 6, 10, 9],
    [9, 12, 13, 7],
    [14, 9, 16, 5],
  ],
  supply: [35, 50, 40],
  demand: [45, 20, 30, 30],
  start: 'north-west',
};

const EXAMPLES: Example<TransportationData>[] = [
  { label: 'Power plants', data: DEFAULT_DATA },
  {
    label: 'One loop',
    data: {
      costs: [
        [4, 7, 5],
        [8, 3, 8],
      ],
      supply: [30, 40],
      demand: [20, 25, 25],
      start: 'north-west',
    },
  },
  {
    label: 'Grain silos',
    data: {
      costs: [
        [10, 2, 20, 11],
        [12, 7, 9, 20],
        [4, 14, 16, 18],
      ],
      supply: [15, 25, 10],
      demand: [5, 15, 15, 15],
      start: 'least-cost',
    },
  },
];

const quantitiesSchema = z.array(z.number().min(0, 'Supply and demand cannot be negative'));

const schema = z
  .strictObject({
    costs: createCostsSchema('sources', 'destinations'),
    supply: quantitiesSchema,
    demand: quantitiesSchema,
    start: z.enum(START_RULES),
  })
  .refine(
    ({ costs, supply, demand }) =>
      supply.length === costs.length && demand.length === costs[0]?.length,
    'Give one supply for each row and one demand for each column',
  );

function listControls({ state }: TransportationProblem): Control<TransportationData>[] {
  return [
    buildTransportationTable(state),
    buildCostSlider(state, ROUTE_LETTERS, 'Cost'),
    buildChoiceControl(state, 'start', 'Starting plan', RULE_LABELS),
    buildExampleControl(state, EXAMPLES),
  ];
}

function listMessages({
  dummyText,
  alternativeRoute,
  degeneratePlan,
}: PreparedTransportation): ReadoutMessage[] {
  const messages: ReadoutMessage[] = [];
  if (dummyText) {
    messages.push({ tone: 'info', title: 'Unbalanced', detail: dummyText });
  }
  if (alternativeRoute) {
    messages.push({
      tone: 'info',
      title: 'Many optima',
      detail: `Another uses ${alternativeRoute}.`,
    });
  }
  if (degeneratePlan) {
    const title = degeneratePlan === 'starting' ? 'Degenerate start' : 'Degenerate';
    messages.push({ tone: 'info', title, detail: 'A basic cell ships 0.' });
  }
  return messages;
}

function getReadout({ state, prepared }: TransportationProblem): Readout {
  const { costs, minCost, startingCosts, loopCount, planRows, steps } = prepared;
  return {
    figures: [
      { label: 'Minimum cost', value: minCost, color: 'yellow' },
      { label: 'Starting cost', value: startingCosts[START_RULES.indexOf(state.data.start)] },
      { label: 'MODI loops', value: String(loopCount) },
    ],
    message: combineMessages(listMessages(prepared)),
    details: [
      ...START_RULES.map((rule, index) => ({
        label: `${RULE_LABELS[rule]} start`,
        value: startingCosts[index],
      })),
      { label: 'Basic cells', value: String(costs.length + costs[0].length - 1) },
    ],
    tables: [
      { title: 'Optimal plan', columnLabels: ['Route', 'Units', 'Each', 'Cost'], rows: planRows },
    ],
    steps: steps.map(({ sentence }) => sentence),
  };
}

export const transportation: Visualizer<TransportationData, PreparedTransportation> = {
  id: 'transportation',
  hint: 'Tap a cell to change its cost with the slider. On the last step, an unused cell shows its loop.',
  detailsLabel: 'Plan',
  data: { schema, defaults: DEFAULT_DATA },
  valueLimits: SELECTION_LIMITS,
  prepare: prepareTransportation,
  listControls,
  getReadout,
  panels: [planPanel],
};
