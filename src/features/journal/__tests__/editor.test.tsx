import { fireEvent, screen } from '@testing-library/react-native';

import { pressTwice } from '../../../../test/actions/pressTwice';
import { buildLessonProgress, buildXpEvent } from '../../../../test/records';
import { getLesson, listTrackLessons } from '../../../content/lessons';
import { getTrack } from '../../../content/tracks';
import {
  addEntry,
  EMPTY_MESSAGE,
  fillRequiredFields,
  listStoredEntries,
  listXpEvents,
  openJournal,
  openNewEntry,
  openSavedEntry,
} from './journalHelpers';

const TEXT_LABELS = ['What went well', 'What to improve', 'Who (optional)'];
const MISSING_TEXT_ERROR = /^Write a few words/;

const setDate = (date) => fireEvent.changeText(screen.getByLabelText('When was it?'), date);

test('the date defaults to today', async () => {
  await openNewEntry();
  expect(screen.getByLabelText('When was it?')).toHaveDisplayValue('2027-01-08');
});

test('every field is stored', async () => {
  const app = await openNewEntry();
  await app.pressRole('radio', '4, Comfortable');
  await app.fillInput('What went well', 'I listened.');
  await app.fillInput('What to improve', 'Slow down.');
  await app.pressRole('radio', 'Party');
  await setDate('2027-01-05');
  await app.fillInput('Who (optional)', 'Priya');
  await app.pressButton('Save');
  expect(listStoredEntries(app)).toMatchObject([
    {
      comfort: 4,
      wentWell: 'I listened.',
      improve: 'Slow down.',
      setting: 'party',
      date: '2027-01-05',
      who: 'Priya',
    },
  ]);
});

