import { evaluateDenoised } from '../expression/denoisedArithmetic';
import type { Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { computeNorm } from '../linear/realMatrix';
import type { Vector3 } from '../vector3';
import { evaluatePartial, isDifferentiable, ZERO_TOLERANCE } from './pointDerivatives';
import type { Linearization, ScalarField } from './scalarField';
import { AXIS_NAMES, type VectorField } from './vectorField';

/** A sum below this share of the norm of its terms is only their rounding error. */
const CANCELLATION_TOLERANCE = 1e-12;
/** The share for a sum below `ZERO_TOLERANCE`, as tiny entries can have lost most of their digits. */
const TINY_SUM_TOLERANCE = 0.01;

/** Rounding decides neither a zero nor the domain: √(1 − x² − y²) is 0 at (0.6, 0.8). */
export function evaluateDenoisedValue(expression: Expression, scope: Scope): number {
  return evaluateDenoised(expression, NaN, scope);
}

/** Like `evaluatePartial`, but exactly 0 for rounding error, and not for a slope that is tiny. */
export function evaluateDenoisedPartial(
  expression: Expression,
  derivative: Expression,
  variable: string,
  scope: Scope,
): number {
  const slope = evaluatePartial(expression, derivative, variable, scope);
  if (Number.isNaN(slope) || Number.isNaN(evaluateDenoisedValue(expression, scope))) {
    return NaN;
  }
  const denoisedSlope = evaluateDenoisedValue(derivative, scope);
  if (!Number.isNaN(denoisedSlope)) {
    return denoisedSlope;
  }
  // `slope` is a limit, which was sampled beside the point.
  return Math.abs(slope) > ZERO_TOLERANCE ? slope : 0;
}

function evaluateDenoisedGradient(
  expression: Expression,
  partials: Expression[],
  scope: Scope,
): Vector3 {
  return AXIS_NAMES.map((name, axis) =>
    evaluateDenoisedPartial(expression, partials[axis], name, scope),
  ) as Vector3;
}

/** The counterpart of `linearizeField` for a readout, which must tell a zero from a tiny slope. */
export function linearizeDenoised(
  { expression, partials }: ScalarField,
  scope: Scope,
): Linearization {
  const slopes = evaluateDenoisedGradient(expression, partials, scope);
  return {
    value: evaluateDenoisedValue(expression, scope),
    slopes,
    isDifferentiable: isDifferentiable(expression, partials, slopes, scope),
  };
}

export function evaluateJacobian(field: VectorField, scope: Scope): Vector3[] {
  const isDefined = field.components.every(
    (component) => !Number.isNaN(evaluateDenoisedValue(component, scope)),
  );
  return field.components.map((component, index) =>
    isDefined ? evaluateDenoisedGradient(component, field.jacobian[index], scope) : [NaN, NaN, NaN],
  );
}

function sumWithoutCancellationError(terms: number[]): number {
  const sum = terms.reduce((total, term) => total + term, 0);
  const tolerance = Math.abs(sum) < ZERO_TOLERANCE ? TINY_SUM_TOLERANCE : CANCELLATION_TOLERANCE;
  return Math.abs(sum) <= tolerance * computeNorm(terms) ? 0 : sum;
}

export function computeDivergence(jacobian: Vector3[]): number {
  return sumWithoutCancellationError([jacobian[0][0], jacobian[1][1], jacobian[2][2]]);
}

export function computeCurl(jacobian: Vector3[]): Vector3 {
  return [
    sumWithoutCancellationError([jacobian[2][1], -jacobian[1][2]]),
    sumWithoutCancellationError([jacobian[0][2], -jacobian[2][0]]),
    sumWithoutCancellationError([jacobian[1][0], -jacobian[0][1]]),
  ];
}
