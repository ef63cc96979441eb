import { ScreenLayout } from '../../../components/ui';

export function TurnRetryScreen() {
  return (
    <ScreenLayout title="TurnRetry" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
