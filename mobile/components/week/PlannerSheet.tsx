import type { ReactElement } from 'react';
import type { RecipePlanner } from '@/lib/hooks/use-plan-recipe';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { ConflictConfirmation } from './ConflictConfirmation';

/** Shows the progress, failure or diet confirmation of a choice whose slot is already known. */
export const PlannerSheet = ({ planner }: { planner: RecipePlanner }): ReactElement | null => {
  const { localize } = useI18n();

  if (!planner.choice) return null;
  return (
    <Sheet title={localize(planner.choice.recipe.title)} onClose={planner.reset}>
      {planner.isPending && <Spinner />}
      {planner.conflicts.length > 0 && <ConflictConfirmation planner={planner} />}
      <ErrorText message={planner.errorMessage} />
    </Sheet>
  );
};
