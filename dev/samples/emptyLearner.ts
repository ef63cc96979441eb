import type { LearnerData } from '../../src/types/records';
import type { Timestamp } from '../../src/types/time';

/** A learner who has completed onboarding and nothing else. */
export function createEmptyLearner(onboardedAt: Timestamp): LearnerData {
  return {
    profile: {
      displayName: 'Sam',
      goal: 'general',
      reminderEnabled: false,
      reminderTime: null,
      onboardedAt,
      appearance: 'system',
      hapticsEnabled: true,
      introduction: '',
      lastExportAt: null,
      exportPromptDismissedAt: null,
    },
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
  };
}
