import { StyleSheet } from 'react-native';

import { MessageBubble, Text } from '../../../../components/ui';
import type { Prompt } from '../../../../rules/scenarioConversation';
import { spacing } from '../../../../theme';

/** The partner's reaction and line share one bubble, unless narration comes between them. */
export function PartnerTurn({ partnerName, prompt }: { partnerName: string; prompt: Prompt }) {
  const { node, reaction, partnerText } = prompt;
  if (node.narration === undefined)
    return <MessageBubble partnerName={partnerName} text={partnerText} />;
  return (
    <>
      {reaction !== undefined && <MessageBubble partnerName={partnerName} text={reaction} />}
      <Text variant="caption" color="softText" align="center" style={styles.narration}>
        {node.narration}
      </Text>
      <MessageBubble partnerName={partnerName} text={node.partnerLine} />
    </>
  );
}

const styles = StyleSheet.create({
  narration: { paddingHorizontal: spacing.md },
});
