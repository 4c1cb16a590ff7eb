import { z } from 'zod/v3';
import { type Ingredient, ingredientSchema } from '../schemas/dictionary';
import { splitAsciiWords } from '../text';

const MAX_KEY_LENGTH = 40;

const fields = ingredientSchema.shape;
const nutrientSchema = fields.nutrients.shape.kcal;
const weightSchema = z.number().positive().nullable();

const createKey = (name: string): string =>
  splitAsciiWords(name)
    .join('_')
    .replace(/^[\d_]+/, '')
    .slice(0, MAX_KEY_LENGTH);

const nameSchema = z
  .string()
  .trim()
  .refine((name) => fields.key.safeParse(createKey(name)).success);

/** What an editor fills in to add a dictionary entry. */
export const entryFormSchema = z.object({
  name: z.object({ fr: nameSchema, en: nameSchema }),
  plural: z.object({ fr: z.string().trim(), en: z.string().trim() }),
  aliases: z.array(z.string().trim().max(80)),
  category: fields.category,
  unit: fields.unit,
  unitGrams: weightSchema,
  spoonGrams: weightSchema,
  contains: fields.contains,
  families: fields.families,
  starch: z.boolean(),
  minCookMinutes: z.number().int().positive().nullable(),
  kcal: nutrientSchema,
  protein: nutrientSchema,
  fat: nutrientSchema,
  carbohydrate: nutrientSchema,
});

export type EntryForm = z.output<typeof entryFormSchema>;

export const createIngredient = (form: EntryForm): Ingredient => {
  const { name, plural, unit, unitGrams, spoonGrams, contains, minCookMinutes } = form;
  const { kcal, protein, fat, carbohydrate } = form;
  return ingredientSchema.parse({
    key: createKey(name.en),
    name,
    ...((plural.fr || plural.en) && {
      plural: { fr: plural.fr || name.fr, en: plural.en || name.en },
    }),
    aliases: form.aliases.filter(Boolean),
    category: form.category,
    unit,
    grams: {
      ...(unit !== 'g' && unitGrams && { [unit]: unitGrams }),
      ...(spoonGrams && { tbsp: spoonGrams }),
    },
    contains: contains.includes('pork') ? [...new Set(['meat', ...contains])] : contains,
    families: form.families,
    starch: form.starch,
    ...(minCookMinutes && { min_cook_minutes: minCookMinutes }),
    nutrients: { source: 'editor', kcal, protein, fat, carbohydrate },
  });
};
