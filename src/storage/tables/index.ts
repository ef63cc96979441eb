import type { SqlConnection } from '../connection';
import { createAttemptsTable } from './attempts';
import { createAttemptTurnsTable } from './attemptTurns';
import { createChallengeDaysTable } from './challengeDays';
import { createEarnedBadgesTable } from './earnedBadges';
import { createJournalDraftsTable } from './journalDrafts';
import { createJournalEntriesTable } from './journalEntries';
import { createLessonProgressTable } from './lessonProgress';
import { createMilestonesTable } from './milestones';
import { createPrepListsTable } from './prepLists';
import { createProfileTable } from './profile';
import { createQuizAnswersTable } from './quizAnswers';
import { createQuizResultsTable } from './quizResults';
import { createReviewCardsTable } from './reviewCards';
import { createXpEventsTable } from './xpEvents';
import { createBackupReports } from '../reports/backupReports';
import { createBadgeReports } from '../reports/badgeReports';
import { createInsightReports } from '../reports/insightReports';
import { createProgressReports } from '../reports/progressReports';
import { createSkillReports } from '../reports/skillReports';

/** One table for each key of `LearnerData`, followed by the read-only aggregate queries. */
export function createTables(connection: SqlConnection) {
  return {
    profile: createProfileTable(connection),
    milestones: createMilestonesTable(connection),
    lessonProgress: createLessonProgressTable(connection),
    attempts: createAttemptsTable(connection),
    attemptTurns: createAttemptTurnsTable(connection),
    quizResults: createQuizResultsTable(connection),
    quizAnswers: createQuizAnswersTable(connection),
    reviewCards: createReviewCardsTable(connection),
    challengeDays: createChallengeDaysTable(connection),
    journalEntries: createJournalEntriesTable(connection),
    journalDrafts: createJournalDraftsTable(connection),
    prepLists: createPrepListsTable(connection),
    xpEvents: createXpEventsTable(connection),
    earnedBadges: createEarnedBadgesTable(connection),

    backupReports: createBackupReports(connection),
    badgeReports: createBadgeReports(connection),
    insightReports: createInsightReports(connection),
    progressReports: createProgressReports(connection),
    skillReports: createSkillReports(connection),
  };
}

export type Tables = ReturnType<typeof createTables>;
