import { z } from 'zod';

import { formatEditable } from '@/math/exactFraction';
import { parseNumber } from '@/math/expression/parseExpression';
import { formatCompact } from '@/math/formatNumber';
import { InputError } from '@/math/InputError';
import { METHOD_NAMES } from '@/math/ode/fixedStepMethods';

import type { Control, TextControl } from '../../model/controls';
import { setValues, type State } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { errorPanel } from './errorPanel';
import { solutionPanel } from './solutionPanel';
import {
  getStepSize,
  MAX_STEP_COUNT,
  METHOD_LABELS,
  prepareProblem,
  VARIABLES,
  type PreparedSolvers,
  type SolverData,
  type SolverProblem,
} from './solverProblem';
import { getReadout } from './solverReadout';

const EXAMPLES: Example<SolverData>[] = [
  { label: 'Growth', expr: 'y', values: { x0: 0, y0: 1, xEnd: 2, stepCount: 4 } },
  { label: 'One step', expr: 'x−2y', values: { x0: 0, y0: 1, xEnd: 0.2, stepCount: 1 } },
  { label: 'Stiff', expr: '−15(y−cos(x))', values: { x0: 0, y0: 0, xEnd: 2, stepCount: 16 } },
];

/** Takes the whole number of steps of the typed size that ends nearest to the current end point. */
function applyStepSize(state: State<SolverData>, text: string): State<SolverData> {
  const { x0, xEnd } = state.values;
  const h = parseNumber(text);
  if (h === 0) {
    return setValues(state, { xEnd: x0 });
  }
  const stepCount = Math.max(1, Math.round(Math.abs((xEnd - x0) / h)));
  if (stepCount > MAX_STEP_COUNT) {
    throw new InputError(`That needs over ${MAX_STEP_COUNT} steps. Use a larger h or a nearer end`);
  }
  return setValues(state, { stepCount, xEnd: x0 + stepCount * h });
}

function buildStepSizeControl(state: State<SolverData>): TextControl<SolverData> {
  return {
    kind: 'text',
    label: 'h',
    color: 'yellow',
    text: formatEditable(getStepSize(state)),
    keypad: { kind: 'number' },
    interpret: (text) => {
      const { xEnd } = applyStepSize(state, text).values;
      return `${formatCompact(parseNumber(text), 6)}, up to x = ${formatCompact(xEnd, 6)}`;
    },
    apply: (text) => applyStepSize(state, text),
  };
}

function listControls({ state }: SolverProblem): Control<SolverData>[] {
  return [
    buildExpressionControl(state, { label: 'dy/dx', variables: VARIABLES }),
    buildChoiceControl(state, 'method', 'Method', { ...METHOD_LABELS, backward: 'Backward Euler' }),
    buildStepSizeControl(state),
    { kind: 'param', key: 'stepCount', color: 'yellow' },
    { kind: 'param', key: 'x0', color: 'accent' },
    { kind: 'param', key: 'y0', color: 'accent' },
    { kind: 'param', key: 'xEnd', color: 'quiet' },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const odeSolvers: Visualizer<SolverData, PreparedSolvers> = {
  id: 'ode-solvers',
  hint: 'Drag the yellow point to the right to shrink h, and watch each error fall.',
  detailsLabel: 'Errors',
  data: { schema: z.strictObject({ method: z.enum(METHOD_NAMES) }), defaults: { method: 'euler' } },
  valueLimits: { stepCount: { min: 1, max: MAX_STEP_COUNT, isInteger: true } },
  preparedValueKeys: ['x0', 'y0', 'xEnd'],
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [solutionPanel, errorPanel],
};
