import {
  completeOnboarding,
  expectHomeXp,
  finishLesson,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  startAsNewLearner,
} from '../support/actions';
import { expect, test } from '../support/test';

test('check 1: fresh onboarding, offline', async ({ page, context }) => {
  await openApp(page);
  await expect(getButton(page, 'Continue')).toBeVisible();
  await context.setOffline(true);
  await completeOnboarding(page);

  await expect(getVisibleText(page, 'Level 1')).toBeVisible();
  await expect(getVisibleText(page, '0 / 50 XP')).toBeVisible();
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
  await expect(getButton(page, 'Take it on')).toHaveCount(1);
});

test('check 2: lesson unlock and XP', async ({ page }) => {
  await startAsNewLearner(page);
  await openTab(page, 'Learn');
  await pressButton(page, /First Words/);
  await expect(getVisibleText(page, 'Locked until lesson 1 is done')).toBeVisible();
  await pressButton(page, /A warm hello/);
  await finishLesson(page);

  await expect(getButton(page, /Start with what you share/)).toBeVisible();
  await expectHomeXp(page, 20);
  await expect(getButton(page, 'First lesson')).toBeVisible();

  await openTab(page, 'Learn');
  await pressButton(page, /A warm hello/);
  await finishLesson(page);
  await expectHomeXp(page, 20);
});

test('a second browser tab waits for the first to close', async ({ page, context }) => {
  await startAsNewLearner(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Thaw is open in another tab')).toBeVisible();
  await page.close();
  await expect(getVisibleText(secondPage, 'Level 1')).toBeVisible();
});
