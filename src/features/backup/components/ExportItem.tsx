import { Column, ListItem } from '../../../components/ui';
import { useStoreSelector } from '../../../store/hooks';
import { useExport } from '../hooks/useExport';
import { formatExportDate } from '../lib/formatExportDate';
import { TaskProgress } from './TaskProgress';

export function ExportItem() {
  const lastExportAt = useStoreSelector((state) => state.profile?.lastExportAt);
  const { progress, exportData } = useExport();
  return (
    <Column>
      <ListItem
        icon="share"
        title="Export my data"
        subtitle={lastExportAt ? `Last export: ${formatExportDate(lastExportAt)}` : 'No export yet'}
        onPress={exportData}
      />
      {progress !== null && <TaskProgress label="Making your file" fraction={progress} />}
    </Column>
  );
}
