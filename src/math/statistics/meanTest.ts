import { clampValue } from '../scalars';
import type { Interval } from './distribution';
import { computeNormalCdf, computeNormalDensity } from './standardNormal';
import {
  computeNoncentralCdf,
  computeStudentTail,
  createNoncentralDensity,
  createStudentDensity,
} from './studentT';

export const ALTERNATIVES = ['less', 'twoSided', 'greater'] as const;

export interface MeanTest {
  /** Null for a z test. */
  degreesOfFreedom: number | null;
  alternative: (typeof ALTERNATIVES)[number];
  alpha: number;
}

const MAX_NEWTON_STEP_COUNT = 40;
const NEWTON_TOLERANCE = 1e-9;

/** `shift` is the distance from μ₀ to the true mean, in standard errors. */
export function createStatisticDensity(
  { degreesOfFreedom }: MeanTest,
  shift: number,
): (statistic: number) => number {
  'worklet';
  if (degreesOfFreedom === null) {
    return (z) => computeNormalDensity(z - shift);
  }
  return shift === 0
    ? createStudentDensity(degreesOfFreedom)
    : createNoncentralDensity(degreesOfFreedom, shift);
}

function computeUpperTail({ degreesOfFreedom }: MeanTest, statistic: number): number {
  'worklet';
  if (degreesOfFreedom === null) {
    return computeNormalCdf(-statistic);
  }
  const outerTail = computeStudentTail(Math.abs(statistic), degreesOfFreedom);
  return statistic >= 0 ? outerTail : 1 - outerTail;
}

/** Finds the magnitude of the critical value. Requires `alpha` ≤ 0.5. */
function findCriticalValue(test: MeanTest): number {
  'worklet';
  const tailArea = test.alternative === 'twoSided' ? test.alpha / 2 : test.alpha;
  const getDensity = createStatisticDensity(test, 0);
  // The tail area is convex right of 0, so Newton's method converges from 0 without overshoot.
  let criticalValue = 0;
  for (let step = 0; step < MAX_NEWTON_STEP_COUNT; step += 1) {
    const increment =
      (computeUpperTail(test, criticalValue) - tailArea) / getDensity(criticalValue);
    criticalValue += increment;
    if (increment <= NEWTON_TOLERANCE * criticalValue) {
      break;
    }
  }
  return criticalValue;
}

/** Measures how far `statistic` lies in the direction of the alternative. */
export function getExtremeness({ alternative }: MeanTest, statistic: number): number {
  'worklet';
  if (alternative === 'twoSided') {
    return Math.abs(statistic);
  }
  return alternative === 'greater' ? statistic : -statistic;
}

/** Returns the statistics whose extremeness is below `extremeness`. */
export function getLessExtremeInterval({ alternative }: MeanTest, extremeness: number): Interval {
  'worklet';
  return {
    start: alternative === 'greater' ? -Infinity : -extremeness,
    end: alternative === 'less' ? Infinity : extremeness,
  };
}

export function findAcceptanceRegion(test: MeanTest): Interval {
  'worklet';
  return getLessExtremeInterval(test, findCriticalValue(test));
}

export function computePValue(test: MeanTest, statistic: number): number {
  'worklet';
  const tailCount = test.alternative === 'twoSided' ? 2 : 1;
  return tailCount * computeUpperTail(test, getExtremeness(test, statistic));
}

/** Computes β for a true mean that is `shift` standard errors from μ₀. */
export function computeTypeTwoError(test: MeanTest, shift: number): number {
  const { degreesOfFreedom } = test;
  function computeCdf(statistic: number): number {
    return degreesOfFreedom === null
      ? computeNormalCdf(statistic - shift)
      : computeNoncentralCdf(statistic, degreesOfFreedom, shift);
  }
  const { start, end } = findAcceptanceRegion(test);
  return clampValue(computeCdf(end) - computeCdf(start), 0, 1);
}
