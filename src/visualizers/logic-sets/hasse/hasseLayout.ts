import { InputError } from '@/math/InputError';
import type { Pair } from '@/math/relations/relationMatrix';
import { listIndices, sumValues } from '@/math/scalars';

/** `offset` is horizontal. The elements of one level are at least 1 apart. */
export interface Position {
  level: number;
  offset: number;
}

interface LayeredGraph {
  levels: number[];
  covers: Pair[];
}

const MAX_LEVEL_COUNT = 10;
const MAX_LEVEL_SIZE = 10;
const MAX_SUBDIVIDED_LEVEL_SIZE = 7;
/** A longer chain leans, which leaves room for larger vertices. */
const MAX_UPRIGHT_CHAIN_LENGTH = 7;
const CHAIN_OFFSET_PER_LEVEL = 0.19;
const ORDERING_PASS_COUNT = 3;
/** By number of prime factors: the horizontal step for multiplying by each prime. */
const PRIME_DIRECTIONS: Record<number, number[]> = { 2: [-0.5, 0.5], 3: [-1, 1, 0] };

/** An element's level is the length of the longest chain below it. */
function listLevels(elementCount: number, covers: Pair[]): number[] {
  const levels = new Array<number>(elementCount).fill(0);
  for (let pass = 0; pass < elementCount; pass += 1) {
    for (const [lower, upper] of covers) {
      levels[upper] = Math.max(levels[upper], levels[lower] + 1);
    }
  }
  return levels;
}

function groupByLevel(levels: number[]): number[][] {
  const elements = listIndices(levels.length);
  return listIndices(Math.max(...levels) + 1).map((level) =>
    elements.filter((element) => levels[element] === level),
  );
}

/** Adds a dummy vertex on each level that an edge skips, which reserves space for that edge. */
function subdivideEdges(graph: LayeredGraph): LayeredGraph {
  const levels = [...graph.levels];
  const covers: Pair[] = [];
  for (const [lower, upper] of graph.covers) {
    let previous = lower;
    for (let level = levels[lower] + 1; level < levels[upper]; level += 1) {
      const dummy = levels.length;
      levels.push(level);
      covers.push([previous, dummy]);
      previous = dummy;
    }
    covers.push([previous, upper]);
  }
  return { levels, covers };
}

/** Reduces crossings by sorting each level by the mean offset of its elements' neighbours. */
function listOffsets({ levels, covers }: LayeredGraph): number[] {
  const rows = groupByLevel(levels);
  const offsets = new Array<number>(levels.length);
  function centerRow(row: number[]): void {
    row.forEach((element, index) => {
      offsets[element] = index - (row.length - 1) / 2;
    });
  }
  function getBarycenter(element: number): number {
    const neighborOffsets = covers
      .filter((pair) => pair.includes(element))
      .map(([lower, upper]) => offsets[lower === element ? upper : lower]);
    return neighborOffsets.length === 0
      ? offsets[element]
      : sumValues(neighborOffsets) / neighborOffsets.length;
  }
  rows.forEach(centerRow);
  for (let pass = 0; pass < ORDERING_PASS_COUNT; pass += 1) {
    for (const row of rows) {
      centerRow(row.sort((first, second) => getBarycenter(first) - getBarycenter(second)));
    }
  }
  return offsets;
}

function getMaxLevelSize(levels: number[]): number {
  return Math.max(...groupByLevel(levels).map((row) => row.length));
}

export function layOutByLevels(elementCount: number, covers: Pair[]): Position[] {
  const levels = listLevels(elementCount, covers);
  if (Math.max(...levels) >= MAX_LEVEL_COUNT || getMaxLevelSize(levels) > MAX_LEVEL_SIZE) {
    throw new InputError(
      `The diagram can be up to ${MAX_LEVEL_COUNT} elements tall and ${MAX_LEVEL_SIZE} wide`,
    );
  }
  const isChain = getMaxLevelSize(levels) === 1;
  if (isChain && elementCount > MAX_UPRIGHT_CHAIN_LENGTH) {
    return levels.map((level) => ({ level, offset: level * CHAIN_OFFSET_PER_LEVEL }));
  }
  const subdivided = subdivideEdges({ levels, covers });
  const canSubdivide = getMaxLevelSize(subdivided.levels) <= MAX_SUBDIVIDED_LEVEL_SIZE;
  const offsets = listOffsets(canSubdivide ? subdivided : { levels, covers });
  return levels.map((level, element) => ({ level, offset: offsets[element] }));
}

function getExponent(integer: number, prime: number): number {
  return integer % prime === 0 ? 1 + getExponent(integer / prime, prime) : 0;
}

/** Gives each of two or three primes its own direction, so that the lattice is a grid or a box. */
export function layOutDivisors(divisors: number[], covers: Pair[]): Position[] {
  const positions = layOutByLevels(divisors.length, covers);
  const top = divisors[divisors.length - 1];
  // The vertical direction is last. Its prime must have exponent 1, or two divisors would coincide.
  const primes = divisors
    .filter((_, index) => positions[index].level === 1)
    .sort((first, second) => getExponent(top, second) - getExponent(top, first));
  const directions = PRIME_DIRECTIONS[primes.length];
  if (!directions) {
    return positions;
  }
  return divisors.map((divisor, index) => ({
    level: positions[index].level,
    offset: sumValues(
      primes.map((prime, primeIndex) => directions[primeIndex] * getExponent(divisor, prime)),
    ),
  }));
}
