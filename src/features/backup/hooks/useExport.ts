import { useState } from 'react';

import { useSubmit } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { shareExport } from '../../../store/thunks/backup';
import { updateProfile } from '../../../store/thunks/profile';
import type { Timestamp } from '../../../types/time';

/** Makes no claim that the file was saved, because a cancelled share sheet also resolves. */
export const EXPORT_ADVICE = 'If you sent it somewhere, check that it arrived.';

/** `progress` is null unless an export is running. */
export function useExport(onExported: () => void) {
  const dispatch = useStoreDispatch();
  const [progress, setProgress] = useState<number | null>(null);

  // A separate submission, so that retrying this write does not open the share sheet again.
  const recordExport = useSubmit(async (lastExportAt: Timestamp) => {
    await dispatch(updateProfile({ lastExportAt }));
    onExported();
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
