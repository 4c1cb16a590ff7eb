import * as z from 'zod/mini';
import { countryCodeSchema } from '../countries';
import { DIET_FLAGS, localeSchema, servingsSchema } from './common';

// firestore.rules enforces the same limits.
export const MAX_DISLIKE_COUNT = 30;
export const MAX_DISLIKE_LENGTH = 40;
export const MAX_HIDDEN_RECIPE_COUNT = 500;

export const AVOIDABLE_TAGS = ['gluten', 'milk', 'egg', 'sesame', 'alcohol'] as const;

/** The three onboarding answers. */
export const answersSchema = z.object({
  household_size: servingsSchema,
  diet_flags: z._default(z.array(z.enum(DIET_FLAGS)), []),
  disliked: z._default(z.array(z.string()), []),
  favourite_countries: z.array(countryCodeSchema),
});

/** "Our rhythm". With every default, the week has 21 dishes chosen by the answers alone. */
export const rhythmSchema = z.object({
  /** Slot ids. */
  skipped_slots: z._default(z.array(z.string()), []),
  weekday_max_minutes: z._default(z.nullable(z.int()), null),
  mostly_favourites: z._default(z.boolean(), false),
  fewer_repeats: z._default(z.boolean(), false),
  short_list: z._default(z.boolean(), false),
  ramadan: z._default(z.boolean(), false),
  avoided_tags: z._default(z.array(z.enum(AVOIDABLE_TAGS)), []),
});

export const profileSchema = z.object({
  ...answersSchema.shape,
  ...rhythmSchema.shape,
  hidden_recipe_ids: z._default(z.array(z.string()), []),
  /** Keys of the ingredients that are always at home. */
  pantry_keys: z._default(z.array(z.string()), []),
  locale: z._default(localeSchema, 'fr'),
  // Only the server writes the fields below.
  /** The uid of the owner of the shared household, on the owner's own profile too. */
  household_id: z._default(z.nullable(z.string()), null),
  /** The user's family recipes, by id. */
  recipe_revisions: z._default(z.record(z.string(), z.number()), {}),
  role: z._default(z.enum(['cook', 'editor']), 'cook'),
});

export type Answers = z.infer<typeof answersSchema>;
export type Rhythm = z.infer<typeof rhythmSchema>;
export type Preferences = Answers & Rhythm;
export type Profile = z.infer<typeof profileSchema>;
