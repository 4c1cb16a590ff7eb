import type { ReactElement } from 'react';
import { useAccount } from '@/lib/hooks/use-account';
import type { PendingReason } from '@/lib/hooks/use-live-data';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What a signed-in screen shows while it has no data: loading, offline or an error. */
export const PendingState = ({ reason }: { reason: PendingReason }): ReactElement => {
  const { t } = useI18n();
  const { api, retryFailures } = useAccount();
  const isOffline = reason === 'offline';

  if (reason === 'loading') return <Skeleton />;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline' : 'common.errorTitle')}
      hint={t(isOffline ? 'common.offlineHint' : 'common.errorHint')}
    >
      <Button
        tone="secondary"
        label={t('common.retry')}
        onPress={() => void api.reconnect().then(retryFailures)}
      />
    </EmptyState>
  );
};
