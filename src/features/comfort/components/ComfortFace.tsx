import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../../theme';
import type { Comfort, Tone } from '../../../types/enums';

const FACES: Record<Comfort, { tone: Tone; mouthPath: string }> = {
  1: { tone: 'brand', mouthPath: 'M13 28 Q20 20 27 28' },
  2: { tone: 'accent', mouthPath: 'M14 27 Q20 23.5 26 27' },
  3: { tone: 'neutral', mouthPath: 'M14 26 H26' },
  4: { tone: 'good', mouthPath: 'M14 24.5 Q20 29.5 26 24.5' },
  5: { tone: 'okay', mouthPath: 'M12.5 23 H27.5 A7.6 7.6 0 0 1 12.5 23 Z' },
};

/** The mood icon for a comfort rating. Decorative: show `COMFORT_LABELS` beside it. */
export function ComfortFace({ comfort, size = 40 }: { comfort: Comfort; size?: number }) {
  const { tone, mouthPath } = FACES[comfort];
  const { foreground, tint } = usePalette()[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={tint} />
      <Circle cx={14} cy={16} r={2.2} fill={foreground} />
      <Circle cx={26} cy={16} r={2.2} fill={foreground} />
      <Path
        d={mouthPath}
        fill="none"
        stroke={foreground}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
