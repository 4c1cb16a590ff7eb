import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, EntityType, Intent } from '../../schemas/assistant-request';
import { resolveFood } from '../language/foods';
import { filterMentions, hasCue, hasCueBefore, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import {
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
const FOOD_SUBJECT_INTENTS: Intent[] = [
  'substitute_question',
  'definition',
  'add_items',
  'add_dislike',
  'conversion',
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
      entity.type === 'number' && hasEntity(previous.entities, 'servings')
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

/** A question that names no dish is about the one in focus, or else about those just listed. */
const listImpliedRecipes = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  { state, context }: Dialogue,
): Entity[] => {
  const takesRecipe =
    RECIPE_INTENTS.includes(intent) ||
    intent === 'set_slot' ||
    intent === 'definition' ||
    (intent === 'add_items' &&
      (hasCue(utterance, 'whole_recipe') ||
        pickEntities(state.request?.entities ?? [], 'food').length === 0));
  if (!takesRecipe || hasEntity(entities, 'dish', 'recipe', 'item')) return [];
  const ids = state.focusId ? [state.focusId] : state.listedIds;
  const usesFood = (name: string): boolean =>
    resolveFood(name, context.catalogue.dictionary).members.some(({ key }) =>
      findCard(ids[0] ?? '', context)?.ingredient_keys.includes(key),
    );
  const foods = listValues({ entities }, 'food');
  const namesOtherSubject =
    (intent !== 'set_slot' &&
      hasEntity(entities, 'day', 'period') &&
      (!['recipe_keeps', 'add_favourite'].includes(intent) || !hasCue(utterance, 'reference'))) ||
    (hasEntity(entities, 'unknown') && !hasCue(utterance, 'reference')) ||
    (['recipe_method', 'recipe_contains'].includes(intent) &&
      hasEntity(entities, 'style', 'dish_type', 'country') &&
      !hasCue(utterance, 'reference')) ||
    (intent === 'recipe_contains' && namesContainingFood(utterance)) ||
    (intent === 'cost_question' && hasCue(utterance, 'whole_week')) ||
    (foods.length > 0 &&
      intent !== 'recipe_contains' &&
      !(['recipe_amount', 'add_favourite'].includes(intent) && foods.some(usesFood)));
  if (namesOtherSubject) return [];
  if (ids.length === 0 && state.request?.intent === 'swap_slot' && intent !== 'set_slot')
    return state.mealTime;
  const servings =
    ids.length > 0 && !hasEntity(entities, 'servings')
      ? pickEntities(state.request?.entities ?? [], 'servings')
      : [];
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
    FOOD_SUBJECT_INTENTS.includes(intent) ||
    (intent === 'dish_request' && hasCue(utterance, 'with_it'));
  if (!refersToFood || pickEntities(entities, 'food', 'dish', 'item', 'unknown').length > 0)
    return [];
  const refusedFoods = pickEntities(state.request?.entities ?? [], 'food').filter(
    ({ is_negated }) => is_negated,
  );
  if (refusedFoods.length > 0 && ['add_dislike', 'substitute_question'].includes(intent))
    return refusedFoods;
  return index.foods.matcher.findLongest(state.subjectTokens).map(({ value }) => ({
    type: intent === 'add_items' ? 'item' : 'food',
    value,
    is_negated: intent === 'add_dislike',
  }));
};

/** A question about the menu, the list or the cost that names no time keeps the last one's week. */
const listImpliedPeriods = (
  { intent, entities }: AssistantRequest,
  { state }: Dialogue,
): Entity[] =>
  WEEK_INTENTS.includes(intent) &&
  state.request &&
  WEEK_INTENTS.includes(state.request.intent) &&
  !hasEntity(entities, 'day', 'meal', 'period')
    ? pickEntities(state.request.entities, 'period')
    : [];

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

export const listImpliedEntities = (
  request: AssistantRequest,
  utterance: Utterance,
  dialogue: Dialogue,
): Entity[] => {
  const recipes = listImpliedRecipes(request, utterance, dialogue);
  const country = findCard(dialogue.state.focusId ?? '', dialogue.context)?.country;
  return [
    ...(country && hasCue(utterance, 'same_country')
      ? [{ type: 'country', value: country } as const]
      : []),
    ...(recipes.length > 0 ? recipes : listImpliedFoods(request, utterance, dialogue)),
    ...listImpliedTimes(request, utterance, dialogue),
    ...listImpliedPeriods(request, dialogue),
    ...listImpliedRefusals(request, dialogue),
  ];
};
