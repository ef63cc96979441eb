import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildJournalEntry, buildLessonProgress } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { touchChart } from '../../../../test/actions/touchChart';
import { getLesson, listLessons } from '../../../content/lessons';
import { suggestLesson } from '../../../rules/insights';

async function openInsights(entries, { data, ...options } = {}) {
  const journalEntries = entries.map((fields) => buildJournalEntry(fields));
  const app = await renderApp({ data: { journalEntries, ...data }, ...options });
  await app.openTab('Journal');
  await app.pressButton('Insights');
  return app;
}

/** Entry fields from comfort ratings keyed by the value of `field`. */
function listEntries(field, ratingsByValue) {
  return Object.entries(ratingsByValue).flatMap(([value, ratings]) =>
    ratings.map((comfort) => ({ [field]: value, comfort })),
  );
}

describe('with two entries', () => {
  test('the threshold message replaces the chart', async () => {
    await openInsights([{}, {}]);
    expect(screen.getByText('Add 3 reflections to see insights')).toBeOnTheScreen();
    expect(screen.queryByRole('figure')).toBeNull();
  });

  test('a button opens the editor', async () => {
    const app = await openInsights([{}, {}]);
    await app.pressButton('Add a reflection');
    expect(await screen.findByLabelText('What went well')).toBeOnTheScreen();
  });
});

describe('comfort by week', () => {
  test('weeks start on Monday and follow the entry date in any zone', async () => {
    const entries = listEntries('date', {
      '2026-12-28': [1],
      '2027-01-03': [2],
      '2027-01-04': [4],
    });
    await openInsights(entries, { device: createTestDevice({ zone: 'America/Los_Angeles' }) });
    expect(screen.getByRole('figure')).toHaveAccessibleName(
      'Average comfort by week, from 1 to 5. ' +
        'Week of 28 Dec: 1.5 over 2 reflections. This week: 4.0 over 1 reflection',
    );
  });

  test('a week without entries is a gap', async () => {
    await openInsights(listEntries('date', { '2026-12-21': [2, 3], '2027-01-04': [4] }));
    await touchChart(0.5);
    expect(screen.getByText('Week of 28 Dec: no reflections')).toBeOnTheScreen();
  });

  test('the chart covers the 12 weeks that end with the newest entry', async () => {
    await openInsights(
      listEntries('date', { '2026-03-01': [1], '2026-03-02': [2], '2026-05-24': [5] }),
    );
    expect(screen.getByRole('figure')).toHaveAccessibleName(
      /to 5\. Week of 2 Mar: 2\.0 .* Week of 18 May: 5\.0 over 1 reflection$/,
    );
  });

  test('a single week shows its average instead of a trend', async () => {
    await openInsights(listEntries('date', { '2027-01-05': [2, 3, 3] }));
    expect(screen.getByText('Average 2.7')).toBeOnTheScreen();
  });

  test('a fall is reported as a fall', async () => {
    await openInsights(listEntries('date', { '2026-12-28': [4, 5], '2027-01-04': [2] }));
    expect(screen.getByText('4.5 to 2.0')).toBeOnTheScreen();
  });
});

test('techniques are ordered by use, without those that this version lacks', async () => {
  await openInsights([
    { techniqueLessonIds: ['warm-hello', 'removed-lesson'] },
    { techniqueLessonIds: ['warm-hello', 'join-a-group'] },
    {},
  ]);
  const tags = screen.getAllByRole('img', { name: /, in \d+ reflection/ });
  expect(tags).toHaveLength(2);
  expect(tags[0]).toHaveTextContent(`${getLesson('warm-hello').title} · 2`);
});

describe('lowest setting', () => {
  test.each([
    [{ party: [2, 2], work: [4] }, 'Parties feel hardest'],
    [{ work: [2], party: [1, 3], date: [5] }, 'Parties feel hardest'],
    [{ party: [1, 2, 2] }, 'Only parties so far'],
    [{ party: [3, 4], work: [5] }, 'Parties rate lowest, but still feel all right'],
    [{ party: [2, 2], work: [2] }, 'Parties feel the same as the rest'],
  ])('%j reads "%s"', async (ratingsBySetting, title) => {
    await openInsights(listEntries('setting', ratingsBySetting));
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('shows its average and entry count', async () => {
    await openInsights(listEntries('setting', { party: [2], work: [4, 4] }));
    expect(screen.getByText('Comfort 2.0 over 1 reflection')).toBeOnTheScreen();
  });

  test('comes from the latest 100 entries, and says so', async () => {
    const recentEntries = listEntries('setting', { party: [2], work: Array(99).fill(4) });
    await openInsights([...recentEntries, { date: '2020-01-01', setting: 'date', comfort: 1 }]);
    expect(screen.getByText('Parties feel hardest')).toBeOnTheScreen();
    expect(screen.getByText(/your latest 100 reflections/)).toBeOnTheScreen();
  });
});

describe('suggested lesson', () => {
  const entries = listEntries('setting', { party: [2], work: [4, 4] });

  test('opens when pressed', async () => {
    const app = await openInsights(entries);
    await app.pressButton(/Suggested lesson: helps with parties/);
    const { lesson } = suggestLesson('party', 'general', []);
    expect(screen.getByTestId('screen-title')).toHaveTextContent(lesson.title);
  });

  test('is a lesson to read again once every lesson is complete', async () => {
    const lessonProgress = buildLessonProgress(listLessons().map(({ id }) => id));
    await openInsights(entries, { data: { lessonProgress } });
    expect(screen.getByText('Read it again: helps with parties')).toBeOnTheScreen();
  });
});

test('a failed read offers a retry', async () => {
  const app = await renderApp();
  await app.openTab('Journal');
  app.database.failNextRead();
  await app.pressButton('Insights');
  await app.pressButton('Try again');
  expect(screen.getByText('Add 3 reflections to see insights')).toBeOnTheScreen();
});
