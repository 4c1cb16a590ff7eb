import deburr from 'lodash/deburr.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { findDurations } from '../../durations';
import type { Locale } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';
import { ENGLISH_GRAMMAR } from './grammar/english';
import { FRENCH_GRAMMAR } from './grammar/french';
import type { Activity, Grammar } from './grammar/grammar';

export const GRAMMARS: Record<Locale, Grammar> = { fr: FRENCH_GRAMMAR, en: ENGLISH_GRAMMAR };

/** One action of an instruction: "add the leaves", "keep boiling for 45 min". */
export interface Clause {
  /** Without accents. */
  text: string;
  /** `null` when it has no known verb: "after 15 min". */
  activity: Activity | null;
  minutes: number;
}

const findActivity = (text: string, { activities, nonAction }: Grammar): Activity | null => {
  const actionText = text.replace(nonAction, '');
  return activities.find(([, pattern]) => pattern.test(actionText))?.[0] ?? null;
};

const countMinutes = (text: string, { finalTime, overlappingTime, perSide }: Grammar): number =>
  sumBy(text.split(','), (part) => {
    if (finalTime.test(part) || overlappingTime.test(part)) return 0;
    return sum(findDurations(part)) * (perSide.test(part) ? 2 : 1);
  });

export const splitClauses = (instruction: string, locale: Locale = 'en'): Clause[] => {
  const grammar = GRAMMARS[locale];
  return deburr(instruction)
    .split(grammar.boundary)
    .filter(Boolean)
    .map((text) => ({
      text,
      activity: findActivity(text, grammar),
      minutes: countMinutes(text, grammar),
    }));
};

export const isParallelStep = (text: string, locale: Locale = 'en'): boolean =>
  GRAMMARS[locale].parallelStep.test(text);

export const listInstructions = (
  { advance, steps }: Pick<RecipeContent, 'advance' | 'steps'>,
  locale: Locale,
): string[] => [...(advance ? [advance] : []), ...steps].map(({ text }) => text[locale]);
