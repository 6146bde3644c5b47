import { listIndices } from '../scalars';
import { createRelation, listIndexPairs, type Pair, type RelationMatrix } from './relationMatrix';

/** The join or the meet of each pair of elements, or null where it does not exist. */
type BoundTable = (number | null)[][];

export interface LatticeAnalysis {
  joins: BoundTable;
  meets: BoundTable;
  minimalElements: number[];
  maximalElements: number[];
  /** The complements of each element. All are empty unless there is a top and a bottom. */
  complements: number[][];
  /** A pair with no join or no meet. Null for a lattice. */
  counterExample: Pair | null;
  /** An (a, b, c) of a lattice with a ∧ (b ∨ c) ≠ (a ∧ b) ∨ (a ∧ c). */
  nonDistributiveTriple: number[] | null;
}

export function reverseOrder(order: RelationMatrix): RelationMatrix {
  return createRelation(order.length, (lower, upper) => order[upper][lower]);
}

export function listUpperBounds(order: RelationMatrix, [first, second]: Pair): number[] {
  return listIndices(order.length).filter((bound) => order[first][bound] && order[second][bound]);
}

export function listMinimalElements(order: RelationMatrix, elements: number[]): number[] {
  return elements.filter(
    (upper) => !elements.some((lower) => lower !== upper && order[lower][upper]),
  );
}

function buildJoinTable(order: RelationMatrix): BoundTable {
  const elements = listIndices(order.length);
  function findJoin(pair: Pair): number | null {
    const bounds = listUpperBounds(order, pair);
    return bounds.find((lower) => bounds.every((upper) => order[lower][upper])) ?? null;
  }
  return elements.map((first) => elements.map((second) => findJoin([first, second])));
}

function isTableComplete(table: BoundTable): table is number[][] {
  return table.every((row) => !row.includes(null));
}

function findNonDistributiveTriple(joins: number[][], meets: number[][]): number[] | null {
  for (const [a, b] of listIndexPairs(joins.length)) {
    for (let c = b + 1; c < joins.length; c += 1) {
      if (meets[a][joins[b][c]] !== joins[meets[a][b]][meets[a][c]]) {
        return [a, b, c];
      }
    }
  }
  return null;
}

export function analyzeLattice(order: RelationMatrix): LatticeAnalysis {
  const elements = listIndices(order.length);
  const dualOrder = reverseOrder(order);
  const joins = buildJoinTable(order);
  const meets = buildJoinTable(dualOrder);
  const minimalElements = listMinimalElements(order, elements);
  const maximalElements = listMinimalElements(dualOrder, elements);
  const isBounded = minimalElements.length === 1 && maximalElements.length === 1;
  const isLattice = isTableComplete(joins) && isTableComplete(meets);
  const areComplements = (first: number, second: number): boolean =>
    isBounded &&
    joins[first][second] === maximalElements[0] &&
    meets[first][second] === minimalElements[0];
  const lacksBound = ([first, second]: Pair): boolean =>
    joins[first][second] === null || meets[first][second] === null;
  return {
    joins,
    meets,
    minimalElements,
    maximalElements,
    complements: elements.map((first) =>
      elements.filter((second) => areComplements(first, second)),
    ),
    counterExample: listIndexPairs(order.length).find(lacksBound) ?? null,
    nonDistributiveTriple: isLattice ? findNonDistributiveTriple(joins, meets) : null,
  };
}
