import { z } from 'zod';

import type { Control } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { fitSliderRange } from '../sliderRange';
import {
  END_CONDITIONS,
  getDuration,
  prepareProblem,
  VARIABLES,
  type HeatData,
  type HeatProblem,
  type PreparedHeat,
} from './heatProblem';
import { getReadout } from './heatReadout';
import { historyPanel } from './historyPanel';
import { rodPanel } from './rodPanel';
import { spectrumPanel } from './spectrumPanel';

const END_LABELS = { zero: 'Ends at 0', held: 'Held', insulated: 'Insulated' };

const EXAMPLES: Example<HeatData>[] = [
  {
    label: 'Hot bar',
    expr: '100',
    values: { length: 4, k: 1, a: 0, x: 2, t: 0.2 },
    data: { ends: 'zero' },
  },
  {
    label: 'Triangle',
    expr: '2−|x−2|',
    values: { length: 4, k: 1, a: 0, x: 2, t: 0.2 },
    data: { ends: 'zero' },
  },
  {
    label: 'Two modes',
    expr: '2sin(3x)cos(x)',
    values: { length: Math.PI, k: 3, a: 0, x: 0.5, t: 0.02 },
    data: { ends: 'zero' },
  },
];

const HELD_END_CONTROLS: Control<HeatData>[] = [
  { kind: 'param', key: 'left', color: 'teal' },
  { kind: 'param', key: 'right', color: 'teal' },
];

const SOURCE_CONTROLS: Control<HeatData>[] = [{ kind: 'param', key: 'a', color: 'coral' }];

function listControls(problem: HeatProblem): Control<HeatData>[] {
  const { state } = problem;
  const isHeld = state.data.ends === 'held';
  return [
    { kind: 'param', key: 't', color: 'yellow', ...fitSliderRange(getDuration(problem)) },
    buildExpressionControl(state, { label: 'u(x, 0)', variables: VARIABLES }),
    buildChoiceControl(state, 'ends', 'Ends', END_LABELS),
    ...(isHeld ? HELD_END_CONTROLS : []),
    { kind: 'param', key: 'x', color: 'blue', ...fitSliderRange(state.values.length) },
    { kind: 'param', key: 'k', color: 'coral' },
    { kind: 'param', key: 'length', color: 'coral' },
    ...(isHeld ? [] : SOURCE_CONTROLS),
    buildExampleControl(state, EXAMPLES),
  ];
}

export const heatEquation: Visualizer<HeatData, PreparedHeat> = {
  id: 'heat-equation',
  hint: 'Drag the yellow point to run time, and the blue one to move the thermometer.',
  detailsLabel: 'Modes',
  data: { schema: z.strictObject({ ends: z.enum(END_CONDITIONS) }), defaults: { ends: 'zero' } },
  valueLimits: { length: { min: 0.001 }, k: { min: 1e-9 }, x: { min: 0 }, t: { min: 0 } },
  preparedValueKeys: ['length'],
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [rodPanel, historyPanel, spectrumPanel],
};
