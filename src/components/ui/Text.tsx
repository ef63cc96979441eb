import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, usePalette, type Palette, type TextVariant } from '../../theme';
import type { Tone } from '../../types/enums';

export type ForegroundColor = Tone | 'text' | 'softText' | 'onBrand' | 'onHeroButton' | 'warmth';

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  const value = palette[color];
  return typeof value === 'string' ? value : value.foreground;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

/** Themed text. It follows the system text size. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const palette = usePalette();
  const colorStyle = { color: getForegroundColor(palette, color), textAlign: align };
  return <NativeText {...props} style={[textStyles[variant], colorStyle, style]} />;
}
