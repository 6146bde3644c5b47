import { z } from 'zod';

import { parseExpression } from '@/math/expression/parseExpression';

import type { Control } from '../../model/controls';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { motionPanel } from './motionPanel';
import {
  FORCINGS,
  type OscillatorData,
  type OscillatorProblem,
  type OscillatorState,
  type PreparedOscillator,
} from './oscillatorProblem';
import { getReadout } from './oscillatorReadout';
import { responsePanel } from './responsePanel';
import { rootsPanel } from './rootsPanel';

const VARIABLES = ['t'];
const FORCING_LABELS = { none: 'No force', cosine: 'F cos ωt', typed: 'Any g(t)' };

const EXAMPLES: Example<OscillatorData>[] = [
  {
    label: 'Undamped',
    values: { a: 1, b: 0, c: 4, y0: 1, v0: 0, t: 4 },
    data: { forcing: 'none' },
  },
  {
    label: 'Overdamped',
    values: { a: 1, b: 5, c: 4, y0: 1, v0: 3, t: 2 },
    data: { forcing: 'none' },
  },
  {
    label: 'Step force',
    expr: '6',
    values: { a: 1, b: 1, c: 3, y0: 0, v0: 0, t: 4 },
    data: { forcing: 'typed' },
  },
];

function prepareProblem({ expr }: OscillatorState): PreparedOscillator {
  return { typedForce: parseExpression(expr, VARIABLES) };
}

function listForcingControls(state: OscillatorState): Control<OscillatorData>[] {
  switch (state.data.forcing) {
    case 'none':
      return [];
    case 'cosine':
      return [
        { kind: 'param', key: 'force', color: 'coral' },
        { kind: 'param', key: 'omega', color: 'coral' },
      ];
    case 'typed':
      return [
        buildExpressionControl(state, { label: 'g(t)', variables: VARIABLES, color: 'coral' }),
      ];
  }
}

function listControls({ state }: OscillatorProblem): Control<OscillatorData>[] {
  return [
    { kind: 'param', key: 'a', color: 'accent' },
    { kind: 'param', key: 'b', color: 'accent' },
    { kind: 'param', key: 'c', color: 'accent' },
    buildChoiceControl(state, 'forcing', 'Forcing', FORCING_LABELS),
    ...listForcingControls(state),
    { kind: 'param', key: 'y0', color: 'teal' },
    { kind: 'param', key: 'v0', color: 'blue' },
    { kind: 'param', key: 't', color: 'yellow' },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const oscillator: Visualizer<OscillatorData, PreparedOscillator> = {
  id: 'oscillator',
  hint: 'Drag the yellow point to move the mass through time, or the root to change the equation.',
  detailsLabel: 'Solution',
  data: { schema: z.strictObject({ forcing: z.enum(FORCINGS) }), defaults: { forcing: 'none' } },
  valueLimits: { a: { min: 1e-6 }, omega: { min: 0 }, t: { min: 0 } },
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [motionPanel, rootsPanel, responsePanel],
};
