import type { ComponentProps } from 'react';

import { Text } from '../../../components/ui';
import { textStyles } from '../../../theme';

/** The largest text scale at which axis labels do not overlap on a 320-point screen. */
const MAX_TEXT_SCALE = 1.3;

export const MAX_LINE_HEIGHT = Math.ceil(textStyles.footnote.lineHeight * MAX_TEXT_SCALE);

export function ChartText(props: ComponentProps<typeof Text>) {
  return (
    <Text variant="footnote" color="softText" maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
  );
}
