import { useState } from 'react';

import { useSubmit } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import type { ParseResult } from '../../../rules/backup/parseBackup';
import { readBackupFile } from '../lib/readBackupFile';
import { ChooseFileStep } from './ChooseFileStep';
import { ConfirmRestoreStep, type RestoreTarget } from './ConfirmRestoreStep';

/** Picks, validates, previews and restores a file. It needs no store, so start-up can use it. */
export function RestoreFlow(target: RestoreTarget) {
  const { files } = useDevice();
  const [result, setResult] = useState<ParseResult>();
  const [isValidating, setIsValidating] = useState(false);

  const chooseFile = useSubmit(async () => {
    const file = await files.pickFile();
    if (!file) return;
    setResult(undefined);
    setIsValidating(true);
    setResult(await readBackupFile(file));
    setIsValidating(false);
  }, "Couldn't open your phone's files.");

  if (result?.isValid) {
    return <ConfirmRestoreStep {...target} backup={result.backup} onChooseFile={chooseFile} />;
  }
  return (
    <ChooseFileStep
      isValidating={isValidating}
      refusal={result?.refusal}
      onChooseFile={chooseFile}
    />
  );
}
