import { useEffect } from 'react';
import { AppState, Vibration } from 'react-native';
import { useStore } from 'zustand';
import { getEndMs } from '../../offline/cooking-store';
import { ALARM_VIBRATION_MS } from '../../platform/alarm-vibration';
import { rescheduleTimerAlarms } from '../../timer-alarms';
import { useCookingStore } from './use-cooking-store';
import { useTimerClock, useTimers } from './use-timers';

/** A timer that ended earlier did so in the background, where its notification rang. */
const MAX_VIBRATION_DELAY_MS = 2000;

/** Vibrates for a while when a timer ends, and keeps the system's alarms scheduled. */
export const useTimerAlerts = (): void => {
  const store = useCookingStore();
  const isRestored = useStore(store, (state) => state.isRestored);
  const timers = useTimers();
  const nowMs = useTimerClock(timers);
  const lastEndMs = Math.max(
    0,
    ...timers.map((timer) => getEndMs(timer) ?? 0).filter((endMs) => endMs <= nowMs),
  );

  useEffect(() => {
    if (Date.now() - lastEndMs > MAX_VIBRATION_DELAY_MS) return;
    Vibration.vibrate(ALARM_VIBRATION_MS);
    return () => Vibration.cancel();
  }, [lastEndMs]);

  // Android leaves an alarm inexact if it was scheduled before the user allowed exact ones.
  useEffect(() => {
    if (!isRestored) return;
    const reschedule = (): void =>
      rescheduleTimerAlarms(Object.values(store.getState().timersById));
    reschedule();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && reschedule(),
    );
    return () => subscription.remove();
  }, [store, isRestored]);
};
