export function removeItemAt<Item>(items: readonly Item[], removedIndex: number): Item[] {
  'worklet';
  return items.filter((_, index) => index !== removedIndex);
}
