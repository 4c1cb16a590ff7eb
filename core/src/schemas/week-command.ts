import { z } from 'zod/v3';
import { daySchema, documentIdSchema, servingsSchema } from './common';
import { ingredientKeySchema } from './dictionary';
import { SLOT_POSITIONS, slotPositionSchema, weekSettingsSchema, weekStartSchema } from './plan';
import { habitsSchema, relativePositionSchema, slotChoiceSchema } from './slot';

export const MAX_LATER_MEAL_COUNT = 6;
export const HABIT_REPEATS = ['weekly', 'weekdays', 'daily', 'iftar'] as const;

const position = slotPositionSchema;
/** Earlier days are left as they are. */
const from_day = daySchema.optional();

/** Every change to a week. */
export const weekCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('generate'),
    from_day,
    /** A pot from before this day is cooked already, and stays while it has meals to come. */
    today: daySchema.optional(),
    copy_of: weekStartSchema.optional(),
  }),
  z.object({ type: z.literal('rescale'), from_day }),
  z.object({ type: z.literal('swap_slot'), position }),
  z.object({
    type: z.literal('set_slot'),
    position,
    choice: slotChoiceSchema,
    servings: servingsSchema.optional(),
  }),
  z.object({ type: z.literal('clear_slot'), position }),
  z.object({ type: z.literal('move_slot'), position, target: position }),
  z.object({ type: z.literal('set_servings'), position, servings: servingsSchema }),
  z.object({ type: z.literal('set_lock'), position, locked: z.boolean() }),
  z.object({
    type: z.literal('set_starch'),
    position,
    starch_id: documentIdSchema,
    is_habit: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('set_extra'),
    position,
    recipe_id: documentIdSchema,
    is_served: z.boolean(),
  }),
  z.object({
    type: z.literal('set_stand_in'),
    position,
    key: ingredientKeySchema,
    stand_in_key: ingredientKeySchema.nullable(),
  }),
  z.object({
    type: z.literal('set_pot'),
    position,
    targets: z.array(relativePositionSchema).max(MAX_LATER_MEAL_COUNT),
  }),
  z.object({ type: z.literal('add_habit'), position, repeat: z.enum(HABIT_REPEATS), from_day }),
  z.object({
    type: z.literal('remove_habit'),
    slot_ids: z.array(z.string().max(20)).max(SLOT_POSITIONS.length).optional(),
    starch_id: documentIdSchema.optional(),
    iftar: z.boolean().optional(),
  }),
  /** What undoes any other command. It applies only while each `version` and `expected_habits` hold. */
  z.object({
    type: z.literal('restore'),
    slots: z
      .array(
        relativePositionSchema.extend({
          choice: slotChoiceSchema,
          servings: servingsSchema,
          locked: z.boolean(),
          version: z.number(),
        }),
      )
      .max(3 * SLOT_POSITIONS.length),
    settings: weekSettingsSchema.optional(),
    habits: habitsSchema.optional(),
    expected_habits: habitsSchema.optional(),
  }),
]);

export type WeekCommand = z.infer<typeof weekCommandSchema>;
export type CommandOf<Type extends WeekCommand['type']> = Extract<WeekCommand, { type: Type }>;
