import { listBadgeProgress, type BadgeProgress } from '../../rules/badgeProgress';
import { fillDailyXp, getPeriodStart, RECENT_DAY_COUNT } from '../../rules/recentPeriod';
import { listSkills, type Skill } from '../../rules/skills';
import type { DailyXp } from '../../storage/reports/activityQueries';
import { readBadgeMetrics } from '../achievements';
import type { Thunk } from '../createStore';

export interface ProgressDetails {
  /** Oldest first, ending today. */
  dailyXp: DailyXp[];
  completedLessonCount: number;
  finishedScenarioCount: number;
  badges: BadgeProgress[];
  skills: Skill[];
}

export function loadProgressDetails(): Thunk<ProgressDetails> {
  return (_dispatch, _getState, { repository, device }) => {
    const now = device.clock.getNow();
    const periodStart = getPeriodStart(now, RECENT_DAY_COUNT);

    return repository.runQuery(async (tables) => {
      const [totals, activity] = await Promise.all([
        tables.progressReports.getTotals(now.localDate),
        tables.skillReports.getProgressActivity(periodStart),
      ]);
      const metrics = await readBadgeMetrics(tables, totals);
      return {
        dailyXp: fillDailyXp(activity.dailyXp, periodStart.localDate),
        completedLessonCount: metrics.lessons_completed ?? 0,
        finishedScenarioCount: activity.finishedScenarios.length,
        badges: listBadgeProgress(totals.earnedBadges, metrics),
        skills: listSkills(activity),
      };
    });
  };
}
