import { z } from 'zod/v3';

export const LOCALES = ['fr', 'en'] as const;
export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export const DIET_FLAGS = ['vegetarian', 'no_pork', 'no_fish', 'no_nuts', 'light'] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const DISH_TYPES = [
  'breakfast', 'starter', 'main', 'side', 'soup', 'snack', 'dessert', 'drink',
] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const CATEGORIES = [
  'produce', 'meat_fish', 'grains_starch', 'dairy_eggs', 'spices_condiments', 'oils', 'canned_dry',
  'other',
] as const;

/** A tag means "contains". */
// biome-ignore format: a vocabulary reads better as a paragraph
export const DIET_TAGS = [
  'meat', 'pork', 'fish', 'shellfish', 'peanut', 'tree_nut', 'egg', 'milk', 'gluten', 'sesame',
  'alcohol',
] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const STANDARD_UNITS = [
  'g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'pinch', 'piece', 'clove', 'bunch', 'sprig', 'slice', 'tin',
  'sachet',
] as const;

/** Local measures that a seller can be asked for. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const MARKET_MEASURES = [
  'heap', 'jar', 'derica', 'mudu', 'congo', 'olonka', 'gorogoro', 'milk_tin', 'margarine_tin',
  'bucket', 'bag', 'packet', 'bottle', 'head', 'ball', 'wrap', 'chunk', 'fillet', 'stick',
  'stalk', 'glass', 'bowl', 'ladle', 'handful', 'sakombi',
] as const;

/** Measures of no fixed size. They are kept as written: scaled and summed, but not converted. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const LOCAL_MEASURES = [
  ...MARKET_MEASURES,
  'tea_glass', 'teacup', 'cooking_spoon', 'spoon', 'cube', 'leaf', 'knob', 'drop', 'dash',
  'thumb', 'cm', 'cap', 'measure', 'beaker', 'mug',
] as const;

export const UNITS = [...STANDARD_UNITS, ...LOCAL_MEASURES] as const;

export const APPETITES = ['small', 'normal', 'large'] as const;

/** Keys of ingredient families, in the order in which they name a meal that holds several. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const STARCH_GROUPS = [
  'rice', 'millet', 'couscous', 'pasta', 'bread', 'maize', 'sorghum', 'plantain', 'yam', 'cassava',
  'potato',
] as const;

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const localeSchema = z.enum(LOCALES);
export const mealSchema = z.enum(MEALS);
export const daySchema = z.number().int().min(0).max(6);
export const servingsSchema = z.number().int().min(MIN_SERVINGS).max(MAX_SERVINGS);

/** One Firestore path segment. The first character excludes the reserved `__name__` form. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,159}$/);

export const localizedTextSchema = z.object({
  fr: z.string().max(2000).default(''),
  en: z.string().max(2000).default(''),
});

export type Locale = (typeof LOCALES)[number];
export type Meal = (typeof MEALS)[number];
export type DishType = (typeof DISH_TYPES)[number];
export type Category = (typeof CATEGORIES)[number];
export type DietFlag = (typeof DIET_FLAGS)[number];
export type DietTag = (typeof DIET_TAGS)[number];
export type Appetite = (typeof APPETITES)[number];
export type StarchGroup = (typeof STARCH_GROUPS)[number];
export type Unit = (typeof UNITS)[number];
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.string().email());
