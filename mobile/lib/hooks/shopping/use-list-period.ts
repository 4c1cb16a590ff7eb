import {
  addDays,
  type CalendarDate,
  daySchema,
  getWeekStart,
  weekStartSchema,
} from '@calebasse/core';
import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { z } from 'zod/v3';
import { useAccount } from '../use-account';
import { useToday } from '../use-today';

const STORAGE_KEY = 'list-period';

const periodSchema = z.object({
  weekStart: weekStartSchema,
  /** Empty means the whole week. */
  days: z.array(daySchema),
});

/** What the list is shopped for. It outlasts a restart, which can happen at the market. */
export type ListPeriod = z.infer<typeof periodSchema>;

type ListPeriodState = [ListPeriod, (period: ListPeriod) => void];

export const ListPeriodContext = createContext<ListPeriodState>([
  { weekStart: '', days: [] },
  () => {},
]);

const getLastDate = ({ weekStart, days }: ListPeriod): CalendarDate =>
  addDays(weekStart, days.length === 0 ? 6 : Math.max(...days));

export const useListPeriodState = (): ListPeriodState => {
  const { storage } = useAccount();
  const today = useToday();
  const [choice, setChoice] = useState<{ period: ListPeriod; chosenOn?: CalendarDate }>();

  useEffect(() => {
    void storage
      .readValue(STORAGE_KEY, periodSchema)
      .then((period) => setChoice((current) => current ?? (period && { period })));
  }, [storage]);

  const setPeriod = useCallback(
    (period: ListPeriod) => {
      setChoice({ period, chosenOn: today });
      storage
        .writeValue(STORAGE_KEY, period)
        .catch((error) => console.warn('Could not store the list period', error));
    },
    [storage, today],
  );

  return useMemo(() => {
    // A period that is over lapses, unless it was chosen today, to look back.
    const isValid = choice && (choice.chosenOn === today || getLastDate(choice.period) >= today);
    return [isValid ? choice.period : { weekStart: getWeekStart(today), days: [] }, setPeriod];
  }, [choice, today, setPeriod]);
};
