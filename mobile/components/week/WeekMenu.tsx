import { addDays, DAYS, getSlotId, type Slot } from '@calebasse/core';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useMealCosts } from '@/lib/hooks/prices/use-meal-costs';
import { useMembership } from '@/lib/hooks/use-household';
import { useSlotWarnings } from '@/lib/hooks/week/use-slot-warnings';
import type { ShownWeek } from '@/lib/hooks/week/use-week';
import { MAX_WEEK_OFFSET, useInitialDay } from '@/lib/hooks/week/use-week-identity';
import { useI18n } from '@/lib/i18n/use-i18n';
import { Proposals } from '../household/Proposals';
import { WeekScope } from '../shell/WeekProvider';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DayStrip } from './DayStrip';
import { KitchenTasks } from './KitchenTasks';
import { MealCard } from './MealCard';
import { NextWeekButton } from './NextWeekButton';
import { ShoppingListLink } from './ShoppingListLink';

export const WeekMenu = ({
  week: { weekStart, weekOffset, slots, access, settings },
}: {
  week: ShownWeek;
}): ReactElement => {
  const { t } = useI18n();
  const defaultDay = useInitialDay();
  const { isShared } = useMembership();
  const listWarnings = useSlotWarnings();
  const costs = useMealCosts();
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = chosenDay ?? defaultDay;
  // In Ramadan, the empty lunch comes last, so that the evening meal is in view.
  const daySlots = sortBy(
    slots.filter(({ day }) => day === selectedDay),
    ({ meal, content }) => settings?.ramadan && meal === 'lunch' && content.kind === 'empty',
  );
  const flaggedDays = slots.filter((slot) => listWarnings(slot).length > 0).map(({ day }) => day);

  const formatCost = (meals: Slot[]): string | undefined => {
    const cost = costs?.getCost(meals);
    return cost ? costs?.formatEstimate(cost) : undefined;
  };

  return (
    <>
      {isShared && weekOffset >= 0 && <Proposals />}
      <DayStrip
        weekStart={weekStart}
        selectedDay={selectedDay}
        flaggedDays={flaggedDays}
        onSelect={setChosenDay}
      />
      {costs && (
        <Text variant="caption" color="muted" testID="week-costs">
          {t('prices.dayAndWeek', {
            day: formatCost(daySlots) ?? costs.formatPrice(0),
            week: formatCost(slots) ?? costs.formatPrice(0),
          })}
        </Text>
      )}
      {weekOffset >= 0 && <KitchenTasks day={selectedDay} />}
      {daySlots.map((slot) => (
        <MealCard
          key={getSlotId(slot)}
          slot={slot}
          warnings={listWarnings(slot)}
          costText={formatCost([slot])}
        />
      ))}
      <ShoppingListLink />
      <Button
        tone="secondary"
        icon="list-outline"
        label={t('week.overview')}
        onPress={() => router.push('/week-overview')}
      />
      {access === 'edit' && weekOffset < MAX_WEEK_OFFSET && (
        <WeekScope weekStart={addDays(weekStart, DAYS.length)}>
          <NextWeekButton />
        </WeekScope>
      )}
    </>
  );
};
