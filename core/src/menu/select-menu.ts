import sortBy from 'lodash/sortBy.js';
import { pickWeighted, type Random } from '../random';
import type { SlotPosition } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';

export interface PlannedDish extends SlotPosition {
  card: RecipeCard;
}

export interface SlotSelection extends SlotPosition {
  card: RecipeCard | null;
  empty_reason: 'no_match' | 'all_used' | null;
}

/** Given a slot and the dishes planned so far, returns a function that evaluates a candidate. */
export type SlotRule<Result> = (
  position: SlotPosition,
  planned: readonly PlannedDish[],
) => (card: RecipeCard) => Result;

export interface MenuRules {
  /** Never relaxed. */
  listCandidates: (position: SlotPosition) => RecipeCard[];
  /** Applied in order; one that would leave no candidate is skipped. */
  softFilters: SlotRule<boolean>[];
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

const pickDish = (
  { position, candidates }: OpenSlot,
  planned: PlannedDish[],
  { rules, random }: MenuRequest,
): RecipeCard | null => {
  const usedIds = new Set(planned.map(({ card }) => card.id));
  let pool = candidates.filter(({ id }) => !usedIds.has(id));
  for (const createFilter of rules.softFilters) {
    const narrowedPool = pool.filter(createFilter(position, planned));
    if (narrowedPool.length > 0) pool = narrowedPool;
  }
  const weights = rules.weights.map((createWeight) => createWeight(position, planned));
  const getWeight = (card: RecipeCard): number =>
    weights.reduce((product, weigh) => product * weigh(card), 1);
  return pickWeighted(pool, getWeight, random) ?? null;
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

/** Fills as many of `positions` as possible without a repeat, the scarcest first. */
export const selectMenu = (request: MenuRequest): SlotSelection[] => {
  const slots: OpenSlot[] = request.positions.map((position) => ({
    position,
    candidates: request.rules.listCandidates(position),
    card: null,
  }));
  for (const slot of sortBy(slots, ({ candidates }) => candidates.length)) {
    const picked = slots.flatMap(({ position, card }) => (card ? { ...position, card } : []));
    slot.card = pickDish(slot, [...request.kept, ...picked], request);
    if (!slot.card) reassignDishes(slot, slots, new Set(request.kept.map(({ card }) => card.id)));
  }
  return slots.map(({ position: { day, meal }, candidates, card }) => {
    const reason = candidates.length === 0 ? 'no_match' : 'all_used';
    return { day, meal, card, empty_reason: card ? null : reason };
  });
};
