import type { LocalTime } from '../../types/time';
import type { Thunk } from '../createStore';
import { reminderPermissionChecked } from '../slices/capabilitiesSlice';
import { updateProfile } from './profile';

export interface Reminder {
  isEnabled: boolean;
  time: LocalTime;
}

/** Prompts for notification permission and resolves to whether it is granted. */
export function requestReminderPermission(): Thunk<boolean> {
  return async (dispatch, _getState, { device }) => {
    const isGranted = await device.reminders.requestPermission();
    dispatch(reminderPermissionChecked(isGranted));
    return isGranted;
  };
}

/**
 * Makes the scheduled notification match the profile, and disables the reminder if permission was
 * revoked. Also runs on every foreground, because Android keeps the old time after a zone change.
 */
export function syncReminder(): Thunk {
  return async (dispatch, getState, { device: { reminders } }) => {
    const isGranted = await reminders.hasPermission();
    const { profile } = getState();
    const reminderTime = profile?.reminderEnabled ? profile.reminderTime : null;
    if (isGranted || reminderTime) dispatch(reminderPermissionChecked(isGranted));

    if (isGranted && reminderTime) {
      await reminders.scheduleReminder(reminderTime);
      return;
    }
    await reminders.cancelReminder();
    if (reminderTime) await dispatch(updateProfile({ reminderEnabled: false }));
  };
}

/**
 * Stores `reminder` before scheduling it, so that a concurrent `syncReminder` cannot undo it.
 * If scheduling fails, stores the previous values again and rejects.
 */
export function saveReminder({ isEnabled, time }: Reminder): Thunk {
  return async (dispatch, getState) => {
    const { profile } = getState();
    if (!profile) throw new Error('saveReminder requires a stored profile');
    const { reminderEnabled, reminderTime } = profile;

    await dispatch(updateProfile({ reminderEnabled: isEnabled, reminderTime: time }));
    try {
      await dispatch(syncReminder());
    } catch (error) {
      await dispatch(updateProfile({ reminderEnabled, reminderTime }));
      throw error;
    }
  };
}
