import { screen } from '@testing-library/react-native';

import {
  buildDoneChallenge,
  buildQuizHistory,
  buildScenarioHistory,
} from '../../../../test/activityRecords';
import { buildJournalEntry } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { listChallenges } from '../../../content/challenges';
import { getLesson } from '../../../content/lessons';
import { getTrack } from '../../../content/tracks';

const [{ id: challengeId, lessonId }] = listChallenges();
const track = getTrack(getLesson(lessonId).trackId);

async function openProgress(data = {}) {
  const app = await renderApp({ data });
  await app.openTab('Progress');
  return app;
}

function getSkillRow() {
  return screen.getByRole('button', { name: new RegExp(track.title) });
}

test('a skill shows its reply and answer counts', async () => {
  await openProgress({
    ...buildScenarioHistory({ lessonId, ratings: ['good', 'okay', 'weak'] }),
    ...buildQuizHistory({ lessonId, outcomes: [true, true, true, false] }),
  });
  expect(getSkillRow()).toHaveAccessibleName(/1 of 3 good replies 3 of 4 right answers/);
});

test('a reply without a rating is not counted', async () => {
  await openProgress(buildScenarioHistory({ lessonId, ratings: ['good', null] }));
  expect(getSkillRow()).toHaveAccessibleName(/1 of 1 good/);
});

test.each([
  { goodCount: 0, replyCount: 7, verdict: 'Too early to say' },
  { goodCount: 3, replyCount: 8, verdict: 'Worth more practice' },
  { goodCount: 4, replyCount: 8, verdict: 'Coming along' },
  { goodCount: 6, replyCount: 8, verdict: 'Going well' },
])(
  '$goodCount good replies of $replyCount read "$verdict"',
  async ({ goodCount, replyCount, verdict }) => {
    const ratings = Array(replyCount).fill('weak').fill('good', 0, goodCount);
    await openProgress(buildScenarioHistory({ lessonId, ratings }));
    expect(getSkillRow()).toHaveTextContent(verdict, { exact: false });
  },
);

test('real uses add journal techniques and done challenges', async () => {
  await openProgress({
    journalEntries: [buildJournalEntry({ date: '2027-01-04', techniqueLessonIds: [lessonId] })],
    challengeDays: [
      buildDoneChallenge({ date: '2027-01-05', challengeId }),
      buildDoneChallenge({ date: '2027-01-06', challengeId, done: false, doneAt: null }),
    ],
  });
  expect(getSkillRow()).toHaveAccessibleName(/2 real-life uses/);
});

test('a challenge and the reflection on it are one real use', async () => {
  await openProgress({
    journalEntries: [buildJournalEntry({ date: '2027-01-05', techniqueLessonIds: [lessonId] })],
    challengeDays: [buildDoneChallenge({ date: '2027-01-05', challengeId })],
  });
  expect(getSkillRow()).toHaveAccessibleName(/1 real-life use/);
});

test('activity from before the last 30 days is not counted', async () => {
  const at = '2026-12-09T23:59:00.000Z';
  await openProgress({
    ...buildScenarioHistory({ lessonId, at }),
    ...buildQuizHistory({ lessonId, at }),
    journalEntries: [buildJournalEntry({ date: '2026-12-09', techniqueLessonIds: [lessonId] })],
    challengeDays: [buildDoneChallenge({ date: '2026-12-09' })],
  });
  expect(screen.getByRole('button', { name: 'Try a scenario' })).toBeOnTheScreen();
});

test('content that this version lacks is not counted', async () => {
  await openProgress({
    ...buildScenarioHistory({ lessonId: 'removed-lesson' }),
    journalEntries: [buildJournalEntry({ techniqueLessonIds: ['removed-lesson'] })],
    challengeDays: [buildDoneChallenge({ challengeId: 'removed-challenge' })],
  });
  expect(screen.getByRole('button', { name: 'Try a scenario' })).toBeOnTheScreen();
});

test('pressing a skill opens its track', async () => {
  const app = await openProgress(buildScenarioHistory({ lessonId }));
  await app.pressButton(new RegExp(track.title));
  expect(screen.getByText(track.description)).toBeOnTheScreen();
});

test('the empty state leads to Practice', async () => {
  const app = await openProgress();
  await app.pressButton('Try a scenario');
  expect(screen.getByRole('button', { name: 'Practice' })).toBeSelected();
});

test('a checked prediction is a real use of Steady Nerves', async () => {
  await openProgress({
    challengeDays: [buildDoneChallenge({ challengeId, expectedComfort: 2, actualComfort: 3 })],
  });
  expect(screen.getByRole('button', { name: /Steady Nerves.*1 real-life use/ })).toBeOnTheScreen();
});
