import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useGenerateMenu } from '@/lib/hooks/use-week-actions';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export const RegenerateSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useI18n();
  const generation = useGenerateMenu();
  // One id per sheet: pressing again after a lost response does not regenerate twice.
  const [requestId] = useState(randomUUID);
  return (
    <ConfirmSheet
      title={t('week.regenerateTitle')}
      message={t('week.regenerateHint')}
      confirmLabel={t('week.regenerateConfirm')}
      mutation={generation}
      onConfirm={() => generation.mutate({ request_id: requestId }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};
