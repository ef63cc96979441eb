import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../../components/ui';
import { layoutStyles } from '../../../theme';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DiscardDraftButton, useDraftCardStyles } from './DraftCard';

interface RestoredDraftNoticeProps {
  isEdit: boolean;
  onDiscard(): Promise<void>;
}

export function RestoredDraftNotice({ isEdit, onDiscard }: RestoredDraftNoticeProps) {
  const styles = useDraftCardStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap="none" style={styles.card}>
      <View style={styles.content}>
        <Icon name="document-text" size={22} color="okay" />
        <Text variant="label" color="okay" style={layoutStyles.fill}>
          {isEdit ? 'Showing your unsaved changes' : 'Your draft, as you left it'}
        </Text>
      </View>
      <DiscardDraftButton onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DiscardDraftSheet onDiscard={onDiscard} onCancel={() => setIsConfirming(false)} />
      )}
    </Row>
  );
}
