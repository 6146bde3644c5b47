import { z } from 'zod';

import { toFraction } from '@/math/exactFraction';
import { InputError } from '@/math/InputError';
import { findPolynomialRoots } from '@/math/polynomial/polynomialRoots';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Control, SliderControl } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { getSeriesColor } from '../../parts/seriesColors';
import { polePanel } from './polePanel';
import { signalPanel } from './signalPanel';
import { buildTransformControl } from './transformControl';
import {
  IMPROPER_MESSAGE,
  listPoles,
  MAX_POLE_COUNT,
  POLE_LIMIT_MESSAGE,
  type PoleFactor,
  type PreparedTransform,
  type Transform,
  type TransformProblem,
  type TransformState,
} from './transformProblem';
import { getReadout } from './transformReadout';
import { formatTransform, parseTransform } from './transformText';

const REAL_RANGE = { min: -5, max: 2, step: 0.05 };
const IMAGINARY_RANGE = { min: 0, max: 8, step: 0.05 };

const EXAMPLES: Example<Transform>[] = [
  { label: 'Damped cosine', data: parseTransform('(s+1)/(s²+2s+37)') },
  { label: 'Two decays', data: parseTransform('1/((s+1)(s+3))') },
  { label: 'Ramp', data: parseTransform('1/s²') },
];

const transformSchema = z.strictObject({
  numerator: z
    .array(z.number())
    .min(1)
    .refine(([leading]) => leading !== 0),
  poles: z.array(
    z.strictObject({ re: z.number(), im: z.number().min(0, 'β must be at least 0').optional() }),
  ),
});

function prepareProblem({ data }: TransformState): PreparedTransform {
  const poleCount = listPoles(data).length;
  if (poleCount > MAX_POLE_COUNT) {
    throw new InputError(POLE_LIMIT_MESSAGE);
  }
  if (data.numerator.length > poleCount) {
    throw new InputError(IMPROPER_MESSAGE);
  }
  return { zeros: findPolynomialRoots(data.numerator.map(toFraction)) };
}

function listPoleSliders(pole: PoleFactor, index: number): SliderControl[] {
  const path = ['data', 'poles', index];
  const color = getSeriesColor(index);
  const subscript = formatSubscript(index + 1);
  const sliders: SliderControl[] = [
    {
      kind: 'slider',
      path: [...path, 're'],
      label: `Real part α${subscript}`,
      color,
      ...REAL_RANGE,
    },
  ];
  if (pole.im !== undefined) {
    const label = `Frequency β${subscript}`;
    sliders.push({ kind: 'slider', path: [...path, 'im'], label, color, ...IMAGINARY_RANGE });
  }
  return sliders;
}

function listControls({ state }: TransformProblem): Control<Transform>[] {
  return [
    buildTransformControl(state, { label: 'F(s)', variable: 's', parseTransform, formatTransform }),
    ...state.data.poles.flatMap(listPoleSliders),
    { kind: 'param', key: 't', color: 'yellow' },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const laplace: Visualizer<Transform, PreparedTransform> = {
  id: 'laplace',
  hint: 'Drag a pole: left decays faster, right grows, and away from the real axis swings faster.',
  detailsLabel: 'Inverse',
  data: {
    schema: transformSchema,
    defaults: { numerator: [17], poles: [{ re: 0 }, { re: -1, im: 4 }] },
  },
  valueLimits: { t: { min: 0 } },
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [polePanel, signalPanel],
};
