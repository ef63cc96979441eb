export type HapticEffect = 'selection' | 'correct' | 'incorrect' | 'achievement';

export interface Haptics {
  /** Never throws or rejects. */
  playEffect(effect: HapticEffect): void;
}
