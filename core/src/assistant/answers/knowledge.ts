import type { KnowledgeMatch } from '../knowledge/knowledge-search';
import { renderEntry } from '../knowledge/render-entry';
import { findServingCount } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { hasMealTime } from '../suggestions/criteria';
import { formatName, joinList, joinSentences } from '../texts/format';
import type { Reply, Turn } from '../turn';
import { asksForSubstitute } from './substitute';

/** Below this share of the message, an entry is only similar to the question. */
const MIN_COVERAGE = 0.5;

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
  // "How do I make jollof?" asks for the recipe, not for the entry on cooking rice.
  const asksForRecipe =
    message.dish?.isDescriptive === false &&
    hasIntent(message, 'method') &&
    message.unknownWords.length === 0 &&
    !hasAspect;
  if (asksForRecipe || hasIntent(message, 'using_up')) return true;
  if (hasIntent(message, 'trouble') || asksForSubstitute(message)) return false;
  if (hasIntent(message, 'pairing') && !hasIntent(message, 'ingredients') && !hasAspect)
    return true;
  const isComplaint = hasAspect && describesOwnDish(message);
  if (hasIntent(message, 'request')) return !isComplaint || hasIntent(message, 'eating');
  if (
    isComplaint ||
    message.isYesNoQuestion ||
    hasIntent(message, 'question', 'definition', 'ingredients', 'amount', 'duration', 'handling')
  )
    return false;
  if (hasSegment(message, 'meal')) return true;
  if (describesOwnDish(message)) return false;
  if (hasIntent(message, 'pantry') && !hasAspect && !hasIntent(message, 'shortage')) return true;
  const isStatement =
    hasIntent(message, 'statement') && !hasIntent(message, 'refusal') && !hasMealTime(message);
  return message.unknownWords.length === 0 && !isStatement;
};

export const answerFromKnowledge = (turn: Turn): Reply | undefined => {
  const { message, index } = turn;
  // Numbers are not terms, so "rice for 10" needs its noun to match "rice per person".
  const tokens =
    findServingCount(message.tokens) === null ? message.tokens : [...message.tokens, 'people'];
  const match = index.findKnowledge(tokens, ({ topic }) => topic !== 'medical');
  const minCoverage = hasIntent(message, 'off_topic') ? 1 : MIN_COVERAGE;
  if (!match || match.coverage < minCoverage || readsAsDishRequest(message, match))
    return undefined;
  return {
    kind: 'knowledge',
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
