import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import {
  CATEGORIES,
  DIET_TAGS,
  DISH_TYPES,
  documentIdSchema,
  localizedTextSchema,
  mealSchema,
  UNITS,
} from './common';
import { dishArtSchema } from './dish-art';
import { recipeFactsSchema } from './recipe-facts';

export const CATALOGUE_SOURCE = 'Calebasse catalogue, model-written, not kitchen-tested';
export const RECIPE_STATUSES = ['draft', 'verified', 'retired'] as const;

/** No catalogue id starts with it: those start with a two-letter country code or a digest. */
export const FAMILY_RECIPE_PREFIX = 'own-';
/** The key of a family recipe's line that the dictionary does not know. */
export const UNKNOWN_INGREDIENT_KEY = '';

export const isFamilyRecipeId = (id: string): boolean => id.startsWith(FAMILY_RECIPE_PREFIX);

export const ingredientLineSchema = z.object({
  key: z.string(),
  /** `null` means "to taste". */
  quantity: z.number().positive().nullable(),
  unit: z.enum(UNITS),
  note: localizedTextSchema.optional(),
  for_frying: z.boolean().optional(),
  /** Can be left out or served aside. It still counts for diets and dislikes. */
  optional: z.boolean().optional(),
  for_starch: z.boolean().optional(),
});

export const stepSchema = z.object({
  text: localizedTextSchema,
  for_starch: z.boolean().optional(),
});

/** A line with its dictionary fields copied in, so that a stored recipe displays on its own. */
const recipeIngredientSchema = ingredientLineSchema.extend({
  name: localizedTextSchema,
  plural: localizedTextSchema.optional(),
  category: z.enum(CATEGORIES),
});

const headerFields = {
  id: documentIdSchema,
  title: localizedTextSchema,
  aliases: z.array(z.string()),
  country: countryCodeSchema,
  dish_type: z.enum(DISH_TYPES),
  meal_slots: z.array(mealSchema),
  total_minutes: z.number().int().min(1).max(1440),
  is_festive: z.boolean(),
  art: dishArtSchema,
  image_url: z.string().nullable(),
  ...recipeFactsSchema.shape,
};

const derivedFields = {
  is_light: z.boolean(),
  diet_tags: z.array(z.enum(DIET_TAGS)),
  /** Incremented on every change. Caches and shopping lists compare it. */
  revision: z.number().int(),
};

/** The fields that an author writes. */
export const recipeContentSchema = z.object({
  ...headerFields,
  summary: localizedTextSchema,
  base_servings: z.number().int().min(1).max(50),
  advance: z.object({ hours: z.number().positive(), text: localizedTextSchema }).nullable(),
  source: z.string(),
  ingredients: z.array(ingredientLineSchema).min(1).max(60),
  steps: z.array(stepSchema).min(1).max(40),
});

export const recipeSchema = recipeContentSchema.extend({
  ...derivedFields,
  status: z.enum(RECIPE_STATUSES),
  ingredients: z.array(recipeIngredientSchema),
  /** The allergens and meats that a family recipe names in its steps and not in its lines. */
  unlisted_names: z.array(z.string()).optional(),
});

/** A recipe's entry in the catalogue index: enough to filter, search and display it in a list. */
export const recipeCardSchema = z.object({
  ...headerFields,
  ...derivedFields,
  advance_hours: z.number(),
  ingredient_keys: z.array(z.string()),
  /** The keys whose every line is optional. */
  optional_keys: z.array(z.string()).default([]),
  /** The keys whose every line belongs to the starch part. */
  starch_keys: z.array(z.string()).default([]),
  /** A family recipe's lines that the dictionary does not know, and its `unlisted_names`. */
  unchecked_names: z.array(localizedTextSchema).optional(),
});

export type RecipeStatus = (typeof RECIPE_STATUSES)[number];
export type IngredientLine = z.infer<typeof ingredientLineSchema>;
export type RecipeStep = z.infer<typeof stepSchema>;
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;
export type RecipeContent = z.infer<typeof recipeContentSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeCard = z.infer<typeof recipeCardSchema>;

export const toRecipeCard = (recipe: Recipe): RecipeCard => {
  const uncheckedNames = [
    ...recipe.ingredients
      .filter(({ key }) => key === UNKNOWN_INGREDIENT_KEY)
      .map(({ name }) => name),
    ...(recipe.unlisted_names ?? []).map((name) => ({ fr: name, en: name })),
  ];
  const keys = [...new Set(recipe.ingredients.map((line) => line.key))];
  const listMarkedKeys = (marker: 'optional' | 'for_starch'): string[] =>
    keys.filter((key) => recipe.ingredients.every((line) => line.key !== key || line[marker]));
  return recipeCardSchema.parse({
    ...recipe,
    advance_hours: recipe.advance?.hours ?? 0,
    ingredient_keys: keys,
    optional_keys: listMarkedKeys('optional'),
    starch_keys: listMarkedKeys('for_starch'),
    ...(uncheckedNames.length > 0 && { unchecked_names: uncheckedNames }),
  });
};
