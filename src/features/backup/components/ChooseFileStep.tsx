import { ActivityIndicator } from 'react-native';

import { Button, EmptyView, Notice, ScreenLayout, useAnnouncement } from '../../../components/ui';
import type { Refusal } from '../../../rules/backup/refusals';
import { usePalette } from '../../../theme';

interface ChooseFileStepProps {
  isValidating: boolean;
  /** Why the last file was refused. */
  refusal?: Refusal;
  onChooseFile(): void;
}

function ValidatingView() {
  const palette = usePalette();
  const title = 'Checking your file';
  useAnnouncement(title);
  return (
    <EmptyView icon="document-text" title={title} message="A large file can take a moment.">
      {/* It animates on the UI thread, so it keeps moving while validation blocks JavaScript. */}
      <ActivityIndicator aria-label={title} color={palette.brand.foreground} />
    </EmptyView>
  );
}

function RefusalView({ refusal }: { refusal: Refusal }) {
  useAnnouncement(`${refusal.title}. ${refusal.message}`);
  return (
    <>
      <EmptyView icon="alert-circle" {...refusal} />
      <Notice icon="shield-checkmark" title="Nothing has been changed" />
    </>
  );
}

export function ChooseFileStep({ isValidating, refusal, onChooseFile }: ChooseFileStepProps) {
  const chooseButton = (
    <Button
      label={refusal ? 'Choose another file' : 'Choose a file'}
      isDisabled={isValidating}
      onPress={onChooseFile}
    />
  );
  return (
    <ScreenLayout title="Restore" exitButton="back" footer={chooseButton}>
      {isValidating && <ValidatingView />}
      {refusal && <RefusalView refusal={refusal} />}
      {!isValidating && !refusal && (
        <>
          <EmptyView
            icon="folder-open"
            title="Carry on where you left off"
            message="Choose a file that you exported from Thaw. Nothing changes until you confirm."
          />
          <Notice
            icon="phone-portrait"
            title="Moving from another phone?"
            message={`On that phone, open Thaw's Settings, choose "Export my data" and send the file here.`}
          />
        </>
      )}
    </ScreenLayout>
  );
}