test.each(TEXT_LABELS)('special characters in "%s" come back exactly', async (label) => {
  const text = `"It's" 100% a_b \\ <b>&amp;</b>'); DROP TABLE journal_entries; -- 👩🏽‍🚀 e\u0301 مرحبا שלום`;
  const app = await openSavedEntry();
  await app.fillInput(label, text);
  await app.pressButton('Save');
  await app.pressButton(/DROP TABLE/);
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('a failed read of the entry can be retried', async () => {
  const app = await openSavedEntry();
  await app.pressButton('Close');
  app.database.failNextRead();
  await app.pressButton(/Saved text/);
  await app.pressButton('Try again');
  expect(screen.getByLabelText('What went well')).toHaveDisplayValue('Saved text');
});

describe('validation', () => {
  test('a missing field is not reported before Save', async () => {
    const app = await openNewEntry();
    await app.fillInput('Who (optional)', 'Priya');
    expect(screen.queryByText(MISSING_TEXT_ERROR)).toBeNull();
  });

  test('a blank form is refused with a message for each required field', async () => {
    const app = await openNewEntry();
    await app.pressButton('Save');
    expect(screen.getByText(MISSING_TEXT_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('Choose the face that is closest.')).toBeOnTheScreen();
    expect(listStoredEntries(app)).toEqual([]);
  });

  test('typing what to improve clears the missing-text error', async () => {
    const app = await openNewEntry();
    await app.pressButton('Save');
    await app.fillInput('What to improve', 'Slow down.');
    expect(screen.queryByText(MISSING_TEXT_ERROR)).toBeNull();
  });

  test('a future date is refused', async () => {
    const app = await openNewEntry();
    await fillRequiredFields(app);
    await setDate('2027-01-09');
    await app.pressButton('Save');
    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  test('an entry dated tomorrow after westward travel can be edited', async () => {
    const app = await openSavedEntry({ date: '2027-01-09' });
    await app.fillInput('What went well', 'Edited');
    await app.pressButton('Save');
    expect(listStoredEntries(app)).toMatchObject([{ date: '2027-01-09', wentWell: 'Edited' }]);
  });

  test.each(TEXT_LABELS)('2,001 characters in "%s" are reported and kept', async (label) => {
    const app = await openNewEntry();
    await app.fillInput(label, '🙂'.repeat(2001));
    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('🙂'.repeat(2001));
  });
});

describe('techniques', () => {
  const getStoredIds = (app) => JSON.parse(listStoredEntries(app)[0].techniqueLessonIds);
  const lessonProgress = buildLessonProgress(['warm-hello']);

  test('any lesson can be chosen through its track', async () => {
    const lesson = listTrackLessons('making-friends').at(-1);
    const app = await openSavedEntry();
    await app.pressButton('Choose techniques');
    await app.pressButton(new RegExp(getTrack('making-friends').title));
    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    await app.pressRole('checkbox', lesson.title);
    await app.pressButton('Done');
    await app.pressButton('Save');
    expect(getStoredIds(app)).toEqual([lesson.id]);
  });

  test('a chosen technique can be removed', async () => {
    const app = await openSavedEntry({ techniqueLessonIds: ['warm-hello'] });
    await app.pressRole('checkbox', getLesson('warm-hello').title);
    await app.pressButton('Save');
    expect(getStoredIds(app)).toEqual([]);
  });

  test('an id that this version lacks survives an edit', async () => {
    const app = await openSavedEntry({ techniqueLessonIds: ['removed'] }, { lessonProgress });
    await app.pressRole('checkbox', getLesson('warm-hello').title);
    await app.pressButton('Save');
    expect(getStoredIds(app)).toEqual(['removed', 'warm-hello']);
  });
});

describe('saving', () => {
  test('a new entry reports its XP', async () => {
    const app = await openJournal();
    await addEntry(app, 'First');
    expect(screen.getByText('Reflection saved. +10 XP')).toBeOnTheScreen();
  });

  test('the third entry of a day says why it earns nothing', async () => {
    const app = await openJournal();
    for (const text of ['First', 'Second', 'Third']) await addEntry(app, text);
    expect(screen.getByText(/Two a day earn XP/)).toBeOnTheScreen();
    expect(listXpEvents(app)).toHaveLength(2);
  });

  test('an edit earns nothing and names what would', async () => {
    const app = await openSavedEntry();
    await app.pressButton('Save');
    expect(screen.getByText(/Edits earn no XP, but a new reflection does/)).toBeOnTheScreen();
    expect(listXpEvents(app)).toEqual([]);
  });

  test('a backdated entry earns XP on the day of writing', async () => {
    const app = await openNewEntry();
    await fillRequiredFields(app);
    await setDate('2027-01-07');
    await app.pressButton('Save');
    expect(listXpEvents(app)).toEqual([{ amount: 10, localDate: '2027-01-08' }]);
  });

  test('a double tap saves once', async () => {
    const app = await openNewEntry();
    await fillRequiredFields(app);
    await pressTwice(app, 'Save');
    expect(listStoredEntries(app)).toHaveLength(1);
    expect(screen.getByText('Reflection saved. +10 XP')).toBeOnTheScreen();
  });

  test('a failed save keeps the input, and its retry saves and pays once', async () => {
    const app = await openNewEntry();
    await fillRequiredFields(app, 'Kept');
    app.database.failNextStatement((sql) => sql.includes('INTO xp_events'));
    await app.pressButton('Save');
    expect(listStoredEntries(app)).toEqual([]);
    await app.pressButton('Retry');
    expect(listStoredEntries(app)).toMatchObject([{ wentWell: 'Kept' }]);
    expect(listXpEvents(app)).toHaveLength(1);
  });

  test('a failed edit can be retried', async () => {
    const app = await openSavedEntry();
    await app.fillInput('What went well', 'Edited');
    app.database.failNextStatement((sql) => sql.includes('INTO journal_entries'));
    await app.pressButton('Save');
    await app.pressButton('Retry');
    expect(listStoredEntries(app)).toMatchObject([{ wentWell: 'Edited' }]);
  });
});

describe('deleting', () => {
  async function deleteOpenEntry(app) {
    await app.pressButton('Delete reflection');
    await app.pressButton('Delete');
  }

  test('cancelling the confirmation keeps the entry', async () => {
    const app = await openSavedEntry();
    await app.pressButton('Delete reflection');
    await app.pressButton('Cancel');
    expect(listStoredEntries(app)).toHaveLength(1);
  });

  test('an entry written today loses its XP', async () => {
    const app = await openJournal();
    await addEntry(app, 'Written today');
    await app.pressButton(/Written today/);
    await deleteOpenEntry(app);
    expect(screen.getByText('Reflection deleted, along with its 10 XP.')).toBeOnTheScreen();
    expect(listXpEvents(app)).toEqual([]);
  });

  test('an entry written today no longer counts towards the cap', async () => {
    const app = await openJournal();
    for (const text of ['Entry one', 'Entry two']) await addEntry(app, text);
    await app.pressButton(/Entry one/);
    await deleteOpenEntry(app);
    await addEntry(app, 'Entry three');
    expect(screen.getByText('Reflection saved. +10 XP')).toBeOnTheScreen();
  });

  test('an entry written on an earlier day keeps its XP', async () => {
    const xpEvents = [buildXpEvent({ source: 'journal', refId: 'entry', localDate: '2027-01-07' })];
    const app = await openSavedEntry({ id: 'entry' }, { xpEvents });
    await deleteOpenEntry(app);
    expect(listStoredEntries(app)).toEqual([]);
    expect(listXpEvents(app)).toHaveLength(1);
  });

  test('a failed deletion can be retried', async () => {
    const app = await openSavedEntry();
    app.database.failNextWrite();
    await deleteOpenEntry(app);
    await app.pressButton('Retry');
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});
