import * as fc from 'fast-check';

import { createTestStore } from '../../../test/createTestStore';
import { buildLessonProgress } from '../../../test/records';
import { buildReviewCard } from '../../../test/reviewCards';
import { listLessons } from '../../content/lessons';
import { listQuizQuestions } from '../../content/quiz';
import { readLearnerData } from '../../storage/learnerData';
import { drawQuiz, finishQuiz } from '../thunks/quiz';

const TODAY = '2027-01-08';
const questions = listQuizQuestions();
const responses = questions
  .slice(0, 5)
  .map((question) => ({ question, selectedIndex: question.answerIndex }));

const countDueCards = (repository) =>
  repository.runQuery((tables) => tables.reviewCards.countDueCards(TODAY));

test('finishing the same quiz twice changes nothing', async () => {
  const { store, repository } = await createTestStore();
  await store.dispatch(finishQuiz('result', responses));
  const expectedData = await repository.runQuery(readLearnerData);
  await store.dispatch(finishQuiz('result', responses));
  expect(await repository.runQuery(readLearnerData)).toEqual(expectedData);
});

test('a second quiz updates the stored review cards', async () => {
  const { store, database } = await createTestStore();
  await store.dispatch(finishQuiz('first', responses));
  await store.dispatch(finishQuiz('second', responses));
  expect(database.queryRows('SELECT reviewCount FROM review_cards')).toEqual(
    Array(5).fill({ reviewCount: 2 }),
  );
});

test.each(['quiz_results', 'quiz_answers', 'review_cards', 'xp_events'])(
  'a failed insert into %s leaves every record as it was',
  async (tableName) => {
    const data = { reviewCards: [buildReviewCard(questions[0])] };
    const { store, repository, database } = await createTestStore({ data });
    const expectedData = await repository.runQuery(readLearnerData);
    database.failNextStatement((sql) => sql.startsWith(`INSERT INTO ${tableName}`));
    await expect(store.dispatch(finishQuiz('result', responses))).rejects.toThrow('SQLITE_FULL');
    expect(await repository.runQuery(readLearnerData)).toEqual(expectedData);
  },
);

test('a card for a question that this version lacks is not counted as due', async () => {
  const { repository } = await createTestStore({
    data: {
      lessonProgress: buildLessonProgress(['warm-hello']),
      reviewCards: [buildReviewCard({ id: 'removed-question', lessonId: 'warm-hello' })],
    },
  });
  expect(await countDueCards(repository)).toBe(0);
});

test('a quiz asks as many due questions as are counted, up to five', async () => {
  const lessonIdLists = fc.subarray(
    listLessons().map(({ id }) => id),
    { minLength: 1 },
  );
  const questionLists = fc.subarray([...questions], { maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(lessonIdLists, questionLists, async (lessonIds, dueQuestions) => {
      const { store, repository } = await createTestStore({
        data: {
          lessonProgress: buildLessonProgress(lessonIds),
          reviewCards: dueQuestions.map((question) =>
            buildReviewCard(question, { dueDate: TODAY }),
          ),
        },
      });
      const { items } = await store.dispatch(drawQuiz());
      const dueItems = items.filter(({ reviewStatus }) => reviewStatus === 'due');
      expect(dueItems).toHaveLength(Math.min(await countDueCards(repository), 5));
    }),
    { numRuns: 20 },
  );
});
