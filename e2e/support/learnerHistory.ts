/** A journey's own record of what the learner did, against which the app's claims are checked. */
import { getLesson } from '../../src/content/lessons';
import { countDaysBetween } from '../../src/lib/dates';
import { sumBy } from '../../src/lib/sums';

const RECENT_DAY_COUNT = 30;

export function createHistory(goal, today) {
  return {
    goal,
    today,
    /** Oldest first, as are all the lists. */
    completedLessonIds: [],
    finishedScenarioIds: [],
    /** Scenario replies: `{ date, lessonId, isSuccess }`. */
    replies: [],
    /** Quiz answers: `{ date, lessonId, isSuccess, questionId }`. */
    answers: [],
    /** Journal entries: `{ setting, comfort }`. */
    reflections: [],
  };
}

/** `sample` is the result of `generateSampleLearner`. */
export function createSampleHistory(sample, today) {
  const getDate = (timestamp) => timestamp.split('T')[0];
  return {
    ...createHistory(sample.profile.goal, today),
    completedLessonIds: sample.lessonProgress.map(({ lessonId }) => lessonId),
    finishedScenarioIds: sample.attempts.map(({ scenarioId }) => scenarioId),
    replies: sample.attemptTurns.map(({ at, lessonId, rating }) => ({
      date: getDate(at),
      lessonId,
      isSuccess: rating === 'good',
    })),
    answers: sample.quizAnswers.map(({ at, lessonId, isCorrect, questionId }) => ({
      date: getDate(at),
      lessonId,
      isSuccess: isCorrect,
      questionId,
    })),
    reflections: sample.journalEntries.map(({ setting, comfort }) => ({ setting, comfort })),
  };
}

/** Counts the replies or answers in `results` that belong to `trackId` and the recent period. */
export function countRecentResults(results, trackId, today) {
  const recentResults = results.filter(
    ({ date, lessonId }) =>
      getLesson(lessonId).trackId === trackId && countDaysBetween(date, today) < RECENT_DAY_COUNT,
  );
  return {
    successCount: recentResults.filter(({ isSuccess }) => isSuccess).length,
    totalCount: recentResults.length,
  };
}

/** The questions whose latest answer was incorrect and was given before today. */
export function listMissedQuestionIds({ answers, today }) {
  const latestAnswers = new Map(answers.map((answer) => [answer.questionId, answer]));
  return [...latestAnswers.values()]
    .filter(({ date, isSuccess }) => !isSuccess && date < today)
    .map(({ questionId }) => questionId);
}

/** The setting with the lowest average comfort. */
export function findHardestSetting({ reflections }) {
  function getAverageComfort(setting) {
    const entries = reflections.filter((entry) => entry.setting === setting);
    return sumBy(entries, ({ comfort }) => comfort) / entries.length;
  }
  const settings = [...new Set(reflections.map(({ setting }) => setting))];
  return settings.sort((first, second) => getAverageComfort(first) - getAverageComfort(second))[0];
}
