import { bindFunctionOfXY, type FunctionOfXY, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { ONE } from '../expression/simplifyingBuilders';
import type { Integral } from '../quadrature/integralResult';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { interpolateValue } from '../scalars';
import type { Vector3 } from '../vector3';
import { CURVE_INTEGRATION_OPTIONS } from './curveIntegral';
import { getGaussLegendreRule } from './gaussLegendre';
import { createIntegral, hasFailed, haveSameValue, integratePieces } from './integralArithmetic';
import type { Curve, Patch } from './parametrization';
import { integrateOverPatches } from './patchIntegral';
import { createFan } from './planeRegions';

/** Nodes per ray. The second rule checks the first. */
const RAY_ORDERS = [10, 15];
const AREA_RAY_ORDER = 2;

/** Integrates adaptively along the fan's curve, and by a fixed rule along each ray from `apex`. */
function integrateByRays(f: FunctionOfXY, apex: Vector3, fan: Patch, order: number): Integral {
  const rule = getGaussLegendreRule(order);
  function integrateRay(t: number): number {
    const { point, measure } = fan.getElement(1, t, 0);
    let total = 0;
    for (const { position, weight } of rule) {
      const x = interpolateValue(apex[0], point[0], position);
      const y = interpolateValue(apex[1], point[1], position);
      total += weight * position * f(x, y);
    }
    return total * measure[0];
  }
  return integrateAdaptively(integrateRay, 0, 1, CURVE_INTEGRATION_OPTIONS);
}

/** Whether only rays can measure the area, as where the curve has a corner or an infinite speed. */
function needsRays(apex: Vector3, fan: Patch): boolean {
  return (
    integrateOverPatches([ONE], {}, [fan]).status !== 'converged' &&
    !hasFailed(integrateByRays(() => 1, apex, fan, AREA_RAY_ORDER))
  );
}

function integrateOverFan(
  density: Expression,
  parameters: Scope,
  apex: Vector3,
  curve: Curve,
): Integral {
  const fan = createFan(apex, curve);
  const integral = integrateOverPatches([density], parameters, [fan]);
  if (integral.status === 'converged' || !needsRays(apex, fan)) {
    return integral;
  }
  const f = bindFunctionOfXY(density, parameters);
  const [coarse, fine] = RAY_ORDERS.map((order) => integrateByRays(f, apex, fan, order));
  return haveSameValue(coarse, fine)
    ? createIntegral(fine.value, fine.error + Math.abs(fine.value - coarse.value))
    : integral;
}

/**
 * Integrates `density` over the inside of the closed `loop`, counting each point by its winding
 * number. `density` must also be smooth on the segments from `apex` to `loop`.
 */
export function integrateInsideLoop(
  density: Expression,
  parameters: Scope,
  apex: Vector3,
  loop: Curve[],
): Integral {
  return integratePieces(loop, (curve) => integrateOverFan(density, parameters, apex, curve));
}
