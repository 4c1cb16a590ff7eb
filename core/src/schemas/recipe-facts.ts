import { z } from 'zod/v3';
import { documentIdSchema, localizedTextSchema } from './common';

export const FREQUENCIES = ['everyday', 'sometimes', 'regional', 'rare'] as const;

// biome-ignore format: a vocabulary reads better as a paragraph
export const OCCASIONS = [
  'suhoor', 'iftar', 'friday', 'eid_fitr', 'eid_adha', 'christmas', 'easter', 'ceremony',
] as const;

export const MAX_KEEPS_DAYS = 7;
const DEFAULT_KEEPS_DAYS = 2;
export const MAX_LINKED_RECIPE_COUNT = 6;

const linkedIdsSchema = z.array(documentIdSchema).max(MAX_LINKED_RECIPE_COUNT);

/** The lines and steps that make this starch are those marked `for_starch`. */
const starchPartSchema = z.object({
  /** The side recipe for the same starch, which names it. */
  side_id: documentIdSchema,
  /** The dish's title without its starch. */
  dish_title: localizedTextSchema,
  /** Side recipes that can replace the starch, the most usual first. */
  alternative_ids: linkedIdsSchema,
});

/** How households cook a dish. Every fact has a default, so older recipes and cards still parse. */
export const recipeFactsSchema = z.object({
  frequency: z.enum(FREQUENCIES).default('sometimes'),
  occasions: z.array(z.enum(OCCASIONS)).max(OCCASIONS.length).default([]),
  /** Days that the cooked dish keeps chilled; 0 when it is eaten at once. */
  keeps_days: z.number().int().min(0).max(MAX_KEEPS_DAYS).default(DEFAULT_KEEPS_DAYS),
  freezes: z.boolean().default(false),
  /** Sides, drinks and desserts that usually go with it. */
  pairing_ids: linkedIdsSchema.default([]),
  /** Another country's recipe for the same dish. */
  same_dish_id: documentIdSchema.nullable().default(null),
  starch_part: starchPartSchema.nullable().default(null),
});

export type Frequency = (typeof FREQUENCIES)[number];
export type Occasion = (typeof OCCASIONS)[number];
export type StarchPart = z.infer<typeof starchPartSchema>;
export type RecipeFacts = z.infer<typeof recipeFactsSchema>;

export const DEFAULT_RECIPE_FACTS: RecipeFacts = recipeFactsSchema.parse({});
