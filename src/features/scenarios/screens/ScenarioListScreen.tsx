import { ScreenLayout } from '../../../components/ui';

export function ScenarioListScreen() {
  return (
    <ScreenLayout title="ScenarioList" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
