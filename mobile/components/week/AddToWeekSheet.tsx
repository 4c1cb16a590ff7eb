import {
  type CalendarDate,
  getWeekStart,
  goesBesideDish,
  type RecipeCard,
  type Slot,
} from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/lib/hooks/use-today';
import { usePlanRecipe } from '@/lib/hooks/week/use-plan-recipe';
import { useWeekIdentity, WeekContext } from '@/lib/hooks/week/use-week-identity';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/use-i18n';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { SlotPicker } from './SlotPicker';
import { WeekSwitcher } from './WeekSwitcher';

interface AddToWeekSheetProps {
  recipe: Pick<RecipeCard, 'id' | 'title' | 'dish_type' | 'meal_slots'>;
  /** The meal keeps its own servings by default. */
  servings?: number;
  initialWeekStart?: CalendarDate;
  initialDay?: number;
  onClose: () => void;
}

export const AddToWeekSheet = ({
  recipe,
  servings,
  initialWeekStart,
  initialDay,
  onClose,
}: AddToWeekSheetProps): ReactElement => {
  const { t } = useI18n();
  const shownWeek = useWeekIdentity();
  const currentWeekStart = getWeekStart(useToday());
  const weekState = useState(
    initialWeekStart ?? (shownWeek.access === 'read' ? currentWeekStart : shownWeek.weekStart),
  );
  const [weekStart] = weekState;
  const { mutate, isPending, variables, error } = usePlanRecipe();

  const handlePick = (position: Slot): void =>
    mutate(
      { recipe, position, weekStart, servings, isExtra: goesBesideDish(recipe, position) },
      { onSuccess: (isPlanned) => isPlanned && onClose() },
    );

  return (
    <Sheet title={t('week.pickSlot')} onClose={onClose}>
      <WeekContext value={weekState}>
        <WeekSwitcher minOffset={0} />
        <SlotPicker
          key={weekStart}
          initialDay={initialDay}
          busyPosition={isPending ? variables.position : undefined}
          onPick={handlePick}
        />
      </WeekContext>
      <ErrorText message={error && getErrorMessage(error)} />
    </Sheet>
  );
};
