import {
  clipBoundary,
  createHalfPlane,
  getEdgePoint,
  type Edge,
  type HalfPlane,
} from '@/math/optimize/halfPlanes';

import type { Coordinates, Point } from '../model/marks';
import type { Bounds, View } from '../model/view';

const ARC_SEGMENTS_PER_TURN = 64;

export function listFrameHalfPlanes({ xMin, xMax, yMin, yMax }: Bounds): HalfPlane[] {
  'worklet';
  return [
    { a: -1, b: 0, limit: -xMin },
    { a: 1, b: 0, limit: xMax },
    { a: 0, b: -1, limit: -yMin },
    { a: 0, b: 1, limit: yMax },
  ];
}

/** Returns the pieces of a curve mark for a bounded edge: one segment, or none for null. */
export function traceEdge(edge: Edge | null): Coordinates[] {
  'worklet';
  return edge ? [[...getEdgePoint(edge, edge.tMin), ...getEdgePoint(edge, edge.tMax)]] : [];
}

/** Returns the visible part of the line through `point` along (dx, dy); none if it is undefined. */
export function traceLine(point: Point, dx: number, dy: number, bounds: Bounds): Coordinates[] {
  'worklet';
  const line = createHalfPlane(dy, -dx, dy * point.x - dx * point.y);
  return Number.isFinite(line.limit)
    ? traceEdge(clipBoundary(line, listFrameHalfPlanes(bounds)))
    : [];
}

export function traceArc(
  center: Point,
  radius: number,
  startAngle: number,
  sweepAngle: number,
): Coordinates {
  'worklet';
  const turnCount = Math.abs(sweepAngle) / (2 * Math.PI);
  const segmentCount = Math.max(1, Math.ceil(turnCount * ARC_SEGMENTS_PER_TURN));
  const coordinates: Coordinates = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    const angle = startAngle + (sweepAngle * index) / segmentCount;
    coordinates.push(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
  }
  return coordinates;
}

export function traceCircle(center: Point, radius: number): Coordinates {
  'worklet';
  return traceArc(center, radius, 0, 2 * Math.PI);
}

/** Closes each piece of a sampled graph down to the x-axis, for a region mark. */
export function closeToAxis(pieces: Coordinates[]): Coordinates[] {
  'worklet';
  return pieces.map((piece) => piece.concat(piece[piece.length - 2], 0, piece[0], 0));
}

/** Drops each piece that holds a non-finite coordinate. */
export function keepFinite(pieces: Coordinates[]): Coordinates[] {
  'worklet';
  return pieces.filter((piece) => piece.every(Number.isFinite));
}

export function clipLineToView(coefficients: number[], limit: number, view: View): Edge | null {
  'worklet';
  return clipBoundary(
    createHalfPlane(coefficients[0], coefficients[1], limit),
    listFrameHalfPlanes(view),
  );
}

/** Returns the two strokes of a × that reaches `radiusPx` from its centre along each axis. */
export function traceCross({ x, y }: Point, radiusPx: number, view: View): Coordinates[] {
  'worklet';
  const dx = radiusPx / view.xScale;
  const dy = radiusPx / view.yScale;
  return [
    [x - dx, y - dy, x + dx, y + dy],
    [x - dx, y + dy, x + dx, y - dy],
  ];
}
