import { addDays, type CalendarDate, getDayIndex, getPlanId, getWeekStart } from '@calebasse/core';
import { createContext, use } from 'react';
import { useAccount } from './use-account';
import { useToday } from './use-today';

export const MAX_WEEK_OFFSET = 1;

/** The week that every screen shows, counted from the current one, and its setter. */
export const WeekOffsetContext = createContext<[number, (offset: number) => void]>([0, () => {}]);

export interface WeekIdentity {
  weekStart: CalendarDate;
  planId: string;
  weekOffset: number;
  /** Past weeks can only be read. */
  access: 'edit' | 'read';
}

export const useWeekIdentity = (): WeekIdentity => {
  const [weekOffset] = use(WeekOffsetContext);
  const weekStart = addDays(getWeekStart(useToday()), 7 * weekOffset);
  const { userId } = useAccount();
  return {
    weekStart,
    weekOffset,
    planId: getPlanId(userId, weekStart),
    access: weekOffset < 0 ? 'read' : 'edit',
  };
};

/** The day to open on: today in the current week, Monday in any other. */
export const useInitialDay = (): number => {
  const todayIndex = getDayIndex(useToday());
  return useWeekIdentity().weekOffset === 0 ? todayIndex : 0;
};
