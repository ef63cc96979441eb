import { getButton, openTab, startAsNewLearner } from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { openQuickHelp } from '../support/practiceActions';
import { expect, test } from '../support/test';

test('the Practice hub passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Practice');
  await expect(getButton(page, 'Scenarios')).toBeVisible();
  await auditScreen(page, 'practice');
});

test('quick help passes the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openQuickHelp(page);
  await auditScreen(page, 'quick-help');
  await getButton(page, /A lesson for later/)
    .first()
    .click();
  await auditScreen(page, 'quick-help-locked-lesson');
});
