import { generateSampleLearner } from '../../dev/samples/generateSampleLearner';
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

// Needs no browser, but generating ten years is many times slower in Jest's sandbox.
test('the decade sample has 20,000 XP events, 5,000 entries and 3,000 attempts', () => {
  const { xpEvents, journalEntries, attempts } = generateSampleLearner('decade', '2027-01-08');
  expect(xpEvents.length).toBeGreaterThanOrEqual(20_000);
  expect(journalEntries.length).toBeGreaterThanOrEqual(5000);
  expect(attempts.length).toBeGreaterThanOrEqual(3000);
});
