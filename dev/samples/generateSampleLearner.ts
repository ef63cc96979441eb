import { addDays } from '../../src/lib/dates';
import { sumBy } from '../../src/lib/sums';
import { calculateLevel } from '../../src/rules/levels';
import type { LearnerData } from '../../src/types/records';
import type { LocalDate } from '../../src/types/time';
import { createEmptyLearner } from './emptyLearner';
import { addAttempt, addGame, addLesson, addQuiz } from './practiceActivities';
import { addChallenge, addJournalEntry, addPrepList } from './realWorldActivities';
import type { SampleDay } from './sampleDay';
import { SAMPLE_PLANS, type SampleName, type SamplePlan } from './samplePlans';
import { INTRODUCTION } from './sampleText';
import { createSeededRandom } from './seededRandom';

function addActivities(day: SampleDay, plan: SamplePlan, activeDayIndex: number): void {
  const activeDayCount = plan.dayCount - plan.restDayIndexes.length;

  /** Runs this day's share of `totalCount` occurrences spread evenly over `dayCount` days. */
  function addShare(
    addActivity: (day: SampleDay) => void,
    totalCount: number,
    dayCount = activeDayCount,
  ) {
    const countBefore = (index: number) =>
      Math.min(totalCount, Math.ceil((index * totalCount) / dayCount));
    const todayCount = countBefore(activeDayIndex + 1) - countBefore(activeDayIndex);
    for (let count = 0; count < todayCount; count += 1) addActivity(day);
  }

  addShare(addLesson, plan.lessonCount, plan.lessonDayCount);
  addShare(addAttempt, plan.attemptCount);
  addShare(addQuiz, plan.quizCount);
  addShare(addGame, plan.gameCount);
  addShare(addPrepList, plan.prepListCount);
  addShare(addChallenge, plan.challengeCount);
  addShare(addJournalEntry, plan.entryCount);

  const hasXp = day.data.xpEvents.at(-1)?.localDate === day.date;
  if (!hasXp) addChallenge(day);
}

/** Generates a history that ends the day before `today`. Badges are left for the app to award. */
export function generateSampleLearner(
  name: SampleName,
  today: LocalDate,
  seed?: number,
): LearnerData {
  const plan: SamplePlan = SAMPLE_PLANS[name];
  const firstDate = addDays(today, -plan.dayCount);
  const data = createEmptyLearner(`${firstDate}T11:00:00.000Z`);
  data.profile.introduction = INTRODUCTION;
  const getRandom = createSeededRandom(seed);
  const createId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(getRandom() * 16).toString(16),
    );
  let activeDayIndex = 0;
  let streak = 0;

  for (let dayIndex = 0; dayIndex < plan.dayCount; dayIndex += 1) {
    if (plan.restDayIndexes.includes(dayIndex)) {
      streak = 0;
      continue;
    }
    const date = addDays(firstDate, dayIndex);
    let timeMs = Date.parse(`${date}T12:00:00Z`);
    const createTimestamp = () => new Date((timeMs += 30_000)).toISOString();
    const experience = dayIndex / (plan.dayCount - 1);
    addActivities(
      { data, date, experience, getRandom, createId, createTimestamp },
      plan,
      activeDayIndex,
    );
    activeDayIndex += 1;
    streak += 1;
    data.milestones.longestStreak = Math.max(data.milestones.longestStreak, streak);
  }

  data.milestones.highestLevel = calculateLevel(sumBy(data.xpEvents, ({ amount }) => amount));
  return data;
}
