import { getForcingOrder, NO_FORCING, type Recurrence } from '@/math/combinatorics/recurrenceTerms';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ChoiceControl, Control, SliderControl, TableControl } from '../model/controls';
import { setData, type State } from '../model/state';
import type { Visualizer } from '../model/visualizer';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { formatEarlierTerm, formatRecurrence } from './formatRecurrence';
import {
  MAX_ORDER,
  MAX_TERM_INDEX,
  recurrenceSchema,
  type RecurrenceProblem,
  type RecurrenceSolution,
} from './recurrenceProblem';
import { getRecurrenceReadout, solveRecurrence } from './recurrenceReadout';
import { recurrenceRootsPanel } from './recurrenceRootsPanel';
import { recurrenceTermsPanel } from './recurrenceTermsPanel';

const COEFFICIENT_RANGE = { min: -4, max: 4, step: 0.1 };
const INITIAL_VALUE_RANGE = { min: -10, max: 10, step: 1 };

const FIBONACCI: Recurrence = { coefficients: [1, 1], initialValues: [1, 1], forcing: NO_FORCING };

const EXAMPLES: Example<Recurrence>[] = [
  { label: 'Fibonacci', data: FIBONACCI },
  {
    label: 'Hanoi',
    data: { coefficients: [2], initialValues: [0], forcing: { ...NO_FORCING, constant: 1 } },
  },
  {
    label: 'Three roots',
    data: { coefficients: [6, -11, 6], initialValues: [2, 5, 15], forcing: NO_FORCING },
  },
];

function setOrder(state: State<Recurrence>, order: number): State<Recurrence> {
  const resizeList = (values: number[]): number[] =>
    listIndices(order).map((index) => values[index] ?? 1);
  const { coefficients, initialValues } = state.data;
  return setData(state, {
    coefficients: resizeList(coefficients),
    initialValues: resizeList(initialValues),
  });
}

function buildOrderChoice(state: State<Recurrence>): ChoiceControl<Recurrence> {
  return {
    kind: 'choice',
    label: 'Order',
    options: listIndices(MAX_ORDER).map((index) => ({
      value: String(index + 1),
      label: `Order ${index + 1}`,
    })),
    selected: String(state.data.coefficients.length),
    select: (value) => setOrder(state, Number(value)),
  };
}

function buildForcingTable({ data }: State<Recurrence>): TableControl<Recurrence> {
  return {
    kind: 'table',
    label: formatRecurrence(data),
    collapsedNote: `${getForcingOrder(data.forcing) === 0 ? 'Add' : 'Edit'} (u + vn)bⁿ`,
    columnLabels: ['u', 'v', 'b'],
    rows: [
      {
        cells: [
          { kind: 'number', label: 'u in (u + vn)bⁿ', path: ['data', 'forcing', 'constant'] },
          { kind: 'number', label: 'v in (u + vn)bⁿ', path: ['data', 'forcing', 'slope'] },
          { kind: 'number', label: 'b in (u + vn)bⁿ', path: ['data', 'forcing', 'base'] },
        ],
      },
    ],
  };
}

function listControls({ state }: RecurrenceProblem): Control<Recurrence>[] {
  const indices = listIndices(state.data.coefficients.length);
  const coefficientSliders = indices.map((index): SliderControl => ({
    kind: 'slider',
    label: `× ${formatEarlierTerm(index + 1)}`,
    path: ['data', 'coefficients', index],
    color: 'coral',
    ...COEFFICIENT_RANGE,
  }));
  const initialValueSliders = indices.map((index): SliderControl => ({
    kind: 'slider',
    label: `a${formatSubscript(index)}`,
    path: ['data', 'initialValues', index],
    color: 'teal',
    ...INITIAL_VALUE_RANGE,
  }));
  return [
    buildForcingTable(state),
    ...coefficientSliders,
    ...initialValueSliders,
    { kind: 'param', key: 'n', color: 'accent' },
    buildOrderChoice(state),
    buildExampleControl(state, EXAMPLES),
  ];
}

export const linearRecurrence: Visualizer<Recurrence, RecurrenceSolution> = {
  id: 'linear-recurrence',
  hint: 'Drag an initial value or, up to order 2, a root. Roots inside the circle die away, and roots off the axis oscillate.',
  detailsLabel: 'Solution',
  data: { schema: recurrenceSchema, defaults: FIBONACCI },
  valueLimits: { n: { min: MAX_ORDER - 1, max: MAX_TERM_INDEX, isInteger: true } },
  prepare: solveRecurrence,
  listControls,
  getReadout: getRecurrenceReadout,
  panels: [recurrenceTermsPanel, recurrenceRootsPanel],
};
