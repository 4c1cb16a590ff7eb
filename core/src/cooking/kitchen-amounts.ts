import { type Amount, roundQuantity } from '../quantities';
import type { Unit } from '../schemas/common';
import type { RecipeIngredient } from '../schemas/recipe';

/** What to do about an amount that cannot be measured as it is written. */
export type MeasuringHint =
  | { kind: 'whole'; count: number }
  | { kind: 'beaten'; count: number; amount: Amount }
  | { kind: 'little' | 'small_piece' };

const METRIC_UNITS: readonly Unit[] = ['g', 'kg', 'ml', 'l'];
const FRACTION_GLYPHS: [number, string][] = [
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];
/** Lets a stored 0.33 or 0.67 be a third. */
const FRACTION_TOLERANCE = 0.005;
/** From here, two significant figures leave no fraction. */
const MAX_FRACTIONAL_QUANTITY = 10;

const TABLESPOONS_PER_EGG: Record<string, number> = { egg: 3, egg_white: 2, egg_yolk: 1 };
const TEASPOONS_PER_TABLESPOON = 3;
/** Rounding eggs by more than this share would change a dough or a batter. */
const MAX_EGG_ROUNDING = 0.25;
const MIN_MEASURABLE_QUANTITY = 0.2;
const INDIVISIBLE_UNITS: readonly Unit[] = ['pinch', 'sprig'];
// biome-ignore format: a vocabulary reads better as a paragraph
const INDIVISIBLE_KEYS = [
  'bay_leaf', 'bird_chilli', 'bouquet_garni', 'brick_pastry', 'burger_bun', 'calabash_nutmeg',
  'country_onion', 'mastic', 'rice_paper', 'selim_pepper', 'star_anise', 'tortilla',
];

/** Returns "⅔" or "1½", or `null` for a metric amount or one that is no such fraction. */
export const formatKitchenFraction = ({ quantity, unit }: Amount): string | null => {
  if (METRIC_UNITS.includes(unit) || quantity >= MAX_FRACTIONAL_QUANTITY) return null;
  const whole = Math.floor(quantity);
  const [, glyph] =
    FRACTION_GLYPHS.find(
      ([fraction]) => Math.abs(quantity - whole - fraction) < FRACTION_TOLERANCE,
    ) ?? [];
  return glyph ? `${whole || ''}${glyph}` : null;
};

const findEggHint = (quantity: number, tablespoonsPerEgg: number): MeasuringHint => {
  const count = Math.round(quantity);
  if (Math.abs(count - quantity) <= quantity * MAX_EGG_ROUNDING) return { kind: 'whole', count };
  const tablespoons = quantity * tablespoonsPerEgg;
  const amount: Amount =
    tablespoons >= 1
      ? { quantity: Math.round(tablespoons * 2) / 2, unit: 'tbsp' }
      : { quantity: Math.max(1, Math.round(tablespoons * TEASPOONS_PER_TABLESPOON)), unit: 'tsp' };
  return { kind: 'beaten', count: Math.ceil(quantity), amount };
};

export const findMeasuringHint = ({
  key,
  quantity,
  unit,
}: RecipeIngredient): MeasuringHint | null => {
  if (quantity === null || Number.isInteger(roundQuantity(quantity))) return null;
  const tablespoonsPerEgg = TABLESPOONS_PER_EGG[key];
  if (unit === 'piece' && tablespoonsPerEgg) return findEggHint(quantity, tablespoonsPerEgg);
  if (INDIVISIBLE_UNITS.includes(unit) || (unit === 'piece' && INDIVISIBLE_KEYS.includes(key)))
    return { kind: 'whole', count: Math.max(1, Math.round(quantity)) };
  if (quantity >= MIN_MEASURABLE_QUANTITY || METRIC_UNITS.includes(unit)) return null;
  return { kind: unit === 'piece' ? 'small_piece' : 'little' };
};
