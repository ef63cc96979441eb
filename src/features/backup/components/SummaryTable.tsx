import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Text } from '../../../components/ui';
import { formatInteger } from '../../../lib/text';
import type { DataSummary } from '../../../storage/reports/backupReports';
import { createStyleHook, layoutStyles, spacing } from '../../../theme';

const ROWS: { key: keyof DataSummary; label: string }[] = [
  { key: 'entryCount', label: 'Reflections' },
  { key: 'lessonCount', label: 'Lessons' },
  { key: 'attemptCount', label: 'Scenario plays' },
  { key: 'challengeCount', label: 'Challenges' },
  { key: 'prepListCount', label: 'Prep lists' },
  { key: 'totalXp', label: 'XP' },
];

/** Widths at the default text size. The cells wrap below the label when both do not fit. */
const LABEL_WIDTH = 110;
const CELLS_WIDTH = 160;

function TableRow({ label, children }: { label?: string; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const flexible = [layoutStyles.grow, layoutStyles.shrink];
  return (
    <Row canWrap gap="none">
      <View style={[flexible, { flexBasis: LABEL_WIDTH * fontScale }]}>
        {label !== undefined && <Text>{label}</Text>}
      </View>
      <Row style={[flexible, { flexBasis: CELLS_WIDTH * fontScale }]}>{children}</Row>
    </Row>
  );
}

interface SummaryTableProps {
  fileSummary: DataSummary;
  /** Adds a second column. */
  storedSummary?: DataSummary;
}

export function SummaryTable({ fileSummary, storedSummary }: SummaryTableProps) {
  const styles = useStyles();
  return (
    <View>
      {storedSummary && (
        <View aria-hidden style={styles.header}>
          <TableRow>
            {['This phone', 'The file'].map((heading) => (
              <Text
                key={heading}
                variant="overline"
                color="softText"
                align="right"
                style={layoutStyles.fill}
              >
                {heading}
              </Text>
            ))}
          </TableRow>
        </View>
      )}
      {ROWS.map(({ key, label }) => {
        const fileValue = formatInteger(fileSummary[key]);
        const storedValue = storedSummary && formatInteger(storedSummary[key]);
        const storedPhrase = storedValue ? `${storedValue} on this phone, ` : '';
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${storedPhrase}${fileValue} in the file`}
            style={styles.row}
          >
            <TableRow label={label}>
              {storedValue !== undefined && (
                <Text variant="message" color="softText" align="right" style={layoutStyles.fill}>
                  {storedValue}
                </Text>
              )}
              <Text variant="heading" align="right" style={layoutStyles.fill}>
                {fileValue}
              </Text>
            </TableRow>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: palette.line },
}));
