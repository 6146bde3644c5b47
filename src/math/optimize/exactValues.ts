import Fraction from 'fraction.js';

import { sumFractions } from '../linear/exactMatrix';

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);

export function sumProducts(first: Fraction[], second: Fraction[]): Fraction {
  return sumFractions(first.map((value, index) => value.mul(second[index])));
}

/** Lists, in their original order, the items that tie for the least key. */
export function listMinima<Item>(items: Item[], getKey: (item: Item) => Fraction): Item[] {
  const keys = items.map(getKey);
  const minKey = keys.reduce((least, key) => (key.lt(least) ? key : least), keys[0]);
  return items.filter((_, index) => keys[index].equals(minKey));
}

/** `values` must not be empty. */
export function findMinimum(values: Fraction[]): Fraction {
  return listMinima(values, (value) => value)[0];
}
