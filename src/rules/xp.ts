export const LESSON_XP = 20;
export const CHALLENGE_XP = 15;
export const SCENARIO_XP_CAP = 30;
export const QUIZ_XP_PER_ANSWER = 5;
export const GAME_DAILY_XP_CAP = 20;
export const JOURNAL_ENTRY_XP = 10;
const JOURNAL_DAILY_XP_CAP = 2 * JOURNAL_ENTRY_XP;

/** Pays the improvement over `previousBestScore`, with both scores capped. */
export function calculateScenarioXp(score: number, previousBestScore: number): number {
  const improvement =
    Math.min(score, SCENARIO_XP_CAP) - Math.min(previousBestScore, SCENARIO_XP_CAP);
  return Math.max(0, improvement);
}

export function calculateQuizXp(correctCount: number): number {
  return correctCount * QUIZ_XP_PER_ANSWER;
}

export function calculateGameXp(correctCount: number, gameXpToday: number): number {
  return Math.max(0, Math.min(correctCount, GAME_DAILY_XP_CAP - gameXpToday));
}

export function calculateJournalXp(journalXpToday: number): number {
  return journalXpToday < JOURNAL_DAILY_XP_CAP ? JOURNAL_ENTRY_XP : 0;
}
