import { FULL_TURN } from '@/math/angles';
import type { PathVertex } from '@/math/fields/planePaths';
import { removeItemAt } from '@/math/removeItemAt';

import type { Control, TableControl, TableRow } from '../../model/controls';
import { setData, type State } from '../../model/state';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import {
  listComponentControls,
  listConstantSliders,
  listSliders,
  PLANE_VARIABLES,
} from '../fieldInput';
import { CURVE_VARIABLES, getVertexName, type PathData, type PathProblem } from './pathModel';

type PathState = State<PathData>;

const PATH_KIND_LABELS = { loop: 'Loop', open: 'Open', circle: 'Circle', formula: 'Typed' };

const EXAMPLES: Example<PathData>[] = [
  { label: 'Conservative', data: { field: ['2xy', 'x²+2'] } },
  { label: 'Area', data: { field: ['−y/2', 'x/2'] } },
  {
    label: 'Ellipse',
    data: { pathKind: 'formula', curve: ['3cos(t)', '2sin(t)'] },
    values: { tStart: 0, tEnd: FULL_TURN },
  },
];

function straightenEdge(vertex: PathVertex): PathVertex {
  return { ...vertex, bendX: 0, bendY: 0 };
}

/** Appends a vertex to the right of the segment from the last vertex to the first. */
function addVertex(state: PathState): PathState {
  const { vertices } = state.data;
  const first = vertices[0];
  const last = vertices[vertices.length - 1];
  const x = (first.x + last.x) / 2 + (first.y - last.y) / 4;
  const y = (first.y + last.y) / 2 - (first.x - last.x) / 4;
  return setData(state, {
    vertices: [...vertices.slice(0, -1), straightenEdge(last), { x, y, bendX: 0, bendY: 0 }],
  });
}

function buildVertexRow(state: PathState, rowIndex: number): TableRow<PathData> {
  const name = getVertexName(rowIndex);
  const otherVertices = removeItemAt(state.data.vertices, rowIndex);
  return {
    label: name,
    color: 'yellow',
    cells: ['x', 'y'].map((axisName) => ({
      kind: 'number',
      label: `${axisName} of ${name}`,
      path: ['data', 'vertices', rowIndex, axisName],
    })),
    remove: {
      label: `Remove corner ${name}`,
      apply: () => setData(state, { vertices: otherVertices }),
    },
  };
}

function buildVertexTable(state: PathState): TableControl<PathData> {
  const { vertices } = state.data;
  return {
    kind: 'table',
    label: 'Corners',
    collapsedNote: vertices.map((_, index) => getVertexName(index)).join(', '),
    columnLabels: ['x', 'y'],
    rows: vertices.map((_, index) => buildVertexRow(state, index)),
    actions: [
      { label: 'Add corner', apply: () => addVertex(state) },
      {
        label: 'Straighten sides',
        apply: () => setData(state, { vertices: vertices.map(straightenEdge) }),
      },
    ],
  };
}

function listShapeControls(state: PathState): Control<PathData>[] {
  switch (state.data.pathKind) {
    case 'circle':
      return [...listSliders(['radius'], 'accent'), ...listSliders(['x0', 'y0'], 'yellow')];
    case 'formula': {
      const formulaControls = ['x(t)', 'y(t)'].map((label, index) =>
        buildExpressionControl(state, {
          label,
          variables: CURVE_VARIABLES,
          color: 'yellow',
          path: ['data', 'curve', index],
        }),
      );
      return [...formulaControls, ...listSliders(['tStart', 'tEnd'], 'yellow')];
    }
    default:
      return [buildVertexTable(state)];
  }
}

export function listPathControls({ state, prepared }: PathProblem): Control<PathData>[] {
  const { pathKind, isReversed } = state.data;
  const curveFormulas = pathKind === 'formula' ? prepared.curveFormulas : [];
  return [
    buildChoiceControl(state, 'pathKind', 'Path', PATH_KIND_LABELS),
    ...listComponentControls(state, PLANE_VARIABLES),
    ...listShapeControls(state),
    ...listConstantSliders([...prepared.field.components, ...curveFormulas]),
    {
      kind: 'actions',
      label: 'Direction',
      actions: [
        { label: 'Reverse the path', apply: () => setData(state, { isReversed: !isReversed }) },
      ],
    },
    buildExampleControl(state, EXAMPLES),
  ];
}
