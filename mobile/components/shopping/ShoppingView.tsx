import { DAYS, getDayIndex, type ListRow, listRows, type ShoppingList } from '@calebasse/core';
import { type ReactElement, use, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { ListPeriodContext } from '@/lib/hooks/shopping/use-list-period';
import { useBackgroundRebuild } from '@/lib/hooks/shopping/use-list-rebuild';
import { useShoppingList } from '@/lib/hooks/shopping/use-shopping-list';
import { useWeek } from '@/lib/hooks/week/use-week';
import { useWeekIdentity } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { WeekScope } from '../shell/WeekProvider';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout-styles';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { MissingWeek } from '../week/MissingWeek';
import { DayFilter } from './DayFilter';
import { ItemList } from './ItemList';
import { ListActions } from './ListActions';
import { ListSummary } from './ListSummary';
import { ShoppingHeader } from './ShoppingHeader';

const countPastRows = (rows: ListRow[], { today }: ShoppingList): number =>
  rows.filter(
    ({ status, parts }) =>
      status !== 'bought' &&
      parts.every(
        ({ item, neededDays }) => !item.manual && Math.max(...neededDays) < getDayIndex(today),
      ),
  ).length;

const WeekList = (): ReactElement => {
  const { t } = useI18n();
  const { status } = useWeek();
  const [{ weekStart, days }] = use(ListPeriodContext);
  const { data: list, pendingReason, missingRecipeCount } = useShoppingList();
  const rows = useMemo(() => list && listRows(list, days.length > 0 ? days : DAYS), [list, days]);
  // A tick paints its row first; what is around the rows follows a moment later.
  const deferredList = useDeferredValue(list) ?? list;
  const deferredRows = useDeferredValue(rows) ?? rows;
  const marketRows = useMemo(
    () => deferredRows?.filter(({ isStaple }) => !isStaple) ?? [],
    [deferredRows],
  );

  return (
    <Screen hasTabBar isScrollable={!list} header={<ShoppingHeader rows={rows && marketRows} />}>
      {list && rows ? (
        <ItemList
          key={weekStart}
          rows={rows}
          header={
            <View style={layout.tightStack}>
              {list.items.length > 0 && (
                <DayFilter pastRowCount={countPastRows(marketRows, list)} />
              )}
              {marketRows.length > 0 && <ListSummary rows={marketRows} />}
              {missingRecipeCount > 0 && (
                <Banner
                  tone="notice"
                  icon="warning-outline"
                  title={t('shopping.missingRecipes', { count: missingRecipeCount })}
                />
              )}
              {status === 'ready' &&
                missingRecipeCount === 0 &&
                marketRows.every(({ isCleared }) => isCleared) && (
                  <EmptyState
                    icon="basket-outline"
                    title={t('shopping.doneTitle')}
                    hint={t('shopping.doneHint')}
                  />
                )}
            </View>
          }
          footer={
            <>
              {deferredList && deferredRows && (
                <ListActions list={deferredList} rows={deferredRows} />
              )}
              {status !== 'ready' && <MissingWeek status={status} />}
            </>
          }
        />
      ) : (
        <PendingState reason={pendingReason} />
      )}
    </Screen>
  );
};

const ListRebuilder = (): null => {
  useBackgroundRebuild();
  return null;
};

export const ShoppingView = (): ReactElement => {
  const [{ weekStart }] = use(ListPeriodContext);
  // After a restart, the list can be on another week than the one that is synced in the background.
  const isOtherWeek = useWeekIdentity().weekStart !== weekStart;
  return (
    <WeekScope weekStart={weekStart}>
      {isOtherWeek && <ListRebuilder />}
      <WeekList />
    </WeekScope>
  );
};
