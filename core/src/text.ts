import type { Locale, LocalizedText } from './schemas/common';

const MAX_PHRASE_WORD_COUNT = 7;
/** The endings that `stemWord` may change. */
const INFLECTED_ENDING_PATTERN = /(?:[sxy]|[hiov]e)$/;

// What NFD does not decompose: ligatures, the letters of African alphabets, and Arabic letters that
// writers exchange (alef wasla, alef maqsura, ta marbuta, the Persian kaf and yeh, lam-alef).
// biome-ignore format: a lookup table reads better as a paragraph
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe', æ: 'ae', ɓ: 'b', ɗ: 'd', ɖ: 'd', ɛ: 'e', ə: 'e', ɔ: 'o', ŋ: 'ng', ɲ: 'ny', ƙ: 'k', ƴ: 'y',
  '\u0671': '\u0627', '\u0649': '\u064a', '\u0629': '\u0647', '\u06a9': '\u0643', '\u06cc': '\u064a',
  '\ufef7': '\u0644\u0627', '\ufefb': '\u0644\u0627',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const NON_ASCII_CHARACTER_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;
const FOLDED_WORD_PATTERN = /[a-z0-9\u0080-\uffff]+/g;
const PUNCTUATION_PATTERN = /[^a-z0-9\u0080-\uffff \n]/g;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9]+/g;
/** Latin accents, Arabic vowel marks, hamzas and tatweel, and Ge'ez gemination marks. */
const MARK_PATTERN = /\u0640|[\u0300-\u036f\u064b-\u065f\u0670\u135d-\u135f]/g;
/** Everything outside the blocks that hold letters. Not every Hermes release has `\p{L}`. */
const SEPARATOR_PATTERN = new RegExp(
  `[^${[
    'a-z0-9\u00df-\u00f6\u00f8-\u02af', // Latin
    '\u0370-\u05ff', // Greek, Coptic, Cyrillic, Hebrew
    '\u0621-\u0669\u066e-\u06d3\u0750-\u07f5', // Arabic, Ajami, N'Ko
    '\u0900-\u135a\u1369-\u1fff', // Indic scripts, Ge'ez
    '\u2c00-\u2dff\u3040-\ud7ff', // Tifinagh, East Asian scripts, Vai, Bamum
    '\ufb50-\ufd3d\ufe70-\ufefc', // Arabic presentation forms
    '\u{10480}-\u{104af}\u{1e800}-\u{1e95d}', // Osmanya, Mende, Adlam
  ].join('')}]+`,
  'gu',
);

/** Amharic writes each of h, s, ' and ts with several series of syllables: ዓሣ, ዓሳ and አሳ are "fish". */
const GEEZ_SERIES: Record<string, string> = { ሐ: 'ሀ', ኀ: 'ሀ', ሠ: 'ሰ', ዐ: 'አ', ፀ: 'ጸ' };
/** After h and ', the first and fourth vowels sound alike. */
const GEEZ_VOWELS: Record<string, string> = { ሃ: 'ሀ', ኣ: 'አ' };
const GEEZ_SERIES_LENGTH = 8;
const GEEZ_SYLLABLE_PATTERN = /[\u1200-\u135a]/g;

/** "Al-", alone or after "wa" (and) or "bi" (with), when at least two letters follow. */
const ARABIC_ARTICLE_PATTERN = /^[\u0648\u0628]?(?:\u0627\u0644)+(?=..)/;

/** Returns the text in `locale`, or in the other language when that one is missing. */
export const localizeText = (text: LocalizedText, locale: Locale): string =>
  text[locale] || text.fr || text.en;

const foldGeezSyllable = (syllable: string): string => {
  const vowelIndex = syllable.charCodeAt(0) % GEEZ_SERIES_LENGTH;
  const series = String.fromCharCode(syllable.charCodeAt(0) - vowelIndex);
  const folded = String.fromCharCode((GEEZ_SERIES[series] ?? series).charCodeAt(0) + vowelIndex);
  return GEEZ_VOWELS[folded] ?? folded;
};

const foldedCharacters = new Map<string, string>();

/** Memoised, because on Hermes each `normalize` is a call into the platform. */
const foldCharacter = (character: string): string => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character
      .normalize('NFD')
      .replace(MARK_PATTERN, '')
      .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .replace(GEEZ_SYLLABLE_PATTERN, foldGeezSyllable)
      .replace(SEPARATOR_PATTERN, ' ');
    foldedCharacters.set(character, folded);
  }
  return folded;
};

const foldText = (text: string): string =>
  text.toLowerCase().replace(NON_ASCII_CHARACTER_PATTERN, foldCharacter);

/** Returns the words in lower case, without diacritics or punctuation, in any script. */
export const splitWords = (text: string): string[] =>
  foldText(text).match(FOLDED_WORD_PATTERN) ?? [];

/** Lower-cases, strips diacritics and replaces each run of punctuation with one space. */
export const normalizeText = (text: string): string => splitWords(text).join(' ');

/** Like `normalizeText`, in one pass over many texts, and with spaces left as they fall. */
export const normalizeTexts = (texts: string[]): string[] =>
  foldText(texts.map((text) => text.replaceAll('\n', ' ')).join('\n'))
    .replace(PUNCTUATION_PATTERN, ' ')
    .split('\n', texts.length);

/** For ids, keys and French or English grammar, where another script has no use. */
export const splitAsciiWords = (text: string): string[] =>
  normalizeText(text).split(ASCII_SEPARATOR_PATTERN).filter(Boolean);

/** Gives one stem to a French or English singular and plural, and drops an Arabic article. */
export const stemWord = (word: string): string => {
  if (word.length <= 3) return word;
  if (NON_ASCII_PATTERN.test(word)) return word.replace(ARABIC_ARTICLE_PATTERN, '');
  if (!INFLECTED_ENDING_PATTERN.test(word)) return word;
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
