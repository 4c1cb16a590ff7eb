import { isLocalMeasure, MEASURE_NAMES } from './measure-names';
import type { Locale } from './schemas/common';
import type { SaleUnit } from './shopping/sale-amount';

/** The singular and the plural. A unit that is absent is written as its key. */
// biome-ignore format: a lookup table reads better as a paragraph
const UNIT_NAMES: Record<Locale, Partial<Record<SaleUnit, [string, string?]>>> = {
  fr: {
    tsp: ['c. à café'], tbsp: ['c. à soupe'], pinch: ['pincée', 'pincées'], clove: ['gousse', 'gousses'],
    bunch: ['botte', 'bottes'], sprig: ['brin', 'brins'], slice: ['tranche', 'tranches'],
    tin: ['boîte', 'boîtes'], sachet: ['sachet', 'sachets'],
  },
  en: {
    pinch: ['pinch', 'pinches'], clove: ['clove', 'cloves'], bunch: ['bunch', 'bunches'],
    sprig: ['sprig', 'sprigs'], slice: ['slice', 'slices'], tin: ['tin', 'tins'],
    sachet: ['sachet', 'sachets'],
  },
};

export const formatDecimal = (value: number, locale: Locale): string =>
  locale === 'fr' ? String(value).replace('.', ',') : String(value);

export const formatUnit = (unit: SaleUnit, quantity: number, locale: Locale): string => {
  const [singular, plural = singular] = isLocalMeasure(unit)
    ? MEASURE_NAMES[unit][locale]
    : (UNIT_NAMES[locale][unit] ?? [unit]);
  return (locale === 'fr' ? quantity >= 2 : quantity > 1) ? plural : singular;
};

export const formatQuantity = (
  { quantity, unit }: { quantity: number; unit: SaleUnit },
  locale: Locale,
  number: string = formatDecimal(quantity, locale),
): string => (unit === 'piece' ? number : `${number} ${formatUnit(unit, quantity, locale)}`);
