import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { z } from 'zod/v3';
import { type CalendarDate, DAYS, isMonday } from '../calendar';
import { APPETITES, daySchema, MEALS, mealSchema, servingsSchema } from './common';

export const weekStartSchema = z
  .string()
  .refine(isMonday, 'week_start must be a Monday, as YYYY-MM-DD');

export const PLAN_FORMAT_VERSION = 2;

/** What a week was planned with. Later edits of the profile do not change it. */
export const weekSettingsSchema = z.object({
  /** `getPreferencesKey` of the preferences that the menu was generated with. */
  preferences_key: z.string().max(20).default(''),
  /** Names breakfast and dinner as the pre-dawn and fast-breaking meals. */
  ramadan: z.boolean().default(false),
  appetite: z.enum(APPETITES).default('normal'),
  household_size: servingsSchema,
});

export const slotPositionSchema = z.object({ day: daySchema, meal: mealSchema });

export const planSchema = weekSettingsSchema.extend({
  user_id: z.string(),
  week_start: weekStartSchema,
  /** Absent in format 1: see `getWeekSettings`. */
  household_size: servingsSchema.optional(),
  /** The week's dishes, so that history costs one read a week. Format 1 has them in `histories`. */
  recipe_ids: z.array(z.string()).optional(),
  /** The slots whose pots are also cooked for a later week. */
  lasting_pots: z.array(slotPositionSchema).default([]),
  /** Of the latest commands, so that a retry changes nothing. */
  request_ids: z.array(z.string()).default([]),
  /** `getListSignature` of the slots that the list was built from. */
  list_signature: z.string().default(''),
  /** A content hash per generated item id, so that a rebuild writes only what changed. */
  item_hashes: z.record(z.string(), z.number()).default({}),
  /** 1 until `rebuildList` has moved the ticks out of `items` and `marks`. */
  format_version: z.number().default(1),
});

export type WeekSettings = z.infer<typeof weekSettingsSchema>;
export type Plan = z.infer<typeof planSchema>;
export type SlotPosition = z.infer<typeof slotPositionSchema>;

/** A plan with no stored size was made for the servings that most of its meals have. */
export const getWeekSettings = (
  plan: Plan,
  slots: readonly { servings: number }[],
): WeekSettings => {
  const usualSlots = maxBy(Object.values(groupBy(slots, 'servings')), 'length');
  return weekSettingsSchema.parse({
    ...plan,
    household_size: plan.household_size ?? usualSlots?.[0]?.servings ?? 1,
  });
};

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
