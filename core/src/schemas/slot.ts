import { z } from 'zod/v3';
import { documentIdSchema, mealSchema, servingsSchema } from './common';
import { ingredientKeySchema } from './dictionary';
import { slotPositionSchema } from './plan';
import { recipeCardSchema } from './recipe';

export const MAX_SLOT_TEXT_LENGTH = 60;
export const MAX_EXTRA_COUNT = 6;
/** How long after its pot a meal may be planned, from the freezer. */
export const MAX_POT_DAYS = 13;

/** `day` counts from this week's Monday: -1 is the Sunday before it, and 7 the next Monday. */
export const relativePositionSchema = z.object({
  day: z
    .number()
    .int()
    .min(-4 * MAX_POT_DAYS)
    .max(4 * MAX_POT_DAYS),
  meal: mealSchema,
});

const emptyReasonSchema = z.enum(['no_match', 'all_used', 'skipped', 'emptied']);
const laterMealSchema = relativePositionSchema.extend({ servings: servingsSchema });
/** The key of a cheaper food, by the key of the food that it replaces. */
const standInsSchema = z.record(ingredientKeySchema, ingredientKeySchema);

/** A slot's document. `parseSlots` turns its nullable fields into one tagged content. */
export const storedSlotSchema = slotPositionSchema.extend({
  /** The main dish, when it is cooked at this meal. */
  recipe_id: z.string().nullable(),
  card: recipeCardSchema.nullable().catch(null),
  starch: recipeCardSchema.nullable().catch(null),
  extras: z.array(recipeCardSchema).catch([]),
  stand_ins: standInsSchema.default({}),
  /** `encodeAmounts` of each of the slot's recipes, by id. */
  amounts: z.record(z.string(), z.string()).optional(),
  /** Absent in format 1, where the week's leftovers give it. */
  later_meals: z.array(laterMealSchema).optional(),
  leftovers_of: relativePositionSchema.nullable().default(null),
  is_automatic: z.boolean().default(false),
  text: z.string().nullable().default(null),
  empty_reason: emptyReasonSchema.nullable().default(null),
  servings: servingsSchema,
  locked: z.boolean().default(false),
  /** Incremented by every server write, to order a callable's result against a snapshot. */
  version: z.number().int().default(0),
});

const plateChoiceFields = {
  starch_id: documentIdSchema.nullish(),
  extra_ids: z.array(documentIdSchema).max(MAX_EXTRA_COUNT).optional(),
};

/** A slot's content by recipe ids, as a command or a habit names it. */
export const slotChoiceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dish'),
    recipe_id: documentIdSchema,
    stand_ins: standInsSchema.optional(),
    ...plateChoiceFields,
  }),
  z.object({
    kind: z.literal('leftovers'),
    source: relativePositionSchema,
    is_automatic: z.boolean().optional(),
    ...plateChoiceFields,
  }),
  z.object({ kind: z.literal('text'), text: z.string().trim().min(1).max(MAX_SLOT_TEXT_LENGTH) }),
  z.object({ kind: z.literal('empty'), reason: emptyReasonSchema }),
]);

/** What every generated week starts from. */
export const habitsSchema = z.object({
  /** By slot id. */
  meals: z
    .record(z.string().regex(/^[0-6]_(breakfast|lunch|dinner)$/), slotChoiceSchema)
    .default({}),
  /** What goes beside dinner in Ramadan; `null` for the usual table of the household's country. */
  iftar_ids: z.array(documentIdSchema).max(MAX_EXTRA_COUNT).nullable().default(null),
  /** The starches to serve wherever they go with the dish, the most wanted first. */
  starch_ids: z.array(documentIdSchema).max(MAX_EXTRA_COUNT).default([]),
});

export type EmptyReason = z.infer<typeof emptyReasonSchema>;
export type LaterMeal = z.infer<typeof laterMealSchema>;
export type StandIns = z.infer<typeof standInsSchema>;
export type StoredSlot = z.infer<typeof storedSlotSchema>;
export type SlotChoice = z.infer<typeof slotChoiceSchema>;
export type Habits = z.infer<typeof habitsSchema>;
