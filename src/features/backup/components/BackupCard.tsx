import { Card, ListItem, Text } from '../../../components/ui';
import type { Backup } from '../../../rules/backup/format';
import { summarizeData } from '../../../rules/backup/summary';
import type { DataSummary } from '../../../storage/reports/backupReports';
import { formatExportDate } from '../lib/formatExportDate';
import { SummaryTable } from './SummaryTable';

interface BackupCardProps {
  backup: Backup;
  storedSummary?: DataSummary;
}

/** Whose file it is, when it was made and what it holds. */
export function BackupCard({ backup: { exportedAt, data }, storedSummary }: BackupCardProps) {
  const { displayName, reminderEnabled, reminderTime } = data.profile;
  return (
    <Card>
      <ListItem
        icon="document-text"
        tone="good"
        title={displayName ? `Export for ${displayName}` : 'Your export'}
        subtitle={`Made on ${formatExportDate(exportedAt)}`}
      />
      <SummaryTable fileSummary={summarizeData(data)} storedSummary={storedSummary} />
      {reminderEnabled && (
        <Text variant="caption" color="softText">
          It has a daily reminder around {reminderTime}, so your phone may ask about notifications.
        </Text>
      )}
    </Card>
  );
}
