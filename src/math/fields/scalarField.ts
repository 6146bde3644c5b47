import type { Scope } from '../expression/evaluateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import type { Vector3 } from '../vector3';
import { evaluateAtPoint, evaluateGradient, isDifferentiable } from './pointDerivatives';
import { listPartialDerivatives } from './vectorField';

export interface ScalarField {
  expression: Expression;
  /** The derivatives along x, y and z. */
  partials: Expression[];
  /** Whether `expression` depends on z. */
  isSpatial: boolean;
}

/** Whatever does not exist at the point is NaN. */
export interface Linearization {
  value: number;
  slopes: Vector3;
  /** False if `slopes` describe only the directions of the axes. */
  isDifferentiable: boolean;
}

export function createScalarField(expression: Expression): ScalarField {
  return {
    expression,
    partials: listPartialDerivatives(expression),
    isSpatial: dependsOn(expression, 'z'),
  };
}

export function linearizeField({ expression, partials }: ScalarField, scope: Scope): Linearization {
  'worklet';
  const value = evaluateAtPoint(expression, scope);
  const slopes: Vector3 = Number.isNaN(value)
    ? [NaN, NaN, NaN]
    : evaluateGradient(expression, partials, scope);
  return { value, slopes, isDifferentiable: isDifferentiable(expression, partials, slopes, scope) };
}
