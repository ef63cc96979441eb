/** Schemas of the records that lessons, scenarios and quizzes produce. */
import * as v from 'valibot';

import {
  ATTEMPT_MODES,
  ATTEMPT_STATUSES,
  INPUT_METHODS,
  QUIZ_KINDS,
  RATINGS,
} from '../../types/enums';
import { MAX_REPLY_POINTS } from '../voiceScore';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  localDateSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

export const lessonProgressSchema = v.strictObject({
  lessonId: idSchema,
  completedAt: timestampSchema,
});

export const attemptSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    scenarioId: idSchema,
    mode: createEnumSchema(ATTEMPT_MODES),
    score: createIntegerSchema(0),
    maxScore: createIntegerSchema(0),
    startedAt: timestampSchema,
    finishedAt: v.nullable(timestampSchema),
    status: createEnumSchema(ATTEMPT_STATUSES),
    currentNodeId: idSchema,
  }),
  v.check(({ score, maxScore }) => score <= maxScore, 'has a score above the highest possible'),
  v.check(
    ({ status, finishedAt }) => (status === 'finished') === (finishedAt !== null),
    'must have a finish time if it is finished, and none if it is not',
  ),
);

export const attemptTurnSchema = v.strictObject({
  attemptId: idSchema,
  turnIndex: createIntegerSchema(0),
  nodeId: idSchema,
  optionIndex: createIntegerSchema(0),
  inputMethod: createEnumSchema(INPUT_METHODS),
  replyText: textSchema,
  points: createIntegerSchema(0, MAX_REPLY_POINTS),
  rating: v.nullable(createEnumSchema(RATINGS)),
  lessonId: idSchema,
  at: timestampSchema,
});

export const quizResultSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    kind: createEnumSchema(QUIZ_KINDS),
    correct: createIntegerSchema(0),
    total: createIntegerSchema(0),
    at: timestampSchema,
  }),
  v.check(({ correct, total }) => correct <= total, 'has more right answers than questions'),
);

export const quizAnswerSchema = v.strictObject({
  resultId: idSchema,
  questionId: idSchema,
  lessonId: idSchema,
  isCorrect: booleanSchema,
  at: timestampSchema,
});

/** `stability` and `difficulty` have the ranges that ts-fsrs produces and accepts. */
export const reviewCardSchema = v.strictObject({
  questionId: idSchema,
  lessonId: idSchema,
  dueDate: localDateSchema,
  lastReviewDate: localDateSchema,
  wasLastCorrect: booleanSchema,
  stability: createNumberSchema(0.001, 36_500),
  difficulty: createNumberSchema(1, 10),
  reviewCount: createIntegerSchema(1),
  lapseCount: createIntegerSchema(0),
});
