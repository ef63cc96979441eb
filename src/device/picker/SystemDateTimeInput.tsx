import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { useMemo } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';

import { formatLongDate } from '../../lib/dates';
import {
  cornerRadius,
  createStyleHook,
  MIN_TARGET_SIZE,
  spacing,
  textStyles,
  usePalette,
} from '../../theme';
import { formatPickedValue, getPickerValues } from './pickerValues';
import type { DateTimeInputProps } from './types';

/** The compact system picker on iOS, and a button that opens the system dialog on Android. */
export function SystemDateTimeInput({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  const palette = usePalette();
  const styles = useStyles();
  // The conversion constructs `Intl` formatters, and a form re-renders on every keystroke.
  const pickerValues = useMemo(
    () => getPickerValues(mode, value, maximumDate),
    [mode, value, maximumDate],
  );
  const pickerProps = {
    mode,
    ...pickerValues,
    onValueChange: (_event: DateTimePickerChangeEvent, instant: Date) =>
      onChange(formatPickedValue(mode, instant)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.compactPicker}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={palette.brand.foreground}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  const displayedValue = mode === 'date' ? formatLongDate(value) : value;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${displayedValue}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonText}>{displayedValue}</Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  compactPicker: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.tint,
  },
  pressedButton: { opacity: 0.7 },
  buttonText: { ...textStyles.heading, color: palette.brand.foreground, textAlign: 'center' },
}));
