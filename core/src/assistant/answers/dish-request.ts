import { findTimeLimit } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { hasConstraint, hasMealTime } from '../suggestions/criteria';
import { suggestDishes } from '../suggestions/suggest-dishes';
import type { Reply, Turn } from '../turn';

const namesFood = (message: Message): boolean =>
  hasSegment(message, 'food', 'dish', 'dish_type', 'style', 'diet', 'meal');

const isDishRequest = ({ message, isFollowUp }: Turn): boolean => {
  const unknownCount = message.unknownWords.length;
  const isConstrained = hasConstraint(message) || hasMealTime(message);
  const isAboutFood = namesFood(message) || hasIntent(message, 'eating');
  if (hasIntent(message, 'foreign') && !hasSegment(message, 'dish', 'place')) return false;
  if (hasIntent(message, 'off_topic')) return hasIntent(message, 'request') && namesFood(message);
  if (hasIntent(message, 'request')) {
    // "La recette du bortsch" names a dish that the catalogue lacks.
    if (hasIntent(message, 'method') && !isConstrained) return unknownCount === 0;
    return (
      isAboutFood ||
      unknownCount === 0 ||
      (isConstrained && unknownCount <= 2 && !hasSegment(message, 'place'))
    );
  }
  if (describesOwnDish(message) && !hasIntent(message, 'eating', 'use', 'pairing')) return false;
  if (hasIntent(message, 'method')) return namesFood(message) && !hasIntent(message, 'handling');
  // A question that no entry answered must not be met with dishes that merely share its words.
  if (hasIntent(message, 'trouble', 'handling', 'duration', 'amount'))
    return (
      isFollowUp && unknownCount === 0 && !hasIntent(message, 'handling', 'duration', 'amount')
    );
  if (
    hasIntent(message, 'question') &&
    unknownCount > 0 &&
    !hasSegment(message, 'meal', 'dish_type')
  ) {
    return hasIntent(message, 'eating') && hasSegment(message, 'place', 'time_of_day', 'day');
  }
  if (filterByKind(message.affirmed, 'quality').some(({ quality }) => quality === 'festive'))
    return unknownCount <= (isAboutFood ? 4 : 1);
  if (findTimeLimit(message.tokens) !== null && unknownCount <= 1) return true;
  if (isFollowUp || unknownCount === 0) return isFollowUp || isConstrained || isAboutFood;
  if (hasIntent(message, 'eating')) return isConstrained || unknownCount <= 1;
  const statesNeed =
    hasIntent(message, 'pantry') ||
    message.refusedNames.length > 0 ||
    hasSegment(message, 'meal', 'dish_type');
  return namesFood(message) && (statesNeed || unknownCount <= 1);
};

export const answerDishRequest = (turn: Turn): Reply | undefined =>
  isDishRequest(turn) ? suggestDishes(turn) : undefined;

export const reportUnknown = ({ message, texts }: Turn): Reply => {
  const isOffTopic = hasIntent(message, 'off_topic') && !namesFood(message);
  return { kind: 'unknown', text: isOffTopic ? texts.offTopic : texts.unknown };
};
