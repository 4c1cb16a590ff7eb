import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useListRebuild } from '@/lib/hooks/use-list-rebuild';
import { useMarketList } from '@/lib/hooks/use-market-list';
import { useShoppingItems } from '@/lib/hooks/use-shopping-list';
import { useWeek } from '@/lib/hooks/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { Banner } from '../ui/Banner';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { MissingWeek } from '../week/MissingWeek';
import { OtherWeekNotice } from '../week/WeekSwitcher';
import { DayFilter } from './DayFilter';
import { ItemGroups } from './ItemGroups';
import { ListActions } from './ListActions';
import { ShoppingHeader } from './ShoppingHeader';

const MAX_UPDATE_WAIT_MS = 6000;

const useUpdateTimeout = (isWaiting: boolean): boolean => {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasTimedOut(true), MAX_UPDATE_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);
  return hasTimedOut;
};

export const ShoppingView = (): ReactElement => {
  const { t } = useI18n();
  const { status } = useWeek();
  const { data: weekItems, isCurrent, pendingReason } = useShoppingItems();
  const isFocused = useIsFocused();
  const { isStale, rebuild } = useListRebuild(isFocused ? 0 : null);
  const list = useMarketList(weekItems ?? []);
  const isOffline = useIsOffline();

  // Outdated totals are shown, with a warning, only when they cannot be updated.
  const isOutdated = isStale || !isCurrent;
  const hasTimedOut = useUpdateTimeout(isOutdated && isFocused);
  const isUpdating = isOutdated && !isOffline && !rebuild.isError && !hasTimedOut;
  const isShown = status === 'ready' && weekItems !== null && !isUpdating;

  return (
    <Screen hasTabBar header={<ShoppingHeader list={isShown ? list : null} />}>
      <OtherWeekNotice />
      {status !== 'ready' && <MissingWeek status={status} />}
      {status === 'ready' && !isShown && <PendingState reason={pendingReason} />}
      {isShown && (
        <>
          <OfflineBanner />
          {isOutdated && (
            <Banner tone="notice" icon="warning-outline" title={t('shopping.stale')} />
          )}
          <ListActions list={list} rebuild={rebuild} />
          <DayFilter days={list.days} setDays={list.setDays} />
          {(weekItems.length > 0 || !isOutdated) && <ItemGroups list={list} />}
        </>
      )}
    </Screen>
  );
};
