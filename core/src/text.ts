import type { Locale, LocalizedText } from './schemas/common';

const MAX_PHRASE_WORD_COUNT = 7;

// NFD does not decompose ligatures or the letters of African alphabets.
// biome-ignore format: a lookup table reads better as a paragraph
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe', æ: 'ae', ɓ: 'b', ɗ: 'd', ɖ: 'd', ɛ: 'e', ə: 'e', ɔ: 'o', ŋ: 'ng', ɲ: 'ny', ƙ: 'k', ƴ: 'y',
};

/** Returns the text in `locale`, or in the other language when that one is missing. */
export const localizeText = (text: LocalizedText, locale: Locale): string =>
  text[locale] || text.fr || text.en;

/** Lower-cases, strips accents and replaces each run of punctuation with one space. */
export const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæɓɗɖɛəɔŋɲƙƴ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

export const splitWords = (text: string): string[] =>
  normalizeText(text).split(' ').filter(Boolean);

/** Maps the singular and the plural of a French or English word to the same stem. */
export const stemWord = (word: string): string => {
  if (word.length <= 3) return word;
  return word
    .replace(/aves$/, 'af')
    .replace(/ave$/, 'af')
    .replace(/(ies?|ys?)$/, 'i')
    .replace(/(o|sh|ch)es?$/, '$1')
    .replace(/([^s])[sx]$/, '$1');
};

/** Returns a comparison key that ignores case, accents, punctuation and plurals. */
export const toMatchKey = (text: string): string => splitWords(text).map(stemWord).join(' ');

/** Both arguments are match keys. "ail" is not found in "volaille". */
export const containsPhrase = (textKey: string, phraseKey: string): boolean =>
  phraseKey !== '' && ` ${textKey} `.includes(` ${phraseKey} `);

/** Scans a match key from left to right for the longest phrases that `lookUp` knows. */
export const findPhrases = <Match>(
  textKey: string,
  lookUp: (phraseKey: string) => Match | undefined,
): Match[] => {
  const words = textKey.split(' ');
  const matches: Match[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end > start; end -= 1) {
      const match = lookUp(words.slice(start, end).join(' '));
      if (match === undefined) continue;
      matches.push(match);
      start = end - 1;
      break;
    }
  }
  return matches;
};
