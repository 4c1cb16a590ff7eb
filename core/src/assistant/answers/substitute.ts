import type { Ingredient } from '../../schemas/dictionary';
import { getPrecooking, listSubstitutes } from '../../substitutes';
import { listNamedFoods } from '../knowledge/entry-foods';
import { renderEntry } from '../knowledge/render-entry';
import { addRefusals, type Food, listTypicalMembers } from '../language/foods';
import {
  asksQuestion,
  describesOwnDish,
  hasIntent,
  hasSegment,
  type Message,
} from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { formatName, formatNames, joinSentences } from '../texts/format';
import type { Reply, Turn } from '../turn';

const MAX_SUBSTITUTE_COUNT = 4;

const PURPOSE_PATTERN = /\b(pour|for|dans|in)( faire| making)? (mon|ma|mes|my|le|la|les|l|the)$/;

const isPurposeOwnDish = ({ segments, tokens }: Message): boolean =>
  segments.some(
    ({ kind, start }) =>
      (kind === 'dish' || kind === 'style') &&
      PURPOSE_PATTERN.test(tokens.slice(0, start).join(' ')),
  );

/** "My iru is finished, what can I use?" and "j'arrête le cube, je mets quoi ?" */
const asksWhatToUse = (message: Message): boolean =>
  filterByKind(message.negated, 'food').length > 0 &&
  (hasIntent(message, 'replacement_choice') ||
    (hasIntent(message, 'shortage') &&
      asksQuestion(message) &&
      !message.namesFault &&
      !hasIntent(message, 'eating')));

export const asksForSubstitute = (message: Message): boolean => {
  // "Fish instead of chicken tonight" asks for a dish.
  const namesBothFoods =
    filterByKind(message.affirmed, 'food').length > 0 && message.negated.length > 0;
  const isDishSwap =
    hasSegment(message, 'meal', 'time_of_day') || (namesBothFoods && !message.mentionsAllergy);
  if (hasIntent(message, 'shortage') && hasSegment(message, 'meal')) return false;
  if (hasIntent(message, 'substitute'))
    return !isDishSwap || hasIntent(message, 'question', 'open_question');
  const asksForDish = hasIntent(message, 'request') || hasSegment(message, 'meal', 'time_of_day');
  // "No eggs for my cake, any idea?" has its dish already.
  const lacksFoodForDish =
    message.refusedNames.length > 0 &&
    hasIntent(message, 'lack', 'shortage') &&
    isPurposeOwnDish(message);
  if (lacksFoodForDish && !hasIntent(message, 'dish_wish')) return true;
  if (asksForDish || hasIntent(message, 'amount', 'duration')) return false;
  if (asksWhatToUse(message)) return true;
  if (describesOwnDish(message)) return false;
  // "Can I use vegetable oil for palm oil?"
  if (message.refusedNames.length === 0)
    return (
      message.foods.length === 2 && hasIntent(message, 'permission') && hasIntent(message, 'use')
    );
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
  return (
    followsIntent('substitute') ??
    followsIntent('lack') ??
    foods.at(hasIntent(message, 'substitute') ? 0 : -1)?.food
  );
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
  const substitutes = listTypicalMembers(food).flatMap(({ key }) =>
    listSubstitutes(key, restrictions, index.dictionary),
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

const describePrecooking = (substitute: Ingredient, food: Food, turn: Turn): string | undefined => {
  const { texts } = turn;
  const precooking = listTypicalMembers(food)
    .map((original) => getPrecooking(substitute, original))
    .find(Boolean);
  if (!precooking) return undefined;
  const { minutes, instructions } = precooking;
  return joinSentences(
    texts.cookFirst(formatName(substitute.name, turn)),
    instructions ? formatName(instructions, turn) : texts.minimumCooking(minutes),
  );
};

/** A written entry gives amounts and method, so it comes before the dictionary's list. */
const describeSubstitutes = (food: Food, turn: Turn): string => {
  const { index, message, texts } = turn;
  const match = index.findKnowledge(
    [...message.tokens, 'substitute'],
    ({ topic, questions }) =>
      topic === 'substitutions' &&
      questions.some((question) => listNamedFoods([question], index.foods)[0]?.key === food.key),
  );
  if (match) return renderEntry(match.entry, turn);
  const label = formatName(food.ingredient?.name ?? food.label, turn);
  const substitutes = listFoodSubstitutes(food, turn).slice(0, MAX_SUBSTITUTE_COUNT);
  if (substitutes.length === 0) return texts.noSubstitute(label);
  const names = substitutes.map(({ name }) => name);
  return joinSentences(
    texts.substitutes(label, formatNames(names, turn, texts.or)),
    ...substitutes.map((substitute) => describePrecooking(substitute, food, turn)),
  );
};

export const answerSubstitute = (turn: Turn): Reply | undefined => {
  const { message, texts } = turn;
  const food = findReplacedFood(turn);
  if (!food || !asksForSubstitute(message)) return undefined;
  // After a suggestion, "we have no rice" asks for other dishes.
  if (turn.isFollowUp && !hasIntent(message, 'substitute', 'use')) return undefined;
  const text = joinSentences(
    describeSubstitutes(food, turn),
    message.mentionsAllergy && texts.allergyWarning,
  );
  return { kind: 'substitute', text };
};
