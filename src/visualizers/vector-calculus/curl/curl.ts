import { z } from 'zod';

import { evaluateExpression } from '@/math/expression/evaluateExpression';
import type { VectorField } from '@/math/fields/vectorField';

import type { Control, TableControl } from '../../model/controls';
import type { Mark } from '../../model/marks';
import type { View } from '../../model/view';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { fitCircle, listCircleHandles, moveCircleHandle, RADIUS_LIMIT } from '../circleProbe';
import { getCurlReadout } from './curlReadout';
import {
  getPointScope,
  listComponentControls,
  listConstantSliders,
  listSliders,
  parseField,
  SPACE_VARIABLES,
  type FieldData,
} from '../fieldInput';
import { buildPaddleWheel } from './paddleWheel';
import {
  buildProbeBackground,
  buildRimArrows,
  listSliceEntries,
  type ProbeProblem,
} from '../probeScene';
import { CIRCULATION_COLORS } from '../signedMarks';

const WHEEL_RADIUS_SHARE = 0.78;

const EXAMPLES: Example<FieldData>[] = [
  { label: 'Rotation', data: { field: ['−y', 'x', '0'] } },
  { label: 'Shear', data: { field: ['y', '0', '0'] } },
  { label: 'Vortex', data: { field: ['−y/(x²+y²)', 'x/(x²+y²)', '0'] } },
  { label: 'In space', data: { field: ['axy', 'x²+z', 'y'] } },
];

const DIRECTION_TABLE: TableControl<FieldData> = {
  kind: 'table',
  label: 'Direction n',
  collapsedNote: 'for a component',
  columnLabels: ['x', 'y', 'z'],
  rows: [
    {
      cells: ['x', 'y', 'z'].map((axisName) => ({
        kind: 'number',
        label: `${axisName} of n`,
        path: ['values', `n${axisName}`],
      })),
    },
  ],
};

function listControls({ state, prepared }: ProbeProblem): Control<FieldData>[] {
  return [
    { kind: 'param', key: 'time', color: 'yellow' },
    { kind: 'param', key: 'radius', color: 'accent' },
    ...listComponentControls(state, SPACE_VARIABLES),
    ...listConstantSliders(prepared.components),
    ...listSliders(prepared.isSpatial ? ['x0', 'y0', 'z0'] : ['x0', 'y0'], 'yellow'),
    ...(prepared.isSpatial ? [DIRECTION_TABLE] : []),
    buildExampleControl(state, EXAMPLES),
  ];
}

function buildWheelMarks({ state, prepared }: ProbeProblem): Mark[] {
  'worklet';
  const { x0, y0, radius, time } = state.values;
  const scope = getPointScope(state.values);
  const angle = (evaluateExpression(prepared.curl[2], scope) / 2) * time;
  const velocity = prepared.components.map((component) => evaluateExpression(component, scope));
  return [angle, ...velocity].every(Number.isFinite)
    ? buildPaddleWheel({ x: x0, y: y0 }, WHEEL_RADIUS_SHARE * radius, angle)
    : [];
}

function buildMarks(problem: ProbeProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  return [
    ...buildProbeBackground(problem, prepared.curl[2], CIRCULATION_COLORS, view),
    ...buildRimArrows(problem, 'tangential', CIRCULATION_COLORS, view),
    ...buildWheelMarks(problem),
    {
      kind: 'legend',
      entries: [
        { text: 'anticlockwise', color: CIRCULATION_COLORS.positive },
        { text: 'clockwise', color: CIRCULATION_COLORS.negative },
        ...listSliceEntries(prepared.isSpatial, state.values.z0),
      ],
    },
  ];
}

export const curl: Visualizer<FieldData, VectorField> = {
  id: 'curl',
  hint: 'Drag the paddle wheel through the flow, and slide the time to watch it spin.',
  detailsLabel: 'Working',
  data: {
    schema: z.strictObject({ field: z.array(z.string()).length(3) }),
    defaults: { field: ['−sin(y)', 'sin(x)', '0'] },
  },
  valueLimits: { radius: RADIUS_LIMIT },
  prepare: ({ data }) => parseField(data, SPACE_VARIABLES),
  listControls,
  getReadout: getCurlReadout,
  panels: [
    {
      fitView: fitCircle,
      buildMarks,
      listHandles: listCircleHandles,
      moveHandle: moveCircleHandle,
    },
  ],
};
