import * as z from 'zod/mini';
import { CATEGORIES, DIET_TAGS, localizedTextSchema, UNITS } from './common';

export const ingredientKeySchema = z.string().check(z.regex(/^[a-z][a-z0-9_]{1,39}$/));

const aliasesSchema = z._default(z.array(z.string().check(z.minLength(1), z.maxLength(80))), []);
const nutrientAmountSchema = z.number().check(z.gte(0), z.lte(910));

export const ingredientSchema = z.strictObject({
  key: ingredientKeySchema,
  category: z.enum(CATEGORIES),
  name: localizedTextSchema,
  plural: z.optional(localizedTextSchema),
  aliases: aliasesSchema,
  unit: z.enum(['g', 'ml', 'piece', 'clove', 'bunch', 'tin', 'sachet']),
  grams: z._default(z.partialRecord(z.enum(UNITS), z.number().check(z.positive())), {}),
  edible: z._default(z.number().check(z.gte(0), z.lte(1)), 1),
  contains: z._default(z.array(z.enum(DIET_TAGS)), []),
  families: z._default(z.array(z.string()), []),
  starch: z._default(z.boolean(), false),
  staple: z._default(z.boolean(), false),
  shopped: z._default(z.boolean(), true),
  min_cook_minutes: z.optional(z.int().check(z.positive())),
  substitutes: z._default(z.array(ingredientKeySchema), []),
  nutrients: z.strictObject({
    source: z.string(),
    kcal: nutrientAmountSchema,
    protein: nutrientAmountSchema,
    fat: nutrientAmountSchema,
    carbohydrate: nutrientAmountSchema,
    estimate: z.optional(z.boolean()),
  }),
});

export const familySchema = z.strictObject({
  key: ingredientKeySchema,
  name: localizedTextSchema,
  aliases: aliasesSchema,
  tags: z._default(z.array(z.enum(DIET_TAGS)), []),
});

export const dictionaryDataSchema = z.object({
  ingredients: z.array(ingredientSchema),
  families: z.array(familySchema),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type Family = z.infer<typeof familySchema>;
export type DictionaryData = z.infer<typeof dictionaryDataSchema>;
