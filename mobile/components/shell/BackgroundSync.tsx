import { FIRST_WEEKEND_DAY, getDayIndex } from '@calebasse/core';
import type { ContextType, ReactElement } from 'react';
import { useOfflinePreparation, useWeekPreparation } from '@/lib/hooks/use-offline-preparation';
import { useSharedDataRemoval } from '@/lib/hooks/use-shared-data-removal';
import { useToday } from '@/lib/hooks/use-today';
import { WeekOffsetContext } from '@/lib/hooks/use-week-identity';

const NEXT_WEEK: ContextType<typeof WeekOffsetContext> = [1, () => {}];

const WeekSync = (): null => {
  useWeekPreparation([]);
  return null;
};

/** A component of its own, so that its frequent renders do not reach the navigator. */
export const BackgroundSync = (): ReactElement | null => {
  // The weekend's shopping is for next week, which may not be opened before the market.
  const isWeekend = getDayIndex(useToday()) >= FIRST_WEEKEND_DAY;
  useOfflinePreparation(isWeekend);
  useSharedDataRemoval();

  if (!isWeekend) return null;
  return (
    <WeekOffsetContext value={NEXT_WEEK}>
      <WeekSync />
    </WeekOffsetContext>
  );
};
