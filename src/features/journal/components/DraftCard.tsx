import { View } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '../../../components/ui';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import type { JournalDraft } from '../../../types/records';

interface DraftCardProps {
  draft: JournalDraft;
  onOpen(): void;
  onDiscard?(): void;
}

export function DraftCard({ draft, onOpen, onDiscard }: DraftCardProps) {
  const styles = useDraftCardStyles();
  const preview = draft.wentWell.trim() || draft.improve.trim() || draft.who.trim();
  return (
    <Row gap="none" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        <Icon name="document-text" size={22} color="okay" />
        <View style={layoutStyles.fill}>
          <Text variant="heading" color="okay">
            Continue your draft
          </Text>
          {preview !== '' && (
            <Text variant="caption" color="okay" numberOfLines={2}>
              {preview}
            </Text>
          )}
        </View>
        {!onDiscard && <Icon name="chevron-forward" size={18} color="okay" />}
      </Touchable>
      {onDiscard && <DiscardDraftButton onPress={onDiscard} />}
    </Row>
  );
}

export function DiscardDraftButton({ onPress }: { onPress(): void }) {
  return <IconButton icon="trash-outline" label="Discard draft" color="okay" onPress={onPress} />;
}

export const useDraftCardStyles = createStyleHook((palette) => ({
  card: {
    paddingRight: spacing.xs,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.okay.tint,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.smd,
    paddingLeft: spacing.md,
  },
}));
