import { differentiateExpression } from '../expression/differentiateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import {
  buildDifference,
  buildSum,
  restrictToDomain,
  ZERO,
} from '../expression/simplifyingBuilders';

export const AXIS_NAMES = ['x', 'y', 'z'];

export interface VectorField {
  /** P, Q and R. */
  components: Expression[];
  /** `jacobian[i][j]` is the derivative of component i along axis j. */
  jacobian: Expression[][];
  divergence: Expression;
  curl: Expression[];
  /** False for a plane field, in which R is 0 and nothing depends on z. */
  isSpatial: boolean;
}

export function listPartialDerivatives(expression: Expression): Expression[] {
  return AXIS_NAMES.map((name) => differentiateExpression(expression, name));
}

/** An omitted third component is 0. */
export function createVectorField([p, q, r = ZERO]: Expression[]): VectorField {
  const components = [p, q, r];
  const jacobian = components.map(listPartialDerivatives);
  const hasThirdComponent = r.kind !== 'number' || r.value !== 0;
  return {
    components,
    jacobian,
    divergence: buildSum(buildSum(jacobian[0][0], jacobian[1][1]), jacobian[2][2]),
    curl: [
      buildDifference(jacobian[2][1], jacobian[1][2]),
      buildDifference(jacobian[0][2], jacobian[2][0]),
      buildDifference(jacobian[1][0], jacobian[0][1]),
    ],
    isSpatial: hasThirdComponent || components.some((component) => dependsOn(component, 'z')),
  };
}

/** Makes `derivative` undefined wherever `field` is, as 1/x must be where ln(x) is. */
export function restrictToField(derivative: Expression, field: VectorField): Expression {
  return field.components.reduce(restrictToDomain, derivative);
}
