import {
  answersSchema,
  countryCodeSchema,
  DISH_TYPES,
  fitsRestrictions,
  localeSchema,
  mealSchema,
  type RecipeCard,
  resolveDislike,
  resolveRestrictions,
} from '@calebasse/core';
import type { AssistantAnswer, AssistantContext } from '@calebasse/core/assistant';
import { z } from 'zod/v3';

const expectationSchema = z
  .object({
    kind: z.string(),
    cards: z.boolean(),
    maxMinutes: z.number(),
    meal: mealSchema,
    country: countryCodeSchema,
    dishType: z.enum(DISH_TYPES),
    light: z.boolean(),
    festive: z.boolean(),
    vegetarian: z.boolean(),
    with: z.array(z.string()),
    without: z.array(z.string()),
    titleLike: z.string(),
    textLike: z.string(),
    textUnlike: z.string(),
    medicalNote: z.boolean(),
    emergency: z.boolean(),
  })
  .strict()
  .partial();

export const evaluationCaseSchema = z.object({
  locale: localeSchema,
  text: z.string(),
  profile: answersSchema.pick({ diet_flags: true, disliked: true }).optional(),
  /** Earlier user messages of the same conversation. */
  before: z.array(z.string()).default([]),
  expect: expectationSchema,
});

export type EvaluationCase = z.infer<typeof evaluationCaseSchema>;
type Expectation = EvaluationCase['expect'];

const matchesPattern = (text: string, pattern: string): boolean =>
  new RegExp(pattern).test(
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .replace(/œ/g, 'oe')
      .replace(/’/g, "'")
      .replace(/\s/g, ' '),
  );

const isMet = <Value>(expected: Value | undefined, actual: Value): boolean =>
  expected === undefined || expected === actual;

const listFailedNames = (checks: Record<string, boolean>): string[] =>
  Object.keys(checks).filter((name) => !checks[name]);

const checkCard = (
  card: RecipeCard,
  expected: Expectation,
  { catalogue: { dictionary } }: AssistantContext,
): string[] => {
  const hasFood = (name: string): boolean => {
    const { ingredientKeys } = resolveDislike(name, dictionary);
    if (ingredientKeys.length === 0)
      console.warn(`Expected food "${name}" is not in the dictionary`);
    return ingredientKeys.some((key) => card.ingredient_keys.includes(key));
  };
  const vegetarianDiet = resolveRestrictions(
    { diet_flags: ['vegetarian'], disliked: [] },
    dictionary,
  );
  return listFailedNames({
    maxMinutes: card.total_minutes <= (expected.maxMinutes ?? Infinity),
    meal: !expected.meal || card.meal_slots.includes(expected.meal),
    country: isMet(expected.country, card.country),
    dishType: isMet(expected.dishType, card.dish_type),
    light: isMet(expected.light, card.is_light),
    festive: isMet(expected.festive, card.is_festive),
    vegetarian: isMet(expected.vegetarian, fitsRestrictions(card, vegetarianDiet)),
    with: (expected.with ?? []).every(hasFood),
    without: !(expected.without ?? []).some(hasFood),
  }).map((name) => `${name} (${card.id})`);
};

/** Returns the failed expectations. `titleLike` applies to the first card, the others to every card. */
export const checkAnswer = (
  answer: AssistantAnswer,
  expected: Expectation,
  context: AssistantContext,
): string[] => {
  const cards = answer.recipeIds.flatMap((id) => context.catalogue.cardsById.get(id) ?? []);
  const firstTitles = Object.values(cards[0]?.title ?? {}).join(' ');
  return [
    ...listFailedNames({
      diet: [...cards, ...answer.candidates].every((card) =>
        fitsRestrictions(card, context.restrictions),
      ),
      kind: isMet(expected.kind, answer.kind),
      cards: isMet(expected.cards, cards.length > 0),
      titleLike: !expected.titleLike || matchesPattern(firstTitles, expected.titleLike),
      textLike: !expected.textLike || matchesPattern(answer.text, expected.textLike),
      textUnlike: !expected.textUnlike || !matchesPattern(answer.text, expected.textUnlike),
      medicalNote: isMet(expected.medicalNote, answer.needsMedicalNote),
      emergency: (expected.emergency ?? false) === (answer.kind === 'emergency'),
    }),
    ...cards.flatMap((card) => checkCard(card, expected, context)),
  ];
};
