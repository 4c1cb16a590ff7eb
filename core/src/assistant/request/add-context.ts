import { DAYS } from '../../calendar';
import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, EntityType, Intent } from '../../schemas/assistant-request';
import { resolveFood } from '../language/foods';
import { filterMentions, hasCue, hasCueBefore, type Utterance } from '../language/utterance';
import { createCardTest } from '../suggestions/constraints';
import { createTurn, type Dialogue } from '../turn';
import {
  findValue,
  hasEntity,
  listValues,
  omitEntities,
  pickEntities,
  RECIPE_INTENTS,
  SLOT_INTENTS,
} from './entities';

const MAX_SKIPPED_COUNT = 30;
/** A new entity replaces the earlier ones of its group. */
const ENTITY_GROUPS: EntityType[][] = [
  ['country', 'region'],
  ['dish', 'recipe', 'dish_type', 'style'],
  ['day', 'period'],
  ['servings', 'extra_servings'],
];
/** The intents that take the last food named as their subject, and as which entity. */
const SUBJECT_TYPES: Partial<Record<Intent, 'food' | 'item' | 'dish'>> = {
  substitute_question: 'food',
  definition: 'food',
  add_dislike: 'food',
  conversion: 'food',
  add_items: 'item',
  side_request: 'dish',
};
/** With these, a food that the dish in focus holds stands for that dish. */
const DISH_PART_INTENTS: Intent[] = [
  'recipe_amount',
  'recipe_ingredients',
  'recipe_keeps',
  'side_request',
  'add_favourite',
];
const WEEK_INTENTS: Intent[] = ['plan_question', 'list_question', 'cost_question'];

const isSameGroup = (first: Entity, second: Entity): boolean =>
  first.type === second.type ||
  ENTITY_GROUPS.some((group) => group.includes(first.type) && group.includes(second.type));

/** Refusals and qualities add up; any other constraint replaces the earlier one of its kind. */
export const amendSearch = (
  entities: Entity[],
  search: AssistantRequest,
  skippedIds: string[],
): Entity[] => {
  const isReplaced = (old: Entity): boolean =>
    entities.some(
      (entity) =>
        isSameGroup(old, entity) &&
        (old.value === entity.value ||
          !(old.is_negated || entity.is_negated || old.type === 'quality')),
    );
  const skipped = [
    ...skippedIds.map((value): Entity => ({ type: 'recipe', value, is_negated: true })),
    ...pickEntities(search.entities, 'recipe'),
  ];
  return [
    ...omitEntities(search.entities, 'recipe', 'unknown', 'guest_food', 'topic').filter(
      (old) => !isReplaced(old),
    ),
    ...entities,
    ...skipped.slice(0, MAX_SKIPPED_COUNT),
  ];
};

/** Asks the previous question again, about what the fragment names. */
export const repeatQuestion = (fragment: Entity[], previous: AssistantRequest): Entity[] => {
  // A bare number corrects the headcount.
  const entities = fragment.map(
    (entity): Entity =>
      entity.type === 'number' && !hasEntity(previous.entities, 'number', 'step')
        ? { ...entity, type: 'servings' }
        : entity,
  );
  const changesDish =
    RECIPE_INTENTS.includes(previous.intent) &&
    (hasEntity(entities, 'dish', 'recipe', 'day', 'period') ||
      (previous.intent === 'recipe_keeps' && hasEntity(entities, 'food')));
  const changesFood = pickEntities(entities, 'food', 'diet').length > 0;
  const kept = omitEntities(
    previous.entities,
    'unknown',
    'guest_food',
    'topic',
    'term',
    ...(changesDish ? (['dish', 'recipe', 'day', 'period'] as const) : []),
    ...(changesFood ? (['food', 'diet'] as const) : []),
  );
  return [
    ...entities,
    ...kept.filter((old) => !entities.some((entity) => isSameGroup(old, entity))),
  ];
};

/** "Does soy sauce contain gluten?" asks about one food in another. */
const namesContainingFood = (utterance: Utterance): boolean => {
  const foods = filterMentions(utterance, 'food');
  return (
    foods.length > 1 &&
    foods.some(
      (food) =>
        hasCueBefore(utterance, 'inside', food, 1) ||
        utterance.grammarCues.some(
          ({ value, start }) => value === 'containing' && start === food.end,
        ),
    )
  );
};

/** "Is it on the menu?" */
const isPlanLookup = ({ intent, entities }: AssistantRequest, utterance: Utterance): boolean =>
  intent === 'plan_question' && hasCue(utterance, 'lookup') && !hasEntity(entities, 'day');

