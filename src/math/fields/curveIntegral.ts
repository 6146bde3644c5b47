import { evaluateExpression, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { ONE } from '../expression/simplifyingBuilders';
import { computeInnerProduct } from '../linear/realMatrix';
import type { Integral } from '../quadrature/integralResult';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { hasFailed, integratePieces } from './integralArithmetic';
import { toScalarElement, type Curve, type Element } from './parametrization';

const INTEGRATION_OPTIONS = { initialPanelCount: 4, maxSplitCount: 160 };

function integrateAlongCurve(integrand: Expression[], parameters: Scope, curve: Curve): Integral {
  const scope = { ...parameters };
  function evaluateIntegrand({ point }: Element): number[] {
    [scope.x, scope.y, scope.z] = point;
    return integrand.map((component) => evaluateExpression(component, scope));
  }
  function evaluateProduct(t: number): number {
    const element = curve(t);
    const values = evaluateIntegrand(element);
    return computeInnerProduct(values, element.measure);
  }
  function evaluateMagnitude(t: number): number {
    const element = curve(t);
    return Math.hypot(...evaluateIntegrand(element)) * Math.hypot(...element.measure);
  }
  // F·dr can stay bounded through a pole of F, as on a line through a vortex, but |F| ds cannot.
  const magnitude = integrateAdaptively(evaluateMagnitude, 0, 1, INTEGRATION_OPTIONS);
  return hasFailed(magnitude)
    ? magnitude
    : integrateAdaptively(evaluateProduct, 0, 1, INTEGRATION_OPTIONS);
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
