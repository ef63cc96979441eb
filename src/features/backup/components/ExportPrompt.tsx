import { useCallback } from 'react';

import { Button, Card, ListItem, Row, useSubmit, useToast } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import type { StoreState } from '../../../store/rootReducer';
import { checkExportIsDue } from '../../../store/thunks/backup';
import { updateProfile } from '../../../store/thunks/profile';
import { useStoredQuery } from '../../../store/useStoredQuery';
import type { Timestamp } from '../../../types/time';
import { EXPORT_ADVICE, useExport } from '../hooks/useExport';
import { TaskProgress } from './TaskProgress';

function selectLastExportOrDismissal({ profile }: StoreState): Timestamp | null {
  const timestamps = [profile?.lastExportAt, profile?.exportPromptDismissedAt];
  return timestamps.filter(Boolean).sort().at(-1) ?? null;
}

/** Offers an export once ten entries are newer than both the last export and the last dismissal. */
export function ExportPrompt() {
  const dispatch = useStoreDispatch();
  const { clock } = useDevice();
  const { showToast } = useToast();
  const timestamp = useStoreSelector(selectLastExportOrDismissal);
  const { data: isDue } = useStoredQuery(
    useCallback(() => checkExportIsDue(timestamp), [timestamp]),
  );
  const { progress, exportData } = useExport(() =>
    showToast({ message: `File made. ${EXPORT_ADVICE}` }),
  );
  const dismissPrompt = useSubmit(() =>
    dispatch(updateProfile({ exportPromptDismissedAt: clock.getNow().timestamp })),
  );

  if (!isDue) return null;
  return (
    <Card>
      <ListItem
        icon="shield-checkmark"
        tone="accent"
        title="Keep a copy?"
        subtitle="Your newest reflections are only on this phone. An export is not encrypted, so keep it private."
      />
      {progress === null ? (
        <Row justify="flex-end" canWrap>
          <Button variant="text" isCompact label="Not now" onPress={dismissPrompt} />
          <Button variant="secondary" isCompact label="Export" onPress={exportData} />
        </Row>
      ) : (
        <TaskProgress label="Making your file" fraction={progress} />
      )}
    </Card>
  );
}
