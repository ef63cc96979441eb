import type { ReminderScheduler } from '../../src/device/reminders/types';
import type { LocalTime } from '../../src/types/time';

export type ReminderRequest = { type: 'schedule'; time: LocalTime } | { type: 'cancel' };

export interface FakeReminders extends ReminderScheduler {
  /** Every successful schedule and cancel request, oldest first. */
  requests: ReminderRequest[];
  scheduledTime: LocalTime | null;
  /** Permission is granted by default. */
  setPermission(isGranted: boolean): void;
  failNextSchedule(): void;
}

export function createFakeReminders(): FakeReminders {
  let isPermissionGranted = true;
  let shouldFailSchedule = false;

  const reminders: FakeReminders = {
    requests: [],
    scheduledTime: null,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
    failNextSchedule() {
      shouldFailSchedule = true;
    },

    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    async scheduleReminder(time) {
      if (shouldFailSchedule) {
        shouldFailSchedule = false;
        throw new Error(`Simulated failure to schedule a reminder at ${time}`);
      }
      reminders.requests.push({ type: 'schedule', time });
      reminders.scheduledTime = time;
    },
    async cancelReminder() {
      reminders.requests.push({ type: 'cancel' });
      reminders.scheduledTime = null;
    },
  };
  return reminders;
}
