import { computeInnerProduct } from '../linear/realMatrix';
import { clampValue } from '../scalars';
import {
  clipBoundary,
  createHalfPlane,
  getEdgePoint,
  listHalfPlanes,
  PARALLEL_TOLERANCE,
  type Edge,
  type HalfPlane,
  type Vector2,
} from './halfPlanes';
import { getSenseSign, type LinearProgram, type ProgramStatus } from './linearProgram';

export interface PlanarSolution {
  status: ProgramStatus;
  edges: Edge[];
  corners: Vector2[];
  /** An optimal point, which is a corner if the region has one. */
  optimum: Vector2 | null;
  /** The edge whose points all tie, if there is one. */
  optimalEdge: Edge | null;
}

const COINCIDENCE_TOLERANCE = 1e-10;

/** Whether `point` satisfies coefficients · point = limit, up to rounding. */
export function liesOnLine(
  point: Vector2,
  coefficients: readonly number[],
  limit: number,
): boolean {
  'worklet';
  const scale = Math.abs(coefficients[0] * point[0]) + Math.abs(coefficients[1] * point[1]);
  return (
    Math.abs(computeInnerProduct(coefficients, point) - limit) <= COINCIDENCE_TOLERANCE * scale
  );
}

/** Counts the boundary lines through `point`. A line that is written twice counts once. */
export function countLinesThrough(program: LinearProgram, point: Vector2): number {
  const lines = listHalfPlanes(program).filter(
    ({ a, b, limit }) => (a !== 0 || b !== 0) && liesOnLine(point, [a, b], limit),
  );
  const isRepeated = ({ a, b }: HalfPlane, index: number): boolean =>
    lines
      .slice(0, index)
      .some((other) => Math.abs(a * other.b - b * other.a) <= PARALLEL_TOLERANCE);
  return lines.length - lines.filter(isRepeated).length;
}

function listCorners(edges: Edge[]): Vector2[] {
  'worklet';
  const corners: Vector2[] = [];
  for (const edge of edges) {
    for (const t of [edge.tMin, edge.tMax].filter(Number.isFinite)) {
      const point = getEdgePoint(edge, t);
      const tolerance = COINCIDENCE_TOLERANCE * Math.hypot(point[0], point[1]);
      const isListed = corners.some(
        (corner) => Math.hypot(corner[0] - point[0], corner[1] - point[1]) <= tolerance,
      );
      if (!isListed) {
        corners.push(point);
      }
    }
  }
  return corners.sort((first, second) => first[0] - second[0] || first[1] - second[1]);
}

/** If any endless direction improves the objective, `gain` itself or an endless edge does. */
function isUnbounded(halfPlanes: HalfPlane[], edges: Edge[], gain: Vector2): boolean {
  'worklet';
  const isGainEndless = halfPlanes.every(
    ({ a, b }) => computeInnerProduct([a, b], gain) <= PARALLEL_TOLERANCE,
  );
  const hasImprovingRay = edges.some(({ direction, tMin, tMax }) => {
    const rate = computeInnerProduct(direction, gain);
    const improvingEnd = rate > 0 ? tMax : tMin;
    return Math.abs(rate) > PARALLEL_TOLERANCE && !Number.isFinite(improvingEnd);
  });
  return isGainEndless || hasImprovingRay;
}

function findBestPoint(edges: Edge[], corners: Vector2[], gain: Vector2): Vector2 {
  'worklet';
  // A region with no corner is a strip, a half-plane or the whole plane.
  const edgePoints = edges.map((edge) => getEdgePoint(edge, clampValue(0, edge.tMin, edge.tMax)));
  const candidates = corners.length > 0 ? corners : edgePoints;
  let best: Vector2 = candidates[0] ?? [0, 0];
  for (const candidate of candidates) {
    if (computeInnerProduct(candidate, gain) > computeInnerProduct(best, gain)) {
      best = candidate;
    }
  }
  return best;
}

/** Solves a two-variable program geometrically. It is cheap enough to run on every frame. */
export function solvePlanarProgram(program: LinearProgram): PlanarSolution {
  'worklet';
  const halfPlanes = listHalfPlanes(program);
  const edges = halfPlanes
    .map((line) => clipBoundary(line, halfPlanes))
    .filter((edge) => edge !== null);
  const corners = listCorners(edges);
  const region = { edges, corners, optimum: null, optimalEdge: null };
  const isWholePlane = halfPlanes.every(({ a, b, limit }) => a === 0 && b === 0 && limit >= 0);
  if (edges.length === 0 && !isWholePlane) {
    return { ...region, status: 'infeasible' };
  }

  const sign = getSenseSign(program.sense);
  const { a, b } = createHalfPlane(program.objective[0], program.objective[1], 0);
  const gain: Vector2 = [sign * a, sign * b];
  const optimum = findBestPoint(edges, corners, gain);
  const longEdges = edges.filter((edge) => edge.tMin < edge.tMax);
  if (a === 0 && b === 0) {
    return { ...region, optimum, status: isWholePlane || longEdges.length > 0 ? 'many' : 'unique' };
  }
  if (isUnbounded(halfPlanes, edges, gain)) {
    return { ...region, status: 'unbounded' };
  }

  const optimalEdge = longEdges.find(({ origin, direction }) => {
    const isLevel = Math.abs(computeInnerProduct(direction, gain)) <= PARALLEL_TOLERANCE;
    return isLevel && liesOnLine(optimum, gain, computeInnerProduct(origin, gain));
  });
  return {
    ...region,
    optimum,
    optimalEdge: optimalEdge ?? null,
    status: optimalEdge ? 'many' : 'unique',
  };
}
