import { Circle, Group, Path, Points, Skia } from '@shopify/react-native-skia';

import type { Palette } from '../../../theme';
import type { Position } from '../lib/geometry';

const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 5.5;
const AREA_OPACITY = 0.12;

interface LineSegmentProps {
  positions: Position[];
  baselineY: number;
  palette: Palette;
}

/** A line with a marker on each point and a tint beneath. A single point draws only its marker. */
export function LineSegment({ positions, baselineY, palette }: LineSegmentProps) {
  const baseline = positions.map(({ x }) => ({ x, y: baselineY })).reverse();
  return (
    <Group color={palette.accent.foreground}>
      <Path path={Skia.Path.Polygon([...positions, ...baseline], true)} opacity={AREA_OPACITY} />
      <Points points={positions} mode="polygon" style="stroke" strokeWidth={LINE_WIDTH} />
      {positions.map((position, index) => (
        <Group key={index}>
          <Circle c={position} r={MARKER_RADIUS} />
          <Circle c={position} r={MARKER_RADIUS - LINE_WIDTH} color={palette.card} />
        </Group>
      ))}
    </Group>
  );
}
