import { z } from 'zod';

import type { Control } from '../../model/controls';
import { MAX_MAGNITUDE } from '../../model/loadProblem';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { fitSliderRange } from '../sliderRange';
import { spacetimePanel } from './spacetimePanel';
import { stringPanel } from './stringPanel';
import {
  END_CONDITIONS,
  getDuration,
  prepareProblem,
  VARIABLES,
  type PreparedWave,
  type WaveData,
  type WaveProblem,
} from './waveProblem';
import { getReadout } from './waveReadout';

const END_LABELS = { fixed: 'Fixed ends', endless: 'Endless string' };

const EXAMPLES: Example<WaveData>[] = [
  {
    label: 'Plucked',
    expr: '2−|x−2|',
    values: { length: 4, c: 1, x: 2, t: 0.8 },
    data: { ends: 'fixed', velocity: '0' },
  },
  {
    label: 'Struck',
    expr: '0',
    values: { length: 4, c: 1, x: 2, t: 1 },
    data: { ends: 'fixed', velocity: 'x(4−x)' },
  },
  {
    label: 'Pulse',
    expr: 'exp(−2x²)',
    values: { c: 1, x: 2, t: 2 },
    data: { ends: 'endless', velocity: '0' },
  },
];

function listControls({ state }: WaveProblem): Control<WaveData>[] {
  const isFixed = state.data.ends === 'fixed';
  const timeRange = fitSliderRange(Math.min(getDuration(state), MAX_MAGNITUDE));
  const positionRange = isFixed ? fitSliderRange(state.values.length) : {};
  const lengthControl: Control<WaveData> = { kind: 'param', key: 'length', color: 'accent' };
  return [
    { kind: 'param', key: 't', color: 'yellow', ...timeRange },
    buildExpressionControl(state, { label: 'Shape f(x)', variables: VARIABLES }),
    buildExpressionControl(state, {
      label: 'Velocity g(x)',
      variables: VARIABLES,
      path: ['data', 'velocity'],
    }),
    buildChoiceControl(state, 'ends', 'Ends', END_LABELS),
    { kind: 'param', key: 'x', color: 'yellow', ...positionRange },
    { kind: 'param', key: 'c', color: 'accent' },
    ...(isFixed ? [lengthControl] : []),
    buildExampleControl(state, EXAMPLES),
  ];
}

export const waveEquation: Visualizer<WaveData, PreparedWave> = {
  id: 'wave-equation',
  hint: 'Drag the lower point upwards to run time. Its two lines show where the waves came from.',
  detailsLabel: 'Formula',
  data: {
    schema: z.strictObject({ ends: z.enum(END_CONDITIONS), velocity: z.string() }),
    defaults: { ends: 'fixed', velocity: '0' },
  },
  valueLimits: { length: { min: 0.001 }, c: { min: 0.001 }, t: { min: 0 } },
  preparedValueKeys: ['x', 't', 'c', 'length'],
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [stringPanel, spacetimePanel],
};
