import { ScreenLayout } from '../../../components/ui';

export function PocketCardScreen() {
  return (
    <ScreenLayout title="PocketCard" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
