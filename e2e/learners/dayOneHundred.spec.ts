import { generateSampleLearner } from '../../dev/samples/generateSampleLearner';
import { findBadge } from '../../src/content/badges';
import { sumBy } from '../../src/lib/sums';
import { formatInteger } from '../../src/lib/text';
import {
  expectHomeXp,
  finishLesson,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
} from '../support/actions';
import { saveScreenshot } from '../support/auditScreen';
import { completeChallenge } from '../support/challengeActions';
import {
  expectStreak,
  followReviewSuggestion,
  followScenarioSuggestion,
  getHomeLessonButton,
  openHomeLesson,
  relaunchApp,
} from '../support/learnerActions';
import { createSampleHistory } from '../support/learnerHistory';
import { verifyPlan } from '../support/planReasons';
import {
  getComfortChart,
  getXpChart,
  openInsights,
  openProgress,
  waitForCanvas,
} from '../support/progressActions';
import { expect, test } from '../support/test';

const DAY_100 = '2027-01-08';

test('day 100, with every lesson done', async ({ page }) => {
  const sample = generateSampleLearner('graduate', DAY_100);
  const history = createSampleHistory(sample, DAY_100);
  const startXp = sumBy(sample.xpEvents, ({ amount }) => amount);
  let reviewedLesson;

  await test.step('day 100: the plan has a review and the weakest skill', async () => {
    await openApp(page, { query: '?sample=graduate', time: `${DAY_100}T08:30:00Z` });
    await expectStreak(page, '27 days');
    await verifyPlan(page, history, ['review', 'weakestSkill']);
    await saveScreenshot(page, 'day-100-01-home');
  });

  await test.step('day 100: a lesson can be reread, and says why it pays nothing', async () => {
    reviewedLesson = await openHomeLesson(page, 'Review a lesson');
    await finishLesson(page);
    await saveScreenshot(page, 'day-100-02-lesson-reviewed');
    await expectHomeXp(page, formatInteger(startXp));
  });

  await test.step('day 100: the review earns XP and extends the streak', async () => {
    await followReviewSuggestion(page, history);
    await expectHomeXp(page, formatInteger(startXp + 25));
    await expectStreak(page, '28 days');
  });

  await test.step('day 100: the plan moves on from the weakest skill to the journal', async () => {
    await followScenarioSuggestion(page, history, 'weakestSkill');
    await verifyPlan(page, history, ['hardestSetting']);
    await saveScreenshot(page, 'day-100-03-next-plan');
  });

  await test.step('day 101: there is another lesson to review, and a rehearsal', async () => {
    await relaunchApp(page, history, '2027-01-09');
    await expect(getHomeLessonButton(page, 'Review a lesson')).not.toContainText(
      reviewedLesson.title,
    );
    await saveScreenshot(page, 'day-100-04-next-day');
    await followScenarioSuggestion(page, history, 'hardestSetting');
    await completeChallenge(page);
  });

  await test.step('day 102: a badge is still there to earn', async () => {
    await relaunchApp(page, history, '2027-01-10');
    await completeChallenge(page, { expectedComfort: 3, actualComfort: 5 });
    await expectStreak(page, '30 days');
    await expect(getButton(page, findBadge('streak-thirty').title)).toBeVisible();
    await saveScreenshot(page, 'day-100-05-new-badge');
  });

  await test.step('day 102: Insights counts every prediction and offers a reread', async () => {
    const predictions = sample.challengeDays.filter((day) => day.expectedComfort !== null);
    const betterDays = predictions.filter((day) => day.actualComfort > day.expectedComfort);
    const frequency = `${betterDays.length + 1} times in ${predictions.length + 1}`;
    await openInsights(page);
    await expect(getVisibleText(page, `It went better than you feared ${frequency}`)).toBeVisible();
    await waitForCanvas(getComfortChart(page));
    await saveScreenshot(page, 'day-100-06-insights');

    await pressButton(page, /Read it again/);
    await expect(page.getByLabel('Lesson card')).toBeVisible();
    await pressButton(page, 'Close');
  });

  await test.step('day 102: Progress shows the course done and scenarios left', async () => {
    await openProgress(page);
    await expect(getVisibleText(page, '40/40')).toBeVisible();
    await expect(
      getVisibleText(page, `${new Set(history.finishedScenarioIds).size}/42`),
    ).toBeVisible();
    await waitForCanvas(getXpChart(page));
    await saveScreenshot(page, 'day-100-07-progress');
  });
});
