import { measureDistance, measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { findCommonZeros, refineCommonZero } from './findCommonZeros';
import { projectOntoLevel } from './levelCurve';
import { FIXED_SEEDS } from './seedPoints';
import {
  bindCurvedSurface,
  computeHessianDeterminant,
  evaluateGradient,
  evaluateHessian,
  type BoundCurvedSurface,
  type CurvedSurface,
  type Hessian,
  type Surface,
} from './surface';

export type StationaryKind = 'minimum' | 'maximum' | 'saddle' | 'undecided';

export interface StationaryPoint extends PlanePoint {
  value: number;
  hessian: Hessian;
  kind: StationaryKind;
  /** True if the point is one of a whole curve of stationary points, as for (x − y)². */
  isOnCurve: boolean;
}

const CANCELLATION_RATIO = 1e-12;
/** Larger than the error in a stationary point's position. */
const POSITION_ERROR = 1e-8;
const PROBE_DISTANCE = 0.01;
const MIN_NEIGHBOR_DISTANCE = PROBE_DISTANCE / 4;
const MAX_NEIGHBOR_DISTANCE = 2 * PROBE_DISTANCE;
const VALUE_TOLERANCE = 1e-9;
const PROBE_DIRECTIONS: PlanePoint[] = [
  { x: 0.8, y: 0.6 },
  { x: -0.6, y: 0.8 },
  { x: -0.8, y: -0.6 },
  { x: 0.6, y: -0.8 },
];

/** The Hessian test. D counts as 0 if rounding, or the error in `point`, could explain it. */
function classifyPoint(surface: BoundCurvedSurface, point: PlanePoint): StationaryKind {
  const hessian = evaluateHessian(surface, point);
  const determinant = computeHessianDeterminant(hessian);
  const variations = PROBE_DIRECTIONS.map((direction) => {
    const nearbyHessian = evaluateHessian(surface, offsetPoint(point, direction, POSITION_ERROR));
    return Math.abs(computeHessianDeterminant(nearbyHessian) - determinant);
  });
  const uncertainty = Math.max(CANCELLATION_RATIO * hessian.xy ** 2, ...variations);
  if (!(Math.abs(determinant) > uncertainty)) {
    return 'undecided';
  }
  if (determinant < 0) {
    return 'saddle';
  }
  return hessian.xx > 0 ? 'minimum' : 'maximum';
}

function listPartials<Formula>({
  dx,
  dy,
  dxx,
  dxy,
  dyy,
}: CurvedSurface<Formula>): Surface<Formula>[] {
  return [
    { value: dx, dx: dxx, dy: dxy },
    { value: dy, dx: dxy, dy: dyy },
  ];
}

/** Newton's method returns to an isolated stationary point, but not to one on a curve of them. */
function hasStationaryNeighbor(surface: BoundCurvedSurface, point: PlanePoint): boolean {
  const partials = listPartials(surface);
  return PROBE_DIRECTIONS.some((direction) => {
    const probe = offsetPoint(point, direction, PROBE_DISTANCE);
    // From a seed beside a bent curve, Newton's method would slide far along it.
    const seed = projectOntoLevel(partials[0], 0, probe) ?? probe;
    const neighbor = refineCommonZero(partials, seed);
    const distance = neighbor ? measureDistance(neighbor, point) : NaN;
    return distance > MIN_NEIGHBOR_DISTANCE && distance < MAX_NEIGHBOR_DISTANCE;
  });
}

/** Returns null outside the domain of f, and on a plateau such as where exp(−x²) underflows. */
function describePoint(surface: BoundCurvedSurface, point: PlanePoint): StationaryPoint | null {
  const value = surface.value(point.x, point.y);
  const isOnPlateau = PROBE_DIRECTIONS.some((direction) => {
    const probe = offsetPoint(point, direction, PROBE_DISTANCE);
    return measureLength(evaluateGradient(surface, probe)) === 0;
  });
  if (!Number.isFinite(value) || isOnPlateau) {
    return null;
  }
  const hessian = evaluateHessian(surface, point);
  const kind = classifyPoint(surface, point);
  const isOnCurve = kind === 'undecided' && hasStationaryNeighbor(surface, point);
  return { ...point, value, hessian, kind, isOnCurve };
}

/** f is constant along a curve of stationary points, and rounding scatters a degenerate point. */
function isDuplicate(first: StationaryPoint, second: StationaryPoint): boolean {
  if (first.isOnCurve && second.isOnCurve) {
    const tolerance = VALUE_TOLERANCE * Math.max(1, Math.abs(first.value));
    return Math.abs(first.value - second.value) <= tolerance;
  }
  return first.kind === 'undecided' && measureDistance(first, second) <= PROBE_DISTANCE;
}

/**
 * A numerical search, so it may miss points. The nearest to the origin is first, and one point
 * represents each curve of stationary points.
 */
export function findStationaryPoints(surface: CurvedSurface): StationaryPoint[] {
  const boundSurface = bindCurvedSurface(surface);
  const points = findCommonZeros(listPartials(surface), FIXED_SEEDS).flatMap(
    (point) => describePoint(boundSurface, point) ?? [],
  );
  return points.filter(
    (point, index) => !points.slice(0, index).some((earlier) => isDuplicate(earlier, point)),
  );
}

export function refineStationaryPoint(
  surface: CurvedSurface,
  seed: PlanePoint,
): StationaryPoint | null {
  const boundSurface = bindCurvedSurface(surface);
  const point = refineCommonZero(listPartials(boundSurface), seed);
  return point && describePoint(boundSurface, point);
}
