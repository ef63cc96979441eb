import type { Tone } from '../types/enums';

export interface ToneColors {
  foreground: string;
  tint: string;
}

/** Colours by meaning. Each text colour has a contrast of at least 4.5 on its backgrounds. */
export interface Palette extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  text: string;
  softText: string;
  line: string;
  /** Outline of inputs and switches, with a contrast of at least 3 on `card`. */
  controlOutline: string;
  tabBar: string;
  ownBubble: string;
  onBrand: string;
  /** Streaks, XP and stars. */
  warmth: string;
  /** The deep blue card that leads a screen. */
  hero: {
    background: string;
    text: string;
    softText: string;
    button: string;
    reward: string;
    onReward: string;
  };
  onHeroButton: string;
  /** Secondary fill of illustrations, and the strokes drawn on it. */
  illustration: { fill: string; stroke: string };
  backdrop: string;
  shadow: string;
  /** Shadow of elements that float above the screen. */
  strongShadow: string;
}

export const lightPalette: Palette = {
  page: '#f6f7fb',
  card: '#ffffff',
  text: '#111827',
  softText: '#565e6c',
  line: '#e5e7eb',
  controlOutline: '#8b93a1',
  tabBar: '#eef6fc',
  ownBubble: '#d6e8ff',
  onBrand: '#ffffff',
  warmth: '#f59e0b',
  brand: { foreground: '#14207a', tint: '#e3e8ff' },
  accent: { foreground: '#1565c0', tint: '#e3f2fd' },
  good: { foreground: '#065f46', tint: '#dcfce7' },
  okay: { foreground: '#92400e', tint: '#fef3c7' },
  weak: { foreground: '#991b1b', tint: '#fee2e2' },
  neutral: { foreground: '#565e6c', tint: '#eceef3' },
  hero: {
    background: '#14207a',
    text: '#ffffff',
    softText: '#c9d3ff',
    button: '#ffffff',
    reward: '#fbbf24',
    onReward: '#111827',
  },
  onHeroButton: '#14207a',
  illustration: { fill: '#60a5fa', stroke: '#14207a' },
  backdrop: 'rgba(11, 18, 64, 0.45)',
  shadow: 'rgba(17, 24, 39, 0.08)',
  strongShadow: 'rgba(17, 24, 39, 0.2)',
};

export const darkPalette: Palette = {
  page: '#141419',
  card: '#1e1e24',
  text: '#f4f4f5',
  softText: '#a8b0bc',
  line: '#2e2e36',
  controlOutline: '#6e7480',
  tabBar: '#101015',
  ownBubble: '#1a3658',
  onBrand: '#0b1240',
  warmth: '#fbbf24',
  brand: { foreground: '#9db2ff', tint: '#1a2744' },
  accent: { foreground: '#7ab6fb', tint: '#172a45' },
  good: { foreground: '#86efac', tint: '#052e16' },
  okay: { foreground: '#fcd34d', tint: '#422006' },
  weak: { foreground: '#fca5a5', tint: '#450a0a' },
  neutral: { foreground: '#a8b0bc', tint: '#2a2a32' },
  hero: { ...lightPalette.hero, background: '#232f86' },
  onHeroButton: '#14207a',
  illustration: { fill: '#3b82f6', stroke: '#0b1240' },
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  strongShadow: 'rgba(0, 0, 0, 0.7)',
};
