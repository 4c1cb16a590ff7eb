import * as z from 'zod/mini';
import { countryCodeSchema } from '../countries';
import { DIET_FLAGS, localeSchema, servingsSchema } from './common';

// firestore.rules enforces the same limits.
export const MAX_DISLIKE_COUNT = 30;
export const MAX_DISLIKE_LENGTH = 40;

/** The three onboarding answers. */
export const answersSchema = z.object({
  household_size: servingsSchema,
  diet_flags: z._default(z.array(z.enum(DIET_FLAGS)), []),
  disliked: z._default(z.array(z.string()), []),
  favourite_countries: z.array(countryCodeSchema),
});

export const profileSchema = z.extend(answersSchema, {
  locale: z._default(localeSchema, 'fr'),
  role: z._default(z.enum(['cook', 'editor']), 'cook'),
});

export type Answers = z.infer<typeof answersSchema>;
export type Profile = z.infer<typeof profileSchema>;
