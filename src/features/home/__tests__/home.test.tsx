import { screen } from '@testing-library/react-native';

import { buildDoneChallenge } from '../../../../test/activityRecords';
import { seedDatabase } from '../../../../test/createTestStore';
import { createTestDatabase } from '../../../../test/fakes/testDatabase';
import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildLessonProgress, buildProfile, buildXpEvent } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { findChallenge } from '../../../content/challenges';
import { listLessons, listTrackLessons } from '../../../content/lessons';

function getStoredChallenge(app, date) {
  const [row] = app.database.queryRows('SELECT challengeId FROM challenge_days WHERE date = ?', [
    date,
  ]);
  return findChallenge(row.challengeId);
}

function renderWithLessons(lessons) {
  return renderApp({ data: { lessonProgress: buildLessonProgress(lessons.map(({ id }) => id)) } });
}

test('the XP bar runs between the thresholds of the current level', async () => {
  await renderApp({ data: { xpEvents: [buildXpEvent({ amount: 625 })] } });
  expect(screen.getByText('625 / 800 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Progress to level 5')).toHaveAccessibilityValue({ now: 50 });
});

test('only the three most recent badges are shown', async () => {
  const earnedBadges = ['first-lesson', 'streak-three', 'first-scenario', 'streak-seven'].map(
    (badgeId, index) => ({ badgeId, earnedAt: `2027-01-0${index + 1}T12:00:00.000Z` }),
  );
  await renderApp({ data: { earnedBadges } });
  expect(screen.getByText('Three in a row')).toBeOnTheScreen();
  expect(screen.queryByText('First lesson')).toBeNull();
});

describe('continue lesson', () => {
  test('follows the track studied last', async () => {
    await renderWithLessons(listTrackLessons('making-friends').slice(0, 2));
    expect(screen.getByText('Making Friends · 3 of 5')).toBeOnTheScreen();
  });

  test("follows the goal's order once that track is complete", async () => {
    await renderWithLessons(listTrackLessons('first-words'));
    expect(screen.getByText('Asking and Listening · 1 of 5')).toBeOnTheScreen();
  });

  test('becomes a review once every lesson is complete', async () => {
    await renderWithLessons(listLessons());
    expect(screen.getByText('Review a lesson')).toBeOnTheScreen();
  });
});

describe("today's challenge", () => {
  test('starts as the gentler version for the anxiety goal', async () => {
    const app = await renderApp({ data: { profile: buildProfile({ goal: 'anxiety' }) } });
    expect(screen.getByText(getStoredChallenge(app, '2027-01-08').gentler)).toBeOnTheScreen();
  });

  test('asks how it went while a prediction is waiting', async () => {
    const day = buildDoneChallenge({
      date: '2027-01-08',
      done: false,
      doneAt: null,
      expectedComfort: 2,
    });
    await renderApp({ data: { challengeDays: [day] } });
    expect(screen.getByRole('button', { name: 'How did it go?' })).toBeOnTheScreen();
  });

  test('changes when the app is left open across midnight', async () => {
    const app = await renderApp({ device: createTestDevice({ time: '2027-01-08T23:59' }) });
    app.device.clock.setTime('2027-01-09T00:00');
    await app.advanceTime(15_000);
    expect(screen.getByText(getStoredChallenge(app, '2027-01-09').text)).toBeOnTheScreen();
  });

  test('offers a retry when the pick cannot be stored', async () => {
    const database = createTestDatabase();
    await seedDatabase(database, {});
    database.failNextWrite();
    const app = await renderApp({ data: null, database });
    await app.pressButton('Try again');
    expect(screen.getByText(getStoredChallenge(app, '2027-01-08').text)).toBeOnTheScreen();
  });
});

test('the streak is recalculated on resuming the next morning', async () => {
  const app = await renderApp({
    device: createTestDevice({ time: '2027-01-08T23:50' }),
    data: { xpEvents: [buildXpEvent({ localDate: '2027-01-07' })] },
  });
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
  await app.setAppState('background');
  app.device.clock.setTime('2027-01-09T07:00');
  await app.setAppState('active');
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});
