import { z } from 'zod';

import { integrateAlongCurves } from '@/math/fields/curveIntegral';
import { computeDivergence, evaluateJacobian } from '@/math/fields/denoisedDerivatives';
import { createCircle, toNormalElement } from '@/math/fields/parametrization';
import { integrateOverPatches } from '@/math/fields/patchIntegral';
import { createBall } from '@/math/fields/solids';
import { AXIS_NAMES, type VectorField } from '@/math/fields/vectorField';
import type { Integral } from '@/math/quadrature/integralResult';
import { listIndices } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { Control } from '../model/controls';
import type { Mark } from '../model/marks';
import type { Readout, ReadoutMessage } from '../model/readout';
import type { View } from '../model/view';
import type { Visualizer } from '../model/visualizer';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { fitCircle, listCircleHandles, moveCircleHandle, RADIUS_LIMIT } from './circleProbe';
import {
  COMPONENT_NAMES,
  getPointScope,
  listComponentControls,
  listConstantSliders,
  listSliders,
  parseField,
  SPACE_VARIABLES,
  type FieldData,
} from './fieldInput';
import { describeDerivative, describeFailure, formatFieldIntegral } from './fieldReadout';
import {
  buildProbeBackground,
  buildRimArrows,
  listSliceEntries,
  type ProbeProblem,
} from './probeScene';
import { describeUncertainZero, formatComputed } from './rangeReadout';
import { buildShrinkingTable, measureShrinkingProbe } from './shrinkingTable';
import { FLUX_COLORS } from './signedMarks';

const EXAMPLES: Example<FieldData>[] = [
  { label: 'Source', data: { field: ['x', 'y', '0'] } },
  { label: 'Saddle', data: { field: ['x', '−y', '0'] } },
  { label: 'Drain', data: { field: ['−x−y', 'x−y', '0'] } },
  { label: 'In space', data: { field: ['x²y', 'yz', '−3z'] }, values: { x0: 2, y0: 1, z0: 1 } },
];

function listControls({ state, prepared }: ProbeProblem): Control<FieldData>[] {
  return [
    { kind: 'param', key: 'radius', color: 'accent' },
    ...listComponentControls(state, SPACE_VARIABLES),
    ...listConstantSliders(prepared.components),
    ...listSliders(prepared.isSpatial ? ['x0', 'y0', 'z0'] : ['x0', 'y0'], 'yellow'),
    buildExampleControl(state, EXAMPLES),
  ];
}

function buildMarks(problem: ProbeProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  return [
    ...buildProbeBackground(problem, prepared.divergence, FLUX_COLORS, view),
    ...buildRimArrows(problem, 'normal', FLUX_COLORS, view),
    {
      kind: 'legend',
      entries: [
        { text: 'source, out', color: FLUX_COLORS.positive },
        { text: 'sink, in', color: FLUX_COLORS.negative },
        ...listSliceEntries(prepared.isSpatial, state.values.z0),
      ],
    },
  ];
}

/** Integrates over a sphere for a field in space, and round a circle for a plane field. */
function integrateFlux({ state: { values }, prepared }: ProbeProblem, radius: number): Integral {
  const center: Vector3 = [values.x0, values.y0, values.z0];
  if (prepared.isSpatial) {
    const sphere = createBall(center, radius, -Infinity).top;
    return integrateOverPatches(prepared.components, values, [sphere]);
  }
  const circle = createCircle(center, radius);
  return integrateAlongCurves(prepared.components, values, [(t) => toNormalElement(circle(t))]);
}

function classifyPoint(value: number): ReadoutMessage {
  if (Number.isNaN(value)) {
    return { tone: 'warning', title: 'Singular point', detail: 'F has no derivative here.' };
  }
  if (value === 0) {
    return { tone: 'info', title: 'Balanced', detail: 'No source or sink here.' };
  }
  return value > 0
    ? { tone: 'info', title: 'Source', detail: 'Fluid expands at this point.' }
    : { tone: 'info', title: 'Sink', detail: 'Fluid contracts at this point.' };
}

function getReadout(problem: ProbeProblem): Readout {
  const { state, prepared: field } = problem;
  const scope = getPointScope(state.values);
  const jacobian = evaluateJacobian(field, scope);
  const axes = listIndices(field.isSpatial ? 3 : 2);
  const value = computeDivergence(jacobian);
  const uncertainZero = value === 0 ? describeUncertainZero([field.divergence], scope) : undefined;
  const measurements = measureShrinkingProbe(
    state.values.radius,
    (radius) => integrateFlux(problem, radius),
    (radius) => (field.isSpatial ? (4 / 3) * Math.PI * radius ** 3 : Math.PI * radius ** 2),
  );
  const [{ total, density }] = measurements;
  const fluxLabel = field.isSpatial ? 'Sphere’s flux' : 'Flux out';
  const densityLabel = field.isSpatial ? 'Per volume' : 'Per area';
  const location = field.isSpatial ? 'on the sphere' : 'on the circle';
  return {
    figures: [
      { label: 'div F', value: formatComputed(value, field.divergence, scope), color: 'yellow' },
      { label: fluxLabel, value: formatFieldIntegral(total) },
      { label: densityLabel, value: formatFieldIntegral(density), color: 'accent' },
    ],
    message: describeFailure(total, location) ?? uncertainZero ?? classifyPoint(value),
    details: axes.map((axis) =>
      describeDerivative(
        `∂${COMPONENT_NAMES[axis]}/∂${AXIS_NAMES[axis]}`,
        field.jacobian[axis][axis],
        jacobian[axis][axis],
      ),
    ),
    tables: [buildShrinkingTable(measurements, fluxLabel, densityLabel)],
  };
}

export const divergence: Visualizer<FieldData, VectorField> = {
  id: 'divergence',
  hint: 'Drag the circle through the flow, then shrink it until its flux per area meets div F.',
  detailsLabel: 'Working',
  data: {
    schema: z.strictObject({ field: z.array(z.string()).length(3) }),
    defaults: { field: ['sin(x)', 'sin(y)', '0'] },
  },
  valueLimits: { radius: RADIUS_LIMIT },
  prepare: ({ data }) => parseField(data, SPACE_VARIABLES),
  listControls,
  getReadout,
  panels: [
    {
      fitView: fitCircle,
      buildMarks,
      listHandles: listCircleHandles,
      moveHandle: moveCircleHandle,
    },
  ],
};
