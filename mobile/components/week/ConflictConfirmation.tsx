import type { ReactElement } from 'react';
import type { RecipePlanner } from '@/lib/hooks/use-plan-recipe';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Button } from '../ui/Button';
import { ConflictBanner } from './ConflictBanner';

export const ConflictConfirmation = ({ planner }: { planner: RecipePlanner }): ReactElement => {
  const { t } = useI18n();
  return (
    <>
      <ConflictBanner conflicts={planner.conflicts} />
      <Button isLarge label={t('common.cancel')} onPress={planner.reset} />
      <Button tone="secondary" label={t('diet.planAnyway')} onPress={planner.acceptConflicts} />
    </>
  );
};
