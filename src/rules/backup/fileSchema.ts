/**
 * The export file's schema. It must accept every record that the app can store and reject every
 * record that the database would. Objects are strict, so that a restore never drops a field.
 */
import * as v from 'valibot';

import { APPEARANCES, GOALS, XP_SOURCES } from '../../types/enums';
import { MAX_DISPLAY_NAME_LENGTH, MAX_TEXT_LENGTH } from '../textLimits';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createLimitedTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
} from './fieldSchemas';
import { APP_MARKER, FORMAT_VERSION } from './format';
import {
  attemptSchema,
  attemptTurnSchema,
  lessonProgressSchema,
  quizAnswerSchema,
  quizResultSchema,
  reviewCardSchema,
} from './practiceSchemas';
import {
  challengeDaySchema,
  journalDraftSchema,
  journalEntrySchema,
  prepListSchema,
} from './realWorldSchemas';

const profileSchema = v.pipe(
  v.strictObject({
    displayName: v.nullable(createLimitedTextSchema(MAX_DISPLAY_NAME_LENGTH)),
    goal: createEnumSchema(GOALS),
    reminderEnabled: booleanSchema,
    reminderTime: v.nullable(localTimeSchema),
    onboardedAt: timestampSchema,
    appearance: createEnumSchema(APPEARANCES),
    hapticsEnabled: booleanSchema,
    introduction: createLimitedTextSchema(MAX_TEXT_LENGTH),
    exportPromptDismissedAt: v.nullable(timestampSchema),
  }),
  v.check(
    ({ reminderEnabled, reminderTime }) => !reminderEnabled || reminderTime !== null,
    'has a reminder with no time',
  ),
);

const milestonesSchema = v.strictObject({
  longestStreak: createIntegerSchema(0),
  highestLevel: createIntegerSchema(1),
});

const xpEventSchema = v.strictObject({
  id: idSchema,
  source: createEnumSchema(XP_SOURCES),
  refId: idSchema,
  amount: createIntegerSchema(1),
  at: timestampSchema,
  localDate: localDateSchema,
});

const earnedBadgeSchema = v.strictObject({ badgeId: idSchema, earnedAt: timestampSchema });

/** The fields that identify an export of any format version. */
export const headerSchema = v.object({
  app: v.literal(APP_MARKER),
  formatVersion: v.optional(v.unknown()),
});

export const fileSchema = v.strictObject({
  app: v.literal(APP_MARKER),
  formatVersion: v.literal(FORMAT_VERSION, `must be the number ${FORMAT_VERSION}`),
  exportedAt: timestampSchema,
  data: v.strictObject({
    profile: profileSchema,
    milestones: milestonesSchema,
    lessonProgress: v.array(lessonProgressSchema),
    attempts: v.array(attemptSchema),
    attemptTurns: v.array(attemptTurnSchema),
    quizResults: v.array(quizResultSchema),
    quizAnswers: v.array(quizAnswerSchema),
    reviewCards: v.array(reviewCardSchema),
    challengeDays: v.array(challengeDaySchema),
    journalEntries: v.array(journalEntrySchema),
    journalDrafts: v.array(journalDraftSchema),
    prepLists: v.array(prepListSchema),
    xpEvents: v.array(xpEventSchema),
    earnedBadges: v.array(earnedBadgeSchema),
  }),
});
