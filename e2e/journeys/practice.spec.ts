import quickHelpEntries from '../../assets/content/quick-help.json';
import { getButton, getVisibleText, openTab, startAsNewLearner } from '../support/actions';
import { openQuickHelp, selectSituation } from '../support/practiceActions';
import { expect, test } from '../support/test';

test('the hub shows quick help without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startAsNewLearner(page);
  await openTab(page, 'Practice');
  await expect(getButton(page, /^Quick help/)).toBeInViewport({ ratio: 1 });
});

test('selecting a situation shows its lines without scrolling', async ({ page }) => {
  await startAsNewLearner(page);
  await openQuickHelp(page);
  for (const { title, lines } of quickHelpEntries) {
    await selectSituation(page, title);
    for (const line of lines) await expect(getVisibleText(page, line)).toBeInViewport({ ratio: 1 });
  }
});
