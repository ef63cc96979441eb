import { View } from 'react-native';

import { Button, Row } from '../../../components/ui';
import { createStyleHook, layoutStyles, spacing } from '../../../theme';

interface JournalToolbarProps {
  onAdd(): void;
  onOpenInsights(): void;
}

export function JournalToolbar({ onAdd, onOpenInsights }: JournalToolbarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row canWrap style={[layoutStyles.centredColumn, styles.content]}>
        <Button
          isCompact
          icon="add"
          label="Add a reflection"
          onPress={onAdd}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon="trending-up"
          label="Insights"
          onPress={onOpenInsights}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.line, backgroundColor: palette.card },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
