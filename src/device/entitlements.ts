/** Reports which tracks the learner may open. Without an implementation, every track is open. */
export interface Entitlements {
  isTrackUnlocked(trackId: string): boolean;
}
