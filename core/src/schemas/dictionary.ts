import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import { CATEGORIES, DIET_TAGS, localizedTextSchema, UNITS } from './common';

export const ingredientKeySchema = z.string().regex(/^[a-z][a-z0-9_]{1,39}$/);

const aliasesSchema = z.array(z.string().min(1).max(80)).default([]);
const nutrientAmountSchema = z.number().min(0).max(910);

// biome-ignore format: a vocabulary reads better as a paragraph
export const SALE_UNITS = [
  'weight', 'volume', 'piece', 'head', 'bunch', 'tin', 'sachet', 'packet', 'jar', 'bottle',
  'seasoning',
] as const;

/** How a seller sells an ingredient. A `seasoning` is asked for by its name alone. */
const saleSchema = z
  .object({
    by: z.enum(SALE_UNITS),
    /** The smallest amount sold: grams by weight, millilitres by volume, else the grams in one. */
    size: z.number().positive().optional(),
    /** Large amounts are weighed, not counted. */
    bulk: z.boolean().optional(),
  })
  .strict();

export const ingredientSchema = z
  .object({
    key: ingredientKeySchema,
    category: z.enum(CATEGORIES),
    name: localizedTextSchema,
    plural: localizedTextSchema.optional(),
    aliases: aliasesSchema,
    /** What it is called at the market, by country. */
    local_names: z.record(countryCodeSchema, z.string().min(1).max(80)).default({}),
    unit: z.enum(['g', 'ml', 'piece', 'clove', 'bunch', 'tin', 'sachet']),
    grams: z.record(z.enum(UNITS), z.number().positive()).default({}),
    sold: saleSchema.optional(),
    edible: z.number().min(0).max(1).default(1),
    contains: z.array(z.enum(DIET_TAGS)).default([]),
    families: z.array(z.string()).default([]),
    /** What it is made of, or may be. It inherits their `contains` and `families`. */
    components: z.array(ingredientKeySchema).default([]),
    starch: z.boolean().default(false),
    staple: z.boolean().default(false),
    shopped: z.boolean().default(true),
    min_cook_minutes: z.number().int().positive().optional(),
    /** How to make it safe before it replaces a food that needs less cooking. */
    cook_first: localizedTextSchema.optional(),
    substitutes: z.array(ingredientKeySchema).default([]),
    /** Stand-ins that usually cost less and cook the same way, weight for weight. */
    cheaper: z.array(ingredientKeySchema).default([]),
    nutrients: z
      .object({
        source: z.string(),
        kcal: nutrientAmountSchema,
        protein: nutrientAmountSchema,
        fat: nutrientAmountSchema,
        carbohydrate: nutrientAmountSchema,
        estimate: z.boolean().optional(),
      })
      .strict(),
  })
  .strict();

/** For stored entries: what a later release adds is ignored, unless diets or safety depend on it. */
export const storedIngredientSchema = ingredientSchema.strip().extend({
  local_names: ingredientSchema.shape.local_names.catch({}),
  sold: saleSchema.strip().optional().catch(undefined),
  nutrients: ingredientSchema.shape.nutrients.strip(),
});

export const familySchema = z
  .object({
    key: ingredientKeySchema,
    name: localizedTextSchema,
    aliases: aliasesSchema,
    tags: z.array(z.enum(DIET_TAGS)).default([]),
  })
  .strict();

export type Sale = z.infer<typeof saleSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Family = z.infer<typeof familySchema>;

export interface DictionaryData {
  ingredients: Ingredient[];
  families: Family[];
}
