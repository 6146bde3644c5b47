import { InputError } from '@/math/InputError';
import { findSmallestModel } from '@/math/logic/finiteModels';
import { formatFormula } from '@/math/logic/formatFormula';
import { createBinary, createNegation, type Formula } from '@/math/logic/formula';
import { parseSentence } from '@/math/logic/parseSentence';

import type { Action, Control } from '../../model/controls';
import { setData, setValues } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { findCell } from '../../parts/gridLayout';
import { CONNECTIVE_KEYS, listFormulaControls } from '../formulaPair';
import { listFactTables, toggleFact } from './factEditing';
import { layOutQuantifiers, listFactCells } from './quantifiersLayout';
import {
  MAX_DOMAIN_SIZE,
  prepareEvaluation,
  quantifiersSchema,
  SENTENCE_STYLES,
  type Evaluation,
  type QuantifiersData,
  type QuantifiersProblem,
  type QuantifiersState,
} from './quantifiersModel';
import { getQuantifiersReadout } from './quantifiersReadout';
import { buildQuantifierMarks, listQuantifierHandles } from './quantifiersScene';

const DEFAULTS: QuantifiersData = {
  comparison: '∃y∀x P(x,y)',
  pairs: [
    [1, 2],
    [1, 3],
    [2, 3],
    [3, 1],
    [3, 3],
    [4, 4],
  ],
  members: [
    ['Q', 1],
    ['Q', 3],
    ['R', 2],
    ['R', 4],
  ],
};

const EXAMPLES: Example<QuantifiersData>[] = [
  { label: 'Swap the order', expr: '∀x∃y P(x,y)', data: { comparison: '∃y∀x P(x,y)' } },
  { label: 'Negation', expr: '∀x∃y P(x,y)', data: { comparison: '∃x∀y ¬P(x,y)' } },
  { label: 'Exactly one', expr: '∀x∃y (P(x,y)∧∀z (P(x,z)→z=y))', data: { comparison: '' } },
  { label: 'Some Q is R', expr: '∃x (Q(x)∧R(x))', data: { comparison: '∃x (Q(x)→R(x))' } },
];

function loadSmallestModel(state: QuantifiersState, goal: Formula): QuantifiersState {
  const { domainSize, facts } = findSmallestModel(goal);
  if (!facts) {
    throw new InputError(
      `No grid with up to ${domainSize} elements does that. Larger ones were not tried`,
    );
  }
  return setData(setValues(state, { domainSize }), facts);
}

function listGridActions({ state, prepared }: QuantifiersProblem): Action<QuantifiersData>[] {
  const [first, second] = prepared.sentences.map((sentence) => sentence.formula);
  const goalByLabel = second
    ? {
        'Make only A true': createBinary('difference', first, second),
        'Make only B true': createBinary('difference', second, first),
      }
    : { 'Make A true': first, 'Make A false': createNegation(first) };
  return [
    ...Object.entries(goalByLabel).map(([label, goal]) => ({
      label,
      apply: () => loadSmallestModel(state, goal),
    })),
    { label: 'Clear the grid', apply: () => setData(state, { pairs: [], members: [] }) },
  ];
}

function listControls(problem: QuantifiersProblem): Control<QuantifiersData>[] {
  return [
    ...listFormulaControls(problem.state, SENTENCE_STYLES, {
      keyRows: ['∀∃xyz,', 'PQR=≠<', CONNECTIVE_KEYS],
      interpret: (text) => formatFormula(parseSentence(text)),
    }),
    { kind: 'param', key: 'domainSize', color: 'accent' },
    ...listFactTables(problem),
    { kind: 'actions', label: 'Find a grid', actions: listGridActions(problem) },
    buildExampleControl(problem.state, EXAMPLES),
  ];
}

function handleTap(problem: QuantifiersProblem, tap: CanvasTap, view: View): QuantifiersState {
  const { state, prepared } = problem;
  const cell = findCell(layOutQuantifiers(prepared, view).grid, tap);
  const fact = listFactCells(problem).find(
    ({ row, column }) => row === cell?.row && column === cell.column,
  );
  return fact ? toggleFact(state, fact) : state;
}

export const quantifiers: Visualizer<QuantifiersData, Evaluation> = {
  id: 'quantifiers',
  hint: 'Tap a cell to switch it between true and false. A ring marks the cell that settles its row or column.',
  detailsLabel: 'Reasons',
  data: { schema: quantifiersSchema, defaults: DEFAULTS },
  valueLimits: { domainSize: { min: 1, max: MAX_DOMAIN_SIZE, isInteger: true } },
  preparedValueKeys: ['domainSize'],
  prepare: prepareEvaluation,
  listControls,
  getReadout: getQuantifiersReadout,
  panels: [{ buildMarks: buildQuantifierMarks, listHandles: listQuantifierHandles, handleTap }],
};
