import { useState, type ChangeEvent, type CSSProperties } from 'react';

import type { DateTimeInputProps } from '../../src/device/picker/types';
import {
  cornerRadius,
  darkPalette,
  fontFamily,
  MIN_TARGET_SIZE,
  spacing,
  textStyles,
  usePalette,
  type Palette,
} from '../../src/theme';

/** Makes a partly typed year, such as 0202, invalid. */
const MINIMUM_DATE = '1900-01-01';

function getInputStyle(palette: Palette): CSSProperties {
  return {
    boxSizing: 'border-box',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    padding: `0 ${spacing.md}px`,
    border: 'none',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.tint,
    color: palette.brand.foreground,
    colorScheme: palette === darkPalette ? 'dark' : 'light',
    fontFamily: fontFamily.semiBold,
    fontSize: textStyles.heading.fontSize,
  };
}

/** The browser's own date or time input. It reports complete values, and the form validates them. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  const palette = usePalette();
  // An incomplete value stays visible until the input loses focus.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const isComplete = target.validity.valid || target.validity.rangeOverflow;
    setInvalidValue(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={invalidValue ?? value}
      min={mode === 'date' ? MINIMUM_DATE : undefined}
      max={mode === 'date' ? maximumDate : undefined}
      onChange={handleChange}
      onBlur={() => setInvalidValue(null)}
      style={getInputStyle(palette)}
    />
  );
}
