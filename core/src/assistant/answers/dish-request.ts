import { findTimeLimit } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { hasConstraint, hasMealTime } from '../suggestions/criteria';
import { suggestDishes } from '../suggestions/suggest-dishes';
import type { Reply, Turn } from '../turn';

// The weaker the evidence that a message is about food, the fewer unknown words it may hold.

const namesFood = (message: Message): boolean =>
  hasSegment(message, 'food', 'dish', 'dish_type', 'style', 'diet', 'meal');

const isAboutFood = (message: Message): boolean =>
  namesFood(message) || hasIntent(message, 'eating');

const isConstrained = (message: Message): boolean => hasConstraint(message) || hasMealTime(message);

/** For a message that says "suggest", "an idea" or "a recipe". */
const isExplicitDishRequest = (message: Message): boolean => {
  const unknownCount = message.unknownWords.length;
  if (unknownCount === 0) return true;
  // "La recette du bortsch" names a dish that the catalogue lacks.
  if (hasIntent(message, 'method') && !isConstrained(message)) return false;
  return (
    isAboutFood(message) ||
    (isConstrained(message) && unknownCount <= (hasSegment(message, 'place') ? 1 : 2))
  );
};

/** A question that no entry answered must not be met with dishes that merely share its words. */
const isDishQuestion = (message: Message): boolean => {
  if (hasIntent(message, 'handling', 'duration', 'amount')) return false;
  if (hasIntent(message, 'method')) return namesFood(message);
  if (hasIntent(message, 'trouble')) return false;
  if (hasSegment(message, 'meal')) return true;
  const expectsYesOrNo = message.isYesNoQuestion || hasIntent(message, 'permission');
  if (expectsYesOrNo && !hasIntent(message, 'open_question')) return false;
  if (hasSegment(message, 'dish_type')) return true;
  if (message.unknownWords.length === 0) return isConstrained(message) || isAboutFood(message);
  return hasIntent(message, 'eating') && hasSegment(message, 'place', 'time_of_day', 'day');
};

const isDishStatement = (message: Message): boolean => {
  const unknownCount = message.unknownWords.length;
  if (unknownCount === 0) return isConstrained(message) || isAboutFood(message);
  if (hasIntent(message, 'eating')) return isConstrained(message) || unknownCount === 1;
  if (namesFood(message)) {
    const statesNeed =
      hasIntent(message, 'pantry') ||
      message.refusedNames.length > 0 ||
      hasSegment(message, 'meal', 'dish_type');
    return statesNeed || unknownCount === 1;
  }
  if (hasSegment(message, 'place')) return unknownCount <= 2;
  const isFeast = filterByKind(message.affirmed, 'quality').some(
    ({ quality }) => quality === 'festive',
  );
  return unknownCount === 1 && (isFeast || findTimeLimit(message.tokens) !== null);
};

const isDishRequest = ({ message, isFollowUp }: Turn): boolean => {
  if (hasIntent(message, 'foreign') && !hasSegment(message, 'dish', 'place')) return false;
  if (hasIntent(message, 'off_topic'))
    return hasSegment(message, 'meal') || (hasIntent(message, 'request') && namesFood(message));
  if (hasIntent(message, 'request')) return isExplicitDishRequest(message);
  if (describesOwnDish(message) && !hasIntent(message, 'eating', 'use', 'pairing')) return false;
  const asksHow = hasIntent(message, 'method', 'trouble', 'handling', 'duration', 'amount');
  if (isFollowUp && hasIntent(message, 'quicker', 'lighter')) return true;
  if (isFollowUp && !asksHow && message.unknownWords.length <= 1) return true;
  return asksHow || message.isYesNoQuestion || hasIntent(message, 'question')
    ? isDishQuestion(message)
    : isDishStatement(message);
};

export const answerDishRequest = (turn: Turn): Reply | undefined =>
  isDishRequest(turn) ? suggestDishes(turn) : undefined;

export const reportUnknown = ({ message, texts }: Turn): Reply => {
  const isOffTopic = hasIntent(message, 'off_topic') && !namesFood(message);
  return { kind: 'unknown', text: isOffTopic ? texts.offTopic : texts.unknown };
};
