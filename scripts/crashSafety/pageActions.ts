import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { DIFFICULTY_LABELS, SETTING_LABELS } from '../../src/content/labels';
import type { ScenarioSummary } from '../../src/content/types';
import { parseBackup } from '../../src/rules/backup/parseBackup';
import type { LearnerData } from '../../src/types/records';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function completeOnboarding(page: Page): Promise<void> {
  await getButton(page, 'Skip').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'General' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Get started').click();
  await getButton(page, 'Take it on').waitFor();
}

/** Opens the typing list, filtered so that it renders the row of `scenario`. */
export async function showScenarioRow(page: Page, scenario: ScenarioSummary): Promise<Locator> {
  await openTab(page, 'Practice');
  // Pressing the selected tab returns its stack to the hub.
  await openTab(page, 'Practice');
  await getButton(page, 'Type your replies').click();
  await getButton(page, /^Difficulty:/).click();
  await page.getByRole('radio', { name: DIFFICULTY_LABELS[scenario.difficulty] }).click();
  await getButton(page, /^Setting:/).click();
  await page.getByRole('radio', { name: SETTING_LABELS[scenario.setting] }).click();
  return getRow(page, scenario.title);
}

export async function readHomeXp(page: Page): Promise<number> {
  const text = await page.getByText(/^[\d,]+ \/ [\d,]+ XP$/).innerText();
  return Number.parseInt(text.replaceAll(',', ''), 10);
}

/** Starts and ends on Home. Rejects if a restore would refuse the exported file. */
export async function exportRecords(page: Page): Promise<LearnerData> {
  await getButton(page, 'Settings').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /Export my data/).click(),
  ]);
  const result = parseBackup(await readFile(await download.path(), 'utf8'));
  if (!result.isValid) throw new Error(`The export is invalid: ${result.refusal.message}`);
  await getButton(page, 'Go back').click();
  return result.backup.data;
}
