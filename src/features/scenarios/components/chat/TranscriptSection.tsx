import { memo } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Entrance } from '../../../../components/ui';
import type { Scenario } from '../../../../content/types';
import type { Exchange, Prompt } from '../../../../rules/scenarioConversation';
import { spacing } from '../../../../theme';
import { PartnerTurn } from './PartnerTurn';
import { ReplyBubble } from './ReplyBubble';
import { ScenarioIntro } from './ScenarioIntro';
import { TurnFeedback, type FeedbackOptions } from './TurnFeedback';

interface TranscriptSectionProps extends FeedbackOptions, Pick<ViewProps, 'onLayout'> {
  scenario: Scenario;
  prompt: Prompt;
  /** Undefined in the first section. */
  previousExchange: Exchange | undefined;
  /** Undefined until `prompt` has a reply. */
  exchange: Exchange | undefined;
}

/** An answered section never changes, although its `exchange` is rebuilt after each reply. */
function hasSameTurn(previous: TranscriptSectionProps, next: TranscriptSectionProps): boolean {
  return previous.exchange !== undefined && previous.exchange.turn === next.exchange?.turn;
}

/** The intro or the previous turn's feedback, then the partner's line and the reply to it. */
export const TranscriptSection = memo(function TranscriptSection({
  scenario,
  prompt,
  previousExchange,
  exchange,
  onLayout,
  ...feedbackOptions
}: TranscriptSectionProps) {
  return (
    <Entrance onLayout={onLayout} style={styles.section}>
      {previousExchange ? (
        <TurnFeedback exchange={previousExchange} {...feedbackOptions} />
      ) : (
        <ScenarioIntro scenario={scenario} />
      )}
      <PartnerTurn partnerName={scenario.partnerName} prompt={prompt} />
      {exchange && <ReplyBubble exchange={exchange} />}
    </Entrance>
  );
}, hasSameTurn);

const styles = StyleSheet.create({
  section: { gap: spacing.smd },
});
