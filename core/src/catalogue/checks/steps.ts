import sum from 'lodash/sum.js';
import { findDurations } from '../../durations';
import type { RecipeStep } from '../../schemas/recipe';
import { isParallelStep } from '../instructions/clauses';
import type { CheckFailure, RecipeCheck } from './failure';

const AMOUNT_PATTERN =
  /\d+\s*(k?g|[mcd]?l|litres?|grammes?|grams?|tsp|tbsp|cuill\S+|(tea|table)spoons?|cups?|verres?)(?![a-zà-ÿ’'])/i;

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

/** The least time that the steps take, when the parallel ones overlap the others. */
export const countStepMinutes = (steps: RecipeStep[]): number => {
  let sequentialMinutes = 0;
  let longestParallelMinutes = 0;
  for (const { text } of steps) {
    const minutes = sum(findDurations(text.en));
    if (isParallelStep(text.en)) {
      longestParallelMinutes = Math.max(longestParallelMinutes, minutes);
    } else {
      sequentialMinutes += minutes;
    }
  }
  return Math.max(sequentialMinutes, longestParallelMinutes);
};

export const checkTotalTime: RecipeCheck = ({ steps, total_minutes }) => {
  const step_minutes = countStepMinutes(steps);
  if (step_minutes <= total_minutes) return [];
  return [
    { code: 'steps_exceed_total', field: 'total_minutes', values: { step_minutes, total_minutes } },
  ];
};
