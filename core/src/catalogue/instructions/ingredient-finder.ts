import type { Dictionary } from '../../dictionary';
import type { Locale } from '../../schemas/common';
import type { Ingredient } from '../../schemas/dictionary';
import { containsPhrase, findPhrases, toMatchKey } from '../../text';
import { findSpelling, isHomograph } from './homographs';

/** Returns, for each mention in `text`, the keys that it may mean. */
export type IngredientFinder = (text: string) => string[][];

/** "The leaves" ends "cassava leaves", and "les feuilles" starts "feuilles de manioc". */
const HEAD_NOUNS: Record<Locale, { article: string; index: number }> = {
  fr: { article: 'les', index: 0 },
  en: { article: 'the', index: -1 },
};

/**
 * Finds `ingredients` by a whole name, by a food's name inside theirs ("rice" for broken rice) or by
 * their head noun. "The bay leaves" is one ingredient, and "the leaves" may be several.
 */
export const createIngredientFinder = (
  ingredients: Ingredient[],
  locale: Locale,
  dictionary: Dictionary,
): IngredientFinder => {
  const isFoodName = (phraseKey: string): boolean =>
    dictionary.ingredientsByName.has(phraseKey) || dictionary.familiesByName.has(phraseKey);
  const candidates = ingredients.map(({ key, name }) => {
    const nameKey = toMatchKey(name[locale]);
    const { article, index } = HEAD_NOUNS[locale];
    const noun = nameKey.split(' ').at(index) ?? '';
    return { key, nameKey, nounKey: isFoodName(noun) ? null : `${article} ${noun}` };
  });

  const findKeys = (phraseKey: string): string[] | undefined => {
    const namedKey = dictionary.ingredientsByName.get(phraseKey)?.key;
    if (namedKey && candidates.some(({ key }) => key === namedKey)) return [namedKey];
    // Another food's name is a match with no key, so that "rice flour" does not yield "rice".
    if (isFoodName(phraseKey)) {
      return candidates
        .filter(({ nameKey }) => containsPhrase(nameKey, phraseKey))
        .map(({ key }) => key);
    }
    const keys = candidates.filter(({ nounKey }) => nounKey === phraseKey).map(({ key }) => key);
    return keys.length > 0 ? keys : undefined;
  };

  const findMentions = (phrase: string): string[][] =>
    findPhrases(toMatchKey(phrase), (phraseKey) => {
      const keys = findKeys(phraseKey);
      return keys?.length && isHomograph(findSpelling(phrase, phraseKey), locale) ? [] : keys;
    });

  return (text) =>
    text
      .split(/[.,;:]/)
      .flatMap(findMentions)
      .filter((keys) => keys.length > 0);
};
