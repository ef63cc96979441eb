import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui';
import { MAX_SUGGESTION_COUNT } from '../../../rules/plan';
import { useStoreSelector } from '../../../store/hooks';
import { selectGoal } from '../../../store/selectors';
import { loadPlan } from '../../../store/thunks/plan';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { spacing, textStyles } from '../../../theme';
import { SuggestionRow } from './SuggestionRow';
import { SuggestionSkeleton } from './SuggestionSkeleton';

const LOADING_ROWS = Array.from({ length: MAX_SUGGESTION_COUNT }, () => null);

/** The suggestions are optional, so a failed read hides the card until the next reload. */
export function PlanCard() {
  const goal = useStoreSelector(selectGoal);
  const query = useStoredQuery(useCallback(() => loadPlan(goal), [goal]));
  const rows = query.data ?? LOADING_ROWS;
  if (query.hasFailed || rows.length === 0) return null;

  return (
    <Card overline="Also for today" style={styles.card}>
      {rows.map((suggestion, index) => (
        <View key={index} style={styles.row}>
          {suggestion ? <SuggestionRow suggestion={suggestion} /> : <SuggestionSkeleton />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.smd },
  // Tall enough for a two-line reason, so the card keeps its height when the plan loads.
  row: {
    minHeight: textStyles.heading.lineHeight + 2 * textStyles.caption.lineHeight,
    justifyContent: 'center',
  },
});
