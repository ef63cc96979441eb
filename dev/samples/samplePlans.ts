/** How much of each activity a sample learner has done. Each is spread evenly over the days. */
export interface SamplePlan {
  /** The history ends yesterday. */
  dayCount: number;
  /** Days without activity, as 0-based indexes. */
  restDayIndexes: number[];
  lessonCount: number;
  /** Lessons are spread over only this many active days, starting with the first. */
  lessonDayCount: number;
  /** A minimum: an active day that earns no other XP also gets its challenge. */
  challengeCount: number;
  entryCount: number;
  attemptCount: number;
  quizCount: number;
  gameCount: number;
  prepListCount: number;
}

export const SAMPLE_PLANS = {
  regular: {
    dayCount: 42,
    restDayIndexes: [4, 11, 12, 19, 27, 35],
    lessonCount: 13,
    lessonDayCount: 36,
    challengeCount: 14,
    entryCount: 24,
    attemptCount: 16,
    quizCount: 14,
    gameCount: 6,
    prepListCount: 2,
  },
  graduate: {
    dayCount: 99,
    restDayIndexes: [9, 23, 24, 50, 71],
    lessonCount: 40,
    lessonDayCount: 80,
    challengeCount: 70,
    entryCount: 55,
    attemptCount: 60,
    quizCount: 188,
    gameCount: 15,
    prepListCount: 4,
  },
  decade: {
    dayCount: 3653,
    restDayIndexes: [],
    lessonCount: 40,
    lessonDayCount: 80,
    challengeCount: 3653,
    entryCount: 5000,
    attemptCount: 3000,
    quizCount: 7750,
    gameCount: 3653,
    prepListCount: 120,
  },
} satisfies Record<string, SamplePlan>;

export type SampleName = keyof typeof SAMPLE_PLANS;

export function isSampleName(name: string): name is SampleName {
  return Object.hasOwn(SAMPLE_PLANS, name);
}
