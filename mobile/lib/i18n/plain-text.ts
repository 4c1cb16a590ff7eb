import { type Recipe, scaleIngredients } from '@calebasse/core';
import {
  formatAdvance,
  formatIngredientLine,
  formatIngredientNote,
  formatMeasuringHint,
  formatOrigin,
} from './format';
import type { I18n } from './use-i18n';

export const joinBlocks = (blocks: string[][]): string =>
  blocks.map((lines) => lines.join('\n')).join('\n\n');

export const formatRecipeAsText = (recipe: Recipe, servings: number, i18n: I18n): string => {
  const { t, localize } = i18n;
  const { advance } = recipe;
  return joinBlocks([
    [
      localize(recipe.title),
      `${formatOrigin(recipe, i18n)} · ${t('common.people', { count: servings })}`,
    ],
    [
      t('recipe.ingredients').toUpperCase(),
      ...scaleIngredients(recipe, servings).map(
        (line) =>
          `• ${formatIngredientLine(line, i18n, [formatIngredientNote(line, i18n), formatMeasuringHint(line, i18n)])}`,
      ),
    ],
    ...(advance
      ? [[formatAdvance(advance.hours, i18n).toUpperCase(), localize(advance.text)]]
      : []),
    [
      t('recipe.steps').toUpperCase(),
      ...recipe.steps.map(({ text }, index) => `${index + 1}. ${localize(text)}`),
    ],
  ]);
};
