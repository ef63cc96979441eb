import { ScreenLayout } from '../../../components/ui';

export function ChallengeHistoryScreen() {
  return (
    <ScreenLayout title="ChallengeHistory" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
