import type { LocalDate, Timestamp } from '../../types/time';
import type { SqlConnection } from '../connection';
import {
  ANY_PREP_LIST_QUERY,
  buildAnswerResultQuery,
  buildDailyXpQuery,
  buildDoneChallengeQuery,
  buildEntryTechniqueQuery,
  buildFinishedScenarioQuery,
  buildRecentActivityQuery,
  buildRecentScenarioQuery,
  buildReplyResultQuery,
} from './activityQueries';
import { buildSettingComfortQuery } from './insightReports';
import { selectLists } from './selectLists';

/** The start of a period, for records that have a date and for those that have only a time. */
export interface PeriodStart {
  localDate: LocalDate;
  timestamp: Timestamp;
}

export function createSkillReports(connection: SqlConnection) {
  return {
    getProgressActivity: ({ localDate, timestamp }: PeriodStart) =>
      selectLists(connection, {
        replies: buildReplyResultQuery(timestamp),
        answers: buildAnswerResultQuery(timestamp),
        techniques: buildEntryTechniqueQuery(localDate),
        challenges: buildDoneChallengeQuery(localDate),
        dailyXp: buildDailyXpQuery(localDate),
        finishedScenarios: buildFinishedScenarioQuery(),
      }),

    async getPlanActivity(periodStart: Timestamp, todayStart: Timestamp, entryLimit: number) {
      const lists = await selectLists(connection, {
        replies: buildReplyResultQuery(periodStart),
        answers: buildAnswerResultQuery(periodStart),
        settings: buildSettingComfortQuery(entryLimit),
        finishedScenarios: buildFinishedScenarioQuery(),
        todayScenarios: buildRecentScenarioQuery(todayStart),
        todayActivities: buildRecentActivityQuery(todayStart),
        prepLists: ANY_PREP_LIST_QUERY,
      });
      return {
        replies: lists.replies,
        answers: lists.answers,
        settings: lists.settings,
        finishedScenarioIds: lists.finishedScenarios.map(({ scenarioId }) => scenarioId),
        todayScenarioIds: lists.todayScenarios.map(({ scenarioId }) => scenarioId),
        todayActivityKinds: lists.todayActivities.map(({ kind }) => kind),
        hasPrepList: lists.prepLists.length > 0,
      };
    },
  };
}
