import sum from 'lodash/sum.js';
import { getIngredient } from '../../dictionary';
import { findDurations } from '../../durations';
import type { CheckFailure, RecipeCheck } from './failure';

const AMOUNT_PATTERN =
  /\d+\s*(k?g|[mcd]?l|litres?|grammes?|grams?|tsp|tbsp|cuill\S+|(tea|table)spoons?|cups?|verres?)(?![a-zà-ÿ’'])/i;
const PARALLEL_STEP_PATTERN = /^(meanwhile|while|during)\b/i;

export const checkStepsScale: RecipeCheck = ({ steps }) =>
  steps.flatMap(({ text }, index): CheckFailure[] => {
    const amount = AMOUNT_PATTERN.exec(`${text.fr} ${text.en}`)?.[0];
    return amount ? [{ code: 'amount_in_step', field: `steps.${index}`, values: { amount } }] : [];
  });

export const checkDurationsAgree: RecipeCheck = ({ steps }) =>
  steps.flatMap(({ text }, index): CheckFailure[] => {
    const values = { fr: sum(findDurations(text.fr)), en: sum(findDurations(text.en)) };
    return values.fr === values.en
      ? []
      : [{ code: 'durations_differ', field: `steps.${index}`, values }];
  });

export const checkTotalTime: RecipeCheck = ({ steps, total_minutes }) => {
  let sequentialMinutes = 0;
  let longestParallelMinutes = 0;
  for (const { text } of steps) {
    const minutes = sum(findDurations(text.en));
    if (PARALLEL_STEP_PATTERN.test(text.en)) {
      longestParallelMinutes = Math.max(longestParallelMinutes, minutes);
    } else {
      sequentialMinutes += minutes;
    }
  }
  const step_minutes = Math.max(sequentialMinutes, longestParallelMinutes);
  if (step_minutes <= total_minutes) return [];
  return [
    { code: 'steps_exceed_total', field: 'total_minutes', values: { step_minutes, total_minutes } },
  ];
};

export const checkSafeCookingTime: RecipeCheck = ({ ingredients, steps, advance }, dictionary) => {
  const instructions = [...steps, ...(advance ? [advance] : [])];
  const timedMinutes = sum(instructions.flatMap(({ text }) => findDurations(text.en)));
  return ingredients.flatMap(({ key }): CheckFailure[] => {
    const min = getIngredient(dictionary, key).min_cook_minutes ?? 0;
    return timedMinutes >= min
      ? []
      : [{ code: 'undercooked', field: 'steps', values: { key, min } }];
  });
};
