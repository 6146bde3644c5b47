import { z } from 'zod';

import { extractPoles, MAX_POLE_COUNT, MAX_POLE_ORDER } from '@/math/complex/poleFactors';
import type { Expression } from '@/math/expression/expressionTree';
import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression } from '@/math/expression/parseExpression';

import type { Control } from '../../model/controls';
import { setData } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { COMPLEX_VARIABLES } from '../complexPlane';
import {
  listShapeSliders,
  SHAPE_VALUE_KEYS,
  SHAPE_VALUE_LIMITS,
  shapeKindSchema,
} from '../shapeEditing';
import { contourPanel } from './contourPanel';
import {
  prepareResidues,
  type PreparedResidues,
  type ResidueData,
  type ResidueProblem,
  type ResidueState,
} from './residueProblem';
import { getResidueReadout } from './residueReadout';
import { runningTotalPanel } from './runningTotalPanel';

const poleSchema = z.object({
  re: z.number(),
  im: z.number(),
  order: z.number().int().min(1).max(MAX_POLE_ORDER),
});

const schema = z.object({
  poles: z.array(poleSchema).max(MAX_POLE_COUNT, `Use at most ${MAX_POLE_COUNT} movable poles`),
  shape: shapeKindSchema,
  direction: z.enum(['anticlockwise', 'clockwise']),
});

const DEFAULTS: ResidueData = {
  poles: [
    { re: -1, im: 0, order: 1 },
    { re: 2, im: 0, order: 1 },
  ],
  shape: 'circle',
  direction: 'anticlockwise',
};

const EXAMPLE_CIRCLE = { centerRe: 0, centerIm: 0, radius: 2 };

const EXAMPLES: Example<ResidueData>[] = [
  {
    label: 'Poles at ±i',
    expr: '1',
    values: { centerRe: 0, centerIm: 1, radius: 1.2 },
    data: {
      shape: 'circle',
      poles: [
        { re: 0, im: 1, order: 1 },
        { re: 0, im: -1, order: 1 },
      ],
    },
  },
  {
    label: 'Triple pole',
    expr: 'exp(z)',
    values: EXAMPLE_CIRCLE,
    data: { shape: 'circle', poles: [{ re: 0, im: 0, order: 3 }] },
  },
  { label: 'tan z', expr: 'tan(z)', values: EXAMPLE_CIRCLE, data: { shape: 'circle', poles: [] } },
  {
    label: 'Essential',
    expr: 'exp(1/z)',
    values: EXAMPLE_CIRCLE,
    data: { shape: 'circle', poles: [] },
  },
];

/** Formats text that parses back to `expression`: "√(i)²" would be read as the root of i². */
function formatSource(expression: Expression): string {
  return formatExpression(expression).replace(/√/g, 'sqrt');
}

function applyIntegrand(state: ResidueState, text: string): ResidueState {
  const { cofactor, poles } = extractPoles(parseExpression(text, COMPLEX_VARIABLES));
  return setData({ ...state, expr: formatSource(cofactor) }, { poles });
}

function listControls({ state, prepared }: ResidueProblem): Control<ResidueData>[] {
  return [
    {
      ...buildExpressionControl(state, { label: 'f(z)', variables: COMPLEX_VARIABLES }),
      text: formatSource(prepared.integrand),
      apply: (text) => applyIntegrand(state, text),
    },
    ...listShapeSliders(state),
    buildChoiceControl(state, 'shape', 'Contour', { circle: 'Circle', rectangle: 'Rectangle' }),
    buildChoiceControl(state, 'direction', 'Direction', {
      anticlockwise: 'Anticlockwise',
      clockwise: 'Clockwise',
    }),
    buildExampleControl(state, EXAMPLES),
  ];
}

export const residues: Visualizer<ResidueData, PreparedResidues> = {
  id: 'residues',
  hint: 'Drag a ringed pole across the contour, or move and resize the contour by its two knobs.',
  detailsLabel: 'Residues',
  data: { schema, defaults: DEFAULTS },
  valueLimits: SHAPE_VALUE_LIMITS,
  preparedValueKeys: SHAPE_VALUE_KEYS,
  prepare: prepareResidues,
  listControls,
  getReadout: getResidueReadout,
  panels: [contourPanel, runningTotalPanel],
};
