import type { LinearProgram } from '@/math/optimize/linearProgram';
import { formatIndexedName, listIndexedNames } from '@/math/unicodeScripts';

import type { Control } from '../../model/controls';
import type { Readout, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { setValues } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl } from '../../parts/exampleControl';
import { getSeriesColor } from '../../parts/seriesColors';
import { PRODUCT_MIX, TABLEAU_EXAMPLES } from '../programExamples';
import { buildOptimumFigure } from '../programReadout';
import { createProgramSchema, MAX_CONSTRAINTS, MAX_TABLEAU_VARIABLES } from '../programSchema';
import { listLimitSliders, listObjectiveSliders } from '../programSliders';
import { buildProgramTable, listVariableActions } from '../programTable';
import { pairsPanel } from './pairsPanel';
import { prepareDuality, type DualityProblem, type PreparedDuality } from './prepareDuality';
import { valuePanel } from './valuePanel';
import type { WrittenProgram } from './writeProgram';

function listControls({ state, prepared }: DualityProblem): Control<LinearProgram>[] {
  const names = listIndexedNames('x', state.data.objective.length);
  const limitNames = listIndexedNames('b', state.data.constraints.length);
  return [
    buildProgramTable(state, names, listVariableActions(state)),
    {
      kind: 'choice',
      label: 'Limit to plot',
      options: limitNames.map((label, index) => ({ value: String(index + 1), label })),
      selected: String(prepared.constraintIndex + 1),
      select: (value) => setValues(state, { constraint: Number(value) }),
    },
    ...listLimitSliders(state.data),
    ...listObjectiveSliders(state.data, names),
    buildExampleControl(state, TABLEAU_EXAMPLES),
  ];
}

function getMessage({ primal, dual, pieces }: PreparedDuality): ReadoutMessage | undefined {
  if (primal.status === 'unbounded') {
    return { tone: 'warning', title: 'Unbounded', detail: 'So the dual is infeasible.' };
  }
  if (primal.status === 'infeasible') {
    const detail = dual.status === 'unbounded' ? 'The dual is unbounded.' : 'So is the dual.';
    return { tone: 'warning', title: 'Infeasible', detail };
  }
  const [below, above] = pieces.filter(({ isCurrent }) => isCurrent);
  if (!above) {
    return undefined;
  }
  const detail = `The price is ${below.slopeText} below this limit and ${above.slopeText} above it.`;
  return { tone: 'info', title: 'Degenerate', detail };
}

function buildProgramListing(title: string, program: WrittenProgram): ReadoutTable {
  const conditions = [...program.constraints, ...program.variables];
  return {
    title: `${title}: ${program.objective}`,
    columnLabels: ['Subject to', 'Slack or value'],
    rows: conditions.map(({ text, amount }) => [text, amount ?? '–']),
    highlightedRows: conditions.flatMap(({ isTight }, index) => (isTight ? [index] : [])),
  };
}

function getReadout({ state, prepared }: DualityProblem): Readout {
  const { primal, dual, constraintIndex, price } = prepared;
  const color = getSeriesColor(constraintIndex);
  return {
    figures: [
      buildOptimumFigure(state.data, primal.value),
      {
        label: `Price ${formatIndexedName('y', constraintIndex)}`,
        value: price?.value ?? '–',
        color,
      },
      {
        label: `Holds for ${formatIndexedName('b', constraintIndex)}`,
        value: price?.rangeText ?? '–',
      },
    ],
    message: getMessage(prepared),
    details: [
      { label: 'Dual optimum w', value: dual.value ?? dual.status },
      { label: 'Primal solution x', value: primal.pointText ?? 'none' },
      { label: 'Dual solution y', value: dual.pointText ?? 'none' },
    ],
    tables: [buildProgramListing('Dual', dual), buildProgramListing('Primal', primal)],
  };
}

export const duality: Visualizer<LinearProgram, PreparedDuality> = {
  id: 'duality',
  hint: 'Drag the limit along the curve, or tap another constraint. At an optimum, every row has a side that is tight or 0.',
  detailsLabel: 'Dual',
  data: { schema: createProgramSchema(MAX_TABLEAU_VARIABLES), defaults: PRODUCT_MIX },
  valueLimits: { constraint: { min: 1, max: MAX_CONSTRAINTS, isInteger: true } },
  preparedValueKeys: ['constraint'],
  prepare: prepareDuality,
  listControls,
  getReadout,
  panels: [valuePanel, pairsPanel],
};
