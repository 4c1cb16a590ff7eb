import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import type { Catalogue } from '../catalogue-cache';
import { type Dictionary, getIngredient } from '../dictionary';
import { removeFloatError, scaleQuantity } from '../quantities';
import { hashText } from '../random';
import { getSlotId, type Slot } from '../schemas/plan';
import type { RecipeContent } from '../schemas/recipe';
import type { ItemContent } from '../schemas/shopping-item';
import { convertQuantity } from '../units';

export type ShoppedRecipe = Pick<RecipeContent, 'base_servings' | 'ingredients'>;

export interface GeneratedItem extends ItemContent {
  id: string;
}

const listSlotItems = (
  slot: Slot,
  recipe: ShoppedRecipe,
  dictionary: Dictionary,
): GeneratedItem[] =>
  recipe.ingredients.flatMap((line) => {
    const ingredient = getIngredient(dictionary, line.key);
    if (!ingredient.shopped) return [];
    const { key, name, plural = null, unit, category } = ingredient;
    const scaled = scaleQuantity(line.quantity, slot.servings, recipe.base_servings);
    const quantity = scaled === null ? null : convertQuantity(ingredient, scaled, line.unit, unit);
    return { id: `${key}_${unit}`, key, name, plural, quantity, unit, category, manual: false };
  });

const mergeItems = (items: GeneratedItem[]): GeneratedItem[] => {
  const quantities = items.flatMap(({ quantity }) => quantity ?? []);
  const quantity = quantities.length === 0 ? null : removeFloatError(sum(quantities));
  return items.slice(0, 1).map((item) => ({ ...item, quantity }));
};

/** A slot whose recipe is absent from `recipesById` (a retired one) adds nothing. */
export const buildShoppingList = (
  slots: readonly Slot[],
  recipesById: ReadonlyMap<string, ShoppedRecipe>,
  dictionary: Dictionary,
): GeneratedItem[] => {
  const items = slots.flatMap((slot) => {
    const recipe = slot.recipe_id && recipesById.get(slot.recipe_id);
    return recipe ? listSlotItems(slot, recipe, dictionary) : [];
  });
  return Object.values(groupBy(items, 'id')).flatMap(mergeItems);
};

/**
 * A hash of everything that a list is built from. The list is stale exactly when this differs from
 * the plan's `list_signature`, so no writer has to set a flag and a rebuild cannot race a swap.
 */
export const getListSignature = (
  slots: readonly Slot[],
  cardsById: Catalogue['cardsById'],
): string => {
  const parts = slots.flatMap((slot) => {
    const card = slot.recipe_id && cardsById.get(slot.recipe_id);
    return card ? [getSlotId(slot), card.id, card.revision, slot.servings].join(':') : [];
  });
  return hashText(parts.sort().join()).toString(36);
};
