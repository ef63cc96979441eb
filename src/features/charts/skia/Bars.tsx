import { RoundedRect } from '@shopify/react-native-skia';

import type { Palette } from '../../../theme';
import type { Position } from '../lib/geometry';

const BAR_WIDTH_FRACTION = 0.66;
const BAR_RADIUS = 4;
/** Keeps a value of zero visible as a stub. */
const MIN_BAR_HEIGHT = 3;

interface BarsProps {
  positions: Position[];
  slotWidth: number;
  baselineY: number;
  palette: Palette;
}

export function Bars({ positions, slotWidth, baselineY, palette }: BarsProps) {
  const width = slotWidth * BAR_WIDTH_FRACTION;

  return positions.map(({ x, y }, index) => {
    const height = Math.max(baselineY - y, MIN_BAR_HEIGHT);
    const valueColor = index === positions.length - 1 ? palette.warmth : palette.accent.foreground;
    return (
      <RoundedRect
        key={index}
        x={x - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        r={BAR_RADIUS}
        color={y < baselineY ? valueColor : palette.line}
      />
    );
  });
}
