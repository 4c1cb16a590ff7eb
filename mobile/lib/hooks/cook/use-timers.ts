import pickBy from 'lodash/pickBy';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { getEndMs, type Timer } from '../../offline/cooking-store';
import { updateTimerAlarm } from '../../timer-alarms';
import { useCookingStore } from './use-cooking-store';

const REFRESH_INTERVAL_MS = 500;

export interface TimerActions {
  startTimer: (timer: Timer, durationMs: number) => void;
  /** Stores the timer and schedules or cancels its alarm. A `null` countdown removes it. */
  saveTimer: (timer: Timer) => void;
}

/** Every dish's running, paused and finished timers. */
export const useTimers = (): Timer[] =>
  Object.values(useStore(useCookingStore(), ({ timersById }) => timersById));

export const useTimerActions = (): TimerActions => {
  const store = useCookingStore();
  const saveTimer = (timer: Timer): void => {
    store.setState(({ timersById }) => ({
      timersById: timer.countdown
        ? { ...timersById, [timer.id]: timer }
        : pickBy(timersById, ({ id }) => id !== timer.id),
    }));
    updateTimerAlarm(timer);
  };
  return {
    saveTimer,
    startTimer: (timer, durationMs) =>
      saveTimer({ ...timer, countdown: { endsAtMs: Date.now() + durationMs } }),
  };
};

/** Returns the current time, and re-renders the caller for as long as one of `timers` runs. */
export const useTimerClock = (timers: Timer[]): number => {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nowMs = Date.now();
  const isAnyRunning = timers.some((timer) => (getEndMs(timer) ?? 0) > nowMs);
  useEffect(() => {
    if (!isAnyRunning) return;
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isAnyRunning]);
  return nowMs;
};
