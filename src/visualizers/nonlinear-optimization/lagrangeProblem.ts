import { dependsOn } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import {
  findCandidates,
  listLevelPoints,
  projectOntoLevel,
  type Candidate,
} from '@/math/nonlinear/lagrangeCandidates';
import { createSurface, type Surface } from '@/math/nonlinear/surface';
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
  candidates: Candidate[];
}

export type LagrangeProblem = Problem<LagrangeData, PreparedConstraint>;

export const VARIABLES = ['x', 'y'];

export function prepareConstraint({ expr, data, values }: State<LagrangeData>): PreparedConstraint {
  const f = createSurface(parseExpression(expr, VARIABLES));
  const g = createSurface(parseExpression(data.constraint, VARIABLES));
  if (!VARIABLES.some((variable) => dependsOn(g.value, variable))) {
    throw new InputError('The constraint needs an x or a y');
  }
  const levelPoints = listLevelPoints(g, values.c);
  return { f, g, levelPoints, candidates: findCandidates(f, g, values.c, levelPoints) };
}

/** Moves `target` onto the constraint. Returns null if the constraint has no points. */
export function projectOntoConstraint(
  { state, prepared }: LagrangeProblem,
  target: PlanePoint,
): PlanePoint | null {
  'worklet';
  const projected = projectOntoLevel(prepared.g, state.values.c, target);
  return projected ?? findNearestPoint(prepared.levelPoints, target) ?? null;
}

/** The stored point is projected on each use, so it follows the curve when g or c changes. */
export function getSlidingPoint(problem: LagrangeProblem): PlanePoint | null {
  'worklet';
  const { x, y } = problem.state.values;
  return projectOntoConstraint(problem, { x, y });
}
