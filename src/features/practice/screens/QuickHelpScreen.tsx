import { ScreenLayout } from '../../../components/ui';

export function QuickHelpScreen() {
  return (
    <ScreenLayout title="QuickHelp" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
