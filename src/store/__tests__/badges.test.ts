import { randomUUID } from 'node:crypto';

import { createTestStore } from '../../../test/createTestStore';
import { buildJournalEntry, buildLessonProgress, buildXpEvent } from '../../../test/records';
import { listLessons } from '../../content/lessons';
import { listScenarioSummaries } from '../../content/scenarios';
import { addDays } from '../../lib/dates';
import { commitAction } from '../commitAction';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';
const scenarios = listScenarioSummaries();
const advancedScenario = scenarios.find(({ difficulty }) => difficulty === 'advanced');

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

function buildFinishedAttempt(scenario, score = 0) {
  return {
    id: randomUUID(),
    scenarioId: scenario.id,
    mode: 'tap',
    score,
    maxScore: 60,
    startedAt: TIMESTAMP,
    finishedAt: TIMESTAMP,
    status: 'finished',
    currentNodeId: 'end',
  };
}

const buildLessons = (count) => ({
  lessonProgress: buildLessonProgress(
    listLessons()
      .slice(0, count)
      .map(({ id }) => id),
  ),
});
const buildStreak = (count) => ({
  xpEvents: buildList(count, (index) => buildXpEvent({ localDate: addDays('2027-01-08', -index) })),
});
const buildEntries = (count) => ({ journalEntries: buildList(count, () => buildJournalEntry()) });
const buildScenarios = (count) => ({
  attempts: buildList(count, (index) => buildFinishedAttempt(scenarios[index])),
});
const buildAdvancedScore = (score) => ({
  attempts: [buildFinishedAttempt(advancedScenario, score)],
});
const buildResult = (kind, total) => (correct) => ({
  quizResults: [{ id: randomUUID(), kind, correct, total, at: TIMESTAMP }],
});

async function listEarnedBadgeIds(data) {
  const { store } = await createTestStore({ data });
  await store.dispatch(commitAction(async () => undefined));
  return store.getState().progress.earnedBadges.map(({ badgeId }) => badgeId);
}

test.each([
  ['first-lesson', 1, buildLessons],
  ['whole-track', 5, buildLessons],
  ['all-forty', 40, buildLessons],
  ['streak-three', 3, buildStreak],
  ['streak-seven', 7, buildStreak],
  ['streak-thirty', 30, buildStreak],
  ['five-scenarios', 5, buildScenarios],
  ['advanced-eighty', 48, buildAdvancedScore],
  ['ten-reflections', 10, buildEntries],
  ['perfect-quiz', 5, buildResult('quiz', 5)],
  ['game-fifteen', 15, buildResult('open_closed', 20)],
])('%s is earned at %i and not before', async (badgeId, threshold, buildData) => {
  expect(await listEarnedBadgeIds(buildData(threshold - 1))).not.toContain(badgeId);
  expect(await listEarnedBadgeIds(buildData(threshold))).toContain(badgeId);
});

test('five attempts at one scenario do not count as five scenarios', async () => {
  const attempts = buildList(5, () => buildFinishedAttempt(scenarios[0]));
  expect(await listEarnedBadgeIds({ attempts })).not.toContain('five-scenarios');
});

test('a full score in a beginner scenario does not earn the advanced badge', async () => {
  const attempts = [buildFinishedAttempt(scenarios[0], 60)];
  expect(await listEarnedBadgeIds({ attempts })).not.toContain('advanced-eighty');
});
