import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Overline, Row } from '../../../components/ui';
import { spacing } from '../../../theme';

export function TileSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column style={styles.section}>
      <Overline>{title}</Overline>
      <Row canWrap gap="smd" align="stretch">
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
