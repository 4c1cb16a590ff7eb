import {
  AndroidAudioUsage,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  deleteNotificationChannelAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { ALARM_VIBRATION_MS } from './alarm-vibration';

export interface Alarm {
  id: string;
  title: string;
  body: string;
  ringsAtMs: number;
}

const CHANNEL_ID = 'timer-alarms';
/** Android fixes a channel's sound when it is created, so the first release's cannot be updated. */
const LEGACY_CHANNEL_ID = 'timers';

// Without a handler, a notification is silent while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldShowBanner: true,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

/** On Android, alarm usage plays at the alarm volume, which muting the ringer does not silence. */
export const createAlarmChannel = async (name: string): Promise<void> => {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.MAX,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_MS,
  });
  await deleteNotificationChannelAsync(LEGACY_CHANNEL_ID);
};

/** Resolves with false when the user refuses notifications. */
export const requestAlarmPermission = async (): Promise<boolean> =>
  // A request for a permission that is already granted may never resolve (expo/expo#49479).
  (await getPermissionsAsync()).granted || (await requestPermissionsAsync()).granted;

/** Replaces any alarm with the same id. The system rings it even if the app is closed. */
export const scheduleAlarm = async ({ id, title, body, ringsAtMs }: Alarm): Promise<void> => {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: ringsAtMs, channelId: CHANNEL_ID },
  });
};

/** Also silences the alarm if it is ringing. */
export const cancelAlarm = async (id: string): Promise<void> => {
  await Promise.all([cancelScheduledNotificationAsync(id), dismissNotificationAsync(id)]);
};

export const cancelAllAlarms = (): Promise<void> => cancelAllScheduledNotificationsAsync();

/** From Android 14, an alarm can ring minutes late until the user allows exact ones. Else `null`. */
export const openExactAlarmSettings: (() => Promise<void>) | null =
  Platform.OS === 'android' && Platform.Version >= 34
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null;
