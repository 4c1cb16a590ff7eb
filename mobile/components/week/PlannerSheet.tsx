import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { RecipePlanner } from '@/lib/hooks/use-plan-recipe';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useColors } from '@/lib/theme';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { ConflictConfirmation } from './ConflictConfirmation';

/** Shows the progress, failure or diet confirmation of a choice whose slot is already known. */
export const PlannerSheet = ({ planner }: { planner: RecipePlanner }): ReactElement | null => {
  const { t, localize } = useI18n();
  const colors = useColors();

  if (!planner.choice) return null;
  return (
    <Sheet title={localize(planner.choice.recipe.title)} onClose={planner.reset}>
      {planner.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
      {planner.conflicts.length > 0 && <ConflictConfirmation planner={planner} />}
      <ErrorText message={planner.errorMessage} />
    </Sheet>
  );
};
