import sortBy from 'lodash/sortBy.js';
import type { MenuContext } from '../menu/menu-context';
import { listOptions, listPlannedDishes } from '../menu/select-menu';
import type { LocalizedText } from '../schemas/common';
import type { CommandOf } from '../schemas/week-command';
import { toChoice } from '../week/choices';
import { getCookedServings } from '../week/pots';
import { type DishContent, type Slot, toPosition, type Week } from '../week/slot';
import { createSwapRules, replaceDish } from '../week/swap';
import { createPricer } from './plate-values';

const MAX_STAND_IN_COUNT = 2;
const MAX_DISH_COUNT = 3;
/** Other dishes come from the cheaper ones that the household is most likely to want. */
const LIKELY_DISH_COUNT = 12;
const MIN_ENERGY_SHARE = 0.85;
const MIN_SAVING_SHARE = 0.05;

export interface Saving {
  amount: number;
  command: CommandOf<'set_stand_in' | 'set_slot'>;
  /** The other dish's title; `null` for a stand-in. */
  title: LocalizedText | null;
}

/** The stand-ins, then the other dishes of much the same size, that save the most on one meal. */
export const listSlotSavings = (week: Week, slot: Slot, context: MenuContext): Saving[] => {
  const pricer = createPricer(week, context);
  const dish = slot.content;
  if (!pricer || dish.kind !== 'dish') return [];
  const position = toPosition(slot);
  const current = pricer.getPlateValues(dish);
  const getAmount = (content: DishContent): number =>
    (current.cost - pricer.getPlateValues(content).cost) * getCookedServings(slot);
  const selectBest = (savings: Saving[], count: number): Saving[] =>
    sortBy(savings, ({ amount }) => -amount)
      .filter(
        ({ amount }) =>
          amount >= MIN_SAVING_SHARE * current.cost * getCookedServings(slot) && amount > 0,
      )
      .slice(0, count);

  const standIns = Object.entries(pricer.findStandIns(dish.card)).map(
    ([key, stand_in_key]): Saving => ({
      amount: getAmount({ ...dish, standIns: { ...dish.standIns, [key]: stand_in_key } }),
      command: { type: 'set_stand_in', position, key, stand_in_key },
      title: null,
    }),
  );

  const rules = { ...createSwapRules(week, slot, context), minorFilters: [] };
  const planned = listPlannedDishes(week.slots.filter((other) => other !== slot));
  const dishes = sortBy(
    listOptions(slot, rules.listCandidates(slot), planned, rules),
    ({ weight }) => -weight,
  )
    .map(({ card }) => replaceDish(week, slot, card, context))
    .filter(
      (content) =>
        pricer.canPrice(content.card) &&
        getAmount(content) > 0 &&
        pricer.getPlateValues(content).kcal >= MIN_ENERGY_SHARE * current.kcal,
    )
    .slice(0, LIKELY_DISH_COUNT)
    .map(
      (content): Saving => ({
        amount: getAmount(content),
        command: { type: 'set_slot', position, choice: toChoice(content) },
        title: content.card.title,
      }),
    );
  return [...selectBest(standIns, MAX_STAND_IN_COUNT), ...selectBest(dishes, MAX_DISH_COUNT)];
};
