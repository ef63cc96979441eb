import { countCorrectAnswers, type GameRound } from '../../rules/game';
import { calculateGameXp } from '../../rules/xp';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';

export interface GameReward {
  earnedXp: number;
  /** False for the first game, which has no earlier score to beat. */
  isNewBest: boolean;
}

/** Stores the result and pays up to the daily cap. A round without answers stores nothing. */
export function finishGame(resultId: string, round: GameRound): Thunk<GameReward> {
  if (round.answers.length === 0) return async () => ({ earnedXp: 0, isNewBest: false });

  return commitAction(async ({ tables, now, awardXp }) => {
    const correctCount = countCorrectAnswers(round);
    const previousBest = await tables.quizResults.findBestGame();
    await tables.quizResults.saveResult({
      id: resultId,
      kind: 'open_closed',
      correct: correctCount,
      total: round.answers.length,
      at: now.timestamp,
    });
    const gameXpToday = await tables.xpEvents.sumAmountForDate('game', now.localDate);
    return {
      earnedXp: await awardXp('game', resultId, calculateGameXp(correctCount, gameXpToday)),
      isNewBest: previousBest !== null && correctCount > previousBest.correct,
    };
  });
}
