/** Builders of valid records. Each takes only the fields that matter to a test. */
import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export function buildProfile(fields = {}) {
  return {
    displayName: 'Sam',
    goal: 'general',
    reminderEnabled: false,
    reminderTime: null,
    onboardedAt: TIMESTAMP,
    appearance: 'system',
    hapticsEnabled: true,
    introduction: '',
    lastExportAt: null,
    exportPromptDismissedAt: null,
    ...fields,
  };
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
  return {
    profile: buildProfile(),
    milestones: { longestStreak: 0, highestLevel: 1 },
    lessonProgress: [],
    attempts: [],
    attemptTurns: [],
    quizResults: [],
    quizAnswers: [],
    reviewCards: [],
    challengeDays: [],
    journalEntries: [],
    journalDrafts: [],
    prepLists: [],
    xpEvents: [],
    earnedBadges: [],
    ...fields,
  };
}
