import gameQuestionsJson from '../../assets/content/game-questions.json';
import type { GameQuestion } from './types';

/** The lesson that teaches the difference between open and closed questions. */
export const GAME_LESSON_ID = 'open-the-question';

export function listGameQuestions(): readonly GameQuestion[] {
  return gameQuestionsJson as GameQuestion[];
}
