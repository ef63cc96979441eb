import { ScreenLayout } from '../../../components/ui';

export function SettingsScreen() {
  return (
    <ScreenLayout title="Settings" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
