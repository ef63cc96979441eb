import { generateSampleLearner } from '../../dev/samples/generateSampleLearner';
import { getLesson } from '../../src/content/lessons';
import { listTracks } from '../../src/content/tracks';
import { serializeBackup } from '../../src/rules/backup/format';
import { parseBackup } from '../../src/rules/backup/parseBackup';

const TODAY = '2027-01-08';

test('the decade sample has 20,000 XP events, 5,000 entries and 3,000 attempts', () => {
  const { xpEvents, journalEntries, attempts } = generateSampleLearner('decade', TODAY);
  expect(xpEvents.length).toBeGreaterThanOrEqual(20_000);
  expect(journalEntries.length).toBeGreaterThanOrEqual(5000);
  expect(attempts.length).toBeGreaterThanOrEqual(3000);
});

test("the graduate's quiz answers cover every track", () => {
  const { quizAnswers } = generateSampleLearner('graduate', TODAY);
  const trackIds = new Set(quizAnswers.map(({ lessonId }) => getLesson(lessonId).trackId));
  expect(trackIds).toEqual(new Set(listTracks().map(({ id }) => id)));
});

test.each(['regular', 'graduate'])('only some review cards of the %s sample are due', (name) => {
  const { reviewCards } = generateSampleLearner(name, TODAY);
  const dueCount = reviewCards.filter(({ dueDate }) => dueDate <= TODAY).length;
  expect(dueCount).toBeGreaterThan(0);
  expect(dueCount).toBeLessThan(reviewCards.length);
});

test.each(['regular', 'graduate'])('the %s sample is a valid export', (name) => {
  const data = generateSampleLearner(name, TODAY);
  const fileText = serializeBackup({ exportedAt: `${TODAY}T10:00:00.000Z`, data });
  expect(parseBackup(fileText).isValid).toBe(true);
});
