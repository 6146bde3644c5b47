import { differentiateExpression } from '../expression/differentiateExpression';
import { bindFunctionOfXY, type FunctionOfXY } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import type { PlanePoint } from '../planePoint';

/** A function of x and y with its first partial derivatives. */
export interface Surface<Formula = Expression> {
  value: Formula;
  dx: Formula;
  dy: Formula;
}

/** A surface with its second partial derivatives too. */
export interface CurvedSurface<Formula = Expression> extends Surface<Formula> {
  dxx: Formula;
  dxy: Formula;
  dyy: Formula;
}

/** A bound surface holds closures, so it cannot be part of prepared data. */
export type BoundSurface = Surface<FunctionOfXY>;
export type BoundCurvedSurface = CurvedSurface<FunctionOfXY>;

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

export function bindSurface({ value, dx, dy }: Surface): BoundSurface {
  'worklet';
  return {
    value: bindFunctionOfXY(value, {}),
    dx: bindFunctionOfXY(dx, {}),
    dy: bindFunctionOfXY(dy, {}),
  };
}

export function bindCurvedSurface(surface: CurvedSurface): BoundCurvedSurface {
  'worklet';
  return {
    ...bindSurface(surface),
    dxx: bindFunctionOfXY(surface.dxx, {}),
    dxy: bindFunctionOfXY(surface.dxy, {}),
    dyy: bindFunctionOfXY(surface.dyy, {}),
  };
}

export function evaluateGradient({ dx, dy }: BoundSurface, { x, y }: PlanePoint): PlanePoint {
  'worklet';
  return { x: dx(x, y), y: dy(x, y) };
}

export function evaluateHessian(
  { dxx, dxy, dyy }: BoundCurvedSurface,
  { x, y }: PlanePoint,
): Hessian {
  'worklet';
  return { xx: dxx(x, y), xy: dxy(x, y), yy: dyy(x, y) };
}

export function computeHessianDeterminant({ xx, xy, yy }: Hessian): number {
  'worklet';
  return xx * yy - xy * xy;
}

/** Returns the smaller eigenvalue, then the larger. */
export function computeHessianEigenvalues(hessian: Hessian): [number, number] {
  'worklet';
  const { xx, xy, yy } = hessian;
  const mean = (xx + yy) / 2;
  const radius = Math.hypot((xx - yy) / 2, xy);
  const dominant = mean < 0 ? mean - radius : mean + radius;
  // The difference of `mean` and `radius` would lose an eigenvalue far smaller than the other.
  const minor = dominant === 0 ? 0 : computeHessianDeterminant(hessian) / dominant;
  return mean < 0 ? [dominant, minor] : [minor, dominant];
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
