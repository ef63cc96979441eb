import type { GameQuestion } from '../content/types';

export const GAME_DURATION_SECONDS = 60;

export type GameAnswer = GameQuestion['answer'];

export interface GameRound {
  deck: GameQuestion[];
  /** The learner's answer to the card at the same index of `deck`. */
  answers: GameAnswer[];
}

export function listMissedQuestions({ deck, answers }: GameRound): GameQuestion[] {
  return deck.slice(0, answers.length).filter(({ answer }, index) => answer !== answers[index]);
}

export function countCorrectAnswers(round: GameRound): number {
  return round.answers.length - listMissedQuestions(round).length;
}

/** A negative `elapsedMs`, from a clock that was set back, adds no time. */
export function deductElapsedTime(remainingMs: number, elapsedMs: number): number {
  return Math.max(0, remainingMs - Math.max(0, elapsedMs));
}
