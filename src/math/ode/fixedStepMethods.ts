import { stepByEuler, stepByHeun, stepByRk4, type SlopeFunction } from './explicitSteps';
import type { InitialValueProblem } from './solveAdaptively';

export const METHOD_NAMES = ['euler', 'heun', 'rk4', 'backward', 'trapezoidal'] as const;

export type MethodName = (typeof METHOD_NAMES)[number];

/** A point whose slope enters a step. */
export interface Stage {
  x: number;
  y: number;
  slope: number;
}

const MAX_NEWTON_ITERATIONS = 30;
const NEWTON_TOLERANCE = 1e-10;
const DIFFERENCE_STEP = 1e-7;

/**
 * Solves Y = y + h·((1 − w)·f(x, y) + w·f(x + h, Y)), where w is `endWeight`, by Newton's method
 * from Y = y. Returns NaN if that does not converge.
 */
function stepImplicitly(
  f: SlopeFunction,
  x: number,
  y: number,
  h: number,
  endWeight: number,
): number {
  'worklet';
  const explicitPart = endWeight === 1 ? y : y + h * (1 - endWeight) * f(x, y);
  let nextY = y;
  for (let iteration = 0; iteration < MAX_NEWTON_ITERATIONS; iteration += 1) {
    const scale = Math.max(1, Math.abs(nextY));
    const offset = DIFFERENCE_STEP * scale;
    const slope = f(x + h, nextY);
    const slopeDerivative = (f(x + h, nextY + offset) - slope) / offset;
    const residual = nextY - explicitPart - h * endWeight * slope;
    const residualDerivative = 1 - h * endWeight * slopeDerivative;
    if (!(Math.abs(residualDerivative) > DIFFERENCE_STEP)) {
      return NaN;
    }
    const correction = residual / residualDerivative;
    nextY -= correction;
    if (Math.abs(correction) <= NEWTON_TOLERANCE * scale) {
      return nextY;
    }
  }
  return NaN;
}

function takeStep(method: MethodName, f: SlopeFunction, x: number, y: number, h: number): number {
  'worklet';
  switch (method) {
    case 'euler':
      return stepByEuler(f, x, y, h);
    case 'heun':
      return stepByHeun(f, x, y, h);
    case 'rk4':
      return stepByRk4(f, x, y, h);
    case 'backward':
      return stepImplicitly(f, x, y, h, 1);
    case 'trapezoidal':
      return stepImplicitly(f, x, y, h, 1 / 2);
  }
}

export function isImplicit(method: MethodName): boolean {
  'worklet';
  return method === 'backward' || method === 'trapezoidal';
}

/** Lists y₀, y₁, … for `stepCount` steps. The list ends before the first non-finite value. */
export function solveWithFixedStep(
  method: MethodName,
  { f, x0, y0 }: InitialValueProblem,
  h: number,
  stepCount: number,
): number[] {
  'worklet';
  const ys = [y0];
  for (let index = 0; index < stepCount; index += 1) {
    const nextY = takeStep(method, f, x0 + index * h, ys[index], h);
    if (!Number.isFinite(nextY)) {
      break;
    }
    ys.push(nextY);
  }
  return ys;
}

/** Lists the slopes that the step from (x0, y0) averages. */
export function listStages(
  method: MethodName,
  { f, x0, y0 }: InitialValueProblem,
  h: number,
): Stage[] {
  'worklet';
  if (isImplicit(method)) {
    const endY = takeStep(method, f, x0, y0, h);
    const end = { x: x0 + h, y: endY, slope: f(x0 + h, endY) };
    return method === 'backward' ? [end] : [{ x: x0, y: y0, slope: f(x0, y0) }, end];
  }
  const stages: Stage[] = [];
  const recordSlope: SlopeFunction = (x, y) => {
    const slope = f(x, y);
    stages.push({ x, y, slope });
    return slope;
  };
  takeStep(method, recordSlope, x0, y0, h);
  return stages;
}
