import { createComplex, getModulus, isFiniteComplex } from '@/math/complex/complexNumber';
import {
  getPartialDerivative,
  RELATIVE_DERIVATIVE_TOLERANCE,
  type Differentiability,
} from '@/math/complex/differentiability';
import { evaluateDenoisedComplex } from '@/math/complex/directionalDerivative';

import type { Readout, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { BASE_POINT_COLOR, getBasePoint } from '../basePoint';
import type { QuotientProblem } from './quotientProblem';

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
  singular: {
    tone: 'warning',
    title: 'Cannot test here',
    detail: 'The formula or its slope breaks down at z₀, as at a pole or a branch cut.',
  },
};

function buildEquationRow(
  equation: string,
  left: number,
  right: number,
  scale: number,
): ReadoutValue[] {
  if (Number.isNaN(left - right)) {
    return [equation, left, right, '–'];
  }
  const isSatisfied = Math.abs(left - right) <= RELATIVE_DERIVATIVE_TOLERANCE * scale;
  return [equation, left, right, isSatisfied ? 'yes' : 'no'];
}

export function getEquationReadout({ state, prepared }: QuotientProblem): Readout {
  const { expression, differentiability } = prepared;
  const basePoint = getBasePoint(state);
  const value = evaluateDenoisedComplex(expression, basePoint);
  const { re: ux, im: vx } = getPartialDerivative(expression, basePoint, createComplex(1));
  const { re: uy, im: vy } = getPartialDerivative(expression, basePoint, createComplex(0, 1));
  const scale = Math.hypot(...[ux, vx, uy, vy].filter(Number.isFinite));
  const horizontalLimit = createComplex(ux, vx);
  const hasDerivative = !['singular', 'notDifferentiable'].includes(differentiability);
  const missingText = differentiability === 'singular' ? '–' : 'does not exist';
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
          buildEquationRow('∂u/∂x = ∂v/∂y', ux, vy, scale),
          buildEquationRow('∂u/∂y = −∂v/∂x', uy, -vx, scale),
        ],
        showsWithControls: true,
      },
    ],
  };
}
