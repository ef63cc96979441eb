import { ScreenLayout } from '../../../components/ui';

export function ChallengeScreen() {
  return (
    <ScreenLayout title="Challenge" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
