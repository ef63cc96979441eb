import type { ComponentProps } from 'react';

import { ExitGuard } from '../../../components/ui';

/** The exit guard of the quiz and the game. It is enabled for as long as it is mounted. */
export function UnsavedAnswersGuard(
  props: Pick<ComponentProps<typeof ExitGuard>, 'title' | 'onPrompt'>,
) {
  return (
    <ExitGuard
      {...props}
      isEnabled
      message="If you leave now, your answers won't be saved or earn XP."
      confirmLabel="Leave"
      cancelLabel="Stay"
    />
  );
}
