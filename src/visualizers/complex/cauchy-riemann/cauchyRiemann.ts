import { classifyDifferentiability } from '@/math/complex/differentiability';
import { parseExpression } from '@/math/expression/parseExpression';
import { listSubexpressions } from '@/math/expression/expressionTree';

import type { Control } from '../../model/controls';
import type { NoData, State } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { BASE_POINT_SLIDERS, getBasePoint } from '../basePoint';
import { COMPLEX_VARIABLES } from '../complexPlane';
import { getEquationReadout } from './equationReadout';
import { levelPanel } from './levelPanel';
import { quotientPanel } from './quotientPanel';
import { STEP_COLOR, type PreparedFunction, type QuotientProblem } from './quotientProblem';

const VARIABLES = [...COMPLEX_VARIABLES, 'x', 'y'];

const EXAMPLES: Example<NoData>[] = [
  { label: 'exp z', expr: 'exp(z)' },
  { label: '1/z', expr: '1/z' },
  { label: 'Conjugate', expr: 'x−iy' },
  { label: 'From u and v', expr: '(x³−3xy²)+i(3x²y−y³)' },
];

function prepareProblem(state: State): PreparedFunction {
  const expression = parseExpression(state.expr, VARIABLES);
  return {
    expression,
    nodeCount: listSubexpressions(expression).length,
    differentiability: classifyDifferentiability(expression, getBasePoint(state)),
  };
}

function listControls({ state }: QuotientProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'f(z)', variables: VARIABLES }),
    { kind: 'param', key: 'stepLength', color: STEP_COLOR },
    { kind: 'param', key: 'stepAngle', color: STEP_COLOR, isAngle: true },
    ...BASE_POINT_SLIDERS,
    buildExampleControl(state, EXAMPLES),
  ];
}

export const cauchyRiemann: Visualizer<NoData, PreparedFunction> = {
  id: 'cauchy-riemann',
  hint: 'Drag Δz round z₀, then shorten it: f′ exists only if the loop of Δf/Δz shrinks to a point.',
  detailsLabel: 'Equations',
  valueLimits: { stepLength: { min: 0 } },
  preparedValueKeys: ['x0', 'y0'],
  prepare: prepareProblem,
  listControls,
  getReadout: getEquationReadout,
  panels: [levelPanel, quotientPanel],
};
