import { loadScenario } from '../../src/content/scenarios';
import { buildPutDown, listSteps } from '../../test/scenarioFixtures';
import { getButton, getVisibleText, pressButton, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import {
  finishScenario,
  getScenarioRow,
  openScenario,
  recordSpeech,
  setScenarioFilter,
  speakReply,
  tapReplies,
  tapReply,
  typeReply,
} from '../support/scenarioActions';
import { expect, test } from '../support/test';

const scenario = loadScenario('coffee-queue');
const steps = listSteps(scenario, ['good', 'good']);

// The chat then scrolls without animation, so no screenshot catches it moving.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function waitForCelebrations(page) {
  await expect(getVisibleText(page, /^New (badge|level)$/)).toBeHidden();
}

test('the tap player and the list pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario);
  await expect(getButton(page, steps[0].option.text)).toBeVisible();
  await auditScreen(page, 'scenario-start');
  await tapReplies(page, scenario, ['good', 'weak', 'good', 'okay']);
  await waitForCelebrations(page);
  await auditScreen(page, 'scenario-end');
  await pressButton(page, 'Close');

  await getScenarioRow(page, scenario).click();
  await tapReply(page, steps[0]);
  await auditScreen(page, 'scenario-tap');
  await pressButton(page, 'Close');
  await getScenarioRow(page, scenario).click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await auditScreen(page, 'scenario-resume');
  await pressButton(page, 'Close');

  await setScenarioFilter(page, 'Difficulty', 'Any difficulty');
  await auditScreen(page, 'scenario-list');
  await pressButton(page, /^Setting:/);
  await auditScreen(page, 'scenario-filter');
});

test('the debrief and the turn retry pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario);
  await finishScenario(page, scenario, ['good', 'weak', 'good', 'good']);
  await waitForCelebrations(page);
  await auditScreen(page, 'debrief');
  await pressButton(page, /^Reread the conversation/);
  await auditScreen(page, 'debrief-transcript');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Retry that turn');
  await tapReply(page, steps[1]);
  await auditScreen(page, 'turn-retry');
});

test('the debriefs of an all-weak and an all-good run pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  for (const rating of ['weak', 'good']) {
    await openScenario(page, scenario);
    await finishScenario(page, scenario, Array(4).fill(rating));
    await waitForCelebrations(page);
    await auditScreen(page, `debrief-all-${rating}`);
    await pressButton(page, 'Done');
  }
});

test('voice mode passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Voice practice');
  await speakReply(page, 'How did you get into hospital signs of all things?');
  await waitForCelebrations(page);
  await auditScreen(page, 'voice-feedback');
  await pressButton(page, 'Hint');
  await auditScreen(page, 'voice-hint');
  await pressButton(page, 'Hide');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop and send');
  await auditScreen(page, 'voice-empty');
});

test('a recording passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Voice practice');
  await recordSpeech(page, 'How did you get into');
  await auditScreen(page, 'voice-recording');
});

test('a denied microphone passes the audit', async ({ page }) => {
  await startAsNewLearner(page, { query: '?speech=denied' });
  await openScenario(page, scenario, 'Voice practice');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await auditScreen(page, 'voice-denied');
});

for (const [failure, buttonLabel] of [
  ['language-error', 'Switch to tap mode'],
  ['interrupted', 'Discard'],
]) {
  test(`the speech failure "${failure}" passes the audit`, async ({ page }) => {
    await startAsNewLearner(page, { query: `?speech=${failure}` });
    await openScenario(page, scenario, 'Voice practice');
    await pressButton(page, 'Start recording');
    await expect(getButton(page, buttonLabel)).toBeVisible();
    await auditScreen(page, `voice-${failure}`);
  });
}

test('typing passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openScenario(page, scenario, 'Type your replies');
  await typeReply(page, buildPutDown(steps[0]));
  await auditScreen(page, 'typing-put-down');
  await typeReply(page, 'Oh, I see');
  await auditScreen(page, 'typing-unmatched');
  await page
    .getByRole('textbox', { name: 'Your reply' })
    .fill('That sounds like a big day. What is it about?');
  await auditScreen(page, 'typing-draft');
  await pressButton(page, 'Close');
  await auditScreen(page, 'typing-unsent');
});
