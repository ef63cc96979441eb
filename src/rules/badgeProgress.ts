import { findBadge } from '../content/badges';
import type { Badge } from '../content/types';
import type { EarnedBadge } from '../types/records';
import { listUnearnedBadges, type BadgeMetrics } from './badges';

export interface BadgeProgress {
  badge: Badge;
  isEarned: boolean;
  /** The value of the badge's metric, capped at its threshold. */
  value: number;
}

/** From 0 for a new learner, who is already at level 1, to 1 at the threshold. */
export function getBadgeFraction({ badge, value }: BadgeProgress): number {
  const startValue = badge.criterion.kind === 'level' ? 1 : 0;
  return (value - startValue) / (badge.criterion.threshold - startValue);
}

/** Earned badges, newest first, then locked badges, closest to their threshold first. */
export function listBadgeProgress(
  earnedBadges: readonly EarnedBadge[],
  metrics: BadgeMetrics,
): BadgeProgress[] {
  const earned = earnedBadges
    .flatMap(({ badgeId }) => findBadge(badgeId) ?? [])
    .map((badge) => ({ badge, isEarned: true, value: badge.criterion.threshold }))
    .reverse();
  const locked = listUnearnedBadges(earnedBadges)
    .map((badge) => {
      const { kind, threshold } = badge.criterion;
      return { badge, isEarned: false, value: Math.min(metrics[kind] ?? 0, threshold) };
    })
    .sort(
      (first, second) =>
        getBadgeFraction(second) - getBadgeFraction(first) ||
        first.badge.criterion.threshold - second.badge.criterion.threshold,
    );
  return [...earned, ...locked];
}

/** The first `count` badges, half earned and half locked as far as both kinds exist. */
export function pickFeaturedBadges(
  badges: readonly BadgeProgress[],
  count: number,
): BadgeProgress[] {
  const earned = badges.filter(({ isEarned }) => isEarned);
  const locked = badges.filter(({ isEarned }) => !isEarned);
  const maxEarnedCount = Math.max(count / 2, count - locked.length);
  return [...earned.slice(0, maxEarnedCount), ...locked].slice(0, count);
}
