import { getVisibleText, openTab, pressButton, startAsNewLearner } from '../support/actions';
import { addReflection, fillReflection, saveReflection } from '../support/journalActions';
import {
  countPlotPixels,
  getComfortChart,
  getPlanSuggestions,
  openInsights,
  waitForCanvas,
} from '../support/progressActions';
import { expect, test } from '../support/test';

test('check 8: insights appear with the third reflection', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Journal');
  await addReflection(page, { comfort: 4, setting: 'Work' });
  await addReflection(page, { comfort: 3, setting: 'Work' });
  await openInsights(page);
  await expect(getVisibleText(page, 'Add 3 reflections to see insights')).toBeVisible();

  await pressButton(page, 'Add a reflection');
  await fillReflection(page, { wentWell: 'I stayed an hour.', comfort: 2, setting: 'Party' });
  await saveReflection(page);

  await expect(getVisibleText(page, 'Parties feel hardest')).toBeVisible();
  await expect(getVisibleText(page, 'Comfort 2.0 over 1 reflection')).toBeVisible();
  await waitForCanvas(getComfortChart(page));
  await expect.poll(() => countPlotPixels(getComfortChart(page))).toBeGreaterThan(10);
});

test("the journal's hardest setting reaches the plan on Home", async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Journal');
  await addReflection(page, { comfort: 4, setting: 'Work' });
  await addReflection(page, { comfort: 4, setting: 'Work' });
  await addReflection(page, { comfort: 1, setting: 'Party' });
  await openTab(page, 'Home');
  await expect(getPlanSuggestions(page).first()).toContainText('Parties feel hardest');
});
