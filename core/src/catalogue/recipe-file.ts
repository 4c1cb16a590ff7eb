import * as z from 'zod/mini';
import { UNITS } from '../schemas/common';
import { CATALOGUE_SOURCE, type RecipeContent, recipeContentSchema } from '../schemas/recipe';

const bilingualFields = { fr: z.string(), en: z.string() };

const recipeFileSchema = z.strictObject({
  title: z.strictObject(bilingualFields),
  aliases: z._default(z.array(z.string()), []),
  summary: z.strictObject(bilingualFields),
  type: z.string(),
  meals: z._default(z.array(z.string()), []),
  servings: z.number(),
  minutes: z.number(),
  festive: z._default(z.boolean(), false),
  advance: z.optional(z.strictObject({ hours: z.number(), ...bilingualFields })),
  art: z.strictObject({
    vessel: z.string(),
    plating: z.string(),
    base: z.optional(z.string()),
    sauce: z.optional(z.string()),
    toppings: z._default(z.array(z.string()), []),
    finish: z.optional(z.string()),
  }),
  ingredients: z.array(z.string()),
  steps: z.array(z.strictObject(bilingualFields)),
});

const LINE_PATTERN = new RegExp(
  `^(?:(\\d+(?:\\.\\d+)?) (?:(${UNITS.join('|')}) )?)?([a-z][a-z0-9_]*)( for_frying)?$`,
);

const parseIngredientLine = (line: string): unknown => {
  const [head = '', ...notes] = line.split('|').map((part) => part.trim());
  const match = LINE_PATTERN.exec(head);
  if (!match || (notes.length !== 0 && notes.length !== 2)) {
    throw new Error(`Line "${line}" is not "[amount] [unit] key [for_frying] [| fr | en]"`);
  }
  const [, quantity, unit = 'piece', key, fryingMarker] = match;
  return {
    key,
    quantity: quantity === undefined ? null : Number(quantity),
    unit,
    ...(notes.length > 0 && { note: { fr: notes[0], en: notes[1] } }),
    ...(fryingMarker && { for_frying: true }),
  };
};

const parseArtElement = (description: string): unknown => {
  const [kind, colour, oil] = description.split(' ');
  return { kind, ...(colour && { colour }), ...(oil && { oil }) };
};

/** Converts a parsed YAML file (docs/catalogue-format.md) to a recipe. Throws if it is invalid. */
export const parseRecipeFile = (country: string, slug: string, data: unknown): RecipeContent => {
  const file = recipeFileSchema.parse(data);
  const { base, sauce, toppings, ...art } = file.art;
  return recipeContentSchema.parse({
    id: `${country.toLowerCase()}-${slug}`,
    country,
    title: file.title,
    aliases: file.aliases,
    summary: file.summary,
    dish_type: file.type,
    meal_slots: file.meals,
    base_servings: file.servings,
    total_minutes: file.minutes,
    is_festive: file.festive,
    advance: file.advance ? { hours: file.advance.hours, text: file.advance } : null,
    art: {
      ...art,
      ...(base && { base: parseArtElement(base) }),
      ...(sauce && { sauce: parseArtElement(sauce) }),
      toppings: toppings.map(parseArtElement),
    },
    image_url: null,
    source: CATALOGUE_SOURCE,
    ingredients: file.ingredients.map(parseIngredientLine),
    steps: file.steps.map((text) => ({ text })),
  });
};
