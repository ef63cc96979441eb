import { listBadges } from '../content/badges';
import { findLesson } from '../content/lessons';
import type { Badge, BadgeKind } from '../content/types';
import type { EarnedBadge, Milestones } from '../types/records';
import { countCompletedTracks } from './lessonOrder';

export type BadgeMetrics = Partial<Record<BadgeKind, number>>;

/** The metrics that need no query beyond the progress totals. */
export function deriveBadgeMetrics(
  completedLessonIds: readonly string[],
  milestones: Milestones,
): BadgeMetrics {
  return {
    lessons_completed: completedLessonIds.filter((lessonId) => findLesson(lessonId)).length,
    tracks_completed: countCompletedTracks(completedLessonIds),
    streak_days: milestones.longestStreak,
    level: milestones.highestLevel,
  };
}

export function listUnearnedBadges(earnedBadges: readonly EarnedBadge[]): Badge[] {
  const earnedIds = new Set(earnedBadges.map(({ badgeId }) => badgeId));
  return listBadges().filter(({ id }) => !earnedIds.has(id));
}

export function isCriterionMet({ criterion }: Badge, metrics: BadgeMetrics): boolean {
  return (metrics[criterion.kind] ?? 0) >= criterion.threshold;
}
