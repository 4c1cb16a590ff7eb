import { z } from 'zod/v3';
import { countryCodeSchema } from '../countries';
import { DISH_TYPES, mealSchema } from '../schemas/common';
import { STYLES, type Style } from './vocabulary/constraints';

/** The constraints that Tantie may offer to drop, in that order. Refusals are never among them. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const RELAXABLE_CONSTRAINTS = [
  'styles', 'maxMinutes', 'isFestive', 'countries', 'meal', 'isLight', 'dishType', 'foodNames',
  'dish',
] as const;

const styleSchema = z.enum(STYLES as [Style, ...Style[]]);
const stringsSchema = z.array(z.string());

const criteriaSchema = z.object({
  /** Counted from this Monday, so over 6 for a day of next week. */
  day: z.number().int().nonnegative().nullable(),
  meal: mealSchema.nullable(),
  maxMinutes: z.number().nullable(),
  isLight: z.boolean(),
  /** Has a default because stored conversations may lack the field. */
  isFestive: z.boolean().default(false),
  countries: z.array(countryCodeSchema),
  dishType: z.enum(DISH_TYPES).nullable(),
  styles: z.array(styleSchema),
  dish: z.object({ wordKeys: stringsSchema, isDescriptive: z.boolean() }).nullable(),
  foodNames: stringsSchema,
  /** These order the candidates and exclude none. */
  preferences: z.array(z.enum(['easy', 'cheap', 'heavy', 'children', 'festive'])),
  refusedNames: stringsSchema,
  /** Space-separated word keys, since Firestore cannot store nested arrays. */
  refusedDishes: stringsSchema,
  refusedCountries: z.array(countryCodeSchema),
  refusedDishTypes: z.array(z.enum(DISH_TYPES)),
  refusedStyles: z.array(styleSchema),
});

export const conversationStateSchema = z.object({
  /** Of the last request for a dish; a follow-up amends them. */
  criteria: criteriaSchema.nullable(),
  /** The last cards listed, which "the second" refers to. */
  listedIds: stringsSchema,
  /** The card that "it" refers to. */
  focusId: z.string().nullable(),
  /** The cards already suggested for `criteria`, which "another one" skips. */
  seenIds: stringsSchema,
  /** The constraint that "yes" drops. */
  offer: z.enum(RELAXABLE_CONSTRAINTS).nullable(),
  /** The last answer came from the plan, so "and on Friday?" asks about the plan too. */
  isAboutPlan: z.boolean(),
  /** Allergies stated in the conversation. They outlast the request that named them. */
  allergenNames: stringsSchema,
});

export type Criteria = z.infer<typeof criteriaSchema>;
export type RelaxableConstraint = (typeof RELAXABLE_CONSTRAINTS)[number];
export type ConversationState = z.infer<typeof conversationStateSchema>;

export const INITIAL_STATE: ConversationState = {
  criteria: null,
  listedIds: [],
  focusId: null,
  seenIds: [],
  offer: null,
  isAboutPlan: false,
  allergenNames: [],
};

export const EMPTY_CRITERIA: Criteria = {
  day: null,
  meal: null,
  maxMinutes: null,
  isLight: false,
  isFestive: false,
  countries: [],
  dishType: null,
  styles: [],
  dish: null,
  foodNames: [],
  preferences: [],
  refusedNames: [],
  refusedDishes: [],
  refusedCountries: [],
  refusedDishTypes: [],
  refusedStyles: [],
};
