import { ScreenLayout } from '../../../components/ui';

export function ScenarioPlayerScreen() {
  return (
    <ScreenLayout title="ScenarioPlayer" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
