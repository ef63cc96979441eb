import { cornerRadius, createStyleHook, layoutStyles, spacing, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  correct: { icon: 'checkmark-circle', tone: 'good', description: 'Best answer' },
  incorrect: { icon: 'close-circle', tone: 'weak', description: 'Your answer' },
} as const;

interface AnswerButtonProps {
  text: string;
  mark?: keyof typeof MARKS;
  isDisabled?: boolean;
  onPress(): void;
}

/** One reply or multiple-choice answer. */
export function AnswerButton({ text, mark, isDisabled, onPress }: AnswerButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const appearance = mark && MARKS[mark];
  const colors = appearance && palette[appearance.tone];
  return (
    <Touchable
      aria-label={appearance && `${appearance.description}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        colors && { borderColor: colors.foreground, backgroundColor: colors.tint },
      ]}
    >
      <Text style={layoutStyles.fill}>{text}</Text>
      {appearance && <Icon name={appearance.icon} color={appearance.tone} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.smd,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.card,
  },
}));
