const LEVEL_XP_FACTOR = 50;

export interface LevelProgress {
  level: number;
  /** The total XP at which the next level starts. */
  nextLevelXp: number;
  /** Position between this level's threshold and the next, in [0, 1). */
  fraction: number;
}

export function calculateLevel(totalXp: number): number {
  return Math.floor(Math.sqrt(totalXp / LEVEL_XP_FACTOR)) + 1;
}

export function calculateLevelProgress(totalXp: number): LevelProgress {
  const level = calculateLevel(totalXp);
  const levelStartXp = LEVEL_XP_FACTOR * (level - 1) ** 2;
  const nextLevelXp = LEVEL_XP_FACTOR * level ** 2;
  return { level, nextLevelXp, fraction: (totalXp - levelStartXp) / (nextLevelXp - levelStartXp) };
}
