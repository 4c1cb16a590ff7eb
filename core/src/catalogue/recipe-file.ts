import { z } from 'zod/v3';
import { UNITS } from '../schemas/common';
import { strictDishArtSchema } from '../schemas/dish-art';
import { CATALOGUE_SOURCE, type RecipeContent, recipeContentSchema } from '../schemas/recipe';

const bilingualFields = { fr: z.string(), en: z.string() };

const recipeFileSchema = z
  .object({
    title: z.object(bilingualFields).strict(),
    aliases: z.array(z.string()).default([]),
    summary: z.object(bilingualFields).strict(),
    type: z.string(),
    meals: z.array(z.string()).default([]),
    servings: z.number(),
    minutes: z.number(),
    festive: z.boolean().default(false),
    frequency: z.string().optional(),
    occasions: z.array(z.string()).optional(),
    keeps: z.number().optional(),
    freezes: z.boolean().optional(),
    goes_with: z.array(z.string()).optional(),
    same_as: z.string().optional(),
    starch: z
      .object({
        side: z.string(),
        dish: z.object(bilingualFields).strict(),
        alternatives: z.array(z.string()),
      })
      .strict()
      .optional(),
    advance: z
      .object({ hours: z.number(), ...bilingualFields })
      .strict()
      .optional(),
    art: z
      .object({
        vessel: z.string(),
        plating: z.string(),
        base: z.string().optional(),
        sauce: z.string().optional(),
        toppings: z.array(z.string()).default([]),
        finish: z.string().optional(),
      })
      .strict(),
    ingredients: z.array(z.string()),
    steps: z.array(
      z.object({ ...bilingualFields, for_starch: z.literal(true).optional() }).strict(),
    ),
  })
  .strict();

const strictContentSchema = recipeContentSchema.extend({ art: strictDishArtSchema });

const LINE_MARKERS = ['for_frying', 'optional', 'for_starch'];

const LINE_PATTERN = new RegExp(
  `^(?:(\\d+(?:\\.\\d+)?) (?:(${UNITS.join('|')}) )?)?([a-z][a-z0-9_]*)((?: (?:${LINE_MARKERS.join('|')}))*)$`,
);

const parseIngredientLine = (line: string): unknown => {
  const [head = '', ...notes] = line.split('|').map((part) => part.trim());
  const match = LINE_PATTERN.exec(head);
  if (!match || (notes.length !== 0 && notes.length !== 2)) {
    throw new Error(`Line "${line}" is not "[amount] [unit] key [markers] [| fr | en]"`);
  }
  const [, quantity, unit = 'piece', key, markers = ''] = match;
  return {
    key,
    quantity: quantity === undefined ? null : Number(quantity),
    unit,
    ...(notes.length > 0 && { note: { fr: notes[0], en: notes[1] } }),
    ...Object.fromEntries(
      LINE_MARKERS.filter((marker) => markers.includes(marker)).map((marker) => [marker, true]),
    ),
  };
};

const parseArtElement = (description: string): unknown => {
  const [kind, colour, oil] = description.split(' ');
  return { kind, ...(colour && { colour }), ...(oil && { oil }) };
};

/** The defaults of these facts are for stored recipes that predate them; a file states its own. */
export const listOmittedFacts = (data: object): string[] =>
  ['frequency', 'keeps'].filter((field) => !(field in data));

/** Converts a parsed YAML file (docs/catalogue-format.md) to a recipe. Throws if it is invalid. */
export const parseRecipeFile = (country: string, slug: string, data: unknown): RecipeContent => {
  const file = recipeFileSchema.parse(data);
  const { base, sauce, toppings, ...art } = file.art;
  return strictContentSchema.parse({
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
    frequency: file.frequency,
    occasions: file.occasions,
    keeps_days: file.keeps,
    freezes: file.freezes,
    pairing_ids: file.goes_with,
    same_dish_id: file.same_as,
    starch_part: file.starch && {
      side_id: file.starch.side,
      dish_title: file.starch.dish,
      alternative_ids: file.starch.alternatives,
    },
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
    steps: file.steps.map(({ for_starch, ...text }) => ({
      text,
      ...(for_starch && { for_starch }),
    })),
  });
};
