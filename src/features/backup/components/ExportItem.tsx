import { useState } from 'react';

import { Column, ListItem, Notice } from '../../../components/ui';
import { useStoreSelector } from '../../../store/hooks';
import { EXPORT_ADVICE, useExport } from '../hooks/useExport';
import { formatExportDate } from '../lib/formatExportDate';
import { TaskProgress } from './TaskProgress';

export function ExportItem() {
  const lastExportAt = useStoreSelector((state) => state.profile?.lastExportAt);
  const [hasExported, setHasExported] = useState(false);
  const { progress, exportData } = useExport(() => setHasExported(true));

  function startExport() {
    setHasExported(false);
    void exportData();
  }

  return (
    <Column>
      <ListItem
        icon="share"
        title="Export my data"
        subtitle={lastExportAt ? `Last export: ${formatExportDate(lastExportAt)}` : 'No export yet'}
        onPress={startExport}
      />
      {progress !== null && <TaskProgress label="Making your file" fraction={progress} />}
      {hasExported && (
        <Notice isAnnounced icon="document-text" title="File made" message={EXPORT_ADVICE} />
      )}
    </Column>
  );
}
