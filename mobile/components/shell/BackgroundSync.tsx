import { addDays, FIRST_WEEKEND_DAY, getDayIndex, getWeekStart } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useOfflinePreparation, useWeekPreparation } from '@/lib/hooks/use-offline-preparation';
import { useSharedDataRemoval } from '@/lib/hooks/use-shared-data-removal';
import { useToday } from '@/lib/hooks/use-today';
import { WeekScope } from './WeekProvider';

const WeekSync = (): null => {
  useWeekPreparation();
  return null;
};

/** A component of its own, so that its frequent renders do not reach the navigator. */
export const BackgroundSync = (): ReactElement | null => {
  const today = useToday();
  // The weekend's shopping is for next week, which may not be opened before the market.
  const isWeekend = getDayIndex(today) >= FIRST_WEEKEND_DAY;
  useOfflinePreparation(isWeekend);
  useSharedDataRemoval();

  if (!isWeekend) return null;
  return (
    <WeekScope weekStart={addDays(getWeekStart(today), 7)}>
      <WeekSync />
    </WeekScope>
  );
};