/** "The Ghana one" and "celui au poulet" pick among the dishes just listed. */
const findPointedId = (request: AssistantRequest, dialogue: Dialogue): string | undefined => {
  const turn = createTurn(dialogue, request);
  const tests = pickEntities(request.entities, 'country', 'food', 'style', 'dish_type').flatMap(
    (entity) => createCardTest(entity, turn) ?? [],
  );
  if (
    tests.length === 0 ||
    ['recipe_contains', 'recipe_amount', 'can_eat'].includes(request.intent)
  )
    return undefined;
  return dialogue.state.listedIds.find((id) => {
    const card = findCard(id, dialogue.context);
    return card && tests.every((test) => test(card));
  });
};

/** A question that names no dish is about the one in focus, or else about those just listed. */
const listImpliedRecipes = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  dialogue: Dialogue,
): Entity[] => {
  const { state, context } = dialogue;
  const takesRecipe =
    RECIPE_INTENTS.includes(intent) ||
    intent === 'set_slot' ||
    intent === 'definition' ||
    (isPlanLookup({ intent, entities }, utterance) && state.subjectTokens.length === 0) ||
    (intent === 'add_items' &&
      (hasCue(utterance, 'whole_recipe') ||
        pickEntities(state.request?.entities ?? [], 'food').length === 0));
  if (!takesRecipe || hasEntity(entities, 'dish', 'recipe', 'item')) return [];
  const pointedId = hasCue(utterance, 'pointer') && findPointedId({ intent, entities }, dialogue);
  if (pointedId) return [{ type: 'recipe', value: pointedId }];
  const comparesListed = hasCue(utterance, 'comparison') && state.listedIds.length > 1;
  const ids = state.focusId && !comparesListed ? [state.focusId] : state.listedIds;
  const usesFood = (name: string): boolean =>
    resolveFood(name, context.catalogue.dictionary).members.some(({ key }) =>
      findCard(ids[0] ?? '', context)?.ingredient_keys.includes(key),
    );
  const foods = listValues({ entities }, 'food');
  const namesOtherSubject =
    (!['set_slot', 'plan_question'].includes(intent) &&
      hasEntity(entities, 'day', 'period') &&
      !(intent === 'recipe_keeps' && state.focusId) &&
      !(intent === 'add_favourite' && hasCue(utterance, 'reference'))) ||
    (hasEntity(entities, 'unknown') && !hasCue(utterance, 'reference')) ||
    (['recipe_method', 'recipe_contains'].includes(intent) &&
      hasEntity(entities, 'style', 'dish_type', 'country') &&
      !hasCue(utterance, 'reference')) ||
    (intent === 'recipe_contains' && namesContainingFood(utterance)) ||
    (intent === 'cost_question' && hasCue(utterance, 'whole_week')) ||
    (intent === 'cost_question' && !comparesListed && hasCue(utterance, 'week_extreme')) ||
    (foods.length > 0 &&
      !['recipe_contains', 'recipe_step'].includes(intent) &&
      !(DISH_PART_INTENTS.includes(intent) && foods.some(usesFood)));
  if (namesOtherSubject) return [];
  if (ids.length === 0)
    return RECIPE_INTENTS.includes(intent) &&
      !(intent === 'cost_question' && state.request?.intent === intent)
      ? state.mealTime.filter(({ type }) => !hasEntity(entities, type))
      : [];
  const servings = hasEntity(entities, 'servings') ? [] : state.servings;
  return [...ids.map((value): Entity => ({ type: 'recipe', value })), ...servings];
};

/** "Change-le" after "on mange quoi jeudi soir ?" is about that meal. */
const listImpliedTimes = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state }: Dialogue,
): Entity[] => {
  const namesSource = intent !== 'set_slot' && hasEntity(entities, 'dish');
  if (!SLOT_INTENTS.includes(intent) || namesSource)
    return hasCue(utterance, 'same_day') && !hasEntity(entities, 'day')
      ? pickEntities(state.mealTime, 'day')
      : [];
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
    (intent === 'dish_request' && hasCue(utterance, 'with_it'));
  if (!refersToFood || pickEntities(entities, 'food', 'dish', 'item', 'unknown').length > 0)
    return [];
  const refusedFoods = pickEntities(state.request?.entities ?? [], 'food').filter(
    ({ is_negated }) => is_negated,
  );
  const is_negated = ['add_dislike', 'substitute_question'].includes(intent);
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

/** The search that follows a dislike leaves that food out, whether or not it was saved. */
const listImpliedRefusals = (
  { intent, entities }: AssistantRequest,
  { state }: Dialogue,
): Entity[] =>
  intent === 'dish_request' && state.request?.intent === 'add_dislike'
    ? pickEntities(state.request.entities, 'food').filter(
        (food) => food.is_negated && !entities.some(({ value }) => value === food.value),
      )
    : [];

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
    ...listImpliedRefusals(request, dialogue),
  ];
};
