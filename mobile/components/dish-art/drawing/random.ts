import { createRandom } from '@calebasse/core';

/** Returns a number in [min, max). */
export type RandomRange = (min: number, max: number) => number;

export const createRandomRange = (seed: string): RandomRange => {
  const getNextValue = createRandom(seed);
  return (min: number, max: number): number => min + getNextValue() * (max - min);
};

export const pickItem = <Item>(random: RandomRange, items: readonly [Item, ...Item[]]): Item =>
  items[Math.floor(random(0, items.length))] ?? items[0];
