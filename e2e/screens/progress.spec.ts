import { getButton, openApp, pressButton, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import {
  getPlanSuggestions,
  getXpChart,
  openProgress,
  tapChart,
  waitForCanvas,
} from '../support/progressActions';
import { expect, test } from '../support/test';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

test("a new learner's Progress passes the audit", async ({ page }) => {
  await startAsNewLearner(page);
  await openProgress(page);
  await waitForCanvas(getXpChart(page));
  await auditScreen(page, 'progress-new');
});

test("a regular learner's plan and Progress pass the audit", async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await expect(getPlanSuggestions(page)).toHaveCount(2);
  await auditScreen(page, 'home-plan');
  await openProgress(page);
  await waitForCanvas(getXpChart(page));
  await auditScreen(page, 'progress');
  await tapChart(getXpChart(page), 0.9);
  await auditScreen(page, 'progress-touched');
  await scrollToHeading(page, 'Skills');
  await auditScreen(page, 'progress-skills');
});

test('the badges pass the audit', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openProgress(page);
  await pressButton(page, 'Show all badges');
  await scrollToHeading(page, 'Badges');
  await auditScreen(page, 'progress-badges');
  await getButton(page, /, earned$/)
    .first()
    .click();
  await auditScreen(page, 'progress-badge-earned');
  await pressButton(page, 'Close sheet');
  await getButton(page, /, locked/)
    .first()
    .click();
  await auditScreen(page, 'progress-badge-locked');
});
