import { LESSON_XP } from '../../rules/xp';
import { commitAction } from '../commitAction';
import type { Thunk } from '../createStore';

/** Resolves to the XP awarded, which is 0 for a lesson that was already complete. */
export function completeLesson(lessonId: string): Thunk<number> {
  return commitAction(async ({ tables, now, awardXp }) => {
    if (await tables.lessonProgress.findByLessonId(lessonId)) return 0;
    await tables.lessonProgress.saveProgress({ lessonId, completedAt: now.timestamp });
    return awardXp('lesson', lessonId, LESSON_XP);
  });
}
