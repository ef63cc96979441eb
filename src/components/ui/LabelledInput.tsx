import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { cornerRadius, createStyleHook, spacing, textStyles, usePalette } from '../../theme';
import { FieldError } from './FieldError';
import { Column } from './Flex';
import { Text } from './Text';

export type TextInputHandle = ComponentRef<typeof TextInput>;

/** `maxLength` is omitted because it truncates pasted text silently; pass `error` instead. */
export interface LabelledInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps `label` as the accessible name without drawing it. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInputHandle>;
}

export function LabelledInput({
  label,
  isLabelHidden = false,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: LabelledInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        {...props}
        aria-label={label}
        accessibilityHint={error ?? props.accessibilityHint}
        placeholderTextColor={palette.softText}
        cursorColor={palette.brand.foreground}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    minHeight: 48,
    padding: spacing.smd,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: textStyles.message.fontFamily,
    fontSize: textStyles.message.fontSize,
  },
  // Long text scrolls inside the field, which keeps the caret above the keyboard.
  multiline: { minHeight: 92, maxHeight: 160, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.brand.foreground,
    outlineColor: palette.brand.foreground,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.weak.foreground, outlineColor: palette.weak.foreground },
}));
