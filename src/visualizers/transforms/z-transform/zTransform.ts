import { z } from 'zod';

import { toFraction } from '@/math/exactFraction';
import { InputError } from '@/math/InputError';
import { findPolynomialRoots } from '@/math/polynomial/polynomialRoots';
import { formatSubscript } from '@/math/unicodeScripts';

import { buildTransformControl } from '../../differential-equations/laplace/transformControl';
import {
  listPoles,
  MAX_POLE_COUNT,
  POLE_LIMIT_MESSAGE,
  type PoleFactor,
  type PreparedTransform,
  type Transform,
  type TransformProblem,
  type TransformState,
} from '../../differential-equations/laplace/transformProblem';
import type { Control, SliderControl } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { getSeriesColor } from '../../parts/seriesColors';
import { planePanel } from './planePanel';
import { formatZTransform, parseZTransform } from './rationalText';
import { buildRegionControl } from './regionControl';
import { sequencePanel } from './sequencePanel';
import { MAX_INDEX, MIN_RADIUS } from './sequenceProblem';
import { getReadout } from './sequenceReadout';

const MAX_DEGREE = 8;
const POLE_RANGE = { min: -2, max: 2, step: 0.05 };

const EXAMPLES: Example<Transform>[] = [
  {
    label: 'Geometric',
    values: { radius: 1.3 },
    data: { numerator: [1, 0], poles: [{ re: 0.8 }] },
  },
  {
    label: 'Damped cosine',
    values: { radius: 1.3 },
    data: { numerator: [1, -0.7, 0], poles: [{ re: 0.7, im: 0.55 }] },
  },
  {
    label: 'Ramp',
    values: { radius: 1.3 },
    data: { numerator: [1, 0], poles: [{ re: 1 }, { re: 1 }] },
  },
];

const transformSchema = z.strictObject({
  numerator: z
    .array(z.number())
    .min(1)
    .max(MAX_DEGREE + 1, `Use powers of z up to ${MAX_DEGREE}`)
    .refine(([leading]) => leading !== 0),
  poles: z.array(
    z.strictObject({ re: z.number(), im: z.number().min(0, 'Im p must be at least 0').optional() }),
  ),
});

function prepareProblem({ data }: TransformState): PreparedTransform {
  if (listPoles(data).length > MAX_POLE_COUNT) {
    throw new InputError(POLE_LIMIT_MESSAGE);
  }
  return { zeros: findPolynomialRoots(data.numerator.map(toFraction)) };
}

function listPoleSliders(pole: PoleFactor, index: number): SliderControl[] {
  const partNames = pole.im === undefined ? { re: 'Pole' } : { re: 'Re', im: 'Im' };
  return Object.entries(partNames).map(([part, name]) => ({
    kind: 'slider',
    path: ['data', 'poles', index, part],
    label: `${name} p${formatSubscript(index + 1)}`,
    color: getSeriesColor(index),
    ...POLE_RANGE,
    min: part === 'im' ? 0 : POLE_RANGE.min,
  }));
}

function listControls({ state }: TransformProblem): Control<Transform>[] {
  return [
    buildTransformControl(state, {
      label: 'X(z)',
      variable: 'z',
      parseTransform: parseZTransform,
      formatTransform: formatZTransform,
    }),
    buildRegionControl(state),
    { kind: 'param', key: 'n', color: 'coral' },
    ...state.data.poles.flatMap(listPoleSliders),
    { kind: 'param', key: 'radius', color: 'yellow' },
    { kind: 'param', key: 'angle', color: 'yellow', isAngle: true },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const zTransform: Visualizer<Transform, PreparedTransform> = {
  id: 'z-transform',
  hint: 'Drag a pole (×) across the dashed unit circle, or move z into another ring to converge there.',
  detailsLabel: 'Inverse',
  data: {
    schema: transformSchema,
    defaults: { numerator: [-1, 0], poles: [{ re: 0.7 }, { re: 1.5 }] },
  },
  valueLimits: {
    n: { min: -MAX_INDEX, max: MAX_INDEX, isInteger: true },
    radius: { min: MIN_RADIUS },
  },
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [planePanel, sequencePanel],
};
