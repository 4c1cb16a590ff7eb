import { type Slot, toPosition } from '@calebasse/core';
import type { ReactElement } from 'react';
import { usePendingSlot } from '@/lib/hooks/week/use-pending-slot';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';

/** Scaling a recipe only changes what is shown; this makes the slot and the list follow. */
export const ApplyServingsButton = ({
  slot,
  servings,
}: {
  slot: Slot;
  servings: number;
}): ReactElement | null => {
  const i18n = useI18n();
  const currentSlot = usePendingSlot(slot);
  const { mutate } = useWeekCommand();
  const people = i18n.t('common.people', { count: servings });

  if (currentSlot.servings === servings) return null;
  return (
    <Button
      tone="tinted"
      label={i18n.t('recipe.applyServings', { people, slot: formatSlotName(slot, i18n) })}
      onPress={() =>
        mutate(
          { command: { type: 'set_servings', position: toPosition(slot), servings } },
          { onError: showErrorToast },
        )
      }
    />
  );
};
