import {
  type CallableInput,
  type CallableResults,
  getSlotId,
  isSamePosition,
  type Slot,
  type SlotPosition,
} from '@calebasse/core';
import { useMutationState } from '@tanstack/react-query';
import type { SlotSettings } from '../api/plans';
import type { LiveCache } from '../offline/live-cache';
import { resources } from '../offline/resources';
import { showErrorToast } from '../toast';
import { useAccount } from './use-account';
import { type OnlineMutation, useOnlineMutation } from './use-online-mutation';
import { useWeekIdentity } from './use-week-identity';

/** Changes to a week run one at a time, so that a lock is stored before a regeneration reads it. */
const WEEK_SCOPE = { id: 'week' };

/** Shows a callable's result without waiting for the listener. */
const cacheSlots = (cache: LiveCache, planId: string, slots: Slot[]): Promise<void> =>
  cache.update(resources.slots(planId), (stored) => {
    const documents = { ...stored?.documents };
    for (const slot of slots) {
      if (slot.version > (documents[getSlotId(slot)]?.version ?? 0))
        documents[getSlotId(slot)] = slot;
    }
    return { documents, cursor: stored?.cursor ?? 0 };
  });

export const useGenerateMenu = (): OnlineMutation<{ request_id: string }> => {
  const { api, cache } = useAccount();
  const { weekStart } = useWeekIdentity();
  return useOnlineMutation({
    scope: WEEK_SCOPE,
    mutationFn: async ({ request_id }) => {
      const { plan_id, plan, slots } = await api.call('generateMenu', {
        week_start: weekStart,
        request_id,
      });
      await cacheSlots(cache, plan_id, slots);
      await cache.update(resources.plan(plan_id), (stored) => ({
        value: {
          ...(stored?.value ?? plan),
          preferences_key: plan.preferences_key,
          ramadan: plan.ramadan,
        },
      }));
    },
  });
};

type SlotCallableName = 'swapSlot' | 'setSlotRecipe' | 'editSlot';

/** Calls a function that changes slots, and shows the slots that it returns. */
export const useSlotMutation = <Name extends SlotCallableName>(
  name: Name,
): OnlineMutation<CallableInput<Name> & { plan_id: string }, CallableResults[Name]> => {
  const { api, cache } = useAccount();
  return useOnlineMutation({
    scope: WEEK_SCOPE,
    mutationFn: async (input) => {
      const result = await api.call(name, input);
      const outcome: CallableResults[SlotCallableName] = result;
      if ('slots' in outcome) await cacheSlots(cache, input.plan_id, outcome.slots);
      return result;
    },
  });
};

interface SlotUpdate {
  planId: string;
  position: SlotPosition;
  settings: SlotSettings;
}

const SLOT_SETTINGS_KEY = ['slot-settings'];

/** Returns the slot with its in-flight changes applied, and a function that changes it. */
export const useSlotSettings = (slot: Slot): [Slot, (settings: SlotSettings) => void] => {
  const { api, cache } = useAccount();
  const { planId: currentPlanId } = useWeekIdentity();
  const { mutate } = useOnlineMutation({
    mutationKey: SLOT_SETTINGS_KEY,
    scope: WEEK_SCOPE,
    onError: showErrorToast,
    mutationFn: async ({ planId, position, settings }: SlotUpdate) => {
      await api.updateSlot(planId, position, settings);
      await cache.update(resources.slots(planId), (stored) => {
        const storedSlot = stored?.documents[getSlotId(position)];
        if (!stored || !storedSlot) return stored;
        return {
          ...stored,
          documents: { ...stored.documents, [getSlotId(position)]: { ...storedSlot, ...settings } },
        };
      });
    },
  });
  const pendingSettings = useMutationState({
    filters: { mutationKey: SLOT_SETTINGS_KEY, status: 'pending' },
    select: ({ state }) => state.variables as SlotUpdate,
  })
    .filter(({ planId, position }) => planId === currentPlanId && isSamePosition(position, slot))
    .map(({ settings }) => settings);

  return [
    Object.assign({}, slot, ...pendingSettings),
    (settings) => mutate({ planId: currentPlanId, position: slot, settings }),
  ];
};
