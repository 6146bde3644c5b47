import { listIndexPairs } from '../relations/relationMatrix';

export interface AxiomFailure {
  axiom: 'closure' | 'associativity' | 'identity' | 'inverses';
  /** The counter-example: a pair, a triple, nothing or one element, in the order of the axioms. */
  elements: number[];
}

/** Returns -1 if there is no two-sided identity. */
export function findIdentity(products: number[][]): number {
  return products.findIndex((row, candidate) =>
    row.every(
      (product, element) => product === element && products[element][candidate] === element,
    ),
  );
}

/** Returns the first group axiom that fails, or null for a group. */
export function findAxiomFailure(products: number[][]): AxiomFailure | null {
  const size = products.length;
  const pairs = listIndexPairs(size);
  const unclosedPair = pairs.find(([a, b]) => products[a][b] >= size);
  if (unclosedPair) {
    return { axiom: 'closure', elements: unclosedPair };
  }
  for (const [a, b] of pairs) {
    for (let c = 0; c < size; c += 1) {
      if (products[products[a][b]][c] !== products[a][products[b][c]]) {
        return { axiom: 'associativity', elements: [a, b, c] };
      }
    }
  }
  const identity = findIdentity(products);
  if (identity === -1) {
    return { axiom: 'identity', elements: [] };
  }
  // In a finite monoid, a right inverse is also a left inverse.
  const nonInvertible = products.findIndex((row) => !row.includes(identity));
  return nonInvertible === -1 ? null : { axiom: 'inverses', elements: [nonInvertible] };
}
