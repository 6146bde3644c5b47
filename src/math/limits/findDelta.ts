import { evaluateBatch } from '../expression/evaluateBatch';
import { bindFunction } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { getApproachX, type Approach } from './oneSidedLimit';

/** The formula that holds along one approach. */
export interface Branch extends Approach {
  expression: Expression;
}

interface Band {
  limit: number;
  epsilon: number;
}

const MIN_DISTANCE = 1e-9;
const MAX_DISTANCE = 1e6;
/** Rounding noise can leave the band up to this distance from the target. */
const MAX_NOISE_DISTANCE = 1e-2;
/** The noise has ended once the graph stays in the band while the distance grows by this factor. */
const SETTLED_DISTANCE_RATIO = 4;
const BISECTION_STEPS = 36;
/** Relative changes of distance that are too small to move a graph, but not its rounding error. */
const NOISE_PROBE_OFFSETS = [1e-8, 2e-8, 3e-8, 5e-8, 7e-8, 11e-8];
/** A probe that moves y by this share of its distance from the limit shows rounding noise. */
const NOISE_SHARE = 0.1;

function isRoundingNoise(branch: Branch, band: Band, distance: number): boolean {
  'worklet';
  if (distance > MAX_NOISE_DISTANCE) {
    return false;
  }
  const f = bindFunction(branch.expression, {});
  const y = f(getApproachX(branch, distance));
  return NOISE_PROBE_OFFSETS.some((offset) => {
    const probeY = f(getApproachX(branch, distance * (1 + offset)));
    return Math.abs(probeY - y) > NOISE_SHARE * Math.abs(y - band.limit);
  });
}

function bisectExit(branch: Branch, band: Band, inside: number, outside: number): number {
  'worklet';
  const f = bindFunction(branch.expression, {});
  let low = inside;
  let high = outside;
  for (let step = 0; step < BISECTION_STEPS; step += 1) {
    const middle = (low + high) / 2;
    if (Math.abs(f(getApproachX(branch, middle)) - band.limit) >= band.epsilon) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return high;
}

function findExitDistance(branch: Branch, band: Band, distances: number[]): number {
  'worklet';
  const xs = distances.map((distance) => getApproachX(branch, distance));
  const ys = evaluateBatch(branch.expression, {}, { x: xs });
  let noiseDistance = MIN_DISTANCE;
  for (let index = 1; index < distances.length; index += 1) {
    // False for NaN: the definition of a limit ignores points outside the domain.
    if (Math.abs(ys[index] - band.limit) >= band.epsilon) {
      const hasSettled = distances[index - 1] >= SETTLED_DISTANCE_RATIO * noiseDistance;
      if (hasSettled && !isRoundingNoise(branch, band, distances[index])) {
        return bisectExit(branch, band, distances[index - 1], distances[index]);
      }
      if (distances[index] > MAX_NOISE_DISTANCE) {
        return NaN;
      }
      noiseDistance = distances[index];
    }
  }
  return Infinity;
}

/**
 * Finds, by sampling, the largest distance from the target within which every branch stays in
 * `band`. Returns Infinity if none leaves it, and NaN if the distance is too small to resolve.
 */
export function findDelta(branches: Branch[], band: Band, sampleCount: number): number {
  'worklet';
  const ratio = (MAX_DISTANCE / MIN_DISTANCE) ** (1 / sampleCount);
  const distances = [MIN_DISTANCE];
  for (let index = 0; index < sampleCount; index += 1) {
    distances.push(distances[index] * ratio);
  }
  return Math.min(...branches.map((branch) => findExitDistance(branch, band, distances)));
}
