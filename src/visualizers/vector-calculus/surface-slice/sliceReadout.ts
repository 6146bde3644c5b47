import { evaluatePartial, ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { linearizeField, type Linearization } from '@/math/fields/scalarField';
import { computeHessianDeterminant, type Hessian } from '@/math/nonlinear/surface';

import type { Readout, ReadoutMessage } from '../../model/readout';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeSingularity, formatSignedTerm } from '../fieldReadout';
import type { SliceProblem } from './sliceModel';

const DETERMINANT_TOLERANCE = 1e-13;

function evaluateSecondPartials(
  { state, prepared }: SliceProblem,
  { value }: Linearization,
): Hessian {
  if (Number.isNaN(value)) {
    return { xx: NaN, xy: NaN, yy: NaN };
  }
  const scope = getPointScope(state.values);
  const [xPartial, yPartial] = prepared.field.partials;
  const { xx, xy, yy } = prepared.secondPartials;
  return {
    xx: evaluatePartial(xPartial, xx, 'x', scope),
    xy: evaluatePartial(xPartial, xy, 'y', scope),
    yy: evaluatePartial(yPartial, yy, 'y', scope),
  };
}

function describeCriticalPoint(hessian: Hessian): ReadoutMessage {
  const determinant = computeHessianDeterminant(hessian);
  const scale = Math.max(ZERO_TOLERANCE, Math.hypot(hessian.xx, hessian.xy, hessian.yy) ** 2);
  if (!(Math.abs(determinant) > DETERMINANT_TOLERANCE * scale)) {
    return { tone: 'info', title: 'Critical point', detail: 'The D test is undecided.' };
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
  const { field, secondPartials } = problem.prepared;
  const linearization = linearizeField(field, getPointScope(values));
  const { value, isDifferentiable } = linearization;
  const [xSlope, ySlope] = linearization.slopes;
  const hessian = evaluateSecondPartials(problem, linearization);
  // Scaling by the curvature keeps a nearly flat tail, as of exp(−x²), from counting as critical.
  const curvature = Math.hypot(hessian.xx, hessian.xy, hessian.yy) || 0;
  const isCritical = Math.hypot(xSlope, ySlope) <= ZERO_TOLERANCE * Math.min(1, curvature);
  const intercept = value - xSlope * values.x0 - ySlope * values.y0;
  const plane = ['z = ', intercept, formatSignedTerm(xSlope, 'x'), formatSignedTerm(ySlope, 'y')];
  return {
    figures: [
      { label: 'f', value, color: 'yellow' },
      { label: '∂f/∂x', value: xSlope, color: 'teal' },
      { label: '∂f/∂y', value: ySlope, color: 'coral' },
    ],
    message:
      describeSingularity(linearization) ??
      (isCritical ? describeCriticalPoint(hessian) : undefined),
    details: [
      { ...describeDerivative('∂f/∂x', field.partials[0], xSlope), color: 'teal' },
      { ...describeDerivative('∂f/∂y', field.partials[1], ySlope), color: 'coral' },
      { label: 'Tangent plane', value: isDifferentiable ? plane : 'none', color: 'yellow' },
      describeDerivative('∂²f/∂x²', secondPartials.xx, hessian.xx),
      describeDerivative('∂²f/∂y∂x', secondPartials.xy, hessian.xy),
      describeDerivative('∂²f/∂y²', secondPartials.yy, hessian.yy),
      { label: 'Hessian determinant D', value: computeHessianDeterminant(hessian) },
    ],
  };
}
