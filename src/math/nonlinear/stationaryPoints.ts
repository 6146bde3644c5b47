import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { findCommonZeros, refineCommonZero } from './findCommonZeros';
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
}

const CANCELLATION_RATIO = 1e-12;
/** Larger than the error in a stationary point's position. */
const POSITION_ERROR = 1e-8;
const PLATEAU_PROBE_DISTANCE = 0.01;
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

/** Returns null outside the domain of f, and on a plateau such as where exp(−x²) underflows. */
function describePoint(surface: BoundCurvedSurface, point: PlanePoint): StationaryPoint | null {
  const value = surface.value(point.x, point.y);
  const isOnPlateau = PROBE_DIRECTIONS.some((direction) => {
    const probe = offsetPoint(point, direction, PLATEAU_PROBE_DISTANCE);
    return measureLength(evaluateGradient(surface, probe)) === 0;
  });
  if (!Number.isFinite(value) || isOnPlateau) {
    return null;
  }
  const hessian = evaluateHessian(surface, point);
  return { ...point, value, hessian, kind: classifyPoint(surface, point) };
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

/** A numerical search, so it may miss points. The nearest to the origin is first. */
export function findStationaryPoints(surface: CurvedSurface): StationaryPoint[] {
  const boundSurface = bindCurvedSurface(surface);
  return findCommonZeros(listPartials(surface), FIXED_SEEDS).flatMap(
    (point) => describePoint(boundSurface, point) ?? [],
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
