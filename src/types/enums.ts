/** Closed value sets shared by bundled content, stored records and the export schema. */

export const GOALS = ['networking', 'anxiety', 'friends', 'preparation', 'general'] as const;
export type Goal = (typeof GOALS)[number];

/** Where a conversation happens. Also the topic generator's event type. */
export const SETTINGS = [
  'work',
  'party',
  'conference',
  'date',
  'neighbour',
  'family',
  'general',
] as const;
export type Setting = (typeof SETTINGS)[number];

export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const RATINGS = ['good', 'okay', 'weak'] as const;
export type Rating = (typeof RATINGS)[number];

export const INPUT_METHODS = ['tap', 'voice', 'text'] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

export const ATTEMPT_MODES = ['tap', 'voice'] as const;
export type AttemptMode = (typeof ATTEMPT_MODES)[number];

export const ATTEMPT_STATUSES = ['in_progress', 'finished', 'abandoned'] as const;
export type AttemptStatus = (typeof ATTEMPT_STATUSES)[number];

export const QUIZ_KINDS = ['quiz', 'open_closed'] as const;
export type QuizKind = (typeof QUIZ_KINDS)[number];

export const XP_SOURCES = ['lesson', 'scenario', 'quiz', 'game', 'challenge', 'journal'] as const;
export type XpSource = (typeof XP_SOURCES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Semantic colour pairs (foreground and tint) defined by the theme. */
export const TONES = ['brand', 'accent', 'good', 'okay', 'weak', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

export const COMFORT_LEVELS = [1, 2, 3, 4, 5] as const;
export type Comfort = (typeof COMFORT_LEVELS)[number];
