import { useCallback } from 'react';

import { QueryFallback, ScreenLayout, Tag } from '../../../components/ui';
import { loadScenario } from '../../../content/scenarios';
import { replayTurns } from '../../../rules/scenarioConversation';
import {
  findBestExchange,
  findWeakestExchange,
  getNoXpCause,
} from '../../../rules/scenarioDebrief';
import { SCENARIO_XP_CAP } from '../../../rules/xp';
import { loadAttemptResult } from '../../../store/thunks/scenarioResults';
import { useStoredQuery } from '../../../store/useStoredQuery';
import type { RootScreenProps } from '../../../types/routes';
import { NoXpNote, ResultCard } from '../../rewards';
import { KeyMoments } from '../components/debrief/KeyMoments';
import { TranscriptLink } from '../components/debrief/TranscriptLink';
import { FooterActions } from '../components/FooterActions';

const TITLE = 'How it went';

function explainNoXp(previousBestScore: number): string {
  switch (getNoXpCause(previousBestScore)) {
    case 'cap_reached':
      return `A scenario earns up to ${SCENARIO_XP_CAP} XP, and you already have all of it from this one.`;
    case 'best_not_beaten':
      return `A scenario earns XP when you beat your best score. Your best here is ${previousBestScore}.`;
    case 'no_points':
      return 'XP comes from points, and there were none this time. Any points next time will earn some.';
  }
}

export function ScenarioDebriefScreen({ navigation, route }: RootScreenProps<'ScenarioDebrief'>) {
  const { attemptId } = route.params;
  const query = useStoredQuery(useCallback(() => loadAttemptResult(attemptId), [attemptId]));

  if (!query.data) {
    return (
      <ScreenLayout title={TITLE} exitButton="close">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }

  const { attempt, turns, earnedXp, previousBestScore } = query.data;
  const scenario = loadScenario(attempt.scenarioId);
  const conversation = replayTurns(scenario, turns);
  const weakestExchange = findWeakestExchange(conversation.exchanges);

  const secondaryAction = weakestExchange
    ? {
        label: 'Retry that turn',
        onPress: () =>
          navigation.navigate('TurnRetry', {
            attemptId,
            turnIndex: weakestExchange.turn.turnIndex,
          }),
      }
    : {
        label: 'Play again',
        onPress: () =>
          navigation.replace('ScenarioPlayer', {
            scenarioId: scenario.id,
            inputMethod: turns.at(-1)?.inputMethod,
          }),
      };

  return (
    <ScreenLayout
      title={TITLE}
      exitButton="close"
      footer={
        <FooterActions
          primary={{ label: 'Done', onPress: navigation.goBack }}
          secondary={secondaryAction}
        />
      }
    >
      <ResultCard
        score={attempt.score}
        maxScore={attempt.maxScore}
        headline={conversation.prompt.node.outcome ?? scenario.title}
        earnedXp={earnedXp}
      >
        {attempt.score > previousBestScore && <Tag icon="trophy" label="New best" />}
      </ResultCard>
      <KeyMoments
        bestExchange={findBestExchange(conversation.exchanges)}
        weakestExchange={weakestExchange}
      />
      {earnedXp === 0 && <NoXpNote reason={explainNoXp(previousBestScore)} />}
      <TranscriptLink scenario={scenario} conversation={conversation} />
    </ScreenLayout>
  );
}
