import { toFraction } from '@/math/exactFraction';
import { sortNodes, type InterpolationNode } from '@/math/interpolation/interpolants';
import { removeItemAt } from '@/math/removeItemAt';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Control, TableControl, TableRow } from '../model/controls';
import { setData } from '../model/state';
import { buildChoiceControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { fitInterval } from '../parts/fitting';
import { getRoundRange } from '../parts/getRoundRange';
import type {
  InterpolationData,
  InterpolationProblem,
  InterpolationState,
} from './interpolationProblem';
import { getNodeColor } from './interpolationScene';

const DISPLAY_LABELS = { spline: 'Spline', newton: 'Newton', lagrange: 'Lagrange' };

function createNodes(xs: number[], ys: number[]): InterpolationNode[] {
  return xs.map((x, index) => ({ x, y: ys[index] }));
}

const EXAMPLES: Example<InterpolationData>[] = [
  { label: 'Three points', values: { x: 2 }, data: { nodes: createNodes([0, 1, 3], [1, 3, 13]) } },
  {
    label: 'Square roots',
    values: { x: 12 },
    data: { nodes: createNodes([0, 1, 4, 9, 16], [0, 1, 2, 3, 4]) },
  },
  {
    label: 'A step',
    values: { x: 0.5 },
    data: { nodes: createNodes([0, 1, 2, 3, 4, 5, 6, 7], [1, 1, 1, 1, 3, 3, 3, 3]) },
  },
];

/** Continues the table to the right with its last spacing, as most textbook tables are even. */
function addNode(state: InterpolationState): InterpolationState {
  const { nodes } = state.data;
  const [previous, last] = sortNodes(nodes).slice(-2);
  const x = toFraction(last.x).mul(2).sub(toFraction(previous.x)).valueOf();
  return setData(state, { nodes: [...nodes, { x, y: last.y }] });
}

function buildNodeRow(state: InterpolationState, rowIndex: number): TableRow<InterpolationData> {
  const otherNodes = removeItemAt(state.data.nodes, rowIndex);
  return {
    label: String(rowIndex),
    color: getNodeColor(state, rowIndex),
    cells: ['x', 'y'].map((key) => ({
      kind: 'number',
      label: key + formatSubscript(rowIndex),
      path: ['data', 'nodes', rowIndex, key],
    })),
    remove: {
      label: `Remove point ${rowIndex}`,
      apply: () => setData(state, { nodes: otherNodes }),
    },
  };
}

function buildNodeTable(state: InterpolationState): TableControl<InterpolationData> {
  const { nodes } = state.data;
  return {
    kind: 'table',
    label: 'Data',
    collapsedNote: `${nodes.length} points`,
    columnLabels: ['x', 'y'],
    rows: nodes.map((_, index) => buildNodeRow(state, index)),
    actions: [{ label: 'Add point', apply: () => addNode(state) }],
  };
}

export function listInterpolationControls({
  state,
}: InterpolationProblem): Control<InterpolationData>[] {
  const [min, max] = fitInterval(state.data.nodes.map((node) => node.x));
  return [
    buildNodeTable(state),
    { kind: 'param', key: 'x', color: 'yellow', ...getRoundRange(min, max) },
    buildChoiceControl(state, 'display', 'Show', DISPLAY_LABELS),
    buildExampleControl(state, EXAMPLES),
  ];
}
