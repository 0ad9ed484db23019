/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** The mulberry32 generator. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function pickRandom<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns a copy of `items` in random order, where a heavier item tends to come earlier. */
export function shuffleItems<Item>(
  items: readonly Item[],
  getRandom: RandomSource,
  getWeight: (item: Item) => number = () => 1
): Item[] {
  return items
    .map((item) => ({ item, key: getRandom() ** (1 / getWeight(item)) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}
