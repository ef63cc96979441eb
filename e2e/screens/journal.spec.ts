import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import {
  EMPTY_JOURNAL_MESSAGE,
  fillReflection,
  getReflection,
  searchReflections,
} from '../support/journalActions';
import { expect, test } from '../support/test';

async function openSampleJournal(page) {
  await openApp(page, { query: '?sample=regular' });
  await openTab(page, 'Journal');
  await expect(page.getByRole('searchbox')).toBeVisible();
}

test('an empty journal and a new reflection pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Journal');
  await expect(getVisibleText(page, EMPTY_JOURNAL_MESSAGE)).toBeVisible();
  await auditScreen(page, 'journal-empty');
  await pressButton(page, 'Add a reflection');
  await expect(getButton(page, 'Save')).toBeVisible();
  await auditScreen(page, 'journal-editor-new');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await auditScreen(page, 'journal-editor-errors');
});

test('the list and its search pass the audit', async ({ page }) => {
  await openSampleJournal(page);
  await auditScreen(page, 'journal');
  await searchReflections(page, 'zeppelin');
  await expect(getButton(page, 'Show all reflections')).toBeVisible();
  await auditScreen(page, 'journal-no-results');
});

test('editing passes the audit', async ({ page }) => {
  await openSampleJournal(page);
  await getReflection(page, 'To improve').first().click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await auditScreen(page, 'journal-editor');
  await pressButton(page, 'Choose techniques');
  await pressButton(page, /^Steady Nerves/);
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await auditScreen(page, 'journal-techniques');
  await pressButton(page, 'Done');
  await getButton(page, 'Choose techniques').scrollIntoViewIfNeeded();
  await auditScreen(page, 'journal-editor-details');
  await pressButton(page, 'Delete reflection');
  await auditScreen(page, 'journal-delete');
});

test('drafts pass the audit', async ({ page }) => {
  await openSampleJournal(page);
  await pressButton(page, 'Add a reflection');
  await fillReflection(page, { wentWell: 'I asked the new neighbour where she had moved from' });
  await pressButton(page, 'Close');
  await expect(getButton(page, /^Continue your draft/)).toBeVisible();
  await auditScreen(page, 'journal-draft');
  await pressButton(page, 'Add a reflection');
  await expect(getButton(page, 'Save')).toBeVisible();
  await auditScreen(page, 'journal-editor-draft-offer');
  await pressButton(page, /^Continue your draft/);
  await expect(getButton(page, 'Discard draft')).toBeVisible();
  await auditScreen(page, 'journal-editor-draft');
  await pressButton(page, 'Discard draft');
  await auditScreen(page, 'journal-discard');
});
