import { removeItemAt } from '@/math/removeItemAt';

import type { Control, TableControl, TableRow } from '../../model/controls';
import { setAtPath, setData } from '../../model/state';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { getPlotInterval } from '../densityMarks';
import { centerEventBounds, listEventControls } from '../eventInterval';
import { getRoundRange } from '../../parts/getRoundRange';
import { listUniformSliders } from '../valueRanges';
import {
  clampToFamilyLimits,
  createDistribution,
  hasIntegerOutcomes,
  type DistributionData,
  type DistributionProblem,
  type DistributionState,
} from './distributionProblem';

const KIND_OPTIONS = [
  { value: 'discrete', label: 'Discrete' },
  { value: 'continuous', label: 'Continuous' },
];

/** The first family of each kind is the one that selecting the kind shows. */
const FAMILY_OPTIONS: Record<string, { value: DistributionData['family']; label: string }[]> = {
  discrete: [
    { value: 'binomial', label: 'Binomial' },
    { value: 'poisson', label: 'Poisson' },
    { value: 'geometric', label: 'Geom.' },
    { value: 'table', label: 'Table' },
  ],
  continuous: [
    { value: 'normal', label: 'Normal' },
    { value: 'uniform', label: 'Uniform' },
    { value: 'exponential', label: 'Expon.' },
    { value: 'formula', label: 'f(x)' },
  ],
};

const EXAMPLES: Example<DistributionData>[] = [
  {
    label: '5 heads in 10',
    values: { n: 10, p: 0.5, x1: 5, x2: 5 },
    data: { family: 'binomial', event: 'between' },
  },
  {
    label: 'A six in 4 rolls',
    values: { p: 1 / 6, x1: 1, x2: 4 },
    data: { family: 'geometric', event: 'atMost' },
  },
  {
    label: 'Marks above 75',
    values: { mu: 60, sigma: 10, x1: 75, x2: 90 },
    data: { family: 'normal', event: 'atLeast' },
  },
];

const SUPPORT_TABLE: TableControl<DistributionData> = {
  kind: 'table',
  label: 'Range of X',
  columnLabels: ['Start', 'End'],
  rows: [
    {
      cells: [
        { kind: 'number', label: 'Start of the range', path: ['data', 'support', 'start'] },
        { kind: 'number', label: 'End of the range', path: ['data', 'support', 'end'] },
      ],
    },
  ],
};

function buildOutcomeRow(state: DistributionState, rowIndex: number): TableRow<DistributionData> {
  const path = ['data', 'rows', rowIndex];
  const otherRows = removeItemAt(state.data.rows, rowIndex);
  return {
    cells: [
      { kind: 'number', label: `Value ${rowIndex + 1}`, path: [...path, 'x'] },
      { kind: 'number', label: `Probability ${rowIndex + 1}`, path: [...path, 'weight'] },
    ],
    remove: {
      label: `Remove value ${rowIndex + 1}`,
      apply: () => setData(state, { rows: otherRows }),
    },
  };
}

function buildOutcomeTable(state: DistributionState): TableControl<DistributionData> {
  const { rows } = state.data;
  const newRow = { x: Math.floor(Math.max(...rows.map((row) => row.x))) + 1, weight: 0 };
  return {
    kind: 'table',
    label: 'Probabilities',
    columnLabels: ['x', 'P(X = x)'],
    rows: rows.map((_, index) => buildOutcomeRow(state, index)),
    actions: [{ label: 'Add value', apply: () => setData(state, { rows: [...rows, newRow] }) }],
  };
}

function listParameterControls(state: DistributionState): Control<DistributionData>[] {
  switch (state.data.family) {
    case 'binomial':
      return [
        { kind: 'param', key: 'n', color: 'teal' },
        { kind: 'param', key: 'p', color: 'teal' },
      ];
    case 'poisson':
      return [{ kind: 'param', key: 'lambda', color: 'teal', label: 'Mean λ' }];
    case 'geometric':
      return [{ kind: 'param', key: 'p', color: 'teal', min: 0.05 }];
    case 'uniform':
      return listUniformSliders(state.values, 'teal');
    case 'exponential':
      return [{ kind: 'param', key: 'lambda', color: 'teal', label: 'Rate λ', max: 5 }];
    case 'normal':
      return [
        { kind: 'param', key: 'mu', color: 'teal' },
        { kind: 'param', key: 'sigma', color: 'teal' },
      ];
    case 'table':
      return [buildOutcomeTable(state)];
    case 'formula':
      return [
        SUPPORT_TABLE,
        buildExpressionControl(state, { label: 'f(x) = c ×', variables: ['x'], color: 'teal' }),
      ];
  }
}

function listFamilyChoices({ state, prepared }: DistributionProblem): Control<DistributionData>[] {
  const { kind } = createDistribution({ state, prepared });
  function selectFamily(family: string): DistributionState {
    const nextState = clampToFamilyLimits(setAtPath(state, ['data', 'family'], family));
    return centerEventBounds(nextState, createDistribution({ state: nextState, prepared }));
  }
  return [
    {
      kind: 'choice',
      label: 'Kind of variable',
      options: KIND_OPTIONS,
      selected: kind,
      select: (nextKind) =>
        nextKind === kind ? state : selectFamily(FAMILY_OPTIONS[nextKind][0].value),
    },
    {
      kind: 'choice',
      label: 'Family',
      options: FAMILY_OPTIONS[kind],
      selected: state.data.family,
      select: selectFamily,
    },
  ];
}

export function listDistributionControls({
  state,
  prepared,
}: DistributionProblem): Control<DistributionData>[] {
  const distribution = createDistribution({ state, prepared });
  const { start, end } = getPlotInterval(distribution);
  return [
    ...listFamilyChoices({ state, prepared }),
    ...listParameterControls(state),
    ...listEventControls(
      state,
      getRoundRange(start, end, hasIntegerOutcomes(distribution) ? 1 : 0),
    ),
    buildChoiceControl(state, 'display', 'Show', {
      density: distribution.kind === 'discrete' ? 'Probabilities' : 'Density',
      cdf: 'Cumulative',
    }),
    buildExampleControl(state, EXAMPLES),
  ];
}
