import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { DAYS } from '../calendar';
import type { MenuContext } from '../menu/menu-context';
import { listOptions, listPlannedDishes, type MenuRules } from '../menu/select-menu';
import { pickWeighted, type Random, sampleWeighted } from '../random';
import type { Meal } from '../schemas/common';
import { isSamePosition, SLOT_POSITIONS, type SlotPosition } from '../schemas/plan';
import { createUsualDish } from '../week/habits';
import { getCookedServings, linkPots, listLeftoversSlots } from '../week/pots';
import {
  type DishContent,
  findSlot,
  getPlate,
  isInWeek,
  type Slot,
  updateSlot,
  type Week,
} from '../week/slot';
import { createPricer, type PlateValues, type Pricer } from './plate-values';

const MIN_ENERGY_SHARE = 0.93;
/** A little over 50 g a day. */
const MIN_PROTEIN_GRAMS: Record<Meal, number> = { breakfast: 10.5, lunch: 20, dinner: 20 };
/** How much worse a missing percent of energy or protein is than a percent over the budget. */
const SHORTFALL_WEIGHT = 20;
/** While over the budget, cheap protein in one meal is a gain: it lets another meal be cheaper. */
const PROTEIN_RESERVE = 0.06;
const RESERVE_WEIGHT = 0.35;
/** With a daily budget, a day's excess also counts, at this share of the week's. */
const DAILY_EXCESS_WEIGHT = 0.5;
const MAX_PASS_COUNT = 10;
/** After these, the list may grow if that meets the budget. */
const STRICT_PASS_COUNT = 3;
/** Bounds the work per slot, whatever the catalogue's size. */
const MAX_OPTION_COUNT = 80;
/** A swap may not save money with a plate this much smaller. */
const MIN_SWAP_ENERGY_SHARE = 0.7;

interface RepairScope {
  /** The dishes here may take stand-ins. */
  replacedPositions: readonly SlotPosition[];
  /** The dishes here may also be replaced. */
  drawnPositions: readonly SlotPosition[];
  rules: MenuRules;
}

interface WeekTotals extends PlateValues {
  dayCosts: number[];
}

const listEatenSlots = (slots: readonly Slot[]): Slot[] =>
  slots.filter((slot) => isInWeek(slot) && getPlate(slot));

const getSlotValues = (slot: Slot, pricer: Pricer): PlateValues => {
  const plate = getPlate(slot);
  return plate ? pricer.getPlateValues(plate) : { cost: 0, kcal: 0, protein: 0 };
};

/** The household's cost, and one person's energy and protein. */
const sumWeek = (slots: readonly Slot[], pricer: Pricer): WeekTotals => {
  const eatenSlots = listEatenSlots(slots);
  return {
    cost: pricer.getMealsCost(slots),
    kcal: sumBy(eatenSlots, (slot) => getSlotValues(slot, pricer).kcal),
    protein: sumBy(eatenSlots, (slot) => getSlotValues(slot, pricer).protein),
    dayCosts: DAYS.map((day) =>
      sumBy(eatenSlots, (slot) =>
        slot.day === day ? slot.servings * getSlotValues(slot, pricer).cost : 0,
      ),
    ),
  };
};

/** The totals if `content` were cooked in `slot`, for the meals in `eatenSlots`. */
const estimateTotals = (
  totals: WeekTotals,
  slot: Slot,
  eatenSlots: Slot[],
  content: DishContent,
  pricer: Pricer,
): WeekTotals => {
  const [before, after] = [getSlotValues(slot, pricer), pricer.getPlateValues(content)];
  const dayCosts = [...totals.dayCosts];
  for (const { day, servings } of eatenSlots)
    dayCosts[day] = (dayCosts[day] ?? 0) + servings * (after.cost - before.cost);
  return {
    dayCosts,
    cost: totals.cost + getCookedServings(slot) * (after.cost - before.cost),
    kcal: totals.kcal + eatenSlots.length * (after.kcal - before.kcal),
    protein: totals.protein + eatenSlots.length * (after.protein - before.protein),
  };
};

/** The energy that these meals have on average with no budget. */
const estimateUsualEnergy = (
  slots: readonly Slot[],
  scope: RepairScope,
  pricer: Pricer,
  random: Random,
): number =>
  sumBy(listEatenSlots(slots), (slot) => {
    const plate = getPlate(slot);
    if (!plate || !scope.drawnPositions.some((position) => isSamePosition(position, slot)))
      return getSlotValues(slot, pricer).kcal;
    const options = sampleWeighted(
      listOptions(slot, scope.rules.listCandidates(slot), [], scope.rules),
      MAX_OPTION_COUNT,
      random,
    );
    const totalKcal = sumBy(
      options,
      ({ card, weight }) => weight * pricer.getPlateValues({ ...plate, card, starch: null }).kcal,
    );
    return totalKcal / sumBy(options, 'weight');
  });

interface Targets {
  budget: number;
  isDaily: boolean;
  usualCost: number;
  usualKcal: number;
}

