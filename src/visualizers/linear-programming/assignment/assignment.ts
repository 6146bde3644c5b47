import { z } from 'zod';

import { removeItemAt } from '@/math/removeItemAt';
import { listIndexedNames } from '@/math/unicodeScripts';

import type { Control, TableControl } from '../../model/controls';
import type { Readout, ReadoutMessage } from '../../model/readout';
import { setData, type State } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import {
  buildCostSlider,
  createCostsSchema,
  formatCellName,
  listCostFields,
  SELECTION_LIMITS,
} from '../cost-table/costTable';
import { combineMessages } from '../programReadout';
import { assignmentPanel } from './assignmentPanel';
import {
  PAIR_LETTERS,
  prepareAssignment,
  type AssignmentData,
  type AssignmentProblem,
  type PreparedAssignment,
} from './prepareAssignment';

const NEW_COST = 5;
const ENTRY_NOUNS = { min: 'Cost', max: 'Profit' };

const DEFAULT_DATA: AssignmentData = {
  costs: [
    [14, 5, 8, 7],
    [2, 12, 6, 5],
    [7, 8, 3, 9],
    [2, 4, 6, 10],
  ],
  sense: 'min',
};

const EXAMPLES: Example<AssignmentData>[] = [
  { label: 'Four machines', data: DEFAULT_DATA },
  {
    label: 'Three jobs',
    data: {
      costs: [
        [4, 7, 9],
        [3, 8, 8],
        [6, 5, 6],
      ],
      sense: 'min',
    },
  },
  {
    label: 'Five crews',
    data: {
      costs: [
        [11, 17, 8, 16, 20],
        [9, 7, 12, 6, 15],
        [13, 16, 15, 12, 16],
        [21, 24, 17, 28, 26],
        [14, 10, 12, 11, 15],
      ],
      sense: 'min',
    },
  },
];

const schema = z.strictObject({
  costs: createCostsSchema('workers', 'jobs'),
  sense: z.enum(['min', 'max']),
});

function buildAssignmentTable(state: State<AssignmentData>): TableControl<AssignmentData> {
  const { costs, sense } = state.data;
  const jobs = listIndexedNames(PAIR_LETTERS.column, costs[0].length);
  const setCosts = (nextCosts: number[][]): State<AssignmentData> =>
    setData(state, { costs: nextCosts });
  return {
    kind: 'table',
    label: `${ENTRY_NOUNS[sense]} table`,
    collapsedNote: `${costs.length} workers, ${jobs.length} jobs`,
    columnLabels: jobs,
    rows: listIndexedNames(PAIR_LETTERS.row, costs.length).map((name, row) => ({
      label: name,
      cells: listCostFields(state.data, PAIR_LETTERS, row),
      remove: { label: `Remove ${name}`, apply: () => setCosts(removeItemAt(costs, row)) },
    })),
    actions: [
      { label: 'Add worker', apply: () => setCosts([...costs, jobs.map(() => NEW_COST)]) },
      { label: 'Add job', apply: () => setCosts(costs.map((row) => [...row, NEW_COST])) },
      {
        label: `Remove ${jobs[jobs.length - 1]}`,
        apply: () => setCosts(costs.map((row) => row.slice(0, -1))),
      },
    ],
  };
}

function listControls({ state }: AssignmentProblem): Control<AssignmentData>[] {
  return [
    buildAssignmentTable(state),
    buildCostSlider(state, PAIR_LETTERS, ENTRY_NOUNS[state.data.sense]),
    buildChoiceControl(state, 'sense', 'Goal', { min: 'Least cost', max: 'Most profit' }),
    buildExampleControl(state, EXAMPLES),
  ];
}

function listMessages({ state, prepared }: AssignmentProblem): ReadoutMessage[] {
  const { costs } = state.data;
  const { pairs, optimumCount } = prepared;
  const workers = listIndexedNames(PAIR_LETTERS.row, costs.length);
  const jobs = listIndexedNames(PAIR_LETTERS.column, costs[0].length);
  const unmatchedNames = [
    ...workers.filter((_, row) => !pairs.some((pair) => pair.row === row)),
    ...jobs.filter((_, column) => !pairs.some((pair) => pair.column === column)),
  ];
  const messages: ReadoutMessage[] = [];
  if (unmatchedNames.length > 0) {
    messages.push({
      tone: 'info',
      title: 'Unbalanced',
      detail: `Left over: ${unmatchedNames.join(', ')}.`,
    });
  }
  if (optimumCount > 1) {
    messages.push({
      tone: 'info',
      title: 'Many optima',
      detail: `${optimumCount} assignments tie.`,
    });
  }
  return messages;
}

function getReadout(problem: AssignmentProblem): Readout {
  const { costs, steps, pairs, total, optimumCount } = problem.prepared;
  const { sense } = problem.state.data;
  const adjustmentCount = steps.filter(({ kind }) => kind === 'adjust').length;
  return {
    figures: [
      { label: sense === 'min' ? 'Minimum cost' : 'Maximum profit', value: total, color: 'yellow' },
      { label: 'Adjustments', value: String(adjustmentCount) },
    ],
    message: combineMessages(listMessages(problem)),
    details: [{ label: 'Optimal assignments', value: String(optimumCount) }],
    tables: [
      {
        title: 'Best assignment',
        columnLabels: ['Pair', ENTRY_NOUNS[sense]],
        rows: pairs.map((pair) => [
          formatCellName(PAIR_LETTERS, pair),
          costs[pair.row][pair.column],
        ]),
      },
    ],
    steps: steps.map(({ sentence }) => sentence),
  };
}

export const assignment: Visualizer<AssignmentData, PreparedAssignment> = {
  id: 'assignment',
  hint: 'Tap a cell, then slide its value until the matching changes.',
  detailsLabel: 'Pairs',
  data: { schema, defaults: DEFAULT_DATA },
  valueLimits: SELECTION_LIMITS,
  prepare: prepareAssignment,
  listControls,
  getReadout,
  panels: [assignmentPanel],
};
