/** Returns a number in [0, 1). */
export type Random = () => number;

/** 32-bit FNV-1a. Shard assignment depends on it, so its output must never change. */
export const hashText = (text: string): number => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
};

/** A deterministic generator: a Weyl sequence passed through an integer mixer. */
export const createRandom = (seed: string): Random => {
  let state = hashText(seed);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    const firstMix = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const secondMix = Math.imul(firstMix ^ (firstMix >>> 15), 0x735a2d97);
    return ((secondMix ^ (secondMix >>> 15)) >>> 0) / 2 ** 32;
  };
};

/** Picks one item with a probability proportional to its weight; `undefined` if there is none. */
export const pickWeighted = <Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random,
): Item | undefined => {
  const weights = items.map(getWeight);
  let remainingWeight = random() * weights.reduce((total, weight) => total + weight, 0);
  for (const [index, weight] of weights.entries()) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return items[index];
  }
  return items[items.length - 1];
};

/** Picks up to `count` different items, each with a probability that follows its weight. */
export const sampleWeighted = <Item extends { weight: number }>(
  items: Item[],
  count: number,
  random: Random,
): Item[] =>
  items.length <= count
    ? items
    : items
        .map((item) => ({ item, rank: Math.log(random()) / item.weight }))
        .sort((first, second) => second.rank - first.rank)
        .slice(0, count)
        .map(({ item }) => item);
