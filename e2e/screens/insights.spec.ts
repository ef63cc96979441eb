import { getVisibleText, openApp, openTab, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { addReflection } from '../support/journalActions';
import { getComfortChart, openInsights, tapChart, waitForCanvas } from '../support/progressActions';
import { expect, test } from '../support/test';

async function openWithReflections(page, reflections) {
  await startAsNewLearner(page);
  await openTab(page, 'Journal');
  for (const reflection of reflections) await addReflection(page, reflection);
  await openInsights(page);
}

test('Insights without reflections passes the audit', async ({ page }) => {
  await openWithReflections(page, []);
  await expect(getVisibleText(page, 'Add 3 reflections to see insights')).toBeVisible();
  await auditScreen(page, 'insights-empty');
});

test('Insights for a single week passes the audit', async ({ page }) => {
  await openWithReflections(page, [{ comfort: 2 }, { comfort: 3 }, { comfort: 3 }]);
  await waitForCanvas(getComfortChart(page));
  await auditScreen(page, 'insights-single-week');
});

test('Insights with an empty week passes the audit', async ({ page }) => {
  await openWithReflections(page, [
    { date: '2026-12-15', comfort: 5 },
    { date: '2026-12-22', comfort: 4 },
    { comfort: 3, setting: 'Neighbour' },
  ]);
  await waitForCanvas(getComfortChart(page));
  await tapChart(getComfortChart(page), 0.1);
  await auditScreen(page, 'insights-gap');
});

for (const sample of ['regular', 'graduate']) {
  test(`Insights for the ${sample} sample passes the audit`, async ({ page }) => {
    await openApp(page, { query: `?sample=${sample}` });
    await openInsights(page);
    await waitForCanvas(getComfortChart(page));
    await auditScreen(page, `insights-${sample}`);
  });
}
