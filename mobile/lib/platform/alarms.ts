import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export interface Alarm {
  id: string;
  title: string;
  body: string;
  ringsAtMs: number;
}

const CHANNEL_ID = 'timers';

// Without a handler, a notification is silent while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldShowBanner: true,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

/** Resolves with false when the user refuses notifications. */
export const requestAlarmPermission = async (channelName: string): Promise<boolean> => {
  // Android 13 shows its permission prompt only once a channel exists.
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.MAX,
  });
  return (await requestPermissionsAsync()).granted;
};

/** Replaces any alarm with the same id. The system rings it even if the app is closed. */
export const scheduleAlarm = async ({ id, title, body, ringsAtMs }: Alarm): Promise<void> => {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: ringsAtMs, channelId: CHANNEL_ID },
  });
};

export const cancelAlarm = (id: string): Promise<void> => cancelScheduledNotificationAsync(id);

export const cancelAllAlarms = (): Promise<void> => cancelAllScheduledNotificationsAsync();

/** From Android 14, an alarm can ring minutes late until the user allows exact ones. Else `null`. */
export const openExactAlarmSettings: (() => Promise<void>) | null =
  Platform.OS === 'android' && Platform.Version >= 34
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null;
