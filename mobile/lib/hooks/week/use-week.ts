import {
  getSlotId,
  getWeekSettings,
  mapSlotCards,
  type Plan,
  parseSlots,
  SLOT_POSITIONS,
  type Slot,
  type StoredSlot,
  type WeekSettings,
} from '@calebasse/core';
import { useMemo } from 'react';
import { resources } from '../../offline/resources';
import { type PendingReason, useLiveData } from '../use-live-data';
import { useRecipeIndex } from '../use-recipe-index';
import { useWeekIdentity, type WeekIdentity } from './use-week-identity';

export interface ShownWeek extends WeekIdentity {
  status: PendingReason | 'empty' | 'ready';
  plan: Plan | null;
  settings: WeekSettings | null;
  /** In order, each with the index's current cards where it has them. */
  slots: Slot[];
  storedSlots: StoredSlot[];
}

export const useWeek = (): ShownWeek => {
  const identity = useWeekIdentity();
  const storedPlan = useLiveData(resources.plan(identity.planId));
  const { data: changes, pendingReason } = useLiveData(resources.slots(identity.planId));
  const { getCard } = useRecipeIndex();
  const plan = storedPlan.data?.value ?? null;
  const slotsById = changes?.documents;

  const storedSlots = useMemo(
    () => SLOT_POSITIONS.flatMap((position) => slotsById?.[getSlotId(position)] ?? []),
    [slotsById],
  );
  const slots = useMemo(
    () =>
      parseSlots(storedSlots).map((slot) =>
        mapSlotCards(slot, (card) => {
          const latest = getCard(card.id);
          return latest && latest.revision > card.revision ? latest : card;
        }),
      ),
    [storedSlots, getCard],
  );
  const settings = useMemo(() => plan && getWeekSettings(plan, storedSlots), [plan, storedSlots]);

  const getStatus = (): ShownWeek['status'] => {
    if (!storedPlan.data) return storedPlan.pendingReason;
    if (!plan) return 'empty';
    return slots.length === 0 ? pendingReason : 'ready';
  };
  return { ...identity, status: getStatus(), plan, settings, slots, storedSlots };
};
