import { editExport } from '../../test/actions/backupActions';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { auditScreen } from '../support/auditScreen';
import { chooseFile, exportData, openSettings } from '../support/settingsActions';
import { expect, test } from '../support/test';

const EXPORT_FIXTURE = 'test/fixtures/export-v1.json';

/** Runs in the page. Intercepts the messages to SQLite's worker that contain `sql`. */
function interceptStatement({ sql, outcome }) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...options) {
    if (!JSON.stringify(message).includes(sql)) postMessage.call(this, message, ...options);
    else if (outcome === 'fail') throw new Error(`Simulated failure of ${sql}`);
  };
}

test('Settings and its sheets pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await auditScreen(page, 'settings');
  await pressButton(page, /^Name/);
  await auditScreen(page, 'settings-name');
  await pressButton(page, 'Close sheet');
  await pressButton(page, /^Goal/);
  await auditScreen(page, 'settings-goal');
});

test('blocked notifications and hidden voice pass the audit', async ({ page }) => {
  await startAsNewLearner(page, { query: '?notifications=denied&speech=unavailable' });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, 'Check again').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-unavailable');
});

test('export and Erase all pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openSettings(page);
  await exportData(page);
  await auditScreen(page, 'settings-data');
  await pressButton(page, /Erase all data/);
  await expect(getButton(page, 'Yes, continue')).toBeEnabled();
  await auditScreen(page, 'erase-first');
  await pressButton(page, 'Yes, continue');
  await expect(getButton(page, 'Erase everything')).toBeEnabled();
  await auditScreen(page, 'erase-final');
  await pressButton(page, 'Keep my data');
  await page.evaluate(interceptStatement, { sql: 'FROM journal_drafts', outcome: 'hang' });
  await pressButton(page, /Export my data/);
  await auditScreen(page, 'settings-exporting');
});

test("the journal's export offer passes the audit", async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openTab(page, 'Journal');
  await expect(getButton(page, 'Not now')).toBeVisible();
  await auditScreen(page, 'journal-export-offer');
});

test('About and Sources pass the audit', async ({ page }) => {
  await startAsNewLearner(page);
  await openSettings(page);
  await pressButton(page, /About Thaw/);
  await auditScreen(page, 'about');
  await pressButton(page, /The 55 sources/);
  await auditScreen(page, 'sources');
});

test('the restore steps pass the audit', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await openSettings(page);
  await pressButton(page, /Restore from a file/);
  await auditScreen(page, 'restore');

  const text = editExport(({ data }) => Object.assign(data.journalEntries[1], { comfort: 9 }));
  await chooseFile(page, { name: 'edited.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
  await expect(getVisibleText(page, /^Reflection 2/)).toBeVisible();
  await auditScreen(page, 'restore-refused');

  await chooseFile(page, EXPORT_FIXTURE);
  await expect(getButton(page, 'Restore this file')).toBeVisible();
  await auditScreen(page, 'restore-preview');
  await pressButton(page, 'Restore this file');
  await auditScreen(page, 'restore-confirm');
  await page.evaluate(interceptStatement, { sql: 'INSERT INTO xp_events', outcome: 'hang' });
  await pressButton(page, 'Replace my data');
  await auditScreen(page, 'restore-progress');
});

test('the preview on a new phone passes the audit', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Restore from a file');
  await chooseFile(page, EXPORT_FIXTURE);
  await expect(getButton(page, 'Restore this file')).toBeVisible();
  await auditScreen(page, 'restore-new-phone');
});

test('the start-up error passes the audit', async ({ page }) => {
  await page.addInitScript(interceptStatement, { sql: 'FROM profile', outcome: 'fail' });
  await openApp(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await auditScreen(page, 'startup-error');
});
