import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useListRebuild } from '@/lib/hooks/use-list-rebuild';
import { useShoppingItems } from '@/lib/hooks/use-shopping-list';
import { useWeek } from '@/lib/hooks/use-week';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { Banner } from '../ui/Banner';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';
import { MissingWeek } from '../week/MissingWeek';
import { ItemGroups } from './ItemGroups';
import { ListActions } from './ListActions';
import { ShoppingHeader } from './ShoppingHeader';

export const ShoppingView = (): ReactElement => {
  const { t } = useI18n();
  const { status } = useWeek();
  const { data, pendingReason } = useShoppingItems();
  const { isStale, rebuild } = useListRebuild(useIsFocused() ? 0 : null);
  const isOffline = useIsOffline();

  // Outdated totals are shown, with a warning, only when the list cannot be rebuilt.
  const isRebuilding = isStale && !isOffline && !rebuild.isError;
  const items = status === 'ready' && !isRebuilding ? data : null;

  return (
    <Screen hasTabBar header={<ShoppingHeader items={items} />}>
      {status !== 'ready' && <MissingWeek status={status} />}
      {status === 'ready' && !items && <PendingState reason={pendingReason} />}
      {items && (
        <>
          <OfflineBanner />
          {isStale && <Banner tone="notice" icon="warning-outline" title={t('shopping.stale')} />}
          <ListActions items={items} rebuild={rebuild} />
          {(items.length > 0 || !isStale) && <ItemGroups items={items} />}
        </>
      )}
    </Screen>
  );
};
