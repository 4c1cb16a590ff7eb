import type { Ingredient } from '../../schemas/dictionary';
import { listSubstitutes } from '../../substitutes';
import { addRefusals, type Food, listPrincipalMembers } from '../language/foods';
import { hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { formatName, formatNames, joinSentences } from '../texts/format';
import type { Reply, Turn } from '../turn';

const MAX_SUBSTITUTE_COUNT = 4;

export const asksForSubstitute = (message: Message): boolean => {
  if (hasIntent(message, 'substitute')) return true;
  const asksForDish = hasIntent(message, 'request') || hasSegment(message, 'meal', 'time_of_day');
  if (asksForDish || message.refusedNames.length === 0) return false;
  // "Can I make mafé without peanuts?"
  const altersDish =
    message.dish?.isDescriptive === false &&
    hasIntent(message, 'permission') &&
    hasIntent(message, 'lack');
  const reportsShortage =
    hasIntent(message, 'shortage') && filterByKind(message.affirmed, 'food').length === 0;
  return altersDish || reportsShortage || (hasIntent(message, 'lack') && hasIntent(message, 'use'));
};

/** The food to replace is the one after "replace" or "no", else the last one before it. */
const findReplacedFood = ({ message, index }: Turn): Food | undefined => {
  const foods = filterByKind(message.segments, 'food');
  const followsIntent = (intent: 'substitute' | 'lack'): Food | undefined =>
    foods.find(({ start }) =>
      index.intents.findValues(message.tokens.slice(Math.max(0, start - 5), start)).has(intent),
    )?.food;
  return followsIntent('substitute') ?? followsIntent('lack') ?? foods[0]?.food;
};

const listFoodSubstitutes = (
  food: Food,
  { context, criteria, previous, index, message }: Turn,
): Ingredient[] => {
  // Lacking one ingredient does not rule out its relatives, but an allergy does.
  const refusedNames = [
    ...criteria.refusedNames.filter((name) => name !== food.name),
    ...message.allergenNames,
    ...previous.allergenNames,
  ];
  const restrictions = addRefusals(context.restrictions, refusedNames, index.dictionary);
  const substitutes = (food.ingredient ? [food.ingredient] : listPrincipalMembers(food)).flatMap(
    ({ key }) => listSubstitutes(key, restrictions, index.dictionary),
  );
  const isDisliked = filterByKind(message.segments, 'marker').some(
    ({ marker }) => marker === 'dislike',
  );
  const allowsRelatives =
    food.ingredient !== undefined && !isDisliked && !hasSegment(message, 'diet');
  return [...new Set(substitutes)].filter(
    (substitute) => allowsRelatives || !food.members.includes(substitute),
  );
};

export const answerSubstitute = (turn: Turn): Reply | undefined => {
  const { message, texts } = turn;
  const food = findReplacedFood(turn);
  if (!food || !asksForSubstitute(message)) return undefined;
  // "Fish instead of chicken tonight" asks for a dish.
  const isQuestion = hasIntent(message, 'question', 'use');
  const swapsFoods = message.foods.length > 1 && message.negated.length > 0;
  if (
    hasSegment(message, 'meal', 'time_of_day')
      ? !hasIntent(message, 'use')
      : swapsFoods && !isQuestion && !message.mentionsAllergy
  ) {
    return undefined;
  }
  const label = formatName(food.label, turn);
  const names = listFoodSubstitutes(food, turn)
    .slice(0, MAX_SUBSTITUTE_COUNT)
    .map(({ name }) => name);
  const text =
    names.length > 0
      ? texts.substitutes(label, formatNames(names, turn, texts.or))
      : texts.noSubstitute(label);
  return {
    kind: 'substitute',
    text: joinSentences(text, message.mentionsAllergy && texts.allergyWarning),
  };
};
