import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../../theme';
import type { IconName } from '../../types/icons';
import { getForegroundColor, type ForegroundColor } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative glyph, hidden from screen readers. Adjacent text must carry its meaning. */
export function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(palette, color)} />
  );
}
