import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenLayout } from '../../../components/ui';
import type { Scenario } from '../../../content/types';
import type { Conversation } from '../../../rules/scenarioConversation';
import type { Reply } from '../../../rules/scenarioReply';
import { layoutStyles, spacing } from '../../../theme';
import type { InputMethod } from '../../../types/enums';
import { useChatScroll } from '../hooks/useChatScroll';
import { useInputMethod } from '../hooks/useInputMethod';
import { usePinnedBar } from '../hooks/usePinnedBar';
import { useTurnEffects } from '../hooks/useTurnEffects';
import { getVisibleMood } from '../lib/turnFeedback';
import { PartnerBar } from './chat/PartnerBar';
import { ScrollToEndButton } from './chat/ScrollToEndButton';
import { Transcript } from './chat/Transcript';
import { ReplyPanel } from './reply/ReplyPanel';

const SWITCH_BUTTONS = {
  tap: { icon: 'list-outline', label: 'Choose a reply' },
  voice: { icon: 'mic-outline', label: 'Speak your reply' },
  text: { icon: 'keypad-outline', label: 'Type your reply' },
} as const;

interface ConversationLayoutProps {
  title: string;
  scenario: Scenario;
  conversation: Conversation;
  /** Shown below the partner's name. */
  statusText: string;
  isScored: boolean;
  initialInputMethod: InputMethod;
  /** Replaces the reply controls. */
  footer?: ReactElement;
  /** If it rejects, the input is kept and a retry is offered. */
  onReply(reply: Reply): Promise<void>;
}

/** The chat screen: the partner, the conversation so far and the controls for the next reply. */
export function ConversationLayout({
  title,
  scenario,
  conversation,
  statusText,
  isScored,
  initialInputMethod,
  footer,
  onReply,
}: ConversationLayoutProps) {
  const { node } = conversation.prompt;
  const turnIndex = conversation.exchanges.length;
  const { inputMethod, alternativeMethod, setInputMethod } = useInputMethod(initialInputMethod);
  const { isBarPinned, handleBarLayout } = usePinnedBar();
  const { isEndHidden, scrollViewProps, handleLatestSectionLayout, scrollToEnd } =
    useChatScroll(turnIndex);
  useTurnEffects(conversation, scenario.partnerName, isScored);

  function switchInputMethod(method: InputMethod) {
    setInputMethod(method);
    scrollToEnd();
  }

  const switchButton = {
    ...SWITCH_BUTTONS[alternativeMethod],
    onPress: () => switchInputMethod(alternativeMethod),
  };
  const partnerBar = (
    <PartnerBar
      partnerName={scenario.partnerName}
      mood={getVisibleMood(conversation)}
      statusText={statusText}
      onLayout={handleBarLayout}
    />
  );
  const replyPanel = (
    <ReplyPanel
      key={node.id}
      node={node}
      inputMethod={inputMethod}
      onInputMethodChange={switchInputMethod}
      onReplyStart={scrollToEnd}
      onReply={onReply}
    />
  );

  return (
    <ScreenLayout
      title={title}
      exitButton="close"
      action={footer ? undefined : switchButton}
      topBar={isBarPinned && partnerBar}
      isScrollable={false}
      footer={footer ?? replyPanel}
      isFooterRaised
      isFooterScrollable
      scrollKey={turnIndex}
    >
      <ScrollView
        {...scrollViewProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.grow}
      >
        {!isBarPinned && partnerBar}
        <View style={styles.chat}>
          <Transcript
            scenario={scenario}
            conversation={conversation}
            isScored={isScored}
            hasLessonLinks
            onLatestSectionLayout={handleLatestSectionLayout}
          />
        </View>
      </ScrollView>
      {isEndHidden && <ScrollToEndButton onPress={scrollToEnd} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  chat: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
});
