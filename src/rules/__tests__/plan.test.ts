import * as fc from 'fast-check';

import { findLesson, getLesson, listLessons } from '../../content/lessons';
import { listScenarioSummaries } from '../../content/scenarios';
import { listTracks } from '../../content/tracks';
import { addDays } from '../../lib/dates';
import { sumBy } from '../../lib/sums';
import { GOALS, SETTINGS } from '../../types/enums';
import { buildPlan } from '../plan';

const LESSON_IDS = listLessons().map(({ id }) => id);
const SCENARIO_IDS = listScenarioSummaries().map(({ id }) => id);
const STORED_LESSON_IDS = [...LESSON_IDS, 'removed-lesson'];

/** Includes both extremes and nearly complete sets, which a uniform subset rarely gives. */
function arbitrarySubset(items) {
  const nearlyAll = fc.shuffledSubarray(items, { minLength: items.length - 3 });
  return fc.oneof(fc.constant([]), fc.shuffledSubarray(items), nearlyAll);
}

const arbitraryResults = fc.array(
  fc
    .tuple(fc.constantFrom(...STORED_LESSON_IDS), fc.array(fc.boolean(), { minLength: 1 }))
    .map(([lessonId, outcomes]) => ({
      lessonId,
      totalCount: outcomes.length,
      successCount: outcomes.filter(Boolean).length,
    })),
  { maxLength: 3 },
);

const arbitrarySettings = fc.uniqueArray(
  fc.record({
    setting: fc.constantFrom(...SETTINGS),
    averageComfort: fc.integer({ min: 2, max: 10 }).map((halfPoints) => halfPoints / 2),
    entryCount: fc.integer({ min: 1, max: 3 }),
  }),
  { selector: ({ setting }) => setting, maxLength: 4 },
);

const arbitraryInput = fc
  .record({
    today: fc.nat(3650).map((dayCount) => addDays('2027-01-01', dayCount)),
    goal: fc.constantFrom(...GOALS),
    completedLessonIds: arbitrarySubset(STORED_LESSON_IDS),
    dueCardCount: fc.oneof(fc.constant(0), fc.nat(12)),
    replies: arbitraryResults,
    answers: arbitraryResults,
    settings: arbitrarySettings,
    finishedScenarioIds: arbitrarySubset(SCENARIO_IDS),
    todayScenarioCount: fc.nat(2),
    todayActivityKinds: fc.subarray(['lesson', 'quiz', 'open_closed', 'prep_list']),
    hasPrepList: fc.boolean(),
  })
  .map(({ todayScenarioCount, ...input }) => ({
    ...input,
    todayScenarioIds: input.finishedScenarioIds.slice(0, todayScenarioCount),
  }));

function assertForEveryInput(checkInput) {
  fc.assert(fc.property(arbitraryInput, checkInput), { numRuns: 500 });
}

/** Checks every generated suggestion whose reason is `kind`, and fails if there is none. */
function assertForEveryReason(kind, checkSuggestion) {
  expect.hasAssertions();
  assertForEveryInput((input) => {
    buildPlan(input)
      .filter((suggestion) => (suggestion.reason ?? suggestion).kind === kind)
      .forEach((suggestion) => checkSuggestion(suggestion, input));
  });
}

function countTrackResults({ replies, answers }, trackId) {
  const results = [...replies, ...answers].filter(
    ({ lessonId }) => findLesson(lessonId)?.trackId === trackId,
  );
  return {
    totalCount: sumBy(results, ({ totalCount }) => totalCount),
    successCount: sumBy(results, ({ successCount }) => successCount),
  };
}

function listTrackIds(scenario) {
  return scenario.lessonIds.map((lessonId) => getLesson(lessonId).trackId);
}

/** The scenario id or activity kind that each suggestion leads to. */
function listTargets(input) {
  const activityKinds = { review: 'quiz', quiz: 'quiz', game: 'open_closed', topics: 'prep_list' };
  return buildPlan(input).map(({ kind, scenario }) => scenario?.id ?? activityKinds[kind]);
}

