import { formatCount } from '../../../lib/text';
import type { BadgeProgress } from '../../../rules/badgeProgress';

/** Examples: "6/7", "64/80%". */
export function formatBadgeFraction({ badge: { criterion }, value }: BadgeProgress): string {
  const unit = criterion.kind === 'advanced_score_percent' ? '%' : '';
  return `${value}/${criterion.threshold}${unit}`;
}

/** States a locked badge's metric, naming it where it is a best result and not a running count. */
export function describeBadgeProgress({ badge: { criterion }, value }: BadgeProgress): string {
  switch (criterion.kind) {
    case 'streak_days':
      return `Longest streak so far: ${formatCount(value, 'day')}`;
    case 'advanced_score_percent':
      return `Best so far: ${value}%`;
    case 'game_best_score':
      return `Best so far: ${value}`;
    case 'level':
      return `Highest level so far: ${value}`;
    default:
      return `${value} of ${criterion.threshold} so far`;
  }
}
