import { findLesson } from '../../content/lessons';
import { QUIZ_QUESTION_COUNT } from '../quiz';
import { rotateByDate } from './rotation';
import type { ExerciseSuggestion, PlanInput } from './types';

function suggestQuiz(input: PlanInput): ExerciseSuggestion | null {
  const lessonCount = input.completedLessonIds.filter((lessonId) => findLesson(lessonId)).length;
  if (lessonCount === 0 || input.todayActivityKinds.includes('quiz')) return null;
  if (input.dueCardCount === 0) return { kind: 'quiz', lessonCount };
  return { kind: 'review', questionCount: Math.min(input.dueCardCount, QUIZ_QUESTION_COUNT) };
}

function suggestTopics({ goal, todayActivityKinds }: PlanInput): ExerciseSuggestion | null {
  if (goal !== 'preparation' && goal !== 'networking') return null;
  return todayActivityKinds.includes('prep_list') ? null : { kind: 'topics', goal };
}

function suggestGame({ todayActivityKinds }: PlanInput): ExerciseSuggestion | null {
  return todayActivityKinds.includes('open_closed') ? null : { kind: 'game' };
}

/** True for due reviews, and for topics until the first prep list is saved. */
export function isPriorityExercise({ kind }: ExerciseSuggestion, input: PlanInput): boolean {
  return kind === 'review' || (kind === 'topics' && !input.hasPrepList);
}

/** The exercises not yet done today: those with priority, then the others in daily rotation. */
export function listExerciseSuggestions(input: PlanInput): ExerciseSuggestion[] {
  const exercises = [suggestQuiz(input), suggestTopics(input), suggestGame(input)].filter(
    (exercise) => exercise !== null,
  );
  const priorityExercises = exercises.filter((exercise) => isPriorityExercise(exercise, input));
  const otherExercises = exercises.filter((exercise) => !isPriorityExercise(exercise, input));
  return [...priorityExercises, ...rotateByDate(otherExercises, input.today)];
}
