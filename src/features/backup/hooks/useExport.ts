import { useState } from 'react';

import { useSubmit, useToast } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { shareExport } from '../../../store/thunks/backup';
import { updateProfile } from '../../../store/thunks/profile';
import type { Timestamp } from '../../../types/time';

/** `progress` is null unless an export is running. */
export function useExport() {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<number | null>(null);

  // A separate submission, so that retrying this write does not open the share sheet again.
  const recordExport = useSubmit(async (lastExportAt: Timestamp) => {
    await dispatch(updateProfile({ lastExportAt }));
    // The share sheet resolves in the same way when it is cancelled.
    showToast({ message: 'File made. If you sent it, check that it arrived.' });
  }, "The file was made, but Thaw couldn't note the date.");

  const exportData = useSubmit(async () => {
    setProgress(0);
    try {
      await recordExport(await dispatch(shareExport(setProgress)));
    } finally {
      setProgress(null);
    }
  }, "Couldn't export your data. Your phone's storage may be full.");

  return { progress, exportData };
}
