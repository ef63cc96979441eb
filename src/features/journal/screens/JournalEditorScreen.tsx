import { ScreenLayout } from '../../../components/ui';

export function JournalEditorScreen() {
  return (
    <ScreenLayout title="JournalEditor" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
