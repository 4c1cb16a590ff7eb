import type { Dictionary } from '../../dictionary';
import type { Ingredient } from '../../schemas/dictionary';
import { findPhrases, toMatchKey } from '../../text';
import { MODIFIER_WORDS, NOTE_WORDS, PREPOSITIONS, SPICE_MODIFIER_WORDS } from './vocabulary';

export interface NameMatch {
  ingredient: Ingredient;
  /** The text on each side of the name. */
  before: string;
  after: string;
}

interface Token {
  key: string;
  start: number;
  end: number;
}

const TOKEN_PATTERN = /[^\s,.()'’-]+/g;
const MEASURE_KEY_PATTERN = /^[\d_]*\d(k?g|[mc]?l|[cm]m|oz|lb)?$/;

/** A symbol gets the key "_", which no vocabulary holds. */
const tokenize = (text: string): Token[] =>
  [...text.matchAll(TOKEN_PATTERN)].map(({ 0: word, index }) => ({
    key: toMatchKey(word).replaceAll(' ', '_') || '_',
    start: index,
    end: index + word.length,
  }));

/** Finds the first dictionary name in `text`, and the longest: "peanut butter", not "butter". */
export const findIngredientName = (text: string, dictionary: Dictionary): NameMatch | null => {
  // A comma ends the name: "tomates, pelées" are fresh, but "tomates pelées" are tinned.
  const tokens = tokenize(text.replace(/,.*/, ''));
  const keys = tokens.map(({ key }) => key);
  const [match] = findPhrases(keys.join(' '), (nameKey) => {
    const ingredient = dictionary.ingredientsByName.get(nameKey);
    return ingredient && { ingredient, words: nameKey.split(' ') };
  });
  if (!match) return null;

  const { ingredient, words } = match;
  const firstIndex = keys.findIndex((_key, index) =>
    words.every((word, offset) => keys[index + offset] === word),
  );
  return {
    ingredient,
    before: text.slice(0, tokens[firstIndex]?.start),
    after: text.slice(tokens[firstIndex + words.length - 1]?.end),
  };
};

/** True when the words around the name only say how the ingredient is prepared. */
export const isUnambiguous = ({ ingredient, before, after }: NameMatch): boolean => {
  const isModifier = ({ key }: Token): boolean =>
    MODIFIER_WORDS.has(key) ||
    (ingredient.category === 'spices_condiments' && SPICE_MODIFIER_WORDS.has(key));

  let isInNote = false;
  for (const token of tokenize(after)) {
    const { key, start } = token;
    isInNote ||= PREPOSITIONS.has(key) || /[,(]/.test(after.slice(0, start));
    const isNoteWord =
      PREPOSITIONS.has(key) || NOTE_WORDS.has(key) || MEASURE_KEY_PATTERN.test(key);
    if (!isModifier(token) && !(isInNote && isNoteWord)) return false;
  }
  return tokenize(before).every(isModifier);
};
