import type { Vector3 } from '../vector3';

export interface Crossing {
  x: number;
  /** 1 where the polygon runs upwards, and −1 where it runs downwards. */
  direction: number;
}

const SCAN_LINE_COUNT = 48;

/** Lists the points at which the closed polygon `vertices` crosses the horizontal line at `y`. */
export function listCrossings(vertices: Vector3[], y: number): Crossing[] {
  'worklet';
  const crossings: Crossing[] = [];
  let start = vertices[vertices.length - 1];
  for (let index = 0; index < vertices.length; index += 1) {
    const end = vertices[index];
    const isEndAbove = end[1] > y;
    if (start[1] > y !== isEndAbove) {
      const x = start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]);
      crossings.push({ x, direction: isEndAbove ? 1 : -1 });
    }
    start = end;
  }
  return crossings;
}

/** Counts a polygon's anticlockwise turns round the point at `x` on the line of `crossings`. */
export function computeWindingNumber(crossings: Crossing[], x: number): number {
  'worklet';
  let windingNumber = 0;
  for (let index = 0; index < crossings.length; index += 1) {
    if (crossings[index].x > x) {
      windingNumber += crossings[index].direction;
    }
  }
  return windingNumber;
}

/** Estimates the area that has each non-zero winding number. */
export function measureWindingAreas(vertices: Vector3[]): Map<number, number> {
  const ys = vertices.map((vertex) => vertex[1]);
  const yMin = Math.min(...ys);
  const yStep = (Math.max(...ys) - yMin) / SCAN_LINE_COUNT;
  const areas = new Map<number, number>();
  for (let lineIndex = 0; lineIndex < SCAN_LINE_COUNT; lineIndex += 1) {
    const crossings = listCrossings(vertices, yMin + (lineIndex + 0.5) * yStep);
    crossings.sort((first, second) => first.x - second.x);
    let windingNumber = 0;
    for (let index = 1; index < crossings.length; index += 1) {
      windingNumber -= crossings[index - 1].direction;
      const area = (crossings[index].x - crossings[index - 1].x) * yStep;
      areas.set(windingNumber, (areas.get(windingNumber) ?? 0) + area);
    }
  }
  areas.delete(0);
  return areas;
}
