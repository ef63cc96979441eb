import { memo } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Column, Entrance, MessageBubble, Text } from '../../../../components/ui';
import type { Scenario } from '../../../../content/types';
import type { Conversation, Exchange } from '../../../../rules/scenarioConversation';
import { spacing } from '../../../../theme';
import { ReplyBubble } from './ReplyBubble';
import { ScenarioIntro } from './ScenarioIntro';
import { TurnFeedback, type FeedbackOptions } from './TurnFeedback';

/** Exchanges are rebuilt after each reply. Comparing turns keeps the coach off the earlier ones. */
function isSameTurn(previous: { exchange: Exchange }, next: { exchange: Exchange }): boolean {
  return previous.exchange.turn === next.exchange.turn;
}

const MemoizedTurnFeedback = memo<typeof TurnFeedback>(TurnFeedback, isSameTurn);
const MemoizedReplyBubble = memo(ReplyBubble, isSameTurn);

/** The `FeedbackOptions` must not change after mount. */
interface TranscriptProps extends FeedbackOptions {
  scenario: Scenario;
  conversation: Conversation;
  onLatestSectionLayout?: ViewProps['onLayout'];
}

/** One section for each partner line: what led up to it, the line, and the reply if there is one. */
export function Transcript({
  scenario,
  conversation,
  onLatestSectionLayout,
  ...feedbackOptions
}: TranscriptProps) {
  const { exchanges, prompt } = conversation;
  return (
    <Column role="log" gap="smd">
      {[...exchanges, prompt].map(({ node, partnerText }, index) => {
        const previousExchange = exchanges[index - 1];
        const exchange = exchanges[index];
        return (
          <Entrance
            key={node.id}
            onLayout={exchange ? undefined : onLatestSectionLayout}
            style={styles.section}
          >
            {previousExchange ? (
              <MemoizedTurnFeedback exchange={previousExchange} {...feedbackOptions} />
            ) : (
              <ScenarioIntro scenario={scenario} />
            )}
            {node.narration !== undefined && (
              <Text variant="caption" color="softText" align="center" style={styles.narration}>
                {node.narration}
              </Text>
            )}
            <MessageBubble partnerName={scenario.partnerName} text={partnerText} />
            {exchange && <MemoizedReplyBubble exchange={exchange} />}
          </Entrance>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.smd },
  narration: { paddingHorizontal: spacing.md },
});
