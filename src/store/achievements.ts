import {
  deriveBadgeMetrics,
  isCriterionMet,
  listUnearnedBadges,
  type BadgeMetrics,
} from '../rules/badges';
import { calculateLevel } from '../rules/levels';
import { calculateCurrentStreak, calculateLongestStreak } from '../rules/streaks';
import type { ProgressTotals } from '../storage/reports/progressReports';
import type { Tables } from '../storage/tables';
import type { ClockReading, LocalDate } from '../types/time';
import type { Celebration } from './slices/celebrationsSlice';
import type { Progress } from './slices/progressSlice';

export function deriveProgress(totals: ProgressTotals, today: LocalDate): Progress {
  const { latestRun, highestLevel, ...progress } = totals;
  return { ...progress, currentStreak: calculateCurrentStreak(latestRun, today) };
}

/** Reads the current value of every metric that an unearned badge depends on. */
export async function readBadgeMetrics(
  tables: Tables,
  totals: ProgressTotals,
): Promise<BadgeMetrics> {
  const kinds = listUnearnedBadges(totals.earnedBadges).map(({ criterion }) => criterion.kind);
  return {
    ...deriveBadgeMetrics(totals.completedLessonIds, totals),
    ...(await tables.badgeReports.getCountedMetrics(kinds)),
  };
}

/** Stores any new milestone or badge. Runs last in the transaction of every learner action. */
export async function updateAchievements(
  tables: Tables,
  now: ClockReading,
): Promise<{ progress: Progress; celebrations: Celebration[] }> {
  const stored = await tables.progressReports.getTotals(now.localDate);
  const longestStreak = calculateLongestStreak(stored.latestRun, stored.longestStreak);
  const highestLevel = Math.max(stored.highestLevel, calculateLevel(stored.totalXp));
  const isNewLevel = highestLevel > stored.highestLevel;
  if (isNewLevel || longestStreak > stored.longestStreak) {
    await tables.milestones.saveMilestones({ longestStreak, highestLevel });
  }

  const totals = { ...stored, longestStreak, highestLevel };
  const metrics = await readBadgeMetrics(tables, totals);
  const newBadges = listUnearnedBadges(totals.earnedBadges).filter((badge) =>
    isCriterionMet(badge, metrics),
  );
  const newRecords = newBadges.map(({ id }) => ({ badgeId: id, earnedAt: now.timestamp }));
  await tables.earnedBadges.insertMany(newRecords);

  const celebrations: Celebration[] = newBadges.map((badge) => ({ kind: 'badge', badge }));
  if (isNewLevel) celebrations.push({ kind: 'level', level: highestLevel });
  const earnedBadges = [...totals.earnedBadges, ...newRecords];
  return { progress: deriveProgress({ ...totals, earnedBadges }, now.localDate), celebrations };
}
