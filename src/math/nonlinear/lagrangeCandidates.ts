import { evaluateExpression } from '../expression/evaluateExpression';
import { createNumber } from '../expression/expressionTree';
import { buildDifference, buildProduct } from '../expression/simplifyingBuilders';
import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { findCommonZeros } from './findCommonZeros';
import { FIXED_SEEDS } from './seedPoints';
import { createSurface, evaluateGradient, type Surface } from './surface';

/** How f behaves along the constraint. At a "singular" point ∇g = 0, so the method is silent. */
export type CandidateKind = 'maximum' | 'minimum' | 'neither' | 'constant' | 'singular';

export interface Candidate extends PlanePoint {
  value: number;
  /** NaN at a singular point. */
  multiplier: number;
  kind: CandidateKind;
}

export const MAX_CANDIDATES = 8;

const MAX_PROJECTION_STEPS = 40;
const MAX_STEP_HALVINGS = 8;
const MAX_COORDINATE = 1e6;
const DISTANT_RADIUS = 5;
const PROJECTION_TOLERANCE = 1e-13;
const PROBE_SHARES = [0.001, 0.01, 0.05];
const NOISE_RATIO = 1e-12;
const SINGULAR_RATIO = 1e-5;

/** Moves by `factor`·`direction`, halving each coordinate's move until g is defined there. */
function stepWithinDomain(
  g: Surface,
  start: PlanePoint,
  direction: PlanePoint,
  factor: number,
): PlanePoint {
  'worklet';
  const isUndefinedAt = (x: number, y: number): boolean =>
    Number.isNaN(evaluateExpression(g.value, { x, y }));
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
export function projectOntoLevel(g: Surface, level: number, start: PlanePoint): PlanePoint | null {
  'worklet';
  let point = { x: start.x, y: start.y };
  for (let count = 0; count < MAX_PROJECTION_STEPS; count += 1) {
    const excess = evaluateExpression(g.value, point) - level;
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

function projectSeedsAround(g: Surface, level: number, center: PlanePoint): PlanePoint[] {
  return FIXED_SEEDS.flatMap(
    (seed) => projectOntoLevel(g, level, offsetPoint(center, seed, 1)) ?? [],
  );
}

/** Lists points spread over the curve g = `level`. */
export function listLevelPoints(g: Surface, level: number): PlanePoint[] {
  const points = projectSeedsAround(g, level, { x: 0, y: 0 });
  // Seeds around the origin reach only the near side of a distant closed curve.
  const isDistant =
    points.length > 0 && points.every((point) => measureLength(point) > DISTANT_RADIUS);
  return isDistant ? [...points, ...projectSeedsAround(g, level, points[0])] : points;
}

/** Returns the unit tangent of the level curve of `g`, a quarter turn anticlockwise from ∇g. */
function getLevelTangent(g: Surface, point: PlanePoint): PlanePoint {
  'worklet';
  const gradient = evaluateGradient(g, point);
  const length = measureLength(gradient);
  return { x: -gradient.y / length, y: gradient.x / length };
}

/** Returns the rate of change of f per unit length along the tangent of `getLevelTangent`. */
export function computeSlopeAlongLevel(f: Surface, g: Surface, point: PlanePoint): number {
  'worklet';
  const gradient = evaluateGradient(f, point);
  const tangent = getLevelTangent(g, point);
  return gradient.x * tangent.x + gradient.y * tangent.y;
}

/** Compares f with its values a little way along the curve, which also settles flat extrema. */
function classifyCandidate(
  f: Surface,
  g: Surface,
  level: number,
  point: PlanePoint,
): CandidateKind {
  const value = evaluateExpression(f.value, point);
  const tangent = getLevelTangent(g, point);
  const scale = measureLength(point) || 1;
  const noise = NOISE_RATIO * (Math.abs(value) + scale * measureLength(evaluateGradient(f, point)));
  for (const share of PROBE_SHARES) {
    const changes = [-share, share].map((signedShare) => {
      const probe = projectOntoLevel(g, level, offsetPoint(point, tangent, signedShare * scale));
      return probe ? evaluateExpression(f.value, probe) - value : NaN;
    });
    if (changes.every((change) => change > noise)) {
      return 'minimum';
    }
    if (changes.every((change) => change < -noise)) {
      return 'maximum';
    }
    if (!changes.some((change) => Math.abs(change) <= noise)) {
      return 'neither';
    }
  }
  return 'constant';
}

export function describeCandidate(
  f: Surface,
  g: Surface,
  level: number,
  point: PlanePoint,
): Candidate {
  const value = evaluateExpression(f.value, point);
  const fGradient = evaluateGradient(f, point);
  const gGradient = evaluateGradient(g, point);
  const gSlope = measureLength(gGradient);
  const nearbyPoint = offsetPoint(point, { x: 0.8, y: 0.6 }, PROBE_SHARES[0]);
  if (gSlope <= SINGULAR_RATIO * measureLength(evaluateGradient(g, nearbyPoint))) {
    return { ...point, value, multiplier: NaN, kind: 'singular' };
  }
  const multiplier = (fGradient.x * gGradient.x + fGradient.y * gGradient.y) / gSlope ** 2;
  return { ...point, value, multiplier, kind: classifyCandidate(f, g, level, point) };
}

/** Solves ∇f = λ∇g on g = `level` from `seeds`. Keeps the solutions nearest the origin. */
export function findCandidates(
  f: Surface,
  g: Surface,
  level: number,
  seeds: PlanePoint[],
): Candidate[] {
  const crossProduct = buildDifference(buildProduct(f.dx, g.dy), buildProduct(f.dy, g.dx));
  const constraint = { ...g, value: buildDifference(g.value, createNumber(level)) };
  return findCommonZeros([createSurface(crossProduct), constraint], seeds)
    .filter((point) => Number.isFinite(evaluateExpression(f.value, point)))
    .slice(0, MAX_CANDIDATES)
    .map((point) => describeCandidate(f, g, level, point));
}
