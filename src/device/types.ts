import type { ComponentType } from 'react';

import type { RandomSource } from '../lib/random';
import type { Appearance } from '../types/enums';
import type { Clock } from './clock/types';
import type { Entitlements } from './entitlements';
import type { FileTransfer } from './files/types';
import type { Haptics } from './haptics/types';
import type { DateTimeInputProps } from './picker/types';
import type { ReminderScheduler } from './reminders/types';
import type { SpeechRecognizer } from './speech/types';

/** Everything the app needs from its platform, except storage. Injected by the entry point. */
export interface Device {
  clock: Clock;
  createId(): string;
  getRandom: RandomSource;
  speech: SpeechRecognizer;
  reminders: ReminderScheduler;
  files: FileTransfer;
  haptics: Haptics;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  openSystemSettings(): Promise<void>;
  /** Applies the appearance to system UI (keyboard, pickers, share sheet). */
  setSystemAppearance(appearance: Appearance): void;
  /** Runs `task` when the JS thread is idle. Returns a function that cancels it. */
  scheduleIdleTask(task: () => void): () => void;
  /** Resolves when Skia can be imported. */
  loadChartEngine(): Promise<void>;
  entitlements?: Entitlements;
}
