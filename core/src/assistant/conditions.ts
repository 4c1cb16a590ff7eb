import differenceBy from 'lodash/differenceBy.js';
import without from 'lodash/without.js';
import type { Restrictions } from '../diet';
import { findDurations } from '../durations';
import type { KnowledgeEntry } from './data';
import { joinSentences } from './formatter';
import { ADVICE_TOPICS } from './knowledge/entry-foods';
import { addRefusals, type Food, isFoodAllowed, listCoveredKeys } from './language/foods';
import { listValues } from './request/entities';
import type { ConversationState } from './state';
import { type CardTest, estimateCardNutrition } from './suggestions/constraints';
import type { Turn } from './turn';

/** A conversation never ends, so a condition lapses this many messages after its last mention. */
const CONDITION_MESSAGE_COUNT = 20;
/** In a serving: the top of the usual guide for one meal. */
const MAX_CARBOHYDRATE_GRAMS = 60;
const SALTED_WATER_PATTERN =
  /\b(well[- ]|lightly )?salted (?=water)|(?<=eau( bouillante| froide)?) (bien )?salée/g;

/** The entry `diabetes__rice` answers a narrower question about `diabetes`. */
export const getBaseCondition = (entryId: string): string => entryId.replace(/__.*/, '');

export const getNextConditions = ({ request, state }: Turn): ConversationState['conditions'] =>
  Object.fromEntries([
    ...Object.entries(state.conditions)
      .filter(([, count]) => count > 1)
      .map(([id, count]) => [id, count - 1]),
    ...listValues(request, 'condition').map((id) => [id, CONDITION_MESSAGE_COUNT]),
  ]);

const listConditionIds = ({ request, state }: Turn): string[] =>
  [...Object.keys(state.conditions), ...listValues(request, 'condition')].map(getBaseCondition);

export const listLimitedFoods = (turn: Turn): string[] => {
  const ids = listConditionIds(turn);
  return Object.entries(turn.index.vocabulary.groups.condition).flatMap(([id, foods]) =>
    ids.includes(id) ? foods : [],
  );
};

/** Tells whether a dish may be suggested. Nearly every recipe has salt, which the cook can cut. */
export const createConditionTest = (turn: Turn): CardTest => {
  const limitedKeys = new Set(
    without(listLimitedFoods(turn), 'salt').flatMap((name) =>
      listCoveredKeys(name, turn.context.catalogue.dictionary),
    ),
  );
  const limitsStarch = listConditionIds(turn).some((id) => id === 'diabetes' || id === 'obesity');
  return (card) =>
    !card.ingredient_keys.some((key) => limitedKeys.has(key)) &&
    (!limitsStarch ||
      (card.is_light &&
        (estimateCardNutrition(card, turn)?.carbohydrate ?? 0) <= MAX_CARBOHYDRATE_GRAMS));
};

export const addConditionLimits = (turn: Turn): Restrictions =>
  addRefusals(turn.restrictions, listLimitedFoods(turn), turn.context.catalogue.dictionary);

/** The entry's main text, without the sentences that advise a limited food. Cooking times are kept. */
export const adaptToConditions = (entry: KnowledgeEntry, turn: Turn): string => {
  const { index, restrictions, format, formatList, localize } = turn;
  const limitedNames = listLimitedFoods(turn);
  if (limitedNames.length === 0 || !ADVICE_TOPICS.includes(entry.topic)) return localize(entry);
  const limits = addConditionLimits(turn);
  const subjects = index.foods.listNamedFoods(entry.questions);
  const listConflicts = (text: string): Food[] =>
    differenceBy(index.foods.listNamedFoods([text]), subjects, 'key').filter(
      (food) => isFoodAllowed(food, restrictions) && !isFoodAllowed(food, limits),
    );
  const text = limitedNames.includes('salt')
    ? localize(entry).replace(SALTED_WATER_PATTERN, '')
    : localize(entry);
  const labels = listConflicts(text).map(({ label }) => label);
  return joinSentences(
    ...text
      .split(/(?<=\.) /)
      .filter(
        (sentence) => listConflicts(sentence).length === 0 || findDurations(sentence).length > 0,
      ),
    labels.length > 0 && format('conditionLimit', { foods: formatList(labels) }),
  );
};