describe('every reason is true of the data', () => {
  test('a review promises the due questions, up to the five of a quiz', () => {
    assertForEveryReason('review', ({ questionCount }, { dueCardCount }) => {
      expect(questionCount).toBeGreaterThan(0);
      expect(questionCount).toBe(Math.min(dueCardCount, 5));
    });
  });

  test('a quiz counts the finished lessons that this version has', () => {
    assertForEveryReason('quiz', ({ lessonCount }, { completedLessonIds }) => {
      expect(lessonCount).toBeGreaterThan(0);
      expect(completedLessonIds.filter((id) => LESSON_IDS.includes(id))).toHaveLength(lessonCount);
    });
  });

  test("topics name the learner's goal", () => {
    assertForEveryReason('topics', (suggestion, { goal }) => {
      expect(suggestion.goal).toBe(goal);
    });
  });

  test('a lesson scenario practises the lesson completed last', () => {
    assertForEveryReason('latest_lesson', ({ scenario, reason }, { completedLessonIds }) => {
      expect(reason.lesson.id).toBe(completedLessonIds.at(-1));
      expect(scenario.lessonIds).toContain(reason.lesson.id);
    });
  });

  test('a skill scenario practises the track whose counts it quotes', () => {
    assertForEveryReason('weakest_skill', ({ scenario, reason: { skill } }, input) => {
      expect(listTrackIds(scenario)).toContain(skill.track.id);
      expect(skill.combined).toEqual(countTrackResults(input, skill.track.id));
    });
  });

  test('the weakest skill has the lowest success rate of the tracks with enough data', () => {
    assertForEveryReason('weakest_skill', ({ reason: { skill } }, input) => {
      const rates = listTracks()
        .map(({ id }) => countTrackResults(input, id))
        .filter(({ totalCount }) => totalCount >= 8)
        .map(({ successCount, totalCount }) => successCount / totalCount);
      expect(skill.combined.successCount / skill.combined.totalCount).toBe(Math.min(...rates));
    });
  });

  test('a setting scenario is in an uneasy setting that rates below another', () => {
    assertForEveryReason('hardest_setting', ({ scenario, reason }, { settings }) => {
      const averages = settings.map(({ averageComfort }) => averageComfort);
      const { averageComfort } = settings.find(({ setting }) => setting === reason.setting);
      expect(scenario.setting).toBe(reason.setting);
      expect(averageComfort).toBe(Math.min(...averages));
      expect(averageComfort).toBeLessThan(Math.min(3, Math.max(...averages)));
    });
  });

  test('a hardest setting needs three entries', () => {
    assertForEveryReason('hardest_setting', (_suggestion, { settings }) => {
      expect(sumBy(settings, ({ entryCount }) => entryCount)).toBeGreaterThanOrEqual(3);
    });
  });

  test("a goal scenario suits the learner's goal", () => {
    const expectedTraits = {
      anxiety: /beginner/,
      networking: /\b(work|conference)\b/,
      friends: /party|making-friends/,
      preparation: /ready-to-talk/,
      general: /general|neighbour/,
    };
    assertForEveryReason('goal', ({ scenario, reason }, { goal }) => {
      const traits = [scenario.difficulty, scenario.setting, ...listTrackIds(scenario)];
      expect(reason.goal).toBe(goal);
      expect(traits.join(' ')).toMatch(expectedTraits[goal]);
    });
  });

  test('an unfinished scenario has never been finished', () => {
    assertForEveryReason('unfinished', ({ scenario }, { finishedScenarioIds }) => {
      expect(finishedScenarioIds).not.toContain(scenario.id);
    });
  });
});

test('a plan has one or two suggestions, with different targets', () => {
  assertForEveryInput((input) => {
    const targets = listTargets(input);
    expect([1, 2]).toContain(targets.length);
    expect(new Set(targets).size).toBe(targets.length);
  });
});

test('nothing that was done today is suggested', () => {
  assertForEveryInput((input) => {
    const doneTargets = [...input.todayScenarioIds, ...input.todayActivityKinds];
    expect(listTargets(input).filter((target) => doneTargets.includes(target))).toEqual([]);
  });
});

test('due reviews come first until a quiz is taken', () => {
  assertForEveryInput((input) => {
    const overrides = {
      completedLessonIds: ['warm-hello'],
      dueCardCount: 1,
      todayActivityKinds: [],
    };
    expect(buildPlan({ ...input, ...overrides })[0].kind).toBe('review');
  });
});

describe.each(GOALS)('with the %s goal', (goal) => {
  const dates = Array.from({ length: 14 }, (_, index) => addDays('2027-01-08', index));
  const newLearner = {
    goal,
    completedLessonIds: [],
    dueCardCount: 0,
    replies: [],
    answers: [],
    settings: [],
    finishedScenarioIds: [],
    todayScenarioIds: [],
    todayActivityKinds: [],
    hasPrepList: false,
  };
  const graduate = {
    ...newLearner,
    completedLessonIds: LESSON_IDS,
    finishedScenarioIds: SCENARIO_IDS,
  };

  test('a new learner gets a beginner scenario', () => {
    for (const today of dates) {
      const { scenario } = buildPlan({ ...newLearner, today }).find(
        ({ kind }) => kind === 'scenario',
      );
      expect(scenario.difficulty).toBe('beginner');
    }
  });

  test.each([
    ['nothing', newLearner],
    ['everything', graduate],
  ])('the plan changes every day when %s is finished', (_name, learner) => {
    for (const today of dates) {
      const nextTargets = listTargets({ ...learner, today: addDays(today, 1) });
      expect(listTargets({ ...learner, today })).not.toEqual(nextTargets);
    }
  });
});
