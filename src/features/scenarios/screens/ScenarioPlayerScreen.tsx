import { QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadScenario } from '../../../content/scenarios';
import { useStoreSelector } from '../../../store/hooks';
import { openScenario } from '../../../store/thunks/scenarioPlay';
import { useInitialQuery } from '../../../store/useInitialQuery';
import type { RootRoutes, RootScreenProps } from '../../../types/routes';
import { AttemptPlayer } from '../components/AttemptPlayer';

export function ScenarioPlayerScreen({ route }: RootScreenProps<'ScenarioPlayer'>) {
  // Navigating to the focused route replaces its params without remounting it.
  return <SessionLoader key={route.params.scenarioId} {...route.params} />;
}

function SessionLoader({ scenarioId, inputMethod = 'tap' }: RootRoutes['ScenarioPlayer']) {
  const scenario = loadScenario(scenarioId);
  const query = useInitialQuery(() => openScenario(scenarioId));
  const session = useStoreSelector((state) => state.scenarioSession[scenarioId]);

  if (!query.data || !session) {
    return (
      <ScreenLayout title={scenario.title} exitButton="close">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <AttemptPlayer
      key={session.attempt.id}
      scenario={scenario}
      session={session}
      wasOutdated={query.data === 'outdated'}
      initialInputMethod={inputMethod}
    />
  );
}
