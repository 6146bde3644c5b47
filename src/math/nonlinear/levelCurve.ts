import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { FIXED_SEEDS } from './seedPoints';
import { evaluateGradient, type BoundSurface } from './surface';

const MAX_PROJECTION_STEPS = 40;
const MAX_STEP_HALVINGS = 8;
const MAX_COORDINATE = 1e6;
const DISTANT_RADIUS = 5;
const PROJECTION_TOLERANCE = 1e-13;

/** Moves by `factor`·`direction`, halving each coordinate's move until g is defined there. */
function stepWithinDomain(
  g: BoundSurface,
  start: PlanePoint,
  direction: PlanePoint,
  factor: number,
): PlanePoint {
  'worklet';
  const isUndefinedAt = (x: number, y: number): boolean => Number.isNaN(g.value(x, y));
  let { x, y } = offsetPoint(start, direction, factor);
  for (let count = 0; count < MAX_STEP_HALVINGS && isUndefinedAt(x, y); count += 1) {
    const isXOutside = isUndefinedAt(x, start.y);
    const isYOutside = isUndefinedAt(start.x, y);
    if (isXOutside || !isYOutside) {
      x = (start.x + x) / 2;
    }
    if (isYOutside || !isXOutside) {
      y = (start.y + y) / 2;
    }
  }
  return { x, y };
}

/** Follows ∇g from `start` to the curve g = `level`. Returns null if it does not get there. */
export function projectOntoLevel(
  g: BoundSurface,
  level: number,
  start: PlanePoint,
): PlanePoint | null {
  'worklet';
  let point = { x: start.x, y: start.y };
  for (let count = 0; count < MAX_PROJECTION_STEPS; count += 1) {
    const excess = g.value(point.x, point.y) - level;
    if (excess === 0) {
      return point;
    }
    const gradient = evaluateGradient(g, point);
    const slope = measureLength(gradient);
    point = stepWithinDomain(g, point, gradient, -excess / slope / slope);
    const radius = measureLength(point);
    if (!(radius <= MAX_COORDINATE)) {
      return null;
    }
    if (Math.abs(excess) / slope <= PROJECTION_TOLERANCE * radius) {
      return point;
    }
  }
  return null;
}

function projectSeedsAround(g: BoundSurface, level: number, center: PlanePoint): PlanePoint[] {
  return FIXED_SEEDS.flatMap(
    (seed) => projectOntoLevel(g, level, offsetPoint(center, seed, 1)) ?? [],
  );
}

/** Lists points spread over the curve g = `level`. */
export function listLevelPoints(g: BoundSurface, level: number): PlanePoint[] {
  const points = projectSeedsAround(g, level, { x: 0, y: 0 });
  // Seeds around the origin reach only the near side of a distant closed curve.
  const isDistant =
    points.length > 0 && points.every((point) => measureLength(point) > DISTANT_RADIUS);
  return isDistant ? [...points, ...projectSeedsAround(g, level, points[0])] : points;
}

/** Returns the unit tangent of the level curve of `g`, a quarter turn anticlockwise from ∇g. */
export function getLevelTangent(g: BoundSurface, point: PlanePoint): PlanePoint {
  'worklet';
  const gradient = evaluateGradient(g, point);
  const length = measureLength(gradient);
  return { x: -gradient.y / length, y: gradient.x / length };
}

/** Returns the rate of change of f per unit length along the tangent of `getLevelTangent`. */
export function computeSlopeAlongLevel(
  f: BoundSurface,
  g: BoundSurface,
  point: PlanePoint,
): number {
  'worklet';
  const gradient = evaluateGradient(f, point);
  const tangent = getLevelTangent(g, point);
  return gradient.x * tangent.x + gradient.y * tangent.y;
}
