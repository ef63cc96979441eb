import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Notice, Text, useSubmit } from '../../../components/ui';
import type { Scenario } from '../../../content/types';
import { formatCount, preventLineBreaks } from '../../../lib/text';
import { countScenarioTurns, replayTurns } from '../../../rules/scenarioConversation';
import type { ScenarioSession } from '../../../rules/scenarioSession';
import { useStoreDispatch } from '../../../store/hooks';
import { restartScenario, submitReply } from '../../../store/thunks/scenarioPlay';
import type { InputMethod } from '../../../types/enums';
import { ConversationLayout } from './ConversationLayout';
import { FooterActions } from './FooterActions';

interface AttemptPlayerProps {
  scenario: Scenario;
  session: ScenarioSession;
  /** True when this attempt replaces one that a content update made unplayable. */
  wasOutdated: boolean;
  initialInputMethod: InputMethod;
}

/** Plays one attempt. If it already has turns on mount, it first offers to resume or start over. */
export function AttemptPlayer({
  scenario,
  session: { attempt, turns },
  wasOutdated,
  initialInputMethod,
}: AttemptPlayerProps) {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [isPaused, setIsPaused] = useState(wasOutdated || turns.length > 0);
  const conversation = useMemo(() => replayTurns(scenario, turns), [scenario, turns]);
  const restartAttempt = useSubmit(() => dispatch(restartScenario(scenario.id)));
  const resumeAttempt = () => setIsPaused(false);
  const openDebrief = () =>
    navigation.dispatch(StackActions.replace('ScenarioDebrief', { attemptId: attempt.id }));

  const isFinished = attempt.status === 'finished';
  const turnText = isFinished
    ? 'Finished'
    : `Turn ${turns.length + 1} of ${countScenarioTurns(scenario)}`;
  const pointsText = preventLineBreaks(formatCount(attempt.score, 'point'));

  function renderFooter() {
    if (isFinished)
      return <FooterActions primary={{ label: 'See how it went', onPress: openDebrief }} />;
    if (!isPaused) return undefined;
    if (wasOutdated) {
      return (
        <>
          <Notice
            isAnnounced
            icon="refresh"
            title="This scenario has been updated"
            message="It has changed since you left it, so it starts from the beginning. Your XP and best scores are safe."
          />
          <FooterActions primary={{ label: 'Start', onPress: resumeAttempt }} />
        </>
      );
    }
    return (
      <>
        <Text variant="heading" align="center">
          Carry on where you left off?
        </Text>
        <FooterActions
          primary={{ label: 'Resume', onPress: resumeAttempt }}
          secondary={{ label: 'Start over', onPress: restartAttempt }}
        />
      </>
    );
  }

  return (
    <ConversationLayout
      title={scenario.title}
      scenario={scenario}
      conversation={conversation}
      statusText={`${turnText} · ${pointsText}`}
      isScored
      initialInputMethod={initialInputMethod}
      footer={renderFooter()}
      onReply={(reply) => dispatch(submitReply(scenario.id, turns.length, reply))}
    />
  );
}
