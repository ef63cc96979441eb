import type { QuizQuestion } from '../content/types';
import { compareDates } from '../lib/dates';
import { shuffleItems, type RandomSource } from '../lib/random';
import type { ReviewCard } from '../types/records';
import type { LocalDate } from '../types/time';

export const QUIZ_QUESTION_COUNT = 5;

/** In order of selection priority. */
const REVIEW_STATUSES = ['due', 'missed', 'unseen', 'scheduled'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export interface QuizItem {
  question: QuizQuestion;
  reviewStatus: ReviewStatus;
  /** Indexes into `question.choices`, in display order. */
  choiceOrder: number[];
}

export interface QuizResponse {
  question: QuizQuestion;
  /** Index into `question.choices`. */
  selectedIndex: number;
}

interface QuizHistory {
  completedLessonIds: readonly string[];
  reviewCards: readonly ReviewCard[];
  today: LocalDate;
}

function listEligibleQuestions(
  questions: readonly QuizQuestion[],
  completedLessonIds: readonly string[],
): readonly QuizQuestion[] {
  const studiedQuestions = questions.filter(({ lessonId }) =>
    completedLessonIds.includes(lessonId),
  );
  return studiedQuestions.length > 0 ? studiedQuestions : questions;
}

function getReviewStatus(card: ReviewCard | undefined, today: LocalDate): ReviewStatus {
  if (!card) return 'unseen';
  if (card.dueDate <= today) return 'due';
  return card.wasLastCorrect ? 'scheduled' : 'missed';
}

/** Orders cards of equal status: missed before correct, then least recently reviewed first. */
function compareCards(first: ReviewCard | undefined, second: ReviewCard | undefined): number {
  if (!first || !second) return 0;
  return (
    Number(first.wasLastCorrect) - Number(second.wasLastCorrect) ||
    compareDates(first.lastReviewDate, second.lastReviewDate)
  );
}

/** Selects the questions of one quiz by review status. Ties are broken at random. */
export function selectQuizItems(
  questions: readonly QuizQuestion[],
  { completedLessonIds, reviewCards, today }: QuizHistory,
  getRandom: RandomSource,
): QuizItem[] {
  const cardsByQuestionId = new Map(reviewCards.map((card) => [card.questionId, card]));
  return shuffleItems(listEligibleQuestions(questions, completedLessonIds), getRandom)
    .map((question) => {
      const card = cardsByQuestionId.get(question.id);
      const reviewStatus = getReviewStatus(card, today);
      return { question, card, reviewStatus, rank: REVIEW_STATUSES.indexOf(reviewStatus) };
    })
    .sort((first, second) => first.rank - second.rank || compareCards(first.card, second.card))
    .slice(0, QUIZ_QUESTION_COUNT)
    .map(({ question, reviewStatus }) => ({
      question,
      reviewStatus,
      choiceOrder: shuffleItems([...question.choices.keys()], getRandom),
    }));
}

export function isCorrectResponse({ question, selectedIndex }: QuizResponse): boolean {
  return selectedIndex === question.answerIndex;
}
