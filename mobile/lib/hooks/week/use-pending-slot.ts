import { isSamePosition, type Slot } from '@calebasse/core';
import { useMutationState } from '@tanstack/react-query';
import { type CommandRequest, WEEK_COMMAND_KEY } from './use-week-command';
import { useWeekIdentity } from './use-week-identity';

/** Returns the slot with the lock and the servings that are on their way to the server. */
export const usePendingSlot = (slot: Slot): Slot => {
  const shownWeekStart = useWeekIdentity().weekStart;
  const requests = useMutationState({
    filters: { mutationKey: WEEK_COMMAND_KEY, status: 'pending' },
    select: ({ state }) => state.variables as CommandRequest,
  });
  const pendingSlot = { ...slot };
  for (const { command, weekStart } of requests) {
    if (
      weekStart !== shownWeekStart ||
      !('position' in command) ||
      !isSamePosition(command.position, slot)
    )
      continue;
    if (command.type === 'set_lock') pendingSlot.locked = command.locked;
    if (command.type === 'set_servings') pendingSlot.servings = command.servings;
  }
  return pendingSlot;
};
