import { findLesson, listTrackLessons } from '../content/lessons';
import type { Lesson } from '../content/types';
import { addDays, countDaysBetween } from '../lib/dates';
import { sumBy } from '../lib/sums';
import type {
  ComfortAverage,
  SettingComfort,
  TechniqueUse,
  WeekComfort,
} from '../storage/reports/insightReports';
import { SETTINGS, type Goal, type Setting } from '../types/enums';
import type { LocalDate } from '../types/time';
import { getLessonStatus, listTrackIdsForGoal } from './lessonOrder';

export const MIN_INSIGHT_ENTRY_COUNT = 3;
export const INSIGHT_WEEK_COUNT = 12;
/** Settings and techniques are counted over this many of the latest entries. */
export const INSIGHT_ENTRY_LIMIT = 100;

const TOP_TECHNIQUE_COUNT = 3;
/** The middle of the scale, which the learner sees as "All right". */
export const NEUTRAL_COMFORT = 3;

export interface ComfortWeek {
  weekStart: LocalDate;
  /** Null for a week without entries. */
  comfort: ComfortAverage | null;
}

export interface LowestSetting extends SettingComfort {
  /**
   * 'only': no other setting has entries. 'equal': every setting has this average.
   * 'comfortable': the average is at least neutral. 'hardest': none of those.
   */
  verdict: 'only' | 'equal' | 'comfortable' | 'hardest';
}

export interface TopTechnique {
  lesson: Lesson;
  useCount: number;
}

export interface LessonSuggestion {
  lesson: Lesson;
  isDone: boolean;
}

export function countEntries(settings: readonly SettingComfort[]): number {
  return sumBy(settings, ({ entryCount }) => entryCount);
}

/** Every week from the earliest to the latest of `storedWeeks`, oldest first. */
export function fillComfortWeeks(storedWeeks: readonly WeekComfort[]): ComfortWeek[] {
  const weekStarts = storedWeeks.map(({ weekStart }) => weekStart).sort();
  const firstStart = weekStarts.at(0);
  const lastStart = weekStarts.at(-1);
  if (!firstStart || !lastStart) return [];

  const weekCount = countDaysBetween(firstStart, lastStart) / 7 + 1;
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(firstStart, 7 * index);
    return { weekStart, comfort: storedWeeks.find((week) => week.weekStart === weekStart) ?? null };
  });
}

/** Most used first. Lessons that this version lacks are left out. */
export function listTopTechniques(techniques: readonly TechniqueUse[]): TopTechnique[] {
  return techniques
    .flatMap(({ lessonId, useCount }) => {
      const lesson = findLesson(lessonId);
      return lesson ? [{ lesson, useCount }] : [];
    })
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, TOP_TECHNIQUE_COUNT);
}

function getSettingVerdict(
  lowestAverage: number,
  settings: readonly SettingComfort[],
): LowestSetting['verdict'] {
  if (settings.length === 1) return 'only';
  if (settings.every(({ averageComfort }) => averageComfort === lowestAverage)) return 'equal';
  return lowestAverage >= NEUTRAL_COMFORT ? 'comfortable' : 'hardest';
}

/** A tie goes to the setting with more entries. Null below `MIN_INSIGHT_ENTRY_COUNT` entries. */
export function findLowestSetting(settings: readonly SettingComfort[]): LowestSetting | null {
  const [lowest] = [...settings].sort(
    (first, second) =>
      first.averageComfort - second.averageComfort ||
      second.entryCount - first.entryCount ||
      SETTINGS.indexOf(first.setting) - SETTINGS.indexOf(second.setting),
  );
  if (!lowest || countEntries(settings) < MIN_INSIGHT_ENTRY_COUNT) return null;
  return { ...lowest, verdict: getSettingVerdict(lowest.averageComfort, settings) };
}

/**
 * The first available lesson that suits `setting` in the goal's track order, else the first
 * completed one. Never a locked lesson.
 */
export function suggestLesson(
  setting: Setting,
  goal: Goal,
  completedLessonIds: readonly string[],
): LessonSuggestion | null {
  const rankedLessons = listTrackIdsForGoal(goal)
    .flatMap(listTrackLessons)
    .filter(({ settings }) => settings.includes(setting));

  const availableLesson = rankedLessons.find(
    (lesson) => getLessonStatus(lesson, completedLessonIds) === 'available',
  );
  if (availableLesson) return { lesson: availableLesson, isDone: false };
  const completedLesson = rankedLessons.find(({ id }) => completedLessonIds.includes(id));
  return completedLesson ? { lesson: completedLesson, isDone: true } : null;
}
