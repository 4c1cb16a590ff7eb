import { getSlotId } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useMembership } from '@/lib/hooks/use-household';
import { useSlotWarnings } from '@/lib/hooks/use-slot-warnings';
import type { Week } from '@/lib/hooks/use-week';
import { useInitialDay } from '@/lib/hooks/use-week-identity';
import { Proposals } from '../household/Proposals';
import { AdvanceReminders } from './AdvanceReminders';
import { DayStrip } from './DayStrip';
import { MealCard } from './MealCard';
import { ShoppingListLink } from './ShoppingListLink';

export const WeekMenu = ({
  week: { weekStart, weekOffset, slots },
}: {
  week: Week;
}): ReactElement => {
  const defaultDay = useInitialDay();
  const { isShared } = useMembership();
  const listWarnings = useSlotWarnings();
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = chosenDay ?? defaultDay;
  const flaggedDays = slots.filter((slot) => listWarnings(slot).length > 0).map(({ day }) => day);
  return (
    <>
      {isShared && weekOffset >= 0 && <Proposals />}
      <DayStrip
        weekStart={weekStart}
        selectedDay={selectedDay}
        flaggedDays={flaggedDays}
        onSelect={setChosenDay}
      />
      {weekOffset >= 0 && <AdvanceReminders day={selectedDay} />}
      {slots
        .filter(({ day }) => day === selectedDay)
        .map((slot) => (
          <MealCard key={getSlotId(slot)} slot={slot} warnings={listWarnings(slot)} />
        ))}
      <ShoppingListLink />
    </>
  );
};
