import { splitWords } from '../../text';
import type { AssistantIndex } from '../assistant-index';
import { POSSESSIVES } from '../vocabulary/stop-words';
import { isRefusalMarker } from './negation';
import type { CorrectionFilter } from './speller';
import { type Tag, tagTokens } from './tags';
import { BOUNDARY } from './tokenize';

/** A message this short has no story, so its unknown word is its subject. */
const MAX_TERSE_TOKEN_COUNT = 7;
const FOOD_TAG_KINDS: Tag['kind'][] = ['food', 'dish', 'dish_type', 'style', 'place'];
const MID_SENTENCE_CAPITAL_PATTERN = /(?<=\p{L} )\p{Lu}\p{Ll}+/gu;
const FOOD_INTRODUCERS: ReadonlySet<string> = new Set([
  BOUNDARY,
  ...splitWords(`
    a about and any au aux avec bon cook cooking d de des do does du eat en et faire for fry get got
    have in is l la le les ma make me mes moi mon my of or ou prepare preparer recette some store
    the un une use want with
  `),
]);

/** One edit turns many ordinary words into foods, so a correction needs support from its context. */
export const createCorrectionFilter = (
  text: string,
  tokens: string[],
  index: AssistantIndex,
): CorrectionFilter => {
  const properNouns = splitWords(text.match(MID_SENTENCE_CAPITAL_PATTERN)?.join(' ') ?? '');
  const getKind = (word: string): Tag['kind'] => {
    const kind = tagTokens([word], index.tags)[0]?.kind ?? 'unknown';
    const isDishWord = index.dishes.words.has(word) && !index.isOrdinaryWord(word);
    return kind === 'unknown' && isDishWord ? 'dish' : kind;
  };
  const expectsFood = (tokenIndex: number): boolean => {
    const previous = tokens[tokenIndex - 1] ?? BOUNDARY;
    const next = tokens[tokenIndex + 1] ?? BOUNDARY;
    return (
      tokens.length <= MAX_TERSE_TOKEN_COUNT ||
      FOOD_INTRODUCERS.has(previous) ||
      [previous, next].some((word) => FOOD_TAG_KINDS.includes(getKind(word)))
    );
  };
  return (tokenIndex, correction) => {
    const kind = getKind(correction);
    // A misspelt refusal or allergen must still exclude its food, wherever it stands.
    if (kind === 'food' && tagTokens(tokens, index.tags).some(isRefusalMarker)) return true;
    if (kind === 'food' || kind === 'dish') return expectsFood(tokenIndex);
    // "My barber" is a person, and not a misspelt "Berber".
    if (kind === 'place') return !POSSESSIVES.includes(tokens[tokenIndex - 1] ?? '');
    const isKeyword = kind !== 'unknown' || index.intents.findValues([correction]).has('medical');
    return isKeyword || !properNouns.includes(tokens[tokenIndex] ?? '');
  };
};
