import { InputError } from '../InputError';
import { isRegionInside, listIntersections } from '../logic/inclusionExclusion';
import { addLoops, computeTransitiveClosure } from './closures';
import { parseElementName } from './parseElements';
import { createRelationFromPairs, PAIR_PATTERN, type NamedPair } from './parseRelation';
import {
  createRelation,
  findCounterExamples,
  listRelatedPairs,
  type Pair,
  type RelationMatrix,
} from './relationMatrix';

export interface Poset {
  names: string[];
  /** `order[a][b]` is true when a ≤ b. */
  order: RelationMatrix;
}

export const MAX_POSET_SIZE = 24;

const SUBSET_LETTERS = ['a', 'b', 'c', 'd'];

function checkPosetSize(size: number): void {
  if (size > MAX_POSET_SIZE) {
    throw new InputError(`That gives ${size} elements, and the limit is ${MAX_POSET_SIZE}`);
  }
}

export function listDivisors(integer: number): number[] {
  const divisors = new Set<number>();
  for (let divisor = 1; divisor * divisor <= integer; divisor += 1) {
    if (integer % divisor === 0) {
      divisors.add(divisor).add(integer / divisor);
    }
  }
  return [...divisors].sort((first, second) => first - second);
}

export function createDivisibilityPoset(integers: number[]): Poset {
  checkPosetSize(integers.length);
  return {
    names: integers.map(String),
    order: createRelation(
      integers.length,
      (lower, upper) => integers[upper] % integers[lower] === 0,
    ),
  };
}

export function createSubsetPoset(letterCount: number): Poset {
  const subsets = ['', ...listIntersections(SUBSET_LETTERS.slice(0, letterCount))];
  return {
    names: subsets.map((subset) => subset || '∅'),
    order: createRelation(subsets.length, (lower, upper) =>
      isRegionInside(subsets[upper], subsets[lower]),
    ),
  };
}

/** Parses chains such as "a < b < d, a < c, e". A pair (a, b) also means a ≤ b. */
export function parseChains(source: string): string[][] {
  const chains = source
    .replace(PAIR_PATTERN, '$1<$2,')
    .split(/[,;{}]/)
    .filter((chain) => chain.trim() !== '');
  if (chains.length === 0) {
    throw new InputError('Enter an order, such as a < b, a < c');
  }
  return chains.map((chain) => chain.split(/<=|[<≤]/).map(parseElementName));
}

/** Returns the smallest partial order that contains `chains`. Throws an InputError for a cycle. */
export function createPosetFromChains(chains: string[][]): Poset {
  const names = [...new Set(chains.flat())];
  checkPosetSize(names.length);
  const pairs = chains.flatMap((chain) =>
    chain.slice(1).map((upper, index): NamedPair => [chain[index], upper]),
  );
  const order = computeTransitiveClosure(addLoops(createRelationFromPairs(names, pairs)));
  const { antisymmetric } = findCounterExamples(order);
  if (antisymmetric) {
    const [first, second] = antisymmetric.presentPairs[0];
    throw new InputError(
      `Not a partial order: ${names[first]} and ${names[second]} are each below the other`,
    );
  }
  return { names, order };
}

/** Lists the [lower, upper] pairs with no element between them: the edges of a Hasse diagram. */
export function listCoveringPairs(order: RelationMatrix): Pair[] {
  return listRelatedPairs(order).filter(([lower, upper]) => {
    const interval = order[lower].filter((isAbove, middle) => isAbove && order[middle][upper]);
    return interval.length === 2;
  });
}
