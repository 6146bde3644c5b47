import { linearizeDenoised } from '@/math/fields/denoisedDerivatives';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeHessianDeterminant, type Hessian } from '@/math/nonlinear/surface';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeSingularity, formatSignedTerm } from '../fieldReadout';
import {
  buildRangeFailureReadout,
  describeRangeFailure,
  describeUncertainZero,
  UNKNOWN,
} from '../rangeReadout';
import { evaluateHessian, listHessianDetails } from './sliceHessian';
import type { SliceProblem } from './sliceModel';

/** Relative to the products whose difference is the determinant. */
const DETERMINANT_TOLERANCE = 1e-11;
const UNDECIDED_MESSAGE: ReadoutMessage = {
  tone: 'info',
  title: 'Critical point',
  detail: 'The D test is undecided.',
};

/** Scaling by the derivatives of `slope` keeps a flat tail, as of exp(−x²), from counting as 0. */
function isZeroSlope(slope: number, xDerivative: number, yDerivative: number): boolean {
  const curvature = Math.hypot(xDerivative, yDerivative) || 0;
  return Math.abs(slope) <= ZERO_TOLERANCE * Math.min(1, curvature);
}

function describeCriticalPoint(
  { state, prepared }: SliceProblem,
  hessian: Hessian,
): ReadoutMessage {
  const determinant = computeHessianDeterminant(hessian);
  const scale = Math.abs(hessian.xx * hessian.yy) + hessian.xy ** 2;
  if (!(Math.abs(determinant) > DETERMINANT_TOLERANCE * scale)) {
    const scope = getPointScope(state.values);
    return describeUncertainZero(prepared.field.partials, scope) ?? UNDECIDED_MESSAGE;
  }
  if (determinant < 0) {
    return { tone: 'info', title: 'Saddle', detail: 'Both slopes are 0 and D < 0.' };
  }
  return hessian.xx > 0
    ? { tone: 'success', title: 'Local minimum', detail: 'D > 0; slices bend up.' }
    : { tone: 'success', title: 'Local maximum', detail: 'D > 0; slices bend down.' };
}

export function getSliceReadout(problem: SliceProblem): Readout {
  const { values } = problem.state;
  const { field } = problem.prepared;
  const scope = getPointScope(values);
  const linearization = linearizeDenoised(field, scope);
  const { value, isDifferentiable } = linearization;
  const [xSlope, ySlope] = linearization.slopes;
  const figures: ReadoutFigure[] = [
    { label: 'f', value, color: 'yellow' },
    { label: '∂f/∂x', value: xSlope, color: 'teal' },
    { label: '∂f/∂y', value: ySlope, color: 'coral' },
  ];
  const rangeFailure = describeRangeFailure(field, linearization, scope);
  if (rangeFailure) {
    return buildRangeFailureReadout(figures, rangeFailure);
  }
  const hessian = evaluateHessian(problem);
  const isCritical =
    isZeroSlope(xSlope, hessian.xx, hessian.xy) && isZeroSlope(ySlope, hessian.xy, hessian.yy);
  const intercept = value - xSlope * values.x0 - ySlope * values.y0;
  const slopeTerms = [formatSignedTerm(xSlope, 'x'), formatSignedTerm(ySlope, 'y')];
  const plane = Number.isFinite(intercept) ? ['z = ', intercept, ...slopeTerms] : UNKNOWN;
  return {
    figures,
    message:
      describeSingularity(linearization) ??
      (isCritical ? describeCriticalPoint(problem, hessian) : undefined),
    details: [
      { ...describeDerivative('∂f/∂x', field.partials[0], xSlope), color: 'teal' },
      { ...describeDerivative('∂f/∂y', field.partials[1], ySlope), color: 'coral' },
      { label: 'Tangent plane', value: isDifferentiable ? plane : 'none', color: 'yellow' },
      ...listHessianDetails(problem, hessian, isDifferentiable),
    ],
  };
}
