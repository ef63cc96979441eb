import { StyleSheet } from 'react-native';

import { Button, Notice } from '../../../components/ui';
import { spacing } from '../../../theme';

interface DayChangedNoticeProps {
  message: string;
  onShowToday(): void;
}

export function DayChangedNotice({ message, onShowToday }: DayChangedNoticeProps) {
  return (
    <Notice isAnnounced tone="brand" icon="moon" title="The day has changed" message={message}>
      <Button isCompact label="See today's challenge" onPress={onShowToday} style={styles.button} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.xs },
});
