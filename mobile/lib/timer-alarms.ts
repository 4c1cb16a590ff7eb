import { type Locale, localizeText } from '@calebasse/core';
import once from 'lodash/once';
import { i18next } from './i18n';
import { getEndMs, type Timer } from './offline/cooking-store';
import { updateDeviceSettings, useDeviceSettings } from './offline/device-settings';
import {
  cancelAlarm,
  createAlarmChannel,
  openExactAlarmSettings,
  requestAlarmPermission,
  scheduleAlarm,
} from './platform/alarms';
import { showErrorToast, showToast } from './toast';

/** Changes run in order, so that a pause made while the permission prompt is open cancels its alarm. */
let lastChange: Promise<unknown> = Promise.resolve();

const showNotificationWarning = (): void => showToast(i18next.t('cook.noNotifications'));

const enqueueChange = (change: () => Promise<unknown>): void => {
  lastChange = lastChange.then(change).catch(showNotificationWarning);
};

const offerExactAlarms = (): void => {
  if (!openExactAlarmSettings || useDeviceSettings.getState().hasOpenedAlarmSettings) return;
  showToast(i18next.t('cook.exactAlarms'), {
    label: i18next.t('cook.allow'),
    onPress: () => {
      updateDeviceSettings({ hasOpenedAlarmSettings: true });
      openExactAlarmSettings?.().catch(showErrorToast);
    },
  });
};

const createChannelOnce = once(() => createAlarmChannel(i18next.t('cook.timers')));

const requestPermissionOnce = once(async () => {
  // Android 13 shows its permission prompt only once a channel exists.
  await createChannelOnce();
  if (await requestAlarmPermission()) offerExactAlarms();
  else showNotificationWarning();
});

const scheduleTimerAlarm = async (
  { id, title, stepIndex }: Timer,
  ringsAtMs: number,
): Promise<void> => {
  await createChannelOnce();
  await scheduleAlarm({
    id,
    title: localizeText(title, i18next.language as Locale) || i18next.t('cook.timer'),
    body: i18next.t('cook.stepFinished', { step: stepIndex + 1 }),
    ringsAtMs,
  });
};

/** Schedules a running timer's alarm, and cancels any other's. */
export const updateTimerAlarm = (timer: Timer): void => {
  const endMs = getEndMs(timer);
  if (endMs !== null) enqueueChange(requestPermissionOnce);
  enqueueChange(() => (endMs === null ? cancelAlarm(timer.id) : scheduleTimerAlarm(timer, endMs)));
};

/** Schedules the running timers' alarms again, without asking for any permission. */
export const rescheduleTimerAlarms = (timers: Timer[]): void => {
  for (const timer of timers) {
    const endMs = getEndMs(timer) ?? 0;
    if (endMs > Date.now()) enqueueChange(() => scheduleTimerAlarm(timer, endMs));
  }
};
