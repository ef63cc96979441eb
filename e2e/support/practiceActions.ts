import { openTab, pressButton } from './actions';
import { expect } from './test';

export async function openQuickHelp(page) {
  await openTab(page, 'Practice');
  await pressButton(page, /^Quick help/);
  await expect(page.getByRole('radiogroup', { name: 'Situation' })).toBeVisible();
}

export function selectSituation(page, title) {
  return page.getByRole('radio', { name: title }).click();
}
