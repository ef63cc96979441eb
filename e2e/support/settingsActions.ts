import { getButton, openTab, pressButton } from './actions';
import { expect } from './test';

/** Allows for the ten-year sample on a slowed CPU. */
const BULK_WAIT_OPTIONS = { timeout: 120_000 };

export async function openSettings(page) {
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
}

/** Exports from Settings and resolves to the path of the downloaded file. */
export async function exportData(page) {
  const pendingDownload = page.waitForEvent('download', BULK_WAIT_OPTIONS);
  await pressButton(page, /Export my data/);
  return (await pendingDownload).path();
}

/** Erases from Settings and waits for onboarding. */
export async function eraseAllData(page) {
  await pressButton(page, /Erase all data/);
  await pressButton(page, 'Yes, continue');
  await pressButton(page, 'Erase everything');
  await expect(getButton(page, 'Skip')).toBeVisible(BULK_WAIT_OPTIONS);
}

/** Picks `file`, a path or a Playwright file payload, on the open Restore screen. */
export async function chooseFile(page, file) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (await pendingChooser).setFiles(file);
}

/** Restores from onboarding, or from Settings with `isReplacing`, and waits for Home. */
export async function restoreFromFile(page, file, { isReplacing = false } = {}) {
  await pressButton(page, /Restore from a file/);
  await chooseFile(page, file);
  await pressButton(page, 'Restore this file');
  if (isReplacing) await pressButton(page, 'Replace my data');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible(BULK_WAIT_OPTIONS);
}
