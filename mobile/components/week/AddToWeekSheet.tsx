import type { ReactElement } from 'react';
import { type RecipeChoice, usePlanRecipe } from '@/lib/hooks/use-plan-recipe';
import { useWeekIdentity } from '@/lib/hooks/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { ConflictConfirmation } from './ConflictConfirmation';
import { SlotPicker } from './SlotPicker';
import { WeekSwitcher } from './WeekSwitcher';

interface AddToWeekSheetProps {
  recipe: RecipeChoice['recipe'];
  initialDay?: number;
  onClose: () => void;
}

export const AddToWeekSheet = ({
  recipe,
  initialDay,
  onClose,
}: AddToWeekSheetProps): ReactElement => {
  const { t, localize } = useI18n();
  const planner = usePlanRecipe(onClose);
  const { access } = useWeekIdentity();
  const hasConflicts = planner.conflicts.length > 0;
  return (
    <Sheet title={hasConflicts ? localize(recipe.title) : t('week.pickSlot')} onClose={onClose}>
      {hasConflicts ? <ConflictConfirmation planner={planner} /> : <WeekSwitcher />}
      {!hasConflicts && access !== 'read' && (
        <SlotPicker
          initialDay={planner.choice?.position.day ?? initialDay}
          busyPosition={planner.isPending ? planner.choice?.position : undefined}
          onPick={(position) => planner.planRecipe({ recipe, position })}
        />
      )}
      <ErrorText message={planner.errorMessage} />
    </Sheet>
  );
};
