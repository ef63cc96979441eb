import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import {
  getStoredChallenge,
  getStoredDay,
  listXpAmounts,
  NOTE_LABEL,
  openChallenge,
} from './challengeHelpers';

const CLOCK_POLL_INTERVAL_MS = 15_000;
const NOTE = 'Just before midnight.';

async function resumeAt(app, time, zone?) {
  await app.setAppState('background');
  app.device.clock.setTime(time, zone);
  await app.setAppState('active');
}

async function writeNoteBeforeMidnight() {
  const app = await openChallenge({ device: createTestDevice({ time: '2027-01-08T23:59' }) });
  await app.fillInput(NOTE_LABEL, NOTE);
  return app;
}

describe.each([
  ['before', 0],
  ['after', CLOCK_POLL_INTERVAL_MS],
])("opened at 23:59 and done at 00:01, %s the store's date changes", (_timing, elapsedMs) => {
  async function markDoneAfterMidnight() {
    const app = await writeNoteBeforeMidnight();
    app.device.clock.setTime('2027-01-09T00:01');
    await app.advanceTime(elapsedMs);
    await app.pressButton('Mark as done');
    return app;
  }

  test('neither day is marked or paid', async () => {
    const app = await markDoneAfterMidnight();
    expect(app.database.queryRows('SELECT date FROM challenge_days WHERE done')).toEqual([]);
    expect(listXpAmounts(app)).toEqual([]);
  });

  test('a message says why', async () => {
    await markDoneAfterMidnight();
    expect(screen.getByText(/counts only on its own day, so this one wasn't/)).toBeOnTheScreen();
  });

  test('the note is kept in the history', async () => {
    const app = await markDoneAfterMidnight();
    await app.pressButton('Past challenges');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test("the new day's challenge is offered and can be done", async () => {
    const app = await markDoneAfterMidnight();
    await app.pressButton("See today's challenge");
    expect(screen.getByText(getStoredChallenge(app, '2027-01-09').text)).toBeOnTheScreen();
    await app.pressButton('Mark as done');
    expect(getStoredDay(app, '2027-01-09')).toMatchObject({ done: 1, note: null });
  });
});

test('an open challenge resumed the next morning offers the new one and keeps late input', async () => {
  const app = await writeNoteBeforeMidnight();
  await resumeAt(app, '2027-01-09T07:00');
  await app.fillInput(NOTE_LABEL, 'Finished in the morning.');
  await app.pressButton("See today's challenge");
  expect(screen.getByText(getStoredChallenge(app, '2027-01-09').text)).toBeOnTheScreen();
  expect(getStoredDay(app, '2027-01-08').note).toBe('Finished in the morning.');
});

test('a result resumed the next morning is replaced by the new challenge', async () => {
  const app = await writeNoteBeforeMidnight();
  await app.pressButton('Mark as done');
  await resumeAt(app, '2027-01-09T07:00');
  expect(screen.getByText(getStoredChallenge(app, '2027-01-09').text)).toBeOnTheScreen();
});

test('the 25-hour day in New York has one challenge', async () => {
  const device = createTestDevice({ time: '2027-11-07T00:30', zone: 'America/New_York' });
  const app = await openChallenge({ device });
  await app.pressButton('Mark as done');
  await resumeAt(app, '2027-11-07T23:45');
  expect(screen.queryByRole('button', { name: 'Mark as done' })).toBeNull();
});

test('the 9th is the same challenge in Los Angeles after Tokyo, and is not paid twice', async () => {
  const device = createTestDevice({ time: '2027-01-09T10:00', zone: 'Asia/Tokyo' });
  const app = await openChallenge({ device });
  const { text } = getStoredChallenge(app, '2027-01-09');
  await app.pressButton('Mark as done');
  await resumeAt(app, '2027-01-10T00:30');
  await app.pressButton('Mark as done');

  await resumeAt(app, '2027-01-09T18:00', 'America/Los_Angeles');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as done' })).toBeNull();
  expect(listXpAmounts(app)).toEqual([15, 15]);
});
