import type { Vector3 } from '../vector3';

const COLLINEAR_TOLERANCE = 1e-9;

/** Twice the area of the triangle, positive if (x, y) is on the left of `start` → `end`. */
function computeSide(start: Vector3, end: Vector3, x: number, y: number): number {
  'worklet';
  return (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
}

/** Counts the anticlockwise turns of the closed polygon `vertices` round (x, y). */
export function computeWindingNumber(vertices: Vector3[], x: number, y: number): number {
  'worklet';
  let windingNumber = 0;
  let start = vertices[vertices.length - 1];
  for (let index = 0; index < vertices.length; index += 1) {
    const end = vertices[index];
    const isEndAbove = end[1] > y;
    if (start[1] > y !== isEndAbove && computeSide(start, end, x, y) > 0 === isEndAbove) {
      windingNumber += isEndAbove ? 1 : -1;
    }
    start = end;
  }
  return windingNumber;
}

/** Whether the ends of `segment` are on opposite sides of `line`. A collinear end counts as right. */
function straddlesLine(segment: Vector3[], [start, end]: Vector3[]): boolean {
  const tolerance = COLLINEAR_TOLERANCE * ((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
  const isFirstLeft = computeSide(start, end, segment[0][0], segment[0][1]) > tolerance;
  const isSecondLeft = computeSide(start, end, segment[1][0], segment[1][1]) > tolerance;
  return isFirstLeft !== isSecondLeft;
}

/** Whether two edges of the closed polygon cross. Edges up to `minLength` long are ignored. */
export function hasSelfIntersection(vertices: Vector3[], minLength: number): boolean {
  const edges = vertices
    .map((start, index) => [start, vertices[(index + 1) % vertices.length]])
    .filter(([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]) > minLength);
  return edges.some((edge, index) => {
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some(
      (other) => straddlesLine(edge, other) && straddlesLine(other, edge),
    );
  });
}
