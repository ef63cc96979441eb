import { ScreenLayout } from '../../../components/ui';

export function SourcesScreen() {
  return (
    <ScreenLayout title="Sources" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
