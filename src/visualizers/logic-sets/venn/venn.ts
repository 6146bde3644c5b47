import { formatSetExpression } from '@/math/logic/formatFormula';
import { parseSetExpression } from '@/math/logic/parseSetExpression';
import { toggleTruthValue } from '@/math/logic/truthValues';

import type { ChoiceControl, Control, ParamControl } from '../../model/controls';
import { setAtPath, setData } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { FORMULA_PATHS, listFormulaControls } from '../formulaPair';
import { findRegion, layOutDiagram } from './vennGeometry';
import {
  listSummedTerms,
  prepareDiagram,
  SET_COLORS,
  SHADING_STYLES,
  vennSchema,
  type VennData,
  type VennDiagram,
  type VennProblem,
  type VennState,
} from './vennModel';
import { formatSimplestExpression, getVennReadout } from './vennReadout';
import { buildVennMarks, listVennHandles } from './vennScene';

const DEFAULTS: VennData = { comparison: '', mode: 'count', sets: 'ABC' };

const SIZE_KEYS = ['U', 'A', 'B', 'C', 'AB', 'AC', 'BC', 'ABC'];

const EXAMPLES: Example<VennData>[] = [
  { label: 'De Morgan', expr: '(A∪B)′', data: { comparison: 'A′∩B′', mode: 'shade', sets: 'AB' } },
  { label: 'Distribution', expr: 'A∩(B∪C)', data: { comparison: '(A∩B)∪(A∩C)', mode: 'shade' } },
  { label: 'In one or three', expr: 'AΔBΔC', data: { mode: 'shade' } },
  {
    label: 'Multiples of 2, 3 or 5',
    expr: 'A∪B∪C',
    values: { U: 100, A: 50, B: 33, C: 20, AB: 16, AC: 10, BC: 6, ABC: 3 },
  },
];

function buildSetsControl({ state, prepared }: VennProblem): ChoiceControl<VennData> {
  const control = buildChoiceControl(state, 'sets', 'Number of sets', {
    AB: 'Two sets',
    ABC: 'Three sets',
  });
  if (!prepared.isThirdSetNamed) {
    return control;
  }
  // Dropping C keeps the shading outside C, which is what each expression gives for C = ∅.
  const [expr, comparison = ''] = prepared.shadings.map(({ values }) => {
    const valuesOutside = values.filter((_, index) => !prepared.regions[index].includes('C'));
    return formatSimplestExpression(valuesOutside, ['A', 'B']);
  });
  return {
    ...control,
    selected: 'ABC',
    select: (sets) => (sets === 'AB' ? setData({ ...state, expr }, { sets, comparison }) : state),
  };
}

function listSizeControls({ state, prepared }: VennProblem): ParamControl[] {
  const max = Math.max(1, state.values.U);
  return [
    ...prepared.intersections.map((key): ParamControl => ({
      kind: 'param',
      key,
      max,
      color: SET_COLORS[key] ?? 'accent',
    })),
    { kind: 'param', key: 'U', color: 'quiet' },
  ];
}

function listControls(problem: VennProblem): Control<VennData>[] {
  const { state } = problem;
  return [
    ...listFormulaControls(state, SHADING_STYLES, {
      keyRows: ['ABCU∅', '∪∩−Δ′'],
      interpret: (text) => formatSetExpression(parseSetExpression(text)),
    }),
    buildChoiceControl(state, 'mode', 'What to show', { shade: 'Shade', count: 'Shade and count' }),
    ...(state.data.mode === 'count' ? listSizeControls(problem) : []),
    buildSetsControl(problem),
    buildExampleControl(setData(state, DEFAULTS), EXAMPLES),
  ];
}

function handleTap(problem: VennProblem, tap: CanvasTap, view: View): VennState {
  const { state, prepared } = problem;
  const { setNames, regions, shadings } = prepared;
  if (listSummedTerms(problem)) {
    return state;
  }
  const shadingIndex = tap.x > view.width / 2 ? shadings.length - 1 : 0;
  const region = findRegion(layOutDiagram(view, setNames, shadingIndex, shadings.length), tap);
  const values = toggleTruthValue(shadings[shadingIndex].values, regions.indexOf(region));
  // C stays on the canvas even if the new expression no longer names it.
  const pinnedState = prepared.isThirdSetNamed ? setData(state, { sets: 'ABC' }) : state;
  return setAtPath(
    pinnedState,
    FORMULA_PATHS[shadingIndex],
    formatSimplestExpression(values, setNames),
  );
}

export const venn: Visualizer<VennData, VennDiagram> = {
  id: 'venn',
  hint: 'Tap a region to shade or clear it, and the expression is rewritten to match.',
  detailsLabel: 'Regions',
  data: { schema: vennSchema, defaults: DEFAULTS },
  valueLimits: Object.fromEntries(SIZE_KEYS.map((key) => [key, { min: 0, isInteger: true }])),
  prepare: prepareDiagram,
  listControls,
  getReadout: getVennReadout,
  panels: [{ buildMarks: buildVennMarks, listHandles: listVennHandles, handleTap }],
};
