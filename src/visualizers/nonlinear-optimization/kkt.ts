import { z } from 'zod';

import type { Constraint, Relation } from '@/math/optimize/linearProgram';

import { createProgramSchema } from '../linear-programming/programSchema';
import { moveConstraint } from '../linear-programming/constraintHandles';
import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import { setData, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove, Visualizer } from '../model/visualizer';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { snapPoint } from '../parts/snapping';
import { checkObjective, getRegionProgram, type KktData, type KktProblem } from './kktProblem';
import { getKktReadout } from './kktReadout';
import { buildKktMarks, fitKktView } from './kktScene';
import { buildConstraintTable, buildObjectiveTable } from './kktTable';
import { listWallHandles } from './kktWalls';

const CENTER_HANDLE_ID = 'center';

const dataSchema = z.strictObject({
  weights: z.array(z.number()).length(3),
  constraints: createProgramSchema(2).shape.constraints.refine((constraints) =>
    constraints.every(({ coefficients }) => coefficients.length === 2),
  ),
});

function createData(weights: number[], rows: [number, number, Relation, number][]): KktData {
  const constraints = rows.map(([x, y, relation, limit]): Constraint => ({
    coefficients: [x, y],
    relation,
    limit,
  }));
  return { weights, constraints };
}

const DEFAULT_DATA = createData(
  [1, 1, 0],
  [
    [3, 1, '<=', 8],
    [1, 3, '<=', 8],
  ],
);

const EXAMPLES: Example<KktData>[] = [
  {
    label: 'Triangle',
    values: { a: 4, b: 3 },
    data: createData(
      [1, 1, 0],
      [
        [1, 1, '<=', 4],
        [1, 0, '>=', 0],
        [0, 1, '>=', 0],
      ],
    ),
  },
  {
    label: 'Tilted bowl',
    values: { a: 4, b: 4 },
    data: createData(
      [1, 2, -2],
      [
        [1, 2, '<=', 6],
        [1, 0, '<=', 3],
      ],
    ),
  },
  {
    label: 'Equality',
    values: { a: 0, b: 0 },
    data: createData(
      [1, 2, 0],
      [
        [1, 1, '=', 6],
        [1, 0, '<=', 3],
      ],
    ),
  },
];

function listControls({ state }: KktProblem): Control<KktData>[] {
  return [
    buildObjectiveTable(state),
    buildConstraintTable(state),
    { kind: 'param', key: 'a', color: 'yellow' },
    { kind: 'param', key: 'b', color: 'yellow' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function listHandles({ state }: KktProblem, view: View): Handle[] {
  'worklet';
  const { a, b } = state.values;
  return [
    { id: CENTER_HANDLE_ID, label: 'Free minimum', x: a, y: b, color: 'yellow' },
    ...listWallHandles(getRegionProgram(state.data), view),
  ];
}

/** A drag changes the list of guesses, so `values.step` is dropped to show the solution. */
function moveHandle({ state }: KktProblem, move: HandleMove, view: View): State<KktData> {
  'worklet';
  if (move.handleId === CENTER_HANDLE_ID) {
    const { x, y } = snapPoint(move, view);
    return { ...state, values: { a: x, b: y } };
  }
  const regionState = { ...state, data: getRegionProgram(state.data) };
  const { constraints } = moveConstraint(regionState, move, view).data;
  return setData({ ...state, values: { a: state.values.a, b: state.values.b } }, { constraints });
}

export const kkt: Visualizer<KktData, null> = {
  id: 'kkt',
  hint: 'Drag the free minimum or a wall, and watch which walls push back.',
  detailsLabel: 'Conditions',
  data: { schema: dataSchema, defaults: DEFAULT_DATA },
  prepare: checkObjective,
  listControls,
  getReadout: getKktReadout,
  panels: [{ fitView: fitKktView, buildMarks: buildKktMarks, listHandles, moveHandle }],
};
