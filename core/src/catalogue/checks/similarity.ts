import { LOCALES } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';
import { localizeText, normalizeText, splitWords, toMatchKey } from '../../text';

const MAX_TEXT_SIMILARITY = 0.5;
const SHINGLE_WORD_COUNT = 4;
/** Keeps the work linear when thousands of recipes share a phrase. */
const MAX_COMPARISONS_PER_SHINGLE = 50;
const MAX_SENTENCE_USES = 12;
const MIN_SENTENCE_WORD_COUNT = 6;

export interface ComparableRecipe extends Pick<RecipeContent, 'id' | 'title' | 'steps'> {
  country: RecipeContent['country'] | null;
}

export interface NearCopy {
  firstId: string;
  secondId: string;
  reason: 'same_title' | 'same_steps';
}

const addToGroup = <Value>(groups: Map<string, Value[]>, key: string, value: Value): void => {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
};

const listShingles = ({ steps }: ComparableRecipe): Set<string> => {
  const words = splitWords(steps.map(({ text }) => localizeText(text, 'en')).join(' '));
  const shingles = new Set<string>();
  for (let end = SHINGLE_WORD_COUNT; end <= words.length; end += 1) {
    shingles.add(words.slice(end - SHINGLE_WORD_COUNT, end).join(' '));
  }
  return shingles;
};

export const listTitleKeys = ({ title }: Pick<RecipeContent, 'title'>): string[] => [
  ...new Set(LOCALES.map((locale) => toMatchKey(title[locale])).filter(Boolean)),
];

/** A recipe without a country may be a copy of any country's recipe. */
const findSameTitles = (recipes: ComparableRecipe[]): NearCopy[] => {
  const recipesByTitle = new Map<string, ComparableRecipe[]>();
  return recipes.flatMap((recipe): NearCopy[] => {
    const keys = listTitleKeys(recipe);
    const isSameCountry = ({ country }: ComparableRecipe): boolean =>
      !country || !recipe.country || country === recipe.country;
    const first = keys.map((key) => recipesByTitle.get(key)?.find(isSameCountry)).find(Boolean);
    for (const key of keys) addToGroup(recipesByTitle, key, recipe);
    return first ? [{ firstId: first.id, secondId: recipe.id, reason: 'same_title' }] : [];
  });
};

/** An inverted index of shingles avoids comparing every pair of recipes. */
const findSameSteps = (recipes: ComparableRecipe[]): NearCopy[] => {
  const idsByShingle = new Map<string, string[]>();
  return recipes.flatMap((recipe) => {
    const shingles = listShingles(recipe);
    const sharedCounts = new Map<string, number>();
    for (const shingle of shingles) {
      for (const id of idsByShingle.get(shingle)?.slice(-MAX_COMPARISONS_PER_SHINGLE) ?? []) {
        sharedCounts.set(id, (sharedCounts.get(id) ?? 0) + 1);
      }
      addToGroup(idsByShingle, shingle, recipe.id);
    }
    return [...sharedCounts]
      .filter(([, sharedCount]) => sharedCount / shingles.size > MAX_TEXT_SIMILARITY)
      .map(([firstId]): NearCopy => ({ firstId, secondId: recipe.id, reason: 'same_steps' }));
  });
};

export const findNearCopies = (recipes: ComparableRecipe[]): NearCopy[] => [
  ...findSameTitles(recipes),
  ...findSameSteps(recipes),
];

export const findStockSentences = (
  recipes: RecipeContent[],
): { sentence: string; recipeIds: string[] }[] => {
  const idsBySentence = new Map<string, string[]>();
  for (const { id, steps } of recipes) {
    const sentences = steps.flatMap(({ text }) => `${text.fr}. ${text.en}`.split('. '));
    for (const sentence of new Set(sentences.map(normalizeText))) {
      if (sentence.split(' ').length >= MIN_SENTENCE_WORD_COUNT) {
        addToGroup(idsBySentence, sentence, id);
      }
    }
  }
  return [...idsBySentence]
    .filter(([, recipeIds]) => recipeIds.length > MAX_SENTENCE_USES)
    .map(([sentence, recipeIds]) => ({ sentence, recipeIds }));
};
