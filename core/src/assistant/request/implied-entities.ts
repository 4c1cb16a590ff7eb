import { DAYS } from '../../calendar';
import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, Intent } from '../../schemas/assistant-request';
import { toAllergenName } from '../language/foods';
import { hasCue, hasMention, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { findValue, hasEntity, pickEntities, SLOT_INTENTS } from './entities';
import { isPlanLookup, listImpliedRecipes } from './implied-recipes';

/** The intents that take the last food named as their subject, and as which entity. */
const SUBJECT_TYPES: Partial<Record<Intent, 'food' | 'item' | 'dish'>> = {
  substitute_question: 'food',
  definition: 'food',
  add_dislike: 'food',
  conversion: 'food',
  add_items: 'item',
  side_request: 'dish',
};
const WEEK_INTENTS: Intent[] = ['plan_question', 'list_question', 'cost_question'];

/** "Change-le" after "on mange quoi jeudi soir ?" is about that meal. */
const listImpliedTimes = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state }: Dialogue,
): Entity[] => {
  const namesSource = intent !== 'set_slot' && hasEntity(entities, 'dish');
  if (!SLOT_INTENTS.includes(intent) || namesSource) {
    if (hasEntity(entities, 'day', 'period')) return [];
    const shopsForMeal = intent === 'list_question' && hasCue(utterance, 'for_it');
    if (shopsForMeal || hasCue(utterance, 'same_day')) return pickEntities(state.mealTime, 'day');
    if (intent !== 'plan_question' || !hasCue(utterance, 'past_tense')) return [];
  }
  if (!hasEntity(entities, 'day'))
    return state.mealTime.filter(({ type }) => !hasEntity(entities, type));
  const placesSuggestion = intent === 'set_slot' && !hasEntity(entities, 'meal', 'dish');
  return placesSuggestion ? pickEntities(state.mealTime, 'meal') : [];
};

/** "What can I make with it?" and "what can replace it?" are about the food of the last question. */
const listImpliedFoods = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state, index }: Dialogue,
): Entity[] => {
  const refersToFood =
    intent in SUBJECT_TYPES ||
    isPlanLookup({ intent, entities }, utterance) ||
    (intent === 'list_question' && hasCue(utterance, 'lookup')) ||
    (intent === 'dish_request' &&
      (hasCue(utterance, 'with_it') || utterance.tokens.at(-1) === 'avec'));
  const addsFoods = intent === 'dish_request' && hasCue(utterance, 'addition');
  // The subject of a dislike or of a substitution is itself negated.
  const is_negated = ['add_dislike', 'substitute_question'].includes(intent);
  const hasSubject = pickEntities(entities, 'food', 'dish', 'item', 'diet', 'unknown').some(
    (entity) => is_negated || !entity.is_negated,
  );
  if (!refersToFood || (hasSubject && !addsFoods)) return [];
  const refusedFoods = pickEntities(state.request?.entities ?? [], 'food').filter(
    ({ is_negated }) => is_negated,
  );
  if (refusedFoods.length > 0 && is_negated) return refusedFoods;
  return index.foods.matcher.findLongest(state.subjectTokens).map(({ value }) => ({
    type: SUBJECT_TYPES[intent] ?? 'food',
    value,
    is_negated,
  }));
};

/** A question about the menu, the list or the cost that names no time keeps the last one's week. */
const listImpliedPeriods = (
  { intent, entities }: AssistantRequest,
  { state }: Dialogue,
): Entity[] => {
  if (!WEEK_INTENTS.includes(intent) || hasEntity(entities, 'day', 'meal', 'period')) return [];
  if (!state.request || ![...WEEK_INTENTS, ...SLOT_INTENTS].includes(state.request.intent))
    return [];
  const isNextWeek = state.mealTime.some(
    ({ type, value }) => value === 'next_week' || (type === 'day' && value >= DAYS.length),
  );
  return isNextWeek ? [{ type: 'period', value: 'next_week' }] : [];
};

/** "How much will those come to?" prices the part of the list that was just read out. */
const listImpliedPurchases = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state }: Dialogue,
): Entity[] => {
  if (intent !== 'cost_question' || state.request?.intent !== 'list_question') return [];
  if (hasEntity(entities, 'dish', 'food', 'day', 'period') || hasCue(utterance, 'whole_week'))
    return [];
  const filters = pickEntities(state.request.entities, 'food', 'category', 'day', 'period');
  return hasEntity(filters, 'day', 'period')
    ? filters
    : [...filters, { type: 'period', value: 'this_week' }];
};

/** "From the same country" and "dishes like that" describe the dish in focus. */
const listLikenesses = (utterance: Utterance, { state, context }: Dialogue): Entity[] => {
  const card = findCard(state.focusId ?? '', context);
  if (!card || !hasCue(utterance, 'same_country', 'similar')) return [];
  return [
    { type: 'country', value: card.country },
    { type: 'recipe', value: card.id, is_negated: true },
    ...(hasCue(utterance, 'similar')
      ? [{ type: 'dish_type', value: card.dish_type } as const]
      : []),
  ];
};

const listScaledServings = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state, context }: Dialogue,
): Entity[] => {
  if (
    !intent.startsWith('recipe') ||
    hasEntity(entities, 'servings') ||
    !hasCue(utterance, 'doubling', 'halving')
  )
    return [];
  const servings =
    findValue({ entities: state.servings }, 'servings') ?? context.preferences.household_size;
  return [
    { type: 'servings', value: Math.ceil(servings * (hasCue(utterance, 'doubling') ? 2 : 0.5)) },
  ];
};

/** "Is there peanut in it?", then "my niece is allergic": the allergy is to the food just named. */
const listImpliedAllergens = (utterance: Utterance, { state, context }: Dialogue): Entity[] =>
  hasCue(utterance, 'allergy') && !hasMention(utterance, 'food')
    ? pickEntities(state.request?.entities ?? [], 'food').map(({ value }) => ({
        type: 'guest_food',
        value: toAllergenName(String(value), context.catalogue.dictionary),
      }))
    : [];

export const listImpliedEntities = (
  request: AssistantRequest,
  utterance: Utterance,
  dialogue: Dialogue,
): Entity[] => {
  const recipes = listImpliedRecipes(request, utterance, dialogue);
  return [
    ...(request.intent === 'dish_request' ? listLikenesses(utterance, dialogue) : []),
    ...listScaledServings(request, utterance, dialogue),
    ...(recipes.length > 0 ? recipes : listImpliedFoods(request, utterance, dialogue)),
    ...listImpliedTimes(request, utterance, dialogue),
    ...listImpliedPeriods(request, dialogue),
    ...listImpliedPurchases(request, utterance, dialogue),
    ...listImpliedAllergens(utterance, dialogue),
  ];
};
