import pickBy from 'lodash/pickBy.js';
import { findCard, type MenuContext } from '../menu/menu-context';
import type { RecipeCard } from '../schemas/recipe';
import type { SlotChoice } from '../schemas/slot';
import { createLeftovers } from './pots';
import { createDish, findSlot, type Slot, type SlotContent } from './slot';

export const toChoice = (content: SlotContent): SlotChoice => {
  if (content.kind === 'text' || content.kind === 'empty') return content;
  const sides = {
    starch_id: content.starch?.id ?? null,
    extra_ids: content.extras.map(({ id }) => id),
  };
  return content.kind === 'dish'
    ? { kind: 'dish', recipe_id: content.card.id, stand_ins: content.standIns, ...sides }
    : { kind: 'leftovers', source: content.source, is_automatic: content.isAutomatic, ...sides };
};

/** `null` means the dish's own starch. */
export const findStarch = (
  card: RecipeCard,
  starchId: string | null | undefined,
  context: MenuContext,
): RecipeCard | null =>
  starchId && card.starch_part?.alternative_ids.includes(starchId)
    ? (findCard(starchId, context) ?? null)
    : null;

const resolveMainDish = (
  choice: Extract<SlotChoice, { kind: 'dish' | 'leftovers' }>,
  slots: readonly Slot[],
  context: MenuContext,
): Extract<SlotContent, { card: RecipeCard }> | null => {
  if (choice.kind === 'leftovers') {
    const pot = findSlot(slots, choice.source)?.content;
    return pot?.kind === 'dish'
      ? createLeftovers(pot, choice.source, choice.is_automatic ?? false)
      : null;
  }
  const card = findCard(choice.recipe_id, context);
  if (!card) return null;
  const standIns = pickBy(
    choice.stand_ins,
    (standInKey, key) =>
      card.ingredient_keys.includes(key) &&
      context.catalogue.dictionary.ingredientsByKey.get(key)?.cheaper.includes(standInKey),
  );
  return { ...createDish(card), standIns };
};

/** Returns `null` when the main dish is not available. A side that is not is left out. */
export const resolveChoice = (
  choice: SlotChoice,
  slots: readonly Slot[],
  context: MenuContext,
): SlotContent | null => {
  if (choice.kind === 'text' || choice.kind === 'empty') return choice;
  const plate = resolveMainDish(choice, slots, context);
  if (!plate) return null;
  return {
    ...plate,
    starch:
      choice.starch_id === undefined
        ? plate.starch
        : findStarch(plate.card, choice.starch_id, context),
    extras: (choice.extra_ids ?? []).flatMap((id) => findCard(id, context) ?? []),
  };
};
