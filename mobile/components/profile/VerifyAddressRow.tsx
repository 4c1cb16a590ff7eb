import type { ReactElement } from 'react';
import { useAddressVerification } from '@/lib/hooks/use-address-verification';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ActionRow } from '../ui/ActionRow';

export const VerifyAddressRow = (): ReactElement | null => {
  const { t } = useI18n();
  const { isNeeded, request } = useAddressVerification();

  if (!isNeeded) return null;
  return (
    <ActionRow
      icon="mail-outline"
      label={t('signInLink.verify')}
      detail={t('signInLink.verifyHint')}
      isBusy={request.isPending}
      onPress={request.mutate}
    />
  );
};
