import { z } from 'zod';

import { getRoundStep, roundToStep } from '@/math/scalars';
import { MAX_HARMONIC } from '@/math/transforms/fourierSeries';

import type { Control } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { listPiecewiseControls, PIECEWISE_FIELDS } from '../piecewiseInput';
import { coefficientPanel } from './coefficientPanel';
import { partialSumPanel } from './partialSumPanel';
import {
  EXTENSIONS,
  prepareProblem,
  type PreparedSeries,
  type SeriesProblem,
  type Waveform,
} from './seriesProblem';
import { getReadout } from './seriesReadout';

const MAX_NOTCH_COUNT = 200;
const EXTENSION_LABELS = { periodic: 'Full', even: 'Cosine', odd: 'Sine' };
const EXAMPLE_FORMULAS = {
  Square: ['-1', '1'],
  Sawtooth: ['x'],
  Triangle: ['abs(x)'],
  Parabola: ['x^2'],
  'Half-wave': ['0', 'sin(x)'],
};

/** Divides (−π, π) equally among `formulas`. */
function createWaveform(formulas: string[]): Waveform {
  const pieces = formulas.map((expr, index) => ({
    expr,
    end: Math.PI * ((2 * (index + 1)) / formulas.length - 1),
  }));
  return { start: -Math.PI, pieces, extension: 'periodic' };
}

function listControls({ state, prepared }: SeriesProblem): Control<Waveform>[] {
  const { start } = prepared.pieces[0];
  const { period } = prepared.series;
  const step = getRoundStep(period / MAX_NOTCH_COUNT);
  const xRange = { min: roundToStep(start, step), max: roundToStep(start + period, step), step };
  const examples = Object.entries(EXAMPLE_FORMULAS).map(([label, formulas]): Example<Waveform> => ({
    label,
    data: createWaveform(formulas),
  }));
  return [
    { kind: 'param', key: 'harmonics', color: 'accent' },
    { kind: 'param', key: 'x', color: 'yellow', ...xRange },
    ...listPiecewiseControls(state, 'f', 'x'),
    buildChoiceControl(state, 'extension', 'Full or half-range series', EXTENSION_LABELS),
    buildExampleControl(state, examples),
  ];
}

export const fourierSeries: Visualizer<Waveform, PreparedSeries> = {
  id: 'fourier-series',
  hint: 'Drag N along the spectrum to add harmonics, and drag the yellow point onto a jump.',
  detailsLabel: 'Terms',
  data: {
    schema: z.strictObject({ ...PIECEWISE_FIELDS, extension: z.enum(EXTENSIONS) }),
    defaults: createWaveform(EXAMPLE_FORMULAS.Square),
  },
  valueLimits: { harmonics: { min: 0, max: MAX_HARMONIC, isInteger: true } },
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [partialSumPanel, coefficientPanel],
};
