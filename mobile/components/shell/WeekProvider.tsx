import { getWeekStart } from '@calebasse/core';
import { type ContextType, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useToday } from '@/lib/hooks/use-today';
import { WeekOffsetContext } from '@/lib/hooks/use-week-identity';

/** Sunday's "next week" becomes Monday's "this week": a choice lapses when the week changes. */
export const WeekProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const currentWeekStart = getWeekStart(useToday());
  const [choice, setChoice] = useState({ currentWeekStart, offset: 0 });
  const value = useMemo<ContextType<typeof WeekOffsetContext>>(
    () => [
      choice.currentWeekStart === currentWeekStart ? choice.offset : 0,
      (offset) => setChoice({ currentWeekStart, offset }),
    ],
    [choice, currentWeekStart],
  );
  return <WeekOffsetContext value={value}>{children}</WeekOffsetContext>;
};
