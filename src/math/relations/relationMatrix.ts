import { listIndices } from '../scalars';

/** Two element indices. */
export type Pair = [number, number];

/** `matrix[a][b]` is true when a is related to b. */
export type RelationMatrix = boolean[][];

export const PROPERTIES = ['reflexive', 'symmetric', 'antisymmetric', 'transitive'] as const;

export type Property = (typeof PROPERTIES)[number];

export interface CounterExample {
  presentPairs: Pair[];
  /** The pair that the property requires. Null for antisymmetry, which only forbids pairs. */
  missingPair: Pair | null;
}

/** A property holds if its counter-example is null. */
export type CounterExamples = Record<Property, CounterExample | null>;

export function createRelation(
  size: number,
  isRelated: (from: number, to: number) => boolean,
): RelationMatrix {
  const indices = listIndices(size);
  return indices.map((from) => indices.map((to) => isRelated(from, to)));
}

export function listIndexPairs(size: number): Pair[] {
  const indices = listIndices(size);
  return indices.flatMap((from) => indices.map((to): Pair => [from, to]));
}

export function listRelatedPairs(matrix: RelationMatrix): Pair[] {
  return listIndexPairs(matrix.length).filter(([from, to]) => matrix[from][to]);
}

function findIntransitiveChain(matrix: RelationMatrix, pairs: Pair[]): CounterExample | null {
  for (const pair of pairs) {
    const [from, middle] = pair;
    const to = matrix[middle].findIndex((isRelated, index) => isRelated && !matrix[from][index]);
    if (to !== -1) {
      return { presentPairs: [pair, [middle, to]], missingPair: [from, to] };
    }
  }
  return null;
}

function reversePair([from, to]: Pair): Pair {
  return [to, from];
}

export function findCounterExamples(matrix: RelationMatrix): CounterExamples {
  const pairs = listRelatedPairs(matrix);
  const loopless = matrix.findIndex((row, index) => !row[index]);
  const oneWayPair = pairs.find(([from, to]) => !matrix[to][from]);
  const twoWayPair = pairs.find(([from, to]) => from !== to && matrix[to][from]);
  return {
    reflexive: loopless === -1 ? null : { presentPairs: [], missingPair: [loopless, loopless] },
    symmetric: oneWayPair
      ? { presentPairs: [oneWayPair], missingPair: reversePair(oneWayPair) }
      : null,
    antisymmetric: twoWayPair
      ? { presentPairs: [twoWayPair, reversePair(twoWayPair)], missingPair: null }
      : null,
    transitive: findIntransitiveChain(matrix, pairs),
  };
}

/** `matrix` must be an equivalence relation. */
export function listEquivalenceClasses(matrix: RelationMatrix): number[][] {
  const indices = listIndices(matrix.length);
  const representatives = indices.filter((index) => matrix[index].indexOf(true) === index);
  return representatives.map((from) => indices.filter((to) => matrix[from][to]));
}

export function findIncomparablePair(matrix: RelationMatrix): Pair | null {
  return (
    listIndexPairs(matrix.length).find(([from, to]) => !matrix[from][to] && !matrix[to][from]) ??
    null
  );
}
