import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import type { Dictionary } from '../dictionary';
import { getCookedServings } from '../menu/leftovers';
import { canWeighLine } from '../nutrition';
import { removeFloatError, scaleIngredients, toSmallestUnit } from '../quantities';
import { hashText } from '../random';
import { getSlotId, type Slot } from '../schemas/plan';
import type { Recipe, RecipeCard, RecipeIngredient } from '../schemas/recipe';
import type { ShoppingItem } from '../schemas/shopping-item';
import { localizeText, toMatchKey } from '../text';
import { convertQuantity } from '../units';

/** Raise it when generated items gain a field: every stored list is then rebuilt when opened. */
const ITEM_FORMAT_VERSION = 2;

type Need = Omit<ShoppingItem, 'uses' | 'manual'>;

/** A family recipe's line that the dictionary does not know is grouped by its own words. */
const toUnknownNeed = ({ name, category, ...line }: RecipeIngredient): Need => {
  const { quantity, unit } = toSmallestUnit(line);
  const id = `text_${hashText(toMatchKey(localizeText(name, 'fr')) || name.fr)}_${unit}`;
  return { id, key: null, name, plural: null, quantity, unit, category };
};

const toNeed = (line: RecipeIngredient, dictionary: Dictionary): Need | null => {
  const ingredient = dictionary.ingredientsByKey.get(line.key);
  if (!ingredient) return toUnknownNeed(line);
  if (!ingredient.shopped) return null;
  const { key, name, plural = null, category } = ingredient;
  const unit = canWeighLine(line, dictionary) ? ingredient.unit : line.unit;
  const quantity =
    line.quantity === null ? null : convertQuantity(ingredient, line.quantity, line.unit, unit);
  return { id: `${key}_${unit}`, key, name, plural, quantity, unit, category };
};

const listSlotItems = (slot: Slot, recipe: Recipe, dictionary: Dictionary): ShoppingItem[] =>
  scaleIngredients(recipe, slot.servings)
    .flatMap((line) => toNeed(line, dictionary) ?? [])
    .map((purchase) => ({
      ...purchase,
      uses: { [getSlotId(slot)]: purchase.quantity ?? 0 },
      manual: false,
    }));

const mergeItems = (items: ShoppingItem[]): ShoppingItem[] => {
  const quantities = items.flatMap(({ quantity }) => quantity ?? []);
  const quantity = quantities.length === 0 ? null : removeFloatError(sum(quantities));
  const uses: ShoppingItem['uses'] = {};
  for (const [slotId, slotQuantity] of items.flatMap((item) => Object.entries(item.uses))) {
    uses[slotId] = removeFloatError((uses[slotId] ?? 0) + slotQuantity);
  }
  return items.slice(0, 1).map((item) => ({ ...item, quantity, uses }));
};

/** A slot whose recipe is absent from `recipesById` (a retired one) adds nothing. */
export const buildShoppingList = (
  slots: readonly Slot[],
  recipesById: ReadonlyMap<string, Recipe>,
  dictionary: Dictionary,
): ShoppingItem[] => {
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
  getRevision: (card: RecipeCard) => number | undefined,
): string => {
  const parts = slots.flatMap((slot) => {
    const revision = slot.card && getRevision(slot.card);
    return revision
      ? [getSlotId(slot), slot.recipe_id, revision, getCookedServings(slot, slots)].join(':')
      : [];
  });
  return hashText([ITEM_FORMAT_VERSION, ...parts.sort()].join()).toString(36);
};
