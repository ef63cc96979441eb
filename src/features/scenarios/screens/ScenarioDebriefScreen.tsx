import { ScreenLayout } from '../../../components/ui';

export function ScenarioDebriefScreen() {
  return (
    <ScreenLayout title="ScenarioDebrief" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
