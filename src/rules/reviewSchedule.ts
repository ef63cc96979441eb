import { clamp, createEmptyCard, fsrs, Rating, S_MAX, S_MIN, State, type Card } from 'ts-fsrs';

import { addDays } from '../lib/dates';
import type { QuizAnswer, ReviewCard } from '../types/records';
import type { LocalDate } from '../types/time';

const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** FSRS counts UTC days, so each `LocalDate` is passed to it as midnight UTC. */
function convertToUtcMidnight(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function convertToFsrsCard(card: ReviewCard | undefined, today: LocalDate): Card {
  const emptyCard = createEmptyCard(convertToUtcMidnight(today));
  if (!card) return emptyCard;
  return {
    ...emptyCard,
    state: State.Review,
    // FSRS throws on a last review in the future, which westward travel can produce.
    last_review: convertToUtcMidnight(card.lastReviewDate < today ? card.lastReviewDate : today),
    // A restored card may hold any positive stability.
    stability: clamp(card.stability, S_MIN, S_MAX),
    difficulty: card.difficulty,
    reps: card.reviewCount,
    lapses: card.lapseCount,
  };
}

/**
 * Returns the question's card after `answer`. `card` is undefined for a first answer.
 * The new due date is always after `today`, and is tomorrow for an incorrect answer.
 */
export function scheduleReview(
  card: ReviewCard | undefined,
  { questionId, lessonId, isCorrect }: Pick<QuizAnswer, 'questionId' | 'lessonId' | 'isCorrect'>,
  today: LocalDate,
): ReviewCard {
  // Repeating an answer on the day it was shown is no evidence of recall, so the schedule stands.
  if (isCorrect && card && card.lastReviewDate >= today && card.dueDate > today) {
    return { ...card, wasLastCorrect: true, reviewCount: card.reviewCount + 1 };
  }

  const { card: nextCard } = scheduler.next(
    convertToFsrsCard(card, today),
    convertToUtcMidnight(today),
    isCorrect ? Rating.Good : Rating.Again,
  );
  return {
    questionId,
    lessonId,
    dueDate: addDays(today, isCorrect ? nextCard.scheduled_days : 1),
    lastReviewDate: today,
    wasLastCorrect: isCorrect,
    stability: nextCard.stability,
    difficulty: nextCard.difficulty,
    reviewCount: nextCard.reps,
    lapseCount: nextCard.lapses,
  };
}
