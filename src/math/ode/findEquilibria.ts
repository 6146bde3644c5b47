import type { RealFunction } from '../expression/evaluateExpression';
import { searchByBisection } from '../roots/rootMethods';
import { listIndices, roundToStep } from '../scalars';

export interface Equilibrium {
  y: number;
  behavior: 'attracts' | 'repels' | 'semi-stable';
}

const INTERVAL_COUNT = 400;
const RESOLUTION = 1e-6;
/** A turning point is a zero if |f| there is below this share of |f| beside it. */
const TOUCH_SHARE = 1e-6;
const PROBE_OFFSET = 1e-4;

function findSignChanges(f: RealFunction, radius: number): number[] {
  const spacing = (2 * radius) / INTERVAL_COUNT;
  // The irrational offset keeps round zeros off the ends of the intervals.
  const ys = listIndices(INTERVAL_COUNT + 2).map(
    (index) => -radius + (index - Math.SQRT1_2) * spacing,
  );
  const values = ys.map((y) => f(y));
  return listIndices(ys.length - 1)
    .filter((index) => values[index] * values[index + 1] < 0)
    .map((index) => searchByBisection(f, ys[index], ys[index + 1]))
    .filter((search) => search.outcome === 'root')
    .map((search) => search.x);
}

function classifyEquilibrium(f: RealFunction, y: number): Equilibrium['behavior'] {
  const risesBelow = f(y - PROBE_OFFSET) > 0;
  const risesAbove = f(y + PROBE_OFFSET) > 0;
  if (risesBelow === risesAbove) {
    return 'semi-stable';
  }
  return risesBelow ? 'attracts' : 'repels';
}

/** Finds isolated constant solutions of y′ = f(y) with |y| ≤ `radius`, from the highest down. */
export function findEquilibria(
  f: RealFunction,
  derivative: RealFunction,
  radius: number,
): Equilibrium[] {
  const touchingZeros = findSignChanges(derivative, radius).filter(
    (y) => Math.abs(f(y)) < TOUCH_SHARE * Math.abs(f(y + PROBE_OFFSET)),
  );
  return [...findSignChanges(f, radius), ...touchingZeros]
    .sort((first, second) => second - first)
    .map((y) => ({ y: roundToStep(y, RESOLUTION), behavior: classifyEquilibrium(f, y) }));
}
