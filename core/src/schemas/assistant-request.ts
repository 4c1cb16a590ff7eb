import { z } from 'zod/v3';
import { type Meal, mealSchema } from './common';

// biome-ignore format: a vocabulary reads better as a paragraph
export const INTENTS = [
  'dish_request', 'side_request', 'batch_request', 'guest_note', 'recipe_method', 'recipe_ingredients',
  'recipe_step', 'recipe_amount', 'recipe_time', 'recipe_effort', 'recipe_nutrition', 'recipe_contains', 'recipe_keeps', 'can_eat',
  'substitute_question', 'conversion', 'definition', 'cooking_question', 'medical_question', 'plan_question',
  'list_question', 'cost_question', 'swap_slot', 'set_slot', 'move_slot', 'clear_slot', 'set_servings',
  'add_items', 'add_favourite', 'add_dislike', 'yes', 'no', 'greeting', 'thanks', 'app_help', 'other',
] as const;

const NUMERIC_TYPES = ['minutes', 'servings', 'extra_servings', 'money', 'number', 'step'] as const;
const DAY_TYPES = ['day', 'target_day'] as const;
const MEAL_TYPES = ['meal', 'target_meal'] as const;
// biome-ignore format: a vocabulary reads better as a paragraph
const TEXT_TYPES = [
  'food', 'guest_food', 'dish', 'recipe', 'diet', 'country', 'region', 'dish_type', 'style', 'quality',
  'occasion', 'period', 'category', 'measure', 'target_measure', 'currency', 'item', 'topic',
  'condition', 'term', 'unknown',
] as const;

export const MAX_ENTITY_COUNT = 100;
export const MAX_ENTITY_LENGTH = 80;
export const LAST_DAY_OF_NEXT_WEEK = 13;

const flagsSchema = z.object({
  is_negated: z.boolean().optional(),
  /** The classifier abstained, so Tantie asks or hedges. */
  is_uncertain: z.boolean().optional(),
});

export const entitySchema = z.discriminatedUnion('type', [
  flagsSchema.extend({ type: z.enum(NUMERIC_TYPES), value: z.number().min(-1e3).max(1e9) }),
  /** Counted from this week's Monday. */
  flagsSchema.extend({
    type: z.enum(DAY_TYPES),
    value: z.number().int().min(0).max(LAST_DAY_OF_NEXT_WEEK),
  }),
  flagsSchema.extend({ type: z.enum(MEAL_TYPES), value: mealSchema }),
  flagsSchema.extend({
    type: z.enum(TEXT_TYPES),
    value: z
      .string()
      .min(1)
      .max(2 * MAX_ENTITY_LENGTH),
  }),
]);

/** What a message asks. A chip or a button sends one directly, with no parsing. */
export const assistantRequestSchema = z.object({
  intent: z.enum(INTENTS),
  entities: z.array(entitySchema).max(MAX_ENTITY_COUNT),
});

export type Intent = (typeof INTENTS)[number];
export type Entity = z.infer<typeof entitySchema>;
export type EntityType = Entity['type'];
export type EntityValue<Type extends EntityType> = Type extends (typeof TEXT_TYPES)[number]
  ? string
  : Type extends (typeof MEAL_TYPES)[number]
    ? Meal
    : number;
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
