import { formatFormula } from '@/math/logic/formatFormula';
import { buildSumOfProducts, findMinimalCover } from '@/math/logic/minimalCover';
import { parseProposition } from '@/math/logic/parseProposition';
import { toggleTruthValue } from '@/math/logic/truthValues';

import type { Control } from '../../model/controls';
import { clearStep, setAtPath, setData } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { CONNECTIVE_KEYS, FORMULA_PATHS, listFormulaControls } from '../formulaPair';
import { findTappedValue } from './truthTableLayout';
import {
  COLUMN_STYLES,
  prepareTruthTable,
  truthTableSchema,
  type TruthTable,
  type TruthTableData,
  type TruthTableProblem,
  type TruthTableState,
} from './truthTableModel';
import { getTruthTableReadout } from './truthTableReadout';
import { buildTruthTableMarks, listTruthTableHandles } from './truthTableScene';

const DEFAULTS: TruthTableData = {
  comparison: '',
  pinnedVariables: [],
  selectedAssignment: null,
  tapAction: 'select',
};

const EXAMPLES: Example<TruthTableData>[] = [
  { label: 'De Morgan', expr: '¬(p∧q)', data: { comparison: '¬p∨¬q' } },
  { label: 'Modus tollens', expr: '((p→q)∧¬q)→¬p' },
  { label: 'Resolution', expr: '(p∨q)∧(¬p∨r)', data: { comparison: 'q∨r' } },
  { label: 'Majority', expr: '(p∧q)∨(r∧(p⊕q))' },
  { label: 'Blank map', expr: 'F', data: { pinnedVariables: [...'pqrs'], tapAction: 'flip' } },
];

function listControls({ state }: TruthTableProblem): Control<TruthTableData>[] {
  const unpinnedState = setData(state, { pinnedVariables: [], selectedAssignment: null });
  return [
    ...listFormulaControls(unpinnedState, COLUMN_STYLES, {
      keyRows: ['pqrsTF', CONNECTIVE_KEYS],
      interpret: (text) => formatFormula(parseProposition(text)),
    }),
    buildChoiceControl(state, 'tapAction', 'What a tap does', {
      select: 'Tap to find',
      flip: 'Tap to flip',
    }),
    buildExampleControl(setData(state, DEFAULTS), EXAMPLES),
  ];
}

function handleTap(
  { state, prepared }: TruthTableProblem,
  tap: CanvasTap,
  view: View,
): TruthTableState {
  const tappedValue = findTappedValue(prepared, view, tap);
  if (!tappedValue) {
    return state;
  }
  const { assignment, formulaIndex } = tappedValue;
  const selectedState = setData(state, { selectedAssignment: assignment });
  if (state.data.tapAction === 'select') {
    return selectedState;
  }
  const { variables, columns } = prepared;
  const cover = findMinimalCover(toggleTruthValue(columns[formulaIndex].values, assignment));
  const source = formatFormula(buildSumOfProducts(cover, variables));
  const pinnedState = setData(clearStep(selectedState), { pinnedVariables: variables });
  return setAtPath(pinnedState, FORMULA_PATHS[formulaIndex], source);
}

export const truthTable: Visualizer<TruthTableData, TruthTable> = {
  id: 'truth-table',
  hint: 'Tap a row to find its cell on the map. Choose “Tap to flip” to draw a map of your own.',
  detailsLabel: 'Working',
  data: { schema: truthTableSchema, defaults: DEFAULTS },
  prepare: prepareTruthTable,
  listControls,
  getReadout: getTruthTableReadout,
  panels: [{ buildMarks: buildTruthTableMarks, listHandles: listTruthTableHandles, handleTap }],
};
