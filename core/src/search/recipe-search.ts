import type { Dictionary } from '../dictionary';
import { isFamilyRecipeId, type RecipeCard } from '../schemas/recipe';
import type { Frequency } from '../schemas/recipe-facts';
import { SIGNATURE_DISH_IDS } from '../signature-dishes';
import { splitWords } from '../text';
import { createAttributeIndex, getAttributeScore } from './attribute-index';
import { createFilterFinder } from './filters';
import { type Clause, parseQuery } from './parse-query';
import { STOP_WORDS } from './vocabulary';
import { createWordIndex, type Name, type Scores, type WordIndex } from './word-index';

export const MAX_QUERY_LENGTH = 80;

const NAME_WEIGHTS = { title: 8, alias: 6 };
const FILTER_SCORE = 8;
const FAMILY_RECIPE_BOOST = 2;
const SIGNATURE_BOOST = 1.5;
/** Small enough to reorder only results that match about equally well. */
const FREQUENCY_BOOSTS: Record<Frequency, number> = {
  everyday: 1.1,
  sometimes: 1,
  regional: 0.95,
  rare: 0.9,
};

export interface RecipeSearch {
  /** Callers on a UI thread add the catalogue a chunk at a time. */
  addCards: (cards: readonly RecipeCard[]) => void;
  /**
   * Returns the matching cards, the best first. `extraCards` are ranked with the others, and are
   * indexed once per array.
   */
  findCards: (query: string, extraCards?: readonly RecipeCard[]) => RecipeCard[];
}

/** Returns `null` for a card that does not match. */
type Scorer = (card: RecipeCard) => number | null;

interface Indexes {
  names: WordIndex<RecipeCard>[];
  attributes: WordIndex<string>;
}

const indexNames = (
  index: WordIndex<RecipeCard>,
  cards: readonly RecipeCard[],
): WordIndex<RecipeCard> => {
  const names: Name<RecipeCard>[] = [];
  for (const item of cards) {
    const { fr, en } = item.title;
    names.push({ item, text: fr, weight: NAME_WEIGHTS.title });
    if (en !== fr) names.push({ item, text: en, weight: NAME_WEIGHTS.title });
    for (const text of item.aliases) names.push({ item, text, weight: NAME_WEIGHTS.alias });
  }
  index.addNames(names);
  index.indexSounds();
  return index;
};

const searchNames = (
  { names }: Indexes,
  find: (index: WordIndex<RecipeCard>) => Scores<RecipeCard>,
): Scores<RecipeCard> => new Map(names.flatMap((index) => [...find(index)]));

/** Sums the scores. A card must match every scorer. */
const combineScorers =
  (scorers: Scorer[]): Scorer =>
  (card) => {
    let total = 0;
    for (const scorer of scorers) {
      const score = scorer(card);
      if (score === null) return null;
      total += score;
    }
    return total;
  };

const createNameScorer = (words: string[], indexes: Indexes): Scorer =>
  combineScorers(
    words
      .filter((word) => !STOP_WORDS.has(word))
      .map((word) => {
        const scores = searchNames(indexes, ({ findExact }) => findExact(word));
        return (card) => scores.get(card) ?? null;
      }),
  );

const createKeywordScorer = (word: string, indexes: Indexes): Scorer => {
  let nameScores = searchNames(indexes, ({ findSimilar }) => findSimilar(word));
  let attributeScores = indexes.attributes.findSimilar(word);
  // Only an unknown word is corrected: one edit also turns "foie" into "fois".
  if (nameScores.size + attributeScores.size === 0) {
    nameScores = searchNames(indexes, ({ findMisspelled }) => findMisspelled(word));
    attributeScores = indexes.attributes.findMisspelled(word);
  }
  return (card) => nameScores.get(card) ?? (getAttributeScore(card, attributeScores) || null);
};

