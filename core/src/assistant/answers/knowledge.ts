import type { DishType } from '../../schemas/common';
import type { KnowledgeMatch } from '../knowledge/knowledge-search';
import { renderEntry } from '../knowledge/render-entry';
import { findServingCount } from '../language/numbers';
import {
  asksQuestion,
  describesOwnDish,
  hasIntent,
  hasSegment,
  type Message,
  wishesForDish,
} from '../language/parse-message';
import { hasMealTime } from '../suggestions/criteria';
import { findNamedCard } from '../suggestions/named-card';
import type { Reply, Turn } from '../turn';
import { asksForSubstitute } from './substitute';

/** Below this share of the message, an entry is only similar to the question. */
const MIN_COVERAGE = 0.5;
const MAX_REMARK_TOKEN_COUNT = 15;
const KIND_STYLES = ['fritter', 'porridge', 'cake'] as const;
const KINDS_BY_DISH_TYPE: Partial<Record<DishType, string>> = {
  main: 'stew',
  soup: 'soup',
  drink: 'juice',
  dessert: 'dessert',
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
const readsAsDishRequest = (
  message: Message,
  { hasAspect, isExplicit }: KnowledgeMatch,
): boolean => {
  // "How do I make jollof?" asks for the recipe, not for the entry on cooking rice.
  const asksForRecipe =
    message.dish?.isDescriptive === false &&
    hasIntent(message, 'method') &&
    message.unknownWords.length === 0 &&
    !hasAspect;
  if (asksForRecipe || wishesForDish(message) || hasIntent(message, 'using_up')) return true;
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
  // A story that asks nothing shares words with some entry by chance.
  if (
    !isExplicit ||
    (message.tokens.length > MAX_REMARK_TOKEN_COUNT && !hasIntent(message, 'open_question'))
  )
    return true;
  if (hasIntent(message, 'pantry') && !hasAspect && !hasIntent(message, 'shortage')) return true;
  const isStatement =
    hasIntent(message, 'statement') && !hasIntent(message, 'refusal') && !hasMealTime(message);
  return message.unknownWords.length === 0 && !isStatement;
};

/** Returns the generic word for a named dish, so that "zigni" finds the entries about a stew. */
const findDishKind = (turn: Turn): string | undefined => {
  const { dish } = turn.message;
  const card = dish?.isDescriptive === false ? findNamedCard(dish.wordKeys, turn) : undefined;
  if (!card) return undefined;
  const styles = turn.index.dishes.getStyles(card);
  return KIND_STYLES.find((style) => styles.has(style)) ?? KINDS_BY_DISH_TYPE[card.dish_type];
};

export const answerFromKnowledge = (turn: Turn): Reply | undefined => {
  const { message, index } = turn;
  const minCoverage = hasIntent(message, 'off_topic') ? 1 : MIN_COVERAGE;
  const findMatch = (tokens: string[]): KnowledgeMatch | undefined => {
    const match = index.findKnowledge(tokens, ({ topic }) => topic !== 'medical');
    return match && match.coverage >= minCoverage ? match : undefined;
  };
  const findMatchByKind = (): KnowledgeMatch | undefined => {
    const kind = findDishKind(turn);
    const match = kind ? findMatch([...message.tokens, kind]) : undefined;
    return match?.hasAspect ? match : undefined;
  };
  const impliedTokens = [
    // Numbers are not terms, so "rice for 10" needs its noun to match "rice per person".
    ...(findServingCount(message.tokens) === null ? [] : ['people']),
    ...(asksForSubstitute(message) ? ['substitute'] : []),
    // What is in a spice mix is told by the entry that defines it.
    ...(hasIntent(message, 'ingredients', 'origin') ? ['definition'] : []),
  ];
  const match = findMatch([...message.tokens, ...impliedTokens]) ?? findMatchByKind();
  if (!match || readsAsDishRequest(message, match)) return undefined;
  // The cooking time of beef is not that of rabbit: a recipe's own step answers better.
  if (
    match.isGeneric &&
    match.entry.topic === 'technique' &&
    !match.hasAspect &&
    hasIntent(message, 'duration')
  )
    return undefined;
  return { kind: 'knowledge', text: renderEntry(match.entry, turn) };
};

/** For a question or a complaint that matches no phrasing of any entry. */
export const answerFromEntryText = (turn: Turn): Reply | undefined => {
  const { message, index } = turn;
  const isComplaint = message.namesFault && describesOwnDish(message);
  const asksForDish =
    hasIntent(message, 'request') ||
    (!hasIntent(message, 'explanation') &&
      (turn.isFollowUp || hasSegment(message, 'meal') || hasIntent(message, 'using_up')));
  if (asksForDish || hasIntent(message, 'off_topic')) return undefined;
  if (!asksQuestion(message) && !isComplaint) return undefined;
  const entry = index.findEntryByAnswer(message.tokens);
  return entry && { kind: 'knowledge', text: renderEntry(entry, turn) };
};
