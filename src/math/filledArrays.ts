/**
 * Creates an array for a loop to overwrite. On Hermes, concat() is a block copy, and overwriting an
 * element takes a quarter of the time of appending one or of filling a hole.
 */
export function createFilledArray<Item>(length: number, item: Item): Item[] {
  'worklet';
  let items = [item, item, item, item];
  while (items.length < length) {
    items = items.concat(items, items, items);
  }
  items.length = length;
  return items;
}

export function createZeros(length: number): number[] {
  'worklet';
  return createFilledArray(length, 0);
}
