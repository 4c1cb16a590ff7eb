import groupBy from 'lodash/groupBy.js';
import { type Dictionary, isFamilyMember, listEntryNames } from '../dictionary';
import { listImplyingWords } from '../ingredient-words';
import type { Recipe, RecipeIngredient } from '../schemas/recipe';
import { localizeText, splitWords, stemWord, toMatchKey } from '../text';

/** A place where a step names one of the recipe's foods. */
export interface Mention {
  stepIndex: number;
  /** Every line of that food: the salt for the dough and the salt for the filling. */
  lines: RecipeIngredient[];
  /** The normalised words on each side, within the same clause. */
  before: string;
  after: string;
}

/** A food's lines, and the match keys by which a step may name it. */
interface Food {
  lines: RecipeIngredient[];
  names: Set<string>;
  /** "Concentré" for concentré de tomate. Several foods may share one. */
  shortNames: Set<string>;
  /** Used only when no step has a better name, since "la pâte" is rarely pâte d'arachide. */
  vagueNames: Set<string>;
}

const MAX_NAME_LENGTH = 6;
const CONTEXT_WORD_COUNT = 6;
const CLAUSE_END_PATTERN = /[;:()]|[.,](?!\d)/;
/** Nouns for a form or a part, which steps also use for something else: "un filet d'huile". */
const FORM_NOUNS = new Set(
  toMatchKey(`filet pâte jus cube boule sauce noix poudre bouillon feuille graine gousse bâton blanc
    fleur eau pied tête queue peau petit gros mélange grain`).split(' '),
);
const LINKING_WORDS = new Set(splitWords('de d du des à au aux en la le l et ou'));

const createFood = (lines: RecipeIngredient[], isMain: boolean, dictionary: Dictionary): Food => {
  const ingredient = dictionary.ingredientsByKey.get(lines[0]?.key ?? '');
  const ownNames = lines.map(({ name }) => toMatchKey(localizeText(name, 'fr')));
  const words = (ownNames[0] ?? '').split(' ').filter((word) => !LINKING_WORDS.has(word));
  // A stock cube inherits the onion family from a component, and is not what "l'oignon" means.
  const hasOwnFamilies = ingredient !== undefined && ingredient.components.length === 0;
  const familyNames = dictionary.families
    .filter((family) => hasOwnFamilies && isFamilyMember(ingredient, family))
    .flatMap(({ name }) => [name.fr, name.en].map(toMatchKey));
  const entryNames = ingredient
    ? [...listEntryNames(ingredient), ...listImplyingWords(ingredient)]
    : [];
  const fryingWords = lines.some(({ for_frying }) => for_frying) ? ['frire', 'friture'] : [];
  return {
    lines,
    // The main meat or fish also answers to its family's name: "le mérou", then "le poisson".
    names: new Set([
      ...ownNames,
      ...entryNames.map(toMatchKey),
      ...fryingWords,
      ...(isMain ? familyNames : []),
    ]),
    shortNames: new Set(
      words
        .slice(0, 2)
        .filter((word) => !FORM_NOUNS.has(word))
        .slice(0, 1),
    ),
    vagueNames: new Set([...words.slice(0, 1), ...familyNames]),
  };
};

const listFoods = ({ ingredients }: Recipe, dictionary: Dictionary): Food[] => {
  const mainLine = ingredients.find(({ category }) => category === 'meat_fish');
  const linesByFood = groupBy(ingredients, ({ key, name }) => key || localizeText(name, 'fr'));
  return Object.values(linesByFood).map((lines) =>
    createFood(lines, lines[0] === mainLine, dictionary),
  );
};

/**
 * Returns the mentions in reading order. It reads the French text where there is one, because a
 * French name starts with its noun: "huile de palme", "concentré de tomate".
 */
export const listMentions = (recipe: Recipe, dictionary: Dictionary): Mention[] => {
  const foods = listFoods(recipe, dictionary);
  const clauses = recipe.steps.flatMap(({ text }, stepIndex) =>
    localizeText(text, 'fr')
      .split(CLAUSE_END_PATTERN)
      .map(splitWords)
      .map((words) => ({ stepIndex, words, stems: words.map(stemWord) })),
  );
  const firstWords = new Set(
    foods.flatMap(({ names, shortNames, vagueNames }) =>
      [...names, ...shortNames, ...vagueNames].map((name) => name.split(' ')[0]),
    ),
  );

  /** The longest name wins, so "concentré de tomate" does not also name the tomatoes. */
  const scanClauses = (findFoods: (nameKey: string) => Food[]): Mention[] =>
    clauses.flatMap(({ stepIndex, words, stems }) => {
      const mentions: Mention[] = [];
      for (let start = 0; start < words.length; start += 1) {
        if (!firstWords.has(stems[start])) continue;
        for (let end = Math.min(words.length, start + MAX_NAME_LENGTH); end > start; end -= 1) {
          const namedFoods = findFoods(stems.slice(start, end).join(' '));
          if (namedFoods.length === 0) continue;
          const before = words.slice(Math.max(0, start - CONTEXT_WORD_COUNT), start).join(' ');
          const after = words.slice(end, end + CONTEXT_WORD_COUNT).join(' ');
          mentions.push(...namedFoods.map(({ lines }) => ({ stepIndex, lines, before, after })));
          start = end - 1;
          break;
        }
      }
      return mentions;
    });
  const listUnmentioned = (mentions: Mention[]): Food[] =>
    foods.filter((food) => !mentions.some(({ lines }) => lines === food.lines));

  const findByName = (key: string): Food[] => foods.filter(({ names }) => names.has(key));
  const unnamedFoods = listUnmentioned(scanClauses(findByName));
  const findByShortName = (key: string): Food[] => {
    const candidates = foods.filter(({ shortNames }) => shortNames.has(key));
    const choices = [findByName(key), candidates.filter((food) => unnamedFoods.includes(food))];
    return choices.find(({ length }) => length > 0) ?? (candidates.length === 1 ? candidates : []);
  };
  const missingFoods = listUnmentioned(scanClauses(findByShortName));
  return scanClauses((key) => [
    ...findByShortName(key),
    ...missingFoods.filter(({ vagueNames }) => vagueNames.has(key)),
  ]);
};
