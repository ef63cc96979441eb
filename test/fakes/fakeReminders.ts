import type { ReminderScheduler } from '../../src/device/reminders/types';
import type { LocalTime } from '../../src/types/time';

export type ReminderRequest = { type: 'schedule'; time: LocalTime } | { type: 'cancel' };

export interface FakeReminders extends ReminderScheduler {
  /** Every successful schedule and cancel request, oldest first. */
  requests: ReminderRequest[];
  scheduledTime: LocalTime | null;
  /** Permission is granted by default. */
  setPermission(isGranted: boolean): void;
  /** Withholds permission until it is requested, as on a new phone. */
  requirePrompt(): void;
  failNextSchedule(): void;
  failNextCancel(): void;
}

export function createFakeReminders(): FakeReminders {
  let isPermissionGranted = true;
  let isPromptRequired = false;
  let shouldFailSchedule = false;
  let shouldFailCancel = false;

  const reminders: FakeReminders = {
    requests: [],
    scheduledTime: null,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
    requirePrompt() {
      isPromptRequired = true;
    },
    failNextSchedule() {
      shouldFailSchedule = true;
    },
    failNextCancel() {
      shouldFailCancel = true;
    },

    hasPermission: async () => isPermissionGranted && !isPromptRequired,
    async requestPermission() {
      isPromptRequired = false;
      return isPermissionGranted;
    },
    async scheduleReminder(time) {
      if (shouldFailSchedule) {
        shouldFailSchedule = false;
        throw new Error(`Simulated failure to schedule a reminder at ${time}`);
      }
      reminders.requests.push({ type: 'schedule', time });
      reminders.scheduledTime = time;
    },
    async cancelReminder() {
      if (shouldFailCancel) {
        shouldFailCancel = false;
        throw new Error('Simulated failure to cancel the reminder');
      }
      reminders.requests.push({ type: 'cancel' });
      reminders.scheduledTime = null;
    },
  };
  return reminders;
}
