import { ScreenLayout } from '../../../components/ui';

export function InsightsScreen() {
  return (
    <ScreenLayout title="Insights" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
