/** A point or a vector. It doubles as the scope in which an expression is evaluated. */
export type PlanePoint = { x: number; y: number };

/** Returns `point` + `factor`·`direction`. */
export function offsetPoint(point: PlanePoint, direction: PlanePoint, factor: number): PlanePoint {
  'worklet';
  return { x: point.x + factor * direction.x, y: point.y + factor * direction.y };
}

export function measureLength(vector: PlanePoint): number {
  'worklet';
  return Math.hypot(vector.x, vector.y);
}

export function measureDistance(first: PlanePoint, second: PlanePoint): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function findNearestPoint<Item extends PlanePoint>(
  points: Item[],
  target: PlanePoint,
): Item | undefined {
  'worklet';
  const distances = points.map((point) => measureDistance(point, target));
  return points[distances.indexOf(Math.min(...distances))];
}
