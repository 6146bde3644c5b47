import { stepByEuler, stepByHeun, stepByRk4, type SlopeFunction } from './explicitSteps';
import { stepImplicitly } from './implicitStep';
import type { InitialValueProblem } from './initialValueProblem';

export const METHOD_NAMES = ['euler', 'heun', 'rk4', 'backward', 'trapezoidal'] as const;

export type MethodName = (typeof METHOD_NAMES)[number];

/** A point whose slope enters a step. */
export interface Stage {
  x: number;
  y: number;
  slope: number;
}

/** Bounds the rounding error of a node, as a share of |x0| + |h|. */
const NODE_TOLERANCE = 1e-12;

/** Makes f undefined at a node that misses a pole only by rounding, as 3 × 0.1 misses 0.3. */
function excludePoles({ f, singularEvents, x0 }: InitialValueProblem, h: number): SlopeFunction {
  'worklet';
  if (singularEvents.length === 0) {
    return f;
  }
  const offset = NODE_TOLERANCE * (Math.abs(x0) + Math.abs(h));
  return (x, y) => {
    for (let index = 0; index < singularEvents.length; index += 1) {
      const event = singularEvents[index];
      const ratio = event(x + offset, y) / event(x, y);
      if (ratio > 2 || ratio < 0) {
        return NaN;
      }
    }
    return f(x, y);
  };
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
  problem: InitialValueProblem,
  h: number,
  stepCount: number,
): number[] {
  'worklet';
  const { x0, y0 } = problem;
  const f = excludePoles(problem, h);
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
export function listStages(method: MethodName, problem: InitialValueProblem, h: number): Stage[] {
  'worklet';
  const { x0, y0 } = problem;
  const f = excludePoles(problem, h);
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
