import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import SearchableMap from 'minisearch/SearchableMap';
import { toPhoneticKey } from '../../search/phonetic';
import { stemWord } from '../../text';
import type { DishIndex } from './dish-index';
import { BOUNDARY, isContentWord } from './tokenize';

const MIN_CORRECTED_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;
const MIN_FUZZY_SOUND_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 11;
const MAX_JOINED_WORD_COUNT = 4;

export interface SpellerSources {
  /** The words that a typo may be corrected to, the likeliest first. */
  targetWords: string[];
  /** Further correct words, which are kept as typed. */
  otherWords: string[];
  hasPrefixMatch: (word: string) => boolean;
  dishes: DishIndex;
}

export type Speller = (tokens: string[]) => string[];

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

export const createSpeller = ({
  targetWords,
  otherWords,
  hasPrefixMatch,
  dishes,
}: SpellerSources): Speller => {
  const targets = [...new Set(targetWords)];
  const knownStems = new Set([...targets, ...new Set(otherWords)].map(stemWord));
  const ranksByWord = new SearchableMap<number>();
  const ranksBySound = new SearchableMap<number>();
  const wordsBySound = new Map<string, string[]>();
  for (const [rank, word] of targets.entries()) {
    ranksByWord.set(word, rank);
    const sound = toPhoneticKey(word);
    ranksBySound.fetch(sound, () => rank);
    wordsBySound.set(sound, [...(wordsBySound.get(sound) ?? []), word]);
  }

  const isUnknown = (word: string): boolean =>
    isContentWord(word) && !knownStems.has(stemWord(word)) && !hasPrefixMatch(word);

  const findNearestRank = (
    ranks: SearchableMap<number>,
    key: string,
    isPlausible: (match: string) => boolean,
  ): number | undefined => {
    if (key.length < MIN_FUZZY_LENGTH) return undefined;
    const matches = [...ranks.fuzzyGet(key, key.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1)]
      .filter(([match]) => match[0] === key[0] && isPlausible(match))
      .map(([, [rank, distance]]) => ({ rank, distance }));
    return minBy(matches, ({ rank, distance }) => distance * targets.length + rank)?.rank;
  };

  const correctWord = (word: string): string[] => {
    const hasElision = /^[dljn][aeiouh]/.test(word) && word.length >= MIN_FUZZY_LENGTH;
    if (hasElision && ranksByWord.has(word.slice(1))) return [word.charAt(0), word.slice(1)];
    if (word.length < MIN_CORRECTED_LENGTH) return [word];
    const sound = toPhoneticKey(word);
    const variantRanks = [...listEndingVariants(word), ...listTranspositions(word)].map((variant) =>
      ranksByWord.get(variant),
    );
    // One edit often turns a short word into another real word, so short keys get fewer kinds of edit.
    const rank =
      minBy(variantRanks) ??
      ranksByWord.get(
        maxBy(wordsBySound.get(sound), (target) => countSharedLetters(word, target)) ?? '',
      ) ??
      findNearestRank(
        ranksByWord,
        word,
        (match) => Math.max(word.length, match.length) > MIN_FUZZY_LENGTH,
      ) ??
      findNearestRank(
        ranksBySound,
        sound,
        (match) =>
          sound.length >= MIN_FUZZY_SOUND_LENGTH || maskVowels(match) === maskVowels(sound),
      );
    return [targets[rank ?? -1] ?? word];
  };

  /** Finds a dish name, typed with other word breaks, at the start of `tokens`. */
  const findJoinedName = (tokens: string[]): { name: string[]; length: number } | undefined => {
    for (let length = Math.min(MAX_JOINED_WORD_COUNT, tokens.length); length > 0; length -= 1) {
      const words = tokens.slice(0, length);
      if (words.includes(BOUNDARY) || !words.some(isUnknown)) continue;
      const joinedKey = toPhoneticKey(words.join(''));
      const name = dishes.tokensByJoinedKey.get(joinedKey);
      const hasOtherBreaks = name !== undefined && name.length !== length;
      if (hasOtherBreaks && joinedKey.length >= MIN_FUZZY_LENGTH) return { name, length };
    }
    return undefined;
  };

  return (tokens) => {
    const corrected: string[] = [];
    for (let index = 0; index < tokens.length;) {
      const word = tokens[index] ?? '';
      const joined = isContentWord(word) ? findJoinedName(tokens.slice(index)) : undefined;
      corrected.push(...(joined?.name ?? (isUnknown(word) ? correctWord(word) : [word])));
      index += joined?.length ?? 1;
    }
    return corrected;
  };
};
