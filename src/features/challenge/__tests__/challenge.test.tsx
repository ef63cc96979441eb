import { screen } from '@testing-library/react-native';

import { buildDoneChallenge } from '../../../../test/activityRecords';
import { pressTwice } from '../../../../test/actions/pressTwice';
import { buildLessonProgress, buildProfile } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { getLesson, listLessons } from '../../../content/lessons';
import { AUTOSAVE_DELAY_MS } from '../../../lib/autosave';
import {
  ACTUAL_LABEL,
  chooseComfort,
  EXPECTED_LABEL,
  FEAR_LABEL,
  getStoredChallenge,
  getStoredDay,
  listXpAmounts,
  NOTE_LABEL,
  openChallenge,
} from './challengeHelpers';

async function openDoneChallenge(fields) {
  const challengeDays = [buildDoneChallenge({ date: '2027-01-08', ...fields })];
  const app = await renderApp({ data: { challengeDays } });
  await app.pressButton('See how it went');
  return app;
}

test('the task links to its lesson', async () => {
  const lessonProgress = buildLessonProgress(listLessons().map(({ id }) => id));
  const app = await openChallenge({ data: { lessonProgress } });
  await app.pressButton(/The lesson behind it/);
  const lesson = getLesson(getStoredChallenge(app).lessonId);
  expect(screen.getByText(lesson.cards[0].title)).toBeOnTheScreen();
});

describe('marking it done', () => {
  test('takes one tap and earns 15 XP', async () => {
    const app = await openChallenge();
    await app.pressButton('Mark as done');
    expect(screen.getByText('Challenge done. +15 XP')).toBeOnTheScreen();
    await app.pressButton('Go back');
    expect(screen.getByText('15 / 50 XP')).toBeOnTheScreen();
  });

  test('with a double tap pays once', async () => {
    const app = await openChallenge();
    await pressTwice(app, 'Mark as done');
    expect(listXpAmounts(app)).toEqual([15]);
  });

  test('after a failure keeps the note, and the retry pays once', async () => {
    const app = await openChallenge();
    await app.fillInput(NOTE_LABEL, 'She smiled.');
    app.database.failNextStatement((sql) => sql.includes('INTO xp_events'));
    await app.pressButton('Mark as done');
    expect(getStoredDay(app).done).toBe(0);
    await app.pressButton('Retry');
    expect(getStoredDay(app)).toMatchObject({ done: 1, note: 'She smiled.' });
    expect(listXpAmounts(app)).toEqual([15]);
  });

  test('is refused while the note is too long', async () => {
    const app = await openChallenge();
    await app.fillInput(NOTE_LABEL, 'x'.repeat(2001));
    await app.pressButton('Mark as done');
    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(getStoredDay(app).done).toBe(0);
  });
});

describe('the gentler version', () => {
  test('starts switched on for the anxiety goal', async () => {
    await openChallenge({ data: { profile: buildProfile({ goal: 'anxiety' }) } });
    expect(screen.getByRole('switch', { name: 'Gentler version' })).toBeChecked();
  });

  test('replaces the task here and on Home', async () => {
    const app = await openChallenge();
    await app.pressRole('switch', 'Gentler version');
    expect(screen.getByText(getStoredChallenge(app).gentler)).toBeOnTheScreen();
    await app.pressButton('Go back');
    expect(screen.getByText(getStoredChallenge(app).gentler)).toBeOnTheScreen();
  });

  test('earns the same XP', async () => {
    const app = await openChallenge();
    await app.pressRole('switch', 'Gentler version');
    await app.pressButton('Mark as done');
    expect(listXpAmounts(app)).toEqual([15]);
  });
});

