/**
 * Repeats `seed`, which it may reuse, into an array for a loop to overwrite. On Hermes, concat() is
 * a block copy, and overwriting an element takes a quarter of the time of appending one.
 */
export function createFilledArray<Item>(length: number, seed: [Item, ...Item[]]): Item[] {
  'worklet';
  let items: Item[] = seed;
  while (items.length < length) {
    items = items.concat(items, items);
  }
  items.length = length;
  return items;
}

export function createZeros(length: number): number[] {
  'worklet';
  return createFilledArray(length, [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
}
