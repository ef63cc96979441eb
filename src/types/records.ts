/** The learner's stored records. Each maps to one table row and one entry of the export file. */
import type {
  Appearance,
  AttemptMode,
  AttemptStatus,
  Comfort,
  Goal,
  InputMethod,
  QuizKind,
  Rating,
  Setting,
  XpSource,
} from './enums';
import type { LocalDate, LocalTime, Timestamp } from './time';

export interface Profile {
  displayName: string | null;
  goal: Goal;
  reminderEnabled: boolean;
  reminderTime: LocalTime | null;
  onboardedAt: Timestamp;
  appearance: Appearance;
  hapticsEnabled: boolean;
  /** The learner's self-introduction, shown on every pocket card. */
  introduction: string;
  lastExportAt: Timestamp | null;
  exportPromptDismissedAt: Timestamp | null;
}

/** Maximums that never decrease, even when XP is removed. */
export interface Milestones {
  longestStreak: number;
  highestLevel: number;
}

export interface LessonProgress {
  lessonId: string;
  completedAt: Timestamp;
}

export interface Attempt {
  id: string;
  scenarioId: string;
  mode: AttemptMode;
  score: number;
  maxScore: number;
  startedAt: Timestamp;
  finishedAt: Timestamp | null;
  status: AttemptStatus;
  /** The node awaiting a reply, or the end node once finished. */
  currentNodeId: string;
}

export interface AttemptTurn {
  attemptId: string;
  /** 0-based. */
  turnIndex: number;
  nodeId: string;
  /** Index into the node's options in authored order. */
  optionIndex: number;
  inputMethod: InputMethod;
  replyText: string;
  points: number;
  /** Null when a spoken or typed reply had no clear match or was possibly unkind. */
  rating: Rating | null;
  lessonId: string;
  at: Timestamp;
}

export interface QuizResult {
  id: string;
  kind: QuizKind;
  correct: number;
  total: number;
  at: Timestamp;
}

export interface QuizAnswer {
  resultId: string;
  questionId: string;
  lessonId: string;
  isCorrect: boolean;
  at: Timestamp;
}

/** The FSRS memory state of one quiz question. */
export interface ReviewCard {
  questionId: string;
  lessonId: string;
  dueDate: LocalDate;
  lastReviewDate: LocalDate;
  wasLastCorrect: boolean;
  stability: number;
  difficulty: number;
  reviewCount: number;
  lapseCount: number;
}

export interface ChallengeDay {
  date: LocalDate;
  challengeId: string;
  done: boolean;
  note: string | null;
  doneAt: Timestamp | null;
  isGentler: boolean;
  /** Recorded before the challenge. */
  expectedComfort: Comfort | null;
  fear: string | null;
  /** Autosaved like the other answers, so it can be set while `done` is false. */
  actualComfort: Comfort | null;
}

export interface JournalEntry {
  id: string;
  date: LocalDate;
  setting: Setting;
  who: string | null;
  wentWell: string;
  improve: string;
  comfort: Comfort;
  techniqueLessonIds: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface PrepList {
  id: string;
  name: string;
  topicIds: string[];
  createdAt: Timestamp;
  eventType: Setting;
  notes: string;
}

export interface XpEvent {
  id: string;
  source: XpSource;
  /** The lesson id, attempt id, quiz result id, challenge date or entry id. Unique per source. */
  refId: string;
  amount: number;
  at: Timestamp;
  localDate: LocalDate;
}

export interface EarnedBadge {
  badgeId: string;
  earnedAt: Timestamp;
}

/** The journal editor's field values. `comfort` is null until the learner selects one. */
export interface JournalFormValues {
  date: LocalDate;
  setting: Setting;
  who: string;
  wentWell: string;
  improve: string;
  comfort: Comfort | null;
  techniqueLessonIds: string[];
}

/** Unsaved editor input. `entryId` is the id that the entry has, or will have once saved. */
export interface JournalDraft extends JournalFormValues {
  entryId: string;
  updatedAt: Timestamp;
}

/** Every record of one learner. */
export interface LearnerData {
  profile: Profile;
  milestones: Milestones;
  lessonProgress: LessonProgress[];
  attempts: Attempt[];
  attemptTurns: AttemptTurn[];
  quizResults: QuizResult[];
  quizAnswers: QuizAnswer[];
  reviewCards: ReviewCard[];
  challengeDays: ChallengeDay[];
  journalEntries: JournalEntry[];
  journalDrafts: JournalDraft[];
  prepLists: PrepList[];
  xpEvents: XpEvent[];
  earnedBadges: EarnedBadge[];
}
