import {
  type CalendarDate,
  countDaysBetween,
  getDayIndex,
  getPlanId,
  getWeekStart,
} from '@calebasse/core';
import { createContext, use } from 'react';
import { useMembership } from '../use-household';
import { useToday } from '../use-today';

export const MAX_WEEK_OFFSET = 6;

export type WeekState = [CalendarDate, (weekStart: CalendarDate) => void];

/** The Monday of the week that a screen shows, and its setter. */
export const WeekContext = createContext<WeekState>(['', () => {}]);

export interface WeekIdentity {
  weekStart: CalendarDate;
  planId: string;
  weekOffset: number;
  /** The owner edits and a member proposes. Past weeks can only be read. */
  access: 'edit' | 'propose' | 'read';
}

export const useWeekIdentity = (): WeekIdentity => {
  const [weekStart] = use(WeekContext);
  const weekOffset = countDaysBetween(getWeekStart(useToday()), weekStart) / 7;
  const { ownerId, isOwner } = useMembership();
  const currentAccess = isOwner ? 'edit' : 'propose';
  return {
    weekStart,
    weekOffset,
    planId: getPlanId(ownerId, weekStart),
    access: weekOffset < 0 ? 'read' : currentAccess,
  };
};

/** The day to open on: today in the current week, Monday in any other. */
export const useInitialDay = (): number => {
  const todayIndex = getDayIndex(useToday());
  return useWeekIdentity().weekOffset === 0 ? todayIndex : 0;
};
