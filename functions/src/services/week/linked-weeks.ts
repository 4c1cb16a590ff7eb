import {
  addDays,
  type CommandOf,
  createUnplannedSlot,
  DAYS,
  findSlot,
  getPlanId,
  getPlanOwnerId,
  getPlanWeekStart,
  getPlate,
  getSlotId,
  isInWeek,
  isSamePosition,
  listLinkedPositions,
  type Plan,
  SLOT_POSITIONS,
  type Slot,
  type SlotPosition,
  shiftSlot,
  toPosition,
} from '@calebasse/core';
import type { Transaction } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { readWeek, updatePlan, writeSlot } from '../../storage/plans';
import type { AvailableRecipes } from '../../storage/recipe-summaries';

/** A week's slots, with those of other weeks that a command may have to change. */
export interface LinkedWeeks {
  slots: Slot[];
  /** The other weeks that are planned, by the relative day of their Monday. */
  plansByFirstDay: Map<number, Plan>;
}

const getFirstDay = ({ day }: SlotPosition): number => Math.floor(day / DAYS.length) * DAYS.length;

const groupByWeek = <Position extends SlotPosition>(
  positions: Position[],
): [number, Position[]][] =>
  Object.entries(groupBy(positions, getFirstDay)).map(([firstDay, group]) => [
    Number(firstDay),
    group,
  ]);

const getOtherPlanId = (planId: string, firstDay: number): string =>
  getPlanId(getPlanOwnerId(planId), addDays(getPlanWeekStart(planId), firstDay));

/** Follows `positions` and every pot's links into other weeks, and fills in what is not planned yet. */
export const readLinkedWeeks = async (
  transaction: Transaction,
  planId: string,
  weekSlots: Slot[],
  positions: SlotPosition[],
  householdSize: number,
): Promise<LinkedWeeks> => {
  const slots = [...weekSlots];
  const plansByFirstDay = new Map<number, Plan>();
  const unplannedPositions = SLOT_POSITIONS.filter((position) => !findSlot(slots, position));
  const listMissingPositions = (): SlotPosition[] =>
    uniqBy([...positions, ...slots.flatMap(listLinkedPositions)], getSlotId).filter(
      (position) =>
        ![...slots, ...unplannedPositions].some((known) => isSamePosition(known, position)),
    );

  for (let missing = listMissingPositions(); missing.length > 0; missing = listMissingPositions()) {
    for (const [firstDay, group] of groupByWeek(missing)) {
      const ownPositions = group.map(({ day, meal }) => ({ day: day - firstDay, meal }));
      const week = await readWeek(getOtherPlanId(planId, firstDay), transaction, ownPositions);
      if (week) plansByFirstDay.set(firstDay, week.plan);
      slots.push(...(week?.slots ?? []).map((slot) => shiftSlot(slot, firstDay)));
      unplannedPositions.push(...group.filter((position) => !findSlot(slots, position)));
    }
  }
  const unplannedSlots = unplannedPositions.map((position) =>
    createUnplannedSlot(position, slots, householdSize),
  );
  return { plansByFirstDay, slots: sortBy([...slots, ...unplannedSlots], 'day') };
};

/** `slots` count their days from their own week's Monday. */
const listLastingPots = (slots: Slot[]): SlotPosition[] =>
  slots
    .filter(
      ({ content }) =>
        content.kind === 'dish' && content.laterMeals.some((meal) => !isInWeek(meal)),
    )
    .map(toPosition);

/** What a plan records of its 21 slots. */
export const summarizeSlots = (slots: Slot[]): Pick<Plan, 'recipe_ids' | 'lasting_pots'> => ({
  recipe_ids: slots.flatMap((slot) => getPlate(slot)?.card.id ?? []),
  lasting_pots: listLastingPots(slots),
});

/** A week that is not planned yet is not written: its pots' `later_meals` fill it when it is. */
export const writeOtherWeeks = (
  transaction: Transaction,
  planId: string,
  { plansByFirstDay }: LinkedWeeks,
  changedSlots: Slot[],
  recipes: AvailableRecipes,
): void => {
  for (const [firstDay, group] of groupByWeek(changedSlots)) {
    const plan = plansByFirstDay.get(firstDay);
    if (!plan) continue;
    const otherPlanId = getOtherPlanId(planId, firstDay);
    const slots = group.map((slot) => shiftSlot(slot, -firstDay));
    for (const slot of slots) writeSlot(transaction, otherPlanId, slot, recipes);
    const otherPots = plan.lasting_pots.filter((position) => !findSlot(slots, position));
    updatePlan(transaction, otherPlanId, {
      lasting_pots: [...otherPots, ...listLastingPots(slots)],
    });
  }
};

/** The slots of a week that is not planned yet are not written, so they are read back at version 0. */
export const resetUnplannedVersions = (
  undo: CommandOf<'restore'>,
  { plansByFirstDay }: LinkedWeeks,
): CommandOf<'restore'> => ({
  ...undo,
  slots: undo.slots.map((slot) =>
    isInWeek(slot) || plansByFirstDay.has(getFirstDay(slot)) ? slot : { ...slot, version: 0 },
  ),
});
