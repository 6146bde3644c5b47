import { computeInnerProduct } from '@/math/linear/realMatrix';
import { createZeros } from '@/math/filledArrays';
import { clampValue } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { Coordinates, Point } from '../model/marks';
import type { Size } from '../model/view';

/** The part of space that a camera shows. Every side must have a positive length. */
export interface SpaceBox {
  min: Vector3;
  max: Vector3;
  /** Gives the three axes one scale. Otherwise the box is stretched to a fixed shape. */
  equalScale?: boolean;
}

/** An orthographic projection onto a diagram panel, with z up. */
export interface SpaceCamera {
  box: SpaceBox;
  /** pixel = origin + (right · point, down · point). */
  origin: Point;
  right: Vector3;
  down: Vector3;
  /** Its dot product with a point grows towards the viewer. */
  towardViewer: Vector3;
  yaw: number;
  /** The ellipse, in pixels, that circumscribes the bottom face of `box`. */
  floor: { center: Point; xRadius: number; yRadius: number };
}

/** Interleaved coordinates: [x0, y0, z0, x1, y1, z1, …]. */
export type SpaceCoordinates = number[];

/** At a pitch of 0 a horizontal plane is seen edge-on and cannot be dragged on. */
const MIN_PITCH = Math.PI / 36;
const MARGIN_PX = 18;
/** The height of a stretched box, as a share of its width. */
const STRETCHED_HEIGHT_SHARE = 0.75;

/** Returns the factor by which each axis is stretched before it is projected. */
function getAxisScales({ min, max, equalScale }: SpaceBox): Vector3 {
  'worklet';
  if (equalScale) {
    return [1, 1, 1];
  }
  return [1 / (max[0] - min[0]), 1 / (max[1] - min[1]), STRETCHED_HEIGHT_SHARE / (max[2] - min[2])];
}

/**
 * Fits `box` into a diagram panel, at a scale that does not depend on the yaw. `values.yaw` is the
 * viewer's angle from the x-axis towards the y-axis, and `values.pitch` is the angle of elevation.
 */
export function createSpaceCamera(
  box: SpaceBox,
  values: Record<string, number>,
  size: Size,
): SpaceCamera {
  'worklet';
  const { min, max } = box;
  const pitch = clampValue(values.pitch, MIN_PITCH, Math.PI / 2);
  const sinYaw = Math.sin(values.yaw);
  const cosYaw = Math.cos(values.yaw);
  const sinPitch = Math.sin(pitch);
  const cosPitch = Math.cos(pitch);
  const scales = getAxisScales(box);
  const floorRadius = Math.hypot((max[0] - min[0]) * scales[0], (max[1] - min[1]) * scales[1]) / 2;
  const halfHeight = ((max[2] - min[2]) * scales[2]) / 2;
  const zoom = Math.min(
    (size.width / 2 - MARGIN_PX) / floorRadius,
    (size.height / 2 - MARGIN_PX) / (floorRadius * sinPitch + halfHeight * cosPitch),
  );
  const scaleToPixels = (x: number, y: number, z: number): Vector3 => [
    x * scales[0] * zoom,
    y * scales[1] * zoom,
    z * scales[2] * zoom,
  ];
  const right = scaleToPixels(-sinYaw, cosYaw, 0);
  const down = scaleToPixels(cosYaw * sinPitch, sinYaw * sinPitch, -cosPitch);
  const center: Vector3 = [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2, (min[2] + max[2]) / 2];
  return {
    box,
    origin: {
      x: size.width / 2 - computeInnerProduct(right, center),
      y: size.height / 2 - computeInnerProduct(down, center),
    },
    right,
    down,
    towardViewer: scaleToPixels(cosYaw * cosPitch, sinYaw * cosPitch, sinPitch),
    yaw: values.yaw,
    floor: {
      center: { x: size.width / 2, y: size.height / 2 + halfHeight * cosPitch * zoom },
      xRadius: floorRadius * zoom,
      yRadius: floorRadius * zoom * sinPitch,
    },
  };
}

export function projectSpacePoint(camera: SpaceCamera, point: Vector3): Point {
  'worklet';
  return {
    x: camera.origin.x + computeInnerProduct(camera.right, point),
    y: camera.origin.y + computeInnerProduct(camera.down, point),
  };
}

export function projectSpaceCoordinates(
  { origin, right, down }: SpaceCamera,
  coordinates: SpaceCoordinates,
): Coordinates {
  'worklet';
  const pointCount = coordinates.length / 3;
  const pixels = createZeros(2 * pointCount);
  for (let index = 0; index < pointCount; index += 1) {
    const x = coordinates[3 * index];
    const y = coordinates[3 * index + 1];
    const z = coordinates[3 * index + 2];
    pixels[2 * index] = origin.x + right[0] * x + right[1] * y;
    pixels[2 * index + 1] = origin.y + down[0] * x + down[1] * y + down[2] * z;
  }
  return pixels;
}

/** Returns the x and y of the point at height `z` that is drawn at `pixel`. */
export function unprojectAtHeight(
  { origin, right, down }: SpaceCamera,
  pixel: Point,
  z: number,
): Point {
  'worklet';
  const rightOffset = pixel.x - origin.x;
  const downOffset = pixel.y - origin.y - down[2] * z;
  const determinant = right[0] * down[1] - right[1] * down[0];
  return {
    x: (rightOffset * down[1] - right[1] * downOffset) / determinant,
    y: (right[0] * downOffset - rightOffset * down[0]) / determinant,
  };
}

/** Whether the viewer sees the side of a surface to which `normal` points. */
export function facesViewer({ right, down }: SpaceCamera, normal: Vector3): boolean {
  'worklet';
  // The line of sight is down × right, which also holds in a stretched box.
  const horizontalPart = down[2] * (normal[1] * right[0] - normal[0] * right[1]);
  return horizontalPart + normal[2] * (down[0] * right[1] - down[1] * right[0]) > 0;
}

/** Projects an arrow along `direction` that is `lengthPx` long before it is foreshortened. */
export function traceSpaceArrow(
  camera: SpaceCamera,
  start: Vector3,
  direction: Vector3,
  lengthPx: number,
): Coordinates {
  'worklet';
  const { x, y } = projectSpacePoint(camera, start);
  const dx = computeInnerProduct(camera.right, direction);
  const dy = computeInnerProduct(camera.down, direction);
  const factor = lengthPx / Math.hypot(dx, dy, computeInnerProduct(camera.towardViewer, direction));
  return [x, y, x + factor * dx, y + factor * dy];
}
