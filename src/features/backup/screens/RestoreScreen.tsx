import { ScreenLayout } from '../../../components/ui';

export function RestoreScreen() {
  return (
    <ScreenLayout title="Restore" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
