import type { Alarm } from './alarms';

const BEEP_START_SECONDS = [0, 0.4, 0.8, 1.6, 2, 2.4];
const BEEP_SECONDS = 0.2;

const timeoutsById = new Map<string, ReturnType<typeof setTimeout>>();

const playBeeps = (): void => {
  const audio = new AudioContext();
  for (const startSeconds of BEEP_START_SECONDS) {
    const oscillator = new OscillatorNode(audio, { frequency: 880 });
    oscillator.connect(audio.destination);
    oscillator.start(startSeconds);
    oscillator.stop(startSeconds + BEEP_SECONDS);
  }
};

const ringAlarm = async ({ id, title, body }: Alarm): Promise<void> => {
  playBeeps();
  if (globalThis.Notification?.permission !== 'granted') return;
  // Android browsers show notifications only through a service worker.
  await (await navigator.serviceWorker.getRegistration())?.showNotification(title, {
    body,
    tag: id,
  });
};

/** Browsers have no notification channels. */
export const createAlarmChannel = async (): Promise<void> => {};

export const requestAlarmPermission = async (): Promise<boolean> =>
  (await globalThis.Notification?.requestPermission()) === 'granted';

export const cancelAlarm = async (id: string): Promise<void> => clearTimeout(timeoutsById.get(id));

/** A page cannot schedule a notification, so this rings only while the page is open. */
export const scheduleAlarm = async (alarm: Alarm): Promise<void> => {
  clearTimeout(timeoutsById.get(alarm.id));
  timeoutsById.set(
    alarm.id,
    setTimeout(() => ringAlarm(alarm), alarm.ringsAtMs - Date.now()),
  );
};

export const cancelAllAlarms = async (): Promise<void> => {
  for (const timeout of timeoutsById.values()) clearTimeout(timeout);
};

export const openExactAlarmSettings: (() => Promise<void>) | null = null;
