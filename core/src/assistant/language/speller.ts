import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import SearchableMap from 'minisearch/SearchableMap';
import { toPhoneticKey } from '../../search/phonetic';
import { stemWord } from '../../text';
import type { DishIndex } from './dish-index';
import { BOUNDARY, isContentWord } from './tokenize';

const MIN_CORRECTED_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;
const MIN_FUZZY_SOUND_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 11;
/** A longer message is a story: its short unknown words are real words far more often than typos. */
const MAX_TYPED_TOKEN_COUNT = 20;
const MIN_RELIABLE_LENGTH = 9;
const MAX_JOINED_WORD_COUNT = 4;
/** An unknown word after these names a shop or a person: "at Makola" is not the dish makara. */
const PROPER_NOUN_PREPOSITIONS = ['at', 'chez'];

export interface SpellerSources {
  /** The words that a typo may be corrected to, the likeliest first. */
  targetWords: string[];
  /** Further correct words, which are kept as typed. */
  otherWords: string[];
  hasPrefixMatch: (word: string) => boolean;
  dishes: DishIndex;
}

export type CorrectionFilter = (tokenIndex: number, correction: string) => boolean;

export type Speller = (tokens: string[], isAccepted: CorrectionFilter) => string[];

const listTranspositions = (word: string): string[] =>
  [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );

const countSharedLetters = (first: string, second: string): number =>
  [...first].filter((letter) => second.includes(letter)).length;

const maskVowels = (word: string): string => word.replace(/[aeiou]/g, '_');

/** French endings that sound alike: "poulé" is "poulet". */
const listEndingVariants = (word: string): string[] =>
  ['t', 'r', 'z', 'e'].map((ending) => word + ending);

/** Maps each of the `keys` that start with `initial` to its first index. */
const createRankTree = (keys: string[], initial: string): SearchableMap<number> => {
  const tree = new SearchableMap<number>();
  for (const [rank, key] of keys.entries()) {
    if (key.startsWith(initial)) tree.fetch(key, () => rank);
  }
  return tree;
};

export const createSpeller = ({
  targetWords,
  otherWords,
  hasPrefixMatch,
  dishes,
}: SpellerSources): Speller => {
  const targets = [...new Set(targetWords)];
  const knownStems = new Set([...targets, ...new Set(otherWords)].map(stemWord));
  const ranksByWord = new Map(targets.map((word, rank) => [word, rank]));
  // Most messages hold no typo, and a correction keeps its initial, so these are built on demand.
  const listSounds = once((): string[] => targets.map(toPhoneticKey));
  const getWordTree = memoize((initial: string) => createRankTree(targets, initial));
  const getSoundTree = memoize((initial: string) => createRankTree(listSounds(), initial));

  const listHomophones = (sound: string): string[] => {
    const sounds = listSounds();
    return targets.filter((_, rank) => sounds[rank] === sound);
  };

  const isUnknown = (word: string): boolean =>
    isContentWord(word) && !knownStems.has(stemWord(word)) && !hasPrefixMatch(word);

  const findNearestRank = (
    getTree: (initial: string) => SearchableMap<number>,
    key: string,
    isPlausible: (match: string) => boolean,
  ): number | undefined => {
    if (key.length < MIN_FUZZY_LENGTH) return undefined;
    const matches = [
      ...getTree(key.charAt(0)).fuzzyGet(key, key.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1),
    ]
      .filter(([match]) => isPlausible(match))
      .map(([, [rank, distance]]) => ({ rank, distance }));
    return minBy(matches, ({ rank, distance }) => distance * targets.length + rank)?.rank;
  };

  // One edit often turns a short word into another real word, so short keys get fewer kinds of edit.
  const findEditedRank = (word: string, sound: string): number | undefined =>
    findNearestRank(
      getWordTree,
      word,
      (match) => Math.max(word.length, match.length) > MIN_FUZZY_LENGTH,
    ) ??
    findNearestRank(
      getSoundTree,
      sound,
      (match) => sound.length >= MIN_FUZZY_SOUND_LENGTH || maskVowels(match) === maskVowels(sound),
    );

  const correctWord = (word: string, allowsEdits: boolean): string[] => {
    const hasElision = /^[dljn][aeiouh]/.test(word) && word.length >= MIN_FUZZY_LENGTH;
    if (hasElision && ranksByWord.has(word.slice(1))) return [word.charAt(0), word.slice(1)];
    if (word.length < MIN_CORRECTED_LENGTH) return [word];
    const sound = toPhoneticKey(word);
    const variantRanks = [...listEndingVariants(word), ...listTranspositions(word)].map((variant) =>
      ranksByWord.get(variant),
    );
    const homophone = maxBy(listHomophones(sound), (target) => countSharedLetters(word, target));
    const rank =
      minBy(variantRanks) ??
      ranksByWord.get(homophone ?? '') ??
      (allowsEdits ? findEditedRank(word, sound) : undefined);
    return [targets[rank ?? -1] ?? word];
  };

  /** Finds a dish name, typed with other word breaks, at the start of `tokens`. */
  const findJoinedName = (tokens: string[]): { name: string[]; length: number } | undefined => {
    for (let length = Math.min(MAX_JOINED_WORD_COUNT, tokens.length); length > 0; length -= 1) {
      const words = tokens.slice(0, length);
      if (words.includes(BOUNDARY) || !words.some(isUnknown)) continue;
      const joinedKey = toPhoneticKey(words.join(''));
      const name = dishes.findNameBySound(joinedKey);
      const hasOtherBreaks = name !== undefined && name.length !== length;
      if (hasOtherBreaks && joinedKey.length >= MIN_FUZZY_LENGTH) return { name, length };
    }
    return undefined;
  };

  return (tokens, isAccepted) => {
    const corrected: string[] = [];
    for (let index = 0; index < tokens.length;) {
      const word = tokens[index] ?? '';
      const joined = isContentWord(word) ? findJoinedName(tokens.slice(index)) : undefined;
      const allowsEdits =
        tokens.length <= MAX_TYPED_TOKEN_COUNT || word.length >= MIN_RELIABLE_LENGTH;
      const isTypo = isUnknown(word) && !PROPER_NOUN_PREPOSITIONS.includes(tokens[index - 1] ?? '');
      const correction = isTypo && !joined ? correctWord(word, allowsEdits) : [];
      const isCorrected = correction.length > 0 && isAccepted(index, correction[0] ?? '');
      corrected.push(...(joined?.name ?? (isCorrected ? correction : [word])));
      index += joined?.length ?? 1;
    }
    return corrected;
  };
};
