import { z } from 'zod/v3';
import { CATEGORIES, DIET_TAGS, localizedTextSchema, UNITS } from './common';

export const ingredientKeySchema = z.string().regex(/^[a-z][a-z0-9_]{1,39}$/);

const aliasesSchema = z.array(z.string().min(1).max(80)).default([]);
const nutrientAmountSchema = z.number().min(0).max(910);

export const ingredientSchema = z
  .object({
    key: ingredientKeySchema,
    category: z.enum(CATEGORIES),
    name: localizedTextSchema,
    plural: localizedTextSchema.optional(),
    aliases: aliasesSchema,
    unit: z.enum(['g', 'ml', 'piece', 'clove', 'bunch', 'tin', 'sachet']),
    grams: z.record(z.enum(UNITS), z.number().positive()).default({}),
    edible: z.number().min(0).max(1).default(1),
    contains: z.array(z.enum(DIET_TAGS)).default([]),
    families: z.array(z.string()).default([]),
    starch: z.boolean().default(false),
    staple: z.boolean().default(false),
    shopped: z.boolean().default(true),
    min_cook_minutes: z.number().int().positive().optional(),
    substitutes: z.array(ingredientKeySchema).default([]),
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

export const familySchema = z
  .object({
    key: ingredientKeySchema,
    name: localizedTextSchema,
    aliases: aliasesSchema,
    tags: z.array(z.enum(DIET_TAGS)).default([]),
  })
  .strict();

export const dictionaryDataSchema = z.object({
  ingredients: z.array(ingredientSchema),
  families: z.array(familySchema),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type Family = z.infer<typeof familySchema>;
export type DictionaryData = z.infer<typeof dictionaryDataSchema>;
