import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import { type Dictionary, getIngredient } from '../dictionary';
import { getCookedServings } from '../menu/leftovers';
import { removeFloatError, scaleQuantity } from '../quantities';
import { hashText } from '../random';
import { getSlotId, type Slot } from '../schemas/plan';
import type { RecipeContent } from '../schemas/recipe';
import type { ItemContent } from '../schemas/shopping-item';
import { convertQuantity } from '../units';

/** Raise it when generated items gain a field: every stored list is then rebuilt when opened. */
const ITEM_FORMAT_VERSION = 1;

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
    const uses = { [getSlotId(slot)]: quantity ?? 0 };
    return {
      id: `${key}_${unit}`,
      key,
      name,
      plural,
      quantity,
      unit,
      category,
      uses,
      manual: false,
    };
  });

const mergeItems = (items: GeneratedItem[]): GeneratedItem[] => {
  const quantities = items.flatMap(({ quantity }) => quantity ?? []);
  const quantity = quantities.length === 0 ? null : removeFloatError(sum(quantities));
  const uses: GeneratedItem['uses'] = {};
  for (const [slotId, slotQuantity] of items.flatMap((item) => Object.entries(item.uses))) {
    uses[slotId] = removeFloatError((uses[slotId] ?? 0) + slotQuantity);
  }
  return items.slice(0, 1).map((item) => ({ ...item, quantity, uses }));
};

/** A slot whose recipe is absent from `recipesById` (a retired one) adds nothing. */
export const buildShoppingList = (
  slots: readonly Slot[],
  recipesById: ReadonlyMap<string, ShoppedRecipe>,
  dictionary: Dictionary,
): GeneratedItem[] => {
  const items = slots.flatMap((slot) => {
    const recipe = slot.recipe_id && recipesById.get(slot.recipe_id);
    return recipe
      ? listSlotItems({ ...slot, servings: getCookedServings(slot, slots) }, recipe, dictionary)
      : [];
  });
  return Object.values(groupBy(items, 'id')).flatMap(mergeItems);
};

/**
 * A hash of everything that a list is built from. The list is stale exactly when this differs from
 * the plan's `list_signature`, so no writer has to set a flag and a rebuild cannot race a swap.
 */
export const getListSignature = (
  slots: readonly Slot[],
  getRevision: (recipeId: string) => number | undefined,
): string => {
  const parts = slots.flatMap((slot) => {
    const revision = slot.recipe_id && getRevision(slot.recipe_id);
    return revision
      ? [getSlotId(slot), slot.recipe_id, revision, getCookedServings(slot, slots)].join(':')
      : [];
  });
  return hashText([ITEM_FORMAT_VERSION, ...parts.sort()].join()).toString(36);
};
