import { z } from 'zod';

import { listIndexedNames } from '@/math/unicodeScripts';

import type { Control } from '../../model/controls';
import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { setData } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl } from '../../parts/exampleControl';
import { TABLEAU_EXAMPLES, WORKSHOP } from '../programExamples';
import { buildOptimumFigure, combineMessages } from '../programReadout';
import { createProgramSchema, MAX_TABLEAU_VARIABLES } from '../programSchema';
import { listLimitSliders, listObjectiveSliders } from '../programSliders';
import { buildProgramTable, listVariableActions } from '../programTable';
import { STATUS_MESSAGES } from '../statusMessages';
import { pathPanel } from './pathPanel';
import {
  getCurrentTableau,
  prepareSimplex,
  type PreparedSimplex,
  type PreparedTableau,
  type SimplexData,
  type SimplexProblem,
} from './prepareSimplex';
import { tableauPanel } from './tableauPanel';

const DEGENERATE_MESSAGE: ReadoutMessage = {
  tone: 'info',
  title: 'Degenerate corner',
  detail: 'A basic variable is 0.',
};

const schema = createProgramSchema(MAX_TABLEAU_VARIABLES).safeExtend({
  enteringColumns: z.array(z.int().nullable()).optional(),
});

function listControls({ state, prepared }: SimplexProblem): Control<SimplexData>[] {
  const names = listIndexedNames('x', state.data.objective.length);
  const standardState = setData(state, { enteringColumns: [] });
  const resetControl: Control<SimplexData> = {
    kind: 'actions',
    label: 'Your pivots',
    actions: [{ label: 'Use the standard rule', apply: () => standardState }],
  };
  return [
    ...(prepared.tableaux.some(({ isOverridden }) => isOverridden) ? [resetControl] : []),
    buildProgramTable(state, names, listVariableActions(state)),
    ...listObjectiveSliders(state.data, names),
    ...listLimitSliders(state.data),
    buildExampleControl(standardState, TABLEAU_EXAMPLES),
  ];
}

function buildTableauTable(tableau: PreparedTableau): ReadoutTable {
  const { phase, columnNames, rowNames, exactCells, leavingRow, enteringColumn } = tableau;
  return {
    title: phase === 1 ? 'Phase I tableau at this step' : 'Tableau at this step',
    columnLabels: ['Basis', ...columnNames, 'Value'],
    rows: exactCells.map((cells, row) => [rowNames[row], ...cells]),
    highlightedRows: leavingRow === undefined ? [] : [leavingRow],
    highlightedColumn: enteringColumn === undefined ? undefined : enteringColumn + 1,
  };
}

function buildPivotTable(tableaux: PreparedTableau[]): ReadoutTable {
  const rows = tableaux.flatMap(({ columnNames, rowNames, enteringColumn, leavingRow }, index) => {
    if (enteringColumn === undefined || leavingRow === undefined) {
      return [];
    }
    const { pointText, valueText } = tableaux[index + 1];
    return [[columnNames[enteringColumn], rowNames[leavingRow], pointText, valueText]];
  });
  return { title: 'Pivots', columnLabels: ['In', 'Out', 'New point', 'z'], rows };
}

function listDetails({ optimum }: PreparedSimplex, pointText: string): ReadoutFigure[] {
  if (!optimum) {
    return [];
  }
  const { exactValue, otherPointText, prices } = optimum;
  return [
    { label: 'Exact z', value: exactValue },
    { label: 'Optimal point', value: pointText },
    ...(otherPointText ? [{ label: 'Also optimal', value: otherPointText }] : []),
    { label: 'Dual solution', value: `(${prices.join(', ')})` },
  ];
}

function listSentences({ tableaux, optimum }: PreparedSimplex): string[] {
  return tableaux.map(({ kind, sentence }) =>
    kind === 'optimal' && optimum?.otherPointText
      ? `${sentence} A non-basic variable has reduced cost 0, and ${optimum.otherPointText} ties.`
      : sentence,
  );
}

function getReadout(problem: SimplexProblem): Readout {
  const { state, prepared } = problem;
  const { status, tableaux, optimum, isDegenerate } = prepared;
  const { value, pointText } = tableaux[tableaux.length - 1];
  const names = listIndexedNames('x', state.data.objective.length);
  const messages = [STATUS_MESSAGES[status], isDegenerate ? DEGENERATE_MESSAGE : undefined];
  return {
    figures: [
      buildOptimumFigure(state.data, optimum ? value : null),
      { label: `At (${names.join(', ')})`, value: optimum ? pointText : '–' },
    ],
    message: combineMessages(messages.filter((message) => message !== undefined)),
    details: listDetails(prepared, pointText),
    tables: [buildTableauTable(getCurrentTableau(problem)), buildPivotTable(tableaux)],
    steps: listSentences(prepared),
  };
}

export const simplex: Visualizer<SimplexData, PreparedSimplex> = {
  id: 'simplex',
  hint: 'Step back to a pivot, then tap any negative reduced cost to let that variable enter instead.',
  detailsLabel: 'Tableau',
  data: { schema, defaults: WORKSHOP },
  prepare: prepareSimplex,
  listControls,
  getReadout,
  panels: [pathPanel, tableauPanel],
};
