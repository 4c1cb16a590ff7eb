import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getIngredient } from '../../dictionary';
import { findDurations } from '../../durations';
import { LOCALES, type Locale } from '../../schemas/common';
import { listInstructions, splitClauses } from '../instructions/clauses';
import { countCookingMinutes } from '../instructions/cooking-minutes';
import { selectPart } from '../starch-part';
import type { CheckFailure, RecipeCheck } from './failure';
import { countStepMinutes } from './steps';

/** What "boil the milk" or "cook a gruel" is taken to last when `advance` gives it no time. */
const UNTIMED_COOKING_MINUTES = 5;

const PER_BATCH_PATTERNS: Record<Locale, RegExp> = { fr: /\bpar fournée/i, en: /\bper batch\b/i };
const OIL_BATH_PATTERN = /\b(deep-fry|hot oil|oil (at|to) \d+)\b/i;
const FRYING_PATTERN = /\b(fry|frying|oil|fat|ghee|shea butter)\b/i;

export const checkSafeCookingTime: RecipeCheck = (recipe, dictionary) => {
  const ingredients = recipe.ingredients.map(({ key }) => getIngredient(dictionary, key));
  const failures = recipe.ingredients.flatMap(({ key, for_starch }): CheckFailure[] => {
    const food = getIngredient(dictionary, key);
    const min = food.min_cook_minutes;
    if (min === undefined) return [];
    const part = selectPart(recipe, for_starch ? 'starch' : 'dish');
    return (['en', 'fr'] as const).flatMap((locale): CheckFailure[] => {
      const instructions = listInstructions(part, locale);
      const minutes = countCookingMinutes(food, ingredients, instructions, locale, dictionary);
      if (minutes >= min) return [];
      return [{ code: 'undercooked', field: 'steps', values: { key, min, minutes, locale } }];
    });
  });
  return uniqBy(failures, 'values.key');
};

/** A yoghurt's milk is boiled before its long wait, so cooking may be in `advance` if it is counted. */
export const checkAdvanceCooking: RecipeCheck = ({ advance, steps, total_minutes }) => {
  const cooking_minutes = sumBy(
    splitClauses(advance?.text.en ?? '').filter(({ activity }) => activity === 'heat'),
    ({ minutes }) => minutes || UNTIMED_COOKING_MINUTES,
  );
  const min_total_minutes = cooking_minutes + countStepMinutes(steps);
  if (cooking_minutes === 0 || total_minutes >= min_total_minutes) return [];
  const values = { cooking_minutes, min_total_minutes };
  return [{ code: 'cooking_in_advance', field: 'total_minutes', values }];
};

/** More servings mean more batches, so a time for the whole amount would not scale. */
export const checkFryingTime: RecipeCheck = ({ ingredients, steps }) => {
  if (!ingredients.some((line) => line.for_frying)) return [];
  // The oil is often heated in the step before the one that gives the time.
  const fryingSteps = steps.filter(
    ({ text }, index) =>
      findDurations(text.en).length > 0 &&
      FRYING_PATTERN.test(`${steps[index - 1]?.text.en} ${text.en}`),
  );
  const likeliestStep =
    fryingSteps.find(({ text }) => OIL_BATH_PATTERN.test(text.en)) ?? fryingSteps[0];
  const field = likeliestStep ? `steps.${steps.indexOf(likeliestStep)}` : 'steps';
  return LOCALES.filter(
    (locale) => !fryingSteps.some(({ text }) => PER_BATCH_PATTERNS[locale].test(text[locale])),
  ).map((locale) => ({ code: 'missing_per_batch', field, values: { locale } }));
};
