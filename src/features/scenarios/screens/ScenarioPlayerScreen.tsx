import { QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadScenario } from '../../../content/scenarios';
import type { RootRoutes, RootScreenProps } from '../../../types/routes';
import { AttemptPlayer } from '../components/AttemptPlayer';
import { useScenarioSession } from '../hooks/useScenarioSession';

export function ScenarioPlayerScreen({ route }: RootScreenProps<'ScenarioPlayer'>) {
  // Navigating to the focused route replaces its params without remounting it.
  return <SessionLoader key={route.params.scenarioId} {...route.params} />;
}

function SessionLoader({ scenarioId, inputMethod = 'tap' }: RootRoutes['ScenarioPlayer']) {
  const scenario = loadScenario(scenarioId);
  const query = useScenarioSession(scenarioId);

  if (!query.data) {
    return (
      <ScreenLayout title={scenario.title} exitButton="close">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const { session, openResult } = query.data;
  return (
    <AttemptPlayer
      key={session.attempt.id}
      scenario={scenario}
      session={session}
      wasOutdated={openResult === 'outdated'}
      initialInputMethod={inputMethod}
    />
  );
}
