import type { FunctionOfXY } from '../expression/evaluateExpression';
import { computeNorm } from '../linear/realMatrix';
import type { Curve, Element } from './parametrization';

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

/** Samples `graph` at `insetShare` to the left of `element`, which is on an anticlockwise curve. */
function sampleGraph(
  graph: Graph,
  { point, measure }: Element,
  insetShare: number,
): { z: number; dz: number; slope: number } {
  'worklet';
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
 * Where `graph` is vertical, as at the rim of √(1 − x² − y²), rounding decides whether it has a
 * value. Its height there goes as the square root of the inset, so two insets give the limit.
 */
function sampleGraphEdge(graph: Graph, element: Element): { z: number; dz: number } {
  'worklet';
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

/** Lifts `boundary`, which runs anticlockwise round a plane region, onto the graph over it. */
export function liftBoundary(boundary: Curve, graph: Graph): Curve {
  'worklet';
  return (t) => {
    const element = boundary(t);
    const { point, measure } = element;
    const { z, dz } = sampleGraphEdge(graph, element);
    return { point: [point[0], point[1], z], measure: [measure[0], measure[1], dz] };
  };
}
