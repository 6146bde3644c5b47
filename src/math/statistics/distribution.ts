/** A closed interval. Either end may be infinite. */
export interface Interval {
  start: number;
  end: number;
}

interface DistributionBase {
  mean: number;
  variance: number;
  support: Interval;
  /** A point at which the density is largest. */
  mode: number;
  /** The density, or P(X = x) for a discrete variable. `x` must be a possible value. */
  getDensity(x: number): number;
  /** P(X ≤ x), for any finite `x`. */
  getCdf(x: number): number;
}

export interface ContinuousDistribution extends DistributionBase {
  kind: 'continuous';
  median: number;
}

export interface DiscreteDistribution extends DistributionBase {
  kind: 'discrete';
  /** The possible values in ascending order. The default is every integer in `support`. */
  outcomes?: number[];
}

export type Distribution = ContinuousDistribution | DiscreteDistribution;

/** In standard deviations. Probabilities further from the mean are too small to see on a plot. */
const VISIBLE_REACH = 6;
const TIE_TOLERANCE = 1e-10;
const RELIABLE_DIGITS = 13;

/** Drops floating-point error, so that a decimal tie such as 21/32 = 0.65625 rounds up. */
export function roundProbability(probability: number): number {
  'worklet';
  return Number(probability.toPrecision(RELIABLE_DIGITS));
}

/** Returns the part of the support within `reach` standard deviations of the mean. */
export function getCentralInterval(
  { mean, variance, support }: Distribution,
  reach: number,
): Interval {
  'worklet';
  const radius = reach * Math.sqrt(variance);
  return {
    start: Math.max(support.start, mean - radius),
    end: Math.min(support.end, mean + radius),
  };
}

/** Lists the outcomes of visible probability. Integers are thinned evenly to about `maxCount`. */
export function listOutcomes(distribution: DiscreteDistribution, maxCount: number): number[] {
  'worklet';
  if (distribution.outcomes) {
    return distribution.outcomes;
  }
  const { start, end } = getCentralInterval(distribution, VISIBLE_REACH);
  const stride = Math.max(1, Math.ceil((end - start) / maxCount));
  const outcomes: number[] = [];
  for (let outcome = Math.floor(start); outcome <= Math.ceil(end); outcome += stride) {
    outcomes.push(outcome);
  }
  return outcomes;
}

/** Computes P(X < x). */
function computeProbabilityBelow(distribution: Distribution, x: number): number {
  'worklet';
  if (distribution.kind === 'continuous') {
    return distribution.getCdf(x);
  }
  if (!distribution.outcomes) {
    return distribution.getCdf(Math.ceil(x) - 1);
  }
  const lowerOutcomes = distribution.outcomes.filter((outcome) => outcome < x);
  return lowerOutcomes.length === 0 ? 0 : distribution.getCdf(Math.max(...lowerOutcomes));
}

/** Returns the interval from P(X < start) to P(X ≤ end). */
export function getCdfRise(distribution: Distribution, { start, end }: Interval): Interval {
  'worklet';
  return {
    start: start === -Infinity ? 0 : computeProbabilityBelow(distribution, start),
    end: end === Infinity ? 1 : distribution.getCdf(end),
  };
}

/** Computes the probability that X lies in `interval`, including its ends. */
export function computeProbability(distribution: Distribution, interval: Interval): number {
  const rise = getCdfRise(distribution, interval);
  return roundProbability(Math.max(0, rise.end - rise.start));
}

/** Finds the least x at which the CDF reaches 1/2. */
export function findMedian(distribution: Distribution): number {
  if (distribution.kind === 'continuous') {
    return distribution.median;
  }
  const outcomes = listOutcomes(distribution, Infinity);
  return outcomes.find((outcome) => distribution.getCdf(outcome) >= 0.5 - TIE_TOLERANCE) ?? NaN;
}

export function listModes(distribution: Distribution): number[] {
  if (distribution.kind === 'continuous') {
    return [distribution.mode];
  }
  const threshold = distribution.getDensity(distribution.mode) * (1 - TIE_TOLERANCE);
  const outcomes = listOutcomes(distribution, Infinity);
  return outcomes.filter((outcome) => distribution.getDensity(outcome) >= threshold);
}
