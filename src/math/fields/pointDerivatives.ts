import { bindFunction, evaluateExpression, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { computeInnerProduct, computeNorm } from '../linear/realMatrix';
import { evaluateSlopeAt, evaluateValueAt } from '../pointEvaluation';
import type { Vector3 } from '../vector3';
import { AXIS_NAMES } from './vectorField';

/** A derivative of smaller magnitude is treated as the rounding error of terms that cancel. */
export const ZERO_TOLERANCE = 1e-9;

const PROBE_STEP = 1e-7;
const LINEARITY_TOLERANCE = 1e-2;
/** Directions that lie along no axis and no diagonal. */
const PROBE_DIRECTIONS: Vector3[] = [
  [0.6, 0.8, 0.3],
  [-0.8, 0.5, -0.4],
  [-0.4, -0.9, 0.7],
];

/** Returns the value at the x, y and z of `scope`, or NaN if it is undefined or is a pole. */
export function evaluateAtPoint(expression: Expression, scope: Scope): number {
  'worklet';
  const values = AXIS_NAMES.map((name) =>
    evaluateValueAt(bindFunction(expression, scope, name), scope[name]),
  );
  return values.some(Number.isNaN) ? NaN : values[0];
}

/** Returns the slope of `expression` along `variable`, or NaN if it does not exist. */
export function evaluatePartial(
  expression: Expression,
  derivative: Expression,
  variable: string,
  scope: Scope,
): number {
  'worklet';
  const position = scope[variable];
  const slice = bindFunction(expression, scope, variable);
  const sliceDerivative = bindFunction(derivative, scope, variable);
  const slope = evaluateSlopeAt(slice, sliceDerivative, position);
  if (!Number.isNaN(slope)) {
    return slope;
  }
  // The formula can be 0/0 along the whole of a constant slice, as for √|xy| on an axis.
  const isConstant = [position - PROBE_STEP, position + PROBE_STEP].every(
    (probe) => slice(probe) - slice(position) === 0 && Number.isNaN(sliceDerivative(probe)),
  );
  return isConstant ? 0 : NaN;
}

/** `partials` holds the derivatives of `expression` along x, y and z. */
export function evaluateGradient(
  expression: Expression,
  partials: Expression[],
  scope: Scope,
): Vector3 {
  'worklet';
  return AXIS_NAMES.map((name, axis) =>
    evaluatePartial(expression, partials[axis], name, scope),
  ) as Vector3;
}

/** Whether `gradient` also predicts the change of `expression` in directions between the axes. */
export function isDifferentiable(
  expression: Expression,
  partials: Expression[],
  gradient: Vector3,
  scope: Scope,
): boolean {
  'worklet';
  if (!gradient.every(Number.isFinite)) {
    return false;
  }
  if (partials.every((partial) => Number.isFinite(evaluateExpression(partial, scope)))) {
    return true;
  }
  const value = evaluateExpression(expression, scope);
  return PROBE_DIRECTIONS.every((direction) => {
    const probeValue = evaluateExpression(expression, {
      ...scope,
      x: scope.x + PROBE_STEP * direction[0],
      y: scope.y + PROBE_STEP * direction[1],
      z: scope.z + PROBE_STEP * direction[2],
    });
    const error = (probeValue - value) / PROBE_STEP - computeInnerProduct(gradient, direction);
    return Math.abs(error) <= LINEARITY_TOLERANCE * Math.max(1, computeNorm(gradient));
  });
}
