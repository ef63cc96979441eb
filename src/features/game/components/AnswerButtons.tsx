import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components/ui';
import type { GameAnswer } from '../../../rules/game';
import { spacing } from '../../../theme';

export function AnswerButtons({ onAnswer }: { onAnswer(answer: GameAnswer): void }) {
  return (
    <Row gap="smd" canWrap style={styles.row}>
      <Button
        variant="secondary"
        icon="arrow-back"
        label="Closed"
        onPress={() => onAnswer('closed')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        trailingIcon="arrow-forward"
        label="Open"
        onPress={() => onAnswer('open')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.xs },
});
