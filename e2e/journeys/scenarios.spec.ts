import { listScenarioSummaries, loadScenario } from '../../src/content/scenarios';
import { getUniqueKeyword, listSteps, UNMATCHED_REPLY } from '../../test/scenarioFixtures';
import {
  expectHomeXp,
  finishLesson,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { setDoubledText } from '../support/layoutChecks';
import {
  finishScenario,
  getScenarioRow,
  openScenario,
  openScenarioList,
  showScenarioRow,
  speakReply,
  tapReplies,
  tapReply,
  typeReply,
} from '../support/scenarioActions';
import { expect, test } from '../support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const scenario = loadScenario('coffee-queue');
const [goodStep] = listSteps(scenario, ['good']);

async function expectResult(page, { score, earnedXp }) {
  await expect(page.getByRole('img', { name: `Score: ${score} of` })).toBeVisible();
  await expect(getVisibleText(page, `+${earnedXp} XP`)).toBeVisible();
}

test('check 3: scenario best-score XP', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario);
  await finishScenario(page, scenario, ['good', 'good', 'okay', 'weak']);
  await expectResult(page, { score: 25, earnedXp: 25 });
  await pressButton(page, 'Done');

  // A one-word reply that matches the good option scores 10 - 2.
  const [typedStep, ...tappedSteps] = listSteps(scenario, ['good', 'good', 'good', 'weak']);
  await openScenario(page, scenario, 'Type your replies');
  await typeReply(page, getUniqueKeyword(typedStep));
  await pressButton(page, 'Choose a reply');
  for (const step of tappedSteps) await tapReply(page, step);
  await pressButton(page, 'See how it went');
  await expectResult(page, { score: 28, earnedXp: 3 });
  await pressButton(page, 'Done');

  await openScenario(page, scenario);
  await finishScenario(page, scenario, ['good', 'good', 'weak', 'weak']);
  await expectResult(page, { score: 20, earnedXp: 0 });
  await pressButton(page, 'Done');

  await expect(getScenarioRow(page, scenario)).toContainText('Best 28');
  await expectHomeXp(page, 28);
});

test('check 4: voice scoring', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Voice practice');
  await speakReply(page, 'How did you get into this line of work?');

  await expect(getVisibleText(page, '12 points')).toBeInViewport();
  await expect(getVisibleText(page, 'Question bonus')).toBeInViewport();
});

test('check 5: mic denied', async ({ page }) => {
  await startAsNewLearner(page, { query: '?speech=denied' });
  await openScenario(page, scenario, 'Voice practice');
  await expect(getVisibleText(page, "Thaw can't use the microphone")).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await pressButton(page, 'Switch to tap mode');
  await tapReply(page, goodStep);
});

test('without on-device speech, voice is hidden and typing remains', async ({ page }) => {
  await startAsNewLearner(page, { query: '?speech=unavailable' });
  await openScenario(page, scenario);
  await pressButton(page, 'Type your reply');
  await expect(getButton(page, /Speak/)).toBeHidden();

  await typeReply(page, goodStep.option.text);
  await expect(getVisibleText(page, goodStep.lastBubbleText)).toBeVisible();
});

test('a language error resets the microphone and offers tap mode, with no penalty', async ({
  page,
}) => {
  await startAsNewLearner(page, { query: '?speech=language-error' });
  await openScenario(page, scenario, 'Voice practice');
  await pressButton(page, 'Start recording');
  await expect(getVisibleText(page, "English speech isn't ready")).toBeVisible();
  await expect(getButton(page, 'Start recording')).toBeVisible();

  await pressButton(page, 'Switch to tap mode');
  await tapReply(page, goodStep);
  await expect(getVisibleText(page, 'Turn 2 of 4 · 10 points')).toBeVisible();
});

test('a lesson, a finished scenario and a half-played one survive a reload', async ({ page }) => {
  const halfPlayed = loadScenario('the-slow-lift');
  const steps = listSteps(halfPlayed, ['good', 'okay', 'good']);
  await startAsNewLearner(page);
  await pressButton(page, /A warm hello/);
  await finishLesson(page);
  await openScenario(page, scenario);
  await finishScenario(page, scenario, ['good', 'good', 'okay', 'weak']);
  await pressButton(page, 'Done');
  await openScenario(page, halfPlayed);
  await tapReplies(page, halfPlayed, ['good', 'okay']);
  await pressButton(page, 'Close');

  await page.reload();

  await expectHomeXp(page, 45);
  await expect(getButton(page, 'First lesson')).toBeVisible();
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
  await openScenarioList(page);
  await showScenarioRow(page, halfPlayed);
  await expect(getScenarioRow(page, halfPlayed)).toContainText('In progress');
  await getScenarioRow(page, halfPlayed).click();
  await pressButton(page, 'Resume');
  await expect(getVisibleText(page, steps[0].option.text)).toBeVisible();
  await expect(getVisibleText(page, 'Turn 3 of 4 · 15 points')).toBeVisible();
  await tapReply(page, steps[2]);
});

test('the list scrolls to its last scenario', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Practice');
  await pressButton(page, 'Scenarios');
  await getScenarioRow(page, listScenarioSummaries()[0]).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(getScenarioRow(page, listScenarioSummaries().at(-1))).toBeVisible();
});

test('the feedback and the next partner line are in view after every reply', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario);
  for (const step of listSteps(scenario, ['good', 'weak', 'okay', 'good'])) {
    await tapReply(page, step);
    await expect(getVisibleText(page, step.lastBubbleText)).toBeInViewport({ ratio: 1 });
    await expect(getVisibleText(page, step.option.feedback)).toBeInViewport({ ratio: 1 });
  }
});

test('feedback that is taller than the chat is shown from its top', async ({ page }) => {
  const [okayStep] = listSteps(scenario, ['okay']);
  await page.setViewportSize(SMALL_PHONE);
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Type your replies');
  await typeReply(page, UNMATCHED_REPLY);
  await expect(getVisibleText(page, '5 points')).toBeInViewport();

  await pressButton(page, 'Show the latest line');
  await expect(getVisibleText(page, okayStep.lastBubbleText)).toBeInViewport({ ratio: 1 });
});

test('four replies wrap, scroll and can be tapped at 200% text and 320 wide', async ({ page }) => {
  const fourOptionScenario = loadScenario('politics-at-dinner');
  const [step] = listSteps(fourOptionScenario, ['good']);
  expect(step.node.options).toHaveLength(4);
  await page.setViewportSize(SMALL_PHONE);
  await startAsNewLearner(page);
  await openScenario(page, fourOptionScenario);
  await expect(getButton(page, step.option.text)).toBeVisible();
  await page.evaluate(setDoubledText, true);

  for (const { text } of step.node.options) await getButton(page, text).click({ trial: true });
  await tapReply(page, step);
});

test('a long typed reply can be sent in the space above a keyboard', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Type your replies');
  await page.setViewportSize({ width: 320, height: 310 });
  await page.getByRole('textbox', { name: 'Your reply' }).fill('word '.repeat(100));

  await expect(page.getByRole('textbox', { name: 'Your reply' })).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
});
