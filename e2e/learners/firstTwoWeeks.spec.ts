import { listChallenges } from '../../src/content/challenges';
import { listTrackLessons } from '../../src/content/lessons';
import { getTrack } from '../../src/content/tracks';
import { findGoodOption } from '../../src/rules/scenarioConversation';
import {
  expectHomeXp,
  finishLesson,
  getButton,
  getVisibleText,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { saveScreenshot } from '../support/auditScreen';
import {
  completeChallenge,
  fillChallenge,
  markChallengeDone,
  openChallenge,
} from '../support/challengeActions';
import { playGame } from '../support/gameActions';
import { fillReflection, getTextbox, saveReflection } from '../support/journalActions';
import {
  closeSuggestion,
  completeNextLesson,
  expectStreak,
  followQuizSuggestion,
  followReviewSuggestion,
  followScenarioSuggestion,
  openSuggestion,
  playScenario,
  relaunchApp,
} from '../support/learnerActions';
import { countRecentResults, createHistory } from '../support/learnerHistory';
import { verifyPlan } from '../support/planReasons';
import {
  getComfortChart,
  openInsights,
  openProgress,
  waitForCanvas,
} from '../support/progressActions';
import { tapReply } from '../support/scenarioActions';
import { expect, test } from '../support/test';

const ANXIETY_TRACK = getTrack('steady-nerves');
const FEAR = 'They will frown and turn away.';
const NOTE = 'She smiled and said thanks.';

/** Completes the entry that "Reflect on this" opened, and ends on Home. */
async function saveChallengeReflection(page, history, { setting, comfort }) {
  await expect(page.getByRole('radio', { name: new RegExp(`^${comfort},`) })).toBeChecked();
  await fillReflection(page, { setting });
  await saveReflection(page);
  history.reflections.push({ setting, comfort });
  await pressButton(page, 'Go back');
}

// The plan alternates its quiz and game by date, so days 2 and 3 depend on these dates.
test("an anxious learner's first two weeks", async ({ page }) => {
  const history = createHistory('anxiety', '2027-01-04');

  await test.step('day 1: Home starts with the gentler challenge and an easy chat', async () => {
    await startAsNewLearner(page, { name: 'Ana', goal: 'Anxiety', time: '2027-01-04T08:30:00Z' });
    const homeText = await page.locator('body').innerText();
    expect(listChallenges().filter(({ gentler }) => homeText.includes(gentler))).toHaveLength(1);
    await verifyPlan(page, history, ['easyChat']);
    await saveScreenshot(page, 'two-weeks-01-first-home');
  });

  await test.step('day 1: the first lesson leads to its scenario', async () => {
    await completeNextLesson(page, history);
    await verifyPlan(page, history, ['latestLesson']);
    await saveScreenshot(page, 'two-weeks-02-after-lesson');
    await followScenarioSuggestion(page, history, 'latestLesson');
    await expectHomeXp(page, 50);
  });

  await test.step('day 1: a prediction from the morning is checked in the evening', async () => {
    await openChallenge(page);
    await fillChallenge(page, { expectedComfort: 1, fear: FEAR });
    await saveScreenshot(page, 'two-weeks-03-prediction');
    await pressButton(page, 'Go back');
    await expect(getButton(page, 'How did it go?')).toBeVisible();

    await relaunchApp(page, history, '2027-01-04', '19:00');
    await saveScreenshot(page, 'two-weeks-04-evening-home');
    await openChallenge(page);
    await fillChallenge(page, { actualComfort: 3, note: NOTE });
    await markChallengeDone(page);
    await expect(getVisibleText(page, 'It felt better than you expected')).toBeVisible();
    await expect(getVisibleText(page, FEAR)).toBeVisible();
    await saveScreenshot(page, 'two-weeks-05-better-than-expected');
  });

  await test.step('day 1: the reflection is filled in from the challenge', async () => {
    await pressButton(page, 'Reflect on this');
    await expect(getTextbox(page, 'What went well')).toHaveValue(new RegExp(NOTE));
    await saveScreenshot(page, 'two-weeks-06-reflection');
    await saveChallengeReflection(page, history, { setting: 'general', comfort: 3 });
    await expectHomeXp(page, 75);
  });

  await test.step('day 2: a second lesson, then the suggested game', async () => {
    await relaunchApp(page, history, '2027-01-05');
    await completeNextLesson(page, history);
    const suggestion = await openSuggestion(page, history, 'game');
    await playGame(page, { correctCount: 3 });
    await closeSuggestion(page, history, suggestion);
    await expectHomeXp(page, 98);
  });

  await test.step('day 3: the suggested quiz has two misses', async () => {
    await relaunchApp(page, history, '2027-01-06');
    await followQuizSuggestion(page, history, { missedCount: 2 });
    await expectStreak(page, '3 days');
  });

  await test.step('day 4: the two misses come back for review', async () => {
    await relaunchApp(page, history, '2027-01-07');
    await expect(getButton(page, /^Review 2 questions/)).toBeVisible();
    await saveScreenshot(page, 'two-weeks-07-review-due');
    await followReviewSuggestion(page, history);
    await expectHomeXp(page, 138);
  });

  await test.step('day 5: a challenge at work goes well', async () => {
    await relaunchApp(page, history, '2027-01-08');
    await openChallenge(page);
    await fillChallenge(page, { expectedComfort: 2, actualComfort: 4 });
    await markChallengeDone(page);
    await pressButton(page, 'Reflect on this');
    await saveChallengeReflection(page, history, { setting: 'work', comfort: 4 });
  });

  await test.step('day 6: a party that goes badly is recorded honestly, for full XP', async () => {
    await relaunchApp(page, history, '2027-01-09', '22:00');
    await openChallenge(page);
    await fillChallenge(page, {
      expectedComfort: 3,
      fear: 'My mind will go blank.',
      actualComfort: 1,
      note: 'I froze and left early.',
    });
    await markChallengeDone(page);
    await expect(getVisibleText(page, 'It felt harder than you expected')).toBeVisible();
    await saveScreenshot(page, 'two-weeks-08-harder-than-expected');
    await pressButton(page, 'Reflect on this');
    await expect(getButton(page, 'Save')).toBeVisible();
    await saveScreenshot(page, 'two-weeks-09-bad-day-reflection');
    await saveChallengeReflection(page, history, { setting: 'party', comfort: 1 });
    await expectHomeXp(page, 188);
  });

  await test.step('day 6: a weak turn of the party rehearsal is retried, for no XP', async () => {
    await verifyPlan(page, history, ['hardestSetting']);
    await saveScreenshot(page, 'two-weeks-10-bad-day-home');
    const suggestion = await openSuggestion(page, history, 'hardestSetting');
    const [firstStep] = await playScenario(page, history, suggestion.scenario.id, 'weak');
    await expect(getVisibleText(page, firstStep.option.feedback)).toBeVisible();
    await saveScreenshot(page, 'two-weeks-11-weak-debrief');

    await pressButton(page, 'Retry that turn');
    await tapReply(page, { option: findGoodOption(firstStep.node) });
    await saveScreenshot(page, 'two-weeks-12-retry');
    await pressButton(page, 'Done');
    await expect(page.getByRole('img', { name: /^Score: 0 of/ })).toBeVisible();
    await closeSuggestion(page, history, suggestion);
    await expectHomeXp(page, 188);
  });

  await test.step('day 8: the streak restarts after a missed day, and the XP is kept', async () => {
    await relaunchApp(page, history, '2027-01-11');
    await expectStreak(page, '0 days');
    await expectHomeXp(page, 188);
    await saveScreenshot(page, 'two-weeks-13-after-missed-day');
    await completeChallenge(page, { expectedComfort: 1, actualComfort: 3 });
    await expectStreak(page, '1 day');
  });

  await test.step('days 9 to 11: a lesson a day finishes the track for anxiety', async () => {
    for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
      await relaunchApp(page, history, date);
      await completeNextLesson(page, history);
      await verifyPlan(page, history);
    }
    const trackLessonIds = listTrackLessons(ANXIETY_TRACK.id).map(({ id }) => id);
    expect(history.completedLessonIds).toEqual(trackLessonIds);
    await saveScreenshot(page, 'two-weeks-14-track-finished');
  });

  await test.step('day 12: a challenge goes as expected', async () => {
    await relaunchApp(page, history, '2027-01-15');
    await completeChallenge(page, { expectedComfort: 3, actualComfort: 3 });
  });

  await test.step('day 13: another party is rehearsed, and goes better', async () => {
    await relaunchApp(page, history, '2027-01-16');
    await followScenarioSuggestion(page, history, 'hardestSetting');
    await openChallenge(page);
    await fillChallenge(page, { expectedComfort: 2, actualComfort: 4 });
    await markChallengeDone(page);
    await pressButton(page, 'Reflect on this');
    await saveChallengeReflection(page, history, { setting: 'party', comfort: 4 });
  });

  await test.step('day 14: Insights sums up the fortnight and offers an open lesson', async () => {
    await relaunchApp(page, history, '2027-01-17');
    await openInsights(page);
    await expect(getVisibleText(page, 'It went better than you feared 4 times in 6')).toBeVisible();
    await expect(getVisibleText(page, /as expected once.* harder once/)).toBeVisible();
    await expect(getVisibleText(page, 'Parties feel hardest')).toBeVisible();
    await expect(getVisibleText(page, 'Comfort 2.5 over 2 reflections')).toBeVisible();
    await expect(getComfortChart(page)).toHaveAccessibleName(
      /2\.7 over 3 reflections\. This week: 4\.0 over 1 reflection/,
    );
    await waitForCanvas(getComfortChart(page));
    await saveScreenshot(page, 'two-weeks-15-insights');

    await pressButton(page, /Suggested lesson: helps with parties/);
    await finishLesson(page);
    await expect(getVisibleText(page, 'Parties feel hardest')).toBeVisible();
    await saveScreenshot(page, 'two-weeks-16-suggested-lesson');
    await expectHomeXp(page, 353);
    await expectStreak(page, '7 days');
  });

  await test.step("day 14: Progress shows the track's replies and answers", async () => {
    await openProgress(page);
    const skillRow = getButton(page, new RegExp(`^${ANXIETY_TRACK.title}`));
    const replies = countRecentResults(history.replies, ANXIETY_TRACK.id, history.today);
    await expect(skillRow).toHaveAccessibleName(
      new RegExp(`${replies.successCount} of ${replies.totalCount} good replies 8 of 10 right`),
    );
    await skillRow.scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'two-weeks-17-skills');
  });
});
