import { getCyclicItem } from './arrays';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns a copy of `items` in uniformly random order. */
export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function pickRandomItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return getCyclicItem(items, Math.floor(getRandom() * items.length));
}
