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
const TOUCH_SHARE = 1e-3;
const PROBE_OFFSET = 1e-4;
const RADIUS_FACTOR = 10;
const MAX_RADIUS = 1e6;
/** The search stops widening at this count, as a periodic f has infinitely many zeros. */
const SUFFICIENT_COUNT = 4;

function findSignChanges(f: RealFunction, radius: number, extraYs: number[] = []): number[] {
  const spacing = (2 * radius) / INTERVAL_COUNT;
  // The irrational offset keeps round zeros off the ends of the intervals.
  const evenYs = listIndices(INTERVAL_COUNT + 2).map(
    (index) => -radius + (index - Math.SQRT1_2) * spacing,
  );
  const ys = [...evenYs, ...extraYs].sort((first, second) => first - second);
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

function findEquilibriaWithin(
  f: RealFunction,
  derivative: RealFunction,
  radius: number,
): Equilibrium[] {
  const turningYs = findSignChanges(derivative, radius);
  const getShare = (y: number): number => f(y) / f(y + PROBE_OFFSET);
  const touchingZeros = turningYs.filter((y) => Math.abs(getShare(y)) < TOUCH_SHARE);
  // A turning point separates two zeros that lie in one interval.
  const separatingYs = turningYs.filter((y) => getShare(y) >= TOUCH_SHARE);
  return [...findSignChanges(f, radius, separatingYs), ...touchingZeros]
    .map((y) => ({ y: roundToStep(y, RESOLUTION), behavior: classifyEquilibrium(f, y) }))
    .filter(({ y }) => Number.isFinite(f(y)));
}

/**
 * Finds isolated constant solutions of y′ = f(y), from the highest down. The search covers
 * |y| ≤ `minRadius` and then widens.
 */
export function findEquilibria(
  f: RealFunction,
  derivative: RealFunction,
  minRadius: number,
): Equilibrium[] {
  const equilibria = findEquilibriaWithin(f, derivative, minRadius);
  const isNew = ({ y }: Equilibrium): boolean =>
    equilibria.every((known) => Math.abs(known.y - y) > PROBE_OFFSET);
  let radius = minRadius;
  while (radius < MAX_RADIUS && equilibria.length < SUFFICIENT_COUNT) {
    const widerSearch = findEquilibriaWithin(f, derivative, RADIUS_FACTOR * radius);
    equilibria.push(...widerSearch.filter(({ y }) => Math.abs(y) > radius).filter(isNew));
    radius *= RADIUS_FACTOR;
  }
  return equilibria.sort((first, second) => second.y - first.y);
}
