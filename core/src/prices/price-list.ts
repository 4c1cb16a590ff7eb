import sumBy from 'lodash/sumBy.js';
import { z } from 'zod/v3';
import { toLocalDate } from '../calendar';
import type { Dictionary } from '../dictionary';
import type { Unit } from '../schemas/common';
import type { ListRecord } from '../shopping/merge-entries';
import { getGramsPerUnit } from '../units';
import { type Kitchen, listCookedParts } from '../week/cooked-meal';
import type { Slot } from '../week/slot';

/** `prices/{country}`: groups of prices per kilogram as bought, by ingredient key. */
export const countryPricesSchema = z.array(
  z.object({
    source: z.enum(['observed', 'estimate']),
    /** `YYYY-MM`. */
    month: z.string(),
    prices: z.record(z.string(), z.number()),
  }),
);

/** What a phone stores of `prices/{country}`. */
export const versionedPricesSchema = z.object({ version: z.number(), groups: countryPricesSchema });

export type VersionedPrices = z.infer<typeof versionedPricesSchema>;
export type CountryPrices = z.infer<typeof countryPricesSchema>;

export interface Price {
  perKilogram: number;
  source: 'household' | CountryPrices[number]['source'];
  month: string;
}

export type PriceList = ReadonlyMap<string, Price>;

/** The household's latest price wins over the country's. */
export const createPriceList = (
  country: string,
  countryPrices: CountryPrices,
  record?: ListRecord,
): PriceList => {
  const list = new Map<string, Price>();
  for (const { source, month, prices } of countryPrices) {
    for (const [key, perKilogram] of Object.entries(prices))
      list.set(key, { perKilogram, source, month });
  }
  for (const paid of record?.paidPrices.values() ?? []) {
    if (paid.country !== country || paid.per_kilogram === null) continue;
    const month = toLocalDate(new Date(paid.paidAt)).slice(0, 'YYYY-MM'.length);
    list.set(paid.key, { perKilogram: paid.per_kilogram, source: 'household', month });
  }
  return list;
};

interface MeasuredFood {
  key: string | null;
  quantity: number | null;
  unit: Unit;
}

/** `null` when the food cannot be weighed in that unit. */
export const getKilograms = (
  { key, quantity, unit }: MeasuredFood,
  dictionary: Dictionary,
): number | null => {
  const ingredient = dictionary.ingredientsByKey.get(key ?? '');
  const gramsPerUnit = ingredient && getGramsPerUnit(ingredient, unit);
  return gramsPerUnit ? ((quantity ?? 0) * gramsPerUnit) / 1000 : null;
};

/** Counts the amount used, so a spoonful does not cost a jar. `null` when it has no price. */
export const estimateCost = (
  food: MeasuredFood,
  prices: PriceList,
  dictionary: Dictionary,
): number | null => {
  const price = prices.get(food.key ?? '');
  const kilograms = getKilograms(food, dictionary);
  return price && kilograms !== null ? kilograms * price.perKilogram : null;
};

/** The cost of what is cooked at these meals. Foods with no price add nothing. */
export const estimateMealsCost = (
  slots: readonly Slot[],
  kitchen: Kitchen,
  prices: PriceList,
): number =>
  sumBy(
    slots.flatMap((slot) => listCookedParts(slot, kitchen)).flatMap(({ lines }) => lines),
    (line) => estimateCost(line, prices, kitchen.dictionary) ?? 0,
  );
