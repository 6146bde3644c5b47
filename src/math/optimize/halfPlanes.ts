import { interpolateValue } from '../scalars';
import type { LinearProgram } from './linearProgram';

export type Vector2 = [number, number];

/** The set a·x + b·y ≤ limit. (a, b) is a unit vector, or zero for a constraint with no variable. */
export interface HalfPlane {
  a: number;
  b: number;
  limit: number;
}

/** The points origin + t·direction with tMin ≤ t ≤ tMax. Either bound may be infinite. */
export interface Edge {
  origin: Vector2;
  direction: Vector2;
  tMin: number;
  tMax: number;
}

const RELATIVE_TOLERANCE = 1e-11;
export const PARALLEL_TOLERANCE = 1e-14;

export function createHalfPlane(a: number, b: number, limit: number): HalfPlane {
  'worklet';
  const length = Math.hypot(a, b) || 1;
  return { a: a / length, b: b / length, limit: limit / length };
}

/** Lists the half-planes of a two-variable program, sign constraints included. */
export function listHalfPlanes(program: LinearProgram): HalfPlane[] {
  'worklet';
  const halfPlanes: HalfPlane[] = [];
  program.constraints.forEach(({ coefficients, relation, limit }) => {
    if (relation !== '>=') {
      halfPlanes.push(createHalfPlane(coefficients[0], coefficients[1], limit));
    }
    if (relation !== '<=') {
      halfPlanes.push(createHalfPlane(-coefficients[0], -coefficients[1], -limit));
    }
  });
  const signConstraints = [createHalfPlane(-1, 0, 0), createHalfPlane(0, -1, 0)];
  return halfPlanes.concat(signConstraints.filter((_, index) => !program.free?.[index]));
}

export function getEdgePoint({ origin, direction }: Edge, t: number): Vector2 {
  'worklet';
  const noise = PARALLEL_TOLERANCE * (Math.hypot(origin[0], origin[1]) + Math.abs(t));
  const x = origin[0] + t * direction[0];
  const y = origin[1] + t * direction[1];
  return [Math.abs(x) <= noise ? 0 : x, Math.abs(y) <= noise ? 0 : y];
}

/** Returns the part of the boundary of `line` that lies in all of `halfPlanes`, if any. */
export function clipBoundary(line: HalfPlane, halfPlanes: HalfPlane[]): Edge | null {
  'worklet';
  if (line.a === 0 && line.b === 0) {
    return null;
  }
  const origin: Vector2 = [line.a * line.limit, line.b * line.limit];
  const direction: Vector2 = [-line.b, line.a];
  let tMin = -Infinity;
  let tMax = Infinity;
  for (const { a, b, limit } of halfPlanes) {
    const rate = a * direction[0] + b * direction[1];
    const slack = limit - a * origin[0] - b * origin[1];
    if (rate > PARALLEL_TOLERANCE) {
      tMax = Math.min(tMax, slack / rate);
    } else if (rate < -PARALLEL_TOLERANCE) {
      tMin = Math.max(tMin, slack / rate);
    } else if (slack < -RELATIVE_TOLERANCE * Math.abs(limit)) {
      return null;
    }
  }
  const scale = Math.abs(line.limit) + Math.min(Math.abs(tMin), Math.abs(tMax));
  const isSinglePoint =
    Number.isFinite(scale) && Math.abs(tMax - tMin) <= RELATIVE_TOLERANCE * scale;
  if (isSinglePoint) {
    return { origin, direction, tMin, tMax: tMin };
  }
  return tMin < tMax ? { origin, direction, tMin, tMax } : null;
}

/** Clips a convex polygon to a half-plane (Sutherland–Hodgman). */
export function clipPolygon(polygon: Vector2[], { a, b, limit }: HalfPlane): Vector2[] {
  'worklet';
  const clipped: Vector2[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const startSlack = limit - a * start[0] - b * start[1];
    const endSlack = limit - a * end[0] - b * end[1];
    if (startSlack >= 0) {
      clipped.push(start);
    }
    if (startSlack * endSlack < 0) {
      const fraction = startSlack / (startSlack - endSlack);
      clipped.push([
        interpolateValue(start[0], end[0], fraction),
        interpolateValue(start[1], end[1], fraction),
      ]);
    }
  });
  return clipped;
}
