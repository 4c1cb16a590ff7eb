import memoize from 'lodash/memoize.js';
import MiniSearch, { type Query } from 'minisearch';
import { COUNTRY_NAMES } from '../countries';
import { type Dictionary, isFamilyMember, listEntryNames } from '../dictionary';
import type { DishType } from '../schemas/common';
import type { RecipeCard } from '../schemas/recipe';
import type { Frequency } from '../schemas/recipe-facts';
import { SIGNATURE_DISH_IDS } from '../signature-dishes';
import { splitWords, stemWord } from '../text';
import { toPhoneticKey } from './phonetic';

export const MAX_QUERY_LENGTH = 80;

const STOP_WORDS = new Set(
  splitWords('a au aux avec d de des du en et l la le les and in of with و مع في'),
);
const FIELD_BOOSTS = { title: 8, aliases: 5, country: 3, type: 2, ingredients: 1 };
const SIGNATURE_BOOST = 1.5;
/** Small enough to reorder only results that match about equally well. */
const FREQUENCY_BOOSTS: Record<Frequency, number> = {
  everyday: 1.1,
  sometimes: 1,
  regional: 0.95,
  rare: 0.9,
};
/** The types that cooks search for by name. */
const TYPE_NAMES: Partial<Record<DishType, string>> = {
  soup: 'soupe soup',
  dessert: 'dessert',
  drink: 'boisson drink',
};
const MAX_EDITS_PER_LETTER = 0.2;
const NAME_FIELDS = ['title', 'aliases'];
/** Keeps phonetic keys apart from spelled words in the one index. */
const PHONETIC_PREFIX = '~';

export interface RecipeSearch {
  /** Callers on a UI thread add the catalogue a chunk at a time. */
  addCards: (cards: readonly RecipeCard[]) => void;
  /** Returns the matching cards, the best first. */
  findCards: (query: string) => RecipeCard[];
}

const listKeywords = (text: string): string[] =>
  splitWords(text).filter((word) => !STOP_WORDS.has(word));

/** On its own, a stop word is the start of a name that is still being typed. */
const listQueryWords = (text: string): string[] => {
  const keywords = listKeywords(text);
  return keywords.length > 0 ? keywords : splitWords(text);
};

const toPhoneticTerm = (word: string): string => PHONETIC_PREFIX + toPhoneticKey(word);

/** Word breaks vary too: "ceebu jen", "cheb u jen" and "thieboudienne". */
const toJoinedTerm = (name: string): string => toPhoneticTerm(splitWords(name).join(''));

const createQuery = (text: string, fuzzy: number | false): Query => ({
  combineWith: 'OR',
  queries: [
    {
      combineWith: 'AND',
      queries: listQueryWords(text).map((word) => ({
        combineWith: 'OR',
        queries: [
          { queries: [stemWord(word)], prefix: true, fuzzy },
          { queries: [toPhoneticTerm(word)], prefix: toPhoneticKey(word).length >= 4, fuzzy },
        ],
      })),
    },
    { queries: [toJoinedTerm(text)], fields: NAME_FIELDS, fuzzy },
  ],
});

export const createRecipeSearch = (dictionary: Dictionary): RecipeSearch => {
  const getWordTerms = memoize((word: string) => `${stemWord(word)} ${toPhoneticTerm(word)}`);
  const getNameTerms = (names: string[]): string =>
    names
      .flatMap((name) => [...listKeywords(name).map(getWordTerms), toJoinedTerm(name)])
      .join(' ');
  const getCountryTerms = memoize((country: RecipeCard['country']) =>
    getNameTerms(Object.values(COUNTRY_NAMES[country])),
  );
  const getIngredientTerms = memoize((key: string): string => {
    const ingredient = dictionary.ingredientsByKey.get(key);
    if (!ingredient?.shopped) return '';
    // Only the butcher's and fishmonger's goods are searched by family: "poisson" finds thiof.
    const families = dictionary.families.filter(
      (family) => ingredient.category === 'meat_fish' && isFamilyMember(ingredient, family),
    );
    const names = [
      ...listEntryNames(ingredient),
      ...families.flatMap(({ name }) => Object.values(name)),
    ];
    return [...new Set(names.flatMap(listKeywords).map(stemWord))].join(' ');
  });

  const cardsById = new Map<string, RecipeCard>();
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (terms) => [...new Set(terms.split(' '))],
    processTerm: (term) => term,
    searchOptions: {
      boost: FIELD_BOOSTS,
      boostDocument: (id) =>
        (SIGNATURE_DISH_IDS.has(id) ? SIGNATURE_BOOST : 1) *
        FREQUENCY_BOOSTS[cardsById.get(id)?.frequency ?? 'sometimes'],
    },
  });

  return {
    addCards: (cards) => {
      for (const card of cards) {
        cardsById.set(card.id, card);
        index.add({
          id: card.id,
          title: getNameTerms([card.title.fr, card.title.en]),
          aliases: getNameTerms(card.aliases),
          country: getCountryTerms(card.country),
          type: TYPE_NAMES[card.dish_type],
          ingredients: card.ingredient_keys.map(getIngredientTerms).join(' '),
        });
      }
    },
    findCards: (query) => {
      const text = query.slice(0, MAX_QUERY_LENGTH);
      if (splitWords(text).length === 0) return [];
      const results = index.search(createQuery(text, false));
      // Edit distance is a last resort: it would match "poulpe" for "poulet".
      const matches =
        results.length > 0 ? results : index.search(createQuery(text, MAX_EDITS_PER_LETTER));
      return matches.flatMap(({ id }) => cardsById.get(id) ?? []);
    },
  };
};
