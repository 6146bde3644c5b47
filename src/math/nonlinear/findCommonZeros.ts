import { measureDistance, measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { roundToStep } from '../scalars';
import { scanForSeeds } from './seedPoints';
import { bindSurface, evaluateGradient, type BoundSurface, type Surface } from './surface';

/** The tangent-line form of one equation: normal · step = distance, with a unit or zero normal. */
interface Linearization {
  normal: PlanePoint;
  distance: number;
}

/** Newton's method converges only linearly to a multiple zero. */
const MAX_ITERATIONS = 80;
const MAX_COORDINATE = 1e6;
const STEP_TOLERANCE = 1e-13;
const DISTANCE_TOLERANCE = 1e-10;
const PARALLEL_TOLERANCE = 1e-12;
const ROUND_STEP = 0.01;
const MERGE_DISTANCE = 1e-4;
/** Near the origin, zeros merge only within this share of their distance from it. */
const MERGE_SHARE = 0.01;
const WIDE_SCAN_RATE = 8.4;
const CLOSE_SCAN_SCALE = 0.001;
/** The second scan covers this many of the nearest zeros, with this margin. */
const RESCANNED_ZERO_COUNT = 16;
const RESCAN_MARGIN = 1.5;

function linearizeSystem(surface: BoundSurface, point: PlanePoint): Linearization {
  const value = surface.value(point.x, point.y);
  const gradient = evaluateGradient(surface, point);
  const length = measureLength(gradient);
  if (value === 0 && length === 0) {
    return { normal: gradient, distance: 0 };
  }
  return { normal: { x: gradient.x / length, y: gradient.y / length }, distance: -value / length };
}

function takeNewtonStep(surfaces: BoundSurface[], point: PlanePoint): PlanePoint {
  const first = linearizeSystem(surfaces[0], point);
  const second = linearizeSystem(surfaces[1], point);
  const determinant = first.normal.x * second.normal.y - first.normal.y * second.normal.x;
  if (Math.abs(determinant) <= PARALLEL_TOLERANCE) {
    const farther = Math.abs(first.distance) > Math.abs(second.distance) ? first : second;
    return offsetPoint(point, farther.normal, farther.distance);
  }
  const step = {
    x: first.distance * second.normal.y - second.distance * first.normal.y,
    y: second.distance * first.normal.x - first.distance * second.normal.x,
  };
  return offsetPoint(point, step, 1 / determinant);
}

/** Estimates the distance from `point` to the farther of the two zero curves. */
function measureResidual(surfaces: BoundSurface[], point: PlanePoint): number {
  return Math.max(...surfaces.map((surface) => Math.abs(linearizeSystem(surface, point).distance)));
}

/** Rounding blurs a multiple zero, so round coordinates are preferred when they fit as well. */
function preferRoundPoint(surfaces: BoundSurface[], point: PlanePoint): PlanePoint {
  const [x, y] = [point.x, point.y].map((coordinate) => {
    const rounded = roundToStep(coordinate, ROUND_STEP);
    return Math.abs(rounded - coordinate) < MERGE_DISTANCE ? rounded : coordinate;
  });
  const isWorse = measureResidual(surfaces, { x, y }) > measureResidual(surfaces, point);
  return isWorse ? point : { x, y };
}

/** Runs Newton's method from `seed` to a point where both `surfaces` are 0. Null if it fails. */
export function refineCommonZero(surfaces: BoundSurface[], seed: PlanePoint): PlanePoint | null {
  let point = seed;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const next = takeNewtonStep(surfaces, point);
    const radius = measureLength(next);
    if (!Number.isFinite(radius)) {
      break;
    }
    // Two curves with a common asymptote come within any tolerance of each other, but never meet.
    if (radius > MAX_COORDINATE) {
      return null;
    }
    const stepLength = measureDistance(next, point);
    point = next;
    if (stepLength <= STEP_TOLERANCE * (1 + measureLength(point))) {
      break;
    }
  }
  const zero = preferRoundPoint(surfaces, point);
  const tolerance = DISTANCE_TOLERANCE * (1 + measureLength(zero));
  return measureResidual(surfaces, zero) <= tolerance ? zero : null;
}

function isSameZero(first: PlanePoint, second: PlanePoint): boolean {
  const tolerance = Math.min(MERGE_DISTANCE, MERGE_SHARE * measureLength(first));
  return measureDistance(first, second) <= tolerance;
}

function refineSeeds(surfaces: BoundSurface[], seeds: PlanePoint[]): PlanePoint[] {
  const zeros: PlanePoint[] = [];
  for (const seed of seeds) {
    const zero = refineCommonZero(surfaces, seed);
    if (zero && !zeros.some((other) => isSameZero(other, zero))) {
      zeros.push(zero);
    }
  }
  return zeros.sort((first, second) => measureLength(first) - measureLength(second));
}

/** Gives cells that are 0.14 wide at the origin and reach about ±1000. */
function getWideCoordinate(position: number): number {
  return Math.sinh(WIDE_SCAN_RATE * position) / 2;
}

/** One wide cell can hold several zeros, or a whole small problem, so a finer scan follows. */
function rescanForSeeds(surfaces: Surface[], zeros: PlanePoint[]): PlanePoint[] {
  const radius = Math.max(0, ...zeros.slice(0, RESCANNED_ZERO_COUNT).map(measureLength));
  return scanForSeeds(surfaces, (position) =>
    radius > 0 ? RESCAN_MARGIN * radius * position : CLOSE_SCAN_SCALE * getWideCoordinate(position),
  );
}

/** Lists the zeros reached from two scans and from `extraSeeds`, nearest to the origin first. */
export function findCommonZeros(surfaces: Surface[], extraSeeds: PlanePoint[]): PlanePoint[] {
  const boundSurfaces = surfaces.map(bindSurface);
  const wideSeeds = scanForSeeds(surfaces, getWideCoordinate);
  const zeros = refineSeeds(boundSurfaces, [...wideSeeds, ...extraSeeds]);
  return refineSeeds(boundSurfaces, [...zeros, ...rescanForSeeds(surfaces, zeros)]);
}
