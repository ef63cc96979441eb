import { View } from 'react-native';

import { Column, Row } from '../../../components/ui';
import { cornerRadius, createStyleHook, layoutStyles } from '../../../theme';

export function SuggestionSkeleton() {
  const styles = useStyles();
  return (
    <Row gap="smd">
      <View style={styles.icon} />
      <Column style={layoutStyles.fill}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.subtitle]} />
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  icon: { width: 44, height: 44, borderRadius: cornerRadius.md, backgroundColor: palette.page },
  line: { height: 12, borderRadius: cornerRadius.pill, backgroundColor: palette.page },
  title: { width: '50%' },
  subtitle: { width: '75%' },
}));
