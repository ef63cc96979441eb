import { listExitLines } from '../../src/content/exitLines';
import { listQuickHelpEntries } from '../../src/content/quickHelp';
import { listScenarioSummaries } from '../../src/content/scenarios';
import { listTopics } from '../../src/content/topics';
import {
  expectHomeXp,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  resumeAt,
  startAsNewLearner,
} from '../support/actions';
import { saveScreenshot } from '../support/auditScreen';
import { fillReflection, getReflection, saveReflection } from '../support/journalActions';
import {
  expectStreak,
  getScreenTitle,
  openSuggestion,
  playScenario,
  relaunchApp,
} from '../support/learnerActions';
import { createHistory } from '../support/learnerHistory';
import { verifyPlan } from '../support/planReasons';
import { openQuickHelp, selectSituation } from '../support/practiceActions';
import { expect, test } from '../support/test';
import {
  getStarCheckboxes,
  openPocketCard,
  openPrepLists,
  savePrepList,
  starTopics,
  writeIntroduction,
  writeNotes,
} from '../support/topicsActions';

const LIST_NAME = 'Health Expo';
const STAR_COUNT = 3;
const INTRODUCTION = "I'm Tomás. I help clinics shorten their waiting lists.";
const NOTES = 'Find Dr Okafor after her talk at eleven.';
const WENT_WELL = 'I joined a group at lunch and stayed for coffee.';

async function readStarredTopics(page) {
  const labels = await getStarCheckboxes(page)
    .and(page.getByRole('checkbox', { checked: true }))
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.ariaLabel));
  return listTopics().filter(({ text }) => labels.includes(`Star ${text}`));
}

// The plan alternates its topics and game by date, so the first step depends on this date.
test('the evening before a conference, from a fresh install', async ({ page }) => {
  const history = createHistory('networking', '2027-03-09');
  let starredTopics;

  await test.step("evening: Home's plan opens the topics for a conference", async () => {
    await startAsNewLearner(page, {
      name: 'Tomás',
      goal: 'Networking',
      time: '2027-03-09T21:00:00Z',
    });
    await verifyPlan(page, history, ['networkingRehearsal', 'topics']);
    await saveScreenshot(page, 'conference-01-first-home');
    await openSuggestion(page, history, 'topics');
    await expect(page.getByRole('radio', { name: 'Conference' })).toBeChecked();
  });

  await test.step('evening: three starred topics become a pocket card', async () => {
    await starTopics(page, STAR_COUNT);
    await expect(getButton(page, `Save ${STAR_COUNT} to a prep list`)).toBeVisible();
    starredTopics = await readStarredTopics(page);
    expect(starredTopics).toHaveLength(STAR_COUNT);
    await saveScreenshot(page, 'conference-02-topics');
    await savePrepList(page, LIST_NAME);
    await saveScreenshot(page, 'conference-03-new-pocket-card');
    await writeIntroduction(page, INTRODUCTION);
    await writeNotes(page, NOTES);
  });

  await test.step('evening: the card rehearses an easy conference chat', async () => {
    await pressButton(page, 'Rehearse');
    await expect(getVisibleText(page, 'The situation')).toBeVisible();
    const screenTitle = await getScreenTitle(page).textContent();
    const scenario = listScenarioSummaries().find(({ title }) => title === screenTitle);
    expect(scenario).toMatchObject({ setting: 'conference', difficulty: 'beginner' });
    await saveScreenshot(page, 'conference-04-rehearsal');

    await playScenario(page, history, scenario.id, 'good');
    await expect(getVisibleText(page, '+30 XP')).toBeVisible();
    await saveScreenshot(page, 'conference-05-debrief');
    await pressButton(page, 'Done');
    await expect(getScreenTitle(page)).toHaveText(LIST_NAME);
  });

  await test.step('next morning: quick help is two taps away, with no lesson done', async () => {
    await relaunchApp(page, history, '2027-03-10', '08:45');
    await saveScreenshot(page, 'conference-06-morning-home');
    await openQuickHelp(page);
    for (const { title, lines } of listQuickHelpEntries()) {
      await selectSituation(page, title);
      for (const line of lines)
        await expect(getVisibleText(page, line)).toBeInViewport({ ratio: 1 });
    }
    await saveScreenshot(page, 'conference-07-quick-help');
  });

  await test.step('at the venue: the pocket card has everything from last night', async () => {
    await pressButton(page, 'Go back');
    await openPrepLists(page);
    await openPocketCard(page, LIST_NAME);
    const topicLines = starredTopics.flatMap(({ starter, followUp }) => [starter, followUp]);
    for (const text of [INTRODUCTION, ...topicLines, NOTES, ...listExitLines('conference')]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
    await saveScreenshot(page, 'conference-08-pocket-card');
  });

  await test.step('afterwards: the card opens a reflection on the conference', async () => {
    await resumeAt(page, '2027-03-10T18:30:00Z');
    await pressButton(page, 'Reflect afterwards');
    await expect(page.getByRole('radio', { name: 'Conference' })).toBeChecked();
    await fillReflection(page, { comfort: 4, wentWell: WENT_WELL });
    await saveScreenshot(page, 'conference-09-reflection');
    await saveReflection(page);
    await pressButton(page, 'Go back');
    await expect(getScreenTitle(page)).toHaveText('Prep lists');
    await pressButton(page, 'Go back');

    await openTab(page, 'Journal');
    await expect(getReflection(page, WENT_WELL)).toContainText(/Today.*Conference/);
    await saveScreenshot(page, 'conference-10-journal');
    await expectHomeXp(page, 40);
    await expectStreak(page, '2 days');
  });
});
