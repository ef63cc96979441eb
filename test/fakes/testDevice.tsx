import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';

import { createSeededRandom } from '../../dev/samples/seededRandom';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeReminders } from './fakeReminders';
import { createFakeSpeech } from './fakeSpeech';

/** Set its value with `fireEvent.changeText(screen.getByLabelText(label), value)`. */
function FakeDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A `Device` of stand-ins. `time` is wall-clock time in `zone`; the default is a Friday. */
export function createTestDevice({ time = '2027-01-08T10:00', zone = 'Europe/London' } = {}) {
  return {
    clock: createFakeClock(time, zone),
    createId: randomUUID,
    getRandom: createSeededRandom(),
    speech: createFakeSpeech(),
    reminders: createFakeReminders(),
    files: createFakeFiles(),
    haptics: { playEffect: jest.fn() },
    DateTimeInput: FakeDateTimeInput,
    openSystemSettings: jest.fn(async () => undefined),
    setSystemAppearance: jest.fn(),
    // Never idle, so that preloading makes no query that a test did not ask for.
    scheduleIdleTask: () => () => undefined,
    // Never resolves: Skia's drawing is tested in Chromium, and a chart's text needs no engine.
    loadChartEngine: () => new Promise<void>(() => undefined),
  };
}