/** Returns how far a week is from a sound one within the budget; 0 when it is one. */
const createPenalty = (
  week: Week,
  { budget, isDaily, usualCost, usualKcal }: Targets,
): ((totals: WeekTotals) => number) => {
  const minProtein = sumBy(listEatenSlots(week.slots), ({ meal }) => MIN_PROTEIN_GRAMS[meal]);
  return ({ cost, kcal, protein, dayCosts }) => {
    const dailyExcess = isDaily
      ? sumBy(dayCosts, (dayCost) => Math.max(0, dayCost - budget / DAYS.length))
      : 0;
    const shortfall =
      Math.max(0, MIN_ENERGY_SHARE - kcal / usualKcal) + Math.max(0, 1 - protein / minProtein);
    // Relative to the cost, so that a budget far too small never outweighs the shortfall.
    const excess =
      (Math.max(0, cost - budget) + DAILY_EXCESS_WEIGHT * dailyExcess) /
      Math.max(budget, usualCost);
    const missingReserve = excess > 0 ? Math.max(0, 1 + PROTEIN_RESERVE - protein / minProtein) : 0;
    return excess + SHORTFALL_WEIGHT * shortfall + RESERVE_WEIGHT * missingReserve;
  };
};

/**
 * Brings a drawn week within the budget with stand-ins and cheaper dishes from the same rules,
 * keeping its energy and protein. If that cannot be done, it returns the cheapest sound week found.
 */
export const repairBudget = (
  week: Week,
  scope: RepairScope,
  context: MenuContext,
  random: Random,
): Week => {
  const { weekly_budget: budget, budget_period } = context.preferences;
  const pricer = createPricer(week, context);
  if (!budget || !pricer || listEatenSlots(week.slots).length === 0) return week;
  let { slots } = week;
  let totals = sumWeek(slots, pricer);
  const getPenalty = createPenalty(week, {
    budget,
    isDaily: budget_period === 'day',
    usualCost: totals.cost,
    usualKcal: estimateUsualEnergy(slots, scope, pricer, random),
  });

  const improveSlot = (position: SlotPosition, rules: MenuRules): boolean => {
    const slot = findSlot(slots, position);
    const penalty = getPenalty(totals);
    if (slot?.content.kind !== 'dish' || penalty === 0) return false;
    const dish = slot.content;
    const eatenSlots = [slot, ...listLeftoversSlots(slots, slot).filter(isInWeek)];
    const planned = listPlannedDishes(slots.filter((other) => !eatenSlots.includes(other)));
    const isDrawn = scope.drawnPositions.some((other) => isSamePosition(other, slot));
    const options = isDrawn
      ? sampleWeighted(
          listOptions(slot, rules.listCandidates(slot), planned, rules),
          MAX_OPTION_COUNT,
          random,
        )
      : [{ card: dish.card, weight: 1 }];
    const improvements = options
      .filter(({ card }) => pricer.canPrice(card))
      .map(({ card, weight }) => {
        const base = card.id === dish.card.id ? dish : createUsualDish(card, week.habits, context);
        const content = { ...base, extras: dish.extras, standIns: pricer.findStandIns(card) };
        const gain =
          penalty - getPenalty(estimateTotals(totals, slot, eatenSlots, content, pricer));
        return { content, gain, weight };
      })
      .filter(({ gain }) => gain > 0);
    const content = pickWeighted(
      improvements,
      ({ gain, weight }) => weight * gain ** 2,
      random,
    )?.content;
    if (!content) return false;
    slots = linkPots(updateSlot(slots, slot, { content }), slots);
    totals = sumWeek(slots, pricer);
    return true;
  };

  for (let pass = 0; pass < MAX_PASS_COUNT; pass += 1) {
    const dearestFirst = sortBy(slots, (slot) => -getSlotValues(slot, pricer).cost).filter((slot) =>
      scope.replacedPositions.some((position) => isSamePosition(position, slot)),
    );
    const rules = pass < STRICT_PASS_COUNT ? scope.rules : { ...scope.rules, minorFilters: [] };
    const isImproved = dearestFirst.map((slot) => improveSlot(slot, rules)).includes(true);
    if (!isImproved && pass >= STRICT_PASS_COUNT) break;
  }
  return { ...week, slots };
};

/**
 * Returns a function that gives a new dish for `slot` the stand-ins it needs to stay within the
 * budget, or `null` if it cannot. In a week that is over already, it must not cost more than the old.
 */
export const createSwapBudget = (
  week: Week,
  slot: Slot,
  context: MenuContext,
): ((dish: DishContent) => DishContent | null) => {
  const budget = context.preferences.weekly_budget;
  const pricer = createPricer(week, context);
  if (!budget || !pricer) return (dish) => dish;
  const current = getSlotValues(slot, pricer);
  const headroom = Math.max(0, budget - pricer.getMealsCost(week.slots)) / getCookedServings(slot);
  const isAffordable = (dish: DishContent): boolean => {
    const { cost, kcal } = pricer.getPlateValues(dish);
    // An empty meal may take its share of the budget, even when the others have used it up.
    const maxCost =
      current.cost === 0
        ? Math.max(headroom, budget / SLOT_POSITIONS.length / slot.servings)
        : current.cost + headroom;
    return cost <= maxCost && kcal >= MIN_SWAP_ENERGY_SHARE * current.kcal;
  };
  return (dish) => {
    if (isAffordable(dish)) return dish;
    const cheaperDish = { ...dish, standIns: pricer.findStandIns(dish.card) };
    return isAffordable(cheaperDish) ? cheaperDish : null;
  };
};
