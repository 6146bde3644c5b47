import { createNumber } from '../expression/expressionTree';
import { buildDifference, buildProduct } from '../expression/simplifyingBuilders';
import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { findCommonZeros } from './findCommonZeros';
import { computeSlopeAlongLevel, getLevelTangent, projectOntoLevel } from './levelCurve';
import {
  bindSurface,
  createSurface,
  evaluateGradient,
  type BoundSurface,
  type Surface,
} from './surface';

/** How f behaves along the constraint. At a "singular" point ∇g = 0, so the method is silent. */
export type CandidateKind = 'maximum' | 'minimum' | 'neither' | 'constant' | 'singular';

export interface Candidate extends PlanePoint {
  value: number;
  /** NaN at a singular point. */
  multiplier: number;
  kind: CandidateKind;
}

const PROBE_SHARES = [0.001, 0.01, 0.05];
const NOISE_RATIO = 1e-10;
const SINGULAR_RATIO = 1e-5;

/** Returns the sign of the slope of f along the curve: 0 within rounding, and NaN if undefined. */
export function getSlopeSign(f: BoundSurface, g: BoundSurface, point: PlanePoint): number {
  if (!Number.isFinite(f.value(point.x, point.y))) {
    return NaN;
  }
  const slope = computeSlopeAlongLevel(f, g, point);
  const noise = NOISE_RATIO * measureLength(evaluateGradient(f, point));
  return Math.abs(slope) <= noise ? 0 : Math.sign(slope);
}

/** Moves along g = `level` by a signed `share` of the distance from the origin to `point`. */
function moveAlongLevel(
  g: BoundSurface,
  level: number,
  point: PlanePoint,
  share: number,
): PlanePoint | null {
  const distance = share * (measureLength(point) || 1);
  return projectOntoLevel(g, level, offsetPoint(point, getLevelTangent(g, point), distance));
}

/** The first-derivative test along the curve, which also settles flat extrema. */
function classifyCandidate(
  f: BoundSurface,
  g: BoundSurface,
  level: number,
  point: PlanePoint,
): CandidateKind {
  for (const share of PROBE_SHARES) {
    const [signBefore, signAfter] = [-share, share].map((signedShare) => {
      const probe = moveAlongLevel(g, level, point, signedShare);
      return probe ? getSlopeSign(f, g, probe) : NaN;
    });
    if (signBefore * signAfter < 0) {
      return signAfter > 0 ? 'minimum' : 'maximum';
    }
    if (signBefore !== 0 && signAfter !== 0) {
      return 'neither';
    }
  }
  return 'constant';
}

export function describeCandidate(
  f: BoundSurface,
  g: BoundSurface,
  level: number,
  point: PlanePoint,
): Candidate {
  const value = f.value(point.x, point.y);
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

/** Far along an asymptote the gradients are parallel within rounding, although f still changes. */
function isOnAsymptote(
  f: BoundSurface,
  g: BoundSurface,
  level: number,
  candidate: Candidate,
): boolean {
  if (candidate.kind !== 'constant') {
    return false;
  }
  const probe = moveAlongLevel(g, level, candidate, PROBE_SHARES[0]);
  if (!probe) {
    return true;
  }
  const { x, y } = probe;
  const scale = Math.abs(candidate.value) + Math.abs(x * f.dx(x, y)) + Math.abs(y * f.dy(x, y));
  return Math.abs(f.value(x, y) - candidate.value) > NOISE_RATIO * scale;
}

/** Solves ∇f = λ∇g on g = `level` from `seeds`. The nearest to the origin is first. */
export function findCandidates(
  f: Surface,
  g: Surface,
  level: number,
  seeds: PlanePoint[],
): Candidate[] {
  const crossProduct = buildDifference(buildProduct(f.dx, g.dy), buildProduct(f.dy, g.dx));
  const constraint = { ...g, value: buildDifference(g.value, createNumber(level)) };
  const boundF = bindSurface(f);
  const boundG = bindSurface(g);
  return findCommonZeros([createSurface(crossProduct), constraint], seeds)
    .filter(({ x, y }) => Number.isFinite(boundF.value(x, y)))
    .map((point) => describeCandidate(boundF, boundG, level, point))
    .filter((candidate) => !isOnAsymptote(boundF, boundG, level, candidate));
}
