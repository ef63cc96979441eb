import { readFileSync } from 'node:fs';

import { getButton, getVisibleText, openApp, pressButton } from '../support/actions';
import { openChallenge } from '../support/challengeActions';
import { getComfortChart, openInsights, openProgress } from '../support/progressActions';
import { finishQuiz, openQuiz } from '../support/quizActions';
import { openScenarioList } from '../support/scenarioActions';
import { exportData, openSettings, restoreFromFile } from '../support/settingsActions';
import { expect, test } from '../support/test';
import { openPrepLists } from '../support/topicsActions';

const CONTENT_ID_KEY = /(lesson|scenario|node|question|challenge|topic|badge)Ids?$/i;

function prefixContentIds(key, value) {
  if (!CONTENT_ID_KEY.test(key)) return value;
  return Array.isArray(value) ? value.map((id) => `unknown-${id}`) : `unknown-${value}`;
}

test('a restored file whose content ids are all unknown breaks no screen', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openSettings(page);
  const file = JSON.parse(readFileSync(await exportData(page), 'utf8'), prefixContentIds);
  const buffer = Buffer.from(JSON.stringify(file));
  await restoreFromFile(
    page,
    { name: 'edited.json', mimeType: 'application/json', buffer },
    { isReplacing: true },
  );

  await openProgress(page);
  await openInsights(page);
  await expect(getComfortChart(page)).toBeVisible();
  await pressButton(page, 'Go back');
  await getButton(page, /January/)
    .first()
    .click();
  await expect(getButton(page, /^Save/)).toBeVisible();

  await page.reload();
  await openChallenge(page);
  await getButton(page, /Past challenges/)
    .first()
    .click();
  await expect(getVisibleText(page, /January/).first()).toBeVisible();

  await page.reload();
  await openPrepLists(page);
  await getButton(page, /0 topics/)
    .first()
    .click();
  await expect(getButton(page, 'Rehearse')).toBeVisible();

  await page.reload();
  await openScenarioList(page);
  await pressButton(page, 'Go back');
  await openQuiz(page);
  await finishQuiz(page);
});
