import { addDenoised } from '../expression/denoisedArithmetic';
import type { RealFunction } from '../expression/evaluateExpression';
import {
  classifyStop,
  MAX_ITERATIONS,
  shouldStop,
  type Iteration,
  type RootOutcome,
  type RootSearch,
} from './rootSearch';

const MIN_DERIVATIVE = 1e-12;
/** A flat tangent that meets the axis within this distance suggests a repeated root. */
const NEAR_ROOT_STEP = 0.01;
const SMALL_STEP = 1e-4;

export function searchByBisection(f: RealFunction, a: number, b: number): RootSearch {
  'worklet';
  const iterations: Iteration[] = [];
  // Signs are compared because the product f(a)·f(b) can underflow to 0.
  if (Math.sign(f(a)) * Math.sign(f(b)) !== -1) {
    return { iterations, outcome: 'noBracket', x: NaN };
  }
  let low = Math.min(a, b);
  let high = Math.max(a, b);
  const lowSign = Math.sign(f(low));
  let x = low;
  while (iterations.length < MAX_ITERATIONS) {
    x = (low + high) / 2;
    const y = f(x);
    iterations.push({ inputs: [low, high], x, y });
    if (shouldStop(y, x - low)) {
      const outcome = classifyStop(f, x);
      return { iterations, outcome: outcome === 'stalled' ? 'jump' : outcome, x };
    }
    if (Math.sign(y) === lowSign) {
      low = x;
    } else {
      high = x;
    }
  }
  return { iterations, outcome: 'noConvergence', x };
}

/** Returns `previousX` if `nextX` differs from it only by rounding, which would break a 2-cycle. */
function closeCycle(nextX: number, previousX: number): number {
  'worklet';
  return addDenoised(nextX, -previousX) === 0 ? previousX : nextX;
}

/** Iterates x ← x − f(x)/slope. `getSlope` receives the latest iterates and may end the search. */
function followSlopes(
  f: RealFunction,
  starts: number[],
  getSlope: (inputs: number[]) => number | RootOutcome,
): RootSearch {
  'worklet';
  const iterations: Iteration[] = [];
  let inputs = starts;
  let x = starts[starts.length - 1];
  let y = f(x);
  let previousX = NaN;
  let stepSize = Infinity;
  while (!shouldStop(y, stepSize)) {
    if (iterations.length === MAX_ITERATIONS) {
      const outcome = Math.abs(stepSize) < SMALL_STEP ? 'slowConvergence' : 'noConvergence';
      return { iterations, outcome, x };
    }
    const slope = getSlope(inputs);
    if (typeof slope === 'string') {
      return { iterations, outcome: slope, x };
    }
    const nextX = closeCycle(x - y / slope, previousX);
    if (!Number.isFinite(slope) || !Number.isFinite(nextX)) {
      return { iterations, outcome: 'leftDomain', x };
    }
    stepSize = nextX - x;
    previousX = x;
    x = nextX;
    y = f(x);
    iterations.push({ inputs, x, y });
    inputs = [...inputs.slice(1), x];
  }
  return { iterations, outcome: classifyStop(f, x), x };
}

export function searchByNewton(f: RealFunction, derivative: RealFunction, x0: number): RootSearch {
  'worklet';
  return followSlopes(f, [x0], (inputs) => {
    const slope = derivative(inputs[0]);
    if (Math.abs(slope) < MIN_DERIVATIVE) {
      return Math.abs(f(inputs[0]) / slope) < NEAR_ROOT_STEP ? 'flatNearRoot' : 'flatDerivative';
    }
    return slope;
  });
}

export function searchBySecant(f: RealFunction, x0: number, x1: number): RootSearch {
  'worklet';
  if (!Number.isFinite(f(x0)) && f(x1) !== 0) {
    return { iterations: [], outcome: 'leftDomain', x: x0 };
  }
  return followSlopes(f, [x0, x1], (inputs) => {
    const rise = addDenoised(f(inputs[1]), -f(inputs[0]));
    return rise === 0 ? 'flatSecant' : rise / (inputs[1] - inputs[0]);
  });
}
