import { getButton, openApp } from '../support/actions';
import { expect, test } from '../support/test';

test('each sample learner has a database of its own', async ({ page }) => {
  await openApp(page, { query: '?sample=regular' });
  await expect(page.getByLabel('Streak: 6 days')).toBeVisible();
  await page.goto('/?sample=graduate');
  await expect(page.getByLabel('Streak: 27 days')).toBeVisible();
  await page.goto('/?sample=decade');
  await expect(page.getByLabel('Streak: 3,653 days')).toBeVisible({ timeout: 240_000 });
  await page.goto('/');
  await expect(getButton(page, 'Skip')).toBeVisible();
  await page.goto('/?sample=regular');
  await expect(page.getByLabel('Streak: 6 days')).toBeVisible();
});
