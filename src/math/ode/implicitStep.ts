import type { RealFunction } from '../expression/evaluateExpression';
import type { SlopeFunction } from './explicitSteps';

interface NewtonResult {
  /** NaN if the iteration does not converge. */
  root: number;
  derivative: number;
}

const MAX_NEWTON_ITERATIONS = 30;
const NEWTON_TOLERANCE = 1e-10;
const DIFFERENCE_STEP = 1e-7;
const FIRST_PROBE_SHARE = 0.1;
const PROBE_GROWTH_FACTOR = 5;
const MAX_PROBE_COUNT = 10;
const BISECTION_COUNT = 50;
/** A sign change whose residual keeps more than this share of its first value is not a root. */
const MAX_RESIDUAL_SHARE = 1e-6;

function solveByNewton(getResidual: RealFunction, start: number): NewtonResult {
  'worklet';
  let root = start;
  for (let iteration = 0; iteration < MAX_NEWTON_ITERATIONS; iteration += 1) {
    const scale = Math.max(1, Math.abs(root));
    const offset = DIFFERENCE_STEP * scale;
    const residual = getResidual(root);
    const derivative = (getResidual(root + offset) - residual) / offset;
    if (!(Math.abs(derivative) > DIFFERENCE_STEP)) {
      break;
    }
    const correction = residual / derivative;
    root -= correction;
    if (Math.abs(correction) <= NEWTON_TOLERANCE * scale) {
      return { root, derivative };
    }
  }
  return { root: NaN, derivative: NaN };
}

/** Searches outwards from `start` for a root at which the residual rises, or returns NaN. */
function findRisingRoot(getResidual: RealFunction, start: number): number {
  'worklet';
  const startResidual = getResidual(start);
  const hasStartSign = (y: number): boolean => getResidual(y) / startResidual > 0;
  let near = start;
  let far = start - Math.sign(startResidual) * FIRST_PROBE_SHARE * Math.max(1, Math.abs(start));
  for (let probeCount = 0; hasStartSign(far); probeCount += 1) {
    if (probeCount === MAX_PROBE_COUNT) {
      return NaN;
    }
    near = far;
    far = start + PROBE_GROWTH_FACTOR * (far - start);
  }
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (near + far) / 2;
    if (hasStartSign(middle)) {
      near = middle;
    } else {
      far = middle;
    }
  }
  return Math.abs(getResidual(near)) <= MAX_RESIDUAL_SHARE * Math.abs(startResidual) ? near : NaN;
}

/**
 * Solves Y = y + h·((1 − w)·f(x, y) + w·f(x + h, Y)), where w is `endWeight`, or returns NaN. Of
 * several solutions it prefers the one that tends to y as h shrinks, at which the residual rises.
 */
export function stepImplicitly(
  f: SlopeFunction,
  x: number,
  y: number,
  h: number,
  endWeight: number,
): number {
  'worklet';
  const explicitPart = endWeight === 1 ? y : y + h * (1 - endWeight) * f(x, y);
  const getResidual: RealFunction = (endY) => endY - explicitPart - h * endWeight * f(x + h, endY);
  const { root, derivative } = solveByNewton(getResidual, y);
  if (derivative > 0 || !Number.isFinite(getResidual(y))) {
    return root;
  }
  const risingRoot = findRisingRoot(getResidual, y);
  return Number.isNaN(risingRoot) ? root : risingRoot;
}
