import { getPlate, isSamePosition, type Slot, toPosition, type WeekChange } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingSlot } from '@/lib/hooks/week/use-pending-slot';
import { useWeekCommand } from '@/lib/hooks/week/use-week-command';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';

export const MealActions = ({ slot }: { slot: Slot }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const { locked } = usePendingSlot(slot);
  const swap = useWeekCommand();
  const lock = useWeekCommand();
  const position = toPosition(slot);
  const hasDish = getPlate(slot) !== null;
  const names = { slot: formatSlotName(slot, i18n) };

  const formatSwap = ({ slots }: WeekChange): string => {
    const card = slots.find((other) => isSamePosition(other, slot))?.card;
    return card ? t('week.swapped', { title: i18n.localize(card.title) }) : t('week.changed');
  };

  return (
    <View style={[layout.spread, styles.actions]}>
      <Button
        tone="quiet"
        icon="swap-horizontal"
        label={t(hasDish ? 'week.swap' : 'week.fill')}
        fullLabel={t(hasDish ? 'week.swapLabel' : 'week.fillLabel', names)}
        isBusy={swap.isPending}
        onPress={() =>
          swap.mutate(
            { command: { type: 'swap_slot', position }, message: formatSwap },
            { onError: showErrorToast },
          )
        }
      />
      {(hasDish || slot.locked) && (
        <IconButton
          tone={locked ? 'selected' : 'quiet'}
          icon={locked ? 'lock-closed' : 'lock-open-outline'}
          label={t(locked ? 'week.unlock' : 'week.lock', names)}
          onPress={() =>
            lock.mutate(
              { command: { type: 'set_lock', position, locked: !locked } },
              { onError: showErrorToast },
            )
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ actions: { gap: spacing.xxs, pointerEvents: 'box-none' } });
