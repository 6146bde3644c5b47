import { bindFunctionOfXY, type FunctionOfXY, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { ONE } from '../expression/simplifyingBuilders';
import { computeInnerProduct } from '../linear/realMatrix';
import type { Integral } from '../quadrature/integralResult';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import type { Vector3 } from '../vector3';
import { hasFailed, integratePieces } from './integralArithmetic';
import { toScalarElement, type Curve } from './parametrization';

export const CURVE_INTEGRATION_OPTIONS = { initialPanelCount: 4, maxSplitCount: 160 };

/** Most curves are horizontal, so the components are bound again only when z changes. */
function bindIntegrand(integrand: Expression[], parameters: Scope): (point: Vector3) => number[] {
  let boundZ = NaN;
  let components: FunctionOfXY[] = [];
  return (point) => {
    if (point[2] !== boundZ) {
      boundZ = point[2];
      const scope = { ...parameters, z: boundZ };
      components = integrand.map((component) => bindFunctionOfXY(component, scope));
    }
    return components.map((component) => component(point[0], point[1]));
  };
}

function integrateAlongCurve(integrand: Expression[], parameters: Scope, curve: Curve): Integral {
  const evaluateIntegrand = bindIntegrand(integrand, parameters);
  function evaluateProduct(t: number): number {
    const element = curve(t);
    const values = evaluateIntegrand(element.point);
    return computeInnerProduct(values, element.measure);
  }
  function evaluateMagnitude(t: number): number {
    const element = curve(t);
    return Math.hypot(...evaluateIntegrand(element.point)) * Math.hypot(...element.measure);
  }
  // F·dr can stay bounded through a pole of F, as on a line through a vortex, but |F| ds cannot.
  const magnitude = integrateAdaptively(evaluateMagnitude, 0, 1, CURVE_INTEGRATION_OPTIONS);
  return hasFailed(magnitude)
    ? magnitude
    : integrateAdaptively(evaluateProduct, 0, 1, CURVE_INTEGRATION_OPTIONS);
}

/** Integrates the dot product of `integrand` and the curves' measure. */
export function integrateAlongCurves(
  integrand: Expression[],
  parameters: Scope,
  curves: Curve[],
): Integral {
  return integratePieces(curves, (curve) => integrateAlongCurve(integrand, parameters, curve));
}

export function measureLength(curves: Curve[]): Integral {
  const arcs = curves.map((curve) => (t: number) => toScalarElement(curve(t)));
  return integrateAlongCurves([ONE], {}, arcs);
}
