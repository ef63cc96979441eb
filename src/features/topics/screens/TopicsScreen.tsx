import { ScreenLayout } from '../../../components/ui';

export function TopicsScreen() {
  return (
    <ScreenLayout title="Topics" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
