import pickBy from 'lodash/pickBy.js';
import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import { type Ingredient, ingredientSchema, SALE_UNITS, type Sale } from '../schemas/dictionary';
import { splitAsciiWords } from '../text';

/** The `nutrients.source` of an entry that was added in the console. */
export const EDITOR_ENTRY_SOURCE = 'editor';

const MAX_KEY_LENGTH = 40;

const fields = ingredientSchema.shape;
const nutrientSchema = fields.nutrients.shape.kcal;
const weightSchema = z.number().positive().nullable();
const textsSchema = z.object({ fr: z.string().trim(), en: z.string().trim() });
const otherNameSchema = z.string().trim().max(80);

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
  plural: textsSchema,
  aliases: z.array(otherNameSchema),
  localNames: z.record(countryCodeSchema, otherNameSchema),
  category: fields.category,
  unit: fields.unit,
  unitGrams: weightSchema,
  spoonGrams: weightSchema,
  sold: z.object({ by: z.enum(SALE_UNITS), size: weightSchema, bulk: z.boolean() }),
  contains: fields.contains,
  families: fields.families,
  components: fields.components,
  substitutes: fields.substitutes,
  cheaper: fields.cheaper,
  starch: z.boolean(),
  minCookMinutes: z.number().int().positive().nullable(),
  cookFirst: textsSchema,
  kcal: nutrientSchema,
  protein: nutrientSchema,
  fat: nutrientSchema,
  carbohydrate: nutrientSchema,
});

export type EntryForm = z.output<typeof entryFormSchema>;

export const isCountedSale = (unit: Sale['by']): boolean =>
  !['weight', 'volume', 'seasoning'].includes(unit);

/** Leaves out what the form still holds from another way of selling. */
const createSale = ({ by, size, bulk }: EntryForm['sold']): Sale => ({
  by,
  ...(size && by !== 'seasoning' && { size }),
  ...(bulk && isCountedSale(by) && { bulk }),
});

export const createIngredient = (form: EntryForm): Ingredient => {
  const { name, plural, unit, unitGrams, spoonGrams, contains, minCookMinutes, cookFirst } = form;
  const { kcal, protein, fat, carbohydrate } = form;
  return ingredientSchema.parse({
    key: createKey(name.en),
    name,
    ...((plural.fr || plural.en) && {
      plural: { fr: plural.fr || name.fr, en: plural.en || name.en },
    }),
    aliases: form.aliases.filter(Boolean),
    local_names: pickBy(form.localNames),
    category: form.category,
    unit,
    grams: {
      ...(unit !== 'g' && unitGrams && { [unit]: unitGrams }),
      ...(spoonGrams && { tbsp: spoonGrams }),
    },
    sold: createSale(form.sold),
    contains: contains.includes('pork') ? [...new Set(['meat', ...contains])] : contains,
    families: form.families,
    components: form.components,
    substitutes: form.substitutes,
    cheaper: form.cheaper,
    starch: form.starch,
    ...(minCookMinutes && { min_cook_minutes: minCookMinutes }),
    ...(minCookMinutes && (cookFirst.fr || cookFirst.en) && { cook_first: cookFirst }),
    nutrients: { source: EDITOR_ENTRY_SOURCE, kcal, protein, fat, carbohydrate },
  });
};
