import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Text } from '../../../components/ui';
import { layoutStyles } from '../../../theme';

export function SaveStarsFooter({ starCount, onSave }: { starCount: number; onSave(): void }) {
  if (starCount > 0) return <Button label={`Save ${starCount} to a prep list`} onPress={onSave} />;
  return (
    <Row justify="center" style={styles.hint}>
      <Icon name="star-outline" size={18} color="softText" />
      <Text color="softText" style={layoutStyles.shrink}>
        Star topics to make a prep list
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that replaces it, so that the footer keeps its height.
  hint: { minHeight: 50 },
});
