import type { ReactElement } from 'react';
import type { PendingReason } from '@/lib/hooks/use-live-data';
import { useI18n } from '@/lib/i18n/use-i18n';
import { BackButton } from '../ui/BackButton';
import { EmptyState } from '../ui/EmptyState';
import { PendingState } from '../ui/PendingState';
import { Screen } from '../ui/Screen';

interface MissingRecipeProps {
  isUnavailable: boolean;
  pendingReason: PendingReason;
}

export const MissingRecipe = ({
  isUnavailable,
  pendingReason,
}: MissingRecipeProps): ReactElement => {
  const { t } = useI18n();
  return (
    <Screen header={<BackButton />}>
      {isUnavailable ? (
        <EmptyState
          icon="book-outline"
          title={t('recipe.unavailable')}
          hint={t('recipe.unavailableHint')}
        />
      ) : (
        <PendingState reason={pendingReason} />
      )}
    </Screen>
  );
};
