import { randomUUID } from 'expo-crypto';

import { systemClock } from '../src/device/clock/systemClock';
import { scheduleIdleTask } from '../src/device/scheduleIdleTask';
import type { Device } from '../src/device/types';
import { BrowserDateTimeInput } from './adapters/BrowserDateTimeInput';
import { browserFiles } from './adapters/browserFiles';
import { browserReminders } from './adapters/browserReminders';
import { browserSpeech } from './adapters/browserSpeech';
import { localEntitlements } from './adapters/localEntitlements';

export const browserDevice: Device = {
  clock: systemClock,
  createId: () => randomUUID(),
  getRandom: Math.random,
  scheduleIdleTask,
  speech: browserSpeech,
  reminders: browserReminders,
  files: browserFiles,
  haptics: { playEffect: () => undefined },
  DateTimeInput: BrowserDateTimeInput,
  entitlements: localEntitlements,
  async openSystemSettings() {
    window.alert("On a phone, this opens Thaw's page in the system settings.");
  },
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  async loadChartEngine() {
    const { loadCanvasKit } = await import('./adapters/loadCanvasKit');
    await loadCanvasKit();
  },
};
