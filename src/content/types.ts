import type { Difficulty, Rating, Setting, Tone } from '../types/enums';
import type { IconName } from '../types/icons';

export interface Track {
  id: string;
  title: string;
  order: number;
  description: string;
  /** Short form of `description` for list rows. */
  tagline: string;
  icon: IconName;
  tone: Tone;
}

export interface Source {
  id: string;
  kind: 'study' | 'meta-analysis' | 'theory' | 'book';
  authors: string;
  year: number;
  title: string;
  venue: string;
  doi?: string;
  finding: string;
  limits: string;
}

interface BaseCard {
  title: string;
  /** Paragraphs are separated by a blank line. */
  body: string;
}

export interface ConceptCard extends BaseCard {
  type: 'concept';
  /** Phrases the learner could say, without quotation marks. */
  phrases?: string[];
}

export interface WhyCard extends BaseCard {
  type: 'why';
  /** A `Source` id. */
  source: string;
}

/** One branch of an example: the learner's line and the partner's response to it. */
export interface ExampleBranch {
  reply: string;
  response: string;
}

/** `body` describes the situation. */
export interface ExampleCard extends BaseCard {
  type: 'example';
  /** Omitted when the learner speaks first. */
  partnerLine?: string;
  usual: ExampleBranch;
  better: ExampleBranch;
}

/** `body` is the question; `answer` is an index into `choices`. */
export interface CheckCard extends BaseCard {
  type: 'check';
  choices: string[];
  answer: number;
  explanation: string;
}

export type LessonCard = ConceptCard | WhyCard | ExampleCard | CheckCard;

export interface Lesson {
  id: string;
  trackId: string;
  /** 1-based position in the track. */
  order: number;
  title: string;
  /** One-line description for list rows. */
  summary: string;
  tryToday: string;
  /** Settings in which the technique is most useful, most relevant first. */
  settings: Setting[];
  cards: LessonCard[];
}

export interface QuizQuestion {
  id: string;
  lessonId: string;
  prompt: string;
  choices: string[];
  answerIndex: number;
  explanation: string;
}

export const PARTNER_MOODS = ['cool', 'unsure', 'neutral', 'warming', 'warm'] as const;
export type PartnerMood = (typeof PARTNER_MOODS)[number];

export interface ScenarioOption {
  text: string;
  rating: Rating;
  /** 10 for good, 5 for okay, 0 for weak. */
  points: number;
  feedback: string;
  /** Lower-case single words that route a spoken or typed reply to this option. */
  keywords: string[];
  lessonId: string;
  /** The partner's first words, shown before the next node's `partnerLine`. */
  reaction?: string;
  nextNodeId: string;
}

export interface ScenarioNode {
  id: string;
  /** Stage direction shown before the partner speaks. */
  narration?: string;
  partnerLine: string;
  mood: PartnerMood;
  /** Empty when `isEnd` is true. */
  options: ScenarioOption[];
  isEnd: boolean;
  /** Result headline. Present exactly when `isEnd` is true. */
  outcome?: string;
}

/** A scenario without its nodes, for lists and suggestions. */
export interface ScenarioSummary {
  id: string;
  title: string;
  difficulty: Difficulty;
  setting: Setting;
  partnerName: string;
  /** Where the learner is and what they can observe about the partner. */
  situation: string;
  aim: string;
  /** The lessons this scenario exercises most, most relevant first. */
  lessonIds: string[];
}

export interface Scenario extends ScenarioSummary {
  startNodeId: string;
  nodes: ScenarioNode[];
}

export interface Topic {
  id: string;
  text: string;
  starter: string;
  followUp: string;
  /** Prompt for what the learner can offer in return. */
  shareBack: string;
  eventTypes: Setting[];
}

export interface Challenge {
  id: string;
  text: string;
  /** 1 (easiest) to 3. */
  difficulty: number;
  gentler: string;
  lessonId: string;
}

export interface GameQuestion {
  id: string;
  text: string;
  answer: 'open' | 'closed';
  reason: string;
  /** Present exactly when `answer` is 'closed'. */
  openRewrite?: string;
}

export const BADGE_KINDS = [
  'lessons_completed',
  'tracks_completed',
  'streak_days',
  'scenarios_finished',
  'advanced_score_percent',
  'journal_entries',
  'spoken_replies',
  'challenges_done',
  'perfect_quizzes',
  'game_best_score',
  'prep_lists',
  'predictions_checked',
  'level',
] as const;
export type BadgeKind = (typeof BADGE_KINDS)[number];

export interface Badge {
  id: string;
  title: string;
  description: string;
  criterion: { kind: BadgeKind; threshold: number };
  icon: IconName;
  tone: Tone;
}

export interface QuickHelpEntry {
  id: string;
  title: string;
  icon: IconName;
  advice: string;
  lines: string[];
  lessonId: string;
}

/** Polite ways to end a conversation, shown on a prep list's pocket card. */
export type ExitLines = Record<Setting, string[]>;
