import { addDays, getWeekStart, listSlotCards } from '@calebasse/core';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useToday } from '@/lib/hooks/use-today';
import { useWeek } from '@/lib/hooks/week/use-week';
import { MAX_WEEK_OFFSET } from '@/lib/hooks/week/use-week-identity';
import { formatDate, formatSlotName } from '@/lib/i18n/format';
import { useI18n } from '@/lib/i18n/use-i18n';
import { WeekScope } from '../shell/WeekProvider';
import { Banner } from '../ui/Banner';

const WeekNotice = ({ recipeId }: { recipeId: string }): ReactElement | null => {
  const i18n = useI18n();
  const { slots, weekStart } = useWeek();
  const meals = slots
    .filter((slot) => listSlotCards(slot).some(({ id }) => id === recipeId))
    .map((slot) => formatSlotName(slot, i18n));

  if (meals.length === 0) return null;
  return (
    <Banner
      tone="notice"
      icon="calendar-outline"
      title={i18n.t('family.planned', {
        date: formatDate(weekStart, i18n),
        meals: meals.join(', '),
      })}
    />
  );
};

/** Names the meals of this week and of later ones at which a recipe is planned. */
export const PlannedMealsNotice = ({ recipeId }: { recipeId: string }): ReactElement[] => {
  const currentWeekStart = getWeekStart(useToday());
  return range(MAX_WEEK_OFFSET + 1).map((offset) => (
    <WeekScope key={offset} weekStart={addDays(currentWeekStart, 7 * offset)}>
      <WeekNotice recipeId={recipeId} />
    </WeekScope>
  ));
};
