import { Notice, QueryFallback, ScreenLayout, Text } from '../../../components/ui';
import { INSIGHT_ENTRY_LIMIT } from '../../../rules/insights';
import { loadInsights, type Insights } from '../../../store/thunks/insights';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { ComfortCard } from '../components/ComfortCard';
import { LowestSettingCard } from '../components/LowestSettingCard';
import { PredictionCard } from '../components/PredictionCard';
import { TechniquesCard } from '../components/TechniquesCard';
import { TooFewEntries } from '../components/TooFewEntries';

function InsightCards({ insights }: { insights: Insights }) {
  const { entryCount, weeks, techniques, lowestSetting, predictions } = insights;
  // Predictions come from challenges, so they do not wait for journal entries.
  const predictionCard = predictions && <PredictionCard summary={predictions} />;

  if (!lowestSetting) {
    return (
      <>
        {predictionCard}
        <TooFewEntries entryCount={entryCount} />
      </>
    );
  }

  return (
    <>
      <ComfortCard weeks={weeks} />
      {predictionCard}
      <TechniquesCard techniques={techniques} />
      <LowestSettingCard lowest={lowestSetting} />
      {entryCount === INSIGHT_ENTRY_LIMIT && (
        <Text variant="caption" color="softText" align="center">
          Techniques and settings come from your latest {INSIGHT_ENTRY_LIMIT} reflections.
        </Text>
      )}
      {!predictions && (
        <Notice
          icon="flask"
          title="Is it as hard as you expect?"
          message="Rate your comfort before and after a daily challenge, and compare the two here."
        />
      )}
    </>
  );
}

export function InsightsScreen() {
  const query = useStoredQuery(loadInsights);
  return (
    <ScreenLayout title="Insights" exitButton="back">
      {query.data ? <InsightCards insights={query.data} /> : <QueryFallback query={query} />}
    </ScreenLayout>
  );
}
