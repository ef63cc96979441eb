/** Builders of valid records. Each takes only the fields that matter to a test. */
import { randomUUID } from 'node:crypto';

import { createEmptyLearner } from '../dev/samples/emptyLearner';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export function buildProfile(fields = {}) {
  return { ...createEmptyLearner(TIMESTAMP).profile, ...fields };
}

export function buildLessonProgress(lessonIds) {
  return lessonIds.map((lessonId) => ({ lessonId, completedAt: TIMESTAMP }));
}

export function buildXpEvent({ localDate = '2027-01-01', ...fields } = {}) {
  return {
    id: randomUUID(),
    source: 'quiz',
    refId: randomUUID(),
    amount: 5,
    at: `${localDate}T12:00:00.000Z`,
    localDate,
    ...fields,
  };
}

export function buildJournalEntry(fields = {}) {
  return {
    id: randomUUID(),
    date: '2027-01-01',
    setting: 'work',
    who: null,
    wentWell: 'I asked a follow-up question.',
    improve: '',
    comfort: 3,
    techniqueLessonIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildLearnerData(fields = {}) {
  return { ...createEmptyLearner(TIMESTAMP), ...fields };
}
