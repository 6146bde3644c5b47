import { dependsOn } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import { findCandidates, type Candidate } from '@/math/nonlinear/lagrangeCandidates';
import { listLevelPoints, projectOntoLevel } from '@/math/nonlinear/levelCurve';
import { bindSurface, createSurface, type Surface } from '@/math/nonlinear/surface';
import { findNearestPoint, type PlanePoint } from '@/math/planePoint';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface LagrangeData {
  /** The left side of the constraint g(x, y) = c. */
  constraint: string;
}

export interface PreparedConstraint {
  f: Surface;
  g: Surface;
  /** Points spread over the constraint. Empty if none was found. */
  levelPoints: PlanePoint[];
  /** Nearest to the origin first. */
  candidates: Candidate[];
  hasUnlistedCandidates: boolean;
}

export type LagrangeProblem = Problem<LagrangeData, PreparedConstraint>;

export const VARIABLES = ['x', 'y'];

const MAX_NEAREST_COUNT = 16;
const TIE_RATIO = 1e-10;

/** Keeps the first few of `candidates`, and the highest and the lowest wherever they are. */
function selectCandidates(candidates: Candidate[]): Candidate[] {
  const values = candidates.map(({ value }) => value);
  const extremeIndices = [Math.min(...values), Math.max(...values)].map((extreme) =>
    values.findIndex((value) => Math.abs(value - extreme) <= TIE_RATIO * Math.abs(extreme)),
  );
  return candidates.filter(
    (_, index) => index < MAX_NEAREST_COUNT || extremeIndices.includes(index),
  );
}

export function prepareConstraint({ expr, data, values }: State<LagrangeData>): PreparedConstraint {
  const f = createSurface(parseExpression(expr, VARIABLES));
  const g = createSurface(parseExpression(data.constraint, VARIABLES));
  if (!VARIABLES.some((variable) => dependsOn(g.value, variable))) {
    throw new InputError('The constraint needs an x or a y');
  }
  const levelPoints = listLevelPoints(bindSurface(g), values.c);
  const allCandidates = findCandidates(f, g, values.c, levelPoints);
  const candidates = selectCandidates(allCandidates);
  return {
    f,
    g,
    levelPoints,
    candidates,
    hasUnlistedCandidates: candidates.length < allCandidates.length,
  };
}

/** Moves `target` onto the constraint. Returns null if the constraint has no points. */
export function projectOntoConstraint(
  { state, prepared }: LagrangeProblem,
  target: PlanePoint,
): PlanePoint | null {
  'worklet';
  const projected = projectOntoLevel(bindSurface(prepared.g), state.values.c, target);
  return projected ?? findNearestPoint(prepared.levelPoints, target) ?? null;
}

/** The stored point is projected on each use, so it follows the curve when g or c changes. */
export function getSlidingPoint(problem: LagrangeProblem): PlanePoint | null {
  'worklet';
  const { x, y } = problem.state.values;
  return projectOntoConstraint(problem, { x, y });
}
