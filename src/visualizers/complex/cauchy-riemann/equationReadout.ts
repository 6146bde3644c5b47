import {
  createComplex,
  getModulus,
  isFiniteComplex,
  type Complex,
} from '@/math/complex/complexNumber';
import {
  freezeAnalyticPart,
  getPartialDerivative,
  RELATIVE_DERIVATIVE_TOLERANCE,
  type Differentiability,
} from '@/math/complex/differentiability';
import { evaluateDenoisedComplex } from '@/math/complex/directionalDerivative';
import type { Expression } from '@/math/expression/expressionTree';

import type { Readout, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { BASE_POINT_COLOR, getBasePoint } from '../basePoint';
import type { PreparedFunction, QuotientProblem } from './quotientProblem';

const MESSAGES: Record<Differentiability, ReadoutMessage> = {
  analytic: {
    tone: 'success',
    title: 'Analytic',
    detail: 'Both equations hold at z₀ and all round it.',
  },
  differentiable: {
    tone: 'success',
    title: 'Differentiable',
    detail: 'Both equations hold at z₀, but not everywhere.',
  },
  notAnalytic: {
    tone: 'info',
    title: 'Differentiable, not analytic',
    detail: 'The equations hold at z₀ but fail right beside it.',
  },
  notDifferentiable: {
    tone: 'warning',
    title: 'No derivative',
    detail: 'The limit of Δf/Δz depends on the direction.',
  },
  undecided: {
    tone: 'warning',
    title: 'Too close to call',
    detail: 'The slopes at z₀ are too large or too small to compare.',
  },
  singular: {
    tone: 'warning',
    title: 'Cannot test here',
    detail: 'The formula or its slope breaks down at z₀, as at a pole or a branch cut.',
  },
};

/** Lists ∂u/∂x, ∂v/∂x, ∂u/∂y and ∂v/∂y. */
function listPartials(expression: Expression, z: Complex): number[] {
  const alongX = getPartialDerivative(expression, z, createComplex(1));
  const alongY = getPartialDerivative(expression, z, createComplex(0, 1));
  return [alongX.re, alongX.im, alongY.re, alongY.im];
}

/** Lists the "Holds" cell of each equation. */
function listVerdicts({ expression, differentiability }: PreparedFunction, z: Complex): string[] {
  const partials = listPartials(freezeAnalyticPart(expression, z), z);
  const [ux, vx, uy, vy] = partials;
  const tolerance = RELATIVE_DERIVATIVE_TOLERANCE * Math.hypot(...partials.filter(Number.isFinite));
  return [ux - vy, uy + vx].map((gap) => {
    if (Number.isNaN(gap) || differentiability === 'undecided') {
      return '–';
    }
    return Math.abs(gap) <= tolerance ? 'yes' : 'no';
  });
}

function buildEquationRow(
  equation: string,
  left: number,
  right: number,
  verdict: string,
): ReadoutValue[] {
  return [equation, left, right, Number.isNaN(left - right) ? '–' : verdict];
}

export function getEquationReadout({ state, prepared }: QuotientProblem): Readout {
  const { expression, differentiability } = prepared;
  const basePoint = getBasePoint(state);
  const value = evaluateDenoisedComplex(expression, basePoint);
  const [ux, vx, uy, vy] = listPartials(expression, basePoint);
  const verdicts = listVerdicts(prepared, basePoint);
  const horizontalLimit = createComplex(ux, vx);
  const hasDerivative = !['singular', 'undecided', 'notDifferentiable'].includes(differentiability);
  const missingText = differentiability === 'notDifferentiable' ? 'does not exist' : '–';
  return {
    figures: [
      { label: 'Limit along x', value: horizontalLimit, color: BASE_POINT_COLOR },
      { label: 'Limit along y', value: createComplex(vy, -uy), color: BASE_POINT_COLOR },
    ],
    message: MESSAGES[differentiability],
    details: [
      { label: 'f(z₀) = u + iv', value },
      { label: '|f(z₀)|', value: isFiniteComplex(value) ? getModulus(value) : NaN },
      { label: 'f′(z₀)', value: hasDerivative ? horizontalLimit : missingText },
      { label: '|f′(z₀)|', value: hasDerivative ? getModulus(horizontalLimit) : missingText },
    ],
    tables: [
      {
        title: 'Cauchy–Riemann equations at z₀',
        columnLabels: ['Equation', 'Left', 'Right', 'Holds'],
        rows: [
          buildEquationRow('∂u/∂x = ∂v/∂y', ux, vy, verdicts[0]),
          buildEquationRow('∂u/∂y = −∂v/∂x', uy, -vx, verdicts[1]),
        ],
        showsWithControls: true,
      },
    ],
  };
}
