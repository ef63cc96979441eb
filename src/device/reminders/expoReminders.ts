import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalTime } from '../../types/time';
import type { ReminderScheduler } from './types';

/** Scheduling under an existing identifier replaces that notification on both platforms. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Visible on the lock screen, so it does not say what the learner is practising. */
const REMINDER_CONTENT: Notifications.NotificationContentInput = {
  title: 'Thaw',
  body: 'A few minutes for you, whenever you are ready.',
  sound: true,
};

/** A learner who has the app open needs no reminder. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

let lastOperation = Promise.resolve();

/** Runs operations in call order, so a cancellation is never overtaken by an earlier schedule. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // On Android 13+, `status` reflects the app-wide notification switch and `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isAndroidChannelBlocked());
}

async function requestPermission(): Promise<boolean> {
  // Android 13+ shows its prompt only once a channel exists.
  await createAndroidChannel();
  // Android 13+ reports 'denied' before the first prompt, so `canAskAgain` decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return hasPermission();
}

async function scheduleReminder(time: LocalTime): Promise<void> {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: REMINDER_CONTENT,
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3, 5)),
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelReminder(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  await Notifications.dismissAllNotificationsAsync();
}

export const expoReminders: ReminderScheduler = {
  hasPermission,
  requestPermission,
  scheduleReminder: (time) => enqueueOperation(() => scheduleReminder(time)),
  cancelReminder: () => enqueueOperation(cancelReminder),
};
