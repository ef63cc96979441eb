import { ButtonPair, type ButtonProps } from '../../../components/ui';
import { DoubleTapGuard } from './DoubleTapGuard';

type FooterAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface FooterActionsProps {
  primary: FooterAction;
  secondary?: FooterAction;
}

/** Buttons that replace a control which was just pressed. */
export function FooterActions({ primary, secondary }: FooterActionsProps) {
  return (
    <DoubleTapGuard>
      <ButtonPair leading={secondary} trailing={primary} />
    </DoubleTapGuard>
  );
}
