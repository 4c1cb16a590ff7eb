import { getDayIndex, getSlotId } from '@calebasse/core';
import { type ReactElement, useState } from 'react';
import { useSlotWarnings } from '@/lib/hooks/use-slot-warnings';
import { useToday } from '@/lib/hooks/use-today';
import type { Week } from '@/lib/hooks/use-week';
import { DayStrip } from './DayStrip';
import { MealCard } from './MealCard';
import { ShoppingListLink } from './ShoppingListLink';

export const WeekMenu = ({ week: { weekStart, slots } }: { week: Week }): ReactElement => {
  const todayIndex = getDayIndex(useToday());
  const listWarnings = useSlotWarnings();
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = chosenDay ?? todayIndex;
  const flaggedDays = slots.filter((slot) => listWarnings(slot).length > 0).map(({ day }) => day);
  return (
    <>
      <DayStrip
        weekStart={weekStart}
        selectedDay={selectedDay}
        flaggedDays={flaggedDays}
        onSelect={setChosenDay}
      />
      {slots
        .filter(({ day }) => day === selectedDay)
        .map((slot) => (
          <MealCard key={getSlotId(slot)} slot={slot} warnings={listWarnings(slot)} />
        ))}
      <ShoppingListLink />
    </>
  );
};
