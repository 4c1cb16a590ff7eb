import type { Locale } from '../../schemas/common';
import { toMatchKey } from '../../text';

/**
 * Words that resolve to a food and usually mean something else in a step: "une fois" is no liver.
 * Where one does mean the food ("moules"), the text in the other language names it.
 */
// biome-ignore format: a vocabulary reads better as a paragraph
const HOMOGRAPHS: Record<Locale, string[]> = {
  fr: [
    'arête', 'arêtes', 'boyau', 'couscous', 'croissant', 'croissants', 'cube', 'cubes', 'fois',
    'mais', 'mince', 'minces', 'moule', 'moules', 'pâte',
  ],
  en: ['cube', 'cubes', 'liquor', 'mince', 'steak', 'steaks', 'the', 'yet'],
};

/** Returns the word of `phrase` whose match key is `nameKey`, in lower case with its accents. */
export const findSpelling = (phrase: string, nameKey: string): string | undefined =>
  phrase
    .toLowerCase()
    .split(/[\s’'()-]+/)
    .find((word) => toMatchKey(word) === nameKey);

export const isHomograph = (word: string | undefined, locale: Locale): boolean =>
  word !== undefined && HOMOGRAPHS[locale].includes(word);
