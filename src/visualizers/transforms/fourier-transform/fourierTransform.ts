import { z } from 'zod';

import { PAIR_NAMES } from '@/math/transforms/transformPairs';

import type { Control } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { listPiecewiseControls, PIECEWISE_FIELDS } from '../piecewiseInput';
import { frequencyPanel } from './frequencyPanel';
import {
  prepareProblem,
  type PreparedSignal,
  type Signal,
  type SignalProblem,
} from './signalProblem';
import { getReadout } from './signalReadout';
import { MIN_SCALE, timePanel } from './timePanel';

const SHAPE_LABELS: Record<Signal['shape'], string> = {
  pulse: 'Pulse',
  triangle: 'Triangle',
  decay: 'Decay',
  twoSidedDecay: 'exp(−|t|)',
  gaussian: 'Gaussian',
  sinc: 'sin(t)/t',
  lorentzian: '1/(1 + t²)',
  custom: 'Your own',
};

function listControls({ state }: SignalProblem): Control<Signal>[] {
  return [
    { kind: 'param', key: 'scale', color: 'teal' },
    { kind: 'param', key: 'delay', color: 'coral' },
    { kind: 'param', key: 'omega', color: 'yellow' },
    buildChoiceControl(state, 'shape', 'Shape g(t)', SHAPE_LABELS),
    ...(state.data.shape === 'custom' ? listPiecewiseControls(state, 'g', 't') : []),
    { kind: 'param', key: 'carrier', color: 'accent' },
    { kind: 'param', key: 'amplitude', color: 'accent' },
  ];
}

export const fourierTransform: Visualizer<Signal, PreparedSignal> = {
  id: 'fourier-transform',
  hint: 'Drag the teal point to squeeze the signal, the red to delay it, and the yellow to read X(ω).',
  detailsLabel: 'Values',
  data: {
    schema: z.strictObject({ ...PIECEWISE_FIELDS, shape: z.enum([...PAIR_NAMES, 'custom']) }),
    defaults: { shape: 'pulse', start: -1, pieces: [{ expr: '1-t^2', end: 1 }] },
  },
  valueLimits: { scale: { min: MIN_SCALE } },
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [timePanel, frequencyPanel],
};
