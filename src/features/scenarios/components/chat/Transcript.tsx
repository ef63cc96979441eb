import type { ViewProps } from 'react-native';

import { Column } from '../../../../components/ui';
import type { Scenario } from '../../../../content/types';
import type { Conversation } from '../../../../rules/scenarioConversation';
import { TranscriptSection } from './TranscriptSection';
import type { FeedbackOptions } from './TurnFeedback';

interface TranscriptProps extends FeedbackOptions {
  scenario: Scenario;
  conversation: Conversation;
  onLatestSectionLayout?: ViewProps['onLayout'];
}

/** The conversation so far, with one section for each partner line. */
export function Transcript({
  conversation,
  onLatestSectionLayout,
  ...sectionProps
}: TranscriptProps) {
  const { exchanges } = conversation;
  return (
    <Column role="log" gap="smd">
      {[...exchanges, conversation.prompt].map((prompt, index) => (
        <TranscriptSection
          key={prompt.node.id}
          {...sectionProps}
          prompt={prompt}
          previousExchange={exchanges[index - 1]}
          exchange={exchanges[index]}
          onLayout={index === exchanges.length ? onLatestSectionLayout : undefined}
        />
      ))}
    </Column>
  );
}
