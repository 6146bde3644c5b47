import { parseExpression } from '@/math/expression/parseExpression';
import { runDescent, type DescentMethod, type DescentRun } from '@/math/nonlinear/runDescent';
import { findStationaryPoints, type StationaryPoint } from '@/math/nonlinear/stationaryPoints';
import { createCurvedSurface, type CurvedSurface } from '@/math/nonlinear/surface';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface DescentData {
  method: 'gradient' | 'momentum' | 'newton';
  /** How the gradient method chooses α. */
  stepRule: 'fixed' | 'exact';
}

export interface PreparedSurface {
  surface: CurvedSurface;
  stationaryPoints: StationaryPoint[];
}

export type DescentProblem = Problem<DescentData, PreparedSurface>;

/** The path is recomputed on every frame, so a method with costly steps takes fewer. */
const MAX_STEP_COUNTS: Record<DescentMethod, number> = {
  gradient: 80,
  momentum: 80,
  lineSearch: 30,
  newton: 30,
};

export function prepareSurface({ expr }: State<DescentData>): PreparedSurface {
  const surface = createCurvedSurface(parseExpression(expr, ['x', 'y']));
  return { surface, stationaryPoints: findStationaryPoints(surface) };
}

export function getMethod({ method, stepRule }: DescentData): DescentMethod {
  'worklet';
  return method === 'gradient' && stepRule === 'exact' ? 'lineSearch' : method;
}

/** `stepShare` below 1 stops the run early, after that share of its usual steps. */
export function runProblem({ state, prepared }: DescentProblem, stepShare = 1): DescentRun {
  'worklet';
  const { x0, y0, alpha, beta } = state.values;
  const method = getMethod(state.data);
  const maxStepCount = Math.round(stepShare * MAX_STEP_COUNTS[method]);
  return runDescent(prepared.surface, { x: x0, y: y0 }, { method, alpha, beta, maxStepCount });
}
