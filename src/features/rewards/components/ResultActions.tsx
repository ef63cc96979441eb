import { useNavigation } from '@react-navigation/native';

import { ButtonPair } from '../../../components/ui';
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
  const buttonProps = { isDisabled: isDisabled || !hasDelayElapsed };

  return (
    <ButtonPair
      leading={{ ...buttonProps, label: repeatLabel, onPress: onRepeat }}
      trailing={{ ...buttonProps, label: 'Done', onPress: navigation.goBack }}
    />
  );
}
