import { type CalendarDate, getWeekStart, isMonday } from '@calebasse/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, use, useMemo, useState } from 'react';
import { ListPeriodContext, useListPeriodState } from '@/lib/hooks/shopping/use-list-period';
import { useToday } from '@/lib/hooks/use-today';
import { WeekContext, type WeekState } from '@/lib/hooks/week/use-week-identity';

/** Shows `children` another week than the rest of the app. */
export const WeekScope = ({
  weekStart,
  children,
}: {
  weekStart: CalendarDate;
  children: ReactNode;
}): ReactElement => {
  const [, setWeekStart] = use(WeekContext);
  const value = useMemo((): WeekState => [weekStart, setWeekStart], [weekStart, setWeekStart]);
  return <WeekContext value={value}>{children}</WeekContext>;
};

/** Shows `children` the week of the route's `week` parameter, if it has a valid one. */
export const RouteWeekScope = ({ children }: { children: ReactNode }): ReactElement => {
  const [shownWeekStart] = use(WeekContext);
  const { week = '' } = useLocalSearchParams<{ week?: string }>();
  return <WeekScope weekStart={isMonday(week) ? week : shownWeekStart}>{children}</WeekScope>;
};

/** A choice of week lapses at midnight. The list follows each choice, and keeps it for longer. */
export const WeekProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const today = useToday();
  const [choice, setChoice] = useState<{ weekStart: CalendarDate; chosenOn: CalendarDate }>();
  const listPeriodState = useListPeriodState();
  const [, setListPeriod] = listPeriodState;
  const value = useMemo(
    (): WeekState => [
      choice?.chosenOn === today ? choice.weekStart : getWeekStart(today),
      (weekStart) => {
        setChoice({ weekStart, chosenOn: today });
        setListPeriod({ weekStart, days: [] });
      },
    ],
    [choice, today, setListPeriod],
  );
  return (
    <WeekContext value={value}>
      <ListPeriodContext value={listPeriodState}>{children}</ListPeriodContext>
    </WeekContext>
  );
};
