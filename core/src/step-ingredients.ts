import type { Dictionary } from './dictionary';
import { listIdentifyingWords, listSignificantWords } from './ingredient-words';
import type { Recipe, RecipeIngredient } from './schemas/recipe';
import { localizeText } from './text';

/**
 * Returns, for each step, the lines that it names. It reads the French text where there is one,
 * because a French name starts with its noun: "huile de palme", "concentré de tomate".
 */
export const listStepIngredients = (
  { steps, ingredients }: Recipe,
  dictionary: Dictionary,
): RecipeIngredient[][] => {
  const stepWords = steps.map(
    ({ text }) => new Set(listSignificantWords(localizeText(text, 'fr'))),
  );
  const isInSomeStep = (phrase: string[]): boolean =>
    stepWords.some((words) => phrase.every((word) => words.has(word)));

  // The most specific wording that the recipe uses wins, so "le poisson" is not "poisson fermenté".
  const namePhrases = ingredients.map(({ key, name }) => {
    const nameWords = listSignificantWords(localizeText(name, 'fr'));
    const aliasPhrases =
      dictionary.ingredientsByKey.get(key)?.aliases.map(listSignificantWords) ?? [];
    return [nameWords, ...aliasPhrases, nameWords.slice(0, 1)].find(
      (phrase) => phrase.length > 0 && isInSomeStep(phrase),
    );
  });
  const claimedWords = namePhrases.map((phrase) => phrase?.join(' '));
  // The main meat or fish also answers to its family's name: "le mérou", then "le poisson".
  const mainLine = ingredients.find(({ category }) => category === 'meat_fish');

  const linePhrases = ingredients.map((line, index): string[][] => {
    const namePhrase = namePhrases[index];
    const ingredient = dictionary.ingredientsByKey.get(line.key);
    const hasOtherWords = ingredient && (!namePhrase || line === mainLine);
    const otherWords = hasOtherWords ? listIdentifyingWords(ingredient, dictionary) : [];
    const otherPhrases = otherWords
      .filter((word) => !claimedWords.includes(word))
      .map((word) => [word]);
    return namePhrase ? [namePhrase, ...otherPhrases] : otherPhrases;
  });

  return stepWords.map((words) =>
    ingredients.filter((_line, index) =>
      linePhrases[index]?.some((phrase) => phrase.every((word) => words.has(word))),
    ),
  );
};
