import { ScreenLayout } from '../../../components/ui';

export function AboutScreen() {
  return (
    <ScreenLayout title="About" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
