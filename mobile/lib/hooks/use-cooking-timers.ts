import pickBy from 'lodash/pickBy';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod/v3';
import { useI18n } from '../i18n/use-i18n';
import { updateDeviceSettings, useDeviceSettings } from '../offline/device-settings';
import {
  cancelAlarm,
  openExactAlarmSettings,
  requestAlarmPermission,
  scheduleAlarm,
} from '../platform/alarms';
import { showErrorToast, showToast } from '../toast';
import { useAccount } from './use-account';

/** A running timer stores its end time, so it stays right while the app is suspended or closed. */
const timerSchema = z.union([
  z.object({ endsAtMs: z.number() }),
  z.object({ remainingMs: z.number() }),
]);
const timersSchema = z.record(z.string(), timerSchema);

export type Timer = z.infer<typeof timerSchema>;

/** A timer that ended this long ago belongs to the last time that the dish was cooked. */
const FINISHED_TIMER_LIFETIME_MS = 3 * 60 * 60 * 1000;

export const getRemainingMs = (timer: Timer, nowMs: number): number =>
  'endsAtMs' in timer ? Math.max(0, timer.endsAtMs - nowMs) : timer.remainingMs;

/** One duration named in a step. */
export interface TimerDefinition {
  id: string;
  stepIndex: number;
  minutes: number;
}

export interface CookingTimers {
  /** By definition id. A timer that was never started, or was reset, is absent. */
  timers: Record<string, Timer>;
  setTimer: (definition: TimerDefinition, timer: Timer | null) => void;
}

export const useCookingTimers = (recipeId: string, recipeTitle: string): CookingTimers => {
  const { t } = useI18n();
  const { storage } = useAccount();
  const [timers, setTimers] = useState<Record<string, Timer>>({});
  const lastAlarmChange = useRef<Promise<unknown>>(undefined);
  const storageKey = `timers/${recipeId}`;

  useEffect(() => {
    const isCurrent = (timer: Timer): boolean =>
      !('endsAtMs' in timer) || Date.now() - timer.endsAtMs < FINISHED_TIMER_LIFETIME_MS;
    void storage
      .readValue(storageKey, timersSchema)
      .then((stored) => setTimers(pickBy(stored, isCurrent)));
  }, [storage, storageKey]);

  const updateAlarm = ({ id, stepIndex }: TimerDefinition, timer: Timer | null): Promise<void> => {
    const alarmId = `${recipeId}-${id}`;
    if (!timer || !('endsAtMs' in timer)) return cancelAlarm(alarmId);
    return scheduleAlarm({
      id: alarmId,
      title: recipeTitle,
      body: t('cook.stepFinished', { step: stepIndex + 1 }),
      ringsAtMs: timer.endsAtMs,
    });
  };

  const offerExactAlarms = (): void => {
    if (!openExactAlarmSettings || useDeviceSettings.getState().hasOpenedAlarmSettings) return;
    showToast(t('cook.exactAlarms'), {
      label: t('cook.allow'),
      onPress: () => {
        updateDeviceSettings({ hasOpenedAlarmSettings: true });
        openExactAlarmSettings?.().catch(showErrorToast);
      },
    });
  };

  const setTimer: CookingTimers['setTimer'] = (definition, timer) => {
    const { [definition.id]: _previous, ...otherTimers } = timers;
    const nextTimers = timer ? { ...otherTimers, [definition.id]: timer } : otherTimers;
    setTimers(nextTimers);
    storage
      .writeValue(storageKey, nextTimers)
      .catch((error) => console.warn('Could not store the timers', error));

    const showNotificationWarning = (): void => showToast(t('cook.noNotifications'));
    // Chained, so that a pause made while the permission prompt is open cancels its alarm.
    lastAlarmChange.current ??= requestAlarmPermission(t('cook.timers')).then((isGranted) =>
      isGranted ? offerExactAlarms() : showNotificationWarning(),
    );
    lastAlarmChange.current = lastAlarmChange.current
      .then(() => updateAlarm(definition, timer))
      .catch(showNotificationWarning);
  };

  return { timers, setTimer };
};
