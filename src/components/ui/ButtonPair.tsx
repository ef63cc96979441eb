import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';

interface ButtonPairProps {
  /** Without it, `trailing` takes the whole width. */
  leading?: ButtonProps;
  trailing: ButtonProps;
}

/** A secondary and a primary button on one line. They stack when the text is large. */
export function ButtonPair({ leading, trailing }: ButtonPairProps) {
  return (
    <Row gap="smd" canWrap>
      {leading && <Button variant="secondary" {...leading} style={styles.button} />}
      <Button {...trailing} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.sm },
});
