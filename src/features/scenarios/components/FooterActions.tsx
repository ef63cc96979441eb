import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components/ui';
import { spacing } from '../../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';

type FooterAction = Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;

interface FooterActionsProps {
  primary: FooterAction;
  secondary?: FooterAction;
}

/** Buttons that replace a control which was just pressed. They stack when the text is large. */
export function FooterActions({ primary, secondary }: FooterActionsProps) {
  return (
    <DoubleTapGuard>
      <Row gap="smd" canWrap>
        {secondary && <Button {...secondary} variant="secondary" style={styles.button} />}
        <Button {...primary} style={styles.button} />
      </Row>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.sm },
});
