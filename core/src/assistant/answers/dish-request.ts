import { findTimeLimit } from '../language/numbers';
import {
  describesOwnDish,
  hasIntent,
  hasSegment,
  type Message,
  wishesForDish,
} from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { hasConstraint, hasMealTime } from '../suggestions/criteria';
import { suggestDishes } from '../suggestions/suggest-dishes';
import type { Reply, Turn } from '../turn';

// Slang and stories fill real messages with unknown words. They count against a message only when
// the evidence that it is about food is weak.

const namesFood = (message: Message): boolean =>
  hasSegment(message, 'food', 'dish', 'dish_type', 'style', 'diet', 'meal');

const isAboutFood = (message: Message): boolean =>
  namesFood(message) || hasIntent(message, 'eating');

const isConstrained = (message: Message): boolean => hasConstraint(message) || hasMealTime(message);

/** A one-word dish name may be a coincidence, unless it opens the message. */
const opensWithDish = ({ segments }: Message): boolean =>
  segments.find(({ kind }) => kind !== 'filler' && kind !== 'boundary')?.kind === 'dish';

/** For a message that says "suggest", "an idea" or "a recipe". */
const isExplicitDishRequest = (message: Message): boolean => {
  const unknownCount = message.unknownWords.length;
  if (unknownCount === 0) return true;
  // "La recette du bortsch" names a dish that the catalogue lacks.
  if (hasIntent(message, 'method') && !isConstrained(message)) return false;
  return (
    isAboutFood(message) ||
    (isConstrained(message) && unknownCount <= (hasSegment(message, 'quality') ? 4 : 2))
  );
};

/** A question that no entry answered must not be met with dishes that merely share its words. */
const isDishQuestion = (message: Message): boolean => {
  if (hasIntent(message, 'handling', 'duration', 'amount')) return false;
  if (hasIntent(message, 'method')) return namesFood(message) && !message.namesFault;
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
  if (hasIntent(message, 'eating')) return isConstrained(message) || unknownCount <= 2;
  if (hasSegment(message, 'meal', 'dish_type', 'diet') || message.refusedNames.length > 0)
    return true;
  if (namesFood(message)) {
    const isDeliberate =
      hasSegment(message, 'food') ||
      hasIntent(message, 'pantry') ||
      opensWithDish(message) ||
      (message.dish?.wordKeys.length ?? 0) > 1;
    return (
      !message.namesFault &&
      !hasIntent(message, 'observation') &&
      (isDeliberate || unknownCount === 1)
    );
  }
  const isFeast = filterByKind(message.affirmed, 'quality').some(
    ({ quality }) => quality === 'festive',
  );
  const hasHint = hasSegment(message, 'place') || isFeast || findTimeLimit(message.tokens) !== null;
  return hasHint && unknownCount <= 2;
};

/** In "a snack while I revise", the other subject is only the occasion. */
const outweighsOtherSubject = (message: Message): boolean => {
  if (hasSegment(message, 'meal')) return true;
  if (hasIntent(message, 'request'))
    return (
      hasSegment(message, 'food', 'dish_type', 'style', 'diet') || hasIntent(message, 'eating')
    );
  const isQuestion = hasIntent(message, 'question', 'open_question');
  return !isQuestion && (hasSegment(message, 'dish_type') || opensWithDish(message));
};

const isDishRequest = ({ message, isFollowUp }: Turn): boolean => {
  if (hasIntent(message, 'foreign') && !hasSegment(message, 'dish', 'place')) return false;
  if (wishesForDish(message) && isConstrained(message)) return true;
  if (hasIntent(message, 'off_topic')) return outweighsOtherSubject(message);
  if (hasIntent(message, 'request')) return isExplicitDishRequest(message);
  if (hasIntent(message, 'shortage') && hasSegment(message, 'dish_type', 'meal')) return true;
  if (describesOwnDish(message) && !hasIntent(message, 'eating', 'use', 'pairing')) return false;
  const asksHow = hasIntent(message, 'method', 'trouble', 'handling', 'duration', 'amount');
  if (isFollowUp && hasIntent(message, 'quicker', 'lighter')) return true;
  if (isFollowUp && !asksHow && (hasIntent(message, 'another') || message.unknownWords.length <= 2))
    return true;
  return asksHow || message.isYesNoQuestion || hasIntent(message, 'question')
    ? isDishQuestion(message)
    : isDishStatement(message);
};

export const answerDishRequest = (turn: Turn): Reply | undefined =>
  isDishRequest(turn) ? suggestDishes(turn) : undefined;

/** After a suggestion, "leave out the onion" changes the request and asks nothing about onions. */
export const answerAmendment = (turn: Turn): Reply | undefined => {
  const { message, isFollowUp } = turn;
  const changesRequest =
    message.refusedNames.length > 0 || hasIntent(message, 'another', 'quicker', 'lighter');
  const asksSomething =
    message.isYesNoQuestion ||
    hasIntent(
      message,
      'question',
      'open_question',
      'substitute',
      'handling',
      'definition',
      'first',
      'second',
      'third',
      'last',
    );
  return isFollowUp && changesRequest && !asksSomething && !message.namesFault
    ? answerDishRequest(turn)
    : undefined;
};

export const reportUnknown = ({ message, texts }: Turn): Reply => {
  const isOffTopic = hasIntent(message, 'off_topic') && !namesFood(message);
  return { kind: 'unknown', text: isOffTopic ? texts.offTopic : texts.unknown };
};
