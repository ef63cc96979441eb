import { findLesson, listLessons, listTrackLessons } from '../content/lessons';
import { listTracks } from '../content/tracks';
import type { Lesson } from '../content/types';
import { getCyclicItem } from '../lib/arrays';
import { countDaysSinceEpoch } from '../lib/dates';
import type { Goal } from '../types/enums';
import type { LocalDate } from '../types/time';

export type LessonStatus = 'done' | 'available' | 'locked';

const PRIORITY_TRACK_IDS: Record<Goal, string[]> = {
  general: ['first-words', 'asking-and-listening', 'keeping-it-going', 'leaving-and-following-up'],
  anxiety: ['steady-nerves', 'first-words', 'asking-and-listening', 'keeping-it-going'],
  preparation: [
    'ready-to-talk',
    'asking-and-listening',
    'keeping-it-going',
    'leaving-and-following-up',
  ],
  networking: ['groups-and-networking', 'ready-to-talk', 'first-words', 'leaving-and-following-up'],
  friends: ['making-friends', 'first-words', 'asking-and-listening', 'leaving-and-following-up'],
};

/** Every track id: the goal's priority tracks first, then the rest in course order. */
export function listTrackIdsForGoal(goal: Goal): string[] {
  return [...new Set([...PRIORITY_TRACK_IDS[goal], ...listTracks().map(({ id }) => id)])];
}

export function getLessonStatus(
  lesson: Lesson,
  completedLessonIds: readonly string[],
): LessonStatus {
  if (completedLessonIds.includes(lesson.id)) return 'done';
  const previous = listTrackLessons(lesson.trackId).find(({ order }) => order === lesson.order - 1);
  return !previous || completedLessonIds.includes(previous.id) ? 'available' : 'locked';
}

/** The track's first incomplete lesson, or undefined when the track is complete. */
export function findNextLessonInTrack(
  trackId: string,
  completedLessonIds: readonly string[],
): Lesson | undefined {
  return listTrackLessons(trackId).find(({ id }) => !completedLessonIds.includes(id));
}

export function countCompletedTracks(completedLessonIds: readonly string[]): number {
  return listTracks().filter(({ id }) => !findNextLessonInTrack(id, completedLessonIds)).length;
}

/**
 * The next lesson of the track studied last, else the first in the goal's track order.
 * `completedLessonIds` is ordered oldest first. Undefined when every lesson is complete.
 */
export function findNextLesson(
  goal: Goal,
  completedLessonIds: readonly string[],
): Lesson | undefined {
  const lastLesson = findLesson(completedLessonIds.at(-1) ?? '');
  const trackIds = [...(lastLesson ? [lastLesson.trackId] : []), ...listTrackIdsForGoal(goal)];
  return trackIds
    .map((trackId) => findNextLessonInTrack(trackId, completedLessonIds))
    .find((lesson) => lesson !== undefined);
}

/** Cycles through the course, one lesson for each date. */
export function pickReviewLesson(date: LocalDate): Lesson {
  return getCyclicItem(listLessons(), countDaysSinceEpoch(date));
}
