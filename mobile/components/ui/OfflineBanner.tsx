import type { ReactElement } from 'react';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useIsOffline } from '@/lib/offline/connection';
import { Banner } from './Banner';

export const OfflineBanner = (): ReactElement | null => {
  const { t } = useI18n();
  return useIsOffline() ? (
    <Banner icon="cloud-offline-outline" title={t('common.offlineBanner')} />
  ) : null;
};
