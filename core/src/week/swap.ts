import { isDiscovery } from '../menu/home-rules';
import type { MenuContext } from '../menu/menu-context';
import { createMenuRules } from '../menu/menu-rules';
import { listOptions, listPlannedDishes, type MenuRules } from '../menu/select-menu';
import { createSwapBudget } from '../prices/repair-budget';
import { pickWeighted, type Random } from '../random';
import type { RecipeCard } from '../schemas/recipe';
import { createUsualDish } from './habits';
import { listLeftoversSlots } from './pots';
import { type DishContent, getPlate, type Slot, type Week } from './slot';

/** The rules for another dish in `slot`. A discovery is replaced by a discovery. */
export const createSwapRules = (week: Week, slot: Slot, context: MenuContext): MenuRules => {
  const plate = getPlate(slot);
  const rules = createMenuRules(context, {
    listTargets: (source) => listLeftoversSlots(week.slots, source),
    table: week.settings.ramadan ? (plate?.extras ?? []) : [],
    discoveryPositions:
      plate && context.preferences.discovery_count > 0 && isDiscovery(plate.card, context)
        ? [slot]
        : [],
  });
  return {
    ...rules,
    listCandidates: (position) =>
      rules.listCandidates(position).filter(({ id }) => id !== plate?.card.id),
  };
};

/** A new main dish keeps what was served beside the old one. */
export const replaceDish = (
  week: Week,
  slot: Slot,
  card: RecipeCard,
  context: MenuContext,
): DishContent => ({
  ...createUsualDish(card, week.habits, context),
  extras: getPlate(slot)?.extras.filter(({ id }) => id !== card.id) ?? [],
});

/** Returns a dish that is not in the week yet and fits the budget, or `null` if there is none. */
export const drawOtherDish = (
  week: Week,
  slot: Slot,
  context: MenuContext,
  random: Random,
): DishContent | null => {
  const rules = createSwapRules(week, slot, context);
  const fitBudget = createSwapBudget(week, slot, context);
  const createContent = (card: RecipeCard): DishContent | null =>
    fitBudget(replaceDish(week, slot, card, context));
  const planned = listPlannedDishes(week.slots.filter((other) => other !== slot));
  const drawCard = (candidates: RecipeCard[]): RecipeCard | undefined =>
    pickWeighted(
      listOptions(slot, candidates, planned, rules).filter(({ card }) => createContent(card)),
      ({ weight }) => weight,
      random,
    )?.card;
  const candidates = rules.listCandidates(slot);
  // Pricing every candidate is slow, and needed only if none that the rules prefer is affordable.
  const card = drawCard(candidates) ?? drawCard(candidates.filter(createContent));
  return card ? createContent(card) : null;
};
