import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import SearchableMap from 'minisearch/SearchableMap';
import { toPhoneticKey } from '../../search/phonetic';

const MIN_CORRECTED_LENGTH = 4;
/** One edit turns a shorter word into another real word too often. */
const MIN_ONE_EDIT_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 11;
/** French endings that are not heard: "poulé" is "poulet". */
const SILENT_ENDINGS = ['t', 'r', 'z', 'e'];
const ELISION_PATTERN = /^[dljn][aeiouh]/;

const listTranspositions = (word: string): string[] =>
  [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );

/** Corrects an unknown word to one of `targetWords`, which come likeliest first. */
export const createSpeller = (targetWords: string[]): ((word: string) => string[]) => {
  const targets = new Set(targetWords);
  const targetsByInitial = groupBy([...targets], (target) => target.charAt(0));
  // Most messages hold no typo, and a correction keeps its initial, so these are built on demand.
  const getIndex = memoize((initial: string) => {
    const words = targetsByInitial[initial] ?? [];
    return {
      ranks: SearchableMap.from<number>(words.map((target, rank) => [target, rank])),
      wordsBySound: new Map(
        words.map((target) => [toPhoneticKey(target), target] as const).reverse(),
      ),
    };
  });

  return (word) => {
    if (word.length < MIN_CORRECTED_LENGTH) return [word];
    if (
      ELISION_PATTERN.test(word) &&
      word.length > MIN_CORRECTED_LENGTH &&
      targets.has(word.slice(1))
    )
      return [word.charAt(0), word.slice(1)];
    const { ranks, wordsBySound } = getIndex(word.charAt(0));
    const editCount =
      Number(word.length >= MIN_ONE_EDIT_LENGTH) + Number(word.length >= MIN_TWO_EDIT_LENGTH);
    const variants = [
      ...SILENT_ENDINGS.map((ending) => word + ending),
      ...listTranspositions(word),
    ];
    return [
      variants.find((variant) => targets.has(variant)) ??
        wordsBySound.get(toPhoneticKey(word)) ??
        minBy(
          [...ranks.fuzzyGet(word, editCount)],
          ([, [rank, distance]]) => distance * targets.size + rank,
        )?.[0] ??
        word,
    ];
  };
};
