import { parseExpression } from '@/math/expression/parseExpression';
import { evaluateSolution, solveToTolerance } from '@/math/ode/evaluateSolution';
import { isImplicit, solveWithFixedStep, type MethodName } from '@/math/ode/fixedStepMethods';
import {
  bindEquation,
  createSlopeEquation,
  type InitialValueProblem,
  type SlopeEquation,
} from '@/math/ode/initialValueProblem';

import type { ColorRole } from '../../model/marks';
import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

export interface SolverData {
  method: MethodName;
}

export interface ErrorCurve {
  method: MethodName;
  /** |yₙ − y| at the end point, for each of `STEP_COUNTS`. NaN where the method fails. */
  errors: number[];
}

export interface PreparedSolvers extends SlopeEquation {
  errorCurves: ErrorCurve[];
  /** Smaller errors cannot be told from the error of the reference solution. */
  errorFloor: number;
}

export type SolverProblem = Problem<SolverData, PreparedSolvers>;

export const VARIABLES = ['x', 'y'];
export const MAX_STEP_COUNT = 64;
export const STEP_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 16, 20, 25, 32, 40, 50, MAX_STEP_COUNT];

export const METHOD_LABELS: Record<MethodName, string> = {
  euler: 'Euler',
  heun: 'Heun',
  rk4: 'RK4',
  backward: 'Backward',
  trapezoidal: 'Trapezoidal',
};

export const METHOD_COLORS: Record<MethodName, ColorRole> = {
  euler: 'coral',
  heun: 'blue',
  rk4: 'teal',
  backward: 'accent',
  trapezoidal: 'accent',
};

const EXPLICIT_METHODS: MethodName[] = ['euler', 'heun', 'rk4'];
const REFERENCE_TOLERANCE = 1e-13;
const RELATIVE_ERROR_FLOOR = 1e-12;
/** The accuracy that `evaluateSolution` guarantees. */
const COARSE_ERROR_FLOOR = 1e-8;

/** An implicit method joins the comparison only while it is selected. */
export function listShownMethods({ method }: SolverData): MethodName[] {
  'worklet';
  return isImplicit(method) ? [...EXPLICIT_METHODS, method] : EXPLICIT_METHODS;
}

export function getStepSize({ values }: State<SolverData>): number {
  'worklet';
  return (values.xEnd - values.x0) / values.stepCount;
}

/** Finds y(`xEnd`) more accurately than a readout needs, as RK4's errors are so small. */
function findReference(
  equation: InitialValueProblem,
  xEnd: number,
): { y: number; errorFloor: number } {
  const { status, y } = evaluateSolution(equation, xEnd);
  if (Number.isFinite(y)) {
    const refined = solveToTolerance(equation, xEnd, REFERENCE_TOLERANCE);
    const uncertainty = status === 'accurate' ? 0 : Math.abs(refined.y - y);
    if (refined.outcome === 'reached') {
      const roundingError = RELATIVE_ERROR_FLOOR * Math.max(1, Math.abs(y));
      return { y: refined.y, errorFloor: Math.max(roundingError, uncertainty) };
    }
  }
  return { y: status === 'accurate' ? y : NaN, errorFloor: COARSE_ERROR_FLOOR };
}

export function prepareProblem({ expr, values, data }: State<SolverData>): PreparedSolvers {
  const { x0, y0, xEnd } = values;
  const slopeEquation = createSlopeEquation(parseExpression(expr, VARIABLES));
  const equation = bindEquation(slopeEquation, x0, y0);
  const reference = findReference(equation, xEnd);
  const errorCurves = listShownMethods(data).map((method) => ({
    method,
    errors: STEP_COUNTS.map((stepCount) => {
      const ys = solveWithFixedStep(method, equation, (xEnd - x0) / stepCount, stepCount);
      return Math.abs((ys[stepCount] ?? NaN) - reference.y);
    }),
  }));
  return { ...slopeEquation, errorCurves, errorFloor: reference.errorFloor };
}
