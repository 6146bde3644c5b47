import { differentiateExpression } from '../expression/differentiateExpression';
import { evaluateExpression } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import type { PlanePoint } from '../planePoint';

/** A function of x and y with its first partial derivatives. */
export interface Surface {
  value: Expression;
  dx: Expression;
  dy: Expression;
}

/** A surface with its second partial derivatives too. */
export interface CurvedSurface extends Surface {
  dxx: Expression;
  dxy: Expression;
  dyy: Expression;
}

export interface Hessian {
  xx: number;
  xy: number;
  yy: number;
}

export function createSurface(value: Expression): Surface {
  return {
    value,
    dx: differentiateExpression(value, 'x'),
    dy: differentiateExpression(value, 'y'),
  };
}

export function createCurvedSurface(value: Expression): CurvedSurface {
  const surface = createSurface(value);
  return {
    ...surface,
    dxx: differentiateExpression(surface.dx, 'x'),
    dxy: differentiateExpression(surface.dx, 'y'),
    dyy: differentiateExpression(surface.dy, 'y'),
  };
}

export function evaluateGradient({ dx, dy }: Surface, point: PlanePoint): PlanePoint {
  'worklet';
  return { x: evaluateExpression(dx, point), y: evaluateExpression(dy, point) };
}

export function evaluateHessian({ dxx, dxy, dyy }: CurvedSurface, point: PlanePoint): Hessian {
  'worklet';
  return {
    xx: evaluateExpression(dxx, point),
    xy: evaluateExpression(dxy, point),
    yy: evaluateExpression(dyy, point),
  };
}

export function computeHessianDeterminant({ xx, xy, yy }: Hessian): number {
  'worklet';
  return xx * yy - xy * xy;
}

/** Returns the smaller eigenvalue, then the larger. */
export function computeHessianEigenvalues({ xx, xy, yy }: Hessian): [number, number] {
  'worklet';
  const mean = (xx + yy) / 2;
  const radius = Math.hypot((xx - yy) / 2, xy);
  return [mean - radius, mean + radius];
}

/** Returns H⁻¹·`vector`. */
export function applyInverseHessian(hessian: Hessian, vector: PlanePoint): PlanePoint {
  'worklet';
  const determinant = computeHessianDeterminant(hessian);
  return {
    x: (hessian.yy * vector.x - hessian.xy * vector.y) / determinant,
    y: (hessian.xx * vector.y - hessian.xy * vector.x) / determinant,
  };
}
