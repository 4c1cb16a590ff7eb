import type { Slot } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSwapWithUndo } from '@/lib/hooks/use-swap-with-undo';
import { useSlotSettings } from '@/lib/hooks/use-week-actions';
import { formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout-styles';

export const MealActions = ({ slot, canUndo }: { slot: Slot; canUndo: boolean }): ReactElement => {
  const i18n = useI18n();
  const { t } = i18n;
  const [{ locked }, changeSlot] = useSlotSettings(slot);
  const { swapDish, isSwapping } = useSwapWithUndo(slot, { canUndo });
  const names = { slot: formatSlotName(slot, i18n) };
  return (
    <View style={[layout.spread, styles.actions]}>
      <Button
        tone="quiet"
        icon="swap-horizontal"
        label={t(slot.card ? 'week.swap' : 'week.fill')}
        fullLabel={t(slot.card ? 'week.swapLabel' : 'week.fillLabel', names)}
        isBusy={isSwapping}
        onPress={swapDish}
      />
      {slot.card && (
        <IconButton
          tone={locked ? 'selected' : 'quiet'}
          icon={locked ? 'lock-closed' : 'lock-open-outline'}
          label={t(locked ? 'week.unlock' : 'week.lock', names)}
          onPress={() => changeSlot({ locked: !locked })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ actions: { gap: spacing.xxs, pointerEvents: 'box-none' } });
