import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, Intent } from '../../schemas/assistant-request';
import { resolveFood } from '../language/foods';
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
export const listImpliedRecipes = (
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
  const lastDishes = pickEntities(state.request?.entities ?? [], 'dish');
  if (
    hasEntity(entities, 'country') &&
    hasCue(utterance, 'pointer') &&
    lastDishes.length > 0 &&
    !hasEntity(entities, 'food', 'style', 'dish_type', 'unknown')
  )
    return lastDishes.slice(0, 1);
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
      !(intent === 'can_eat' && hasCue(utterance, 'presence')) &&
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
