import { parseExpression } from '@/math/expression/parseExpression';
import { createScalarField, type ScalarField } from '@/math/fields/scalarField';

import type { Control } from '../../model/controls';
import type { NoData } from '../../model/state';
import type { ViewFit } from '../../model/view';
import type { Visualizer } from '../../model/visualizer';
import { buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { fitAroundPoint } from '../circleProbe';
import { listConstantSliders, listSliders, SPACE_VARIABLES } from '../fieldInput';
import { getGradientReadout } from './gradientReadout';
import {
  buildGradientMarks,
  listGradientHandles,
  moveGradientHandle,
  type GradientProblem,
} from './gradientScene';

/** The room kept round the point for its arrows, in world units. */
const ARROW_REACH = 2.1;

const EXAMPLES: Example<NoData>[] = [
  { label: 'Hill', expr: '4exp(−(x²+2y²)/4)' },
  { label: 'Saddle', expr: 'xy' },
  { label: 'Waves', expr: 'sin(x)+cos(2y)' },
  { label: 'In space', expr: 'xy²+3z', values: { x0: 2, y0: 1, z0: 0, ux: 2, uy: -2, uz: 1 } },
];

function listControls({ state, prepared }: GradientProblem): Control<NoData>[] {
  const { expression, isSpatial } = prepared;
  return [
    buildExpressionControl(state, { label: 'f', variables: SPACE_VARIABLES, color: 'yellow' }),
    ...listConstantSliders([expression]),
    ...listSliders(isSpatial ? ['x0', 'y0', 'z0'] : ['x0', 'y0'], 'yellow'),
    ...listSliders(isSpatial ? ['ux', 'uy', 'uz'] : ['ux', 'uy'], 'teal'),
    buildExampleControl(state, EXAMPLES),
  ];
}

function fitView({ state: { values } }: GradientProblem): ViewFit {
  return fitAroundPoint({ x: values.x0, y: values.y0 }, ARROW_REACH);
}

export const gradient: Visualizer<NoData, ScalarField> = {
  id: 'gradient',
  hint: 'Drag the point across the contours, then turn u to find the steepest direction.',
  detailsLabel: 'Working',
  prepare: ({ expr }) => createScalarField(parseExpression(expr, SPACE_VARIABLES)),
  listControls,
  getReadout: getGradientReadout,
  panels: [
    {
      fitView,
      buildMarks: buildGradientMarks,
      listHandles: listGradientHandles,
      moveHandle: moveGradientHandle,
    },
  ],
};
