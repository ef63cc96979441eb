import * as fc from 'fast-check';

import { createSeededRandom } from '../../../dev/samples/seededRandom';
import { buildReviewCard } from '../../../test/reviewCards';
import { listLessons } from '../../content/lessons';
import { listQuizQuestions } from '../../content/quiz';
import { selectQuizItems } from '../quiz';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const questions = listQuizQuestions();
const lessonIds = listLessons().map(({ id }) => id);
const seeds = fc.integer({ min: 1, max: 2 ** 30 });

function selectItems({ pool = questions, completedLessonIds = [], reviewCards = [], seed = 1 }) {
  const history = { completedLessonIds, reviewCards, today: TODAY };
  return selectQuizItems(pool, history, createSeededRandom(seed));
}

const selectQuestions = (options) => selectItems(options).map(({ question }) => question);

test('a quiz has five different questions', () => {
  fc.assert(
    fc.property(fc.subarray(lessonIds), seeds, (completedLessonIds, seed) => {
      expect(new Set(selectQuestions({ completedLessonIds, seed })).size).toBe(5);
    }),
  );
});

test('questions come only from completed lessons, even when others are due', () => {
  const reviewCards = questions.map((question) => buildReviewCard(question, { dueDate: TODAY }));
  fc.assert(
    fc.property(fc.subarray(lessonIds, { minLength: 1 }), seeds, (completedLessonIds, seed) => {
      for (const { lessonId } of selectQuestions({ completedLessonIds, reviewCards, seed })) {
        expect(completedLessonIds).toContain(lessonId);
      }
    }),
  );
});

test('all lessons are used when this version lacks every completed one', () => {
  expect(selectQuestions({ completedLessonIds: ['removed-lesson'] })).toHaveLength(5);
});

test('up to five due questions are all asked', () => {
  fc.assert(
    fc.property(fc.subarray([...questions], { maxLength: 5 }), seeds, (dueQuestions, seed) => {
      const reviewCards = dueQuestions.map((question) =>
        buildReviewCard(question, { dueDate: TODAY }),
      );
      expect(selectQuestions({ reviewCards, seed })).toEqual(expect.arrayContaining(dueQuestions));
    }),
  );
});

test('the order is due and missed, due, missed, unseen, then scheduled', () => {
  const pool = questions.slice(0, 5);
  const [scheduled, unseen, missed, due, dueAndMissed] = pool;
  const reviewCards = [
    buildReviewCard(scheduled, { dueDate: TOMORROW }),
    buildReviewCard(missed, { dueDate: TOMORROW, wasLastCorrect: false }),
    buildReviewCard(due, { dueDate: TODAY }),
    buildReviewCard(dueAndMissed, { dueDate: TODAY, wasLastCorrect: false }),
  ];
  expect(selectQuestions({ pool, reviewCards })).toEqual([
    dueAndMissed,
    due,
    missed,
    unseen,
    scheduled,
  ]);
});

test('with nothing due or unseen, the questions answered today are not repeated', () => {
  const pool = questions.slice(0, 10);
  const reviewCards = pool.map((question, index) =>
    buildReviewCard(question, {
      dueDate: TOMORROW,
      lastReviewDate: index < 5 ? TODAY : '2027-01-01',
    }),
  );
  expect(new Set(selectQuestions({ pool, reviewCards }))).toEqual(new Set(pool.slice(5)));
});

test('the right choice appears at every display position', () => {
  const pool = questions.slice(0, 1);
  const positions = fc
    .sample(seeds, 50)
    .map((seed) => selectItems({ pool, seed })[0].choiceOrder.indexOf(pool[0].answerIndex));
  expect(new Set(positions)).toEqual(new Set(pool[0].choices.keys()));
});
