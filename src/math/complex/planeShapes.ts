import { FULL_TURN } from '../angles';
import { interpolateValue } from '../scalars';
import { createFromPolar, subtractComplex, type Complex } from './complexNumber';

export interface Circle {
  kind: 'circle';
  center: Complex;
  radius: number;
}

interface Rectangle {
  kind: 'rectangle';
  center: Complex;
  width: number;
  height: number;
}

export type Shape = Circle | Rectangle;

/** Parametrized by a fraction from 0 to 1. A circle runs anticlockwise. */
export type Path = Circle | { kind: 'segment'; start: Complex; end: Complex };

/** Points closer than this are treated as one. */
export const COINCIDENCE_DISTANCE = 1e-11;

export function getDistance(first: Complex, second: Complex): number {
  'worklet';
  return Math.hypot(first.re - second.re, first.im - second.im);
}

export function getPathPoint(path: Path, fraction: number): Complex {
  'worklet';
  if (path.kind === 'circle') {
    return {
      re: path.center.re + path.radius * Math.cos(FULL_TURN * fraction),
      im: path.center.im + path.radius * Math.sin(FULL_TURN * fraction),
    };
  }
  return {
    re: interpolateValue(path.start.re, path.end.re, fraction),
    im: interpolateValue(path.start.im, path.end.im, fraction),
  };
}

/** Returns the derivative of `getPathPoint` with respect to `fraction`. */
export function getPathVelocity(path: Path, fraction: number): Complex {
  return path.kind === 'circle'
    ? createFromPolar(FULL_TURN * path.radius, FULL_TURN * fraction + Math.PI / 2)
    : subtractComplex(path.end, path.start);
}

/** Lists `count` evenly spaced points from the start of `path`, excluding its end. */
export function samplePath(path: Path, count: number): Complex[] {
  'worklet';
  const points: Complex[] = [];
  for (let index = 0; index < count; index += 1) {
    points.push(getPathPoint(path, index / count));
  }
  return points;
}

/** Lists the paths that bound `shape`, anticlockwise. */
export function listBoundaryPaths(shape: Shape): Path[] {
  'worklet';
  if (shape.kind === 'circle') {
    return [shape];
  }
  const { center, width, height } = shape;
  const corners = [
    { re: center.re - width / 2, im: center.im - height / 2 },
    { re: center.re + width / 2, im: center.im - height / 2 },
    { re: center.re + width / 2, im: center.im + height / 2 },
    { re: center.re - width / 2, im: center.im + height / 2 },
  ];
  return corners.map((start, index) => ({
    kind: 'segment',
    start,
    end: corners[(index + 1) % corners.length],
  }));
}

/** Returns the distance from `z` to the boundary if `z` is inside `shape`; negative if outside. */
export function getInteriorDepth(shape: Shape, z: Complex): number {
  'worklet';
  if (shape.kind === 'circle') {
    return shape.radius - getDistance(z, shape.center);
  }
  const offset = subtractComplex(z, shape.center);
  return Math.min(shape.width / 2 - Math.abs(offset.re), shape.height / 2 - Math.abs(offset.im));
}

/** Returns the circle through the outermost points of `shape`, enlarged by `factor`. */
export function getEnclosingCircle(shape: Shape, factor: number): Circle {
  const radius = shape.kind === 'circle' ? shape.radius : Math.hypot(shape.width, shape.height) / 2;
  return { kind: 'circle', center: shape.center, radius: factor * radius };
}

/** Scales `shape` about its centre. */
export function scaleShape(shape: Shape, factor: number): Shape {
  return shape.kind === 'circle'
    ? { ...shape, radius: factor * shape.radius }
    : { ...shape, width: factor * shape.width, height: factor * shape.height };
}
