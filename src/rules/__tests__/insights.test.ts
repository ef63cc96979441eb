import * as fc from 'fast-check';

import { listLessons, listTrackLessons } from '../../content/lessons';
import { listTracks } from '../../content/tracks';
import { GOALS, SETTINGS } from '../../types/enums';
import { suggestLesson } from '../insights';
import { getLessonStatus } from '../lessonOrder';

const arbitraryCompletedIds = fc
  .tuple(
    ...listTracks().map(({ id }) => fc.nat(5).map((count) => listTrackLessons(id).slice(0, count))),
  )
  .map((lessonsByTrack) => lessonsByTrack.flat().map(({ id }) => id));

function assertForEverySuggestion(checkSuggestion) {
  const arbitraryLearner = fc.record({
    setting: fc.constantFrom(...SETTINGS),
    goal: fc.constantFrom(...GOALS),
    completedIds: fc.oneof(
      arbitraryCompletedIds,
      fc.constantFrom(
        [],
        listLessons().map(({ id }) => id),
      ),
    ),
  });
  fc.assert(
    fc.property(arbitraryLearner, (learner) => {
      checkSuggestion(suggestLesson(learner.setting, learner.goal, learner.completedIds), learner);
    }),
  );
}

describe('the suggested lesson', () => {
  test('suits the setting', () => {
    assertForEverySuggestion(({ lesson }, { setting }) => {
      expect(lesson.settings).toContain(setting);
    });
  });

  test('is open to the learner', () => {
    assertForEverySuggestion(({ lesson, isDone }, { completedIds }) => {
      expect(getLessonStatus(lesson, completedIds)).toBe(isDone ? 'done' : 'available');
    });
  });

  test('is a completed lesson only when no available lesson suits the setting', () => {
    assertForEverySuggestion(({ isDone }, { setting, completedIds }) => {
      const statuses = listLessons()
        .filter(({ settings }) => settings.includes(setting))
        .map((lesson) => getLessonStatus(lesson, completedIds));
      expect(isDone).toBe(!statuses.includes('available'));
    });
  });
});
