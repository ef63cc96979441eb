import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, EmptyView, QueryFallback, Row, ScreenLayout, Text } from '../../../components/ui';
import { DIFFICULTY_LABELS, SETTING_LABELS } from '../../../content/labels';
import { listScenarioSummaries } from '../../../content/scenarios';
import { formatCount } from '../../../lib/text';
import { loadScenarioStatuses } from '../../../store/thunks/scenarioResults';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { spacing } from '../../../theme';
import type { Difficulty, InputMethod, Setting } from '../../../types/enums';
import type { PracticeScreenProps } from '../../../types/routes';
import { FilterMenu } from '../components/list/FilterMenu';
import { ScenarioRow } from '../components/list/ScenarioRow';

const TITLES: Record<InputMethod, string> = {
  tap: 'Scenarios',
  voice: 'Voice practice',
  text: 'Typing practice',
};

export function ScenarioListScreen({ route }: PracticeScreenProps<'ScenarioList'>) {
  const inputMethod = route.params?.inputMethod ?? 'tap';
  const [setting, setSetting] = useState<Setting>();
  const [difficulty, setDifficulty] = useState<Difficulty>();
  const query = useStoredQuery(loadScenarioStatuses);
  const statuses = query.data;
  const scenarios = listScenarioSummaries()
    .filter((scenario) => !difficulty || scenario.difficulty === difficulty)
    .filter((scenario) => !setting || scenario.setting === setting);

  const header = (
    <Column gap="smd" style={styles.item}>
      <Row canWrap>
        <FilterMenu
          label="Difficulty"
          allLabel="Any difficulty"
          options={DIFFICULTY_LABELS}
          value={difficulty}
          onChange={setDifficulty}
        />
        <FilterMenu
          label="Setting"
          allLabel="Any setting"
          options={SETTING_LABELS}
          value={setting}
          onChange={setSetting}
        />
      </Row>
      <Text aria-live="polite" variant="overline" color="softText">
        {formatCount(scenarios.length, 'scenario')}
      </Text>
    </Column>
  );

  return (
    <ScreenLayout title={TITLES[inputMethod]} exitButton="back" isScrollable={!statuses}>
      {statuses ? (
        <FlashList
          data={scenarios}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyView
              icon="chatbubbles"
              title="No scenarios match"
              message="Try another difficulty or setting."
            />
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ScenarioRow
                scenario={item}
                bestScore={statuses.bestScores.get(item.id)}
                isInProgress={statuses.inProgressScenarioIds.includes(item.id)}
                inputMethod={inputMethod}
              />
            </View>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.smd },
});
