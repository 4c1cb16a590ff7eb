import * as z from 'zod/mini';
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
  quantity: z.nullable(z.number().check(z.positive())),
  unit: z.enum(UNITS),
  note: z.optional(localizedTextSchema),
  for_frying: z.optional(z.boolean()),
});

/** A line with its dictionary fields copied in, so that a stored recipe displays on its own. */
export const recipeIngredientSchema = z.extend(ingredientLineSchema, {
  name: localizedTextSchema,
  plural: z.optional(localizedTextSchema),
  category: z.enum(CATEGORIES),
});

const headerFields = {
  id: documentIdSchema,
  title: localizedTextSchema,
  aliases: z.array(z.string()),
  country: countryCodeSchema,
  dish_type: z.enum(DISH_TYPES),
  meal_slots: z.array(mealSchema),
  total_minutes: z.int().check(z.gte(1), z.lte(1440)),
  is_festive: z.boolean(),
  art: dishArtSchema,
  image_url: z.nullable(z.string()),
};

const derivedFields = {
  is_light: z.boolean(),
  diet_tags: z.array(z.enum(DIET_TAGS)),
  /** Incremented on every change. Caches and shopping lists compare it. */
  revision: z.int(),
};

/** The fields that an author writes. */
export const recipeContentSchema = z.object({
  ...headerFields,
  summary: localizedTextSchema,
  base_servings: z.int().check(z.gte(1), z.lte(50)),
  advance: z.nullable(
    z.object({ hours: z.number().check(z.positive()), text: localizedTextSchema }),
  ),
  source: z.string(),
  ingredients: z.array(ingredientLineSchema).check(z.minLength(1), z.maxLength(60)),
  steps: z.array(z.object({ text: localizedTextSchema })).check(z.minLength(1), z.maxLength(40)),
});

export const recipeSchema = z.extend(recipeContentSchema, {
  ...derivedFields,
  status: z.enum(RECIPE_STATUSES),
  ingredients: z.array(recipeIngredientSchema),
});

/** A recipe's entry in the catalogue index: enough to filter, search and display it in a list. */
export const recipeCardSchema = z.object({
  ...headerFields,
  ...derivedFields,
  advance_hours: z.number(),
  ingredient_keys: z.array(z.string()),
  /** A family recipe's lines that the dictionary does not know. */
  unchecked_names: z.optional(z.array(localizedTextSchema)),
});

export type RecipeStatus = (typeof RECIPE_STATUSES)[number];
export type IngredientLine = z.infer<typeof ingredientLineSchema>;
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;
export type RecipeContent = z.infer<typeof recipeContentSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeCard = z.infer<typeof recipeCardSchema>;

export const toRecipeCard = (recipe: Recipe): RecipeCard => {
  const uncheckedLines = recipe.ingredients.filter(({ key }) => key === UNKNOWN_INGREDIENT_KEY);
  return recipeCardSchema.parse({
    ...recipe,
    advance_hours: recipe.advance?.hours ?? 0,
    ingredient_keys: [...new Set(recipe.ingredients.map((line) => line.key))],
    ...(uncheckedLines.length > 0 && { unchecked_names: uncheckedLines.map(({ name }) => name) }),
  });
};
