import { type CalendarDate, toLocalDate } from '@calebasse/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

const subscribeToClock = (onChange: () => void): (() => void) => {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** The phone's date, kept current when the app stays open past midnight. */
export const useToday = (): CalendarDate =>
  useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
