import * as fc from 'fast-check';

import { buildReviewCard } from '../../../test/reviewCards';
import { addDays, countDaysBetween } from '../../lib/dates';
import { scheduleReview } from '../reviewSchedule';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const QUESTION = { id: 'question', lessonId: 'lesson' };
const CORRECT = { questionId: QUESTION.id, lessonId: QUESTION.lessonId, isCorrect: true };
const INCORRECT = { ...CORRECT, isCorrect: false };

const getIntervalDays = (card) => countDaysBetween(card.lastReviewDate, card.dueDate);

test('a first right answer is due in three days', () => {
  expect(scheduleReview(undefined, CORRECT, TODAY).dueDate).toBe('2027-01-11');
});

test('each right answer on the due date lengthens the interval', () => {
  const first = scheduleReview(undefined, CORRECT, TODAY);
  const second = scheduleReview(first, CORRECT, first.dueDate);
  const third = scheduleReview(second, CORRECT, second.dueDate);
  expect(getIntervalDays(second)).toBeGreaterThan(getIntervalDays(first));
  expect(getIntervalDays(third)).toBeGreaterThan(getIntervalDays(second));
});

test.each([
  ['an unseen', undefined],
  ['a well-known', buildReviewCard(QUESTION, { stability: 400 })],
])('%s question that is missed is due the next day', (_description, card) => {
  expect(scheduleReview(card, INCORRECT, TODAY).dueDate).toBe(TOMORROW);
});

test('missing a known question counts a lapse', () => {
  expect(scheduleReview(buildReviewCard(QUESTION), INCORRECT, TODAY).lapseCount).toBe(1);
});

test('a second right answer on one day changes only the review count', () => {
  const card = scheduleReview(undefined, CORRECT, TODAY);
  expect(scheduleReview(card, CORRECT, TODAY)).toEqual({ ...card, reviewCount: 2 });
});

test('a miss that is corrected on the same day is still due the next day', () => {
  const card = scheduleReview(undefined, INCORRECT, TODAY);
  expect(scheduleReview(card, CORRECT, TODAY)).toMatchObject({
    dueDate: TOMORROW,
    wasLastCorrect: true,
  });
});

test('a right answer after the date went backwards keeps the schedule', () => {
  const card = scheduleReview(undefined, CORRECT, TOMORROW);
  expect(scheduleReview(card, CORRECT, TODAY)).toEqual({ ...card, reviewCount: 2 });
});

test('a miss after the date went backwards is due the next day', () => {
  const card = scheduleReview(undefined, CORRECT, TOMORROW);
  expect(scheduleReview(card, INCORRECT, TODAY).dueDate).toBe(TOMORROW);
});

test('any storable card stays storable through any reviews, and is not due after one', () => {
  const dates = fc.integer({ min: -4000, max: 4000 }).map((offset) => addDays(TODAY, offset));
  const cardFields = fc.record({
    dueDate: dates,
    lastReviewDate: dates,
    stability: fc.double({ min: Number.MIN_VALUE, max: Number.MAX_VALUE, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
  });
  const reviewLists = fc.array(fc.tuple(fc.constantFrom(CORRECT, INCORRECT), dates));

  fc.assert(
    fc.property(cardFields, reviewLists, (fields, reviews) => {
      let card = buildReviewCard(QUESTION, fields);
      for (const [answer, date] of reviews) {
        card = scheduleReview(card, answer, date);
        expect(countDaysBetween(date, card.dueDate)).toBeGreaterThan(0);
        expect(card.stability).toBeGreaterThan(0);
        expect(card.difficulty).toBeGreaterThanOrEqual(1);
        expect(card.difficulty).toBeLessThanOrEqual(10);
      }
    }),
  );
});
