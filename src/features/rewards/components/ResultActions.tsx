import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components/ui';
import { useHasDelayElapsed } from '../../../lib/useHasDelayElapsed';

/** These buttons replace the ones being tapped, so a late tap must not dismiss the result. */
const ENABLE_DELAY_MS = 700;

interface ResultActionsProps {
  repeatLabel: string;
  onRepeat(): void;
  isDisabled?: boolean;
}

/** The footer of a quiz or game result. */
export function ResultActions({ repeatLabel, onRepeat, isDisabled = false }: ResultActionsProps) {
  const navigation = useNavigation();
  const hasDelayElapsed = useHasDelayElapsed(ENABLE_DELAY_MS);
  const buttonProps = { isDisabled: isDisabled || !hasDelayElapsed, style: styles.button };

  return (
    <Row gap="smd" canWrap>
      <Button {...buttonProps} variant="secondary" label={repeatLabel} onPress={onRepeat} />
      <Button {...buttonProps} label="Done" onPress={navigation.goBack} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '47%' },
});
