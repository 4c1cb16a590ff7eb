import * as z from 'zod/mini';
import { countryCodeSchema } from '../countries';
import { DISH_TYPES, daySchema, mealSchema } from '../schemas/common';
import { STYLES } from './vocabulary/constraints';

/** The constraints that Tantie may offer to drop, in that order. Refusals are never among them. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const RELAXABLE_CONSTRAINTS = [
  'styles', 'maxMinutes', 'isFestive', 'countries', 'meal', 'isLight', 'dishType', 'foodNames',
  'dish',
] as const;

const stringsSchema = z.array(z.string());

const criteriaSchema = z.object({
  day: z.nullable(daySchema),
  meal: z.nullable(mealSchema),
  maxMinutes: z.nullable(z.number()),
  isLight: z.boolean(),
  /** Has a default because stored conversations may lack the field. */
  isFestive: z._default(z.boolean(), false),
  countries: z.array(countryCodeSchema),
  dishType: z.nullable(z.enum(DISH_TYPES)),
  styles: z.array(z.enum(STYLES)),
  dish: z.nullable(z.object({ wordKeys: stringsSchema, isDescriptive: z.boolean() })),
  foodNames: stringsSchema,
  /** These order the candidates and exclude none. */
  preferences: z.array(z.enum(['easy', 'cheap', 'heavy', 'children', 'festive'])),
  refusedNames: stringsSchema,
  /** Space-separated word keys, since Firestore cannot store nested arrays. */
  refusedDishes: stringsSchema,
  refusedCountries: z.array(countryCodeSchema),
  refusedDishTypes: z.array(z.enum(DISH_TYPES)),
  refusedStyles: z.array(z.enum(STYLES)),
});

export const conversationStateSchema = z.object({
  /** Of the last request for a dish; a follow-up amends them. */
  criteria: z.nullable(criteriaSchema),
  /** The last cards listed, which "the second" refers to. */
  listedIds: stringsSchema,
  /** The card that "it" refers to. */
  focusId: z.nullable(z.string()),
  /** The cards already suggested for `criteria`, which "another one" skips. */
  seenIds: stringsSchema,
  /** The constraint that "yes" drops. */
  offer: z.nullable(z.enum(RELAXABLE_CONSTRAINTS)),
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
