import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadScenario } from '../../../content/scenarios';
import { replayTurns } from '../../../rules/scenarioConversation';
import { evaluateReply, type Reply } from '../../../rules/scenarioReply';
import type { ScenarioSession } from '../../../rules/scenarioSession';
import { loadAttempt } from '../../../store/thunks/scenarioResults';
import { useStoredQuery } from '../../../store/useStoredQuery';
import type { AttemptTurn } from '../../../types/records';
import type { RootScreenProps } from '../../../types/routes';
import { ConversationLayout } from '../components/ConversationLayout';
import { FooterActions } from '../components/FooterActions';

const TITLE = 'Retry that turn';

/** Replays one turn of a finished attempt. Nothing is scored or stored. */
export function TurnRetryScreen({ route }: RootScreenProps<'TurnRetry'>) {
  const { attemptId, turnIndex } = route.params;
  const query = useStoredQuery(useCallback(() => loadAttempt(attemptId), [attemptId]));
  const turn = query.data?.turns[turnIndex];

  if (query.data && turn) return <TurnPractice session={query.data} turn={turn} />;
  return (
    <ScreenLayout title={TITLE} exitButton="close">
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}

function TurnPractice({ session, turn }: { session: ScenarioSession; turn: AttemptTurn }) {
  const navigation = useNavigation();
  const scenario = loadScenario(session.attempt.scenarioId);
  const earlierTurns = session.turns.slice(0, turn.turnIndex);
  const [initialConversation] = useState(() => replayTurns(scenario, earlierTurns));
  const [conversation, setConversation] = useState(initialConversation);

  async function previewReply(reply: Reply) {
    const practiceTurn = { ...turn, ...evaluateReply(initialConversation.prompt, reply) };
    setConversation(replayTurns(scenario, [...earlierTurns, practiceTurn]));
  }

  const answeredFooter = (
    <FooterActions
      primary={{ label: 'Done', onPress: navigation.goBack }}
      secondary={{ label: 'Try another', onPress: () => setConversation(initialConversation) }}
    />
  );

  return (
    <ConversationLayout
      title={TITLE}
      scenario={scenario}
      conversation={conversation}
      statusText="Practice only · no score"
      isScored={false}
      initialInputMethod={turn.inputMethod}
      footer={conversation === initialConversation ? undefined : answeredFooter}
      onReply={previewReply}
    />
  );
}
