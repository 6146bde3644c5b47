import { formatCompact } from '@/math/formatNumber';
import { listNodes } from '@/math/quadrature/compositeRules';
import { removeItemAt } from '@/math/removeItemAt';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Control, TableControl, TableRow } from '../model/controls';
import { setData, setValues } from '../model/state';
import { buildChoiceControl, buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import type { QuadratureData, QuadratureProblem, QuadratureState } from './quadratureProblem';

const SOURCE_LABELS = { formula: 'Formula', table: 'Table' };

const LIMIT_SLIDERS: Control<QuadratureData>[] = [
  { kind: 'param', key: 'a', color: 'yellow' },
  { kind: 'param', key: 'b', color: 'yellow' },
];

const EXAMPLES: Example<QuadratureData>[] = [
  { label: 'Find ln 3', expr: '1/x', values: { a: 1, b: 3, n: 4 } },
  { label: 'Find π', expr: '4/(1+x²)', values: { a: 0, b: 1, n: 4 } },
  { label: 'Bell curve', expr: 'exp(−x²)', values: { a: -1, b: 3, n: 6 } },
];

function buildOrdinateRow(
  state: QuadratureState,
  x: number,
  rowIndex: number,
): TableRow<QuadratureData> {
  const name = `f${formatSubscript(rowIndex)}`;
  const otherOrdinates = removeItemAt(state.data.ordinates, rowIndex);
  return {
    label: name,
    color: 'teal',
    cells: [
      { kind: 'static', text: formatCompact(x, 4) },
      { kind: 'number', label: name, path: ['data', 'ordinates', rowIndex] },
    ],
    remove: { label: `Remove ${name}`, apply: () => setData(state, { ordinates: otherOrdinates }) },
  };
}

function buildOrdinateTable(state: QuadratureState): TableControl<QuadratureData> {
  const { ordinates } = state.data;
  const xs = listNodes(state.values.a, state.values.b, ordinates.length - 1);
  const extendedOrdinates = [...ordinates, ordinates[ordinates.length - 1]];
  return {
    kind: 'table',
    label: 'Equally spaced from a to b',
    columnLabels: ['x', 'f(x)'],
    rows: xs.map((x, index) => buildOrdinateRow(state, x, index)),
    actions: [
      { label: 'Add value', apply: () => setData(state, { ordinates: extendedOrdinates }) },
    ],
  };
}

/** The slider spans 2 to 200, too coarsely to pick out the small n of a textbook problem. */
function buildCountActions(state: QuadratureState): Control<QuadratureData> {
  const { n } = state.values;
  return {
    kind: 'actions',
    label: 'Change n',
    actions: [
      { label: 'n − 1', apply: () => setValues(state, { n: n - 1 }) },
      { label: 'n + 1', apply: () => setValues(state, { n: n + 1 }) },
      { label: 'Halve h', apply: () => setValues(state, { n: 2 * n }) },
    ],
  };
}

export function listQuadratureControls({ state }: QuadratureProblem): Control<QuadratureData>[] {
  const sourceChoice = buildChoiceControl(state, 'source', 'Given as', SOURCE_LABELS);
  if (state.data.source === 'table') {
    return [sourceChoice, ...LIMIT_SLIDERS, buildOrdinateTable(state)];
  }
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'n', color: 'blue' },
    buildCountActions(state),
    ...LIMIT_SLIDERS,
    sourceChoice,
    buildExampleControl(state, EXAMPLES),
  ];
}
