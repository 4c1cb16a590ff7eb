import sortBy from 'lodash/sortBy.js';
import { pickWeighted, type Random } from '../random';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import { getPlate, isInWeek, type Slot } from '../week/slot';

export interface PlannedDish extends SlotPosition {
  card: RecipeCard;
  /** False for leftovers. */
  isCooked: boolean;
}

export interface SlotSelection extends SlotPosition {
  card: RecipeCard | null;
  /** Meaningful only while `card` is `null`. */
  empty_reason: 'no_match' | 'all_used';
}

/** Given a slot and the dishes planned so far, returns a function that evaluates a candidate. */
export type SlotRule<Result> = (
  position: SlotPosition,
  planned: readonly PlannedDish[],
) => (card: RecipeCard) => Result;

export interface MenuRules {
  /** Never relaxed. */
  listCandidates: (position: SlotPosition) => RecipeCard[];
  /** Whether this slot may take a dish that the week already has. */
  canRepeat: (position: SlotPosition) => boolean;
  /** Slots of a lower rank are drawn first. */
  getDrawRank: (position: SlotPosition) => number;
  /** Applied in order; one that would leave no candidate is skipped. */
  softFilters: SlotRule<boolean>[];
  /** Applied last, in the same way. These give way to the budget. */
  minorFilters: SlotRule<boolean>[];
  /** Multiplied together. */
  weights: SlotRule<number>[];
}

interface OpenSlot {
  position: SlotPosition;
  candidates: RecipeCard[];
  card: RecipeCard | null;
}

interface MenuRequest {
  positions: readonly SlotPosition[];
  /** Dishes that stay in the week. They are never picked again. */
  kept: readonly PlannedDish[];
  rules: MenuRules;
  random: Random;
}

export const listPlannedDishes = (slots: readonly Slot[]): PlannedDish[] =>
  slots.filter(isInWeek).flatMap((slot) => {
    const plate = getPlate(slot);
    return plate
      ? { day: slot.day, meal: slot.meal, card: plate.card, isCooked: plate.kind === 'dish' }
      : [];
  });

export const collectKeys = (planned: readonly PlannedDish[]): Set<string> => {
  const keys = new Set<string>();
  for (const { card } of planned) for (const key of card.ingredient_keys) keys.add(key);
  return keys;
};

export const countNewKeys = (card: RecipeCard, keys: ReadonlySet<string>): number =>
  card.ingredient_keys.filter((key) => !keys.has(key)).length;

/** Two countries' recipes for one dish count as one. */
const getDishId = ({ id, same_dish_id }: RecipeCard): string => same_dish_id ?? id;

/** The candidates that the rules leave for a slot, each with its weight. */
export const listOptions = (
  position: SlotPosition,
  candidates: RecipeCard[],
  planned: readonly PlannedDish[],
  rules: MenuRules,
): { card: RecipeCard; weight: number }[] => {
  const usedIds = new Set(
    rules.canRepeat(position) ? [] : planned.map(({ card }) => getDishId(card)),
  );
  let pool = candidates.filter((card) => !usedIds.has(getDishId(card)));
  for (const createFilter of [...rules.softFilters, ...rules.minorFilters]) {
    const narrowedPool = pool.filter(createFilter(position, planned));
    if (narrowedPool.length > 0) pool = narrowedPool;
  }
  const weights = rules.weights.map((createWeight) => createWeight(position, planned));
  return pool.map((card) => ({
    card,
    weight: weights.reduce((product, weigh) => product * weigh(card), 1),
  }));
};

/** Bipartite matching's augmenting path: takes a dish from a slot that can take another one. */
const reassignDishes = (slot: OpenSlot, slots: OpenSlot[], visitedIds: Set<string>): boolean => {
  for (const card of slot.candidates) {
    if (visitedIds.has(card.id)) continue;
    visitedIds.add(card.id);
    const holder = slots.find((other) => other.card?.id === card.id);
    if (!holder || reassignDishes(holder, slots, visitedIds)) {
      slot.card = card;
      return true;
    }
  }
  return false;
};

/** Fills as many of `positions` as possible without a repeat, by rank and then the scarcest first. */
export const selectMenu = (request: MenuRequest): SlotSelection[] => {
  const slots: OpenSlot[] = request.positions.map((position) => ({
    position,
    candidates: request.rules.listCandidates(position),
    card: null,
  }));
  const orderedSlots = sortBy(
    slots,
    ({ position }) => request.rules.getDrawRank(position),
    ({ candidates }) => candidates.length,
  );
  for (const slot of orderedSlots) {
    const picked = slots.flatMap(({ position, card }) =>
      card ? { ...position, card, isCooked: true } : [],
    );
    const options = listOptions(
      slot.position,
      slot.candidates,
      [...request.kept, ...picked],
      request.rules,
    );
    slot.card = pickWeighted(options, ({ weight }) => weight, request.random)?.card ?? null;
    if (!slot.card) reassignDishes(slot, slots, new Set(request.kept.map(({ card }) => card.id)));
  }
  return slots.map(({ position: { day, meal }, candidates, card }) => {
    const reason = candidates.length === 0 ? 'no_match' : 'all_used';
    return { day, meal, card, empty_reason: reason };
  });
};
