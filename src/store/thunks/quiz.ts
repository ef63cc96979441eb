import { listQuizQuestions } from '../../content/quiz';
import {
  isCorrectResponse,
  selectQuizItems,
  type QuizItem,
  type QuizResponse,
} from '../../rules/quiz';
import { scheduleReview } from '../../rules/reviewSchedule';
import { calculateQuizXp } from '../../rules/xp';
import type { Tables } from '../../storage/tables';
import type { QuizAnswer } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';
import { selectCompletedLessonIds } from '../selectors';

export interface Quiz {
  /** The id under which the result will be stored. */
  resultId: string;
  items: QuizItem[];
}

export function drawQuiz(): Thunk<Quiz> {
  return async (_dispatch, getState, { repository, device }) => {
    const history = {
      reviewCards: await repository.runQuery((tables) => tables.reviewCards.listAll()),
      completedLessonIds: selectCompletedLessonIds(getState()),
      today: device.clock.getNow().localDate,
    };
    return {
      resultId: device.createId(),
      items: selectQuizItems(listQuizQuestions(), history, device.getRandom),
    };
  };
}

async function updateReviewCards(tables: Tables, answers: QuizAnswer[], today: LocalDate) {
  const storedCards = await tables.reviewCards.listByQuestionIds(
    answers.map(({ questionId }) => questionId),
  );
  const updatedCards = answers.map((answer) => {
    const card = storedCards.find(({ questionId }) => questionId === answer.questionId);
    return scheduleReview(card, answer, today);
  });
  await tables.reviewCards.replaceCards(updatedCards);
}

/**
 * Stores the result, its answers and their review cards. Resolves to the XP awarded, which is 0
 * for a `resultId` that is already stored.
 */
export function finishQuiz(resultId: string, responses: readonly QuizResponse[]): Thunk<number> {
  return commitAction(async ({ tables, now, awardXp }) => {
    if (await tables.quizResults.findById(resultId)) return 0;

    const correctCount = responses.filter(isCorrectResponse).length;
    const answers = responses.map((response) => ({
      resultId,
      questionId: response.question.id,
      lessonId: response.question.lessonId,
      isCorrect: isCorrectResponse(response),
      at: now.timestamp,
    }));
    await tables.quizResults.saveResult({
      id: resultId,
      kind: 'quiz',
      correct: correctCount,
      total: responses.length,
      at: now.timestamp,
    });
    await tables.quizAnswers.insertMany(answers);
    await updateReviewCards(tables, answers, now.localDate);
    return awardXp('quiz', resultId, calculateQuizXp(correctCount));
  });
}