describe('input before it is done', () => {
  test('expected comfort is stored at once', async () => {
    const app = await openChallenge();
    await chooseComfort(app, EXPECTED_LABEL, 2);
    expect(getStoredDay(app).expectedComfort).toBe(2);
  });

  test('a rating is cleared by pressing it again', async () => {
    const app = await openChallenge();
    await chooseComfort(app, ACTUAL_LABEL, 2);
    await chooseComfort(app, ACTUAL_LABEL, 2);
    expect(getStoredDay(app).actualComfort).toBeNull();
  });

  test('the fear survives a killed app', async () => {
    const app = await openChallenge();
    await app.fillInput(FEAR_LABEL, 'I will freeze.');
    await app.advanceTime(AUTOSAVE_DELAY_MS);
    await app.restartApp();
    await app.pressButton('Take it on');
    expect(screen.getByLabelText(FEAR_LABEL)).toHaveDisplayValue('I will freeze.');
  });

  test.each([FEAR_LABEL, NOTE_LABEL])('"%s" comes back exactly after leaving', async (label) => {
    const text = `"It's" 100% <b>'); -- 👩🏽‍🚀\nمرحبا`;
    const app = await openChallenge();
    await app.fillInput(label, text);
    await app.pressButton('Go back');
    await app.pressButton('Take it on');
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test('leaving with a text that is too long to store asks first', async () => {
    const app = await openChallenge();
    await app.fillInput(NOTE_LABEL, 'x'.repeat(2001));
    await app.pressButton('Go back');
    expect(screen.getByText(/too long to keep/)).toBeOnTheScreen();
  });

  test('a failed write can be retried', async () => {
    const app = await openChallenge();
    app.database.failNextWrite();
    await chooseComfort(app, EXPECTED_LABEL, 2);
    await app.pressButton('Retry');
    expect(getStoredDay(app).expectedComfort).toBe(2);
  });
});

describe('the result', () => {
  test.each([
    [4, 'It felt better than you expected'],
    [3, 'It felt as you expected'],
    [1, 'It felt harder than you expected'],
    [null, "That's today's challenge done"],
  ])('for expected comfort 3 and actual comfort %s says "%s"', async (actualComfort, headline) => {
    await openDoneChallenge({ expectedComfort: 3, actualComfort });
    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  test('shows expected beside actual comfort', async () => {
    await openDoneChallenge({ expectedComfort: 2, actualComfort: 4 });
    expect(screen.getByLabelText('Expected: 2, Uneasy')).toBeOnTheScreen();
    expect(screen.getByLabelText('Actual: 4, Comfortable')).toBeOnTheScreen();
  });

  test('recalls the fear', async () => {
    await openDoneChallenge({ fear: 'I will freeze.' });
    expect(screen.getByText('I will freeze.')).toBeOnTheScreen();
  });

  test('opens for a challenge that this version lacks', async () => {
    await openDoneChallenge({ challengeId: 'removed' });
    expect(screen.getByText(/another version of Thaw/)).toBeOnTheScreen();
  });
});

describe('"Reflect on this"', () => {
  test('opens an entry with the task, note, comfort and technique', async () => {
    const app = await openDoneChallenge({ note: 'She smiled.', actualComfort: 4 });
    const { text, lessonId } = getStoredChallenge(app);
    await app.pressButton('Reflect on this');
    expect(screen.getByLabelText('What went well').props.value).toContain(`${text}\nShe smiled.`);
    expect(screen.getByRole('radio', { name: '4, Comfortable' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: getLesson(lessonId).title })).toBeChecked();
  });

  test('files the note of an uneasy day under what to improve', async () => {
    const app = await openDoneChallenge({ note: 'I froze.', actualComfort: 1 });
    await app.pressButton('Reflect on this');
    expect(screen.getByLabelText('What to improve')).toHaveDisplayValue('I froze.');
    expect(screen.getByLabelText('What went well').props.value).not.toContain('I froze.');
  });

  test('stays within the limit for a note of 2,000 characters', async () => {
    const app = await openDoneChallenge({ note: 'x'.repeat(2000) });
    await app.pressButton('Reflect on this');
    expect(screen.getByLabelText('What went well')).toHaveDisplayValue('x'.repeat(2000));
  });
});
