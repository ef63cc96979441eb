import { INSIGHT_ENTRY_LIMIT } from '../../rules/insights';
import { buildPlan, type Suggestion } from '../../rules/plan';
import { getPeriodStart, RECENT_DAY_COUNT } from '../../rules/recentPeriod';
import type { Goal } from '../../types/enums';
import type { Thunk } from '../createStore';
import { selectCompletedLessonIds } from '../selectors';

export function loadPlan(goal: Goal): Thunk<Suggestion[]> {
  return async (_dispatch, getState, { repository, device }) => {
    const now = device.clock.getNow();
    const periodStart = getPeriodStart(now, RECENT_DAY_COUNT).timestamp;
    const todayStart = getPeriodStart(now, 1).timestamp;
    const [activity, dueCardCount] = await repository.runQuery((tables) =>
      Promise.all([
        tables.skillReports.getPlanActivity(periodStart, todayStart, INSIGHT_ENTRY_LIMIT),
        tables.reviewCards.countDueCards(now.localDate),
      ]),
    );
    const completedLessonIds = selectCompletedLessonIds(getState());
    return buildPlan({ ...activity, today: now.localDate, goal, completedLessonIds, dueCardCount });
  };
}
