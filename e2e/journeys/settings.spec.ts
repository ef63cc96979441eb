import { readFileSync } from 'node:fs';

import { loadScenario } from '../../src/content/scenarios';
import {
  completeOnboarding,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { completeChallenge } from '../support/challengeActions';
import { addReflection } from '../support/journalActions';
import { finishQuiz, openQuiz } from '../support/quizActions';
import { openScenario, tapReplies } from '../support/scenarioActions';
import {
  eraseAllData,
  exportData,
  openSettings,
  restoreFromFile,
} from '../support/settingsActions';
import { expect, test } from '../support/test';
import { createPrepList } from '../support/topicsActions';

function readRecords(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8')).data;
}

/** The sample's records are generated, so these add records that the app itself wrote. */
async function addRecordsThroughScreens(page) {
  await completeChallenge(page, { note: 'It was fine.' });
  await openTab(page, 'Journal');
  await addReflection(page);
  await createPrepList(page);
  await page.reload();
  await openQuiz(page);
  await finishQuiz(page, { missedCount: 2 });
  await page.reload();
  const scenario = loadScenario('coffee-queue');
  await openScenario(page, scenario);
  await tapReplies(page, scenario, ['good', 'weak']);
  await page.reload();
}

test('check 11: Erase all', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openTab(page, 'Progress');
  await expect(getButton(page, /, earned$/).first()).toBeVisible();
  await pressButton(page, 'Settings');
  await eraseAllData(page);
  await completeOnboarding(page);
  await openTab(page, 'Progress');

  await expect(getVisibleText(page, '0 XP')).toBeVisible();
  await expect(getVisibleText(page, /^0 of \d+ earned$/)).toBeVisible();
});

test('export, erase and restore from onboarding gives the same records', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await addRecordsThroughScreens(page);
  await openSettings(page);
  const firstExport = await exportData(page);
  await eraseAllData(page);
  await restoreFromFile(page, firstExport);
  await page.reload();
  await openSettings(page);

  const records = readRecords(await exportData(page));
  expect(records.journalEntries).not.toEqual([]);
  expect(records).toEqual(readRecords(firstExport));
});

test('a restore from Settings replaces the learner', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openSettings(page);
  await restoreFromFile(page, 'test/fixtures/export-v1.json', { isReplacing: true });

  await expect(getVisibleText(page, 'Good morning, Zoë 🙂')).toBeVisible();
  await expect(getVisibleText(page, '71 / 200 XP')).toBeVisible();
});

test('a double click passes only one of the erase confirmations', async ({ page }) => {
  await startAsNewLearner(page);
  await openSettings(page);
  await pressButton(page, /Erase all data/);
  await getButton(page, 'Yes, continue').dblclick();

  await expect(getButton(page, 'Erase everything')).toBeEnabled();
});

test('changed settings survive a reload', async ({ page }) => {
  await startAsNewLearner(page);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('21:45');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  await openSettings(page);

  await expect(page.getByLabel('Reminder time')).toHaveValue('21:45');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
