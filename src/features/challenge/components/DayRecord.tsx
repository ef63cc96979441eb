import { Column, Text } from '../../../components/ui';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import type { ChallengeDay } from '../../../types/records';
import { ComfortComparison } from './ComfortComparison';

/** Whatever the learner recorded about `day`, read-only. */
export function DayRecord({ day }: { day: ChallengeDay }) {
  return (
    <>
      <ComfortComparison day={day} />
      {day.fear !== null && <RecordedText label="What you feared" text={day.fear} />}
      {day.note !== null && <RecordedText label="Your note" text={day.note} />}
    </>
  );
}

function RecordedText({ label, text }: { label: string; text: string }) {
  const styles = useStyles();
  return (
    <Column gap="none" style={styles.block}>
      <Text variant="label" color="softText">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  block: { padding: spacing.smd, borderRadius: cornerRadius.md, backgroundColor: palette.page },
}));
