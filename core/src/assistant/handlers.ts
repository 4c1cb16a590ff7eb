import type { Intent } from '../schemas/assistant-request';
import type { AnswerKind } from '../schemas/message';
import { addComparison, requireOneDish } from './answers/comparison';
import { answerConversion } from './answers/conversion';
import { answerCostQuestion } from './answers/cost';
import { answerCanEat, answerCanEatFood, answerContains, answerFoodContains } from './answers/diet';
import { suggestBatchDishes, suggestDishes, suggestSides } from './answers/dishes';
import {
  answerFoodNutrition,
  answerFromEntry,
  answerFromHazardEntry,
  answerFromNearestEntry,
  defineIngredient,
  describeCondition,
  quoteCookingStep,
} from './answers/knowledge';
import { answerListQuestion } from './answers/list';
import { answerPlanQuestion } from './answers/plan';
import {
  answerGuestNote,
  proposeDislike,
  proposeFavourite,
  proposeItems,
} from './answers/profile-actions';
import {
  answerAmounts,
  answerEffort,
  answerIngredients,
  answerKeeping,
  answerMethod,
  answerNutrition,
  answerSummary,
  answerTime,
} from './answers/recipe';
import { answerStep } from './answers/step';
import { hasInexactName, listNamedCards } from './answers/subjects';
import { answerSubstitute } from './answers/substitute';
import {
  proposeClear,
  proposeMove,
  proposeServings,
  proposeSet,
  proposeSwap,
} from './answers/week-actions';
import type { TextKey } from './formatter';
import { findValue, hasEntity, listValues, pickEntities } from './request/entities';
import type { Handler, Reply, Turn } from './turn';

const createFixedHandler =
  (kind: AnswerKind, key: TextKey): Handler =>
  ({ format }) => ({ kind, text: format(key) });

const answerCondition: Handler = (turn) =>
  hasEntity(turn.request.entities, 'condition')
    ? { kind: 'medical', text: describeCondition(turn) }
    : undefined;

/** An entry about this very food comes before the recipe's figures, but not before its allergens. */
const answerNarrowCondition: Handler = (turn) =>
  findValue(turn.request, 'condition')?.includes('__') &&
  !hasEntity(turn.request.entities, 'guest_food')
    ? answerCondition(turn)
    : undefined;

const suggestDishesByFood: Handler = (turn) =>
  hasEntity(turn.request.entities, 'food', 'style', 'dish_type', 'country')
    ? suggestDishes(turn)
    : undefined;

/** "How is cassava leaf stew made?" wants a recipe, not the entry on cooking one of its foods. */
const suggestStews: Handler = (turn) =>
  hasEntity(turn.request.entities, 'food') && listValues(turn.request, 'style').includes('stew')
    ? suggestDishes(turn)
    : undefined;

/** "Can it be baked?" is about a method that the recipe does not describe. */
const answerOtherMethod: Handler = (turn) =>
  hasEntity(turn.request.entities, 'style')
    ? (answerFromEntry(turn) ?? answerFromNearestEntry(turn))
    : undefined;

/** "Tomato stew" and "water for 1 kg of rice" are general, although a recipe has those words. */
const answerGeneralCase: Handler = (turn) =>
  hasInexactName(turn) ||
  (hasEntity(turn.request.entities, 'measure') && hasEntity(turn.request.entities, 'number'))
    ? answerFromEntry(turn)
    : undefined;

/** With nothing named to look for, the whole method says more than a general entry. */
const answerMissingStep: Handler = async (turn) => {
  const isVague = pickEntities(turn.request.entities, 'term').every((term) => term.is_uncertain);
  return (isVague && (await answerMethod(turn))) || answerFromEntry(turn);
};

const askDish: Handler = ({ request, format }) => {
  const words = listValues(request, 'unknown').join(' ');
  return { kind: 'question', text: words ? format('unknownDish', { words }) : format('askDish') };
};

const GENERAL_ADVICE = [answerFromEntry, answerCondition, answerFromNearestEntry];

/** Each intent's sources, the most specific first: a recipe's own fact comes before general advice. */
const HANDLERS: Record<Intent, Handler[]> = {
  dish_request: [suggestDishes],
  batch_request: [suggestBatchDishes],
  side_request: [suggestSides, askDish],
  guest_note: [answerGuestNote],
  recipe_method: [answerMethod, suggestStews, answerFromEntry, suggestDishesByFood, askDish],
  recipe_ingredients: [answerIngredients, ...GENERAL_ADVICE, defineIngredient, askDish],
  recipe_step: [answerStep, answerMissingStep, answerMethod, answerFromNearestEntry, askDish],
  recipe_amount: [answerGeneralCase, answerAmounts, ...GENERAL_ADVICE, askDish],
  recipe_time: [
    addComparison('quick', answerTime),
    answerFromEntry,
    quoteCookingStep,
    answerFromNearestEntry,
    askDish,
  ],
  recipe_effort: [
    answerOtherMethod,
    addComparison('easy', answerEffort),
    ...GENERAL_ADVICE,
    askDish,
  ],
  recipe_nutrition: [
    addComparison('light', answerNutrition),
    answerFoodNutrition,
    answerCondition,
    askDish,
  ],
  recipe_keeps: [
    answerFromHazardEntry,
    answerGeneralCase,
    answerKeeping,
    ...GENERAL_ADVICE,
    askDish,
  ],
  recipe_contains: [answerContains, answerFoodContains, ...GENERAL_ADVICE, askDish],
  can_eat: [
    answerNarrowCondition,
    answerCanEat,
    answerCanEatFood,
    answerCondition,
    answerFromEntry,
    askDish,
  ],
  substitute_question: [
    answerSubstitute,
    ...GENERAL_ADVICE,
    createFixedHandler('question', 'askIngredient'),
  ],
  conversion: [answerConversion, ...GENERAL_ADVICE],
  definition: [answerFromEntry, answerSummary, defineIngredient, answerFromNearestEntry],
  cooking_question: [answerConversion, ...GENERAL_ADVICE],
  medical_question: [answerCondition],
  plan_question: [answerPlanQuestion],
  list_question: [answerListQuestion],
  cost_question: [addComparison('cheap', answerCostQuestion)],
  swap_slot: [proposeSwap],
  set_slot: [requireOneDish(proposeSet), askDish],
  move_slot: [proposeMove],
  clear_slot: [proposeClear],
  set_servings: [proposeServings],
  add_items: [proposeItems],
  add_favourite: [requireOneDish(proposeFavourite), askDish],
  add_dislike: [proposeDislike],
  yes: [createFixedHandler('small_talk', 'acknowledgement')],
  no: [createFixedHandler('small_talk', 'declined')],
  greeting: [createFixedHandler('small_talk', 'greeting')],
  thanks: [createFixedHandler('small_talk', 'thanks')],
  app_help: [answerFromEntry, answerFromNearestEntry, createFixedHandler('small_talk', 'identity')],
  other: [createFixedHandler('unknown', 'offTopic')],
};

export const handleRequest = async (turn: Turn): Promise<Reply> => {
  for (const handler of HANDLERS[turn.request.intent]) {
    const reply = await handler(turn);
    if (reply) return reply;
  }
  const cards = listNamedCards(turn);
  return { kind: 'unknown', text: turn.format(cards.length > 0 ? 'seeRecipe' : 'unknown'), cards };
};
