import { type Dictionary, isFamilyMember } from './dictionary';
import type { LocalizedText } from './schemas/common';
import { containsPhrase, normalizeText, toMatchKey } from './text';

export interface Dislike {
  /** The family or ingredient that the text names; `null` when it is matched as whole words. */
  label: LocalizedText | null;
  ingredientKeys: string[];
  matchKey: string;
}

const SEPARATOR_PATTERN = /[,;/&+\n]|\s(?:et|ni|and|nor)\s/i;
const LEADING_WORDS_PATTERN = /^((pas|sans|ni|no|without|de|du|des|d|les|le|la|l) )+/;

/** "ail, oignon et gombo" is three dislikes. */
export const splitDislikes = (text: string): string[] =>
  text
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter((part) => normalizeText(part) !== '');

/** Resolves typed text to a family, else to one ingredient, else to names that hold its words. */
export const resolveDislike = (text: string, dictionary: Dictionary): Dislike => {
  const matchKey = toMatchKey(normalizeText(text).replace(LEADING_WORDS_PATTERN, ''));
  const family = dictionary.familiesByName.get(matchKey);
  const namedIngredient = dictionary.ingredientsByName.get(matchKey);
  const namedEntry = family ?? namedIngredient;
  const ingredients = namedEntry
    ? dictionary.ingredients.filter(
        (ingredient) =>
          ingredient === namedIngredient || (family && isFamilyMember(ingredient, family)),
      )
    : [...dictionary.ingredientsByName]
        .filter(([nameKey]) => containsPhrase(nameKey, matchKey))
        .map(([, ingredient]) => ingredient);
  return {
    label: namedEntry?.name ?? null,
    ingredientKeys: [...new Set(ingredients.map(({ key }) => key))],
    matchKey,
  };
};
