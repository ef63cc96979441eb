import { Column, ProgressBar, Row, Text, useAnnouncement } from '../../../components/ui';
import { layoutStyles } from '../../../theme';

/** The progress of an export or a restore. `fraction` is from 0 to 1. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label);
  return (
    <Column gap="xs">
      <Row aria-hidden>
        <Text variant="label" style={layoutStyles.fill}>
          {label}…
        </Text>
        <Text variant="caption" color="softText">
          {Math.round(fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
