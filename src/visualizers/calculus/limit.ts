import type { Control } from '../model/controls';
import { setData, type State } from '../model/state';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { fitLimitView, listLimitHandles, MIN_DISTANCE, moveLimitHandle } from './limitGeometry';
import {
  limitSchema,
  prepareLimit,
  type LimitData,
  type LimitPrepared,
  type LimitProblem,
} from './limitProblem';
import { getLimitReadout } from './limitReadout';
import { buildLimitMarks } from './limitScene';

const DEFAULT_DATA: LimitData = { target: 'point', rightExpr: null };
const TARGET_LABELS = { point: 'x → a', positiveInfinity: 'x → ∞', negativeInfinity: 'x → −∞' };

const EXAMPLES: Example<LimitData>[] = [
  { label: 'sin(x)/x', expr: 'sin(x)/x', values: { a: 0, h: 2, epsilon: 0.1 }, data: DEFAULT_DATA },
  { label: 'A pole', expr: '1/(x−1)', values: { a: 1, h: 1 }, data: DEFAULT_DATA },
  {
    label: '∞ − ∞',
    expr: 'sqrt(x²+4x)−x',
    values: { distance: 10, epsilon: 0.2 },
    data: { ...DEFAULT_DATA, target: 'positiveInfinity' },
  },
];

function listFormulaControls(state: State<LimitData>): Control<LimitData>[] {
  const options = { variables: ['x'], color: 'teal' } as const;
  if (state.data.target !== 'point' || state.data.rightExpr === null) {
    return [buildExpressionControl(state, { ...options, label: 'f(x)' })];
  }
  return [
    buildExpressionControl(state, { ...options, label: 'For x ≤ a, f(x)' }),
    buildExpressionControl(state, {
      ...options,
      label: 'For x > a, f(x)',
      path: ['data', 'rightExpr'],
    }),
  ];
}

function listPointControls(state: State<LimitData>): Control<LimitData>[] {
  return [
    { kind: 'param', key: 'h', color: 'coral' },
    { kind: 'param', key: 'a', color: 'yellow' },
    {
      kind: 'choice',
      label: 'Formulas',
      options: [
        { value: 'single', label: 'One formula' },
        { value: 'piecewise', label: 'Two pieces' },
      ],
      selected: state.data.rightExpr === null ? 'single' : 'piecewise',
      select: (value) =>
        setData(state, {
          rightExpr: value === 'single' ? null : (state.data.rightExpr ?? state.expr),
        }),
    },
  ];
}

function listControls({ state }: LimitProblem): Control<LimitData>[] {
  const approachControls: Control<LimitData>[] =
    state.data.target === 'point'
      ? listPointControls(state)
      : [{ kind: 'param', key: 'distance', color: 'coral' }];
  return [
    ...listFormulaControls(state),
    { kind: 'param', key: 'epsilon', color: 'accent' },
    buildChoiceControl(state, 'target', 'x tends to', TARGET_LABELS),
    ...approachControls,
    buildExampleControl(state, EXAMPLES),
  ];
}

export const limit: Visualizer<LimitData, LimitPrepared> = {
  id: 'limit',
  hint: 'Slide the two points in towards a, then narrow the ε band and watch δ answer.',
  detailsLabel: 'Values',
  data: { schema: limitSchema, defaults: DEFAULT_DATA },
  valueLimits: {
    epsilon: { min: MIN_DISTANCE },
    h: { min: MIN_DISTANCE },
    distance: { min: MIN_DISTANCE },
  },
  preparedValueKeys: ['a', 'epsilon'],
  prepare: prepareLimit,
  listControls,
  getReadout: getLimitReadout,
  panels: [
    {
      fitView: fitLimitView,
      buildMarks: buildLimitMarks,
      listHandles: listLimitHandles,
      moveHandle: moveLimitHandle,
    },
  ],
};
