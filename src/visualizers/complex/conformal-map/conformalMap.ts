import { z } from 'zod';

import type { Control } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { BASE_POINT_SLIDERS } from '../basePoint';
import { COMPLEX_VARIABLES } from '../complexPlane';
import {
  listShapeSliders,
  SHAPE_VALUE_KEYS,
  SHAPE_VALUE_LIMITS,
  shapeKindSchema,
  type ShapeData,
} from '../shapeEditing';
import { imagePanel } from './imagePanel';
import { prepareMap, type MapProblem, type PreparedMap } from './mapProblem';
import { getMapReadout } from './mapReadout';
import { sourcePanel } from './sourcePanel';

const EXAMPLES: Example<ShapeData>[] = [
  {
    label: 'Inversion',
    expr: '1/z',
    values: { centerRe: 1, centerIm: 0, width: 1, height: 2, x0: 1, y0: 0.5 },
    data: { shape: 'rectangle' },
  },
  {
    label: 'Disc to disc',
    expr: '(2z−1)/(2−z)',
    values: { centerRe: 0, centerIm: 0, radius: 1, x0: 0.5, y0: 0 },
    data: { shape: 'circle' },
  },
  {
    label: 'sin z',
    expr: 'sin(z)',
    values: { centerRe: 0, centerIm: 0, width: 2.6, height: 2.4, x0: 0.45, y0: 0.4 },
    data: { shape: 'rectangle' },
  },
  {
    label: 'Logarithm',
    expr: 'ln(z)',
    values: { centerRe: 0, centerIm: 0, radius: 2, x0: 1, y0: 0 },
    data: { shape: 'circle' },
  },
];

function listControls({ state }: MapProblem): Control<ShapeData>[] {
  return [
    buildExpressionControl(state, { label: 'f(z)', variables: COMPLEX_VARIABLES }),
    ...BASE_POINT_SLIDERS,
    buildChoiceControl(state, 'shape', 'Region', { rectangle: 'Rectangle', circle: 'Disc' }),
    ...listShapeSliders(state),
    buildExampleControl(state, EXAMPLES),
  ];
}

export const conformalMap: Visualizer<ShapeData, PreparedMap> = {
  id: 'conformal-map',
  hint: 'Drag z₀ and watch its right angle turn, or move and resize the region by its two knobs.',
  detailsLabel: 'Values',
  data: { schema: z.object({ shape: shapeKindSchema }), defaults: { shape: 'rectangle' } },
  valueLimits: SHAPE_VALUE_LIMITS,
  preparedValueKeys: SHAPE_VALUE_KEYS,
  prepare: prepareMap,
  listControls,
  getReadout: getMapReadout,
  panels: [sourcePanel, imagePanel],
};
