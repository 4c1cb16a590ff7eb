import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, Intent } from '../../schemas/assistant-request';
import { listDishIngredients } from '../language/foods';
import { filterMentions, hasCue, hasCueBefore, type Utterance } from '../language/utterance';
import { createCardTest } from '../suggestions/constraints';
import { createTurn, type Dialogue } from '../turn';
import { hasEntity, listValues, pickEntities, RECIPE_INTENTS } from './entities';

/** With these, a food that the dish in focus holds stands for that dish. */
const DISH_PART_INTENTS: Intent[] = [
  'recipe_amount',
  'recipe_ingredients',
  'recipe_keeps',
  'side_request',
  'add_favourite',
];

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
export const isPlanLookup = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
): boolean =>
  intent === 'plan_question' && hasCue(utterance, 'lookup') && !hasEntity(entities, 'day');

/** "The Ghana one" and "celui au poulet" pick a dish just listed, or a version of the last one named. */
const findPointedDish = (request: AssistantRequest, dialogue: Dialogue): Entity | undefined => {
  const turn = createTurn(dialogue, request);
  const tests = pickEntities(request.entities, 'country', 'food', 'style', 'dish_type').flatMap(
    (entity) => createCardTest(entity, turn) ?? [],
  );
  if (
    tests.length === 0 ||
    ['recipe_contains', 'recipe_amount', 'can_eat'].includes(request.intent)
  )
    return undefined;
  const { state, context } = dialogue;
  const value = state.listedIds.find((id) => {
    const card = findCard(id, context);
    return card && tests.every((test) => test(card));
  });
  return value ? { type: 'recipe', value } : pickEntities(state.request?.entities ?? [], 'dish')[0];
};

const takesRecipe = (
  request: AssistantRequest,
  utterance: Utterance,
  { state }: Dialogue,
): boolean => {
  if (request.intent === 'add_items')
    return (
      hasCue(utterance, 'whole_recipe') ||
      pickEntities(state.request?.entities ?? [], 'food').length === 0
    );
  if (isPlanLookup(request, utterance)) return state.subjectTokens.length === 0;
  return [...RECIPE_INTENTS, 'set_slot', 'definition'].includes(request.intent);
};

/** False when the day is a destination: "put it on Friday". */
const namesPlannedMeal = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
): boolean => {
  if (!hasEntity(entities, 'day', 'period')) return false;
  if (intent === 'add_favourite') return !hasCue(utterance, 'reference');
  return intent !== 'set_slot' && intent !== 'plan_question';
};

const describesOtherDish = (
  { intent, entities }: AssistantRequest,
  utterance: Utterance,
  dialogue: Dialogue,
): boolean => {
  const country = findCard(dialogue.state.focusId ?? '', dialogue.context)?.country;
  return (
    !hasCue(utterance, 'reference') &&
    (hasEntity(entities, 'unknown') ||
      (['recipe_method', 'recipe_contains'].includes(intent) &&
        pickEntities(entities, 'style', 'dish_type', 'country').some(
          ({ value }) => value !== country,
        )))
  );
};

const namesOtherFood = (
  request: AssistantRequest,
  utterance: Utterance,
  cardId: string,
  { context }: Dialogue,
): boolean => {
  const { intent } = request;
  const foods = listValues(request, 'food');
  if (intent === 'recipe_contains') return namesContainingFood(utterance);
  if (foods.length === 0 || intent === 'recipe_step') return false;
  if (intent === 'can_eat') return !hasCue(utterance, 'presence');
  const isInDish = (name: string): boolean =>
    listDishIngredients(name, findCard(cardId, context), context.catalogue.dictionary).length > 0;
  return !(DISH_PART_INTENTS.includes(intent) && foods.some(isInDish));
};

/** A question that names no dish is about the one in focus, or else about those just listed. */
export const listImpliedRecipes = (
  request: AssistantRequest,
  utterance: Utterance,
  dialogue: Dialogue,
): Entity[] => {
  const { intent, entities } = request;
  const { state } = dialogue;
  if (!takesRecipe(request, utterance, dialogue) || hasEntity(entities, 'dish', 'recipe', 'item'))
    return [];
  const pointedDish = hasCue(utterance, 'pointer') && findPointedDish(request, dialogue);
  if (pointedDish) return [pointedDish, ...(hasEntity(entities, 'servings') ? [] : state.servings)];

  const comparesListed = hasCue(utterance, 'comparison') && state.listedIds.length > 1;
  const ids = state.focusId && !comparesListed ? [state.focusId] : state.listedIds;
  const asksWeekCost =
    intent === 'cost_question' &&
    ((hasCue(utterance, 'whole_week') && !hasCue(utterance, 'whole_dish')) ||
      (!comparesListed && hasCue(utterance, 'week_extreme')) ||
      (ids.length === 0 && state.request?.intent === intent));
  if (
    asksWeekCost ||
    namesPlannedMeal(request, utterance) ||
    describesOtherDish(request, utterance, dialogue) ||
    namesOtherFood(request, utterance, ids[0] ?? '', dialogue)
  )
    return [];
  if (ids.length === 0 && !RECIPE_INTENTS.includes(intent)) return [];
  if (ids.length + state.mealTime.length === 0 && hasCue(utterance, 'explicit_plan'))
    return [{ type: 'period', value: 'this_week' }];
  const earlier: Entity[] =
    ids.length > 0
      ? [...ids.map((value): Entity => ({ type: 'recipe', value })), ...state.servings]
      : state.mealTime;
  return earlier.filter(({ type }) => !hasEntity(entities, type));
};
