import { type ListRow, type ShoppingList, setRowCleared, setStaples } from '@calebasse/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChangeList } from '@/lib/hooks/shopping/use-change-list';
import { useListRebuild } from '@/lib/hooks/shopping/use-list-rebuild';
import { useProfile } from '@/lib/hooks/use-profile';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { spacing } from '@/lib/theme';
import { showErrorToast, showToast } from '@/lib/toast';
import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Card';

export const ListActions = memo(
  ({ list, rows }: { list: ShoppingList; rows: ListRow[] }): ReactElement => {
    const { t } = useI18n();
    const { planId } = useWeekIdentity();
    const { hides_prices } = useProfile();
    const changeList = useChangeList();
    const rebuild = useListRebuild();
    const clearableRows = rows.filter(({ status, isCleared }) => status === 'bought' && !isCleared);
    const hasMenu = list.items.length > 0;

    const handleRebuild = (): void =>
      rebuild.mutate(planId, {
        onSuccess: () => showToast(t('shopping.rebuilt')),
        onError: showErrorToast,
      });

    const handleClear = (): void => {
      const setCleared = (isCleared: boolean): void =>
        changeList(clearableRows.flatMap((row) => setRowCleared(row, isCleared)));
      setCleared(true);
      showToast(t('shopping.cleared', { count: clearableRows.length }), {
        label: t('common.undo'),
        onPress: () => setCleared(false),
      });
    };

    const handleFoldStaples = (): void => {
      const staples = list.dictionary.ingredients.filter(({ staple }) => staple);
      changeList([
        setStaples(
          staples.map(({ key }) => key),
          true,
        ),
      ]);
    };

    return (
      <View style={styles.actions}>
        <RowGroup>
          {clearableRows.length > 0 && (
            <ActionRow icon="checkmark" label={t('shopping.clearChecked')} onPress={handleClear} />
          )}
          {hasMenu && list.householdRecord.stapleKeys.size === 0 && (
            <ActionRow
              icon="home-outline"
              label={t('shopping.foldStaples')}
              detail={t('shopping.foldStaplesHint')}
              onPress={handleFoldStaples}
            />
          )}
          {!hides_prices && (
            <ActionRow
              icon="cash-outline"
              label={t('prices.title')}
              onPress={() => router.push('/budget')}
            />
          )}
          {hasMenu && (
            <ActionRow
              icon="refresh"
              label={t('shopping.rebuild')}
              isBusy={rebuild.isPending}
              onPress={handleRebuild}
            />
          )}
        </RowGroup>
      </View>
    );
  },
);

const styles = StyleSheet.create({ actions: { marginTop: spacing.xxl } });
