import { FULL_TURN } from '../angles';
import { interpolateValue } from '../scalars';
import type { Vector3 } from '../vector3';
import { createCircle, createSegment, type Curve, type Patch } from './parametrization';

export interface PlaneRegion {
  /** Its measure is dA. */
  interior: Patch;
  /** Anticlockwise. */
  boundary: Curve[];
}

export function createDisc(center: Vector3, radius: number): PlaneRegion {
  'worklet';
  const interior: Patch = {
    dimension: 2,
    isPeriodic: true,
    getElement: (u, v) => {
      // Slowing down at the rim makes an integrand with a factor 1/√(radius − distance) smooth.
      const distance = radius * u * (2 - u);
      const distancePerU = 2 * radius * (1 - u);
      const x = center[0] + distance * Math.cos(FULL_TURN * v);
      const y = center[1] + distance * Math.sin(FULL_TURN * v);
      return { point: [x, y, center[2]], measure: [FULL_TURN * distance * distancePerU] };
    },
    getEvenlySpacedU: (share) => 1 - Math.sqrt(1 - share),
  };
  return { interior, boundary: [createCircle(center, radius)] };
}

/** Each range is [min, max]. */
export function createRectangle(xRange: number[], yRange: number[]): PlaneRegion {
  'worklet';
  const measure = [(xRange[1] - xRange[0]) * (yRange[1] - yRange[0])];
  const getPoint = (u: number, v: number): Vector3 => [
    interpolateValue(xRange[0], xRange[1], u),
    interpolateValue(yRange[0], yRange[1], v),
    0,
  ];
  const corners = [getPoint(0, 0), getPoint(1, 0), getPoint(1, 1), getPoint(0, 1)];
  return {
    interior: {
      dimension: 2,
      isPeriodic: false,
      getElement: (u, v) => ({ point: getPoint(u, v), measure }),
    },
    boundary: corners.map((corner, index) =>
      createSegment(corner, corners[(index + 1) % corners.length]),
    ),
  };
}

/**
 * The signed area swept by the segment from `apex` to a point of `curve`. The fans of a closed
 * curve cover each point as many times as the curve winds anticlockwise round it.
 */
export function createFan(apex: Vector3, curve: Curve): Patch {
  return {
    dimension: 2,
    isPeriodic: false,
    getElement: (u, v) => {
      const { point, measure } = curve(v);
      const xOffset = point[0] - apex[0];
      const yOffset = point[1] - apex[1];
      return {
        point: [apex[0] + u * xOffset, apex[1] + u * yOffset, 0],
        measure: [u * (xOffset * measure[1] - yOffset * measure[0])],
      };
    },
  };
}
