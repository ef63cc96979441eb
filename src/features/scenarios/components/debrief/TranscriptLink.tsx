import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet, ListItem } from '../../../../components/ui';
import type { Scenario } from '../../../../content/types';
import type { Conversation } from '../../../../rules/scenarioConversation';
import { createStyleHook, spacing } from '../../../../theme';
import { Transcript } from '../chat/Transcript';

interface TranscriptLinkProps {
  scenario: Scenario;
  conversation: Conversation;
}

/** Opens the whole conversation, with its feedback, in a sheet. */
export function TranscriptLink({ scenario, conversation }: TranscriptLinkProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListItem
        isCard
        icon="chatbubbles"
        tone="accent"
        title="Reread the conversation"
        subtitle="Every turn, with its feedback"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={scenario.title} onClose={() => setIsOpen(false)}>
          <View style={styles.chat}>
            <Transcript
              scenario={scenario}
              conversation={conversation}
              isScored
              hasLessonLinks={false}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  // The negative margin cancels the sheet's padding, so the page colour spans its width.
  chat: { marginHorizontal: -spacing.lg, padding: spacing.md, backgroundColor: palette.page },
}));
