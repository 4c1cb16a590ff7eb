import { estimateMealsCost, type Slot } from '@calebasse/core';
import { useKitchen } from '../week/use-kitchen';
import { type Prices, usePrices } from './use-prices';

export type MealCosts = Prices & { getCost: (slots: readonly Slot[]) => number };

/** `null` unless the country's prices are known: a total of a few foods would mislead. */
export const useMealCosts = (): MealCosts | null => {
  const prices = usePrices();
  const { kitchen } = useKitchen();
  if (!prices?.isComplete || !kitchen) return null;
  return { ...prices, getCost: (slots) => estimateMealsCost(slots, kitchen, prices.list) };
};
