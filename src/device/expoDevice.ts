import { randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';

import { systemClock } from './clock/systemClock';
import { expoFiles } from './files/expoFiles';
import { expoHaptics } from './haptics/expoHaptics';
import { SystemDateTimeInput } from './picker/SystemDateTimeInput';
import { expoReminders } from './reminders/expoReminders';
import { scheduleIdleTask } from './scheduleIdleTask';
import { expoSpeech } from './speech/expoSpeech';
import type { Device } from './types';

/** The adapters for a phone. Only the release entry imports this module. */
export const expoDevice: Device = {
  clock: systemClock,
  createId: () => randomUUID(),
  getRandom: Math.random,
  scheduleIdleTask,
  speech: expoSpeech,
  reminders: expoReminders,
  files: expoFiles,
  haptics: expoHaptics,
  DateTimeInput: SystemDateTimeInput,
  openSystemSettings: () => Linking.openSettings(),
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  // Skia is linked into the binary, so there is nothing to load.
  loadChartEngine: () => Promise.resolve(),
};
