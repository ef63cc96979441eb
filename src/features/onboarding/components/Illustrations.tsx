import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../../../theme';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The disc and sun that all three illustrations share. */
function Backdrop({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 260 260">
      <Circle cx={130} cy={130} r={122} fill={palette.card} opacity={0.7} />
      <Circle cx={202} cy={66} r={40} fill={palette.warmth} />
      {children}
    </Svg>
  );
}

export function LearnIllustration() {
  const { brand, onBrand, illustration, page } = usePalette();
  return (
    <Backdrop>
      <Rect
        x={44}
        y={62}
        width={128}
        height={156}
        rx={22}
        fill={illustration.fill}
        transform="rotate(-11 108 140)"
      />
      <Rect
        x={70}
        y={54}
        width={132}
        height={164}
        rx={24}
        fill={brand.foreground}
        stroke={page}
        strokeWidth={5}
      />
      <G {...ROUND_STROKE} stroke={onBrand} strokeWidth={7}>
        <Path d="M126 128 C126 119 114 116 114 101 A22 22 0 0 1 158 101 C158 116 146 119 146 128 Z" />
        <Path d="M129 142 H143 M98 170 H174 M112 190 H160" />
      </G>
    </Backdrop>
  );
}

export function RehearseIllustration() {
  const { brand, onBrand, illustration, page } = usePalette();
  return (
    <Backdrop>
      <Path
        d="M40 58 H144 A32 32 0 0 1 176 90 V116 A32 32 0 0 1 144 148 H60 L27 173 L32 147 A32 32 0 0 1 8 116 V90 A32 32 0 0 1 40 58 Z"
        fill={brand.foreground}
      />
      {[62, 92, 122].map((centreX) => (
        <Circle key={centreX} cx={centreX} cy={103} r={9} fill={onBrand} />
      ))}
      <Path
        d="M138 132 H224 A30 30 0 0 1 254 162 V180 A30 30 0 0 1 232 209 L236 233 L205 210 H138 A30 30 0 0 1 108 180 V162 A30 30 0 0 1 138 132 Z"
        fill={illustration.fill}
        stroke={page}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d="M156 164 Q181 192 206 164"
        {...ROUND_STROKE}
        stroke={illustration.stroke}
        strokeWidth={8}
      />
    </Backdrop>
  );
}

export function ReflectIllustration() {
  const { brand, onBrand, illustration, page } = usePalette();
  return (
    <Backdrop>
      <Rect x={24} y={70} width={170} height={130} rx={26} fill={brand.foreground} />
      <Path
        d="M52 168 L88 142 L118 152 L164 104 M140 102 H166 V128"
        {...ROUND_STROKE}
        stroke={onBrand}
        strokeWidth={8}
      />
      <Circle cx={194} cy={192} r={42} fill={illustration.fill} stroke={page} strokeWidth={5} />
      <Path
        d="M176 193 L189 206 L213 179"
        {...ROUND_STROKE}
        stroke={illustration.stroke}
        strokeWidth={8}
      />
    </Backdrop>
  );
}
