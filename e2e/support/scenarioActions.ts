import { DIFFICULTY_LABELS, SETTING_LABELS } from '../../src/content/labels';
import { listSteps } from '../../test/scenarioFixtures';
import { getButton, getVisibleText, openTab, pressButton } from './actions';
import { expect } from './test';

/** `entryLabel` is the Practice hub's button: "Scenarios", "Voice practice" or "Type your replies". */
export async function openScenarioList(page, entryLabel = 'Scenarios') {
  await openTab(page, 'Practice');
  // Pressing the selected tab returns its stack to the hub.
  await openTab(page, 'Practice');
  await pressButton(page, entryLabel);
}

export async function setScenarioFilter(page, filterLabel, choiceLabel) {
  await pressButton(page, new RegExp(`^${filterLabel}:`));
  await page.getByRole('radio', { name: choiceLabel }).click();
}

export function getScenarioRow(page, scenario) {
  return page.getByRole('button', { name: scenario.title });
}

/** The list renders only the rows in view, so this filters it down to the scenario's row. */
export async function showScenarioRow(page, scenario) {
  await setScenarioFilter(page, 'Difficulty', DIFFICULTY_LABELS[scenario.difficulty]);
  await setScenarioFilter(page, 'Setting', SETTING_LABELS[scenario.setting]);
}

/** Opens `scenario` from any tab. */
export async function openScenario(page, scenario, entryLabel?) {
  await openScenarioList(page, entryLabel);
  await showScenarioRow(page, scenario);
  await getScenarioRow(page, scenario).click();
}

export async function tapReply(page, { option }) {
  await pressButton(page, option.text);
  await expect(getVisibleText(page, option.feedback)).toBeVisible();
}

/** Taps one reply for each of `ratings`, starting at the first turn. */
export async function tapReplies(page, scenario, ratings) {
  for (const step of listSteps(scenario, ratings)) await tapReply(page, step);
}

/** Plays the open scenario from its first turn to its debrief. */
export async function finishScenario(page, scenario, ratings) {
  await tapReplies(page, scenario, ratings);
  await pressButton(page, 'See how it went');
  await expect(getButton(page, 'Done')).toBeVisible();
}

export async function typeReply(page, text) {
  await page.getByRole('textbox', { name: 'Your reply' }).fill(text);
  await pressButton(page, 'Send');
  await expect(page.getByRole('group', { name: `You: ${text}`, exact: true }).last()).toBeVisible();
}

/** Starts a recording and waits until all of `text` is in the live transcript. */
export async function recordSpeech(page, text) {
  await pressButton(page, 'Start recording');
  await page.getByLabel('Simulated speech').fill(text);
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, text).last()).toBeVisible();
}

export async function speakReply(page, text) {
  await recordSpeech(page, text);
  await pressButton(page, 'Stop and send');
  await expect(getButton(page, 'Stop and send')).toBeHidden();
}
