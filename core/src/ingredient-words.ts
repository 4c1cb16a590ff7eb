import { type Dictionary, isFamilyMember, listEntryNames } from './dictionary';
import type { Ingredient } from './schemas/dictionary';
import { splitWords, stemWord } from './text';

/** Words of an ingredient's name that do not identify it. */
const GENERIC_WORDS = new Set(
  splitWords(`de du d des la le l a au aux en et ou of on in and or with sans frais fraiche sec
    seche sechee moulu moulue vert verte rouge blanc blanche noir noire doux douce entier fresh dried
    ground green red white black sweet whole hot`).map(stemWord),
);

/** Verbs that name an ingredient without its noun. */
const IMPLYING_WORDS: Record<string, string> = {
  salt: 'salez saler sale salee salant resalez assaisonnez salted season seasoned seasoning',
  black_pepper: 'poivrez poivrer poivree assaisonnez season seasoned',
  sugar: 'sucrez sucree sweeten',
  butter: 'beurrez beurree buttered',
  vegetable_oil: 'huilez huilee oiled',
  wheat_flour: 'farinez floured',
};

export const listImplyingWords = ({ key }: Ingredient): string[] =>
  IMPLYING_WORDS[key]?.split(' ') ?? [];

export const listSignificantWords = (text: string): string[] =>
  splitWords(text)
    .map(stemWord)
    .filter((word) => !GENERIC_WORDS.has(word));

/** Every stem by which a step may refer to the ingredient: "poisson" for thiof, "salez" for salt. */
export const listIdentifyingWords = (ingredient: Ingredient, dictionary: Dictionary): string[] => {
  const families = dictionary.families.filter((family) => isFamilyMember(ingredient, family));
  const familyNames = families.flatMap(({ name }) => [name.fr, name.en]);
  return listSignificantWords(
    [...listEntryNames(ingredient), ...familyNames, ...listImplyingWords(ingredient)].join(' '),
  );
};
