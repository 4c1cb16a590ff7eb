import { z } from 'zod/v3';
import { type CalendarDate, DAYS, isMonday } from '../calendar';
import { daySchema, MEALS, mealSchema, servingsSchema } from './common';
import { recipeCardSchema } from './recipe';

export const weekStartSchema = z
  .string()
  .refine(isMonday, 'week_start must be a Monday, as YYYY-MM-DD');

export const PLAN_FORMAT_VERSION = 2;

export const planSchema = z.object({
  user_id: z.string(),
  week_start: weekStartSchema,
  /** `getPreferencesKey` of the preferences that the menu was generated with. */
  preferences_key: z.string().default(''),
  /** Names breakfast and dinner as the pre-dawn and fast-breaking meals. */
  ramadan: z.boolean().default(false),
  /** Of the last generation, so that a retry returns the same menu. */
  request_id: z.string().nullable().default(null),
  /** `getListSignature` of the slots that the list was built from. */
  list_signature: z.string().default(''),
  /** A content hash per generated item id, so that a rebuild writes only what changed. */
  item_hashes: z.record(z.string(), z.number()).default({}),
  /** 1 until `rebuildList` has moved the ticks out of `items` and `marks`. */
  format_version: z.number().default(1),
});

export const slotPositionSchema = z.object({ day: daySchema, meal: mealSchema });

export const slotSchema = slotPositionSchema.extend({
  recipe_id: z.string().nullable(),
  card: recipeCardSchema.nullable().default(null),
  empty_reason: z.enum(['no_match', 'all_used', 'skipped', 'emptied']).nullable().default(null),
  /** In place of a dish: "eating out". */
  text: z.string().nullable().default(null),
  /** In place of a dish: the earlier slot whose dish is eaten again. */
  leftovers_of: slotPositionSchema.nullable().default(null),
  servings: servingsSchema,
  locked: z.boolean().default(false),
  /** Incremented by every server write, to order a callable's result against a snapshot. */
  version: z.number().int().default(0),
  request_id: z.string().nullable().default(null),
});

export const MAX_SLOT_TEXT_LENGTH = 60;

export const slotChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('empty') }),
  z.object({
    kind: z.literal('text'),
    text: z.string().trim().min(1).max(MAX_SLOT_TEXT_LENGTH),
  }),
  z.object({ kind: z.literal('leftovers'), source: slotPositionSchema }),
  z.object({ kind: z.literal('move'), target: slotPositionSchema }),
]);

export type SlotChange = z.infer<typeof slotChangeSchema>;
export type Plan = z.infer<typeof planSchema>;
export type SlotPosition = z.infer<typeof slotPositionSchema>;
export type Slot = z.infer<typeof slotSchema>;

export const SLOT_POSITIONS: readonly SlotPosition[] = DAYS.flatMap((day) =>
  MEALS.map((meal) => ({ day, meal })),
);

export const getPlanId = (userId: string, weekStart: CalendarDate): string =>
  `${userId}_${weekStart}`;
export const getPlanOwnerId = (planId: string): string => planId.slice(0, -'_YYYY-MM-DD'.length);
export const getPlanWeekStart = (planId: string): CalendarDate =>
  planId.slice(-'YYYY-MM-DD'.length);
export const getSlotId = ({ day, meal }: SlotPosition): string => `${day}_${meal}`;
export const isSamePosition = (first: SlotPosition, second: SlotPosition): boolean =>
  first.day === second.day && first.meal === second.meal;
