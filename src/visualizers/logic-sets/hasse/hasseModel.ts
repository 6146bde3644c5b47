import { z } from 'zod';

import { countDownSets, type DownSetCounts } from '@/math/relations/countDownSets';
import {
  analyzeLattice,
  listMinimalElements,
  listUpperBounds,
  reverseOrder,
  type LatticeAnalysis,
} from '@/math/relations/lattices';
import { parseIntegerElements } from '@/math/relations/parseElements';
import {
  createDivisibilityPoset,
  createPosetFromChains,
  createSubsetPoset,
  listCoveringPairs,
  listDivisors,
  MAX_POSET_SIZE,
  parseChains,
  type Poset,
} from '@/math/relations/posets';
import {
  findIncomparablePair,
  type Pair,
  type RelationMatrix,
} from '@/math/relations/relationMatrix';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { layOutByLevels, layOutDivisors, type Position } from './hasseLayout';

export const hasseSchema = z.object({
  source: z.enum(['divisors', 'subsets', 'numbers', 'chains']),
  numbers: z.string(),
  chains: z.string(),
  /** The names of the last two elements tapped, the latest last. */
  selectedNames: z.array(z.string()).max(2),
});

export type HasseData = z.infer<typeof hasseSchema>;

export interface PairBounds {
  all: number[];
  /** The minimal upper or maximal lower bounds. A single one is the join or the meet. */
  closest: number[];
}

export interface HasseDiagram extends Poset, LatticeAnalysis {
  covers: Pair[];
  positions: Position[];
  counts: DownSetCounts | null;
  selectedPair: Pair;
  upperBounds: PairBounds;
  lowerBounds: PairBounds;
}

export type HasseState = State<HasseData>;
export type HasseProblem = Problem<HasseData, HasseDiagram>;

export function parsePositiveIntegers(source: string): number[] {
  return parseIntegerElements(source, MAX_POSET_SIZE, 1).sort((first, second) => first - second);
}

function createPoset({ values, data }: HasseState): Poset {
  switch (data.source) {
    case 'divisors':
      return createDivisibilityPoset(listDivisors(values.n));
    case 'subsets':
      return createSubsetPoset(values.letterCount);
    case 'numbers':
      return createDivisibilityPoset(parsePositiveIntegers(data.numbers));
    case 'chains':
      return createPosetFromChains(parseChains(data.chains));
  }
}

/** Pass the reversed `order` for lower bounds. */
export function findPairBounds(order: RelationMatrix, pair: Pair): PairBounds {
  const all = listUpperBounds(order, pair);
  return { all, closest: listMinimalElements(order, all) };
}

/** Without two tapped elements, prefers a pair with no join or meet, then an incomparable pair. */
function chooseSelectedPair(
  { names, order }: Poset,
  selectedNames: string[],
  counterExample: Pair | null,
): Pair {
  const indices = selectedNames.map((name) => names.indexOf(name)).filter((index) => index !== -1);
  if (indices.length === 2) {
    return [indices[0], indices[1]];
  }
  return counterExample ?? findIncomparablePair(order) ?? [0, names.length - 1];
}

export function prepareHasseDiagram(state: HasseState): HasseDiagram {
  const poset = createPoset(state);
  const { names, order } = poset;
  const covers = listCoveringPairs(order);
  const analysis = analyzeLattice(order);
  const selectedPair = chooseSelectedPair(poset, state.data.selectedNames, analysis.counterExample);
  return {
    ...poset,
    ...analysis,
    covers,
    positions:
      state.data.source === 'divisors'
        ? layOutDivisors(names.map(Number), covers)
        : layOutByLevels(names.length, covers),
    counts: countDownSets(order),
    selectedPair,
    upperBounds: findPairBounds(order, selectedPair),
    lowerBounds: findPairBounds(reverseOrder(order), selectedPair),
  };
}
