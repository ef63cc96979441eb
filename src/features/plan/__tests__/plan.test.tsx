import { screen, within } from '@testing-library/react-native';

import {
  buildFinishedAttempt,
  buildQuizHistory,
  buildDueCards,
  buildScenarioHistory,
} from '../../../../test/activityRecords';
import { createTestDatabase } from '../../../../test/fakes/testDatabase';
import { createTestDevice } from '../../../../test/fakes/testDevice';
import { buildJournalEntry, buildLessonProgress, buildProfile } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { getLesson, listLessons, listTrackLessons } from '../../../content/lessons';
import { listScenarioSummaries } from '../../../content/scenarios';
import { getTrack } from '../../../content/tracks';

const lessonProgress = buildLessonProgress(listTrackLessons('first-words').map(({ id }) => id));
const hardPartyEntries = [
  buildJournalEntry({ setting: 'party', comfort: 1 }),
  buildJournalEntry({ setting: 'work', comfort: 4 }),
  buildJournalEntry({ setting: 'work', comfort: 4 }),
];

function getPlanCard() {
  return screen.getByRole('heading', { name: 'Also for today' }).parent;
}

function findSuggestedScenario() {
  return listScenarioSummaries().find(({ title }) => within(getPlanCard()).queryByText(title));
}

test.each([
  ['anxiety', /An easy chat/],
  ['preparation', /Prepare some topics/],
  ['networking', /your goal: networking/],
  ['friends', /your goal: new friends/],
  ['general', /everyday talk/],
])('day one starts from the %s goal', async (goal, expectedText) => {
  await renderApp({ data: { profile: buildProfile({ goal }) } });
  expect(within(getPlanCard()).getAllByRole('button')[0]).toHaveTextContent(expectedText);
});

test('completing a lesson brings a scenario that practises it', async () => {
  const lesson = getLesson('warm-hello');
  const app = await renderApp({ data: { journalEntries: hardPartyEntries } });
  await app.pressButton(new RegExp(lesson.title));
  for (let index = 1; index < lesson.cards.length; index += 1) await app.pressButton('Next');
  await app.pressButton('Complete lesson');
  await app.openTab('Home');
  expect(screen.getByText(`Practises your latest lesson, “${lesson.title}”`)).toBeOnTheScreen();
});

describe('due reviews', () => {
  test.each([
    [1, 'Review 1 question'],
    [4, 'Review 4 questions'],
    [12, 'Review 5 questions'],
  ])('%i due read "%s"', async (cardCount, title) => {
    await renderApp({ data: { lessonProgress, reviewCards: buildDueCards(cardCount) } });
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('wait for the next local day after a quiz', async () => {
    const device = createTestDevice({ time: '2027-01-08T23:59', zone: 'Asia/Tokyo' });
    const morningQuiz = buildQuizHistory({ at: '2027-01-07T15:01:00.000Z' });
    const data = { lessonProgress, reviewCards: buildDueCards(2), ...morningQuiz };
    const app = await renderApp({ data, device });
    expect(screen.queryByText('Review 2 questions')).toBeNull();
    device.clock.setTime('2027-01-09T00:00');
    await app.advanceTime(15_000);
    expect(screen.getByText('Review 2 questions')).toBeOnTheScreen();
  });
});

test('the weakest skill is named with its counts', async () => {
  const ratings = Array(8).fill('okay').fill('good', 0, 3);
  await renderApp({ data: buildScenarioHistory({ lessonId: 'warm-hello', ratings }) });
  const reason = `Room to grow in ${getTrack('first-words').title}: 3 of 8 went well`;
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

describe('hardest setting', () => {
  test('brings a scenario in that setting', async () => {
    await renderApp({ data: { journalEntries: hardPartyEntries } });
    expect(getPlanCard()).toHaveTextContent(/Parties feel hardest in your journal/);
    expect(findSuggestedScenario().setting).toBe('party');
  });

  test('is dropped once it has been rehearsed today', async () => {
    const rehearsal = buildScenarioHistory({
      scenarioId: 'housewarming-kitchen',
      at: '2027-01-08T09:00:00.000Z',
    });
    await renderApp({ data: { journalEntries: hardPartyEntries, ...rehearsal } });
    expect(getPlanCard()).not.toHaveTextContent(/feel hardest/);
  });
});

test('there are two suggestions when every lesson and scenario is finished', async () => {
  await renderApp({
    data: {
      lessonProgress: buildLessonProgress(listLessons().map(({ id }) => id)),
      attempts: listScenarioSummaries().map(({ id }) => buildFinishedAttempt(id)),
    },
  });
  expect(within(getPlanCard()).getAllByRole('button')).toHaveLength(2);
});

test('pressing a suggested scenario opens it', async () => {
  const app = await renderApp();
  const { title } = findSuggestedScenario();
  await app.pressButton(new RegExp(title));
  expect(screen.getByTestId('screen-title')).toHaveTextContent(title);
});

test.each([
  ['Review 1 question', 'Quiz', { lessonProgress, reviewCards: buildDueCards(1) }],
  ['Prepare some topics', 'Topics', { profile: buildProfile({ goal: 'preparation' }) }],
  ['Play Open or Closed', 'Open or Closed', {}],
])('pressing "%s" opens %s', async (title, screenTitle, data) => {
  const app = await renderApp({ data });
  await app.pressButton(new RegExp(title));
  expect(screen.getByTestId('screen-title')).toHaveTextContent(screenTitle);
});

test('a failed read hides the card and leaves the rest of Home', async () => {
  const database = createTestDatabase();
  database.failNextStatement((sql) => sql.includes('todayActivities'));
  await renderApp({ database });
  expect(screen.queryByText('Also for today')).toBeNull();
  expect(screen.getByText('Continue lesson')).toBeOnTheScreen();
});

test('a learner who has finished no scenario is offered a beginner one after any lesson', async () => {
  const beginnerLessonIds = listScenarioSummaries()
    .filter(({ difficulty }) => difficulty === 'beginner')
    .flatMap(({ lessonIds }) => lessonIds);
  const lesson = listLessons().find(({ id }) => !beginnerLessonIds.includes(id));
  await renderApp({ data: { lessonProgress: buildLessonProgress([lesson.id]) } });
  expect(findSuggestedScenario().difficulty).toBe('beginner');
});
