import { z } from 'zod/v3';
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
  diet_flags: z.array(z.enum(DIET_FLAGS)).default([]),
  disliked: z.array(z.string()).default([]),
  favourite_countries: z.array(countryCodeSchema),
});

/** "Our rhythm". With every default, the week has 21 dishes chosen by the answers alone. */
export const rhythmSchema = z.object({
  /** Slot ids. */
  skipped_slots: z.array(z.string()).default([]),
  weekday_max_minutes: z.number().int().nullable().default(null),
  mostly_favourites: z.boolean().default(false),
  fewer_repeats: z.boolean().default(false),
  short_list: z.boolean().default(false),
  ramadan: z.boolean().default(false),
  avoided_tags: z.array(z.enum(AVOIDABLE_TAGS)).default([]),
});

export const profileSchema = z.object({
  ...answersSchema.shape,
  ...rhythmSchema.shape,
  hidden_recipe_ids: z.array(z.string()).default([]),
  /** Format 1's staples, until `rebuildList` has moved them to the household's entries. */
  pantry_keys: z.array(z.string()).default([]),
  locale: localeSchema.default('fr'),
  // Only the server writes the fields below.
  /** The uid of the owner of the shared household, on the owner's own profile too. */
  household_id: z.string().nullable().default(null),
  /** The invitation that the user last joined with. */
  invitation_id: z.string().optional(),
  /** The user's family recipes, by id. */
  recipe_revisions: z.record(z.string(), z.number()).default({}),
  role: z.enum(['cook', 'editor']).default('cook'),
});

export type Answers = z.infer<typeof answersSchema>;
export type Rhythm = z.infer<typeof rhythmSchema>;
export type Preferences = Answers & Rhythm;
export type Profile = z.infer<typeof profileSchema>;
