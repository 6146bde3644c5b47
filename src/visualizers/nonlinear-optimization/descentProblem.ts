import { parseExpression } from '@/math/expression/parseExpression';
import { runDescent, type DescentMethod, type DescentRun } from '@/math/nonlinear/runDescent';
import { findStationaryPoints, type StationaryPoint } from '@/math/nonlinear/stationaryPoints';
import {
  bindCurvedSurface,
  createCurvedSurface,
  type CurvedSurface,
} from '@/math/nonlinear/surface';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export interface DescentData {
  method: 'gradient' | 'momentum' | 'newton';
  /** How the gradient method chooses α. */
  stepRule: 'fixed' | 'exact';
}

export interface PreparedSurface {
  surface: CurvedSurface;
  /** Nearest to the origin first. */
  stationaryPoints: StationaryPoint[];
  hasUnlistedPoints: boolean;
}

export type DescentProblem = Problem<DescentData, PreparedSurface>;

const MAX_STATIONARY_POINT_COUNT = 16;
/** The path is recomputed on every frame, so a method with costly steps takes fewer. */
const MAX_STEP_COUNTS: Record<DescentMethod, number> = {
  gradient: 80,
  momentum: 80,
  lineSearch: 30,
  newton: 30,
};

export function prepareSurface({ expr }: State<DescentData>): PreparedSurface {
  const surface = createCurvedSurface(parseExpression(expr, ['x', 'y']));
  const points = findStationaryPoints(surface);
  return {
    surface,
    stationaryPoints: points.slice(0, MAX_STATIONARY_POINT_COUNT),
    hasUnlistedPoints: points.length > MAX_STATIONARY_POINT_COUNT,
  };
}

export function getMethod({ method, stepRule }: DescentData): DescentMethod {
  'worklet';
  return method === 'gradient' && stepRule === 'exact' ? 'lineSearch' : method;
}

export function runProblem({ state, prepared }: DescentProblem): DescentRun {
  'worklet';
  const { x0, y0, alpha, beta } = state.values;
  const method = getMethod(state.data);
  const maxStepCount = MAX_STEP_COUNTS[method];
  const surface = bindCurvedSurface(prepared.surface);
  return runDescent(surface, { x: x0, y: y0 }, { method, alpha, beta, maxStepCount });
}
