import {
  getPurchaseQuantity,
  getShortfall,
  groupItems,
  isBought,
  isCountableUnit,
  type Recipe,
  type ShoppingItem,
  scaleIngredients,
} from '@calebasse/core';
import {
  formatAdvance,
  formatAmount,
  formatExactAmount,
  formatIngredientLine,
  formatIngredientName,
  formatOrigin,
} from './format';
import type { I18n } from './use-i18n';

const joinBlocks = (blocks: string[][]): string =>
  blocks.map((lines) => lines.join('\n')).join('\n\n');

/** The reader is going to buy, so the amount is what is still missing, in whole pieces. */
const formatItemToBuy = (item: ShoppingItem, i18n: I18n): string => {
  const { unit } = item;
  if (item.quantity === null) return `• ${formatIngredientName(item, i18n)}`;
  const quantity = getShortfall(item) || getPurchaseQuantity({ quantity: item.quantity, unit });
  const amount = (isCountableUnit(unit) ? formatExactAmount : formatAmount)(
    { quantity, unit },
    i18n,
  );
  return `• ${i18n.t('common.namedValue', { name: formatIngredientName({ ...item, quantity }, i18n), value: amount })}`;
};

export const formatListAsText = (items: ShoppingItem[], period: string, i18n: I18n): string =>
  joinBlocks([
    [`${i18n.t('week.shoppingList')} · ${period}`],
    ...groupItems(
      items.filter((item) => !isBought(item)),
      i18n.locale,
    ).map((group) => [
      i18n.t(`categories.${group.category}`).toUpperCase(),
      ...group.items.map((item) => formatItemToBuy(item, i18n)),
    ]),
  ]);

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
          `• ${formatIngredientLine(line, i18n)}${line.note ? ` (${localize(line.note)})` : ''}`,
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