const createExclusionScorer = (
  { words, ingredientKeys }: Extract<Clause, { kind: 'exclusion' }>,
  indexes: Indexes,
): Scorer => {
  // "Sans pain" also excludes the recipes that make bread, but "sans viande" keeps "Mafé sans viande".
  const scoreFoodName = createNameScorer(words, indexes);
  const negatingCards = searchNames(indexes, ({ findExact }) => findExact('sans'));
  return (card) => {
    const mayContainFood =
      card.unchecked_names !== undefined ||
      card.ingredient_keys.some((key) => ingredientKeys.has(key)) ||
      (scoreFoodName(card) !== null && !negatingCards.has(card));
    return mayContainFood ? null : 1;
  };
};

const createClauseScorer = (clause: Clause, hasKeywords: boolean, indexes: Indexes): Scorer => {
  switch (clause.kind) {
    case 'keyword':
      return createKeywordScorer(clause.word, indexes);
    case 'name':
      return createNameScorer(clause.words, indexes);
    case 'exclusion':
      return createExclusionScorer(clause, indexes);
    case 'filler': {
      const scoreName = createNameScorer([clause.word], indexes);
      return (card) => scoreName(card) ?? 0;
    }
    case 'filter': {
      const { kind, accepts } = clause.filter;
      // The words may be part of a dish's name instead: "guinea fowl", "light soup", "soupe kandia".
      const scoreName =
        hasKeywords || kind !== 'country' ? createNameScorer(clause.words, indexes) : () => null;
      return (card) => (accepts(card) ? FILTER_SCORE + (scoreName(card) ?? 0) : scoreName(card));
    }
  }
};

const createQueryScorer = (clauses: Clause[], words: string[], indexes: Indexes): Scorer => {
  const hasKeywords = clauses.some(({ kind }) => kind === 'keyword');
  const scoreClauses = combineScorers(
    clauses.map((clause) => createClauseScorer(clause, hasKeywords, indexes)),
  );
  if (!hasKeywords || clauses.some(({ kind }) => kind === 'exclusion')) return scoreClauses;
  const compoundScores = searchNames(indexes, ({ findCompound }) => findCompound(words));
  return (card) => Math.max(scoreClauses(card) ?? 0, compoundScores.get(card) ?? 0) || null;
};

const getCardBoost = ({ id, frequency }: RecipeCard): number => {
  if (isFamilyRecipeId(id)) return FAMILY_RECIPE_BOOST;
  return (SIGNATURE_DISH_IDS.has(id) ? SIGNATURE_BOOST : 1) * FREQUENCY_BOOSTS[frequency];
};

const rankCards = (cards: readonly RecipeCard[], scoreCard: Scorer): RecipeCard[] => {
  const results: { card: RecipeCard; score: number }[] = [];
  for (const card of cards) {
    const score = scoreCard(card);
    if (score !== null) results.push({ card, score: score * getCardBoost(card) });
  }
  return results.sort((first, second) => second.score - first.score).map(({ card }) => card);
};

export const createRecipeSearch = (dictionary: Dictionary): RecipeSearch => {
  const attributes = createAttributeIndex(dictionary);
  const findFilter = createFilterFinder(dictionary);
  const nameIndex = createWordIndex<RecipeCard>();
  const extraIndexes = new WeakMap<readonly RecipeCard[], WordIndex<RecipeCard>>();
  let indexedCards: readonly RecipeCard[] = [];

  return {
    addCards: (cards) => {
      indexedCards = indexedCards.concat(cards);
      indexNames(nameIndex, cards);
    },
    findCards: (query, extraCards = []) => {
      const text = query.slice(0, MAX_QUERY_LENGTH);
      const words = splitWords(text);
      if (words.length === 0) return [];
      const extraIndex = extraIndexes.get(extraCards) ?? indexNames(createWordIndex(), extraCards);
      extraIndexes.set(extraCards, extraIndex);
      const scoreCard = createQueryScorer(parseQuery(text, dictionary, findFilter), words, {
        names: [nameIndex, extraIndex],
        attributes,
      });
      return rankCards(indexedCards.concat(extraCards), scoreCard);
    },
  };
};
