import type { Expression } from '@/math/expression/expressionTree';
import { evaluateDenoisedPartial, linearizeDenoised } from '@/math/fields/denoisedDerivatives';
import { estimateSlope } from '@/math/fields/differenceQuotients';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeHessianDeterminant, type Hessian } from '@/math/nonlinear/surface';

import type { Readout, ReadoutMessage } from '../../model/readout';
import { getPointScope } from '../fieldInput';
import { describeDerivative, describeSingularity, formatSignedTerm } from '../fieldReadout';
import { SURFACE_VARIABLES, type SliceProblem } from './sliceModel';

/** Relative to the products whose difference is the determinant. */
const DETERMINANT_TOLERANCE = 1e-11;

/** Differentiates along `firstAxis` and then along `secondAxis`, which gives `formula`. */
function evaluateSecondPartial(
  { state, prepared: { field } }: SliceProblem,
  formula: Expression,
  firstAxis: number,
  secondAxis: number,
): number {
  const scope = getPointScope(state.values);
  const firstPartial = field.partials[firstAxis];
  const variable = SURFACE_VARIABLES[secondAxis];
  function evaluateFirstPartial(offset: number): number {
    const shiftedScope = { ...scope, [variable]: scope[variable] + offset };
    return evaluateDenoisedPartial(
      field.expression,
      firstPartial,
      SURFACE_VARIABLES[firstAxis],
      shiftedScope,
    );
  }
  if (Number.isNaN(evaluateFirstPartial(0))) {
    return NaN;
  }
  const slope = evaluateDenoisedPartial(firstPartial, formula, variable, scope);
  // The formulas can be 0/0 where the derivative exists, as for |x|³ at 0.
  return Number.isNaN(slope) ? estimateSlope(evaluateFirstPartial) : slope;
}

function evaluateHessian(problem: SliceProblem): Hessian {
  const { xx, xy, yy } = problem.prepared.secondPartials;
  return {
    xx: evaluateSecondPartial(problem, xx, 0, 0),
    xy: evaluateSecondPartial(problem, xy, 0, 1),
    yy: evaluateSecondPartial(problem, yy, 1, 1),
  };
}

function describeCriticalPoint(hessian: Hessian): ReadoutMessage {
  const determinant = computeHessianDeterminant(hessian);
  const scale = Math.abs(hessian.xx * hessian.yy) + hessian.xy ** 2;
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
  const linearization = linearizeDenoised(field, getPointScope(values));
  const { value, isDifferentiable } = linearization;
  const [xSlope, ySlope] = linearization.slopes;
  const hessian = evaluateHessian(problem);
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
