import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import type { Dictionary } from '../dictionary';
import { canWeighLine } from '../nutrition';
import { removeFloatError, toSmallestUnit } from '../quantities';
import { hashText } from '../random';
import type { Appetite } from '../schemas/common';
import { getSlotId } from '../schemas/plan';
import type { IngredientLine, RecipeCard, RecipeIngredient } from '../schemas/recipe';
import type { ShoppingItem } from '../schemas/shopping-item';
import { localizeText, splitAsciiWords, stemWord } from '../text';
import { convertQuantity } from '../units';
import { type Kitchen, listCookedParts } from '../week/cooked-meal';
import { type ExtraBatch, findExtraBatch, listExtraBatches } from '../week/extra-batches';
import { getCookedServings } from '../week/pots';
import { listSlotCards, type Slot } from '../week/slot';

/** Raise it when generated items change: every stored list is then rebuilt when opened. */
const ITEM_FORMAT_VERSION = 3;

/** Only a line that the dictionary does not know needs its own name. */
export type ListedLine = IngredientLine & Partial<Pick<RecipeIngredient, 'name'>>;

type Need = Omit<ShoppingItem, 'uses' | 'manual'>;

/** A family recipe's line that the dictionary does not know is grouped by its own words. */
const toUnknownNeed = ({ name = { fr: '', en: '' }, ...line }: ListedLine): Need => {
  const { quantity, unit } = toSmallestUnit(line);
  // Stored ticks name this id, so it must not follow changes to `toMatchKey`.
  const words = splitAsciiWords(localizeText(name, 'fr')).map(stemWord).join(' ');
  const id = `text_${hashText(words || name.fr)}_${unit}`;
  return { id, key: null, name, plural: null, quantity, unit, category: 'other' };
};

const toNeed = (line: ListedLine, dictionary: Dictionary): Need | null => {
  const ingredient = dictionary.ingredientsByKey.get(line.key);
  if (!ingredient) return toUnknownNeed(line);
  if (!ingredient.shopped) return null;
  const { key, name, plural = null, category } = ingredient;
  const unit = canWeighLine(line, dictionary) ? ingredient.unit : line.unit;
  const quantity =
    line.quantity === null ? null : convertQuantity(ingredient, line.quantity, line.unit, unit);
  return { id: `${key}_${unit}`, key, name, plural, quantity, unit, category };
};

/** An extra that is made once for several meals is bought for the first of them. */
const listSlotItems = (
  slot: Slot,
  batches: ExtraBatch[],
  kitchen: Kitchen<ListedLine>,
): ShoppingItem[] =>
  listCookedParts(slot, kitchen).flatMap(({ role, card, lines }) => {
    const batch = role === 'extra' ? findExtraBatch(batches, slot, card.id) : undefined;
    const slotId = getSlotId(batch?.slot ?? slot);
    return lines
      .flatMap((line) => toNeed(line, kitchen.dictionary) ?? [])
      .map((need) => ({ ...need, uses: { [slotId]: need.quantity ?? 0 }, manual: false }));
  });

const mergeItems = (items: ShoppingItem[]): ShoppingItem[] => {
  const quantities = items.flatMap(({ quantity }) => quantity ?? []);
  const quantity = quantities.length === 0 ? null : removeFloatError(sum(quantities));
  const uses: ShoppingItem['uses'] = {};
  for (const [slotId, slotQuantity] of items.flatMap((item) => Object.entries(item.uses))) {
    uses[slotId] = removeFloatError((uses[slotId] ?? 0) + slotQuantity);
  }
  return items.slice(0, 1).map((item) => ({ ...item, quantity, uses }));
};

export const buildShoppingList = (
  slots: readonly Slot[],
  kitchen: Kitchen<ListedLine>,
): ShoppingItem[] => {
  const batches = listExtraBatches(slots);
  const items = slots.flatMap((slot) => listSlotItems(slot, batches, kitchen));
  return Object.values(groupBy(items, 'id')).flatMap(mergeItems);
};

/**
 * A hash of everything that a list is built from. The list is stale exactly when this differs from
 * the plan's `list_signature`, so no writer has to set a flag and a rebuild cannot race a swap.
 */
export const getListSignature = (
  slots: readonly Slot[],
  settings: [appetite: Appetite, shoppingCountry: string | null],
  getRevision: (card: RecipeCard) => number | undefined,
): string => {
  const parts = slots.map((slot) => [
    slot.content.kind,
    slot.servings,
    getCookedServings(slot),
    slot.content.kind === 'dish' ? Object.values(slot.content.standIns).sort() : [],
    listSlotCards(slot).map((card) => [card.id, getRevision(card)]),
  ]);
  return hashText([ITEM_FORMAT_VERSION, settings, parts].join()).toString(36);
};
