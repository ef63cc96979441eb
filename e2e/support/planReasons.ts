import { SETTING_PLURAL_LABELS } from '../../src/content/labels';
import { getLesson } from '../../src/content/lessons';
import { listScenarioSummaries } from '../../src/content/scenarios';
import { listTracks } from '../../src/content/tracks';
import { QUIZ_QUESTION_COUNT } from '../../src/rules/quiz';
import { countRecentResults, findHardestSetting, listMissedQuestionIds } from './learnerHistory';
import { getPlanSuggestions } from './progressActions';
import { expect } from './test';

const PLAN_TIMEOUT_MS = 15_000;

/**
 * The wording of each reason, and what must be true of the learner for it to be shown. The checks
 * use none of the plan's own rules. `captures` holds the groups of `pattern`.
 */
const REASONS = {
  latestLesson: {
    pattern: /^Practises your latest lesson, “(.+)”$/,
    verifyClaim({ scenario, captures: [lessonTitle] }, { completedLessonIds }) {
      const lesson = getLesson(completedLessonIds.at(-1));
      expect(lessonTitle).toBe(lesson.title);
      expect(scenario.lessonIds).toContain(lesson.id);
    },
  },
  weakestSkill: {
    pattern: /^Room to grow in (.+): (\d+) of (\d+) went well$/,
    verifyClaim({ scenario, captures: [trackTitle, ...shownCounts] }, { replies, answers, today }) {
      const { id } = listTracks().find(({ title }) => title === trackTitle);
      const { successCount, totalCount } = countRecentResults([...replies, ...answers], id, today);
      expect(shownCounts.map(Number)).toEqual([successCount, totalCount]);
      expect(successCount).toBeLessThan(totalCount);
      expect(scenario.lessonIds.map((lessonId) => getLesson(lessonId).trackId)).toContain(id);
    },
  },
  hardestSetting: {
    pattern: /^(.+) feel hardest in your journal$/,
    verifyClaim({ scenario, captures: [settingLabel] }, history) {
      const setting = findHardestSetting(history);
      expect(settingLabel).toBe(SETTING_PLURAL_LABELS[setting]);
      expect(scenario.setting).toBe(setting);
    },
  },
  easyChat: {
    pattern: /^An easy chat/,
    verifyClaim: ({ scenario }) => expect(scenario.difficulty).toBe('beginner'),
  },
  networkingRehearsal: {
    pattern: /^A rehearsal for your goal: networking$/,
    verifyClaim({ scenario }, { goal }) {
      expect(goal).toBe('networking');
      expect(['conference', 'work']).toContain(scenario.setting);
    },
  },
  everydayRehearsal: {
    pattern: /^A rehearsal for everyday talk$/,
    verifyClaim: ({ scenario }) => expect(['general', 'neighbour']).toContain(scenario.setting),
  },
  review: {
    pattern: /^Due now/,
    verifyClaim({ title }, history) {
      const earlierAnswers = history.answers.filter(({ date }) => date < history.today);
      const answeredCount = new Set(earlierAnswers.map(({ questionId }) => questionId)).size;
      const missedCount = Math.min(listMissedQuestionIds(history).length, QUIZ_QUESTION_COUNT);
      expect(parseReviewCount(title)).toBeGreaterThanOrEqual(missedCount);
      expect(parseReviewCount(title)).toBeLessThanOrEqual(answeredCount);
    },
  },
  quiz: {
    pattern: /^On the (lessons?) you have finished$/,
    verifyClaim({ captures: [noun] }, { completedLessonIds }) {
      expect(completedLessonIds).not.toHaveLength(0);
      expect(noun).toBe(completedLessonIds.length === 1 ? 'lesson' : 'lessons');
    },
  },
  topics: {
    pattern: /^For your goal: (.+)$/,
    verifyClaim: ({ captures: [shownGoal] }, { goal }) => expect(shownGoal).toBe(goal),
  },
  // This reason claims nothing about the learner.
  game: { pattern: /^A one-minute warm-up$/ },
};

/** `title` is a review suggestion's, such as "Review 2 questions". */
export function parseReviewCount(title) {
  return Number(/\d+/.exec(title)[0]);
}

function parseSuggestion(rowText) {
  // Icons are glyphs, each on a line of its own.
  const [title, reason] = rowText.split('\n').filter((line) => /\w/.test(line));
  const kind = Object.keys(REASONS).find((key) => REASONS[key].pattern.test(reason));
  if (!kind) throw new Error(`No pattern in REASONS matches reason "${reason}"`);
  return {
    kind,
    title,
    captures: REASONS[kind].pattern.exec(reason).slice(1),
    scenario: listScenarioSummaries().find((scenario) => scenario.title === title),
  };
}

/**
 * Checks that Home has one or two suggestions whose reasons are all true of `history`, including
 * one of each of `expectedKinds`, and returns them. It retries because Home shows the previous plan
 * while the next one loads.
 */
export async function verifyPlan(page, history, expectedKinds = []) {
  let suggestions;
  await expect(async () => {
    suggestions = (await getPlanSuggestions(page).allInnerTexts()).map(parseSuggestion);
    expect([1, 2]).toContain(suggestions.length);
    expect(suggestions.map(({ kind }) => kind)).toEqual(expect.arrayContaining(expectedKinds));
    for (const suggestion of suggestions) {
      REASONS[suggestion.kind].verifyClaim?.(suggestion, history);
    }
  }).toPass({ timeout: PLAN_TIMEOUT_MS });
  return suggestions;
}
