import { ScreenLayout } from '../../../components/ui';

export function PrepListsScreen() {
  return (
    <ScreenLayout title="PrepLists" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
