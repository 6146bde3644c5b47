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
  /** The nearest to the origin, then the highest and the lowest if they lie farther out. */
  candidates: Candidate[];
  labelledCandidates: Candidate[];
  hasUnlistedCandidates: boolean;
}

export type LagrangeProblem = Problem<LagrangeData, PreparedConstraint>;

export const VARIABLES = ['x', 'y'];

const MAX_NEAREST_COUNT = 16;
const MAX_LABEL_COUNT = 4;
const TIE_RATIO = 1e-10;

/** Lists the first candidate with the lowest f, and the first with the highest. */
function listExtremeCandidates(candidates: Candidate[]): Candidate[] {
  const values = candidates.map(({ value }) => value);
  const extremes = [Math.min(...values), Math.max(...values)].map((extreme) =>
    candidates.find(({ value }) => Math.abs(value - extreme) <= TIE_RATIO * Math.abs(extreme)),
  );
  return candidates.filter((candidate) => extremes.includes(candidate));
}

export function prepareConstraint({ expr, data, values }: State<LagrangeData>): PreparedConstraint {
  const f = createSurface(parseExpression(expr, VARIABLES));
  const g = createSurface(parseExpression(data.constraint, VARIABLES));
  if (!VARIABLES.some((variable) => dependsOn(g.value, variable))) {
    throw new InputError('The constraint needs an x or a y');
  }
  const levelPoints = listLevelPoints(bindSurface(g), values.c);
  const allCandidates = findCandidates(f, g, values.c, levelPoints);
  const extremes = listExtremeCandidates(allCandidates);
  const candidates = [...new Set([...allCandidates.slice(0, MAX_NEAREST_COUNT), ...extremes])];
  return {
    f,
    g,
    levelPoints,
    candidates,
    labelledCandidates: candidates.length <= MAX_LABEL_COUNT ? candidates : extremes,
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
