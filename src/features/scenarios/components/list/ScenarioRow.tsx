import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ListItem, Row, Tag } from '../../../../components/ui';
import { DIFFICULTY_LABELS, SETTING_ICONS, SETTING_LABELS } from '../../../../content/labels';
import type { ScenarioSummary } from '../../../../content/types';
import { spacing } from '../../../../theme';
import type { Difficulty, InputMethod, Tone } from '../../../../types/enums';

const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  beginner: 'accent',
  intermediate: 'brand',
  advanced: 'okay',
};

/** The width of the row's icon and the gap after it. */
const TITLE_INDENT = 56;

interface ScenarioRowProps {
  scenario: ScenarioSummary;
  /** Undefined when the scenario was never finished. */
  bestScore: number | undefined;
  isInProgress: boolean;
  inputMethod: InputMethod;
}

export const ScenarioRow = memo(function ScenarioRow({
  scenario,
  bestScore,
  isInProgress,
  inputMethod,
}: ScenarioRowProps) {
  const navigation = useNavigation();
  const { id, title, difficulty, setting } = scenario;
  const hasBestScore = bestScore !== undefined;
  return (
    <ListItem
      isCard
      icon={SETTING_ICONS[setting]}
      tone={DIFFICULTY_TONES[difficulty]}
      title={title}
      subtitle={`${DIFFICULTY_LABELS[difficulty]} · ${SETTING_LABELS[setting]}`}
      onPress={() => navigation.navigate('ScenarioPlayer', { scenarioId: id, inputMethod })}
    >
      {(hasBestScore || isInProgress) && (
        <Row canWrap style={styles.tags}>
          {hasBestScore && (
            <Tag
              icon="trophy"
              tone={bestScore > 0 ? 'good' : 'neutral'}
              label={`Best ${bestScore}`}
            />
          )}
          {isInProgress && <Tag icon="pause" tone="okay" label="In progress" />}
        </Row>
      )}
    </ListItem>
  );
});

const styles = StyleSheet.create({
  tags: { marginTop: -spacing.xs, marginLeft: TITLE_INDENT },
});
