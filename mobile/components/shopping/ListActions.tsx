import { isBought, isItemVisible } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListRebuild } from '@/lib/hooks/use-list-rebuild';
import type { MarketList } from '@/lib/hooks/use-market-list';
import { useWeekIdentity } from '@/lib/hooks/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { showErrorToast, showToast } from '@/lib/toast';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout-styles';

interface ListActionsProps {
  list: MarketList;
  rebuild: ListRebuild['rebuild'];
}

export const ListActions = ({ list, rebuild }: ListActionsProps): ReactElement => {
  const { t } = useI18n();
  const { planId } = useWeekIdentity();
  const clearableItems = list.items.filter((item) => isBought(item) && isItemVisible(item));

  const handleRebuild = (): void =>
    rebuild.mutate(planId, {
      onSuccess: () => showToast(t('shopping.rebuilt')),
      onError: showErrorToast,
    });

  const handleClear = (): void => {
    list.setCleared(clearableItems, true);
    showToast(t('shopping.cleared', { count: clearableItems.length }), {
      label: t('common.undo'),
      onPress: () => list.setCleared(clearableItems, false),
    });
  };

  return (
    <View style={layout.wrap}>
      <Button
        tone="quiet"
        label={t('shopping.rebuild')}
        isDisabled={rebuild.isPending}
        onPress={handleRebuild}
        style={styles.button}
      />
      <Button
        tone="quiet"
        label={t('shopping.clearChecked')}
        isDisabled={clearableItems.length === 0}
        onPress={handleClear}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
