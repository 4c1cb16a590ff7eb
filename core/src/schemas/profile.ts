import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import {
  APPETITES,
  DIET_FLAGS,
  daySchema,
  localeSchema,
  MEALS,
  STARCH_GROUPS,
  servingsSchema,
} from './common';
import { habitsSchema } from './slot';

// firestore.rules enforces the same limits.
export const MAX_DISLIKE_COUNT = 30;
export const MAX_DISLIKE_LENGTH = 40;
export const MAX_HIDDEN_RECIPE_COUNT = 500;

export const AVOIDABLE_TAGS = ['gluten', 'milk', 'egg', 'sesame', 'alcohol'] as const;

export const MENU_STYLES = ['discovery', 'home'] as const;
export const BUDGET_PERIODS = ['day', 'week'] as const;

const menuStyleSchema = z.enum(MENU_STYLES).default('discovery');

/** The answers to the three onboarding steps. */
export const answersSchema = z.object({
  household_size: servingsSchema,
  diet_flags: z.array(z.enum(DIET_FLAGS)).default([]),
  disliked: z.array(z.string()).default([]),
  chilli_aside: z.boolean().default(false),
  favourite_countries: z.array(countryCodeSchema),
  menu_style: menuStyleSchema,
});

const mealRuleSchema = z
  .object({
    /** From Monday to Friday. */
    max_minutes: z.number().int().optional(),
    is_light: z.boolean().optional(),
    starch: z.enum(STARCH_GROUPS).optional(),
  })
  .optional();

/** "Our rhythm". With every default, the week has 21 dishes chosen by the answers alone. */
export const rhythmSchema = z.object({
  /** Slot ids. */
  skipped_slots: z.array(z.string()).default([]),
  fewer_repeats: z.boolean().default(false),
  short_list: z.boolean().default(false),
  ramadan: z.boolean().default(false),
  avoided_tags: z.array(z.enum(AVOIDABLE_TAGS)).default([]),
  menu_style: menuStyleSchema,
  /** Dishes from other countries in a home-style week. */
  discovery_count: z.number().int().default(2),
  meal_rules: z
    .object({ breakfast: mealRuleSchema, lunch: mealRuleSchema, dinner: mealRuleSchema })
    .default({}),
  appetite: z.enum(APPETITES).default('normal'),
  /** Empty when the household cooks every day. */
  cooking_days: z.array(daySchema).default([]),
  /** How many meals a cooking day's pot covers, its own included. */
  pot_meal_count: z.number().int().default(3),
  /** An ISO code. With none, the household sees no prices. */
  shopping_country: z.string().nullable().default(null),
  /** In the currency of `shopping_country`. */
  weekly_budget: z.number().nullable().default(null),
  budget_period: z.enum(BUDGET_PERIODS).default('week'),
});

export const profileFieldsSchema = z.object({
  ...answersSchema.shape,
  ...rhythmSchema.shape,
  hidden_recipe_ids: z.array(z.string()).default([]),
  /** Format 1's staples, until `rebuildList` has moved them to the household's entries. */
  pantry_keys: z.array(z.string()).default([]),
  hides_prices: z.boolean().default(false),
  locale: localeSchema.default('fr'),
  // Only the server writes the fields below.
  /** The uid of the owner of the shared household, on the owner's own profile too. */
  household_id: z.string().nullable().default(null),
  /** The invitation that the user last joined with. */
  invitation_id: z.string().optional(),
  /** The user's family recipes, by id. */
  recipe_revisions: z.record(z.string(), z.number()).default({}),
  habits: habitsSchema.default({}),
  role: z.enum(['cook', 'editor']).default('cook'),
});

interface Format1Settings {
  mostly_favourites?: boolean;
  weekday_max_minutes?: number | null;
}

/** Format 1's settings are the defaults of those that replaced them. */
const upgradeSettings = (data: unknown): unknown => {
  if (typeof data !== 'object' || data === null) return data;
  const { mostly_favourites, weekday_max_minutes: max_minutes }: Format1Settings = data;
  return {
    ...(mostly_favourites && { menu_style: 'home' }),
    ...(max_minutes && {
      meal_rules: Object.fromEntries(MEALS.map((meal) => [meal, { max_minutes }])),
    }),
    ...data,
  };
};

export const profileSchema = z.preprocess(upgradeSettings, profileFieldsSchema);

export type MealRule = NonNullable<z.infer<typeof mealRuleSchema>>;
export type MenuStyle = (typeof MENU_STYLES)[number];
export type Answers = z.infer<typeof answersSchema>;
export type Rhythm = z.infer<typeof rhythmSchema>;
export type Preferences = Answers & Rhythm;
export type Profile = z.infer<typeof profileSchema>;
