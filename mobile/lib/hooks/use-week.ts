import { getSlotId, type Plan, SLOT_POSITIONS, type Slot } from '@calebasse/core';
import { useMemo } from 'react';
import { resources } from '../offline/resources';
import { type PendingReason, useLiveData } from './use-live-data';
import { useRecipeIndex } from './use-recipe-index';
import { useWeekIdentity, type WeekIdentity } from './use-week-identity';

export interface Week extends WeekIdentity {
  status: PendingReason | 'empty' | 'ready';
  plan: Plan | null;
  /** In order, each with the index's current card where there is one. */
  slots: Slot[];
}

export const useWeek = (): Week => {
  const identity = useWeekIdentity();
  const storedPlan = useLiveData(resources.plan(identity.planId));
  const storedSlots = useLiveData(resources.slots(identity.planId));
  const { getCard } = useRecipeIndex();
  const slotsById = storedSlots.data?.documents;

  const slots = useMemo(
    () =>
      SLOT_POSITIONS.flatMap((position) => slotsById?.[getSlotId(position)] ?? []).map((slot) => {
        const card = slot.card && getCard(slot.card.id);
        return card && slot.card && card.revision > slot.card.revision ? { ...slot, card } : slot;
      }),
    [slotsById, getCard],
  );

  const getStatus = (): Week['status'] => {
    if (!storedPlan.data) return storedPlan.pendingReason;
    if (!storedPlan.data.value) return 'empty';
    return slots.length === 0 ? storedSlots.pendingReason : 'ready';
  };
  return { ...identity, status: getStatus(), plan: storedPlan.data?.value ?? null, slots };
};
