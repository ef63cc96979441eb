import { screen } from '@testing-library/react-native';

import { buildFinishedAttempt } from '../../../../test/activityRecords';
import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildLessonProgress, buildXpEvent } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { touchChart } from '../../../../test/actions/touchChart';
import { findBadge, listBadges } from '../../../content/badges';
import { listScenarioSummaries } from '../../../content/scenarios';

async function openProgress(data = {}, options = {}) {
  const app = await renderApp({ data, ...options });
  await app.openTab('Progress');
  return app;
}

/** The tile or row whose label is `label`. */
function getLabelledGroup(label) {
  return screen.getByText(label).parent;
}

describe('totals', () => {
  test('the total XP is shown with its level', async () => {
    await openProgress({ xpEvents: [buildXpEvent({ amount: 1250 })] });
    expect(getLabelledGroup('Level 6')).toHaveTextContent(/1,250 XP/);
  });

  test('eight days, a gap and two days give a current streak of 2 and a longest of 8', async () => {
    await openProgress({
      milestones: { longestStreak: 8, highestLevel: 1 },
      xpEvents: ['2027-01-05', '2027-01-07', '2027-01-08'].map((localDate) =>
        buildXpEvent({ localDate }),
      ),
    });
    expect(getLabelledGroup('Current streak')).toHaveTextContent(/2 days/);
    expect(getLabelledGroup('Longest streak')).toHaveTextContent(/8 days/);
  });

  test('a lesson that this version lacks is not counted', async () => {
    await openProgress({ lessonProgress: buildLessonProgress(['warm-hello', 'removed-lesson']) });
    expect(getLabelledGroup('Lessons')).toHaveTextContent(/1\/40/);
  });

  test('only distinct scenarios that this version has are counted', async () => {
    const scenarioIds = ['coffee-queue', 'coffee-queue', 'removed-scenario'];
    await openProgress({ attempts: scenarioIds.map((id) => buildFinishedAttempt(id)) });
    expect(screen.getByText(`1/${listScenarioSummaries().length}`)).toBeOnTheScreen();
  });
});

describe('daily XP', () => {
  test('covers the 30 days that end today', async () => {
    await openProgress({
      xpEvents: [
        buildXpEvent({ localDate: '2026-12-09', amount: 99 }),
        buildXpEvent({ localDate: '2026-12-10', amount: 20 }),
        buildXpEvent({ localDate: '2027-01-08', amount: 15 }),
      ],
    });
    expect(screen.getByRole('figure')).toHaveAccessibleName(
      'Daily XP for the last 30 days: 35 XP on 2 days. Today: 15 XP. 10 Dec: 20 XP',
    );
  });

  test("shows a day's sum on touch", async () => {
    const xpEvents = [20, 5].map((amount) => buildXpEvent({ localDate: '2026-12-10', amount }));
    await openProgress({ xpEvents });
    await touchChart(0);
    expect(screen.getByText('10 Dec: 25 XP')).toBeOnTheScreen();
  });

  test('moves on a day when left open across midnight', async () => {
    const device = createTestDevice({ time: '2027-01-08T23:59' });
    const app = await openProgress(
      { xpEvents: [buildXpEvent({ localDate: '2027-01-08' })] },
      { device },
    );
    device.clock.setTime('2027-01-09T00:00');
    await app.advanceTime(15_000);
    expect(screen.getByRole('figure')).toHaveAccessibleName(/8 Jan: 5 XP$/);
  });

  test('ends on the local date after westward travel', async () => {
    const device = createTestDevice({ time: '2027-01-09T18:00', zone: 'America/Los_Angeles' });
    const xpEvents = ['2027-01-09', '2027-01-10'].map((localDate) => buildXpEvent({ localDate }));
    await openProgress({ xpEvents }, { device });
    expect(screen.getByRole('figure')).toHaveAccessibleName(/5 XP on 1 day. Today: 5 XP$/);
  });
});

describe('badges', () => {
  const weekBadge = findBadge('streak-seven');
  const sixDayRecord = { milestones: { longestStreak: 6, highestLevel: 1 } };

  function buildEarnedBadges(badgeIds) {
    return badgeIds.map((badgeId) => ({ badgeId, earnedAt: '2027-01-01T12:00:00.000Z' }));
  }

  test('a locked badge shows how far along it is', async () => {
    await openProgress(sixDayRecord);
    expect(
      screen.getByRole('button', { name: `${weekBadge.title} 6/7, locked` }),
    ).toBeOnTheScreen();
  });

  test('pressing a locked badge explains it', async () => {
    const app = await openProgress(sixDayRecord);
    await app.pressButton(new RegExp(weekBadge.title));
    expect(screen.getByText(weekBadge.description)).toBeOnTheScreen();
    expect(screen.getByText('Longest streak so far: 6 days')).toBeOnTheScreen();
  });

  test('an earned badge stays earned without the records that earned it', async () => {
    const app = await openProgress({ earnedBadges: buildEarnedBadges(['ten-reflections']) });
    await app.pressButton(`${findBadge('ten-reflections').title}, earned`);
    expect(screen.getByText('Earned, and yours to keep')).toBeOnTheScreen();
  });

  test('an earned badge that this version lacks is not counted', async () => {
    await openProgress({ earnedBadges: buildEarnedBadges(['first-lesson', 'removed-badge']) });
    expect(screen.getByText(`1 of ${listBadges().length} earned`)).toBeOnTheScreen();
  });

  test('a new learner first sees badges that take one step', async () => {
    await openProgress();
    expect(screen.getAllByRole('button', { name: /0\/1, locked$/ })).toHaveLength(6);
  });

  test('the collapsed grid stays full when every badge is earned', async () => {
    await openProgress({ earnedBadges: buildEarnedBadges(listBadges().map(({ id }) => id)) });
    expect(screen.getAllByRole('button', { name: /, earned$/ })).toHaveLength(6);
  });

  test('the grid expands to every badge', async () => {
    const app = await openProgress();
    await app.pressButton('Show all badges');
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(listBadges().length);
  });
});

test('a failed read offers a retry', async () => {
  const app = await renderApp();
  app.database.failNextRead();
  await app.openTab('Progress');
  await app.pressButton('Try again');
  expect(screen.getByText('Daily XP')).toBeOnTheScreen();
});

test('the gear opens Settings', async () => {
  const app = await openProgress();
  await app.pressButton('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
