import { listNamedFoods, listRecommendedFoods } from '../knowledge/entry-foods';
import type { KnowledgeEntry } from '../knowledge/knowledge-base';
import type { KnowledgeMatch } from '../knowledge/knowledge-search';
import { isFoodAllowed } from '../language/foods';
import { findServingCount } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { hasMealTime } from '../suggestions/criteria';
import { formatName, formatNames, joinList, joinSentences } from '../texts/format';
import type { Reply, Turn } from '../turn';
import { asksForSubstitute } from './substitute';

/** Below this share of the message, an entry is only similar to the question. */
const MIN_COVERAGE = 0.5;

const renderEntry = (entry: KnowledgeEntry, turn: Turn): string => {
  const { index, restrictions, context, texts } = turn;
  const options = entry.options.filter(({ fr, en }) =>
    listNamedFoods([fr, en], index.foods).every((food) => isFoodAllowed(food, restrictions)),
  );
  // `checkKnowledge` keeps diet flags out of the main text, but any food can be disliked.
  const avoidedLabels = listRecommendedFoods(entry, index.foods)
    .filter((food) => !isFoodAllowed(food, turn.lastingRestrictions))
    .map(({ label }) => label);
  return joinSentences(
    ...[entry, ...options].map((part) => part[context.locale]),
    avoidedLabels.length > 0 && texts.leaveOut(formatNames(avoidedLabels, turn)),
  );
};

export const answerMedicalQuestion = (turn: Turn): Reply | undefined => {
  const { message, index, texts } = turn;
  const isGeneralAllergyQuestion = message.mentionsAllergy && message.refusedNames.length === 0;
  if (!hasIntent(message, 'medical') && !isGeneralAllergyQuestion) return undefined;
  // Coeliac disease is the one condition that the catalogue can filter on.
  if (
    hasSegment(message, 'diet') &&
    message.refusedNames.includes('gluten') &&
    hasIntent(message, 'request')
  ) {
    return undefined;
  }
  const match = index.findKnowledge(message.tokens, ({ topic }) => topic === 'medical');
  return { kind: 'medical', text: match ? renderEntry(match.entry, turn) : texts.medicalFallback };
};

/** "Fried fish" and "a stew, not too spicy" share their words with entries, but ask for dishes. */
const readsAsDishRequest = (message: Message, { hasAspect }: KnowledgeMatch): boolean => {
  if (hasIntent(message, 'trouble') || asksForSubstitute(message)) return false;
  const isComplaint = hasAspect && describesOwnDish(message);
  if (hasIntent(message, 'request')) return !isComplaint || hasIntent(message, 'eating');
  if (isComplaint || hasIntent(message, 'question', 'definition', 'amount', 'duration', 'handling'))
    return false;
  if (hasIntent(message, 'pantry') && !hasAspect && !hasIntent(message, 'shortage')) return true;
  const isStatement =
    hasIntent(message, 'statement') && !hasIntent(message, 'refusal') && !hasMealTime(message);
  return message.unknownWords.length === 0 && !isStatement;
};

export const answerFromKnowledge = (turn: Turn): Reply | undefined => {
  const { message, index } = turn;
  const isSubstitution = asksForSubstitute(message) && message.foods.length > 0;
  // Numbers are not terms, so "rice for 10" needs its noun to match "rice per person".
  const tokens =
    findServingCount(message.tokens) === null ? message.tokens : [...message.tokens, 'people'];
  const match = index.findKnowledge(tokens, ({ topic }) =>
    isSubstitution ? topic === 'substitutions' : topic !== 'medical',
  );
  const minCoverage = hasIntent(message, 'off_topic') ? 1 : MIN_COVERAGE;
  if (!match || match.coverage < minCoverage || readsAsDishRequest(message, match))
    return undefined;
  return {
    kind: isSubstitution ? 'substitute' : 'knowledge',
    text: renderEntry(match.entry, turn),
  };
};

/** For an ingredient with no entry, the dictionary still knows its other names. */
export const answerFromDictionary = (turn: Turn): Reply | undefined => {
  const { message, context, texts } = turn;
  const content = message.segments.filter(
    ({ kind }) => !['filler', 'unknown', 'boundary'].includes(kind),
  );
  const ingredient = message.foods[0]?.ingredient;
  const isDefinition = hasIntent(message, 'definition') && !hasIntent(message, 'request', 'eating');
  if (!ingredient || !isDefinition || content.length > 1 || message.unknownWords.length > 0)
    return undefined;
  const otherName = ingredient.name[context.locale === 'fr' ? 'en' : 'fr'];
  return {
    kind: 'knowledge',
    text: joinSentences(
      texts.translation(formatName(ingredient.name, turn), otherName),
      ingredient.aliases.length > 0 && texts.aliases(joinList(ingredient.aliases, texts.and)),
    ),
  };
};
