import type { ReminderScheduler } from '../../src/device/reminders/types';

const STORAGE_KEY = 'thaw.reminderTime';

async function hasPermission(): Promise<boolean> {
  return new URLSearchParams(window.location.search).get('notifications') !== 'denied';
}

/** Stores the scheduled time and shows no notification. `?notifications=denied` refuses permission. */
export const browserReminders: ReminderScheduler = {
  hasPermission,
  requestPermission: hasPermission,
  async scheduleReminder(time) {
    window.localStorage.setItem(STORAGE_KEY, time);
  },
  async cancelReminder() {
    window.localStorage.removeItem(STORAGE_KEY);
  },
};
