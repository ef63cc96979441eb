/** Returns the item at `index` modulo the length. `index` must not be negative. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} in an array of length ${items.length}`);
  }
  return item;
}
