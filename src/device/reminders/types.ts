import type { LocalTime } from '../../types/time';

/** Manages the single repeating local notification. */
export interface ReminderScheduler {
  /** Resolves to true when a reminder would be shown. Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, then resolves like `hasPermission`. */
  requestPermission(): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(time: LocalTime): Promise<void>;
  cancelReminder(): Promise<void>;
}
