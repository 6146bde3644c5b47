import { evaluateBatch } from '../expression/evaluateBatch';
import type { Expression } from '../expression/expressionTree';
import { extrapolateSequence, hasDivergentTrend } from '../extrapolateSequence';
import { listIndices } from '../scalars';
import {
  createEstimate,
  ESTIMATE_TOLERANCE,
  getApproachX,
  OUTSIDE_DOMAIN,
  UNKNOWN,
  type Approach,
  type OneSidedLimit,
} from './oneSidedLimit';

/** Beyond this many halvings, cancellation leaves no correct digit in a value such as 1 − cos x. */
const SAMPLE_COUNT = 25;
/** Close to 1/2 but irrational, so that sin(π/x) is not sampled only at its zeros. */
const DISTANCE_RATIO = Math.exp(-0.7);
const MIN_TAIL_LENGTH = 5;
const MAX_TAIL_LENGTH = 10;

/** Extrapolates the values of `expression` as the distance from the target halves. */
export function estimateLimit(expression: Expression, approach: Approach): OneSidedLimit {
  const xs = listIndices(SAMPLE_COUNT).map((index) =>
    getApproachX(approach, DISTANCE_RATIO ** index),
  );
  const samples = evaluateBatch(expression, {}, { x: xs });
  if (samples.every(Number.isNaN)) {
    return OUTSIDE_DOMAIN;
  }
  const tail = samples.filter(Number.isFinite).slice(-MAX_TAIL_LENGTH);
  if (tail.length < MIN_TAIL_LENGTH) {
    return UNKNOWN;
  }
  const increments = tail.slice(1).map((sample, index) => sample - tail[index]);
  const lastIncrement = increments[increments.length - 1];
  const tolerance = ESTIMATE_TOLERANCE * Math.max(1, Math.abs(tail[tail.length - 1]));
  const hasSettled = Math.abs(lastIncrement) <= tolerance;
  if (!hasSettled && hasDivergentTrend(increments)) {
    return createEstimate(lastIncrement * Infinity);
  }
  const isSettling = increments
    .slice(1)
    .every((increment, index) => Math.abs(increment) < Math.abs(increments[index]));
  const { value, error } = extrapolateSequence(tail);
  return (hasSettled || isSettling) && error <= tolerance ? createEstimate(value) : UNKNOWN;
}
