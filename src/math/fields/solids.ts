import { FULL_TURN } from '../angles';
import type { Scope } from '../expression/evaluateExpression';
import { clampValue, interpolateValue } from '../scalars';
import type { Vector3 } from '../vector3';
import { bindGraph, EDGE_HEIGHT_TOLERANCE, liftBoundary, type Graph } from './graphEdge';
import type { Curve, Patch } from './parametrization';
import { createDisc, type PlaneRegion } from './planeRegions';
import type { ScalarField } from './scalarField';

/** The measure of every face is n dS, with n pointing outwards. */
export interface Solid {
  top: Patch;
  sides: Patch[];
  /** Empty for a whole sphere. */
  base: Patch[];
  /** Its measure is dV. */
  interior: Patch;
  /** The boundary of `top`, anticlockwise when seen from above. */
  edge: Curve[];
}

function createBase({ interior }: PlaneRegion, z: number): Patch {
  'worklet';
  return {
    ...interior,
    getElement: (u, v) => {
      const { point, measure } = interior.getElement(u, 1 - v, 0);
      return { point: [point[0], point[1], z], measure: [0, 0, -measure[0]] };
    },
  };
}

/** The part of a ball with z ≥ `minZ`. Pass -Infinity for the whole ball. */
export function createBall(center: Vector3, radius: number, minZ: number): Solid {
  'worklet';
  const height = clampValue(center[2] + radius - minZ, 0, 2 * radius);
  const maxPolarAngle = Math.acos(1 - height / radius);
  const getSliceRadius = (depth: number): number => Math.sqrt(depth * (2 * radius - depth));
  const top: Patch = {
    dimension: 2,
    isPeriodic: true,
    getElement: (u, v) => {
      const sliceRadius = getSliceRadius(u * height);
      const x = sliceRadius * Math.cos(FULL_TURN * v);
      const y = sliceRadius * Math.sin(FULL_TURN * v);
      const z = radius - u * height;
      const factor = FULL_TURN * height;
      return {
        point: [center[0] + x, center[1] + y, center[2] + z],
        measure: [factor * x, factor * y, factor * z],
      };
    },
    getEvenlySpacedU: (share) =>
      (1 - Math.cos(share * maxPolarAngle)) / (1 - Math.cos(maxPolarAngle)),
  };
  const interior: Patch = {
    dimension: 3,
    isPeriodic: true,
    getElement: (u, v, w) => {
      const sliceRadius = getSliceRadius(u * height);
      const x = center[0] + w * sliceRadius * Math.cos(FULL_TURN * v);
      const y = center[1] + w * sliceRadius * Math.sin(FULL_TURN * v);
      const z = center[2] + radius - u * height;
      return { point: [x, y, z], measure: [FULL_TURN * height * w * sliceRadius * sliceRadius] };
    },
  };
  if (height === 2 * radius) {
    return { top, sides: [], base: [], interior, edge: [] };
  }
  const baseZ = center[2] + radius - height;
  const disc = createDisc([center[0], center[1], baseZ], getSliceRadius(height));
  return { top, sides: [], base: [createBase(disc, baseZ)], interior, edge: disc.boundary };
}

function createSide(edge: Curve, baseZ: number, isPeriodic: boolean): Patch {
  return {
    dimension: 2,
    isPeriodic,
    getElement: (u, v) => {
      const { point, measure } = edge(v);
      // Where the top meets the base, as in a cone, the height is only rounding error.
      const tolerance = EDGE_HEIGHT_TOLERANCE * Math.hypot(measure[0], measure[1]);
      const topZ = Math.abs(point[2] - baseZ) < tolerance ? baseZ : point[2];
      return {
        point: [point[0], point[1], interpolateValue(topZ, baseZ, u)],
        measure: [(topZ - baseZ) * measure[1], (baseZ - topZ) * measure[0], 0],
      };
    },
  };
}

/** The part of `graph` over the plane patch `shadow`. Its normal points upwards. */
export function createGraphPatch(shadow: Patch, graph: Graph): Patch {
  'worklet';
  return {
    ...shadow,
    getElement: (u, v) => {
      const { point, measure } = shadow.getElement(u, v, 0);
      const x = point[0];
      const y = point[1];
      const area = measure[0];
      return {
        point: [x, y, graph.getHeight(x, y)],
        measure: [-graph.getXSlope(x, y) * area, -graph.getYSlope(x, y) * area, area],
      };
    },
  };
}

/** The solid over `region` from z = `baseZ` to z = `top`. It counts as negative below `baseZ`. */
export function createSolidUnderGraph(
  region: PlaneRegion,
  top: ScalarField,
  parameters: Scope,
  baseZ: number,
): Solid {
  const shadow = region.interior;
  const graph = bindGraph(top, parameters);
  const interior: Patch = {
    dimension: 3,
    isPeriodic: shadow.isPeriodic,
    getElement: (u, v, w) => {
      const { point, measure } = shadow.getElement(u, v, 0);
      const height = graph.getHeight(point[0], point[1]) - baseZ;
      return { point: [point[0], point[1], baseZ + w * height], measure: [height * measure[0]] };
    },
  };
  const edge = region.boundary.map((curve) => liftBoundary(curve, top.expression, parameters));
  return {
    top: createGraphPatch(shadow, graph),
    sides: edge.map((curve) => createSide(curve, baseZ, shadow.isPeriodic)),
    base: [createBase(region, baseZ)],
    interior,
    edge,
  };
}
