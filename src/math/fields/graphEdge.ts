import { bindFunctionOfXY, type FunctionOfXY, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { computeNorm } from '../linear/realMatrix';
import type { Curve, Element } from './parametrization';
import { createScalarField, type ScalarField } from './scalarField';
import { removeVanishingRoots } from './vanishingRoots';

/** The graph z = g(x, y) and its two slopes. */
export interface Graph {
  getHeight: FunctionOfXY;
  getXSlope: FunctionOfXY;
  getYSlope: FunctionOfXY;
}

/** A steeper slope is taken to be a vertical tangent that rounding missed. */
const MAX_SLOPE = 1e6;
/** Both are shares of the length of the boundary curve. */
const INSET_SHARE = 1e-12;
export const EDGE_HEIGHT_TOLERANCE = 1e-10;

export function bindGraph({ expression, partials }: ScalarField, parameters: Scope): Graph {
  'worklet';
  return {
    getHeight: bindFunctionOfXY(expression, parameters),
    getXSlope: bindFunctionOfXY(partials[0], parameters),
    getYSlope: bindFunctionOfXY(partials[1], parameters),
  };
}

/** Samples `graph` at `insetShare` to the left of `element`, which is on an anticlockwise curve. */
function sampleGraph(
  graph: Graph,
  { point, measure }: Element,
  insetShare: number,
): { z: number; dz: number; slope: number } {
  const x = point[0] - insetShare * measure[1];
  const y = point[1] + insetShare * measure[0];
  const xSlope = graph.getXSlope(x, y);
  const ySlope = graph.getYSlope(x, y);
  return {
    z: graph.getHeight(x, y),
    dz: xSlope * measure[0] + ySlope * measure[1],
    slope: Math.hypot(xSlope, ySlope),
  };
}

/**
 * Where `graph` is vertical, or its formula is 0/0 like sin(x)/x at x = 0, this takes the limit
 * from inside. Two insets cancel an error term that goes as the square root of the inset.
 */
function sampleGraphEdge(graph: Graph, element: Element): { z: number; dz: number } {
  const onEdge = sampleGraph(graph, element, 0);
  if (onEdge.slope < MAX_SLOPE) {
    return onEdge;
  }
  const near = sampleGraph(graph, element, INSET_SHARE);
  const far = sampleGraph(graph, element, 4 * INSET_SHARE);
  const z = 2 * near.z - far.z;
  const coarseZ = 2 * far.z - sampleGraph(graph, element, 16 * INSET_SHARE).z;
  const hasLimit = Math.abs(z - coarseZ) < EDGE_HEIGHT_TOLERANCE * computeNorm(element.measure);
  return hasLimit ? { z, dz: 2 * near.dz - far.dz } : onEdge;
}

/** Lifts `boundary`, which runs anticlockwise round a plane region, onto z = `height`. */
export function liftBoundary(boundary: Curve, height: Expression, parameters: Scope): Curve {
  const edgeHeight = removeVanishingRoots(height, parameters, boundary);
  const graph = bindGraph(createScalarField(edgeHeight), parameters);
  return (t) => {
    const element = boundary(t);
    const { point, measure } = element;
    const { z, dz } = sampleGraphEdge(graph, element);
    return {
      point: [point[0], point[1], z],
      measure: [measure[0], measure[1], Number.isFinite(z) ? dz : NaN],
    };
  };
}
