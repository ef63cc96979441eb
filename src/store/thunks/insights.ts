import {
  countEntries,
  fillComfortWeeks,
  findLowestSetting,
  INSIGHT_ENTRY_LIMIT,
  INSIGHT_WEEK_COUNT,
  listTopTechniques,
  type ComfortWeek,
  type LowestSetting,
  type TopTechnique,
} from '../../rules/insights';
import { summarizePredictions, type PredictionSummary } from '../../rules/predictionSummary';
import type { Thunk } from '../createStore';

export interface Insights {
  /** At most `INSIGHT_ENTRY_LIMIT`. */
  entryCount: number;
  weeks: ComfortWeek[];
  techniques: TopTechnique[];
  /** Null while the journal has too few entries for insights. */
  lowestSetting: LowestSetting | null;
  predictions: PredictionSummary | null;
}

export function loadInsights(): Thunk<Insights> {
  return async (_dispatch, _getState, { repository }) => {
    const totals = await repository.runQuery((tables) =>
      tables.insightReports.getInsightTotals(INSIGHT_WEEK_COUNT, INSIGHT_ENTRY_LIMIT),
    );
    return {
      entryCount: countEntries(totals.settings),
      weeks: fillComfortWeeks(totals.weeks),
      techniques: listTopTechniques(totals.techniques),
      lowestSetting: findLowestSetting(totals.settings),
      predictions: summarizePredictions(totals.predictions),
    };
  };
}
