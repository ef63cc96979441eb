import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, Text } from '../../../components/ui';
import { layoutStyles } from '../../../theme';
import type { Tone } from '../../../types/enums';

interface MeterRowProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** A label, a bar and a value on one line. With large text the bar moves below the label. */
export function MeterRow({ label, valueText, fraction, tone }: MeterRowProps) {
  return (
    <Row accessible gap="xs" canWrap>
      <Text style={styles.label}>{label}</Text>
      <Row style={styles.meter}>
        <View aria-hidden style={layoutStyles.fill}>
          <ProgressBar label={label} fraction={fraction} tone={tone} />
        </View>
        <Text variant="label" align="right" style={styles.value}>
          {valueText}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 80 },
  meter: { flexGrow: 1, flexBasis: '66%' },
  value: { minWidth: 42 },
});
