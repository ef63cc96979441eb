import badgesJson from '../../assets/content/badges.json';
import type { Badge } from './types';

export function listBadges(): readonly Badge[] {
  return badgesJson as Badge[];
}

export function findBadge(badgeId: string): Badge | undefined {
  return listBadges().find(({ id }) => id === badgeId);
}
