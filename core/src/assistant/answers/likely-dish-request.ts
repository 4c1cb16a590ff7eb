import sumBy from 'lodash/sumBy.js';
import type { AssistantIndex } from '../assistant-index';
import { toNameKey } from '../language/dish-index';
import { findTimeLimit } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { hasConstraint } from '../suggestions/criteria';
import { suggestDishes } from '../suggestions/suggest-dishes';
import type { Reply, Turn } from '../turn';

/** Only a whole dish name reaches it alone: a country or a duration also occurs in talk of other things. */
const MIN_SUPPORT = 3;

type Evidence = [isPresent: boolean, points: number];

const sumPoints = (evidence: Evidence[]): number =>
  sumBy(evidence, ([isPresent, points]) => (isPresent ? points : 0));

const namesWholeDish = ({ dish }: Message, { dishes }: AssistantIndex): boolean =>
  dish?.isDescriptive === false && dishes.cardsByName.has(toNameKey(dish.wordKeys));

const asksForSpeed = ({ affirmed }: Message): boolean =>
  filterByKind(affirmed, 'quality').some(({ quality }) => quality === 'quick');

/** In "can you axe the onions?", the unknown verb may be a refusal. */
const hasUnknownFoodVerb = ({ affirmed }: Message): boolean =>
  affirmed
    .filter(({ kind }) => kind !== 'filler')
    .some(({ kind }, index, content) => kind === 'food' && content[index - 1]?.kind === 'unknown');

const listEvidenceFor = ({ message, criteria, index, isFollowUp }: Turn): Evidence[] => [
  [message.dish?.isDescriptive === false, 2],
  [namesWholeDish(message, index), 1],
  [hasIntent(message, 'festive_dish'), 2],
  [hasSegment(message, 'meal', 'dish_type', 'diet'), 2],
  [findTimeLimit(message.tokens) !== null, 2],
  [hasSegment(message, 'food', 'style'), 1],
  [hasSegment(message, 'place'), 1],
  [criteria.isLight || criteria.preferences.length > 0 || asksForSpeed(message), 1],
  [hasIntent(message, 'eating'), 1.5],
  [hasIntent(message, 'request', 'availability'), 1],
  [hasIntent(message, 'pantry', 'permission') || hasSegment(message, 'time_of_day'), 0.5],
  [hasIntent(message, 'choice'), 1],
  [isFollowUp, 2],
];

/** A question about a food must not be met with dishes that merely share its words. */
const listEvidenceAgainst = ({ message, isFollowUp }: Turn): Evidence[] => {
  const namesFood = hasSegment(message, 'food', 'dish', 'dish_type', 'style');
  const isAboutHandling = message.namesFault || hasIntent(message, 'handling', 'observation');
  const isQuestion = message.isYesNoQuestion || hasIntent(message, 'question');
  return [
    [isAboutHandling && (namesFood || !isFollowUp), namesFood ? 4 : 1],
    [hasIntent(message, 'explanation', 'duration', 'amount', 'nutrition'), namesFood ? 3 : 1],
    [hasIntent(message, 'off_topic', 'foreign'), 3],
    [!namesFood && !isFollowUp && hasSegment(message, 'place') && !hasIntent(message, 'eating'), 1],
    [describesOwnDish(message), 2],
    [isQuestion && namesFood && !hasIntent(message, 'availability', 'choice'), 1.5],
  ];
};

/** The last reading tried. It weighs only what is recognised, so unknown words cannot veto it. */
export const answerLikelyDishRequest = (turn: Turn): Reply | undefined => {
  const { message, index, texts } = turn;
  const asksAboutSafety = index.listTerms(message.tokens).some(({ key }) => key === 'safe');
  if (asksAboutSafety || !(hasConstraint(message) || hasSegment(message, 'meal'))) return undefined;
  if (hasUnknownFoodVerb(message)) return undefined;
  const support = sumPoints(listEvidenceFor(turn)) - sumPoints(listEvidenceAgainst(turn));
  return support >= MIN_SUPPORT ? suggestDishes(turn, texts.assumedRequest) : undefined;
};
